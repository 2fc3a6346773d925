import { json } from 'node:stream/consumers';
import { createOpenAiProvider } from '@hushleaf/server/answers/openAiProvider';
import { createPool } from '@hushleaf/server/database/createPool';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { sendCompletion, sendJson, startLocalEndpoint } from './support/startLocalEndpoint';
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

const clock = { time: 0, now: () => clock.time };
const { logger, readLog } = createRecordingLogger();
let database, endpoint, server, respond, upstreamRequests;

function buildAnswerServer({ timeoutMs = 100_000, ...overrides } = {}) {
  const answerProvider = createOpenAiProvider({
    baseUrl: `${endpoint.url}/v1`,
    model: 'reader-model',
    timeoutMs,
    maxOutputTokens: 500,
    tokenLimitParameter: 'max_tokens',
  });
  return buildTestServer({ pool: database.pool, clock, logger, answerProvider, ...overrides });
}

const askQuestion = async (client, question = SAMPLE_QUESTION) =>
  formatOutcome(await client.post('/answers', question));
const getUsage = async (client) => (await client.get('/answers/usage')).json();
const countReservations = async () =>
  (await database.pool.query('table answer_reservations')).rowCount;

beforeAll(async () => {
  database = await createTestDatabase();
  endpoint = await startLocalEndpoint(async (request, response) => {
    const body = await json(request).catch(() => null);
    upstreamRequests.push({ url: request.url, body });
    respond(response, body);
  });
  server = await buildAnswerServer();
});
beforeEach(async () => {
  clock.time = Date.parse('2026-12-31T23:00:00Z');
  upstreamRequests = [];
  respond = (response) => sendCompletion(response, 'She admires his mind [2].');
  await database.pool.query('delete from answer_counts; delete from answer_reservations');
});
afterAll(async () => {
  endpoint.close();
  server.server.closeAllConnections();
  await server.close();
  await database.drop();
});

test('answers with citations and usage, and neither stores nor logs the request', async () => {
  const client = createTestClient(server);
  expect((await client.post('/answers', SAMPLE_QUESTION)).json()).toEqual({
    answer: 'She admires his mind [1].',
    citedNoteIds: ['note-b'],
    usage: { used: 1, limit: 5, resetsAt: Date.parse('2027-01-01T00:00:00Z') },
  });
  expect(upstreamRequests).toMatchObject([
    { url: '/v1/chat/completions', body: { model: 'reader-model', max_tokens: 500 } },
  ]);
  const anonymousId = client.headers.authorization.slice(7);
  expect(JSON.stringify(upstreamRequests)).toContain(SAMPLE_QUESTION.notes[1].text);
  expect(JSON.stringify(upstreamRequests)).not.toMatch(new RegExp(`note-b|${anonymousId}`));
  expect(readLog() + (await dumpDatabase(database.pool))).not.toMatch(
    new RegExp(`Dorothea|Middlemarch|${anonymousId}`),
  );
});

test('50 concurrent questions across two instances give 5 answers, until the next UTC month', async () => {
  const secondPool = createPool(database.databaseUrl, {
    maxConnections: 5,
    statementTimeoutMs: 100_000,
  });
  onTestFinished(() => secondPool.end());
  const headers = createBearerHeaders();
  const clients = [server, await buildAnswerServer({ pool: secondPool })].map((instance) =>
    createTestClient(instance, headers),
  );
  const outcomes = await Promise.all(
    Array.from({ length: 50 }, (_, index) => askQuestion(clients[index % 2])),
  );
  expect(outcomes.map((outcome) => parseInt(outcome)).sort()).toEqual([
    ...Array(5).fill(200),
    ...Array(45).fill(429),
  ]);
  expect(upstreamRequests).toHaveLength(5);
  expect(await askQuestion(clients[0])).toBe('429 monthlyLimitReached');

  clock.time = (await getUsage(clients[0])).resetsAt;
  expect(await askQuestion(clients[0])).toBe('200');
  expect(await getUsage(clients[1])).toEqual({
    used: 1,
    limit: 5,
    resetsAt: Date.parse('2027-02-01'),
  });
});

test("a subscriber's 100th answer is the last", async () => {
  const entitlement = {
    plan: 'yearly',
    expiresAt: clock.time + 1,
    isTrial: false,
    renewalPlan: null,
  };
  const appStore = { verifyReceipt: async (reference) => ({ reference, entitlement }) };
  const client = createTestClient(await buildAnswerServer({ receiptVerifiers: { appStore } }));
  await client.post('/subscription/receipts', { store: 'appStore', receipt: 'receipt' });
  await askQuestion(client);
  await database.pool.query('update answer_counts set count = 99');
  expect([await askQuestion(client), await askQuestion(client)]).toEqual([
    '200',
    '429 monthlyLimitReached',
  ]);
});

