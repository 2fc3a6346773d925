import cors from '@fastify/cors';
import { buildServer } from '@hushleaf/server/buildServer';
import { systemClock } from '@hushleaf/server/clock';
import { createLogger } from '@hushleaf/server/createLogger';
import { applyMigrations } from '@hushleaf/server/database/applyMigrations';
import { createPool } from '@hushleaf/server/database/createPool';
import { composeAnswer } from '../fakes/composeAnswer';
import { createGeneratedCoverSource } from './catalog/generatedCoverSource';
import { seedCatalog } from './catalog/seedCatalog';
import { createDatabaseIfMissing } from './databaseAdministration';
import { createDevStore } from './store/createDevStore';
import { UNLIMITED_SETTINGS } from './unlimitedSettings';

const LOCAL_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

interface DevServerOptions {
  databaseUrl: string;
  /** 0 selects a free port. */
  port: number;
  logLevel?: Parameters<typeof createLogger>[0];
}

/**
 * Starts the real API on the loopback interface, with stand-ins for the store, the model and the
 * cover source. The database is created, migrated and seeded first; `close` does not drop it.
 */
export async function startDevServer({ databaseUrl, port, logLevel = 'silent' }: DevServerOptions) {
  await createDatabaseIfMissing(databaseUrl);
  await applyMigrations(databaseUrl);
  const pool = createPool(databaseUrl, { statementTimeoutMs: 60_000 });
  try {
    await seedCatalog(pool);
    const store = await createDevStore(pool, systemClock);
    const server = await buildServer({
      pool,
      clock: systemClock,
      logger: createLogger(logLevel),
      receiptVerifiers: { appStore: store.verifier },
      answerProvider: { generateAnswer: async ({ prompt }) => composeAnswer(prompt) },
      coverSource: createGeneratedCoverSource(),
      settings: UNLIMITED_SETTINGS,
    });
    server.register(cors, { origin: LOCAL_ORIGIN_PATTERN, maxAge: 600 });
    server.register(store.routes);
    const url = await server.listen({ host: '127.0.0.1', port });
    return { url, close: () => server.close().then(() => pool.end()) };
  } catch (error) {
    await pool.end();
    throw error;
  }
}
