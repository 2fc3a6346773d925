import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/contexts/services';
import { useEntitlementQuery } from '@/hooks/queries/proQueries';
import { joinDetails } from '@/i18n/format';
import { radii } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { BrandGradient } from '../ui/BrandGradient';
import { Icon } from '../ui/Icon';
import { LeafMark } from '../ui/LeafMark';
import { Touchable } from '../ui/Touchable';
import { describeRenewal } from './subscriptionText';

/** Leads a free reader to the paywall, and a subscriber to their plan. */
export function ProBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices().device;
  const { data: entitlement } = useEntitlementQuery();
  const summary = entitlement?.plan
    ? joinDetails(t(`pro.plans.${entitlement.plan}`), describeRenewal(entitlement, clock.now()))
    : t(entitlement?.hasUnconfirmedPurchase ? 'pro.unconfirmedTitle' : 'pro.tagline');
  return (
    <Touchable
      onPress={() => navigation.navigate(entitlement?.isPro ? 'Subscription' : 'Paywall')}
      style={styles.banner}
    >
      <BrandGradient />
      <View>
        <LeafMark size={22} />
      </View>
      <View style={styles.texts}>
        <AppText variant="button" color="onAccent">
          {t('pro.name')}
        </AppText>
        <AppText variant="caption" color="onAccent">
          {summary}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={17} color="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radii.medium,
    overflow: 'hidden',
  },
  texts: { flex: 1 },
});
