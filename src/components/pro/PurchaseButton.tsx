import { useTranslation } from 'react-i18next';
import { AppText } from '../ui/AppText';
import { PushButton } from '../ui/PushButton';
import { formatPlanPrice, formatTrialPeriod } from './subscriptionText';
import type { PaywallState } from './usePaywall';

/** The paywall's main button, with the price and renewal terms that pressing it accepts. */
export function PurchaseButton({ paywall }: { paywall: PaywallState }) {
  const { t } = useTranslation();
  const { offerQuery, selectedPrice, purchase, isUnconfirmed } = paywall;
  const buttonProps = { isBusy: purchase.isPending, onPress: purchase.run };
  if (isUnconfirmed) return <PushButton label={t('pro.checkAgain')} {...buttonProps} />;
  if (offerQuery.error) {
    return <PushButton label={t('common.tryAgain')} onPress={() => offerQuery.refetch()} />;
  }
  if (!selectedPrice) return <PushButton label={t('pro.loadingPrices')} disabled />;

  const price = formatPlanPrice(selectedPrice);
  const { trial } = selectedPrice;
  return (
    <>
      <PushButton label={t(trial ? 'pro.startTrial' : 'pro.subscribe')} {...buttonProps} />
      <AppText variant="caption" color="mutedText" isCentered maxFontSizeMultiplier={1.5}>
        {trial
          ? t('pro.trialSummary', { price, period: formatTrialPeriod(trial) })
          : t('pro.priceSummary', { price })}
      </AppText>
    </>
  );
}
