import type { Plan } from '@hushleaf/contract/subscription';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import { getYearlySavingPercent, MONTHS_PER_YEAR } from '@/domain/pro/pricing';
import { playStepHaptic } from '@/hooks/haptics';
import { formatNumber, joinDetails } from '@/i18n/format';
import type { PlanPrice } from '@/platform/billing';
import { radii } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { SkeletonBlock } from '../ui/SkeletonBlock';
import { Touchable } from '../ui/Touchable';
import { formatTrialPeriod } from './subscriptionText';

const OPTION_HEIGHT = 68;

interface PlanPickerProps {
  /** Undefined while loading. */
  prices: PlanPrice[] | undefined;
  selectedPlan: Plan;
  onSelect(plan: Plan): void;
}

export function PlanPicker({ prices, selectedPlan, onSelect }: PlanPickerProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  function describePrice({ plan, trial, amount, currencyCode }: PlanPrice): string {
    if (trial) return t('pro.trialOffer', { period: formatTrialPeriod(trial) });
    if (plan === 'monthly') return t('pro.billedMonthly');
    const monthlyAmount = prices?.find((price) => price.plan === 'monthly')?.amount ?? 0;
    const percent = getYearlySavingPercent(monthlyAmount, amount);
    const price = formatNumber(amount / MONTHS_PER_YEAR, {
      style: 'currency',
      currency: currencyCode,
    });
    return joinDetails(
      t('pro.pricePerPeriod.monthly', { price }),
      percent > 0 && t('pro.saving', { percent }),
    );
  }

  if (!prices) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
        <SkeletonBlock height={OPTION_HEIGHT} />
        <SkeletonBlock height={OPTION_HEIGHT} />
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label={t('pro.plan')} style={styles.list}>
      {prices.map((price) => {
        const isSelected = price.plan === selectedPlan;
        return (
          <Touchable
            key={price.plan}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playStepHaptic();
              onSelect(price.plan);
            }}
            style={[
              styles.option,
              { backgroundColor: colors.cardBackground, borderColor: colors.border },
              isSelected && [styles.selectedOption, { borderColor: colors.accentFill }],
            ]}
          >
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              size={22}
              color={isSelected ? 'accentText' : 'mutedText'}
            />
            <View style={styles.content}>
              <View style={styles.texts}>
                <AppText variant="button">{t(`pro.plans.${price.plan}`)}</AppText>
                <AppText variant="caption" color="mutedText">
                  {describePrice(price)}
                </AppText>
              </View>
              <AppText variant="section">{price.displayPrice}</AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  option: {
    minHeight: OPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 13,
    borderRadius: radii.medium,
    borderWidth: 1,
  },
  selectedOption: { padding: 12, borderWidth: 2 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  texts: { flexGrow: 1, maxWidth: '100%' },
});
