import { addDays, countDaysBetween, type LocalDate } from '../localDate';
import { type FirstWeekday, getWeekdayIndex, getYearPeriod } from './periods';

/** A year touches at most 54 weeks, which the calendar draws as two bands of 27 columns. */
export const CALENDAR_BANDS = [0, 1];
export const WEEKS_PER_BAND = 27;

export interface CalendarCell {
  band: number;
  column: number;
  /** The day's index in its week. */
  row: number;
}

/** Converts between the dates of `year`, their zero-based indexes and their calendar cells. */
export function createCalendarLayout(year: number, firstWeekday: FirstWeekday) {
  const { start, end } = getYearPeriod(year);
  const firstRow = getWeekdayIndex(start, firstWeekday);
  return {
    dayCount: countDaysBetween(start, end) + 1,
    getDate: (index: number) => addDays(start, index),
    getDateIndex: (date: LocalDate) => countDaysBetween(start, date),
    getCellIndex: ({ band, column, row }: CalendarCell) =>
      (band * WEEKS_PER_BAND + column) * 7 + row - firstRow,
    getCell(index: number): CalendarCell {
      const week = Math.floor((index + firstRow) / 7);
      return {
        band: Math.floor(week / WEEKS_PER_BAND),
        column: week % WEEKS_PER_BAND,
        row: (index + firstRow) % 7,
      };
    },
  };
}