test('the daily cap and the address limit cover all IDs and have their own codes', async () => {
  const limitedServer = await buildAnswerServer({
    settings: { dailyAnswerCap: 2, questionsPerHour: 5 },
  });
  const askWithNewId = () => askQuestion(createTestClient(limitedServer));
  const outcomes = await Promise.all(Array.from({ length: 4 }, askWithNewId));
  expect(outcomes.sort()).toEqual(['200', '200', '429 dailyCapReached', '429 dailyCapReached']);
  clock.time = Date.parse('2027-01-01');
  expect([await askWithNewId(), await askWithNewId()]).toEqual(['200', '429 rateLimited']);
});

test('accepts the largest request and refuses larger ones before calling the model', async () => {
  const client = createTestClient(server);
  const note = { id: 'a'.repeat(64), bookTitle: '\u0001'.repeat(300), text: '\u0001'.repeat(2000) };
  const largest = { question: '書'.repeat(500), notes: Array(20).fill(note) };
  for (const change of [
    { question: ' ' },
    { question: 'a'.repeat(501) },
    { notes: [] },
    { notes: Array(21).fill(note) },
    { notes: [{ ...note, text: 'a'.repeat(2001) }] },
  ]) {
    expect(await askQuestion(client, { ...largest, ...change })).toBe('400 invalidRequest');
  }
  expect(await askQuestion(client, { ...largest, question: 'a'.repeat(1e6) })).toBe(
    '413 payloadTooLarge',
  );
  expect(upstreamRequests).toEqual([]);
  expect(await askQuestion(client, largest)).toBe('200');
});

test('answers 503 when no model endpoint is configured', async () => {
  const client = createTestClient(await buildAnswerServer({ answerProvider: null }));
  expect(await askQuestion(client)).toBe('503 notConfigured');
});

test('a client that disconnects spends no answer', async () => {
  const client = createTestClient(server);
  const controller = new AbortController();
  respond = () => controller.abort();
  const request = fetch(`${await server.listen({ host: '127.0.0.1', port: 0 })}/answers`, {
    method: 'POST',
    headers: { ...client.headers, 'content-type': 'application/json' },
    body: JSON.stringify(SAMPLE_QUESTION),
    signal: controller.signal,
  });
  await expect(request).rejects.toThrow('aborted');
  await expect.poll(countReservations, { timeout: 60_000 }).toBe(0);
  expect((await getUsage(client)).used).toBe(0);
});

test('an answer that outlives its reservation is not counted', async () => {
  const client = createTestClient(server);
  const defaultRespond = respond;
  respond = async (response) => {
    respond = defaultRespond;
    clock.time += 60_000;
    await Promise.all(Array.from({ length: 5 }, () => askQuestion(client)));
    respond(response);
  };
  expect(await askQuestion(client)).toBe('503 upstreamUnavailable');
  expect((await getUsage(client)).used).toBe(5);
});

test.each([
  ['429', (response) => sendJson(response, 429, {})],
  [
    '500 that quotes the prompt',
    (response, body) =>
      sendJson(response, 500, { error: { message: `\n    at ${JSON.stringify(body)}` } }),
  ],
  ['empty answer', (response) => sendCompletion(response, ' \n')],
  ['null answer', (response) => sendCompletion(response, null)],
  ['filtered answer', (response) => sendCompletion(response, 'She', 'content_filter')],
  ['response without choices', (response) => sendJson(response, 200, { choices: [] })],
  ['HTML page', (response) => response.end('<html></html>')],
  ['connection reset', (response) => response.destroy()],
  ['timeout', () => {}, 100],
  [
    'stalled body',
    (response) => response.writeHead(200, { 'content-type': 'application/json' }).write('{'),
    100,
  ],
])('an upstream %s spends no answer', async (_description, respondWithFault, timeoutMs) => {
  respond = respondWithFault;
  const client = createTestClient(timeoutMs ? await buildAnswerServer({ timeoutMs }) : server);
  expect(await askQuestion(client)).toBe('503 upstreamUnavailable');
  expect([(await getUsage(client)).used, await countReservations()]).toEqual([0, 0]);
  expect(readLog()).not.toContain('Dorothea');
});
