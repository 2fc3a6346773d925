import { MAX_ANSWER_TIMEOUT_MS } from '@hushleaf/contract/answers';
import closeWithGrace from 'close-with-grace';
import { buildServer } from './buildServer';
import { parseConfiguration } from './configuration';
import { createProductionDependencies } from './createProductionDependencies';
import { applyMigrations } from './database/applyMigrations';
import { loadEnvironmentFile } from './loadEnvironmentFile';

/** Long enough for the slowest request, a cloud answer, to finish. */
const SHUTDOWN_TIMEOUT_MS = MAX_ANSWER_TIMEOUT_MS + 10_000;

async function startServer(): Promise<void> {
  loadEnvironmentFile();
  const configuration = parseConfiguration(process.env);
  const { DATABASE_URL, HOST, PORT } = configuration.core;
  const dependencies = createProductionDependencies(configuration);
  const { logger, pool } = dependencies;

  const migrations = await applyMigrations(DATABASE_URL).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot migrate the database at DATABASE_URL: ${error.message || error.code}`);
  });
  if (migrations.length) logger.info({ migrations }, 'Applied migrations');

  const server = await buildServer(dependencies);
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err, signal }) => {
    logger[err ? 'error' : 'info']({ err, signal }, 'Shutting down');
    await server.close();
    await pool.end();
  });
  await server.listen({ host: HOST, port: PORT });
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
