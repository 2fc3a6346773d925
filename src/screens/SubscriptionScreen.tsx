import { useTranslation } from 'react-i18next';
import { CurrentPlanCard } from '@/components/pro/CurrentPlanCard';
import { ProFeatureList } from '@/components/pro/ProFeatureList';
import { SubscriptionTermsSheet } from '@/components/pro/SubscriptionTermsSheet';
import { SwitchPlanRow } from '@/components/pro/SwitchPlanRow';
import { useRestorePurchases } from '@/components/pro/useRestorePurchases';
import { MessageView } from '@/components/ui/MessageView';
import { PushButton } from '@/components/ui/PushButton';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { useServices } from '@/contexts/services';
import { useOpenSheet } from '@/contexts/sheets';
import { useEntitlementQuery } from '@/hooks/queries/proQueries';
import { useAction } from '@/hooks/useAction';
import { useLifecycleEvent } from '@/hooks/useLifecycleEvent';
import type { ScreenProps } from '@/navigation/routes';

export function SubscriptionScreen({ navigation }: ScreenProps<'Subscription'>) {
  const { t } = useTranslation();
  const { pro } = useServices();
  const openSheet = useOpenSheet();
  const entitlementQuery = useEntitlementQuery();
  const restore = useRestorePurchases();
  const manage = useAction(pro.manageSubscription);

  // On Android, subscriptions are managed in another app, so a return from it can bring a change.
  useLifecycleEvent((state) => {
    if (state === 'foreground') void pro.refreshEntitlement({ isForced: true });
  });

  return (
    <Screen title={t('pro.subscription.title')}>
      <QueryView query={entitlementQuery}>
        {(status) =>
          status.plan ? (
            <>
              <CurrentPlanCard plan={status.plan} status={status} />
              <RowGroup>
                <SwitchPlanRow plan={status.plan} renewalPlan={status.renewalPlan} />
                <Row
                  icon="card-outline"
                  label={t('pro.subscription.manage')}
                  description={t(
                    `pro.subscription.${status.renewalPlan ? 'manageHint' : 'resumeHint'}`,
                  )}
                  onPress={manage.run}
                />
                <Row icon="refresh-outline" label={restore.label} onPress={restore.run} />
                <Row
                  icon="document-text-outline"
                  label={t('pro.terms.title')}
                  onPress={() => openSheet(<SubscriptionTermsSheet />)}
                />
              </RowGroup>
              <ProFeatureList title={t('pro.subscription.included')} />
            </>
          ) : (
            <MessageView
              icon="leaf-outline"
              title={t('pro.subscription.freeTitle')}
              message={t('pro.subscription.freeMessage')}
            >
              <PushButton
                label={t('pro.subscription.seePlans')}
                onPress={() => navigation.navigate('Paywall')}
              />
              <TextButton label={restore.label} onPress={restore.run} />
            </MessageView>
          )
        }
      </QueryView>
    </Screen>
  );
}
