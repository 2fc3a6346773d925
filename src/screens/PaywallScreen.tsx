import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { PaywallHero } from '@/components/pro/PaywallHero';
import { PaywallLinks } from '@/components/pro/PaywallLinks';
import { PlanPicker } from '@/components/pro/PlanPicker';
import { ProFeatureList } from '@/components/pro/ProFeatureList';
import { PurchaseButton } from '@/components/pro/PurchaseButton';
import { PurchaseNotice } from '@/components/pro/PurchaseNotice';
import { usePaywall } from '@/components/pro/usePaywall';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/contexts/services';
import { AppThemeProvider } from '@/contexts/theme';
import { playSuccessHaptic } from '@/hooks/haptics';
import { useEntitlementQuery } from '@/hooks/queries/proQueries';
import { showToast } from '@/hooks/toasts';
import type { ScreenProps } from '@/navigation/routes';
import { paywallGradient } from '@/theme/proColors';

/** Below this height the plans come before the features, so that they show without scrolling. */
const MIN_REGULAR_HEIGHT = 780;

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const { analytics } = useServices();
  const paywall = usePaywall();
  const isPro = useEntitlementQuery().data?.isPro;
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const { fontScale } = useWindowDimensions();
  const isCompact = useSafeAreaFrame().height / fontScale < MIN_REGULAR_HEIGHT;
  const scrollRef = useRef<ScrollView>(null);
  const wasFreeRef = useRef(false);

  useEffect(() => analytics.trackEvent({ name: 'paywallViewed' }), [analytics]);

  // Pro can also arrive from a restore, an approval or a retry, so the entitlement closes the screen.
  useEffect(() => {
    if (isPro === false) wasFreeRef.current = true;
    if (!isPro || !isFocused) return;
    if (!wasFreeRef.current) return navigation.replace('Subscription');
    playSuccessHaptic();
    showToast(t('pro.welcome'));
    navigation.goBack();
  }, [isPro, isFocused, navigation, t]);

  return (
    <AppThemeProvider appearance="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen
        title={t('pro.name')}
        exit="close"
        titleRevealOffset={isCompact ? 48 : 96}
        scrollRef={scrollRef}
        background={<LinearGradient colors={paywallGradient} style={styles.gradient} />}
        footer={
          <>
            <PurchaseButton paywall={paywall} />
            {!isCompact && <PaywallLinks />}
          </>
        }
      >
        <PaywallHero isCompact={isCompact} />
        <PurchaseNotice
          paywall={paywall}
          onShow={() => scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced })}
        />
        {!isCompact && <ProFeatureList />}
        {!paywall.offerQuery.error && !paywall.isUnconfirmed && (
          <PlanPicker
            prices={paywall.offerQuery.data?.prices}
            selectedPlan={paywall.selectedPlan}
            onSelect={paywall.selectPlan}
          />
        )}
        {isCompact && <ProFeatureList />}
        {isCompact && <PaywallLinks />}
      </Screen>
    </AppThemeProvider>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: '45%' },
});
