import { beforeAll, beforeEach } from 'vitest';
import { startLocalAppStore, startLocalGooglePlay } from './localStores';
import {
  buildTestServer,
  createRecordingLogger,
  createTestClient,
  createTestDatabase,
} from './testServer';

/** Registers hooks that run a server with the real verifiers against both local stores. */
export function setUpSubscriptionFixture() {
  const clock = { time: 0, now: () => clock.time };
  const { logger, readLog } = createRecordingLogger();
  const answerProvider = { generateAnswer: async () => 'Idealism [2].' };
  const stores = {};
  const context = {};
  const buildSubscriptionServer = (receiptVerifiers) =>
    buildTestServer({ pool: context.pool, clock, logger, answerProvider, receiptVerifiers });

  beforeAll(async () => {
    const database = await createTestDatabase();
    stores.appStore = await startLocalAppStore(clock);
    stores.googlePlay = await startLocalGooglePlay(clock);
    context.pool = database.pool;
    context.server = await buildSubscriptionServer({
      appStore: stores.appStore.createVerifier(),
      googlePlay: stores.googlePlay.createVerifier(),
    });
    return async () => {
      for (const store of Object.values(stores)) store.close();
      await database.drop();
    };
  });

  beforeEach(() => {
    clock.time = Date.parse('2026-03-01T12:00:00Z');
    for (const { state } of Object.values(stores))
      Object.assign(state, { fault: null, requestCount: 0 });
  });

  /** With `receiptVerifiers`, the client talks to a second instance that uses them. */
  async function createClient(receiptVerifiers?, headers?) {
    const server = receiptVerifiers
      ? await buildSubscriptionServer(receiptVerifiers)
      : context.server;
    const client = createTestClient(server, headers);
    return {
      ...client,
      submit: (request) => client.post('/subscription/receipts', request),
      getStatus: async () => (await client.get('/subscription')).json(),
    };
  }

  async function createSubscriber(storeName, overrides?) {
    const client = await createClient();
    const subscription = stores[storeName].addSubscription(overrides);
    return { client, subscription, status: (await client.submit(subscription.request)).json() };
  }

  return { clock, stores, context, createClient, createSubscriber, readLog };
}
