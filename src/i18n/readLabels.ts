import { t } from 'i18next';
import { getYear, MINUTE_MS } from '@/domain/localDate';
import { getEndDate, type Read } from '@/domain/reads/read';
import {
  findResumableRead,
  getReadNumber,
  type ReadHistory,
  type ReadSummary,
} from '@/domain/reads/readHistory';
import type { Edition } from '@/domain/reads/readValidation';
import type { reads } from './en/reads';
import { formatDate, formatMinutes, joinDetails } from './format';

/** Returns "First read", "Second read" and so on. `readNumber` starts at 1. */
export function getReadOrdinalLabel(readNumber: number): string {
  return (
    t('reads.ordinals', { returnObjects: true })[readNumber - 1] ??
    t('reads.numberedRead', { count: readNumber, ordinal: true })
  );
}

export function getReadTitle(history: ReadHistory, read: Read): string {
  return read.status === 'abandoned'
    ? t('reads.statuses.abandoned')
    : getReadOrdinalLabel(getReadNumber(history, read.id));
}

/** Returns the label of the action that moves a book to Reading. */
export function getStartReadingLabel(history: ReadHistory): string {
  if (findResumableRead(history)) return t('reads.book.resumeReading');
  return t(history.book.finishedReadCount > 0 ? 'reads.book.readAgain' : 'reads.book.startReading');
}

export function formatEditionLength({ format, length }: Edition): string | null {
  if (length === null) return null;
  return format === 'audio' ? formatMinutes(length) : t('common.pageCount', { count: length });
}

export function formatReadDates(read: Read): string {
  const { startedAt, status } = read;
  const endedAt = getEndDate(read);
  if (read.readEarlier) return t('reads.readEarlier');
  if (endedAt === null) {
    if (startedAt === null)
      return t(status === 'active' ? 'reads.statuses.active' : 'reads.noDates');
    const date = formatDate(startedAt);
    return t(status === 'active' ? 'reads.readingSince' : 'reads.startedDate', { date });
  }
  const end = formatDate(endedAt);
  if (startedAt === null || startedAt === endedAt) {
    return t(status === 'finished' ? 'reads.finishedDate' : 'reads.stoppedDate', { date: end });
  }
  const isSameYear = getYear(startedAt) === getYear(endedAt);
  const start = formatDate(startedAt, isSameYear ? { day: 'numeric', month: 'short' } : undefined);
  return t('common.dateRange', { start, end });
}

/** Returns the format, length, time read and session count. */
export function formatReadTotals(read: ReadSummary): string {
  const { readMs, sessionCount: count } = read.activity;
  const time = readMs >= MINUTE_MS && formatMinutes(readMs / MINUTE_MS);
  return joinDetails(
    t(`common.formats.${read.format}`),
    // Two durations in a row would be ambiguous.
    !(time && read.format === 'audio') && formatEditionLength(read),
    count === 0 && time && t('reads.timeListened', { time }),
    count > 0 &&
      (time ? t('reads.timeInSessions', { time, count }) : t('reads.counts.sessions', { count })),
  );
}

type PluralBase<Key> = Key extends `${infer Base}_${string}` ? Base : Key;
type RecordKind = PluralBase<keyof typeof reads.counts>;

/** Returns a list such as "2 reads, 5 sessions and 1 note". It omits kinds with a count of 0. */
export function formatRecordCounts(counts: Partial<Record<RecordKind, number>>): string {
  const items = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`reads.counts.${kind as RecordKind}`, { count }));
  const lastItem = items.pop() ?? '';
  return items.length > 0 ? t('reads.listEnd', { items: items.join(', '), lastItem }) : lastItem;
}
