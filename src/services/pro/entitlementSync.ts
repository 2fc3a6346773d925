import type { SubscriptionStatus } from '@hushleaf/contract/subscription';
import {
  type Entitlement,
  readEntitlement,
  updateEntitlement,
} from '@/db/repositories/entitlementRepository';
import { AppError, hasErrorCode } from '@/domain/appError';
import { createSerialQueue } from '@/domain/serialQueue';
import type { StorePurchase } from '@/platform/billing';
import type { Dependencies } from '../serviceContext';

export type SubscriptionDependencies = Dependencies<'analytics' | 'api' | 'billing' | 'database'>;

const isUnfinished = (purchase: StorePurchase) => !purchase.isFinished;

/** The only writer of the entitlement. Calls are serialized, so no response overwrites a newer one. */
export function createEntitlementSync({
  analytics,
  api,
  billing,
  database,
}: SubscriptionDependencies) {
  const enqueue = createSerialQueue();
  const saveEntitlement = (changes: Partial<Entitlement>) =>
    database.write((executor) => updateEntitlement(executor, changes));

  /** Resolves to null if the server rejects the receipt. */
  async function verifyPurchase(purchase: StorePurchase): Promise<SubscriptionStatus | null> {
    let status: SubscriptionStatus;
    try {
      status = await api.submitReceipt({ store: billing.store, receipt: purchase.receipt });
    } catch (cause) {
      // A rejected purchase stays unfinished, so Google Play refunds it.
      if (hasErrorCode(cause, 'receiptInvalid')) return null;
      if (purchase.isFinished) throw cause;
      await saveEntitlement({ hasUnconfirmedPurchase: true });
      throw new AppError('purchaseUnconfirmed', {}, { cause });
    }
    const previous = await saveEntitlement(status);
    if (purchase.isFinished) return status;
    if (status.plan && !previous.isPro) {
      analytics.trackEvent({ name: 'subscriptionStarted', plan: status.plan });
    }
    // After a failure the store still lists the purchase as unfinished, and the next sync retries.
    await billing.finishPurchase(purchase.id).catch(() => undefined);
    return status;
  }

  async function verifyPurchases(purchases: StorePurchase[]): Promise<SubscriptionStatus | null> {
    let status: SubscriptionStatus | null = null;
    for (const purchase of purchases) status = (await verifyPurchase(purchase)) ?? status;
    await saveEntitlement({ hasUnconfirmedPurchase: false });
    return status;
  }

  async function syncEntitlement(isForced: boolean): Promise<void> {
    const storeStatus = await billing.getStatus().catch(() => null);
    const purchases = storeStatus?.purchases ?? [];
    const { isPro, hasUnconfirmedPurchase } = await database.read(readEntitlement);
    const isVerificationDue = isForced || hasUnconfirmedPurchase || purchases.some(isUnfinished);
    if (storeStatus && isVerificationDue && (await verifyPurchases(purchases))) return;
    if (purchases.length === 0 && !isPro) return;

    const status = await api.getSubscription();
    // On a new phone the server has not linked the anonymous ID to the store's purchase yet.
    if (!status.isPro && !isVerificationDue && (await verifyPurchases(purchases))) return;
    await saveEntitlement(status);
  }

  return {
    /**
     * Submits each receipt, stores the response and only then finishes the purchase. Resolves to the
     * last response, or to null if the server accepted no receipt.
     */
    verifyPurchases: (purchases: StorePurchase[]) => enqueue(() => verifyPurchases(purchases)),
    /**
     * Retries unfinished purchases and refreshes the entitlement. Without a subscription or a
     * purchase it sends no request. `isForced` makes the server ask the store instead of its cache.
     */
    syncEntitlement: ({ isForced = false } = {}) => enqueue(() => syncEntitlement(isForced)),
  };
}
