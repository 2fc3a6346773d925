import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { createTemporaryDatabase } from '../../dev/server/databaseAdministration';
import { startDevServer } from '../../dev/server/startDevServer';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

async function serveWebExport() {
  await promisify(execFile)('npx', ['expo', 'export', '-p', 'web', '--output-dir', 'dist', 'dev'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: path.join(ROOT_DIRECTORY, 'dev/dist') });
  server.setNotFoundHandler((_, reply) => reply.sendFile('index.html'));
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), close: () => server.close() };
}

/**
 * Starts the API on a temporary database, and builds and serves the dev entry. With `APP_URL` set,
 * the app at that address is used instead of a build.
 */
export async function startWebServers() {
  const app = process.env.APP_URL ? { url: process.env.APP_URL } : await serveWebExport();
  const database = await createTemporaryDatabase();
  const api = await startDevServer({ databaseUrl: database.databaseUrl, port: 0 });
  return {
    appUrl: app.url,
    apiUrl: api.url,
    databaseUrl: database.databaseUrl,
    async close() {
      await app.close?.();
      await api.close();
      await database.drop();
    },
  };
}
