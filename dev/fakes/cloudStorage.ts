import {
  CLOUD_FILE_NAME_PATTERN,
  type CloudAccountState,
  type CloudFile,
  type CloudStorage,
  CloudStorageError,
} from '@/platform/cloudStorage';
import type { FakeContext } from './device';

/** Where the fake file store keeps cloud files. As for state keys, `account:` outlives the phone. */
const CLOUD_PATH_PREFIX = 'account:cloud/';

export const CLOUD_MODES = {
  available: 'Signed in',
  signedOut: 'Signed out',
  unreachable: 'Unreachable',
  full: 'Full',
  stalled: 'Uploads stall',
  indexing: 'Lists nothing yet',
};

interface CloudState {
  provider: CloudStorage['provider'];
  mode: keyof typeof CLOUD_MODES;
  files: CloudFile[];
  uploadCount: number;
}

export function createFakeCloudStorage({ createState, files, network }: FakeContext) {
  const state = createState<CloudState>('account:cloud', {
    provider: 'iCloud',
    mode: 'available',
    files: [],
    uploadCount: 0,
  });
  const consentState = createState('phone:driveConsent', { isGranted: false, isAccepting: true });

  // iCloud uploads its queue by itself once it can.
  state.subscribe(({ mode, files: cloudFiles }) => {
    if (mode === 'available' && cloudFiles.some((file) => !file.isUploaded)) {
      state.setState({ files: cloudFiles.map((file) => ({ ...file, isUploaded: true })) });
    }
  });

  function getAccountState(): CloudAccountState {
    const { mode, provider } = state.getState();
    if (mode === 'signedOut') return 'signedOut';
    const needsConsent = provider === 'googleDrive' && !consentState.getState().isGranted;
    return needsConsent ? 'consentRequired' : 'available';
  }

  async function requireConnection(): Promise<CloudState> {
    const accountState = getAccountState();
    if (accountState !== 'available') throw new CloudStorageError(accountState);
    if (state.getState().mode === 'unreachable' || !(await network.getState()).isConnected) {
      throw new CloudStorageError('unreachable');
    }
    return state.getState();
  }

  const listOtherFiles = (name: string) =>
    state.getState().files.filter((file) => file.name !== name);

  const cloudStorage: CloudStorage = {
    get provider() {
      return state.getState().provider;
    },
    getAccountState: async () => getAccountState(),
    async requestConsent() {
      if (getAccountState() === 'consentRequired') {
        consentState.setState(({ isAccepting }) => ({ isGranted: isAccepting }));
      }
      return getAccountState();
    },
    async listFiles() {
      const cloud = await requireConnection();
      return cloud.mode === 'indexing' ? [] : cloud.files;
    },
    async uploadFile(sourceUri, name, onProgress) {
      if (!CLOUD_FILE_NAME_PATTERN.test(name)) throw new CloudStorageError('failed');
      const { mode, provider, uploadCount } = await requireConnection();
      if (mode === 'full') throw new CloudStorageError('full');
      const isUploaded = mode !== 'stalled';
      // Only iCloud keeps a stalled upload queued.
      if (isUploaded || provider === 'iCloud') {
        const blob = await (await fetch(sourceUri)).blob();
        await files.setBlob(CLOUD_PATH_PREFIX + name, blob);
        const file = { name, sizeBytes: blob.size, isUploaded };
        state.setState({ files: [...listOtherFiles(name), file], uploadCount: uploadCount + 1 });
      }
      if (!isUploaded) throw new CloudStorageError('unreachable');
      onProgress?.(1);
    },
    async downloadFile(name, destinationUri, onProgress) {
      const cloud = await requireConnection();
      if (!cloud.files.some((file) => file.name === name)) throw new CloudStorageError('notFound');
      await files.setBlob(files.getPath(destinationUri), files.getBlob(CLOUD_PATH_PREFIX + name));
      onProgress?.(1);
    },
    async deleteFile(name) {
      await requireConnection();
      state.setState({ files: listOtherFiles(name) });
      await files.deleteFile(CLOUD_PATH_PREFIX + name);
    },
    runBackgroundTask: (task) => task(),
  };
  return Object.assign(cloudStorage, { state, consentState });
}
