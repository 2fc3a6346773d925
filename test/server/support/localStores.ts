import { randomInt, randomUUID } from 'node:crypto';
import { APP_STORE_PRODUCT_IDS, PLAY_PRODUCT_ID } from '@hushleaf/contract/subscription';
import { createAppStoreVerifier } from '@hushleaf/server/subscriptions/appStoreVerifier';
import { createGooglePlayVerifier } from '@hushleaf/server/subscriptions/googlePlayVerifier';
import { OAuth2Client } from 'google-auth-library';
import { createCertificateChain, generatePemKeyPair } from './createCertificateChain';
import { sendJson, startLocalEndpoint } from './startLocalEndpoint';

export const DAY_MS = 24 * 60 * 60_000;
const BUNDLE_ID = 'app.hushleaf';

/** While `state.fault` is set, every request gets that HTTP status, or a body that never ends. */
async function startStoreEndpoint(handleRequest) {
  const state = { fault: null as number | 'stall' | null, requestCount: 0 };
  const endpoint = await startLocalEndpoint((request, response) => {
    state.requestCount++;
    if (state.fault === 'stall') response.writeHead(200).write('{');
    else if (state.fault) sendJson(response, state.fault, {});
    else sendJson(response, ...handleRequest(request.url.split('?')[0], request.headers));
  });
  return { ...endpoint, state };
}

/** Serves the App Store Server API's subscription status call, for the real verifier. */
export async function startLocalAppStore(clock) {
  const { rootCertificate, signPayload } = createCertificateChain();
  const subscriptionsByPath = new Map();

  const endpoint = await startStoreEndpoint((path, { authorization }) => {
    if (!authorization) return [401, {}];
    if (!subscriptionsByPath.has(path)) return [404, { errorCode: 4040010 }];
    const { status, transaction, renewal } = subscriptionsByPath.get(path);
    const item = {
      status,
      originalTransactionId: transaction.originalTransactionId,
      signedTransactionInfo: signPayload(transaction),
      signedRenewalInfo: signPayload(renewal),
    };
    return [200, { data: [{ lastTransactions: [item] }] }];
  });

  /** Adds an active subscription. Changes to the returned object show in later responses. */
  function addSubscription(overrides = {}) {
    const transaction = {
      originalTransactionId: String(randomInt(2 ** 47)),
      bundleId: BUNDLE_ID,
      environment: 'Production',
      type: 'Auto-Renewable Subscription',
      productId: APP_STORE_PRODUCT_IDS.monthly,
      signedDate: clock.now(),
      purchaseDate: clock.now(),
      expiresDate: clock.now() + 30 * DAY_MS,
      ...overrides,
    };
    const { environment, signedDate, productId, originalTransactionId } = transaction;
    const subscription = {
      status: 1,
      transaction,
      renewal: { environment, signedDate, autoRenewStatus: 1, autoRenewProductId: productId },
      request: { store: 'appStore', receipt: signPayload(transaction) },
    };
    subscriptionsByPath.set(
      `/${environment}/inApps/v1/subscriptions/${originalTransactionId}`,
      subscription,
    );
    return subscription;
  }

  const createVerifier = ({ timeoutMs = 100_000 } = {}) =>
    createAppStoreVerifier({
      bundleId: BUNDLE_ID,
      appAppleId: 1234567890,
      issuerId: randomUUID(),
      keyId: 'KEY',
      privateKey: generatePemKeyPair().privateKey,
      rootCertificates: [rootCertificate],
      enableOnlineChecks: false,
      timeoutMs,
      apiUrls: { Production: `${endpoint.url}/Production`, Sandbox: `${endpoint.url}/Sandbox` },
    });

  const refundSubscription = (subscription) => {
    subscription.status = 5;
    subscription.transaction.revocationDate = clock.now();
  };
  const setExpiry = (subscription, expiresAt) => {
    subscription.transaction.expiresDate = expiresAt;
  };
  return {
    ...endpoint,
    signPayload,
    addSubscription,
    refundSubscription,
    setExpiry,
    createVerifier,
  };
}

/** Serves Google Play's `subscriptionsv2.get`, and a token endpoint that refuses every request. */
export async function startLocalGooglePlay(clock) {
  const pathPrefix = `/androidpublisher/v3/applications/${BUNDLE_ID}/purchases/subscriptionsv2/tokens/`;
  const subscriptionsByPath = new Map();

  const endpoint = await startStoreEndpoint((path, { authorization }) => {
    if (path === '/token') return [400, { error: 'invalid_grant' }];
    if (authorization !== 'Bearer access-token') return [401, {}];
    const subscription = subscriptionsByPath.get(path);
    return subscription ? [subscription.httpStatus, subscription.purchase] : [400, {}];
  });

  /** Adds an active subscription. Changes to the returned object show in later responses. */
  function addSubscription({ plan = 'monthly', item = {}, ...overrides } = {}) {
    const lineItem = {
      productId: PLAY_PRODUCT_ID,
      expiryTime: new Date(clock.now() + 30 * DAY_MS),
      offerDetails: { basePlanId: plan },
      autoRenewingPlan: { autoRenewEnabled: true },
      ...item,
    };
    const subscription = {
      httpStatus: 200,
      purchase: {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        lineItems: [lineItem],
        ...overrides,
      },
      request: { store: 'googlePlay', receipt: `token.${randomUUID()}` },
    };
    subscriptionsByPath.set(pathPrefix + subscription.request.receipt, subscription);
    return subscription;
  }

  function createVerifier({
    timeoutMs = 100_000,
    packageName = BUNDLE_ID,
    credentials = { access_token: 'access-token' },
  } = {}) {
    const authClient = new OAuth2Client({ endpoints: { oauth2TokenUrl: `${endpoint.url}/token` } });
    authClient.setCredentials(credentials);
    return createGooglePlayVerifier({ packageName, authClient, timeoutMs, rootUrl: endpoint.url });
  }

  const refundSubscription = ({ purchase }) => {
    purchase.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
  };
  const setExpiry = ({ purchase }, expiresAt) => {
    purchase.lineItems[0].expiryTime = new Date(expiresAt);
  };
  return { ...endpoint, addSubscription, refundSubscription, setExpiry, createVerifier };
}
