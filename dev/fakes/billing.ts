import type { Plan } from '@hushleaf/contract/subscription';
import axios from 'axios';
import { createStore } from 'zustand/vanilla';
import { createSerialQueue } from '@/domain/serialQueue';
import {
  type Billing,
  BillingError,
  type BillingStatus,
  type PurchaseResult,
  type StorePurchase,
} from '@/platform/billing';
import type { FakeContext } from './device';
import {
  getStorePath,
  type StoreProduct,
  type StoreRequest,
  type StoreResponse,
  type StoreTransaction,
} from './storeProtocol';

export type StoreSheet = { kind: 'buy' | 'switchPlan'; product: StoreProduct } | { kind: 'manage' };

const NOTIFIED_OPERATIONS: StoreRequest['operation'][] = ['approve', 'renew', 'refund'];

function toPurchase({ transactionId, receipt, isFinished }: StoreTransaction): StorePurchase {
  return { id: transactionId, receipt, isFinished };
}

/** StoreKit, backed by the dev server's store. Without `apiUrl` the store is unreachable. */
export function createFakeBilling({ apiUrl, createId, createState, network }: FakeContext) {
  /** `account` is the store's latest response. `accountId` is created by the first request. */
  const state = createState<{ accountId: string | null; account: StoreResponse | null }>(
    'account:store',
    { accountId: null, account: null },
  );
  /** The open system sheet. It does not outlive the app's process. */
  const sheetState = createStore<{ sheet: StoreSheet | null }>(() => ({ sheet: null }));
  let resolveSheet: ((isConfirmed: boolean) => void) | undefined;
  const listeners = new Set<(purchase: StorePurchase) => void>();
  const enqueue = createSerialQueue();

  const sendRequest = (request: StoreRequest) =>
    enqueue(async () => {
      if (!apiUrl) throw new BillingError('storeUnreachable', 'apiUrl is not set');
      const accountId = state.getState().accountId ?? createId();
      state.setState({ accountId });
      const { data: account } = await axios
        .post<StoreResponse>(apiUrl + getStorePath(accountId), request)
        .catch((cause: Error) => {
          throw new BillingError('storeUnreachable', cause.message, { cause });
        });
      state.setState({ account });
      return account;
    });

  async function sendPhoneRequest(request: StoreRequest): Promise<StoreResponse> {
    if (!(await network.getState()).isConnected) throw new BillingError('storeUnreachable');
    return sendRequest(request);
  }

  function showSheet(sheet: StoreSheet): Promise<boolean> {
    if (sheetState.getState().sheet) throw new BillingError('purchaseInProgress');
    return new Promise((resolve) => {
      resolveSheet = resolve;
      sheetState.setState({ sheet });
    });
  }

  async function runPurchase(operation: 'buy' | 'switchPlan', plan: Plan): Promise<PurchaseResult> {
    const account = await sendPhoneRequest({ operation: 'query' });
    const product = account.products.find((candidate) => candidate.plan === plan);
    if (!product) throw new BillingError('productUnavailable');
    if (account.purchase?.state === 'active') {
      if (operation === 'buy') {
        return { outcome: 'purchased', purchase: toPurchase(account.purchase) };
      }
    } else if (operation === 'switchPlan') throw new BillingError('notSubscribed');

    if (!(await showSheet({ kind: operation, product }))) return { outcome: 'cancelled' };
    const { purchase, pendingPlan } = await sendPhoneRequest({ operation, plan });
    return purchase && !pendingPlan
      ? { outcome: 'purchased', purchase: toPurchase(purchase) }
      : { outcome: 'pending' };
  }

  async function queryStatus(): Promise<BillingStatus> {
    const { purchase } = await sendPhoneRequest({ operation: 'query' });
    const isListed = purchase && (purchase.state === 'active' || !purchase.isFinished);
    return { purchases: isListed ? [toPurchase(purchase)] : [], hasPendingPurchase: false };
  }

  const billing: Billing = {
    store: 'appStore',
    async loadPrices() {
      const { products } = await sendPhoneRequest({ operation: 'query' });
      return products.map(({ priceMicros, trialDays, ...product }) => ({
        ...product,
        amount: priceMicros / 1e6,
        trial: trialDays === null ? null : { unit: 'day', count: trialDays },
      }));
    },
    purchasePlan: (plan) => runPurchase('buy', plan),
    switchPlan: (plan) => runPurchase('switchPlan', plan),
    getStatus: async () =>
      state.getState().accountId ? queryStatus() : { purchases: [], hasPendingPurchase: false },
    restorePurchases: queryStatus,
    async finishPurchase(transactionId) {
      await sendPhoneRequest({ operation: 'finish', transactionId });
    },
    async openSubscriptionManagement() {
      await sendPhoneRequest({ operation: 'query' });
      await showSheet({ kind: 'manage' });
    },
    addPurchaseListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };

  return {
    ...billing,
    state,
    sheetState,
    closeSheet(isConfirmed: boolean) {
      sheetState.setState({ sheet: null });
      resolveSheet?.(isConfirmed);
    },
    /** Acts at the store's end. As in StoreKit, listeners hear of no expiry or cancellation. */
    async controlStore(request: StoreRequest) {
      const { purchase } = await sendRequest(request);
      if (purchase && NOTIFIED_OPERATIONS.includes(request.operation)) {
        listeners.forEach((listener) => listener(toPurchase(purchase)));
      }
    },
  };
}
