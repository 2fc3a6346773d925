import { readSetting, writeSetting } from '@/db/repositories/settingRepository';
import { parseCloudFileName, selectExpiredBackups, toShortId } from '@/domain/backup/cloudBackups';
import type { Dependencies } from '../serviceContext';
import { createStoredIdGetter } from '../storedId';
import { BACKUP_SCOPE, backupSettings, type Upload } from './backupSettings';

const INSTALL_ID_KEY = 'installId';

/**
 * The record of the cloud files that this database has written. Only those are ever expired, which
 * protects the backups of other phones, of a replaced library, and of a later state of this one
 * after the system restored an old copy of the database.
 */
export function createBackupSeries({
  cloudStorage,
  createId,
  database,
  secureStorage,
}: Dependencies<'cloudStorage' | 'createId' | 'database' | 'secureStorage'>) {
  const getInstallId = createStoredIdGetter(secureStorage, INSTALL_ID_KEY, () =>
    toShortId(createId()),
  );

  async function listUploads(): Promise<Upload[]> {
    const installId = await getInstallId();
    const uploads = await database.read((executor) => readSetting(executor, backupSettings.series));
    // A database that the system moved to a new phone lists the old phone's uploads.
    return uploads.filter((upload) => upload.installId === installId);
  }

  const updateUploads = (update: (uploads: Upload[]) => Upload[]) =>
    database.write(async (executor) => {
      const uploads = await readSetting(executor, backupSettings.series);
      await writeSetting(executor, backupSettings.series, update(uploads));
    }, BACKUP_SCOPE);

  const confirmUpload = (name: string) =>
    updateUploads((uploads) =>
      uploads.map((upload) => (upload.name === name ? { ...upload, isUploaded: true } : upload)),
    );

  /**
   * Lists every install's files, newest first, including those still queued on this phone. Uploads
   * that finished while the app was not running are confirmed.
   */
  async function listBackupFiles() {
    const installId = await getInstallId();
    const files = await cloudStorage.listFiles();
    for (const { name, isUploaded } of await listUploads()) {
      if (!isUploaded && files.some((file) => file.name === name && file.isUploaded)) {
        await confirmUpload(name);
      }
    }
    return files
      .flatMap((file) => {
        const backup = parseCloudFileName(file.name);
        return backup
          ? { ...file, ...backup, isFromThisPhone: backup.installId === installId }
          : [];
      })
      .sort((left, right) => right.createdAt - left.createdAt);
  }

  return {
    confirmUpload,
    getInstallId,
    listBackupFiles,
    /** Call before the upload starts, because the app can be terminated during it. */
    addUpload: (upload: Upload) => updateUploads((uploads) => [...uploads, upload]),
    removeUpload: (name: string) =>
      updateUploads((uploads) => uploads.filter((upload) => upload.name !== name)),
    findLastUpload: async () =>
      (await listUploads()).filter((upload) => upload.isUploaded).at(-1) ?? null,

    /** Deletes expired files, and drops them and failed uploads from the record. */
    async deleteExpiredBackups(): Promise<void> {
      const listedNames = new Set((await listBackupFiles()).map((file) => file.name));
      const uploads = await listUploads();
      const listedUploads = uploads.filter(({ name }) => listedNames.has(name));
      const expiredNames = selectExpiredBackups(listedUploads).map(({ name }) => name);
      for (const name of expiredNames) await cloudStorage.deleteFile(name);
      await updateUploads((storedUploads) =>
        storedUploads.filter(
          ({ name, isUploaded }) =>
            !expiredNames.includes(name) && (isUploaded || listedNames.has(name)),
        ),
      );
    },
  };
}
