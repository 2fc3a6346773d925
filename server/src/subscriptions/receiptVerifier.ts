import type { Plan, StoreName } from '@hushleaf/contract/subscription';

export interface Entitlement {
  plan: Plan;
  /** Epoch milliseconds; during a grace period, the end of that period. */
  expiresAt: number;
  isTrial: boolean;
  renewalPlan: Plan | null;
}

/** A subscription's current state according to its store. */
export interface StoreSubscription {
  /** The argument with which `fetchSubscription` reads this subscription again. */
  reference: string;
  /** The reference of an earlier purchase that this one replaces. */
  supersededReference?: string;
  entitlement: Entitlement | null;
}

/** A rejection that is not an `ApiError` means that the store is unavailable. */
export interface ReceiptVerifier {
  /**
   * Returns the current state of the subscription that `receipt` belongs to, or null if the receipt
   * is genuine but marked as superseded. Rejects with `receiptInvalid` if it is not genuine.
   */
  verifyReceipt(receipt: string): Promise<StoreSubscription | null>;
  fetchSubscription(reference: string): Promise<StoreSubscription>;
}

/** A store without a verifier is not configured. */
export type ReceiptVerifiers = Partial<Record<StoreName, ReceiptVerifier>>;
