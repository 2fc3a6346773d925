import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Metric, METRICS } from '@/domain/stats/totals';
import type { YearStats } from '@/services/stats/statsService';
import { Card } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';
import { PeriodChart } from './PeriodChart';

export function MonthlyCard({ months }: Pick<YearStats, 'months'>) {
  const { t } = useTranslation();
  const [metric, setMetric] = useState<Metric>('pageCount');
  const [selectedIndex, setSelectedIndex] = useState<number>();
  return (
    <Card style={styles.card}>
      <SegmentedControl<Metric>
        label={t('stats.metric')}
        options={METRICS}
        value={metric}
        getOptionLabel={(option) => t(`stats.metrics.${option}`)}
        onChange={setMetric}
      />
      <PeriodChart
        metric={metric}
        unit="month"
        periods={months}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
});
