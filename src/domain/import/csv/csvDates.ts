import type { LocalDate } from '../../localDate';
import { forEachInSteps, type Steps } from '../../steps';
import { createDate, expandYear, getMonthNumber } from '../calendar';
import type { CsvRow } from './csvTable';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateRange {
  start: LocalDate | null;
  end: LocalDate | null;
}

const MAX_DATE_LENGTH = 80;
const TIME_PATTERN =
  /(?:T|,? (?:at )?)\d{1,2}:\d\d[\d:.]*(?: ?[ap]\.?m\.?)?(?: ?(?:Z|UTC|GMT))?(?: ?[+-]\d\d:?\d\d)?$/i;
const YEAR_FIRST_PATTERN = /^(\d{4})(?:[/.年-] ?(\d\d?)(?:[/.月-] ?(\d\d?))?)?[.月日]?$/;
const COMPACT_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const YEAR_LAST_PATTERN = /^(\d\d?)[/.-] ?(\d\d?)[/.-] ?(\d\d|\d{4})$/;
/** "17-Mar-24", "Sunday, 17 March 2024", "17 de marzo de 2024"; without a day, "Mar-24". */
const DAY_BEFORE_NAME_PATTERN =
  /^(?:(?:[^\d\s]+ )?(\d\d?)(?:st|nd|rd|th)?[ ./-]*(?:de )?)?(\p{L}+)[ .,/-]*(?:de )?(\d\d|\d{4})$/iu;
const DAY_AFTER_NAME_PATTERN =
  /^(?:[^\d\s]+ )?(\p{L}+)[ ./-]+(\d\d?)(?:st|nd|rd|th)?[ ,/-]+(\d\d|\d{4})$/iu;

function removeTime(text: string): string {
  if (text.length > MAX_DATE_LENGTH) return '';
  return text.length <= 10 ? text : text.replace(/\s+/g, ' ').replace(TIME_PATTERN, '');
}

/** Parses a date as the sites and spreadsheets write it. A year or a month gives its first day. */
export function parseDate(cell: string, order: DateOrder): LocalDate | null {
  const text = removeTime(cell);
  if (!text) return null;
  let match = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (match) return createDate(Number(match[1]), Number(match[2] ?? 1), Number(match[3] ?? 1));
  if ((match = YEAR_LAST_PATTERN.exec(text))) {
    const [, first, second, year = ''] = match;
    const [month, day] = order === 'monthFirst' ? [first, second] : [second, first];
    return createDate(expandYear(year), Number(month), Number(day));
  }
  if ((match = DAY_AFTER_NAME_PATTERN.exec(text))) {
    const [, name = '', day, year = ''] = match;
    return createDate(expandYear(year), getMonthNumber(name), Number(day));
  }
  const [, day = '1', name = '', year = ''] = DAY_BEFORE_NAME_PATTERN.exec(text) ?? [];
  return createDate(expandYear(year), getMonthNumber(name), Number(day));
}

/** A single date is the end of its range. One side of a range may be empty. */
function parseDateRange(text: string, order: DateOrder): DateRange | null {
  if (text.length > 2 * MAX_DATE_LENGTH) return null;
  const date = parseDate(text, order);
  if (date) return { start: null, end: date };
  // The dates may contain hyphens too, so the separator nearest the middle is tried first.
  const getDistance = (index: number) => Math.abs(index - text.length / 2);
  const separatorIndexes = Array.from(text.matchAll(/[-–]/g), (match) => match.index).sort(
    (left, right) => getDistance(left) - getDistance(right),
  );
  for (const index of separatorIndexes) {
    const startText = text.slice(0, index).trim();
    const endText = text.slice(index + 1).trim();
    const start = parseDate(startText, order);
    const end = parseDate(endText, order);
    if ((start || end) && (start || !startText) && (end || !endText)) return { start, end };
  }
  return null;
}

/** Parses StoryGraph's comma-separated Dates Read. An item that cannot be read gives null. */
export function parseDateRanges(cell: string, order: DateOrder): (DateRange | null)[] {
  // The comma of "March 17, 2024" does not separate items.
  const items = parseDate(cell, order)
    ? [cell]
    : cell.replace(/(\p{L}\.? \d\d?),(?= ?\d{4})/gu, '$1 ').split(',');
  return items
    .map((item) => item.trim())
    .filter(Boolean)
    .map((item) => parseDateRange(item, order));
}

/** Returns the order of the file's year-last dates, or one such date if the reader must choose. */
export function* detectDateOrder(
  rows: CsvRow[],
): Steps<{ order: DateOrder } | { ambiguousDate: string }> {
  const provenOrders = new Set<DateOrder>();
  let ambiguousDate: string | undefined;
  let provenDate: string | undefined;
  yield* forEachInSteps(rows, ({ cells: { dateRead, dateAdded, datesRead } }) => {
    for (const cell of [dateRead, dateAdded, datesRead, ...datesRead.split(/[,–-]/)]) {
      const [date, first, second] = YEAR_LAST_PATTERN.exec(removeTime(cell.trim())) ?? [];
      if (!date || Number(first) === Number(second)) continue;
      const [order, otherOrder] = DATE_ORDERS.filter((candidate) => parseDate(date, candidate));
      if (otherOrder) ambiguousDate ??= date;
      else if (order) {
        provenOrders.add(order);
        provenDate = date;
      }
    }
  });
  const [order = 'dayFirst'] = provenOrders;
  const example = ambiguousDate ?? provenDate;
  return example && provenOrders.size !== 1 ? { ambiguousDate: example } : { order };
}
