import type { SubscriptionStatus } from '@hushleaf/contract/subscription';
import { t } from 'i18next';
import { toLocalDate } from '@/domain/localDate';
import { formatDate } from '@/i18n/format';
import type { PlanPrice, TrialPeriod } from '@/platform/billing';

/** Formats a price as "£2.99 a month". */
export function formatPlanPrice({ plan, displayPrice }: PlanPrice): string {
  return t(`pro.pricePerPeriod.${plan}`, { price: displayPrice });
}

export function formatTrialPeriod({ unit, count }: TrialPeriod): string {
  return t(`pro.trialPeriod.${unit}`, { count });
}

/** Says what happens at the end of the current period, and when. */
export function describeRenewal(status: SubscriptionStatus, now: number): string {
  const { plan, renewalPlan, expiresAt, isTrial } = status;
  if (expiresAt === null || expiresAt <= now) return t('pro.renewal.unknown');
  const date = formatDate(toLocalDate(expiresAt));
  if (renewalPlan === null) return t('pro.renewal.ends', { date });
  if (renewalPlan !== plan) return t(`pro.renewal.switches.${renewalPlan}`, { date });
  return t(isTrial ? 'pro.renewal.trialEnds' : 'pro.renewal.renews', { date });
}
