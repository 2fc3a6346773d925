import type { KeyValueStorage } from '@/platform/keyValueStorage';

const DEFAULT_FILE_NAME = 'hushleaf.db';
const FILE_NAME_KEY = 'databaseFileName';
const BACKUP_SWITCH_KEY = 'backupEnabled';

export async function getDatabaseFileName(flagStorage: KeyValueStorage): Promise<string> {
  return (await flagStorage.getItem(FILE_NAME_KEY)) ?? DEFAULT_FILE_NAME;
}

/** Makes later launches open `fileName`. The previous file stays on the phone. */
export function setDatabaseFileName(flagStorage: KeyValueStorage, fileName: string): Promise<void> {
  return flagStorage.setItem(FILE_NAME_KEY, fileName);
}

export async function isDatabaseReplaced(flagStorage: KeyValueStorage): Promise<boolean> {
  return (await getDatabaseFileName(flagStorage)) !== DEFAULT_FILE_NAME;
}

/** Keeps a copy of the backup switch, so that a replacement database does not turn it back on. */
export function saveBackupSwitch(flagStorage: KeyValueStorage, isEnabled: boolean): Promise<void> {
  return flagStorage.setItem(BACKUP_SWITCH_KEY, String(isEnabled));
}

export async function loadBackupSwitch(flagStorage: KeyValueStorage): Promise<boolean> {
  return (await flagStorage.getItem(BACKUP_SWITCH_KEY)) !== 'false';
}
