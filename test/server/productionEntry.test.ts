import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { connect } from 'node:net';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { parseConfiguration } from '@hushleaf/server/configuration';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import {
  createCertificateChain,
  encodeSegment,
  generatePemKeyPair,
} from './support/createCertificateChain';
import { sendCompletion, startLocalEndpoint } from './support/startLocalEndpoint';
import {
  buildTestServer,
  createBearerHeaders,
  createTestClient,
  createTestDatabase,
  formatOutcome,
  SAMPLE_QUESTION,
} from './support/testServer';

const DATABASE_URL = 'postgresql://localhost/hushleaf';
const workingDirectory = createTemporaryDirectory();
const pendingResponses = [];
let database, modelEndpoint;

beforeAll(async () => {
  database = await createTestDatabase();
  modelEndpoint = await startLocalEndpoint((_request, response) => pendingResponses.push(response));
  const { privateKey } = generatePemKeyPair();
  const serviceAccount = { client_email: 'server@example.com', private_key: privateKey };
  writeFileSync(path.join(workingDirectory, 'key.json'), JSON.stringify(serviceAccount));
  writeFileSync(path.join(workingDirectory, 'key.p8'), privateKey);
  writeFileSync(path.join(workingDirectory, 'root.cer'), createCertificateChain().rootCertificate);
});
afterAll(async () => {
  modelEndpoint.close();
  await database.drop();
});

const waitUntil = (predicate) => vi.waitUntil(predicate, { timeout: 100_000 });

async function startProductionServer() {
  const loaderPath = createRequire(import.meta.url).resolve('tsx/cjs');
  const child = spawn(
    process.execPath,
    ['--require', loaderPath, path.resolve('server/src/main.ts')],
    {
      cwd: workingDirectory,
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        DATABASE_URL: database.databaseUrl,
        HOST: '127.0.0.1',
        PORT: '0',
        LOG_LEVEL: 'info',
        STATEMENT_TIMEOUT_MS: '100000',
        AI_BASE_URL: modelEndpoint.url,
        AI_MODEL: 'reader-model',
        APP_STORE_APP_ID: '1',
        APP_STORE_ISSUER_ID: 'issuer',
        APP_STORE_KEY_ID: 'KEY',
        APP_STORE_KEY_FILE: 'key.p8',
        APP_STORE_ROOT_CERTIFICATE_FILES: 'root.cer',
        GOOGLE_PLAY_KEY_FILE: 'key.json',
      },
    },
  );
  onTestFinished(() => child.kill('SIGKILL'));
  let log = '';
  child.stdout.on('data', (chunk) => (log += chunk));
  const [, url] = await waitUntil(() => /listening at ([^"]+)"/.exec(log));
  const headers = { ...createBearerHeaders(), 'content-type': 'application/json' };
  const postJson = (route, body) =>
    fetch(url + route, { method: 'POST', headers, body: JSON.stringify(body) });
  return { child, url, headers, postJson, readLog: () => log, exit: once(child, 'exit') };
}

test('refuses unsigned receipts, and on SIGTERM finishes its requests before exiting', async () => {
  const { child, url, postJson, readLog, exit } = await startProductionServer();
  // A connection that never sends a request must not delay the exit.
  await once(connect(Number(new URL(url).port), '127.0.0.1').resume(), 'connect');
  const receipt = `${encodeSegment({ alg: 'none' })}.${encodeSegment({ environment: 'Xcode', bundleId: 'app.hushleaf' })}.`;
  expect((await postJson('/subscription/receipts', { store: 'appStore', receipt })).status).toBe(
    400,
  );
  expect((await postJson('/dev/store/1', { operation: 'query' })).status).toBe(404);

  const request = postJson('/answers', SAMPLE_QUESTION);
  const modelResponse = await waitUntil(() => pendingResponses.pop());
  child.kill('SIGTERM');
  await waitUntil(() => readLog().includes('Shutting down'));
  sendCompletion(modelResponse, 'Idealism [2].');
  expect(await (await request).json()).toMatchObject({ citedNoteIds: ['note-b'] });
  expect(await exit).toEqual([0, null]);
});

test("a killed server's reservations are released after a minute", async () => {
  const { child, headers, postJson } = await startProductionServer();
  const requests = Promise.allSettled(
    Array.from({ length: 5 }, () => postJson('/answers', SAMPLE_QUESTION)),
  );
  await waitUntil(() => pendingResponses.length === 5);
  child.kill('SIGKILL');
  await requests;

  let now = Date.now();
  const answerProvider = { generateAnswer: async () => 'Idealism [2].' };
  const server = await buildTestServer({
    pool: database.pool,
    clock: { now: () => now },
    answerProvider,
  });
  const client = createTestClient(server, headers);
  expect(formatOutcome(await client.post('/answers', SAMPLE_QUESTION))).toBe('429 rateLimited');
  now += 60_000;
  expect((await client.post('/answers', SAMPLE_QUESTION)).json().usage.used).toBe(1);
});

test('.env.example holds the defaults and enables no capability', () => {
  const example = parseEnv(readFileSync('.env.example', 'utf8'));
  const defaults = parseConfiguration({ DATABASE_URL });
  expect(defaults).toMatchObject({ ai: null, appStore: null, googlePlay: null });
  expect(parseConfiguration({ ...example, DATABASE_URL })).toEqual(defaults);
  expect(Object.keys(example)).toEqual(expect.arrayContaining(Object.keys(defaults.core)));
});

test('configuration errors name every missing or invalid variable', () => {
  const environment = {
    PORT: 'http',
    TRUSTED_PROXIES: 'true',
    AI_MODEL: 'reader-model',
    GOOGLE_PLAY_KEY_FILE: 'package.json',
  };
  expect(() => parseConfiguration(environment)).toThrow(
    [
      'DATABASE_URL: is required',
      'PORT: must be an integer from 0 to 65535',
      'TRUSTED_PROXIES: must list IP addresses or CIDR ranges',
      'AI_BASE_URL: is required',
      'GOOGLE_PLAY_KEY_FILE: must be the path of a readable service account key (.json)',
    ].join('\n  '),
  );
});
