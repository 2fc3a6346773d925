import {
  countStoredRecords,
  listReferencedMedia,
  readLibraryRevision,
} from '@/db/repositories/backupRepository';
import { readSetting, writeSetting } from '@/db/repositories/settingRepository';
import { AppError, hasErrorCode } from '@/domain/appError';
import {
  createCloudBackup,
  findDeferralReason,
  parseCloudFileName,
  selectExpiredBackups,
  toShortId,
} from '@/domain/backup/cloudBackups';
import { collectMediaPaths } from '@/domain/backup/librarySnapshot';
import { createSerialQueue, type SerialQueue } from '@/domain/serialQueue';
import { appSettings, type Setting } from '@/domain/settings';
import { CloudStorageError } from '@/platform/cloudStorage';
import { createCheckpoint, scaleCheckpoint, type TaskOptions } from '../cooperativeScheduling';
import type { Dependencies } from '../serviceContext';
import { writeBackupFile } from './backupFile';
import { BACKUP_SCOPE, backupSettings, WORK_DIRECTORY } from './backupSettings';
import { rethrowCloudError } from './cloudErrors';
import { readSnapshot } from './readSnapshot';
import { saveBackupSwitch } from './recoveryFlags';

const INSTALL_ID_KEY = 'installId';
const BASE64_EXPANSION = 4 / 3;

export type CloudBackupDependencies = Dependencies<
  | 'clock'
  | 'cloudStorage'
  | 'createId'
  | 'database'
  | 'files'
  | 'flagStorage'
  | 'media'
  | 'network'
  | 'secureStorage'
>;

interface UploadOptions extends Pick<TaskOptions, 'onProgress'> {
  /** Called with the size of the written file. True skips the upload. */
  shouldDefer?(byteCount: number): Promise<boolean>;
}

