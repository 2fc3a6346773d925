import type { Plan, StoreName } from '@hushleaf/contract/subscription';
import { CodedError } from './codedError';

export const BILLING_ERROR_CODES = [
  /** The store did not answer. A later attempt can succeed. */
  'storeUnreachable',
  /** Purchases are restricted on this device, or no store account is signed in. */
  'purchasesNotAllowed',
  /** The store does not sell the plan in this storefront. */
  'productUnavailable',
  /** `switchPlan` found no active subscription on the store account. */
  'notSubscribed',
  /** Another purchase sheet is open. */
  'purchaseInProgress',
  /** Any other failure. */
  'failed',
] as const;

export class BillingError extends CodedError<(typeof BILLING_ERROR_CODES)[number]> {}

export interface TrialPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface PlanPrice {
  plan: Plan;
  /** Price of one billing period, formatted by the store. Show it unchanged. */
  displayPrice: string;
  /** The same price in major currency units, for savings and per-month figures. */
  amount: number;
  /** ISO 4217 code. */
  currencyCode: string;
  /** Null unless the plan is monthly and the store account is eligible for its free trial. */
  trial: TrialPeriod | null;
}

/** A paid or trial purchase. Plan, expiry and renewal come from the server, never from the device. */
export interface StorePurchase {
  /** Argument of `finishPurchase`. */
  id: string;
  /** Signed transaction (App Store) or purchase token (Google Play) for the server to verify. */
  receipt: string;
  /** False until `finishPurchase` succeeds. Google Play refunds after 3 unfinished days. */
  isFinished: boolean;
}

export type PurchaseResult =
  | { outcome: 'purchased'; purchase: StorePurchase }
  /** Awaiting approval or payment. Completion is reported to the purchase listeners. */
  | { outcome: 'pending' }
  | { outcome: 'cancelled' };

export interface BillingStatus {
  /** The account's active subscription and every unfinished purchase, oldest first. */
  purchases: StorePurchase[];
  /** Whether a payment is pending. Always false on the App Store, which has no such query. */
  hasPendingPurchase: boolean;
}

/** Store subscriptions. Every method rejects with a `BillingError`. */
export interface Billing {
  /** Issuer of the receipts. */
  readonly store: StoreName;
  /** Returns the price of every plan, monthly first. */
  loadPrices(): Promise<PlanPrice[]>;
  /**
   * Shows the store's purchase sheet, with the trial where eligible. A store account that is
   * already subscribed gets its existing purchase and is not charged twice.
   */
  purchasePlan(plan: Plan): Promise<PurchaseResult>;
  /**
   * Moves the active subscription to `plan`, whose price is first charged at the next renewal.
   * Finish the current purchase first: Google Play refuses to replace an unfinished one.
   */
  switchPlan(plan: Plan): Promise<PurchaseResult>;
  /** Reads the store's purchases without any prompt. Call it at launch and on foreground. */
  getStatus(): Promise<BillingStatus>;
  /**
   * Synchronizes with the store, which can prompt for sign-in, so call it only from a button.
   * Resolves to null if the prompt is dismissed.
   */
  restorePurchases(): Promise<BillingStatus | null>;
  /** Finishes or acknowledges a purchase. Call it only after the server has answered. Idempotent. */
  finishPurchase(purchaseId: string): Promise<void>;
  /** Opens the store's page for cancelling the subscription or changing its payment method. */
  openSubscriptionManagement(): Promise<void>;
  /**
   * Reports purchases that change outside `purchasePlan` and `switchPlan`: a completed pending
   * payment and, on the App Store, a renewal or refund. Returns a function that unsubscribes.
   */
  addPurchaseListener(listener: (purchase: StorePurchase) => void): () => void;
}
