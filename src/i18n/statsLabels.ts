import { t } from 'i18next';
import { HOUR_MS, type LocalDate, MINUTE_MS } from '@/domain/localDate';
import type { Period, PeriodUnit } from '@/domain/stats/periods';
import type { Metric } from '@/domain/stats/totals';
import { formatDate, formatMinutes, formatNumber } from './format';

function formatDuration(durationMs: number): string {
  const isUnderMinute = durationMs > 0 && durationMs < MINUTE_MS;
  return isUnderMinute ? t('stats.underMinute') : formatMinutes(durationMs / MINUTE_MS);
}

/** Formats a total with its unit: "1,040 pages", "2 h 5 min" or "3 books". */
export function formatMetric(metric: Metric, value: number): string {
  if (metric === 'readMs') return formatDuration(value);
  return t(metric === 'pageCount' ? 'common.pageCount' : 'common.bookCount', { count: value });
}

/** Formats a total for a tile or an axis: "1,040", "45 min", "2.5 h" or "164 h". */
export function formatShortMetric(metric: Metric, value: number): string {
  if (metric !== 'readMs') return formatNumber(value);
  if (value < HOUR_MS) return formatDuration(value);
  const stepsPerHour = value < 10 * HOUR_MS ? 10 : 1;
  return t('common.hours', { hours: Math.floor((value * stepsPerHour) / HOUR_MS) / stepsPerHour });
}

const formatDayAndMonth = (date: LocalDate) => formatDate(date, { day: 'numeric', month: 'short' });

export function formatPeriod({ start, end }: Period, unit: PeriodUnit): string {
  if (unit === 'year') return start.slice(0, 4);
  if (unit === 'month')
    return formatDate(start, { month: 'long', year: 'numeric', calendar: 'gregory' });
  return t('common.dateRange', {
    start: formatDayAndMonth(start),
    end: formatDayAndMonth(end),
  });
}

export function formatMonth(date: LocalDate, month: 'narrow' | 'short'): string {
  return formatDate(date, { month, calendar: 'gregory' });
}

export function formatPeriodTick(period: Period, unit: PeriodUnit): string {
  if (unit === 'year') return formatPeriod(period, unit);
  return unit === 'month' ? formatMonth(period.start, 'narrow') : formatDayAndMonth(period.start);
}
