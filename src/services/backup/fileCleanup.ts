import { listReferencedMedia } from '@/db/repositories/backupRepository';
import { readSetting, writeSetting } from '@/db/repositories/settingRepository';
import { CACHE_DIRECTORY } from '@/platform/files';
import { MEDIA_DIRECTORY } from '../mediaService';
import type { Dependencies } from '../serviceContext';
import {
  BACKUP_SCOPE,
  backupSettings,
  RESTORE_POINT_DIRECTORY,
  STAGING_DIRECTORY,
  WORK_DIRECTORY,
} from './backupSettings';
import { getDatabaseId, ORIGINAL_DATABASE_ID } from './recoveryState';

/** Deletes the files in `directory` except `keptPath`. Never rejects. */
export async function clearDirectory(
  { files, media }: Dependencies<'files' | 'media'>,
  directory: string,
  keptPath?: string,
): Promise<void> {
  const paths = await files.listFiles(directory).catch(() => []);
  await media.deleteFiles(paths.filter((path) => path !== keptPath));
}

/**
 * Deletes what interrupted work and old exports have left behind. Call it once per launch, while
 * no backup or restore runs. Media files and exports must be unused at two launches in a row,
 * because a file is stored before its record is, and another app may still be reading an export.
 */
export async function removeUnusedFiles(
  dependencies: Dependencies<'database' | 'files' | 'media'>,
): Promise<void> {
  const { database, files, media } = dependencies;
  // A database that recovery set aside can still refer to any media file.
  const mediaPaths =
    (await getDatabaseId(files)) === ORIGINAL_DATABASE_ID
      ? await files.listFiles(MEDIA_DIRECTORY)
      : [];
  const exportPaths = await files.listFiles(CACHE_DIRECTORY);

  const { expiredPaths, restorePoint } = await database.write(async (executor) => {
    const referencedPaths = await listReferencedMedia(executor);
    const markedPaths = new Set(await readSetting(executor, backupSettings.unusedPaths));
    const unusedPaths = [
      ...exportPaths,
      ...mediaPaths.filter((path) => !referencedPaths.has(path)),
    ];
    if (markedPaths.size > 0 || unusedPaths.length > 0) {
      const newPaths = unusedPaths.filter((path) => !markedPaths.has(path));
      await writeSetting(executor, backupSettings.unusedPaths, newPaths);
    }
    return {
      expiredPaths: unusedPaths.filter((path) => markedPaths.has(path)),
      restorePoint: await readSetting(executor, backupSettings.restorePoint),
    };
  }, BACKUP_SCOPE);

  await media.deleteFiles(expiredPaths);
  await clearDirectory(dependencies, RESTORE_POINT_DIRECTORY, restorePoint?.path);
  await clearDirectory(dependencies, STAGING_DIRECTORY);
  await clearDirectory(dependencies, WORK_DIRECTORY);
}
