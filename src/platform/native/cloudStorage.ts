import { Platform } from 'react-native';
import { cloudStorageModule } from '../../../modules/cloud-storage';
import {
  CLOUD_FILE_NAME_PATTERN,
  CLOUD_STORAGE_ERROR_CODES,
  type CloudStorage,
  CloudStorageError,
  type TransferProgressListener,
} from '../cloudStorage';
import { createErrorConverter } from './errorConverter';

const convertError = createErrorConverter(CloudStorageError, CLOUD_STORAGE_ERROR_CODES);

async function runFileOperation(
  name: string,
  operation: () => Promise<void>,
  onProgress?: TransferProgressListener,
) {
  if (!CLOUD_FILE_NAME_PATTERN.test(name)) {
    throw new CloudStorageError('failed', `name "${name}" must match ${CLOUD_FILE_NAME_PATTERN}`);
  }
  const subscription = cloudStorageModule.addListener('onTransferProgress', (event) => {
    if (event.name === name) onProgress?.(event.fraction);
  });
  try {
    await operation().catch(convertError);
  } finally {
    subscription.remove();
  }
}

export function createCloudStorage(): CloudStorage {
  return {
    provider: Platform.OS === 'ios' ? 'iCloud' : 'googleDrive',
    getAccountState: () => cloudStorageModule.getAccountState().catch(convertError),
    requestConsent: () => cloudStorageModule.requestConsent().catch(convertError),
    async listFiles() {
      const files = await cloudStorageModule.listFiles().catch(convertError);
      // iCloud resolves a name conflict with a copy such as "backup 2.json", which no method accepts.
      return files.filter((file) => CLOUD_FILE_NAME_PATTERN.test(file.name));
    },
    uploadFile: (sourceUri, name, onProgress) =>
      runFileOperation(name, () => cloudStorageModule.uploadFile(sourceUri, name), onProgress),
    downloadFile: (name, destinationUri, onProgress) =>
      runFileOperation(
        name,
        () => cloudStorageModule.downloadFile(name, destinationUri),
        onProgress,
      ),
    deleteFile: (name) => runFileOperation(name, () => cloudStorageModule.deleteFile(name)),
    async runBackgroundTask(task) {
      await cloudStorageModule.beginBackgroundTask();
      return task().finally(() => cloudStorageModule.endBackgroundTask());
    },
  };
}
