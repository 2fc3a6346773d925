import {
  hasBooks,
  listReferencedMedia,
  readLibraryRevision,
} from '@/db/repositories/backupRepository';
import { readSetting, writeSetting } from '@/db/repositories/settingRepository';
import { AppError, hasErrorCode } from '@/domain/appError';
import { createCloudBackup, findDeferralReason, toShortId } from '@/domain/backup/cloudBackups';
import { createSerialQueue, type SerialQueue } from '@/domain/serialQueue';
import { appSettings, type Setting } from '@/domain/settings';
import { CloudStorageError } from '@/platform/cloudStorage';
import {
  type Checkpoint,
  createCheckpoint,
  scaleCheckpoint,
  type TaskOptions,
} from '../cooperativeScheduling';
import type { Dependencies } from '../serviceContext';
import { writeBackupFile } from './backupFile';
import { createBackupSeries } from './backupSeries';
import { BACKUP_SCOPE, backupSettings, WORK_DIRECTORY } from './backupSettings';
import { rethrowCloudError } from './cloudErrors';
import { readSnapshot } from './readSnapshot';
import { saveBackupSwitch } from './recoveryState';

const BASE64_EXPANSION = 4 / 3;

export type CloudBackupDependencies = Dependencies<
  | 'clock'
  | 'cloudStorage'
  | 'createId'
  | 'database'
  | 'files'
  | 'flagStorage'
  | 'lifecycle'
  | 'media'
  | 'network'
  | 'secureStorage'
>;

interface UploadOptions extends Pick<TaskOptions, 'onProgress'> {
  /** Whether the schedule and the kind of network can defer the upload. */
  isAutomatic?: boolean;
}

/** `enqueueFileTask` serializes the tasks that read or replace the library's files. */
export function createCloudBackupService(
  dependencies: CloudBackupDependencies,
  enqueueFileTask: SerialQueue,
) {
  const { clock, cloudStorage, createId, database, files, lifecycle, media, network } =
    dependencies;
  const series = createBackupSeries(dependencies);
  const enqueue = createSerialQueue();
  const enqueueUpload: SerialQueue = (task) => enqueue(() => cloudStorage.runBackgroundTask(task));

  let isInBackground = false;
  lifecycle.subscribe((state) => (isInBackground = state === 'background'));

  /** Android fires no timer in the background, so yielding there would suspend the backup. */
  function createForegroundCheckpoint(options?: TaskOptions): Checkpoint {
    const checkpoint = createCheckpoint(options);
    return async (fraction) => (isInBackground ? undefined : checkpoint(fraction));
  }

  const saveSetting = <Value>(setting: Setting<Value>, value: NoInfer<Value>) =>
    database.write(async (executor) => {
      if ((await readSetting(executor, setting)) === value) return;
      await writeSetting(executor, setting, value);
    }, BACKUP_SCOPE);

  const dismissRestoreOffer = () => saveSetting(backupSettings.isRestoreOfferDue, false);

  async function getCloudStatus() {
    const lastUpload = await series.findLastUpload();
    return database.read(async (executor) => ({
      lastUpload,
      isEnabled: await readSetting(executor, appSettings.backupEnabled),
      isChanged: lastUpload?.revision !== (await readLibraryRevision(executor)),
      isLibraryEmpty: !(await hasBooks(executor)),
      isRestoreOfferDue: await readSetting(executor, backupSettings.isRestoreOfferDue),
      problem: await readSetting(executor, backupSettings.problem),
    }));
  }

  const listUploadedBackups = async () =>
    (await series.listBackupFiles()).filter((file) => file.isUploaded);

  /** Writes the library to `path`. Returns its cloud file name, or null if it is deferred. */
  async function prepareUpload(path: string, options: UploadOptions): Promise<string | null> {
    const checkpoint = createForegroundCheckpoint(options);
    const snapshot = await readSnapshot(dependencies, scaleCheckpoint(checkpoint, 0, 0.1));
    const { createdAt, records, revision } = snapshot;
    if (records.books.length === 0) throw new AppError('backupEmptyLibrary');
    const mediaCount = await writeBackupFile(
      files,
      snapshot,
      path,
      scaleCheckpoint(checkpoint, 0.1, 0.5),
    );
    if (options.isAutomatic && (await shouldDefer((await files.getSize(path)) ?? 0))) return null;
    const backup = createCloudBackup(toShortId(createId()), {
      installId: await series.getInstallId(),
      createdAt,
      bookCount: records.books.length,
      mediaCount,
    });
    await series.addUpload({ ...backup, revision, isUploaded: false });
    return backup.name;
  }

  async function uploadLibrary(options: UploadOptions): Promise<void> {
    const path = `${WORK_DIRECTORY}/${createId()}.json`;
    try {
      const name = await enqueueFileTask(() => prepareUpload(path, options));
      if (name === null) return;
      await cloudStorage.uploadFile(files.getUri(path), name, (fraction) =>
        options.onProgress?.(0.5 + fraction / 2),
      );
      await series.confirmUpload(name);
      await saveSetting(backupSettings.problem, null);
      await dismissRestoreOffer();
    } finally {
      await media.deleteFiles([path]);
      // A file that is not deleted here is selected again after the next attempt.
      await series.deleteExpiredBackups().catch(() => undefined);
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
    const checkpoint = createForegroundCheckpoint();
    let byteCount = 0;
    for (const path of await database.read(listReferencedMedia)) {
      byteCount += (await files.getSize(path)) ?? 0;
      await checkpoint(0);
    }
    return byteCount * BASE64_EXPANSION;
  }

  async function shouldDefer(byteCount: number): Promise<boolean> {
    const lastUpload = await series.findLastUpload();
    const elapsedMs = lastUpload ? clock.now() - lastUpload.createdAt : Infinity;
    const reason = findDeferralReason({ ...(await network.getState()), elapsedMs, byteCount });
    if (reason === 'waitingForWifi') await saveSetting(backupSettings.problem, reason);
    return reason !== null;
  }

  async function backUpIfDue() {
    const { isEnabled, isLibraryEmpty } = await getCloudStatus();
    if (!isEnabled || (await shouldDefer(0))) return null;
    await assertReachable();
    // The listing can confirm an upload, so the status is read again.
    const backups = await listUploadedBackups();
    const { isChanged, isRestoreOfferDue, lastUpload } = await getCloudStatus();
    await saveSetting(backupSettings.problem, null);
    if (isRestoreOfferDue && backups[0]) return backups[0];
    // The last upload is gone if the reader deleted it or changed cloud accounts.
    const isStored = !isChanged && backups.some(({ name }) => name === lastUpload?.name);
    if (isLibraryEmpty || isStored) return null;
    if (await shouldDefer(await measureEncodedMediaBytes())) return null;
    await dismissRestoreOffer();
    await uploadLibrary({ isAutomatic: true });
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
      await series.removeUpload(name);
    },
  };
}

type CloudBackupService = ReturnType<typeof createCloudBackupService>;
export type CloudStatus = Awaited<ReturnType<CloudBackupService['getCloudStatus']>>;
export type ListedBackup = Awaited<ReturnType<CloudBackupService['listCloudBackups']>>[number];
