import type { Plan } from '@hushleaf/contract/subscription';
import { readEntitlement } from '@/db/repositories/entitlementRepository';
import { AppError } from '@/domain/appError';
import { BillingError, type PurchaseResult } from '@/platform/billing';
import { createEntitlementSync, type SubscriptionDependencies } from './entitlementSync';

/** Rethrows a `BillingError` as the `AppError` that has its message. */
function rethrowBillingError(cause: unknown): never {
  if (!(cause instanceof BillingError)) throw cause;
  throw new AppError(cause.code === 'failed' ? 'storeFailed' : cause.code, {}, { cause });
}

export function createSubscriptionService(dependencies: SubscriptionDependencies) {
  const { billing, database } = dependencies;
  const { syncEntitlement, verifyPurchases } = createEntitlementSync(dependencies);

  async function completePurchase(request: Promise<PurchaseResult>) {
    const result = await request.catch(rethrowBillingError);
    if (result.outcome === 'purchased' && !(await verifyPurchases([result.purchase]))?.isPro) {
      throw new AppError('receiptInvalid');
    }
    return result.outcome;
  }

  /** Never rejects: after a failure the last known entitlement stays. */
  const refreshEntitlement = (options?: { isForced: boolean }) =>
    syncEntitlement(options).catch(() => undefined);

  return {
    storeName: billing.store,
    getEntitlement: () => database.read(readEntitlement),
    refreshEntitlement,

    /** Verifies purchases that the store reports by itself. Returns a function that unsubscribes. */
    observePurchases: () =>
      billing.addPurchaseListener(
        (purchase) => void verifyPurchases([purchase]).catch(() => undefined),
      ),

    async loadOffer() {
      const [prices, { hasPendingPurchase }] = await Promise.all([
        billing.loadPrices(),
        billing.getStatus(),
      ]).catch(rethrowBillingError);
      return { prices, hasPendingPurchase };
    },

    purchasePlan: (plan: Plan) => completePurchase(billing.purchasePlan(plan)),

    async switchPlan(plan: Plan) {
      // Google Play refuses to replace an unfinished purchase.
      await syncEntitlement();
      return completePurchase(billing.switchPlan(plan));
    },

    async restorePurchases(): Promise<'restored' | 'cancelled'> {
      const storeStatus = await billing.restorePurchases().catch(rethrowBillingError);
      if (!storeStatus) return 'cancelled';
      if ((await verifyPurchases(storeStatus.purchases))?.isPro) return 'restored';
      throw new AppError('notSubscribed');
    },

    async manageSubscription() {
      await billing.openSubscriptionManagement().catch(rethrowBillingError);
      await refreshEntitlement({ isForced: true });
    },
  };
}
