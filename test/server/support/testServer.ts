import { randomUUID } from 'node:crypto';
import {
  buildServer,
  type ServerDependencies,
  type ServerSettings,
} from '@hushleaf/server/buildServer';
import { systemClock } from '@hushleaf/server/clock';
import { createLogger } from '@hushleaf/server/createLogger';
import { applyMigrations } from '@hushleaf/server/database/applyMigrations';
import { createPool } from '@hushleaf/server/database/createPool';
import { createTemporaryDatabase } from '../../../dev/server/databaseAdministration';
import { UNLIMITED_SETTINGS } from '../../../dev/server/unlimitedSettings';

/** Creates a migrated database. `drop` ends the pool and deletes the database. */
export async function createTestDatabase() {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  await applyMigrations(databaseUrl);
  const pool = createPool(databaseUrl, { maxConnections: 5, statementTimeoutMs: 100_000 });
  return { databaseUrl, pool, drop: () => pool.end().then(drop) };
}

type Overrides = Partial<Omit<ServerDependencies, 'settings'>> &
  Pick<ServerDependencies, 'pool'> & { settings?: Partial<ServerSettings> };

/** Builds the real server with no logs, no effective rate limit and no optional capability. */
export function buildTestServer({ settings, ...dependencies }: Overrides) {
  return buildServer({
    clock: systemClock,
    logger: createLogger('silent'),
    receiptVerifiers: {},
    answerProvider: null,
    coverSource: null,
    settings: { ...UNLIMITED_SETTINGS, ...settings },
    ...dependencies,
  });
}

/** Returns the request headers of a new anonymous ID. */
export function createBearerHeaders() {
  return { authorization: `Bearer ${randomUUID()}` };
}
