import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
  Type,
  VerificationException,
  VerificationStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { APP_STORE_PRODUCT_IDS, PLANS, type Plan } from '@hushleaf/contract/subscription';
import fetch from 'node-fetch';
import { ApiError } from '../http/ApiError';
import type { Entitlement, ReceiptVerifier } from './receiptVerifier';

// App Review buys in Sandbox against the production server. The library's other environments,
// Xcode and LocalTesting, check no signature and must never be added.
const API_URLS = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};
type SignedEnvironment = keyof typeof API_URLS;

interface AppStoreOptions {
  bundleId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  /** PEM text of the In-App Purchase key. */
  privateKey: string;
  rootCertificates: Buffer[];
  /** Whether to check certificates for revocation over OCSP. Signatures are always checked. */
  enableOnlineChecks: boolean;
  timeoutMs: number;
  apiUrls?: typeof API_URLS;
}

interface LatestTransaction {
  status: number | undefined;
  transaction: JWSTransactionDecodedPayload;
  renewal: JWSRenewalInfoDecodedPayload;
}

function findPlan(productId: string | undefined): Plan | null {
  return PLANS.find((plan) => APP_STORE_PRODUCT_IDS[plan] === productId) ?? null;
}

function getEntitlement({ status, transaction, renewal }: LatestTransaction): Entitlement | null {
  if (status !== Status.ACTIVE && status !== Status.BILLING_GRACE_PERIOD) return null;
  const isActive = status === Status.ACTIVE;
  const plan = findPlan(transaction.productId);
  const expiresAt = isActive ? transaction.expiresDate : renewal.gracePeriodExpiresDate;
  if (!plan || !expiresAt || transaction.revocationDate || transaction.isUpgraded) return null;
  return {
    plan,
    expiresAt,
    isTrial: isActive && transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
    renewalPlan:
      renewal.autoRenewStatus === AutoRenewStatus.ON ? findPlan(renewal.autoRenewProductId) : null,
  };
}

function createEnvironmentClient(environment: SignedEnvironment, options: AppStoreOptions) {
  const { privateKey, keyId, issuerId, bundleId, timeoutMs, apiUrls = API_URLS } = options;
  const { rootCertificates, enableOnlineChecks, appAppleId } = options;

  /** The library's client has no timeout or base URL option. */
  class ApiClient extends AppStoreServerAPIClient {
    protected override makeFetchRequest(
      path: string,
      query: URLSearchParams,
      method: string,
      body: string | Buffer | undefined,
      headers: Record<string, string>,
    ) {
      const url = `${apiUrls[environment]}${path}?${query}`;
      return fetch(url, { method, body, headers, timeout: timeoutMs });
    }
  }
  const apiClient = new ApiClient(privateKey, keyId, issuerId, bundleId, environment);
  const verifier = new SignedDataVerifier(
    rootCertificates,
    enableOnlineChecks,
    environment,
    bundleId,
    appAppleId,
  );

  async function fetchLatestTransaction(originalId: string): Promise<LatestTransaction | null> {
    const response = await apiClient.getAllSubscriptionStatuses(originalId).catch((error) => {
      if (error instanceof APIException && error.apiError === APIError.TRANSACTION_ID_NOT_FOUND) {
        return null;
      }
      throw error;
    });
    const item = response?.data
      ?.flatMap((group) => group.lastTransactions ?? [])
      .find(({ originalTransactionId }) => originalTransactionId === originalId);
    if (!item) return null;
    return {
      status: item.status,
      transaction: await verifier.verifyAndDecodeTransaction(item.signedTransactionInfo ?? ''),
      renewal: await verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo ?? ''),
    };
  }

  return { verifier, fetchLatestTransaction };
}

function hasVerificationStatus(error: unknown, status: VerificationStatus): boolean {
  return error instanceof VerificationException && error.status === status;
}

/**
 * A receipt only identifies its subscription, as `ENVIRONMENT:ORIGINAL_TRANSACTION_ID`. The state
 * always comes from the App Store, because a receipt saved before a refund still verifies.
 */
export function createAppStoreVerifier(options: AppStoreOptions): ReceiptVerifier {
  const production = createEnvironmentClient(Environment.PRODUCTION, options);
  const sandbox = createEnvironmentClient(Environment.SANDBOX, options);

  function decodeReceipt(receipt: string): Promise<JWSTransactionDecodedPayload> {
    return production.verifier
      .verifyAndDecodeTransaction(receipt)
      .catch((error) => {
        if (!hasVerificationStatus(error, VerificationStatus.INVALID_ENVIRONMENT)) throw error;
        return sandbox.verifier.verifyAndDecodeTransaction(receipt);
      })
      .catch((error) => {
        if (hasVerificationStatus(error, VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)) {
          throw error;
        }
        throw new ApiError('receiptInvalid', 'receipt is not signed by the App Store for this app');
      });
  }

  function fetchLatestTransaction(reference: string) {
    const [environment, originalId = ''] = reference.split(':');
    const client = environment === Environment.SANDBOX ? sandbox : production;
    return client.fetchLatestTransaction(originalId);
  }

  return {
    async verifyReceipt(receipt) {
      const transaction = await decodeReceipt(receipt);
      if (
        transaction.type !== Type.AUTO_RENEWABLE_SUBSCRIPTION ||
        !findPlan(transaction.productId)
      ) {
        throw new ApiError('receiptInvalid', 'receipt is not for a Hushleaf Pro product');
      }
      if (transaction.isUpgraded) return null;

      const reference = `${transaction.environment}:${transaction.originalTransactionId}`;
      const latest = await fetchLatestTransaction(reference);
      // The app finishes a purchase on any response, so one that the API does not list yet is retried.
      if (!latest || (latest.transaction.purchaseDate ?? 0) < (transaction.purchaseDate ?? 0)) {
        throw new ApiError('upstreamUnavailable', 'The App Store does not list this purchase yet');
      }
      return { reference, entitlement: getEntitlement(latest) };
    },

    async fetchSubscription(reference) {
      const latest = await fetchLatestTransaction(reference);
      return { reference, entitlement: latest && getEntitlement(latest) };
    },
  };
}
