import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/i18n/format';
import { Notice } from '../ui/Notice';
import type { PaywallState } from './usePaywall';

export function hasPurchaseNotice(paywall: PaywallState): boolean {
  const { isUnconfirmed, isAwaitingApproval, isCancelled, purchaseError, offerQuery } = paywall;
  return Boolean(
    isUnconfirmed || isAwaitingApproval || isCancelled || purchaseError || offerQuery.error,
  );
}

/** Explains why the reader does not have Pro yet. Render it when `hasPurchaseNotice` is true. */
export function PurchaseNotice({ paywall }: { paywall: PaywallState }) {
  const { t } = useTranslation();
  const { isUnconfirmed, isCancelled, purchaseError, offerQuery } = paywall;
  if (isUnconfirmed) {
    return (
      <Notice
        icon="cloud-offline-outline"
        title={t('pro.unconfirmedTitle')}
        message={t('errors.purchaseUnconfirmed')}
      />
    );
  }
  if (offerQuery.error) {
    return (
      <Notice isError title={t('pro.pricesFailed')} message={getErrorMessage(offerQuery.error)} />
    );
  }
  if (purchaseError) return <Notice isError message={getErrorMessage(purchaseError)} />;
  if (isCancelled) return <Notice message={t('pro.cancelled')} />;
  return (
    <Notice
      icon="hourglass-outline"
      title={t('pro.pendingTitle')}
      message={t('pro.pendingMessage')}
    />
  );
}
