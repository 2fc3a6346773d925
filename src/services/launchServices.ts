import { migrateDatabase } from '@/db/migrations/migrateDatabase';
import { createServices, type Services } from './createServices';
import type { DeviceDependencies } from './dependencies';

const DATABASE_FILE_NAME = 'hushleaf.db';

/** Opens and migrates the database. If that fails, blocked apps are released before it rejects. */
export async function launchServices(device: DeviceDependencies): Promise<Services> {
  try {
    const database = await device.openDatabase(DATABASE_FILE_NAME);
    await migrateDatabase(database);
    return createServices(device, database);
  } catch (error) {
    await device.screenTime.clearBlock();
    throw error;
  }
}
