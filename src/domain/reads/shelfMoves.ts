import { AppError } from '../appError';
import { getBookLength, type Shelf } from '../books/book';
import type { LocalDate } from '../localDate';
import type { FinishDetails, NewReadContext } from './createInitialRead';
import type { Read } from './read';
import { createNextRead, toBookEdition } from './readEdits';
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
  return { book: length === null ? { format } : toBookEdition(read), savedReads: [read] };
}

/** The new `sequence` puts the read after every other read that ended on the same date. */
function closeRead(
  history: ReadHistory,
  storedRead: ReadSummary,
  today: LocalDate,
  changes: Partial<Read>,
): HistoryChange {
  const sequence = getNextSequence(history);
  const read = toRead(storedRead, { abandonedAt: null, sortDate: null, sequence, ...changes });
  return { book: {}, savedReads: [validateRead(read, today, storedRead)] };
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
      const { finishedAt, rating, readId = activeRead?.id } = move;
      const fields = { status: 'finished', finishedAt, readEarlier: !finishedAt, rating } as const;
      if (readId === undefined) {
        const { format } = history.book;
        const edition = { format, length: getBookLength(history.book, format) };
        return {
          book: {},
          savedReads: [createNextRead(history, context, { ...fields, ...edition })],
        };
      }
      const read =
        activeRead ??
        history.reads.find(({ id, status }) => id === readId && status === 'abandoned');
      return read?.id === readId ? closeRead(history, read, today, fields) : undefined;
    }
    case 'returnToFinished':
      return !activeRead && history.book.finishedReadCount > 0 ? { book: {} } : undefined;
    case 'postpone':
    case 'abandon': {
      if (!activeRead) return move.type === 'postpone' ? { book: {} } : undefined;
      const { sessionCount, entryCount } = activeRead.activity;
      const isEmpty = sessionCount === 0 && entryCount === 0 && activeRead.rating === null;
      if (isEmpty && move.type === 'postpone') return { book: {}, deletedReadIds: [activeRead.id] };
      const abandonedAt = getMaxEndDate(activeRead.startedAt, today);
      return closeRead(history, activeRead, today, { status: 'abandoned', abandonedAt });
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
