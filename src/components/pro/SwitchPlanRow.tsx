import type { Plan } from '@hushleaf/contract/subscription';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { useOfferQuery } from '@/hooks/queries/proQueries';
import { showToast } from '@/hooks/toasts';
import { useAction } from '@/hooks/useAction';
import { Row } from '../ui/Row';
import { formatPlanPrice } from './subscriptionText';

/** Offers the other plan or, when a switch is scheduled, the current one again. */
export function SwitchPlanRow({ plan, renewalPlan }: { plan: Plan; renewalPlan: Plan | null }) {
  const { t } = useTranslation();
  const { pro } = useServices();
  const targetPlan = (renewalPlan ?? plan) === 'monthly' ? 'yearly' : 'monthly';
  const price = useOfferQuery().data?.prices.find((candidate) => candidate.plan === targetPlan);
  const switchPlan = useAction(async () => {
    const outcome = await pro.switchPlan(targetPlan);
    if (outcome === 'cancelled') return;
    showToast(t(outcome === 'pending' ? 'pro.pendingTitle' : 'pro.subscription.switched'));
  });
  return (
    <Row
      icon="swap-horizontal-outline"
      label={t(`pro.subscription.${targetPlan === plan ? 'keep' : 'switchTo'}.${targetPlan}`)}
      description={price && formatPlanPrice(price)}
      disabled={switchPlan.isPending}
      onPress={switchPlan.run}
    />
  );
}
