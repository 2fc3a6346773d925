import { countStoredRecords } from '@/db/repositories/backupRepository';
import { AppError } from '@/domain/appError';
import { toLocalDate } from '@/domain/localDate';
import { createSerialQueue } from '@/domain/serialQueue';
import { CACHE_DIRECTORY } from '@/platform/files';
import { createCheckpoint, scaleCheckpoint, type TaskOptions } from '../cooperativeScheduling';
import type { Dependencies } from '../serviceContext';
import { writeBackupFile } from './backupFile';
import { type CloudBackupDependencies, createCloudBackupService } from './cloudBackupService';
import { removeUnusedFiles } from './fileCleanup';
import { readSnapshot } from './readSnapshot';
import { createRestoreService, type RestoreDependencies } from './restoreService';

export function createBackupService(
  dependencies: CloudBackupDependencies &
    RestoreDependencies &
    Dependencies<'documentPicker' | 'sharing'>,
) {
  const { analytics, clock, database, documentPicker, files, media, sharing } = dependencies;
  // A restore deletes media files, so it must not overlap with the writing of a backup.
  const enqueueFileTask = createSerialQueue();

  async function writeExportFile(path: string, options?: TaskOptions): Promise<void> {
    const checkpoint = createCheckpoint(options);
    const snapshot = await readSnapshot(dependencies, scaleCheckpoint(checkpoint, 0, 0.2));
    if (snapshot.records.books.length === 0) throw new AppError('backupEmptyLibrary');
    try {
      await writeBackupFile(files, snapshot, path, scaleCheckpoint(checkpoint, 0.2, 1));
    } catch (error) {
      await media.deleteFiles([path]);
      throw error;
    }
  }

  return {
    ...createCloudBackupService(dependencies, enqueueFileTask),
    ...createRestoreService(dependencies, enqueueFileTask),

    countRecords: () => database.read(countStoredRecords),
    pickBackupFile: () => documentPicker.pickDocument(),
    removeUnusedFiles: () => enqueueFileTask(() => removeUnusedFiles(dependencies)),

    /**
     * Writes a full backup and opens the share sheet.
     * @throws AppError `backupEmptyLibrary`
     */
    async exportBackup(options?: TaskOptions): Promise<void> {
      const path = `${CACHE_DIRECTORY}/hushleaf-backup-${toLocalDate(clock.now())}.json`;
      await enqueueFileTask(() => writeExportFile(path, options));
      options?.onProgress?.(1);
      await sharing.shareFile(path, 'application/json');
      analytics.trackEvent({ name: 'exportCompleted', format: 'json' });
    },
  };
}
