import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { computeChange, type Metric, METRICS } from '@/domain/stats/totals';
import { formatNumber } from '@/i18n/format';
import { formatMetric, formatPeriod } from '@/i18n/statsLabels';
import type { Trend } from '@/services/stats/statsService';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { RoundButton } from '../ui/RoundButton';
import { ChartCard } from './ChartCard';
import { PeriodChart } from './PeriodChart';

const DIRECTION_ICONS = { up: 'trending-up', down: 'trending-down', unchanged: 'remove' } as const;

function ChangeLabel({
  metric,
  value,
  baseline,
}: {
  metric: Metric;
  value: number;
  baseline: number;
}) {
  const { t } = useTranslation();
  const { direction, difference, fraction } = computeChange(metric, value, baseline);
  const color = direction === 'up' ? 'successText' : 'mutedText';
  const amount =
    fraction === null
      ? formatMetric(metric, difference)
      : formatNumber(fraction, { style: 'percent' });
  return (
    <View style={styles.change}>
      <Icon name={DIRECTION_ICONS[direction]} size={16} color={color} />
      <AppText variant="captionStrong" color={color}>
        {t(`stats.trends.${direction}`, { amount })}
      </AppText>
    </View>
  );
}

/** One chart per metric. They share the selected period, which starts as the current one. */
export function TrendCharts({ unit, periods, comparisons }: Trend) {
  const { t } = useTranslation();
  const lastIndex = periods.length - 1;
  const [chosenIndex, setChosenIndex] = useState(lastIndex);
  const index = Math.min(chosenIndex, lastIndex);
  const isCurrent = index === lastIndex;
  const period = periods[index];
  const comparison = comparisons[index];
  if (!period || !comparison) return null;

  return (
    <>
      <View style={styles.stepper}>
        <RoundButton
          icon="arrow-back"
          label={t('stats.trends.previousPeriod')}
          disabled={index === 0}
          onPress={() => setChosenIndex(index - 1)}
        />
        <AppText aria-live="polite" variant="section" isCentered style={styles.periodName}>
          {isCurrent ? t(`stats.trends.current.${unit}`) : formatPeriod(period, unit)}
        </AppText>
        <RoundButton
          icon="arrow-forward"
          label={t('stats.trends.nextPeriod')}
          disabled={isCurrent}
          onPress={() => setChosenIndex(index + 1)}
        />
      </View>
      {METRICS.map((metric) => {
        const hasData = [comparison, ...periods].some((totals) => totals[metric] > 0);
        return (
          <ChartCard
            key={metric}
            title={t(`stats.metrics.${metric}`)}
            accessory={
              hasData && (
                <ChangeLabel metric={metric} value={period[metric]} baseline={comparison[metric]} />
              )
            }
          >
            {hasData && (
              <>
                <AppText variant="heading">{formatMetric(metric, period[metric])}</AppText>
                <AppText variant="caption" color="mutedText" style={styles.comparison}>
                  {t(`stats.trends.${isCurrent ? 'comparedToDate' : 'compared'}.${unit}`, {
                    value: formatMetric(metric, comparison[metric]),
                  })}
                </AppText>
              </>
            )}
            <PeriodChart
              metric={metric}
              unit={unit}
              periods={periods}
              selectedIndex={index}
              onSelect={setChosenIndex}
            />
          </ChartCard>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  periodName: { flex: 1 },
  comparison: { marginBottom: 6 },
});
