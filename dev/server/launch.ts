/** Usage: npm run dev [-- --fake-api] [--port APP_PORT] [--api-port API_PORT] */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { DatabaseError } from 'pg';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './databaseAdministration';
import { startDevServer } from './startDevServer';

const DATABASE_URL_HINT = 'set DATABASE_URL=postgresql://USER:PASSWORD@HOST:5432/hushleaf_dev';
const POLL_INTERVAL_MS = 250;

async function assertPortAvailable(port: number, optionName: string): Promise<void> {
  if (!Number.isInteger(port) || port < 0 || port > 65_535) {
    throw new Error(`--${optionName} must be a port number of at most 65535.`);
  }
  // On macOS and Windows, a loopback listener and a wildcard listener do not conflict.
  for (const host of ['127.0.0.1', undefined]) {
    const probe = createServer().listen(port, host);
    await once(probe, 'listening').catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EADDRINUSE') throw error;
      throw new Error(
        `Port ${port} is in use: stop the process that listens on it, or run "npm run dev -- --${optionName} NUMBER".`,
      );
    });
    await once(probe.close(), 'close');
  }
}

async function startApi(port: number) {
  await assertPortAvailable(port, 'api-port');
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      error instanceof DatabaseError
        ? `PostgreSQL refused (${error.message}): create a role for yourself with "sudo -u postgres createuser --createdb $USER", or ${DATABASE_URL_HINT}.`
        : `Cannot connect to PostgreSQL (${error.message || error.code}): start it, or ${DATABASE_URL_HINT}.`,
    );
  });
  return startDevServer({ databaseUrl, port, logLevel: 'error' });
}

/** Prints the addresses once `appUrl` accepts requests. */
async function printAddresses(appUrl: string, apiDescription: string): Promise<void> {
  while (!(await fetch(appUrl, { method: 'HEAD' }).catch(() => null)))
    await setTimeout(POLL_INTERVAL_MS);
  console.log(`\nHushleaf: ${appUrl}\nAPI:      ${apiDescription}\nPress Ctrl-C to stop.\n`);
}

/** Runs the API and Expo until Expo exits or a signal arrives, and returns the exit code. */
async function runDevServers(): Promise<number> {
  const { values } = parseArgs({
    options: {
      'fake-api': { type: 'boolean' },
      port: { type: 'string', default: '8081' },
      'api-port': { type: 'string', default: '8787' },
    },
  });
  await assertPortAvailable(Number(values.port), 'port');
  const api = values['fake-api'] ? null : await startApi(Number(values['api-port']));

  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--web', '--port', values.port, 'dev'],
    {
      cwd: path.join(__dirname, '../..'),
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        BROWSER: 'none',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        // Skips the download of React Native DevTools, which the web build does not use.
        EXPO_UNSTABLE_HEADLESS: '1',
        ...process.env,
        EXPO_PUBLIC_API_URL: api?.url ?? 'fake',
      },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
  void printAddresses(`http://localhost:${values.port}`, api?.url ?? 'fake client');

  await once(expo, 'exit');
  await api?.close();
  return expo.exitCode ?? 0;
}

runDevServers().then(process.exit, (error: Error) => {
  console.error(error.message);
  process.exit(1);
});
