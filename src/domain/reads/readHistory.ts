import type { Book, BookFormat, BookRecord } from '../books/book';
import type { Rating } from '../rating';
import type { Read } from './read';

/** A read with the totals of what is logged on it. */
export interface ReadSummary extends Read {
  activity: {
    sessionCount: number;
    hasActiveSession: boolean;
    /** Session time, plus the minutes of audio entries made without a timer. */
    readMs: number;
    entryCount: number;
    /** The last logged position, or the starting position. */
    position: number;
  };
}

export interface ReadHistory {
  book: Book;
  /** Undated first, then by finish or abandonment date, the active read last. */
  reads: ReadSummary[];
}

/** The writes that one action makes to a book and its reads. */
export interface HistoryChange {
  book: Partial<Omit<BookRecord, 'id'>>;
  /** Inserted, or replacing the read with the same ID. */
  savedReads?: Read[];
  deletedReadIds?: string[];
}

/** Returns the stored fields of `summary` with `changes` applied. */
export function toRead({ activity, ...read }: ReadSummary, changes?: Partial<Read>): Read {
  return { ...read, ...changes };
}

/** Returns the latest read if it has `status`. */
export function findLatestRead({ reads }: ReadHistory, status: Read['status']) {
  const latestRead = reads.at(-1);
  return latestRead?.status === status ? latestRead : undefined;
}

/** Returns the abandoned read that moving the book to Reading offers to resume. */
export function findResumableRead(history: ReadHistory) {
  return history.book.shelf === 'toRead' ? findLatestRead(history, 'abandoned') : undefined;
}

export function getNextSequence({ reads }: ReadHistory): number {
  return reads.reduce((sequence, read) => Math.max(sequence, read.sequence + 1), 0);
}

function listEarlierReads({ reads }: ReadHistory, readId?: string): Read[] {
  const index = reads.findIndex((read) => read.id === readId);
  return index === -1 ? reads : reads.slice(0, index);
}

/** Returns the 1-based ordinal of a read, or of the next one. Abandoned reads are not counted. */
export function getReadNumber(history: ReadHistory, readId?: string): number {
  return listEarlierReads(history, readId).filter((read) => read.status === 'finished').length + 1;
}

/** Returns the last rating given before a read, or before the next one. */
export function getPreviousRating(history: ReadHistory, readId?: string): Rating | null {
  return listEarlierReads(history, readId).findLast((read) => read.rating !== null)?.rating ?? null;
}

/** Print and ebook are measured in pages, and audio in minutes. */
export function hasSameUnit(format: BookFormat, otherFormat: BookFormat): boolean {
  return (format === 'audio') === (otherFormat === 'audio');
}

/** Returns the change that restores `history` after `change` has been applied to it. */
export function invertChange({ book, reads }: ReadHistory, change: HistoryChange): HistoryChange {
  const savedIds = (change.savedReads ?? []).map((read) => read.id);
  const affectedIds = new Set([...savedIds, ...(change.deletedReadIds ?? [])]);
  return {
    book: Object.fromEntries(Object.entries(book).filter(([field]) => field in change.book)),
    savedReads: reads.filter((read) => affectedIds.has(read.id)).map((read) => toRead(read)),
    deletedReadIds: savedIds.filter((id) => !reads.some((read) => read.id === id)),
  };
}