/** `enqueueFileTask` serializes the tasks that read or replace the library's files. */
export function createCloudBackupService(
  dependencies: CloudBackupDependencies,
  enqueueFileTask: SerialQueue,
) {
  const { clock, cloudStorage, createId, database, files, media, network, secureStorage } =
    dependencies;
  const enqueueUpload = createSerialQueue();
  const enqueueIdTask = createSerialQueue();

  const getInstallId = () =>
    enqueueIdTask(async () => {
      const storedId = await secureStorage.getItem(INSTALL_ID_KEY);
      const installId = storedId ?? toShortId(createId());
      if (!storedId) await secureStorage.setItem(INSTALL_ID_KEY, installId);
      return installId;
    });

  const saveSetting = <Value>(setting: Setting<Value>, value: NoInfer<Value>) =>
    database.write(async (executor) => {
      if ((await readSetting(executor, setting)) === value) return;
      await writeSetting(executor, setting, value);
    }, BACKUP_SCOPE);

  const dismissRestoreOffer = () => saveSetting(backupSettings.isRestoreOfferDue, false);

  async function getCloudStatus() {
    const installId = await getInstallId();
    return database.read(async (executor) => {
      const upload = await readSetting(executor, backupSettings.lastUpload);
      const libraryId = await readSetting(executor, backupSettings.libraryId);
      // A database that the system moved to a new phone describes the old phone's uploads.
      const lastUpload =
        upload?.installId === installId && upload.libraryId === libraryId ? upload : null;
      return {
        lastUpload,
        libraryId,
        isEnabled: await readSetting(executor, appSettings.backupEnabled),
        isChanged: lastUpload?.revision !== (await readLibraryRevision(executor)),
        isLibraryEmpty: (await countStoredRecords(executor)).books === 0,
        isRestoreOfferDue: await readSetting(executor, backupSettings.isRestoreOfferDue),
        problem: await readSetting(executor, backupSettings.problem),
      };
    });
  }

  /** Lists every install's files, newest first, including those still queued on this phone. */
  async function listBackupFiles() {
    const installId = await getInstallId();
    return (await cloudStorage.listFiles())
      .flatMap((file) => {
        const backup = parseCloudFileName(file.name);
        return backup
          ? { ...file, ...backup, isFromThisPhone: backup.installId === installId }
          : [];
      })
      .sort((left, right) => right.createdAt - left.createdAt);
  }

  const listUploadedBackups = async () =>
    (await listBackupFiles()).filter((file) => file.isUploaded);

  async function writeUploadFile(path: string, options: UploadOptions) {
    const checkpoint = createCheckpoint(options);
    const snapshot = await readSnapshot(dependencies, scaleCheckpoint(checkpoint, 0, 0.1));
    const bookCount = snapshot.records.books.length;
    if (bookCount === 0) throw new AppError('backupEmptyLibrary');
    const libraryId = (await getCloudStatus()).libraryId ?? toShortId(createId());
    await saveSetting(backupSettings.libraryId, libraryId);
    await writeBackupFile(files, snapshot, path, scaleCheckpoint(checkpoint, 0.1, 0.5));
    const backup = createCloudBackup({
      installId: await getInstallId(),
      libraryId,
      createdAt: snapshot.createdAt,
      bookCount,
      mediaCount: collectMediaPaths(snapshot).size,
    });
    return { ...backup, revision: snapshot.revision };
  }

  async function uploadLibrary(options: UploadOptions): Promise<void> {
    const path = `${WORK_DIRECTORY}/${createId()}.json`;
    try {
      const upload = await enqueueFileTask(() => writeUploadFile(path, options));
      if (await options.shouldDefer?.((await files.getSize(path)) ?? 0)) return;
      await cloudStorage.uploadFile(files.getUri(path), upload.name, (fraction) =>
        options.onProgress?.(0.5 + fraction / 2),
      );
      await database.write(async (executor) => {
        await writeSetting(executor, backupSettings.lastUpload, upload);
        await writeSetting(executor, backupSettings.problem, null);
        await writeSetting(executor, backupSettings.isRestoreOfferDue, false);
      }, BACKUP_SCOPE);
      // What fails to be deleted here is selected again after the next upload.
      const expiredBackups = selectExpiredBackups(await listBackupFiles().catch(() => []), upload);
      await Promise.allSettled(expiredBackups.map(({ name }) => cloudStorage.deleteFile(name)));
    } finally {
      await media.deleteFiles([path]);
    }
  }

  async function recordFailure(error: unknown): Promise<void> {
    if (hasErrorCode(error, 'backupEmptyLibrary')) return;
    const problem = error instanceof CloudStorageError ? error.code : 'failed';
    await saveSetting(backupSettings.problem, problem).catch(() => undefined);
  }

  async function assertReachable(): Promise<void> {
    const accountState = await cloudStorage.getAccountState();
    if (accountState !== 'available') throw new CloudStorageError(accountState);
    if (!(await network.getState()).isConnected) throw new CloudStorageError('unreachable');
  }

  async function measureEncodedMediaBytes(): Promise<number> {
    const checkpoint = createCheckpoint();
    let byteCount = 0;
    for (const path of await database.read(listReferencedMedia)) {
      byteCount += (await files.getSize(path)) ?? 0;
      await checkpoint(0);
    }
    return byteCount * BASE64_EXPANSION;
  }

  async function backUpIfDue() {
    const { isEnabled, isChanged, isLibraryEmpty, isRestoreOfferDue, lastUpload } =
      await getCloudStatus();
    const elapsedMs = lastUpload ? clock.now() - lastUpload.createdAt : Infinity;
    async function shouldDefer(byteCount: number): Promise<boolean> {
      const reason = findDeferralReason({ ...(await network.getState()), elapsedMs, byteCount });
      if (reason === 'waitingForWifi') await saveSetting(backupSettings.problem, reason);
      return reason !== null;
    }

    if (!isEnabled || (await shouldDefer(0))) return null;
    await assertReachable();
    const backups = await listUploadedBackups();
    await saveSetting(backupSettings.problem, null);
    if (isRestoreOfferDue && backups[0]) return backups[0];
    // The last upload is gone if the reader deleted it or changed cloud accounts.
    const isStored = !isChanged && backups.some(({ name }) => name === lastUpload?.name);
    if (isLibraryEmpty || isStored) return null;
    if (await shouldDefer(await measureEncodedMediaBytes())) return null;
    await dismissRestoreOffer();
    await uploadLibrary({ shouldDefer });
    return null;
  }

  /** Shows the provider's consent screen if it is needed, and returns the resulting state. */
  async function connectCloud() {
    const accountState = await cloudStorage.requestConsent().catch(rethrowCloudError);
    await saveSetting(backupSettings.problem, accountState === 'available' ? null : accountState);
    return accountState;
  }

  return {
    connectCloud,
    dismissRestoreOffer,
    getCloudStatus,
    getCloudProvider: () => cloudStorage.provider,
    listCloudBackups: () => listUploadedBackups().catch(rethrowCloudError),

    /**
     * Uploads the library if it has changed and an upload is due. Before an install's first upload,
     * an existing backup is returned instead, until `dismissRestoreOffer`. Never rejects.
     */
    runAutomaticBackup: () =>
      enqueueUpload(() => backUpIfDue().catch((error) => recordFailure(error).then(() => null))),

    /** Uploads regardless of the backup switch, the schedule and the kind of network. */
    backUpNow: (options: Pick<TaskOptions, 'onProgress'> = {}) =>
      enqueueUpload(async () => {
        try {
          await cloudStorage.requestConsent();
          await assertReachable();
          await uploadLibrary(options);
        } catch (error) {
          await recordFailure(error);
          rethrowCloudError(error);
        }
      }),

    async setBackupEnabled(isEnabled: boolean): Promise<void> {
      await saveSetting(appSettings.backupEnabled, isEnabled);
      await saveBackupSwitch(dependencies.flagStorage, isEnabled);
    },

    async deleteCloudBackup(name: string): Promise<void> {
      await cloudStorage.deleteFile(name).catch(rethrowCloudError);
      const { lastUpload } = await getCloudStatus();
      if (lastUpload?.name === name) await saveSetting(backupSettings.lastUpload, null);
    },
  };
}

type CloudBackupService = ReturnType<typeof createCloudBackupService>;
export type CloudStatus = Awaited<ReturnType<CloudBackupService['getCloudStatus']>>;
export type ListedBackup = Awaited<ReturnType<CloudBackupService['listCloudBackups']>>[number];
