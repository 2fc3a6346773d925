import { z } from 'zod';

export const PLANS = ['monthly', 'yearly'] as const;
export const planSchema = z.enum(PLANS);
export type Plan = z.infer<typeof planSchema>;

/** App Store: one product per plan, in one subscription group. */
export const APP_STORE_PRODUCT_IDS: Record<Plan, string> = {
  monthly: 'app.hushleaf.pro.monthly',
  yearly: 'app.hushleaf.pro.yearly',
};

/** Google Play: one subscription whose base plan IDs are the `Plan` values. */
export const PLAY_PRODUCT_ID = 'app.hushleaf.pro';

const MAX_RECEIPT_LENGTH = 16_384;

/** `POST /subscription/receipts`. Responds with the caller's `SubscriptionStatus`. */
export const receiptRequestSchema = z.object({
  store: z.enum(['appStore', 'googlePlay']),
  /** A StoreKit 2 `jwsRepresentation` or a Play Billing `purchaseToken`. */
  receipt: z
    .string()
    .max(MAX_RECEIPT_LENGTH)
    .regex(/^[\w-][!-~]*$/, 'must be a signed transaction or a purchase token'),
});
export type ReceiptRequest = z.infer<typeof receiptRequestSchema>;
export type StoreName = ReceiptRequest['store'];

/** `GET /subscription` */
export const subscriptionStatusSchema = z.object({
  isPro: z.boolean(),
  plan: planSchema.nullable(),
  /** Epoch milliseconds. It can be in the past while the store is unreachable; `isPro` decides. */
  expiresAt: z.int().nullable(),
  isTrial: z.boolean(),
  /** The plan that starts at `expiresAt`, or null if the subscription will not renew. */
  renewalPlan: planSchema.nullable(),
});
export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;

export const FREE_STATUS: SubscriptionStatus = {
  isPro: false,
  plan: null,
  expiresAt: null,
  isTrial: false,
  renewalPlan: null,
};
