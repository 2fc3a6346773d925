import { FREE_STATUS, type SubscriptionStatus } from '@hushleaf/contract/subscription';
import { defineSetting } from '@/domain/settings';
import type { Executor } from '../database';
import { readSetting, writeSetting } from './settingRepository';

/** The server's last response. */
export interface Entitlement extends SubscriptionStatus {
  /** Whether the store holds a purchase for which the server has not responded yet. */
  hasUnconfirmedPurchase: boolean;
}

const entitlementSetting = defineSetting<Entitlement>('entitlement', {
  ...FREE_STATUS,
  hasUnconfirmedPurchase: false,
});

export function readEntitlement(executor: Executor): Promise<Entitlement> {
  return readSetting(executor, entitlementSetting);
}

/** The check behind every paid feature. It ignores `expiresAt`: only the server ends a subscription. */
export async function hasProAccess(executor: Executor): Promise<boolean> {
  return (await readEntitlement(executor)).isPro;
}

/** Applies `changes` and returns the previous value. An unchanged value is not written again. */
export async function updateEntitlement(
  executor: Executor,
  changes: Partial<Entitlement>,
): Promise<Entitlement> {
  const previous = await readEntitlement(executor);
  const next = { ...previous, ...changes };
  if (JSON.stringify(next) !== JSON.stringify(previous)) {
    await writeSetting(executor, entitlementSetting, next);
  }
  return previous;
}
