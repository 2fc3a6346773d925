import {
  FREE_STATUS,
  type ReceiptRequest,
  type StoreName,
  type SubscriptionStatus,
} from '@hushleaf/contract/subscription';
import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import type { Clock } from '../clock';
import { ApiError } from '../http/ApiError';
import type { ReceiptVerifier, ReceiptVerifiers, StoreSubscription } from './receiptVerifier';
import {
  createSubscriptionRepository,
  type SubscriptionRow,
  type SubscriptionSnapshot,
} from './subscriptionRepository';

const MAX_STATUS_AGE_MS = 24 * 60 * 60_000;
/** The shortest interval between store requests for a lapsed subscription, or during an outage. */
const RETRY_INTERVAL_MS = 60_000;

interface Subscriber {
  status: SubscriptionStatus;
  /** What cloud answers are counted against: the subscription, or else the anonymous ID. */
  quotaKey: string;
}

interface SubscriptionDependencies {
  pool: Pool;
  clock: Clock;
  logger: FastifyBaseLogger;
  receiptVerifiers: ReceiptVerifiers;
}

function createSnapshot(
  store: StoreName,
  subscription: StoreSubscription,
  checkedAt: number,
): SubscriptionSnapshot {
  const snapshot = { ...subscription, store, checkedAt };
  const expiresAt = subscription.entitlement?.expiresAt ?? 0;
  return expiresAt > checkedAt
    ? { ...snapshot, refreshAt: Math.min(expiresAt, checkedAt + MAX_STATUS_AGE_MS) }
    : { ...snapshot, entitlement: null, refreshAt: checkedAt + RETRY_INTERVAL_MS };
}

export function createSubscriptionService({
  pool,
  clock,
  logger,
  receiptVerifiers,
}: SubscriptionDependencies) {
  const repository = createSubscriptionRepository(pool);

  async function callStore<Result>(
    store: StoreName,
    call: (verifier: ReceiptVerifier) => Promise<Result>,
  ): Promise<Result> {
    const verifier = receiptVerifiers[store];
    if (!verifier) throw new ApiError('notConfigured', `Store "${store}" is not configured`);
    try {
      return await call(verifier);
    } catch (cause) {
      if (cause instanceof ApiError) throw cause;
      throw new ApiError('upstreamUnavailable', `Store "${store}" is unavailable`, { cause });
    }
  }

  async function refreshSubscription({ id, store, reference }: SubscriptionRow): Promise<void> {
    const checkedAt = clock.now();
    try {
      const current = await callStore(store, (verifier) => verifier.fetchSubscription(reference));
      await repository.saveSnapshot(createSnapshot(store, current, checkedAt));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      logger.warn({ err: error, store }, 'Subscription refresh failed; keeping the stored status');
      await repository.postponeRefresh(id, checkedAt + RETRY_INTERVAL_MS);
    }
  }

  async function getSubscriber(anonymousIdHash: string): Promise<Subscriber> {
    let rows = await repository.listSubscriptions(anonymousIdHash);
    const staleRows = rows.filter((row) => row.refreshAt.getTime() <= clock.now());
    if (staleRows.length) {
      await Promise.all(staleRows.map(refreshSubscription));
      rows = await repository.listSubscriptions(anonymousIdHash);
    }
    const [row] = rows;
    if (!row?.expiresAt) return { status: FREE_STATUS, quotaKey: anonymousIdHash };
    const { plan, expiresAt, isTrial, renewalPlan, quotaKey } = row;
    return {
      status: { isPro: true, plan, expiresAt: expiresAt.getTime(), isTrial, renewalPlan },
      quotaKey,
    };
  }

  async function submitReceipt(
    anonymousIdHash: string,
    { store, receipt }: ReceiptRequest,
  ): Promise<void> {
    const checkedAt = clock.now();
    const current = await callStore(store, (verifier) => verifier.verifyReceipt(receipt));
    if (!current) return;
    const subscriptionId = await repository.saveSnapshot(createSnapshot(store, current, checkedAt));
    await repository.addLink(anonymousIdHash, subscriptionId);
  }

  return { getSubscriber, submitReceipt };
}

export type SubscriptionService = ReturnType<typeof createSubscriptionService>;
