import { readdirSync } from 'node:fs';
import { applyMigrations } from '@hushleaf/server/database/applyMigrations';
import { createPool } from '@hushleaf/server/database/createPool';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../../dev/server/databaseAdministration';
import { startDatabaseProxy } from './support/startDatabaseProxy';
import {
  buildTestServer,
  createBearerHeaders,
  createRecordingLogger,
  createTestClient,
  createTestDatabase,
  dumpDatabase,
  formatOutcome,
  SAMPLE_QUESTION,
} from './support/testServer';

const answerProvider = { generateAnswer: async () => 'Idealism [2].' };
let database, server;

beforeAll(async () => {
  database = await createTestDatabase();
  server = await buildTestServer({ pool: database.pool });
});
afterAll(() => database.drop());

/** Runs `task` while another connection holds an exclusive lock on `answer_counts`. */
async function runWithTableLock(task) {
  const connection = await database.pool.connect();
  try {
    await connection.query('begin; lock table answer_counts');
    return await task();
  } finally {
    connection.release(true);
  }
}

test('instances that start together apply each migration once', async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  const results = await Promise.all(Array.from({ length: 3 }, () => applyMigrations(databaseUrl)));
  expect(results.flat()).toEqual(readdirSync('server/migrations').sort());
});

test('answers 503 while database connections are cut, and recovers without a restart', async () => {
  const proxy = await startDatabaseProxy(database.databaseUrl);
  const pool = createPool(proxy.databaseUrl, { maxConnections: 2, statementTimeoutMs: 100_000 });
  onTestFinished(() => pool.end().then(proxy.close));
  const client = createTestClient(await buildTestServer({ pool, answerProvider }));
  async function callEveryResource() {
    const responses = await Promise.all([
      client.get('/ready'),
      client.get('/subscription'),
      client.post('/answers', SAMPLE_QUESTION),
      client.post('/events', { name: 'appOpened' }),
    ]);
    return new Set(responses.map(formatOutcome));
  }
  expect(await callEveryResource()).toEqual(new Set(['200', '204']));

  await runWithTableLock(async () => {
    const pendingOutcome = client.post('/answers', SAMPLE_QUESTION).then(formatOutcome);
    const waitingSql = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await expect
      .poll(async () => (await database.pool.query(waitingSql)).rowCount, { timeout: 60_000 })
      .toBe(1);
    proxy.cutConnections();
    expect(await pendingOutcome).toBe('503 databaseUnavailable');
  });
  expect(await callEveryResource()).toEqual(new Set(['503 databaseUnavailable']));
  expect(formatOutcome(await client.get('/health'))).toBe('200');

  proxy.restoreConnections();
  expect(await callEveryResource()).toEqual(new Set(['200', '204']));
  expect((await client.get('/answers/usage')).json().used).toBe(2);
});

test('answers 503 when a statement exceeds its time limit', async () => {
  const pool = createPool(database.databaseUrl, { statementTimeoutMs: 50 });
  onTestFinished(() => pool.end());
  const client = createTestClient(await buildTestServer({ pool }));
  const response = await runWithTableLock(() => client.get('/answers/usage'));
  expect(formatOutcome(response)).toBe('503 databaseUnavailable');
});

test.each([
  '',
  'Bearer',
  'Bearer 1234',
  'Bearer 00000000-0000-0000-0000-000000000000',
  'Basic 3f2b8c1e-5a47-4d0b-9c6e-7f1a2b3c4d5e',
])('refuses the Authorization header "%s"', async (authorization) => {
  const response = await server.inject({ url: '/subscription', headers: { authorization } });
  expect(formatOutcome(response)).toBe('401 unauthorized');
});

test.each([
  ['an unknown path', '/unknown', 'application/json', '{}', '404 notFound'],
  ['a malformed path', '/%zz', 'application/json', '{}', '400 invalidRequest'],
  ['malformed JSON', '/events', 'application/json', '{', '400 invalidRequest'],
  ['an empty body', '/answers', 'application/json', '', '400 invalidRequest'],
  ['another media type', '/events', 'application/xml', '<a/>', '400 invalidRequest'],
  [
    'NUL in a receipt',
    '/subscription/receipts',
    'application/json',
    '{"store":"googlePlay","receipt":"a\\u0000"}',
    '400 invalidRequest',
  ],
])('answers %s in the error format', async (_description, url, contentType, payload, expected) => {
  const client = createTestClient(server, {
    ...createBearerHeaders(),
    'content-type': contentType,
  });
  expect(formatOutcome(await client.post(url, payload))).toBe(expected);
});

test.each([
  { trustedProxies: [], expected: ['200', '429 rateLimited', '429 rateLimited'] },
  { trustedProxies: ['127.0.0.0/8'], expected: ['200', '200', '429 rateLimited'] },
])(
  'limits requests per address with trustedProxies $trustedProxies',
  async ({ trustedProxies, expected }) => {
    const limitedServer = await buildTestServer({
      pool: database.pool,
      settings: { requestsPerMinute: 1, trustedProxies },
    });
    const outcomes = [];
    for (const addresses of ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1']) {
      const headers = { ...createBearerHeaders(), 'x-forwarded-for': addresses };
      outcomes.push(formatOutcome(await limitedServer.inject({ url: '/subscription', headers })));
    }
    expect(outcomes).toEqual(expected);
    expect(formatOutcome(await limitedServer.inject('/ready'))).toBe('200');
  },
);

test('covers need no bearer token and have their own rate limit', async () => {
  const limitedServer = await buildTestServer({
    pool: database.pool,
    settings: { requestsPerMinute: 1, coversPerMinute: 2 },
  });
  const fetchCover = async () => formatOutcome(await limitedServer.inject('/covers/1'));
  expect([await fetchCover(), await fetchCover(), await fetchCover()]).toEqual([
    '503 notConfigured',
    '503 notConfigured',
    '429 rateLimited',
  ]);
  expect(formatOutcome(await createTestClient(limitedServer).get('/books/search?q=emma'))).toBe(
    '200',
  );
});

test('reads write no row, and logs hold routes but no query, path or token', async () => {
  const { logger, readLog } = createRecordingLogger();
  const client = createTestClient(await buildTestServer({ pool: database.pool, logger }));
  const initialRows = await dumpDatabase(database.pool);
  for (const url of [
    '/subscription',
    '/answers/usage',
    '/books/search?q=middlemarch',
    '/books/isbn/9780141439549',
    '/middlemarch',
    '/%zzmiddlemarch',
  ]) {
    await client.get(url);
  }
  expect(await dumpDatabase(database.pool)).toBe(initialRows);
  expect(JSON.parse(readLog().split('\n')[0]).req).toEqual({
    method: 'GET',
    route: '/subscription',
  });
  expect(readLog()).not.toMatch(
    new RegExp(`middlemarch|9780141439549|${client.headers.authorization.slice(7)}`),
  );
});

test('serves an OpenAPI document generated from the contract', async () => {
  const { paths } = (await server.inject('/openapi.json')).json();
  const { requestBody, responses, security } = paths['/answers'].post;
  expect(requestBody.content['application/json'].schema.properties.question.maxLength).toBe(500);
  expect(Object.keys(responses)).toEqual(['200', '4XX', '5XX']);
  expect(paths['/covers/{id}'].get.responses[200].content).toHaveProperty(['image/*']);
  expect([security, paths['/health'].get.security]).toEqual([[{ anonymousId: [] }], undefined]);
});
