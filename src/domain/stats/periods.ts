import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { addDays, getYear, type LocalDate } from '../localDate';
import { clamp } from '../numbers';

dayjs.extend(utc);

export const PERIOD_UNITS = ['week', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Both ends are inclusive. */
export interface Period {
  start: LocalDate;
  end: LocalDate;
}

/** The day on which a week starts: 0 for Sunday to 6 for Saturday. */
export type FirstWeekday = number;

const formatIsoDate = (day: Dayjs): LocalDate => day.format('YYYY-MM-DD');

/** Returns the index of `date` in its week, from 0 to 6. */
export function getWeekdayIndex(date: LocalDate, firstWeekday: FirstWeekday): number {
  return (dayjs.utc(date).day() - firstWeekday + 7) % 7;
}

/** Moves `date` by `count` units. A day that the target month lacks becomes its last day. */
export function addUnits(date: LocalDate, unit: PeriodUnit, count: number): LocalDate {
  return formatIsoDate(dayjs.utc(date).add(count, unit));
}

function createPeriod(start: LocalDate, unit: PeriodUnit): Period {
  return { start, end: addDays(addUnits(start, unit, 1), -1) };
}

/** Returns the week, month or year that contains `date`. */
export function getPeriod(date: LocalDate, unit: PeriodUnit, firstWeekday: FirstWeekday): Period {
  const start =
    unit === 'week'
      ? addDays(date, -getWeekdayIndex(date, firstWeekday))
      : formatIsoDate(dayjs.utc(date).startOf(unit));
  return createPeriod(start, unit);
}

export function getYearPeriod(year: number): Period {
  const digits = String(year).padStart(4, '0');
  return { start: `${digits}-01-01`, end: `${digits}-12-31` };
}

/** Lists `count` consecutive periods, of which the first begins on `start`. */
export function listPeriods(start: LocalDate, unit: PeriodUnit, count: number): Period[] {
  return Array.from({ length: count }, (_, index) =>
    createPeriod(addUnits(start, unit, index), unit),
  );
}

const TREND_PERIOD_COUNT = 12;
const MIN_TREND_YEAR_COUNT = 5;
const MAX_TREND_YEAR_COUNT = 60;

/** Lists the periods of a trend chart, ending with `current`. `firstYear` is the first with any reading. */
export function listTrendPeriods(current: Period, unit: PeriodUnit, firstYear: number): Period[] {
  const count =
    unit === 'year'
      ? clamp(getYear(current.start) - firstYear + 1, MIN_TREND_YEAR_COUNT, MAX_TREND_YEAR_COUNT)
      : TREND_PERIOD_COUNT;
  return listPeriods(addUnits(current.start, unit, 1 - count), unit, count);
}

/**
 * Returns what `period` is compared with: the whole previous period or, while `period` is
 * incomplete, the previous one up to the same day.
 */
export function getComparisonPeriod(period: Period, unit: PeriodUnit, today: LocalDate): Period {
  const previous = createPeriod(addUnits(period.start, unit, -1), unit);
  return period.end <= today ? previous : { ...previous, end: addUnits(today, unit, -1) };
}
