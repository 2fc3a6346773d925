import type { CloudBackup } from '@/domain/backup/cloudBackups';
import { defineSetting } from '@/domain/settings';
import type { CloudStorageError } from '@/platform/cloudStorage';
import { CACHE_DIRECTORY } from '@/platform/files';

/** The cache scope of queries that read `backupSettings`. */
export const BACKUP_SCOPE = 'backup';

/** Files that exist only while a backup or restore runs. */
export const WORK_DIRECTORY = `${CACHE_DIRECTORY}/backup`;
/** Media files of a backup that was read and awaits confirmation. */
export const STAGING_DIRECTORY = `${CACHE_DIRECTORY}/restore`;
export const RESTORE_POINT_DIRECTORY = 'restore-points';

export type CloudProblem = CloudStorageError['code'] | 'waitingForWifi';

/** A backup file of the library that the last restore replaced. */
export interface RestorePoint {
  path: string;
  createdAt: number;
  bookCount: number;
}

export interface Upload extends CloudBackup {
  /** The library revision that the file holds. */
  revision: number;
  isUploaded: boolean;
}

export const backupSettings = {
  /** This library's uploads, oldest first. Emptied when the library is replaced or deleted. */
  series: defineSetting<Upload[]>('backupSeries', []),
  /** Why the last attempt uploaded nothing. */
  problem: defineSetting<CloudProblem | null>('backupProblem', null),
  isRestoreOfferDue: defineSetting('backupIsRestoreOfferDue', true),
  restorePoint: defineSetting<RestorePoint | null>('backupRestorePoint', null),
  /** Files that nothing referred to at the previous launch. */
  unusedPaths: defineSetting<string[]>('backupUnusedPaths', []),
};
