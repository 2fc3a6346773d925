import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Period, PeriodUnit } from '@/domain/stats/periods';
import type { Metric, Totals } from '@/domain/stats/totals';
import { formatPeriod, formatPeriodTick } from '@/i18n/statsLabels';
import { BarChart } from './BarChart';

interface PeriodChartProps {
  metric: Metric;
  unit: PeriodUnit;
  periods: (Period & Totals)[];
  selectedIndex: number | undefined;
  onSelect(index: number): void;
}

export function PeriodChart({ metric, unit, periods, ...props }: PeriodChartProps) {
  const { t } = useTranslation();
  const bars = useMemo(
    () =>
      periods.map((period) => ({ value: period[metric], tick: formatPeriodTick(period, unit) })),
    [periods, metric, unit],
  );
  return (
    <BarChart
      label={t(`stats.chartLabels.${unit}`, { metric: t(`stats.metrics.${metric}`) })}
      metric={metric}
      bars={bars}
      getBarName={(index) => (periods[index] ? formatPeriod(periods[index], unit) : '')}
      emptyMessage={t(`stats.emptyCharts.${metric}`)}
      {...props}
    />
  );
}
