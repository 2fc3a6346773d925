import type { FileStore } from '@/platform/files';
import type { KeyValueStorage } from '@/platform/keyValueStorage';

/**
 * Holds an empty file named after the ID of each adopted database. Unlike flag storage, it moves to
 * a new iPhone together with the databases.
 */
const MARKER_DIRECTORY = 'adopted-databases';
const BACKUP_SWITCH_KEY = 'backupEnabled';

export const ORIGINAL_DATABASE_ID = 0;

/** Returns the ID of the database to open: the highest that was adopted. */
export async function getDatabaseId(files: FileStore): Promise<number> {
  const paths = await files.listFiles(MARKER_DIRECTORY);
  const ids = paths.map((path) => Number(path.slice(MARKER_DIRECTORY.length + 1)));
  return Math.max(ORIGINAL_DATABASE_ID, ...ids.filter(Number.isInteger));
}

/** Makes later launches open the database `id`. The previous file stays on the phone. */
export function adoptDatabaseId(files: FileStore, id: number): Promise<void> {
  return files.writeBytes(`${MARKER_DIRECTORY}/${id}`, new Uint8Array());
}

export function toDatabaseFileName(id: number): string {
  return id === ORIGINAL_DATABASE_ID ? 'hushleaf.db' : `hushleaf-${id}.db`;
}

/** Keeps a copy of the backup switch, so that a replacement database does not turn it back on. */
export function saveBackupSwitch(flagStorage: KeyValueStorage, isEnabled: boolean): Promise<void> {
  return flagStorage.setItem(BACKUP_SWITCH_KEY, String(isEnabled));
}

export async function loadBackupSwitch(flagStorage: KeyValueStorage): Promise<boolean> {
  return (await flagStorage.getItem(BACKUP_SWITCH_KEY)) !== 'false';
}
