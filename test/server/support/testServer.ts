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

/** Returns a client of `server` that has its own anonymous ID. */
export function createTestClient(server, headers = createBearerHeaders()) {
  return {
    headers,
    get: (url) => server.inject({ url, headers }),
    post: (url, payload) => server.inject({ method: 'POST', url, headers, payload }),
  };
}

/** Returns the status and any error code of an injected response, such as `429 rateLimited`. */
export function formatOutcome(response) {
  const { statusCode } = response;
  return statusCode < 400 ? String(statusCode) : `${statusCode} ${response.json().error.code}`;
}

/** Returns a logger and a function that reads everything it has written. */
export function createRecordingLogger() {
  const lines: string[] = [];
  return {
    logger: createLogger('info', { write: (line) => lines.push(line) }),
    readLog: () => lines.join(''),
  };
}

/** Returns every row of the `public` schema as text. */
export async function dumpDatabase(pool) {
  const { rows } = await pool.query(`select tablename from pg_tables where schemaname = 'public'`);
  const tables = await Promise.all(rows.map(({ tablename }) => pool.query(`table ${tablename}`)));
  return JSON.stringify(tables.map((table) => table.rows));
}

export const SAMPLE_QUESTION = {
  question: 'Why does Dorothea marry Casaubon?',
  notes: [
    { id: 'note-a', bookTitle: 'Emma', text: 'The picnic on Box Hill goes badly.' },
    {
      id: 'note-b',
      bookTitle: 'Middlemarch',
      text: 'Slow start. Dorothea mistakes Mr. Casaubon for a great mind.',
    },
  ],
};
