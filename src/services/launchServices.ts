import { migrateDatabase } from '@/db/migrations/migrateDatabase';
import {
  adoptDatabaseId,
  getDatabaseId,
  loadBackupSwitch,
  toDatabaseFileName,
} from './backup/recoveryState';
import { createServices, type Services } from './createServices';
import type { DeviceDependencies } from './dependencies';

async function openServices(device: DeviceDependencies, databaseId: number): Promise<Services> {
  const database = await device.openDatabase(toDatabaseFileName(databaseId));
  await migrateDatabase(database);
  return createServices(device, database);
}

/** Opens and migrates the database. If that fails, blocked apps are released before it rejects. */
export async function launchServices(device: DeviceDependencies): Promise<Services> {
  try {
    return await openServices(device, await getDatabaseId(device.files));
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
  const databaseId = Math.max(device.clock.now(), (await getDatabaseId(device.files)) + 1);
  const services = await openServices(device, databaseId);
  await services.backup.setBackupEnabled(await loadBackupSwitch(device.flagStorage));
  return {
    services,
    adoptDatabase: () => adoptDatabaseId(device.files, databaseId),
  };
}
