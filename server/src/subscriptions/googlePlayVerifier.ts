import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { planSchema, PLAY_PRODUCT_ID, type Plan } from '@hushleaf/contract/subscription';
import { gaxios, type OAuth2Client } from 'google-auth-library';
import { ApiError } from '../http/ApiError';
import type { Entitlement, ReceiptVerifier, StoreSubscription } from './receiptVerifier';

type Purchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;
type LineItem = androidpublisher_v3.Schema$SubscriptionPurchaseLineItem;

/** A canceled subscription runs until its expiry time; a refunded one is reported as expired. */
const ENTITLED_STATE_PATTERN = /^SUBSCRIPTION_STATE_(ACTIVE|IN_GRACE_PERIOD|CANCELED)$/;
const UNPAID_STATE_PATTERN = /^SUBSCRIPTION_STATE_PENDING(_PURCHASE_CANCELED)?$/;

interface GooglePlayOptions {
  packageName: string;
  authClient: OAuth2Client;
  timeoutMs: number;
  rootUrl?: string;
}

function findPlan(item: LineItem | undefined): Plan | null {
  if (item?.productId !== PLAY_PRODUCT_ID) return null;
  return planSchema.safeParse(item.offerDetails?.basePlanId).data ?? null;
}

function getEntitlement({ subscriptionState, lineItems = [] }: Purchase): Entitlement | null {
  if (!ENTITLED_STATE_PATTERN.test(subscriptionState ?? '')) return null;
  const renewalPlan = findPlan(lineItems.find((item) => item.autoRenewingPlan?.autoRenewEnabled));
  // A deferred plan switch adds a second item, which has no expiry time until it starts.
  const entitlements = lineItems.flatMap((item) => {
    const plan = findPlan(item);
    if (!plan || !item.expiryTime) return [];
    const isTrial = Boolean(item.offerPhase?.freeTrial);
    return { plan, expiresAt: Date.parse(item.expiryTime), isTrial, renewalPlan };
  });
  return entitlements.sort((left, right) => right.expiresAt - left.expiresAt)[0] ?? null;
}

/** The reference of a Google Play subscription is its purchase token. */
export function createGooglePlayVerifier(options: GooglePlayOptions): ReceiptVerifier {
  const { packageName, authClient, timeoutMs, rootUrl } = options;
  const { purchases } = androidpublisher({
    version: 'v3',
    auth: authClient,
    timeout: timeoutMs,
    retry: false,
    rootUrl,
  });

  /** Resolves to null if Google Play does not know `token`. */
  async function findSubscription(token: string): Promise<StoreSubscription | null> {
    // Rejected credentials also give status 400, which must not be read as an unknown token.
    await authClient.getAccessToken();
    try {
      const { data } = await purchases.subscriptionsv2.get({ packageName, token });
      const isPaid = !UNPAID_STATE_PATTERN.test(data.subscriptionState ?? '');
      return {
        reference: token,
        supersededReference: (isPaid && data.linkedPurchaseToken) || undefined,
        entitlement: getEntitlement(data),
      };
    } catch (error) {
      if (!(error instanceof gaxios.GaxiosError)) throw error;
      if (error.status === 410) return { reference: token, entitlement: null };
      if (error.status === 400 || error.status === 404) return null;
      throw error;
    }
  }

  return {
    async verifyReceipt(receipt) {
      const subscription = await findSubscription(receipt);
      if (subscription) return subscription;
      throw new ApiError('receiptInvalid', 'receipt is not a Google Play purchase of this app');
    },

    async fetchSubscription(reference) {
      return (await findSubscription(reference)) ?? { reference, entitlement: null };
    },
  };
}
