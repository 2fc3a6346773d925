import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { getStorePath } from '../../dev/fakes/storeProtocol';
import { createTemporaryDatabase } from '../../dev/server/databaseAdministration';
import { startDevServer } from '../../dev/server/startDevServer';
import { startDatabaseProxy } from './support/startDatabaseProxy';
import { createBearerHeaders, SAMPLE_QUESTION } from './support/testServer';

let database, server;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  server = await startDevServer({ databaseUrl: database.databaseUrl, port: 0 });
});
afterAll(() => server.close().then(database.drop));

function createClient() {
  const accountId = randomUUID();
  const headers = { ...createBearerHeaders(), 'content-type': 'application/json' };
  async function callApi(path, body?) {
    const options = { method: body ? 'POST' : 'GET', headers, body: JSON.stringify(body) };
    return (await fetch(server.url + path, options)).json();
  }
  const callStore = (operation, parameters?) =>
    callApi(getStorePath(accountId), { operation, ...parameters });
  async function getStatusAfter(operation, parameters?) {
    await callStore(operation, parameters);
    return callApi('/subscription');
  }
  return { callApi, callStore, getStatusAfter };
}

test('the next status request sees each change in the store', async () => {
  const { callApi, callStore, getStatusAfter } = createClient();
  expect((await callStore('query')).products.map(({ trialDays }) => trialDays)).toEqual([7, null]);
  const { purchase, products } = await callStore('buy', { plan: 'monthly' });
  expect([purchase.isFinished, products[0].trialDays]).toEqual([false, null]);
  expect(await callApi('/subscription/receipts', purchase)).toMatchObject({
    plan: 'monthly',
    isTrial: true,
  });
  expect((await callStore('finish', purchase)).purchase.isFinished).toBe(true);

  expect(await getStatusAfter('renew')).toMatchObject({
    isTrial: false,
    expiresAt: purchase.expiresAt + 30 * 86_400_000,
  });
  expect(await getStatusAfter('switchPlan', { plan: 'yearly' })).toMatchObject({
    plan: 'monthly',
    renewalPlan: 'yearly',
  });
  expect(await getStatusAfter('renew')).toMatchObject({ plan: 'yearly' });
  expect(await getStatusAfter('switchPlan', { plan: 'monthly' })).toMatchObject({
    plan: 'yearly',
    renewalPlan: 'monthly',
  });
  expect(await getStatusAfter('renew')).toMatchObject({ plan: 'monthly' });
  expect(await getStatusAfter('cancelRenewal')).toMatchObject({ isPro: true, renewalPlan: null });
  expect((await getStatusAfter('expire')).isPro).toBe(false);
  expect((await getStatusAfter('renew')).isPro).toBe(true);

  await callStore('setOffline', { isOffline: true });
  expect((await callStore('query')).error.code).toBe('upstreamUnavailable');
  expect((await getStatusAfter('refund')).isPro).toBe(true);
  expect((await getStatusAfter('setOffline', { isOffline: false })).isPro).toBe(false);
  expect((await callApi('/subscription/receipts', purchase)).isPro).toBe(false);
});

test('a pending purchase has no receipt until it is approved', async () => {
  const { callStore } = createClient();
  await callStore('setRequiresApproval', { requiresApproval: true });
  expect(await callStore('buy', { plan: 'yearly' })).toMatchObject({
    pendingPlan: 'yearly',
    purchase: null,
  });
  expect(await callStore('approve')).toMatchObject({
    pendingPlan: null,
    purchase: { plan: 'yearly', state: 'active' },
  });
});

test('serves the seeded catalogue with covers', async () => {
  const { books } = await createClient().callApi('/books/search?q=middlemarch');
  expect(books[0]).toMatchObject({ title: 'Middlemarch', authors: ['George Eliot'] });
  const cover = await (await fetch(server.url + books[0].coverUrl)).blob();
  expect(cover.type).toMatch(/^image\//);
});

test('answers from the notes it is sent', async () => {
  expect(await createClient().callApi('/answers', SAMPLE_QUESTION)).toMatchObject({
    answer: 'In Middlemarch, you noted: “Dorothea mistakes Mr. Casaubon for a great mind.” [1]',
    citedNoteIds: ['note-b'],
  });
});

test.each([
  ['http://localhost:8081', true],
  ['http://localhost.example', false],
])('CORS for origin %s is %s', async (origin, isAllowed) => {
  const { headers } = await fetch(`${server.url}/subscription`, {
    headers: { ...createBearerHeaders(), origin },
  });
  expect(headers.has('access-control-allow-origin')).toBe(isAllowed);
});

test('npm run dev exits with one line if PostgreSQL is down or a port is taken', async () => {
  const proxy = await startDatabaseProxy(database.databaseUrl);
  onTestFinished(proxy.close);
  proxy.cutConnections();
  const runLauncher = (apiPort) =>
    promisify(execFile)(
      process.execPath,
      ['--require', 'tsx/cjs', 'dev/server/launch.ts', '--port', '0', '--api-port', apiPort],
      { env: { ...process.env, DATABASE_URL: proxy.databaseUrl, NODE_NO_WARNINGS: '1' } },
    ).catch((error) => error);
  expect(
    await Promise.all([runLauncher('0'), runLauncher(new URL(server.url).port)]),
  ).toMatchObject([
    { code: 1, stderr: expect.stringMatching(/^Cannot connect to PostgreSQL .*DATABASE_URL.*\n$/) },
    { code: 1, stderr: expect.stringMatching(/^Port \d+ is in use: .*--api-port.*\n$/) },
  ]);
});
