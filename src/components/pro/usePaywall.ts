import type { Plan } from '@hushleaf/contract/subscription';
import { useState } from 'react';
import { useServices } from '@/contexts/services';
import { hasErrorCode } from '@/domain/appError';
import { useEntitlementQuery, useOfferQuery } from '@/hooks/queries/proQueries';
import { useAction } from '@/hooks/useAction';
import type { PurchaseResult } from '@/platform/billing';

/** The paywall's offer, selection and latest purchase attempt. */
export function usePaywall() {
  const { pro } = useServices();
  const offerQuery = useOfferQuery();
  const isUnconfirmed = useEntitlementQuery().data?.hasUnconfirmedPurchase ?? false;
  const [selectedPlan, selectPlan] = useState<Plan>('monthly');
  const [attempt, setAttempt] = useState<PurchaseResult['outcome'] | Error | null>(null);

  const purchase = useAction(
    async () => {
      setAttempt(null);
      if (isUnconfirmed) await pro.refreshEntitlement();
      else setAttempt(await pro.purchasePlan(selectedPlan));
    },
    (error) => setAttempt(hasErrorCode(error, 'purchaseUnconfirmed') ? null : error),
  );

  return {
    offerQuery,
    selectedPlan,
    selectPlan,
    selectedPrice: offerQuery.data?.prices.find(({ plan }) => plan === selectedPlan),
    /** Buys the selected plan or, while a purchase is unconfirmed, submits that one again. */
    purchase,
    isUnconfirmed,
    isAwaitingApproval: attempt === 'pending' || offerQuery.data?.hasPendingPurchase === true,
    isCancelled: attempt === 'cancelled',
    purchaseError: attempt instanceof Error ? attempt : null,
  };
}

export type PaywallState = ReturnType<typeof usePaywall>;
