import { AppError } from '../appError';
import { getBookLength, type Shelf } from '../books/book';
import type { LocalDate } from '../localDate';
import type { FinishDetails, NewReadContext } from './createInitialRead';
import type { Read } from './read';
import {
  createNextRead,
  getOwnRatingChange,
  planReadDeletion,
  toBookEdition,
  toKnownBookEdition,
} from './readEdits';
import {
  findLatestRead,
  getNextSequence,
  type HistoryChange,
  type ReadHistory,
  type ReadSummary,
  toRead,
} from './readHistory';
import { assertNoActiveSession, type Edition, getMaxEndDate, validateRead } from './readValidation';

export type ShelfMove =
  /** To Reading with a new read. `edition` defaults to the book's. */
  | { type: 'start'; edition?: Edition }
  /** To Reading with the latest read, which was abandoned. */
  | { type: 'resume' }
  /** To Finished, closing the read `readId`, else the active read, else a new one. */
  | ({ type: 'finish'; readId?: string } & FinishDetails)
  /** From To read to Finished with the reads that the book already has. */
  | { type: 'returnToFinished' }
  /** To To read. An active read is abandoned, or removed if it holds nothing. */
  | { type: 'postpone' }
  /** Like `postpone`, but keeps the active read even if it holds nothing. */
  | { type: 'abandon' };

const TARGET_SHELVES: Record<ShelfMove['type'], Shelf> = {
  start: 'reading',
  resume: 'reading',
  finish: 'finished',
  returnToFinished: 'finished',
  postpone: 'toRead',
  abandon: 'toRead',
};

function isEmptyRead({ activity, rating, startPosition }: ReadSummary): boolean {
  return activity.sessionCount + activity.entryCount + startPosition === 0 && rating === null;
}

function startRead(history: ReadHistory, context: NewReadContext, edition?: Edition) {
  const format = edition?.format ?? history.book.format;
  const read = createNextRead(history, context, {
    status: 'active',
    startedAt: context.today,
    format,
    length: edition?.length ?? getBookLength(history.book, format),
  });
  return { book: toBookEdition(read), savedReads: [read] };
}

/** The read takes the book's length, which may have been corrected, unless it is already past it. */
function resumeRead({ book }: ReadHistory, storedRead: ReadSummary): HistoryChange {
  const { format, activity } = storedRead;
  const bookLength = getBookLength(book, format);
  const length =
    bookLength !== null && bookLength >= activity.position ? bookLength : storedRead.length;
  const read = toRead(storedRead, { status: 'active', abandonedAt: null, sortDate: null, length });
  return { book: toKnownBookEdition(read), savedReads: [read] };
}

/** The new `sequence` puts the read after every other read that ended on the same date. */
function closeRead(
  history: ReadHistory,
  storedRead: ReadSummary,
  today: LocalDate,
  changes: Partial<Read>,
): Read {
  const sequence = getNextSequence(history);
  const read = toRead(storedRead, { abandonedAt: null, sortDate: null, sequence, ...changes });
  return validateRead(read, today, storedRead);
}

/** Returns undefined if `readId` names no read that can be finished. */
function finishRead(
  history: ReadHistory,
  { finishedAt, rating, readId }: FinishDetails & { readId?: string },
  context: NewReadContext,
): Read | undefined {
  const fields = { status: 'finished', finishedAt, readEarlier: !finishedAt, rating } as const;
  const storedRead =
    findLatestRead(history, 'active') ??
    history.reads.find(({ id, status }) => id === readId && status === 'abandoned');
  if (readId !== undefined && readId !== storedRead?.id) return undefined;
  if (storedRead) return closeRead(history, storedRead, context.today, fields);
  const { format } = history.book;
  const length = getBookLength(history.book, format);
  return createNextRead(history, context, { ...fields, format, length });
}

/** Returns undefined if `move` does not apply to `history`. */
function planReadChanges(
  history: ReadHistory,
  move: ShelfMove,
  context: NewReadContext,
): HistoryChange | undefined {
  const { today } = context;
  const activeRead = findLatestRead(history, 'active');
  switch (move.type) {
    case 'start':
      return startRead(history, context, move.edition);
    case 'resume': {
      const abandonedRead = findLatestRead(history, 'abandoned');
      return abandonedRead && resumeRead(history, abandonedRead);
    }
    case 'finish': {
      const read = finishRead(history, move, context);
      return read && { book: getOwnRatingChange(history, read), savedReads: [read] };
    }
    case 'returnToFinished':
      return !activeRead && history.book.finishedReadCount > 0 ? { book: {} } : undefined;
    case 'postpone':
    case 'abandon': {
      if (!activeRead) return move.type === 'postpone' ? { book: {} } : undefined;
      if (move.type === 'postpone' && isEmptyRead(activeRead)) {
        return planReadDeletion(history, activeRead.id);
      }
      const abandonedAt = getMaxEndDate(activeRead.startedAt, today);
      const read = closeRead(history, activeRead, today, { status: 'abandoned', abandonedAt });
      return { book: {}, savedReads: [read] };
    }
  }
}

/** @throws AppError `shelfMoveUnavailable`, `bookHasActiveSession` or a `validateRead` error */
export function planShelfMove(
  history: ReadHistory,
  move: ShelfMove,
  context: NewReadContext & { now: number },
): HistoryChange {
  const { book, reads } = history;
  assertNoActiveSession(reads);
  const shelf = TARGET_SHELVES[move.type];
  const change = shelf === book.shelf ? undefined : planReadChanges(history, move, context);
  if (!change) throw new AppError('shelfMoveUnavailable', { shelf: book.shelf, type: move.type });
  return { ...change, book: { ...change.book, shelf, lastActivityAt: context.now } };
}
