import { BOOK_FORMATS, getMaxLength } from '../books/book';
import { createDate } from '../import/calendar';
import type { ImportedRead } from '../import/importedBook';
import { isValidRating, toStars } from '../rating';
import { getEndDate, type Read, READ_STATUSES } from '../reads/read';

/** The export's own column. Its presence marks a file as written by Hushleaf. */
export const READ_HISTORY_COLUMN = 'Hushleaf Reads';

const READ_PATTERN =
  /^(\w+)(?: ([\d-]+))?(?:, started ([\d-]+))?(?:, rated ([\d.]+))?, (\w+)(?:, ([1-9]\d*) (?:pages|minutes))?$/;

/** Example: `finished 2024-02-20, started 2024-01-28, rated 4.5, print, 480 pages | active, audio` */
export function formatReadHistory(reads: Read[]): string {
  const formatRead = (read: Read) =>
    [
      `${read.status} ${getEndDate(read) ?? ''}`.trim(),
      read.startedAt && `started ${read.startedAt}`,
      read.rating && `rated ${toStars(read.rating)}`,
      read.format,
      read.length && `${read.length} ${read.format === 'audio' ? 'minutes' : 'pages'}`,
    ]
      .filter(Boolean)
      .join(', ');
  return reads.map(formatRead).join(' | ');
}

function isAbsentOrDate(text: string | null): boolean {
  if (text === null) return true;
  const [year = 0, month = 0, day = 0] = text.split('-').map(Number);
  return createDate(year, month, day) === text;
}

function parseRead(text: string): ImportedRead | null {
  const [, statusName, endedAt = null, startedAt = null, stars, formatName, lengthText] =
    READ_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  const status = READ_STATUSES.find((name) => name === statusName);
  const format = BOOK_FORMATS.find((name) => name === formatName);
  if (!status || !format) return null;
  const rating = stars ? Number(stars) * 2 : null;
  const length = lengthText ? Number(lengthText) : null;
  const isValid =
    isAbsentOrDate(startedAt) &&
    isAbsentOrDate(endedAt) &&
    !(startedAt && endedAt && startedAt > endedAt) &&
    (rating === null || isValidRating(rating)) &&
    (length ?? 0) <= getMaxLength(format);
  return isValid ? { status, startedAt, endedAt, rating, format, length } : null;
}

/** Inverts `formatReadHistory`. An item that cannot be read gives null. */
export function parseReadHistory(text: string): (ImportedRead | null)[] {
  return text ? text.split('|').map(parseRead) : [];
}
