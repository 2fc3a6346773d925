import { migrateDatabase } from '@/db/migrations/migrateDatabase';
import { getDatabaseFileName, loadBackupSwitch, setDatabaseFileName } from './backup/recoveryFlags';
import { createServices, type Services } from './createServices';
import type { DeviceDependencies } from './dependencies';

async function openServices(device: DeviceDependencies, fileName: string): Promise<Services> {
  const database = await device.openDatabase(fileName);
  await migrateDatabase(database);
  return createServices(device, database);
}

/** Opens and migrates the database. If that fails, blocked apps are released before it rejects. */
export async function launchServices(device: DeviceDependencies): Promise<Services> {
  try {
    return await openServices(device, await getDatabaseFileName(device.flagStorage));
  } catch (error) {
    await device.screenTime.clearBlock().catch(() => undefined);
    throw error;
  }
}

/**
 * Opens the services on a new, empty database file. Launches keep trying the old file until
 * `adoptDatabase` is called, and it is never deleted.
 */
export async function launchRecoveryServices(device: DeviceDependencies) {
  const fileName = `hushleaf-${device.clock.now()}.db`;
  const services = await openServices(device, fileName);
  await services.backup.setBackupEnabled(await loadBackupSwitch(device.flagStorage));
  return {
    services,
    adoptDatabase: () => setDatabaseFileName(device.flagStorage, fileName),
  };
}
