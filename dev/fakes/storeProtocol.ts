/**
 * The protocol of the fake app store. Like a real store, it keeps its state outside the phone: the
 * dev server holds one `StoreAccount` per account ID, which is any UUID that the browser chooses.
 *
 * `POST getStorePath(accountId)` takes a `StoreRequest`, needs no bearer token, and responds with a
 * `StoreResponse` or an error in the API's format.
 */
import { planSchema, type Plan, type ReceiptRequest } from '@hushleaf/contract/subscription';
import { z } from 'zod';

export const getStorePath = (accountId: string) => `/dev/store/${accountId}`;

/** What a phone asks of its store. While the store is offline: 503 `upstreamUnavailable`. */
export const phoneRequestSchema = z.discriminatedUnion('operation', [
  /** Changes nothing; the response lists prices, trial eligibility and the purchase. */
  z.object({ operation: z.literal('query') }),
  /** Starts a subscription, or sets `pendingPlan`. With one running, changes nothing. */
  z.object({ operation: z.literal('buy'), plan: planSchema }),
  /** A switch to yearly starts now; a switch to monthly starts at the next renewal. */
  z.object({ operation: z.literal('switchPlan'), plan: planSchema }),
  z.object({ operation: z.literal('finish'), transactionId: z.string() }),
]);

/** What happens at the store's end. These also work while the store is offline. */
const controlRequestSchema = z.discriminatedUnion('operation', [
  z.object({
    operation: z.literal([
      'inspect',
      'approve',
      'decline',
      'renew',
      'cancelRenewal',
      'expire',
      'refund',
    ]),
  }),
  z.object({ operation: z.literal('setOffline'), isOffline: z.boolean() }),
  z.object({ operation: z.literal('setRequiresApproval'), requiresApproval: z.boolean() }),
]);

export const storeRequestSchema = z.union([phoneRequestSchema, controlRequestSchema]);
export type StoreRequest = z.infer<typeof storeRequestSchema>;

export interface StoreProduct {
  plan: Plan;
  displayPrice: string;
  priceMicros: number;
  currencyCode: string;
  /** Null if the plan has no trial or the account is not eligible for it. */
  trialDays: number | null;
}

/** The account's latest transaction. `store` and `receipt` go to `POST /subscription/receipts`. */
export interface StoreTransaction extends ReceiptRequest {
  transactionId: string;
  state: 'active' | 'expired' | 'refunded';
  plan: Plan;
  renewalPlan: Plan | null;
  expiresAt: number;
  isTrial: boolean;
  isFinished: boolean;
}

export interface StoreAccount {
  isOffline: boolean;
  /** Whether `buy` leaves the purchase pending until `approve` or `decline`. */
  requiresApproval: boolean;
  pendingPlan: Plan | null;
  purchase: StoreTransaction | null;
}

/** The account after the operation, and the products offered to it. */
export interface StoreResponse extends StoreAccount {
  products: StoreProduct[];
}
