import { APP_STORE_PRODUCT_IDS, FREE_STATUS } from '@hushleaf/contract/subscription';
import { describe, expect, test } from 'vitest';
import {
  createCertificateChain,
  encodeSegment,
  generatePemKeyPair,
} from './support/createCertificateChain';
import { DAY_MS } from './support/localStores';
import { setUpSubscriptionFixture } from './support/subscriptionFixture';
import { dumpDatabase, formatOutcome, SAMPLE_QUESTION } from './support/testServer';

const { clock, stores, context, createClient, createSubscriber, readLog } =
  setUpSubscriptionFixture();

describe.each(['appStore', 'googlePlay'])('%s', (storeName) => {
  test('grants Pro to the submitting ID only, and answers from the database for a day', async () => {
    const { client, status } = await createSubscriber(storeName);
    const expiresAt = clock.time + 30 * DAY_MS;
    expect(status).toEqual({
      isPro: true,
      plan: 'monthly',
      expiresAt,
      isTrial: false,
      renewalPlan: 'monthly',
    });
    clock.time += DAY_MS - 1;
    expect(await client.getStatus()).toEqual(status);
    expect(stores[storeName].state.requestCount).toBe(1);
    expect(await (await createClient()).getStatus()).toEqual(FREE_STATUS);
  });

  test('follows renewal and expiry as soon as the stored status expires', async () => {
    const { client, subscription } = await createSubscriber(storeName);
    stores[storeName].setExpiry(subscription, clock.time + 1000);
    await client.submit(subscription.request);
    clock.time += 1000;
    stores[storeName].setExpiry(subscription, clock.time + 5000);
    expect(await client.getStatus()).toMatchObject({ isPro: true, expiresAt: clock.time + 5000 });
    clock.time += 5000;
    expect(await client.getStatus()).toEqual(FREE_STATUS);
    expect((await client.submit(subscription.request)).json()).toEqual(FREE_STATUS);
  });

  test('a refund ends Pro, and replaying the earlier receipt does not restore it', async () => {
    const { client, subscription } = await createSubscriber(storeName);
    stores[storeName].refundSubscription(subscription);
    clock.time += DAY_MS;
    expect(await client.getStatus()).toEqual(FREE_STATUS);
    for (const submitter of [client, await createClient()]) {
      expect((await submitter.submit(subscription.request)).json()).toEqual(FREE_STATUS);
    }
    stores[storeName].state.fault = 500;
    expect(formatOutcome(await client.submit(subscription.request))).toBe(
      '503 upstreamUnavailable',
    );
    expect(await client.getStatus()).toEqual(FREE_STATUS);
  });

  test.each([401, 429, 500, 'stall'])('store fault %s keeps the stored status', async (fault) => {
    const { client, subscription, status } = await createSubscriber(storeName);
    const verifier = stores[storeName].createVerifier(fault === 'stall' ? { timeoutMs: 50 } : {});
    const faultClient = await createClient({ [storeName]: verifier }, client.headers);
    stores[storeName].state.fault = fault;
    clock.time += 31 * DAY_MS;
    expect(await faultClient.getStatus()).toEqual(status);
    expect(formatOutcome(await faultClient.submit(subscription.request))).toBe(
      '503 upstreamUnavailable',
    );
    expect(readLog()).toContain('keeping the stored status');
    expect(readLog()).not.toContain(subscription.request.receipt);

    stores[storeName].state.fault = null;
    clock.time += 60_000;
    expect(await client.getStatus()).toEqual(FREE_STATUS);
  });

  test('a restore on a new phone shares the answer count, and IDs are stored hashed', async () => {
    const { client, subscription, status } = await createSubscriber(storeName);
    await client.post('/answers', SAMPLE_QUESTION);
    const restoredClient = await createClient();
    expect((await restoredClient.submit(subscription.request)).json()).toEqual(status);
    const { usage } = (await restoredClient.post('/answers', SAMPLE_QUESTION)).json();
    expect(usage).toMatchObject({ used: 2, limit: 100 });
    expect(await dumpDatabase(context.pool)).not.toContain(client.headers.authorization.slice(7));
  });

  test('answers 503 when the store is not configured', async () => {
    const response = await (
      await createClient({})
    ).submit(stores[storeName].addSubscription().request);
    expect(formatOutcome(response)).toBe('503 notConfigured');
  });
});

