import { AppError } from '../appError';
import { type BookRecord, getBookLength } from '../books/book';
import type { LocalDate } from '../localDate';
import type { Rating } from '../rating';
import type { NewReadContext } from './createInitialRead';
import { createRead, type Read } from './read';
import {
  getNextSequence,
  hasSameUnit,
  type HistoryChange,
  type ReadHistory,
  type ReadSummary,
  toRead,
} from './readHistory';
import {
  assertNoActiveSession,
  type Edition,
  validateEdition,
  validateRating,
  validateRead,
} from './readValidation';

/** What the reader enters for a past read or an edited one. */
export interface ReadDetails extends Edition, Pick<Read, 'status' | 'startedAt' | 'rating'> {
  /** The finish or abandonment date. A finished read without one was "Read earlier". */
  endedAt: LocalDate | null;
}

type BookEdition = Pick<BookRecord, 'format' | 'pageCount' | 'audioMinutes'>;

/** Returns the book fields that hold a read's `format` and `length`. */
export function toBookEdition({ format, length }: Edition): Partial<BookEdition> {
  return format === 'audio' ? { format, audioMinutes: length } : { format, pageCount: length };
}

/** Like `toBookEdition`, but an unknown `length` leaves the book's length as it is. */
export function toKnownBookEdition({ format, length }: Edition): Partial<BookEdition> {
  return length === null ? { format } : toBookEdition({ format, length });
}

/** @throws AppError `readNotFound` */
export function getReadSummary({ reads }: ReadHistory, readId: string): ReadSummary {
  const read = reads.find(({ id }) => id === readId);
  if (!read) throw new AppError('readNotFound', { readId });
  return read;
}

export function createNextRead(
  history: ReadHistory,
  { id, today }: NewReadContext,
  fields: Edition & Pick<Read, 'status'> & Partial<Read>,
): Read {
  const sequence = getNextSequence(history);
  return validateRead(createRead({ ...fields, id, bookId: history.book.id, sequence }), today);
}

function toReadFields({ status, startedAt, endedAt, rating, format, length }: ReadDetails) {
  return {
    status,
    startedAt,
    finishedAt: status === 'finished' ? endedAt : null,
    abandonedAt: status === 'abandoned' ? endedAt : null,
    readEarlier: status === 'finished' && endedAt === null,
    rating,
    format,
    length,
  };
}

/** Returns the shelf change that follows when `read` is deleted or stops being finished. */
export function getShelfChangeWithout(
  { book, reads }: ReadHistory,
  read: Read,
): HistoryChange['book'] {
  const hasFinishedRead = reads.some(({ id, status }) => id !== read.id && status === 'finished');
  if (read.status === 'active') return { shelf: hasFinishedRead ? 'finished' : 'toRead' };
  return book.shelf === 'finished' && !hasFinishedRead ? { shelf: 'toRead' } : {};
}

/** The book stays on its shelf. */
export function planPastRead(
  history: ReadHistory,
  details: ReadDetails,
  context: NewReadContext,
): HistoryChange {
  if (details.status === 'active') throw new AppError('shelfMoveUnavailable', { status: 'active' });
  return { book: {}, savedReads: [createNextRead(history, context, toReadFields(details))] };
}

/** Only a shelf move can make a read active or close the active one. */
export function planReadEdit(
  history: ReadHistory,
  readId: string,
  details: ReadDetails,
  today: LocalDate,
): HistoryChange {
  const storedRead = getReadSummary(history, readId);
  const { status } = details;
  if ((status === 'active') !== (storedRead.status === 'active')) {
    throw new AppError('shelfMoveUnavailable', { readId, status });
  }
  const read = validateRead(toRead(storedRead, toReadFields(details)), today, storedRead);
  if (status === 'active') return { book: toBookEdition(read), savedReads: [read] };
  const isLatestFormatChanged =
    storedRead === history.reads.at(-1) && read.format !== storedRead.format;
  return {
    book: {
      ...(isLatestFormatChanged && toKnownBookEdition(read)),
      ...(status === 'abandoned' && getShelfChangeWithout(history, read)),
    },
    savedReads: [status === 'finished' ? { ...read, sortDate: null } : read],
  };
}

/** A book that has the format of its deleted latest read returns to that of the read before it. */
export function planReadDeletion(history: ReadHistory, readId: string): HistoryChange {
  const read = getReadSummary(history, readId);
  assertNoActiveSession([read]);
  const { format, length } = history.reads.at(-2) ?? read;
  const isFormatRestored =
    read === history.reads.at(-1) && read.format === history.book.format && read.format !== format;
  // A read in the other unit has not overwritten the book's length.
  const edition = { format, length: hasSameUnit(format, read.format) ? length : null };
  return {
    book: {
      ...getShelfChangeWithout(history, read),
      ...(isFormatRestored && toKnownBookEdition(edition)),
    },
    deletedReadIds: [readId],
  };
}

/**
 * Returns the change that clears the book's own rating when `rating` leaves every read unrated,
 * since it would otherwise be shown instead of the cleared one.
 */
export function getOwnRatingChange(
  { reads }: ReadHistory,
  { id, rating }: Pick<Read, 'id' | 'rating'>,
): HistoryChange['book'] {
  const hasOtherRating = reads.some((read) => read.id !== id && read.rating !== null);
  return rating === null && !hasOtherRating ? { rating } : {};
}

/** Rates the latest read, or the book when it has none. */
export function planRating(history: ReadHistory, rating: Rating | null): HistoryChange {
  validateRating(rating);
  const latestRead = history.reads.at(-1);
  if (!latestRead) return { book: { rating } };
  const read = toRead(latestRead, { rating });
  return { book: getOwnRatingChange(history, read), savedReads: [read] };
}

/**
 * Returns the reads that follow a correction of the book's format or length: the active read, and
 * same-format reads that have no length and whose progress fits the new one.
 */
export function planEditionCorrection({ book, reads }: ReadHistory, edition: BookEdition): Read[] {
  validateEdition({ format: 'print', length: edition.pageCount });
  validateEdition({ format: 'audio', length: edition.audioMinutes });
  return reads.flatMap((read) => {
    const isActive = read.status === 'active';
    const format = isActive && edition.format !== book.format ? edition.format : read.format;
    const length = getBookLength(edition, format);
    if (format === read.format && length === getBookLength(book, format)) return [];
    if (isActive) {
      validateEdition({ format, length }, read);
      return toRead(read, { format, length });
    }
    // A print book's page count says nothing about its ebook's, nor the reverse.
    const isOtherPagination = format !== edition.format && hasSameUnit(format, edition.format);
    const isFitting = length !== null && length >= read.activity.position;
    return read.length === null && isFitting && !isOtherPagination ? toRead(read, { length }) : [];
  });
}
