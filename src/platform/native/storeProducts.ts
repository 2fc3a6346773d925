import {
  APP_STORE_PRODUCT_IDS,
  type Plan,
  PLANS,
  PLAY_PRODUCT_ID,
  type StoreName,
} from '@hushleaf/contract/subscription';
import { BillingError, type PlanPrice } from '../billing';

interface ProductReference {
  productId: string;
  basePlanId: string | null;
}

export function getProductReference(store: StoreName, plan: Plan): ProductReference {
  return store === 'appStore'
    ? { productId: APP_STORE_PRODUCT_IDS[plan], basePlanId: null }
    : { productId: PLAY_PRODUCT_ID, basePlanId: plan };
}

/** Throws `productUnavailable` unless `products` holds every plan. */
export function selectPlanPrices(
  store: StoreName,
  products: (ProductReference & Omit<PlanPrice, 'plan'>)[],
): PlanPrice[] {
  return PLANS.map((plan) => {
    const { productId, basePlanId } = getProductReference(store, plan);
    const product = products.find(
      (candidate) =>
        candidate.productId === productId && (!basePlanId || candidate.basePlanId === basePlanId),
    );
    if (!product) {
      throw new BillingError('productUnavailable', `${store} has no product for plan ${plan}`);
    }
    const { displayPrice, amount, currencyCode, trial } = product;
    return { plan, displayPrice, amount, currencyCode, trial: plan === 'monthly' ? trial : null };
  });
}