describe('App Store receipts', () => {
  const createSigner = (changes) => (payload) =>
    stores.appStore.signPayload({ ...payload, ...changes });
  const encodeUnsigned = (environment) => (payload) =>
    `${encodeSegment({ alg: 'none' })}.${encodeSegment({ ...payload, environment })}.`;

  test.each([
    ['that is not a JWS', () => 'receipt'],
    ...['Production', 'Sandbox', 'Xcode', 'LocalTesting'].map((name) => [
      `unsigned, for ${name}`,
      encodeUnsigned(name),
    ]),
    ['signed by another chain', (payload) => createCertificateChain().signPayload(payload)],
    [
      'signed by another key',
      (payload) => stores.appStore.signPayload(payload, generatePemKeyPair().privateKey),
    ],
    ['for another app', createSigner({ bundleId: 'app.other' })],
    ['for another product', createSigner({ productId: 'app.hushleaf.other' })],
    ['for a consumable', createSigner({ type: 'Consumable' })],
  ])('refuses a receipt %s', async (_description, createReceipt) => {
    const client = await createClient();
    const receipt = createReceipt(stores.appStore.addSubscription().transaction);
    expect(formatOutcome(await client.submit({ store: 'appStore', receipt }))).toBe(
      '400 receiptInvalid',
    );
    expect(await client.getStatus()).toEqual(FREE_STATUS);
  });

  test('a superseded transaction grants nothing', async () => {
    const receipt = createSigner({ isUpgraded: true })(
      stores.appStore.addSubscription().transaction,
    );
    const response = await (await createClient()).submit({ store: 'appStore', receipt });
    expect(response.json()).toEqual(FREE_STATUS);
  });

  test('answers 503 for a purchase that the API does not list yet', async () => {
    const subscription = Object.assign(stores.appStore.addSubscription(), { status: 2 });
    for (const changes of [{ purchaseDate: clock.time + 1 }, { originalTransactionId: '1' }]) {
      const receipt = createSigner(changes)(subscription.transaction);
      const response = await (await createClient()).submit({ store: 'appStore', receipt });
      expect(formatOutcome(response)).toBe('503 upstreamUnavailable');
    }
  });

  test('follows a Sandbox trial through plan change, grace period and billing retry', async () => {
    const { client, subscription, status } = await createSubscriber('appStore', {
      environment: 'Sandbox',
      offerDiscountType: 'FREE_TRIAL',
    });
    expect(status).toMatchObject({ isPro: true, isTrial: true });

    subscription.renewal.autoRenewProductId = APP_STORE_PRODUCT_IDS.yearly;
    clock.time += DAY_MS;
    expect(await client.getStatus()).toMatchObject({ plan: 'monthly', renewalPlan: 'yearly' });

    clock.time += 30 * DAY_MS;
    const expiresAt = clock.time + 16 * DAY_MS;
    subscription.status = 4;
    subscription.renewal.gracePeriodExpiresDate = expiresAt;
    expect(await client.getStatus()).toMatchObject({ isPro: true, isTrial: false, expiresAt });

    subscription.status = 3;
    clock.time += DAY_MS;
    expect(await client.getStatus()).toEqual(FREE_STATUS);

    subscription.status = 1;
    Object.assign(subscription.transaction, {
      productId: APP_STORE_PRODUCT_IDS.yearly,
      expiresDate: clock.time + 365 * DAY_MS,
    });
    clock.time += 60_000;
    expect(await client.getStatus()).toMatchObject({ isPro: true, plan: 'yearly' });
  });
});

describe('Google Play purchases', () => {
  test.each(
    Object.entries({
      IN_GRACE_PERIOD: true,
      CANCELED: true,
      PENDING: false,
      PENDING_PURCHASE_CANCELED: false,
      ON_HOLD: false,
      PAUSED: false,
    }),
  )('state %s gives isPro %s', async (state, isPro) => {
    const { status } = await createSubscriber('googlePlay', {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    });
    expect(status.isPro).toBe(isPro);
  });

  test('reports a trial that will not renew', async () => {
    const item = { offerPhase: { freeTrial: {} }, autoRenewingPlan: {} };
    const { status } = await createSubscriber('googlePlay', { item });
    expect(status).toMatchObject({ isPro: true, isTrial: true, renewalPlan: null });
  });

  test('grants nothing for another product, another app or a token that is gone', async () => {
    const { status } = await createSubscriber('googlePlay', { item: { productId: 'other' } });
    expect(status).toEqual(FREE_STATUS);

    const { client, subscription } = await createSubscriber('googlePlay');
    const googlePlay = stores.googlePlay.createVerifier({ packageName: 'app.other' });
    const response = await (await createClient({ googlePlay })).submit(subscription.request);
    expect(formatOutcome(response)).toBe('400 receiptInvalid');

    subscription.httpStatus = 410;
    clock.time += DAY_MS;
    expect(await client.getStatus()).toEqual(FREE_STATUS);
  });

  test("rejection of the server's credentials keeps the stored status", async () => {
    const { client, status } = await createSubscriber('googlePlay');
    const googlePlay = stores.googlePlay.createVerifier({
      credentials: { refresh_token: 'revoked' },
    });
    clock.time += DAY_MS;
    expect(await (await createClient({ googlePlay }, client.headers)).getStatus()).toEqual(status);
  });

  test('a plan switch supersedes the old token, and keeps its phones and answer count', async () => {
    const { client, subscription } = await createSubscriber('googlePlay');
    await client.post('/answers', SAMPLE_QUESTION);
    const change = { plan: 'yearly', linkedPurchaseToken: subscription.request.receipt };

    await createSubscriber('googlePlay', {
      ...change,
      subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
    });
    expect(await client.getStatus()).toMatchObject({ isPro: true, plan: 'monthly' });

    await createSubscriber('googlePlay', change);
    const replayClient = await createClient();
    expect((await replayClient.submit(subscription.request)).json()).toEqual(FREE_STATUS);
    clock.time += DAY_MS;
    expect(await client.getStatus()).toMatchObject({ isPro: true, plan: 'yearly' });
    expect((await client.get('/answers/usage')).json()).toMatchObject({ used: 1, limit: 100 });
    expect(await replayClient.getStatus()).toEqual(FREE_STATUS);
  });

  test('a delayed store response does not overwrite a later refund', async () => {
    const { client, subscription } = await createSubscriber('googlePlay');
    const verifier = stores.googlePlay.createVerifier();
    async function verifyReceipt(receipt) {
      const delayedResult = await verifier.verifyReceipt(receipt);
      clock.time += 1;
      stores.googlePlay.refundSubscription(subscription);
      await client.submit(subscription.request);
      return delayedResult;
    }
    const delayedClient = await createClient({ googlePlay: { ...verifier, verifyReceipt } });
    expect((await delayedClient.submit(subscription.request)).json()).toEqual(FREE_STATUS);
  });
});
