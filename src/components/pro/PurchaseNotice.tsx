import { t } from 'i18next';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '@/i18n/format';
import { Notice } from '../ui/Notice';
import type { PaywallState } from './usePaywall';

function getNoticeProps(paywall: PaywallState): ComponentProps<typeof Notice> | null {
  const { isUnconfirmed, isAwaitingApproval, isCancelled, purchaseError, offerQuery } = paywall;
  if (isUnconfirmed) {
    return {
      icon: 'cloud-offline-outline',
      title: t('pro.unconfirmedTitle'),
      message: t('errors.purchaseUnconfirmed'),
    };
  }
  if (offerQuery.error) {
    return {
      isError: true,
      title: t('pro.pricesFailed'),
      message: getErrorMessage(offerQuery.error),
    };
  }
  if (purchaseError) return { isError: true, message: getErrorMessage(purchaseError) };
  if (isCancelled) return { message: t('pro.cancelled') };
  if (!isAwaitingApproval) return null;
  return {
    icon: 'hourglass-outline',
    title: t('pro.pendingTitle'),
    message: t('pro.pendingMessage'),
  };
}

/** Explains, where there is a reason, why the reader does not have Pro yet. */
export function PurchaseNotice({ paywall, onShow }: { paywall: PaywallState; onShow(): void }) {
  const noticeProps = getNoticeProps(paywall);
  return (
    noticeProps && (
      <View onLayout={onShow}>
        <Notice {...noticeProps} />
      </View>
    )
  );
}
