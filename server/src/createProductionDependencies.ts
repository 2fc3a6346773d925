import { JWT } from 'google-auth-library';
import { createOpenAiProvider } from './answers/openAiProvider';
import type { ServerDependencies } from './buildServer';
import { systemClock } from './clock';
import type { Configuration } from './configuration';
import { createHttpCoverSource } from './covers/httpCoverSource';
import { createLogger } from './createLogger';
import { createPool } from './database/createPool';
import { createAppStoreVerifier } from './subscriptions/appStoreVerifier';
import { createGooglePlayVerifier } from './subscriptions/googlePlayVerifier';
import type { ReceiptVerifiers } from './subscriptions/receiptVerifier';

function createReceiptVerifiers({ core, appStore, googlePlay }: Configuration): ReceiptVerifiers {
  const verifiers: ReceiptVerifiers = {};
  if (appStore) {
    verifiers.appStore = createAppStoreVerifier({
      bundleId: core.BUNDLE_ID,
      appAppleId: appStore.APP_STORE_APP_ID,
      issuerId: appStore.APP_STORE_ISSUER_ID,
      keyId: appStore.APP_STORE_KEY_ID,
      privateKey: appStore.APP_STORE_KEY_FILE,
      rootCertificates: appStore.APP_STORE_ROOT_CERTIFICATE_FILES,
      enableOnlineChecks: true,
      timeoutMs: core.STORE_TIMEOUT_MS,
    });
  }
  if (googlePlay) {
    verifiers.googlePlay = createGooglePlayVerifier({
      packageName: core.BUNDLE_ID,
      authClient: new JWT({
        email: googlePlay.GOOGLE_PLAY_KEY_FILE.client_email,
        key: googlePlay.GOOGLE_PLAY_KEY_FILE.private_key,
        scopes: 'https://www.googleapis.com/auth/androidpublisher',
        transporterOptions: { timeout: core.STORE_TIMEOUT_MS },
      }),
      timeoutMs: core.STORE_TIMEOUT_MS,
    });
  }
  return verifiers;
}

export function createProductionDependencies(configuration: Configuration): ServerDependencies {
  const { core, ai } = configuration;
  return {
    pool: createPool(core.DATABASE_URL, {
      maxConnections: core.DATABASE_POOL_SIZE,
      statementTimeoutMs: core.STATEMENT_TIMEOUT_MS,
    }),
    clock: systemClock,
    logger: createLogger(core.LOG_LEVEL),
    receiptVerifiers: createReceiptVerifiers(configuration),
    answerProvider:
      ai &&
      createOpenAiProvider({
        baseUrl: ai.AI_BASE_URL,
        model: ai.AI_MODEL,
        apiKey: ai.AI_API_KEY,
        timeoutMs: ai.AI_TIMEOUT_MS,
        maxOutputTokens: ai.AI_MAX_OUTPUT_TOKENS,
        tokenLimitParameter: ai.AI_TOKEN_LIMIT_PARAMETER,
      }),
    coverSource: core.COVER_SOURCE_URL
      ? createHttpCoverSource({ baseUrl: core.COVER_SOURCE_URL })
      : null,
    settings: {
      trustedProxies: core.TRUSTED_PROXIES,
      requestsPerMinute: core.REQUESTS_PER_MINUTE,
      coversPerMinute: core.COVERS_PER_MINUTE,
      receiptsPerMinute: core.RECEIPTS_PER_MINUTE,
      questionsPerHour: core.QUESTIONS_PER_HOUR,
      dailyAnswerCap: core.DAILY_ANSWER_CAP,
    },
  };
}
