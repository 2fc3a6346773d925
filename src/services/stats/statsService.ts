import { toByteArray } from 'base64-js';
import { hasProAccess } from '@/db/repositories/entitlementRepository';
import { deleteGoal, listGoalYears, upsertGoal } from '@/db/repositories/goalRepository';
import { getYearProgress } from '@/db/repositories/readRepository';
import {
  countFinishedReads,
  countRatings,
  type FinishedReadFilter,
  listDayTotals,
  listFinishedReads,
  listPeriodTotals,
  listReadingYears,
  listTagTotals,
} from '@/db/repositories/statsRepository';
import { getCurrentStreak } from '@/db/repositories/streakRepository';
import { AppError } from '@/domain/appError';
import { getYear, type LocalDate } from '@/domain/localDate';
import type { PageRange } from '@/domain/pageRange';
import { MAX_SHARED_BOOKS, type ShareContent, type ShareLayout } from '@/domain/share/shareImage';
import { type Goal, isValidTarget, MAX_GOAL_BOOKS } from '@/domain/stats/goal';
import {
  type FirstWeekday,
  getComparisonPeriod,
  getPeriod,
  getYearPeriod,
  listPeriods,
  listTrendPeriods,
  type PeriodUnit,
} from '@/domain/stats/periods';
import { CACHE_DIRECTORY } from '@/platform/files';
import type { Dependencies } from '../serviceContext';

export function createStatsService({
  analytics,
  database,
  files,
  sharing,
}: Dependencies<'analytics' | 'database' | 'files' | 'sharing'>) {
  return {
    getYearStats: (year: number, today: LocalDate) =>
      database.read(async (executor) => {
        const period = getYearPeriod(year);
        const isJanuary = today.startsWith(`${year}-01`);
        return {
          year,
          ...(await getYearProgress(executor, year)),
          streak: await getCurrentStreak(executor, today),
          months: await listPeriodTotals(executor, listPeriods(period.start, 'month', 12)),
          days: await listDayTotals(executor, period),
          ratingCounts: await countRatings(executor, year),
          /** The previous year's total while `today` is in January of `year`, otherwise 0. */
          reviewBookCount: isJanuary ? await countFinishedReads(executor, { year: year - 1 }) : 0,
        };
      }),

    /** Lists `currentYear` and every year with reading or a goal, newest first. */
    listYears: (currentYear: number) =>
      database.read(async (executor) => {
        const years = [...(await listReadingYears(executor)), ...(await listGoalYears(executor))];
        return [...new Set([currentYear, ...years])].sort((left, right) => right - left);
      }),

    listTagTotals: (year: number | undefined, limit: number) =>
      database.read((executor) => listTagTotals(executor, { year }, limit)),

    countFinishedReads: (filter: FinishedReadFilter) =>
      database.read((executor) => countFinishedReads(executor, filter)),

    listFinishedReads: (filter: FinishedReadFilter, range: PageRange) =>
      database.read((executor) => listFinishedReads(executor, filter, range)),

    /** `comparisons[index]` is the baseline of `periods[index]`. Returns null without Pro. */
    getTrend: (unit: PeriodUnit, today: LocalDate, firstWeekday: FirstWeekday) =>
      database.read(async (executor) => {
        if (!(await hasProAccess(executor))) return null;
        const [firstYear = getYear(today)] = await listReadingYears(executor);
        const periods = listTrendPeriods(getPeriod(today, unit, firstWeekday), unit, firstYear);
        const comparisons = periods.map((period) => getComparisonPeriod(period, unit, today));
        return {
          unit,
          periods: await listPeriodTotals(executor, periods),
          comparisons: await listPeriodTotals(executor, comparisons),
        };
      }),

    /** @throws AppError `goalOutOfRange` */
    async setGoal(goal: Goal): Promise<void> {
      if (!isValidTarget(goal.targetBooks))
        throw new AppError('goalOutOfRange', { max: MAX_GOAL_BOOKS });
      await database.write((executor) => upsertGoal(executor, goal));
      analytics.trackEvent({ name: 'goalSet' });
    },

    removeGoal: (year: number) => database.write((executor) => deleteGoal(executor, year)),

    getShareContent: (year: number) =>
      database.read(async (executor): Promise<ShareContent> => {
        const range = { offset: 0, limit: MAX_SHARED_BOOKS };
        const latestReads = await listFinishedReads(executor, { year }, range);
        const [totals] = await listPeriodTotals(executor, [getYearPeriod(year)]);
        return {
          year,
          finishedCount: totals?.finishedCount ?? 0,
          pageCount: totals?.pageCount ?? 0,
          books: latestReads.map((read) => read.book).reverse(),
        };
      }),

    async shareImage(year: number, layout: ShareLayout, pngBase64: string): Promise<void> {
      const path = `${CACHE_DIRECTORY}/hushleaf-${year}-${layout}.png`;
      await files.writeBytes(path, toByteArray(pngBase64));
      await sharing.shareFile(path, 'image/png');
      analytics.trackEvent({ name: 'imageShared', layout });
    },
  };
}

type StatsService = ReturnType<typeof createStatsService>;
export type YearStats = Awaited<ReturnType<StatsService['getYearStats']>>;
export type Trend = NonNullable<Awaited<ReturnType<StatsService['getTrend']>>>;
