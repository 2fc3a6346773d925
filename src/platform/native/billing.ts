import { type Plan, PLANS } from '@hushleaf/contract/subscription';
import { Platform } from 'react-native';
import { billingModule } from '../../../modules/billing';
import { type Billing, BILLING_ERROR_CODES, BillingError } from '../billing';
import { createErrorConverter } from './errorConverter';
import { getProductReference, selectPlanPrices } from './storeProducts';

const convertError = createErrorConverter(BillingError, BILLING_ERROR_CODES);

export function createBilling(): Billing {
  const store = Platform.OS === 'ios' ? 'appStore' : 'googlePlay';
  let isPurchasing = false;

  async function runPurchase(plan: Plan, { isReplacement }: { isReplacement: boolean }) {
    if (isPurchasing) throw new BillingError('purchaseInProgress');
    isPurchasing = true;
    try {
      const { productId, basePlanId } = getProductReference(store, plan);
      return await billingModule
        .purchaseProduct(productId, basePlanId, isReplacement)
        .catch(convertError);
    } finally {
      isPurchasing = false;
    }
  }

  const getStatus = () => billingModule.getStatus().catch(convertError);

  return {
    store,
    getStatus,
    async loadPrices() {
      const productIds = PLANS.map((plan) => getProductReference(store, plan).productId);
      const products = await billingModule.loadProducts(productIds).catch(convertError);
      return selectPlanPrices(store, products);
    },
    purchasePlan: (plan) => runPurchase(plan, { isReplacement: false }),
    switchPlan: (plan) => runPurchase(plan, { isReplacement: true }),
    async restorePurchases() {
      const isSynchronized = await billingModule.synchronizePurchases().catch(convertError);
      return isSynchronized ? getStatus() : null;
    },
    finishPurchase: (purchaseId) => billingModule.finishPurchase(purchaseId).catch(convertError),
    openSubscriptionManagement: () =>
      billingModule.openSubscriptionManagement().catch(convertError),
    addPurchaseListener(listener) {
      const subscription = billingModule.addListener('onPurchaseUpdate', listener);
      return () => subscription.remove();
    },
  };
}
