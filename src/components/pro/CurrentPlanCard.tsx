import type { Plan, SubscriptionStatus } from '@hushleaf/contract/subscription';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/contexts/services';
import { useAppTheme } from '@/contexts/theme';
import { radii } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { BrandGradient } from '../ui/BrandGradient';
import { LeafMark } from '../ui/LeafMark';
import { describeRenewal } from './subscriptionText';

export function CurrentPlanCard({ plan, status }: { plan: Plan; status: SubscriptionStatus }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { clock } = useServices().device;
  const state = status.renewalPlan === null ? 'cancelled' : status.isTrial ? 'trial' : 'active';
  return (
    <BrandGradient style={styles.card}>
      <View style={styles.header}>
        <LeafMark size={22} />
        <AppText variant="button" color="onAccent" style={styles.name}>
          {t('pro.name')}
        </AppText>
        <View style={[styles.badge, { backgroundColor: colors.onAccent }]}>
          <AppText variant="captionStrong" color="accentSolid">
            {t(`pro.subscription.states.${state}`)}
          </AppText>
        </View>
      </View>
      <AppText role="heading" variant="title" color="onAccent">
        {t(`pro.subscription.planNames.${plan}`)}
      </AppText>
      <AppText color="onAccent">{describeRenewal(status, clock.now())}</AppText>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: 18, borderRadius: radii.medium },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    marginBottom: 32,
  },
  name: { flexGrow: 1 },
  badge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: radii.full },
});
