import { keepPreviousData } from '@tanstack/react-query';
import { getYear } from '@/domain/localDate';
import type { PeriodUnit } from '@/domain/stats/periods';
import { useFirstWeekday } from '../useFirstWeekday';
import { useToday } from '../useToday';
import { useLocalQuery } from './useLocalQuery';
import { usePagedLocalQuery } from './usePagedLocalQuery';

export function useYearStatsQuery(year: number) {
  const today = useToday();
  return useLocalQuery(
    ['stats', 'year', year, today],
    ({ stats }) => stats.getYearStats(year, today),
    { placeholderData: keepPreviousData },
  );
}

export function useYearsQuery() {
  const currentYear = getYear(useToday());
  return useLocalQuery(['stats', 'years', currentYear], ({ stats }) =>
    stats.listYears(currentYear),
  );
}

export const INITIAL_TAG_COUNT = 5;

/** Loads one tag more than `tagCount`, which tells the caller whether others exist. */
export function useTagTotalsQuery(year: number | undefined, tagCount = INITIAL_TAG_COUNT) {
  const limit = tagCount + 1;
  return useLocalQuery(
    ['stats', 'tags', year, limit],
    ({ stats }) => stats.listTagTotals(year, limit),
    { placeholderData: keepPreviousData },
  );
}

export function useTrendQuery(unit: PeriodUnit) {
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  return useLocalQuery(
    ['stats', 'trend', unit, today, firstWeekday],
    ({ stats }) => stats.getTrend(unit, today, firstWeekday),
    { placeholderData: keepPreviousData },
  );
}

export function useFinishedCountQuery(year?: number, tag?: string) {
  return useLocalQuery(['stats', 'finishedCount', year, tag], ({ stats }) =>
    stats.countFinishedReads({ year, tag }),
  );
}

export function useFinishedReadsQuery(year?: number, tag?: string) {
  return usePagedLocalQuery(['stats', 'finishedReads', year, tag], ({ stats }, range) =>
    stats.listFinishedReads({ year, tag }, range),
  );
}

export function useShareContentQuery(year: number) {
  return useLocalQuery(['stats', 'share', year], ({ stats }) => stats.getShareContent(year), {
    placeholderData: keepPreviousData,
  });
}
