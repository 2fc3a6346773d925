import { deleteLibraryRecords, listReferencedMedia } from '@/db/repositories/backupRepository';
import { insertLibraryRecords } from '@/db/repositories/libraryRecordsRepository';
import { readSetting, writeSetting } from '@/db/repositories/settingRepository';
import { AppError } from '@/domain/appError';
import { type LibrarySnapshot, RECORD_SECTIONS } from '@/domain/backup/backupSchema';
import { collectMediaPaths } from '@/domain/backup/librarySnapshot';
import { splitIntoBatches } from '@/domain/collections';
import { createEmptyRecords } from '@/domain/libraryRecords';
import type { SerialQueue } from '@/domain/serialQueue';
import { appSettings } from '@/domain/settings';
import { CACHE_DIRECTORY } from '@/platform/files';
import {
  type Checkpoint,
  createCheckpoint,
  scaleCheckpoint,
  type TaskOptions,
} from '../cooperativeScheduling';
import { MEDIA_DIRECTORY } from '../mediaService';
import type { Dependencies } from '../serviceContext';
import type { SessionService } from '../sessions/sessionService';
import { stageBackupFile, type StagedBackup, toStagedPath, writeBackupFile } from './backupFile';
import {
  backupSettings,
  RESTORE_POINT_DIRECTORY,
  type RestorePoint,
  STAGING_DIRECTORY,
  WORK_DIRECTORY,
} from './backupSettings';
import { rethrowCloudError } from './cloudErrors';
import { clearDirectory } from './fileCleanup';
import { readSnapshot } from './readSnapshot';

const RECORDS_PER_INSERT = 500;

export type BackupSource = { kind: 'file'; uri: string } | { kind: 'cloud'; name: string };

export interface PreparedRestore extends StagedBackup {
  sourceKind: BackupSource['kind'];
}

export type RestoreDependencies = Dependencies<
  'analytics' | 'clock' | 'cloudStorage' | 'createId' | 'database' | 'files' | 'media'
> & { sessions: Pick<SessionService, 'findActiveSession' | 'refreshStatus'> };

