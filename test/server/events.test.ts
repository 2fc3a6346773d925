import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { buildTestServer, createBearerHeaders, createTestDatabase } from './support/testServer';

let database, server;

beforeAll(async () => {
  database = await createTestDatabase();
  const clock = { now: () => Date.parse('2026-03-31T23:59:59Z') };
  server = await buildTestServer({ pool: database.pool, clock });
});
beforeEach(async () => {
  await database.pool.query('delete from event_counts');
});
afterAll(() => database.drop());

const postEvent = (payload) =>
  server.inject({ method: 'POST', url: '/events', headers: createBearerHeaders(), payload });

async function listStoredEvents() {
  const { rows } = await database.pool.query(
    'select to_jsonb(event_counts) as event from event_counts order by count',
  );
  return rows.map((row) => row.event);
}

test('stores daily totals and nothing about the sender', async () => {
  for (const isBlocking of [true, true, false]) {
    expect((await postEvent({ name: 'sessionStarted', isBlocking })).statusCode).toBe(204);
  }
  expect(await listStoredEvents()).toEqual([
    { day: '2026-03-31', name: 'sessionStarted', properties: { isBlocking: false }, count: 1 },
    { day: '2026-03-31', name: 'sessionStarted', properties: { isBlocking: true }, count: 2 },
  ]);
});

test.each([
  ['an unknown name', { name: 'bookOpened' }],
  ['an extra property', { name: 'bookFinished', title: 'Middlemarch' }],
  ['free text in a known property', { name: 'bookAdded', source: 'Middlemarch' }],
  ['a missing property', { name: 'bookAdded' }],
])('refuses an event with %s', async (_description, event) => {
  const response = await postEvent(event);
  expect([response.statusCode, response.json().error.code]).toEqual([400, 'invalidRequest']);
  expect(await listStoredEvents()).toEqual([]);
});
