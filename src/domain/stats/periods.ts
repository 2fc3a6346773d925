import { addDays, getYear, type LocalDate } from '../localDate';
import { clamp } from '../numbers';

export const PERIOD_UNITS = ['week', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Both ends are inclusive. */
export interface Period {
  start: LocalDate;
  end: LocalDate;
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** Moves `date` by `count` units. A day that the target month lacks becomes its last day. */
export function addUnits(date: LocalDate, unit: PeriodUnit, count: number): LocalDate {
  if (unit === 'week') return addDays(date, 7 * count);
  const target = new Date(date);
  const dayOfMonth = target.getUTCDate();
  // Day 0 is the last day of the month before.
  target.setUTCMonth(target.getUTCMonth() + count * (unit === 'year' ? 12 : 1) + 1, 0);
  target.setUTCDate(Math.min(dayOfMonth, target.getUTCDate()));
  return target.toISOString().slice(0, 10);
}

/** Returns the week (Monday to Sunday), month or year that contains `date`. */
export function getPeriod(date: LocalDate, unit: PeriodUnit): Period {
  const start = {
    week: addDays(date, -getWeekdayIndex(date)),
    month: `${date.slice(0, 7)}-01`,
    year: `${date.slice(0, 4)}-01-01`,
  }[unit];
  return { start, end: addDays(addUnits(start, unit, 1), -1) };
}

export function getYearPeriod(year: number): Period {
  const digits = String(year).padStart(4, '0');
  return { start: `${digits}-01-01`, end: `${digits}-12-31` };
}

/** Lists `count` consecutive periods, oldest first, of which the last contains `lastDate`. */
export function listPeriods(lastDate: LocalDate, unit: PeriodUnit, count: number): Period[] {
  return Array.from({ length: count }, (_, index) =>
    getPeriod(addUnits(lastDate, unit, index + 1 - count), unit),
  );
}

const TREND_PERIOD_COUNT = 12;
const MIN_TREND_YEAR_COUNT = 5;
const MAX_TREND_YEAR_COUNT = 60;

/** Returns how many periods a trend chart shows, given the first year with any reading. */
export function countTrendPeriods(unit: PeriodUnit, firstYear: number, today: LocalDate): number {
  if (unit !== 'year') return TREND_PERIOD_COUNT;
  return clamp(getYear(today) - firstYear + 1, MIN_TREND_YEAR_COUNT, MAX_TREND_YEAR_COUNT);
}

/**
 * Returns what `period` is compared with: the whole previous period or, while `period` is
 * incomplete, the previous one up to the same day.
 */
export function getComparisonPeriod(period: Period, unit: PeriodUnit, today: LocalDate): Period {
  const previous = getPeriod(addDays(period.start, -1), unit);
  return period.end <= today ? previous : { ...previous, end: addUnits(today, unit, -1) };
}
