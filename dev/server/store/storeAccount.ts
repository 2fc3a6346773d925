import { randomUUID } from 'node:crypto';
import { PLANS, type Plan } from '@hushleaf/contract/subscription';
import { ApiError } from '@hushleaf/server/http/ApiError';
import type {
  StoreAccount,
  StoreProduct,
  StoreTransaction,
  StoreRequest,
} from '../../fakes/storeProtocol';

const DAY_MS = 24 * 60 * 60_000;
const TRIAL_DAYS = 7;
const PERIOD_DAYS = { monthly: 30, yearly: 365 };
const PRICES = {
  monthly: { displayPrice: '£2.99', priceMicros: 2_990_000, currencyCode: 'GBP' },
  yearly: { displayPrice: '£19.99', priceMicros: 19_990_000, currencyCode: 'GBP' },
};

export const NEW_ACCOUNT: StoreAccount = {
  isOffline: false,
  requiresApproval: false,
  pendingPlan: null,
  purchase: null,
};

function getTrialDays(account: StoreAccount, plan: Plan): number | null {
  return plan === 'monthly' && !account.purchase ? TRIAL_DAYS : null;
}

export function listProducts(account: StoreAccount): StoreProduct[] {
  return PLANS.map((plan) => ({ plan, ...PRICES[plan], trialDays: getTrialDays(account, plan) }));
}

export function assertOnline(account: StoreAccount): void {
  if (account.isOffline) throw new ApiError('upstreamUnavailable', 'The store is offline');
}

/** Renews or expires a purchase whose period has ended by `now`. */
export function advanceAccount(
  accountId: string,
  account: StoreAccount,
  now: number,
): StoreAccount {
  const { purchase } = account;
  if (purchase?.state !== 'active' || purchase.expiresAt > now) return account;
  return applyRequest(
    accountId,
    account,
    { operation: purchase.renewalPlan ? 'renew' : 'expire' },
    now,
  );
}

/** Returns the account after `request`. A request that does not apply to its state changes nothing. */
export function applyRequest(
  accountId: string,
  account: StoreAccount,
  request: StoreRequest,
  now: number,
): StoreAccount {
  const { purchase } = account;
  const isActive = purchase?.state === 'active';

  function startPeriod(plan: Plan, startsAt = now): StoreAccount {
    const trialDays = getTrialDays(account, plan);
    const transactionId = randomUUID();
    return {
      ...account,
      pendingPlan: null,
      purchase: {
        store: 'appStore',
        receipt: `${accountId}.${transactionId}`,
        transactionId,
        state: 'active',
        plan,
        renewalPlan: plan,
        expiresAt: startsAt + (trialDays ?? PERIOD_DAYS[plan]) * DAY_MS,
        isTrial: trialDays !== null,
        isFinished: false,
      },
    };
  }
  const updatePurchase = (changes: Partial<StoreTransaction>): StoreAccount => ({
    ...account,
    purchase: purchase && { ...purchase, ...changes },
  });

  switch (request.operation) {
    case 'query':
    case 'inspect':
      return account;
    case 'buy':
      if (isActive) return account;
      return account.requiresApproval
        ? { ...account, pendingPlan: request.plan }
        : startPeriod(request.plan);
    case 'switchPlan':
      return isActive ? updatePurchase({ renewalPlan: request.plan }) : account;
    case 'finish':
      return purchase?.transactionId === request.transactionId
        ? updatePurchase({ isFinished: true })
        : account;
    case 'approve':
      return account.pendingPlan ? startPeriod(account.pendingPlan) : account;
    case 'decline':
      return { ...account, pendingPlan: null };
    case 'renew':
      if (!purchase) return account;
      return startPeriod(
        purchase.renewalPlan ?? purchase.plan,
        isActive ? Math.max(now, purchase.expiresAt) : now,
      );
    case 'cancelRenewal':
      return updatePurchase({ renewalPlan: null });
    case 'expire':
      return updatePurchase({ state: 'expired', renewalPlan: null, expiresAt: now });
    case 'refund':
      return updatePurchase({ state: 'refunded', renewalPlan: null });
    case 'setOffline':
      return { ...account, isOffline: request.isOffline };
    case 'setRequiresApproval':
      return { ...account, requiresApproval: request.requiresApproval };
  }
}
