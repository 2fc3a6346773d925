import { toLocalDate } from '@/domain/localDate';
import { formatDate } from '@/i18n/format';
import type { StoreAccount } from '../../fakes/storeProtocol';

export function describeAccount(account: StoreAccount | null): string {
  if (account?.pendingPlan) return `Pro ${account.pendingPlan}: waiting for approval`;
  if (!account?.purchase) return 'No subscription';
  const { plan, state, isTrial, renewalPlan, expiresAt, isFinished } = account.purchase;
  if (state !== 'active') return `Pro ${plan}: ${state}`;
  const date = formatDate(toLocalDate(expiresAt));
  const renewal = renewalPlan ? `renews ${renewalPlan} from ${date}` : `ends ${date}`;
  return `Pro ${plan}${isTrial ? ' trial' : ''}: ${renewal}${isFinished ? '' : ' (unfinished)'}`;
}