/** `enqueue` serializes the tasks that read or replace the library's files. */
export function createRestoreService(dependencies: RestoreDependencies, enqueue: SerialQueue) {
  const { analytics, cloudStorage, createId, database, files, media, sessions } = dependencies;
  /** The backup whose media the staging directory holds. */
  let stagedRestore: PreparedRestore | undefined;

  function clearStaging(): Promise<void> {
    stagedRestore = undefined;
    return clearDirectory(dependencies, STAGING_DIRECTORY);
  }

  function stageBackup(path: string, sourceKind: BackupSource['kind'], checkpoint: Checkpoint) {
    return enqueue(async () => {
      // A call that was cancelled during its transfer must not clear the staging of a later one.
      await checkpoint(0);
      await clearStaging();
      try {
        stagedRestore = { ...(await stageBackupFile(files, path, checkpoint)), sourceKind };
        return stagedRestore;
      } catch (error) {
        await clearStaging();
        throw error;
      }
    });
  }

  async function assertNoActiveSession(): Promise<void> {
    if (await sessions.findActiveSession()) throw new AppError('backupSessionActive');
  }

  /** Writes the current library to `path`. Returns null if it holds nothing. */
  async function createRestorePoint(path: string, checkpoint: Checkpoint) {
    const snapshot = await readSnapshot(dependencies, scaleCheckpoint(checkpoint, 0, 0.2));
    const { books, goals } = snapshot.records;
    if (books.length === 0 && goals.length === 0 && snapshot.background === null) return null;
    await writeBackupFile(files, snapshot, path, scaleCheckpoint(checkpoint, 0.2, 1));
    return { path, createdAt: snapshot.createdAt, bookCount: books.length };
  }

  /** The only step of a restore or deletion that changes the library, in one transaction. */
  function replaceLibrary(
    { records, background }: Omit<LibrarySnapshot, 'createdAt'>,
    restorePoint: RestorePoint | null,
    checkpoint: Checkpoint,
  ): Promise<void> {
    const batches = RECORD_SECTIONS.flatMap((section) =>
      splitIntoBatches<object>(records[section], RECORDS_PER_INSERT).map((batch) => ({
        [section]: batch,
      })),
    );
    return database.write(async (executor) => {
      await deleteLibraryRecords(executor);
      for (const [index, batch] of batches.entries()) {
        await insertLibraryRecords(executor, batch);
        await checkpoint(index / batches.length);
      }
      await writeSetting(executor, appSettings.background, background);
      await writeSetting(executor, backupSettings.restorePoint, restorePoint);
      // A new series, so that uploads of this library never expire those of the replaced one.
      await writeSetting(executor, backupSettings.series, []);
      await writeSetting(executor, backupSettings.problem, null);
      await writeSetting(executor, backupSettings.isRestoreOfferDue, false);
    });
  }

  async function commitRestore(backup: StagedBackup, checkpoint: Checkpoint): Promise<void> {
    const previousPaths = await database.read(listReferencedMedia);
    const restorePointPath = `${RESTORE_POINT_DIRECTORY}/${createId()}.json`;
    const createdPaths = [restorePointPath];
    try {
      const restorePoint = await createRestorePoint(
        restorePointPath,
        scaleCheckpoint(checkpoint, 0, 0.4),
      );
      for (const [index, path] of backup.mediaPaths.entries()) {
        const isStored = (await files.getSize(path)) !== null;
        // A media file never changes, and one that the library uses must survive a failure.
        if (isStored && previousPaths.has(path)) continue;
        if (!isStored) createdPaths.push(path);
        await files.moveFile(toStagedPath(path), path);
        await checkpoint(0.4 + (0.1 * index) / backup.mediaPaths.length);
      }
      await replaceLibrary(backup, restorePoint, scaleCheckpoint(checkpoint, 0.5, 1));
    } catch (error) {
      await media.deleteFiles(createdPaths);
      throw new AppError('backupRestoreFailed', {}, { cause: error });
    }
    const currentPaths = collectMediaPaths(backup);
    await media.deleteFiles([...previousPaths].filter((path) => !currentPaths.has(path)));
    await clearDirectory(dependencies, RESTORE_POINT_DIRECTORY, restorePointPath);
    await sessions.refreshStatus();
  }

  const getRestorePoint = () =>
    database.read((executor) => readSetting(executor, backupSettings.restorePoint));

  return {
    getRestorePoint,

    /**
     * Fetches and validates a backup without changing the library. Pass the result to
     * `applyRestore` or `discardRestore`; a later call supersedes it.
     */
    async prepareRestore(source: BackupSource, options?: TaskOptions): Promise<PreparedRestore> {
      const checkpoint = createCheckpoint(options);
      const path = `${WORK_DIRECTORY}/${createId()}.json`;
      try {
        if (source.kind === 'file') {
          await files
            .copyFromUri(source.uri, path)
            .finally(() => media.deleteTemporaryFile(source.uri));
          return await stageBackup(path, source.kind, checkpoint);
        }
        // Creates the directory, which a download requires.
        await files.writeBytes(path, new Uint8Array());
        await cloudStorage
          .downloadFile(source.name, files.getUri(path), (fraction) =>
            options?.onProgress?.(fraction / 2),
          )
          .catch(rethrowCloudError);
        return await stageBackup(path, source.kind, scaleCheckpoint(checkpoint, 0.5, 1));
      } finally {
        await media.deleteFiles([path]);
      }
    },

    discardRestore: (restore: PreparedRestore) =>
      enqueue(async () => (restore === stagedRestore ? clearStaging() : undefined)),

    /**
     * Replaces the library atomically, and keeps the replaced one as the restore point.
     * @throws AppError `backupSessionActive` or `backupRestoreFailed`; the library is unchanged.
     */
    applyRestore: (restore: PreparedRestore, options?: Pick<TaskOptions, 'onProgress'>) =>
      enqueue(async () => {
        if (restore !== stagedRestore) throw new AppError('backupRestoreFailed');
        await assertNoActiveSession();
        await commitRestore(restore, createCheckpoint(options)).finally(clearStaging);
        analytics.trackEvent({ name: 'backupRestored', source: restore.sourceKind });
      }),

    /** Swaps the library with the restore point, if there is one. Fails like `applyRestore`. */
    undoRestore: (options?: Pick<TaskOptions, 'onProgress'>) =>
      enqueue(async () => {
        const restorePoint = await getRestorePoint();
        if (!restorePoint) return;
        await assertNoActiveSession();
        const checkpoint = createCheckpoint(options);
        await stageBackupFile(files, restorePoint.path, scaleCheckpoint(checkpoint, 0, 0.3))
          .then((backup) => commitRestore(backup, scaleCheckpoint(checkpoint, 0.3, 1)))
          .finally(clearStaging);
      }),

    /**
     * Deletes the library, its media and its local copies. The entitlement, usage counters,
     * consents and cloud backups stay.
     * @throws AppError `backupSessionActive`
     */
    deleteAllData: () =>
      enqueue(async () => {
        await assertNoActiveSession();
        const emptyLibrary = { records: createEmptyRecords(), background: null };
        await replaceLibrary(emptyLibrary, null, createCheckpoint());
        for (const directory of [MEDIA_DIRECTORY, RESTORE_POINT_DIRECTORY, CACHE_DIRECTORY]) {
          await clearDirectory(dependencies, directory);
        }
        await clearStaging();
        await media.deleteAllTemporaryFiles();
        await sessions.refreshStatus();
      }),
  };
}
