import { createDatabase } from '@/db/database';
import { updateEntitlement } from '@/db/repositories/entitlementRepository';
import { insertLibraryRecords } from '@/db/repositories/libraryRecordsRepository';
import { initializeI18n } from '@/i18n/setup';
import { launchServices } from '@/services/launchServices';
import { createFakeDevice } from '../../dev/fakes/device';
import { createMemoryState } from '../../dev/fakes/state';
import { openNodeConnection } from '../../dev/node/sqlite';

initializeI18n('en-GB');

/**
 * Launches the real services on real SQLite and the fake device. The clock stands at `now` until
 * `device.clock` moves it. `overrides` replace or add device dependencies.
 */
export async function createTestApp({
  now = new Date('2026-06-15T12:00:00').getTime(),
  connection = openNodeConnection(),
  apiUrl = undefined,
  ...overrides
} = {}) {
  const database = await createDatabase(connection);
  const device = {
    ...createFakeDevice({ createState: createMemoryState, getRealTime: () => now, apiUrl }),
    openDatabase: async () => database,
    ...overrides,
  };
  return {
    device,
    database,
    services: await launchServices(device),
    seedLibrary: (records) => database.write((executor) => insertLibraryRecords(executor, records)),
    setProAccess: (isPro) => database.write((executor) => updateEntitlement(executor, { isPro })),
    runSql: (statement, params = []) =>
      database.read(() => connection.queryRows(statement, params)),
  };
}
