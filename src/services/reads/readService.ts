import type { Executor } from '@/db/database';
import { insertLibraryRecords } from '@/db/repositories/libraryRecordsRepository';
import {
  applyHistoryChange,
  getReadHistory,
  getReadLogRecords,
} from '@/db/repositories/readHistoryRepository';
import { getRead, getYearProgress } from '@/db/repositories/readRepository';
import { findUndoRecord, insertUndoRecord } from '@/db/repositories/undoRepository';
import { AppError } from '@/domain/appError';
import { toLocalDate } from '@/domain/localDate';
import type { Rating } from '@/domain/rating';
import {
  getReadSummary,
  planPastRead,
  planRating,
  planReadDeletion,
  planReadEdit,
  type ReadDetails,
} from '@/domain/reads/readEdits';
import { type HistoryChange, invertChange, type ReadHistory } from '@/domain/reads/readHistory';
import { planShelfMove, type ShelfMove } from '@/domain/reads/shelfMoves';
import { hashHistory, type UndoableAction, type UndoRecord } from '@/domain/reads/undoRecord';
import type { Dependencies } from '../serviceContext';

/** Identifies one action for `undoAction`. */
export type UndoToken = Pick<UndoRecord, 'id' | 'bookId' | 'action'>;

const toUndoToken = ({ id, bookId, action }: UndoRecord): UndoToken => ({ id, bookId, action });

async function findValidUndoRecord(executor: Executor, history: ReadHistory) {
  const record = await findUndoRecord(executor, history.book.id);
  return record?.historyHash === hashHistory(history) ? record : null;
}

export function createReadService({
  analytics,
  clock,
  createId,
  database,
}: Dependencies<'analytics' | 'clock' | 'createId' | 'database'>) {
  function createContext() {
    const now = clock.now();
    return { id: createId(), now, today: toLocalDate(now) };
  }

  const getBookId = async (readId: string) =>
    (await database.read((executor) => getRead(executor, readId))).bookId;

  function runUndoableAction(
    bookId: string,
    action: UndoableAction,
    planChange: (history: ReadHistory) => HistoryChange,
  ): Promise<UndoToken> {
    return database.write(async (executor) => {
      const history = await getReadHistory(executor, bookId);
      const change = planChange(history);
      const deletedLog = await getReadLogRecords(executor, change.deletedReadIds);
      await applyHistoryChange(executor, bookId, change);
      const record = {
        id: createId(),
        bookId,
        action,
        historyHash: hashHistory(await getReadHistory(executor, bookId)),
        inverseChange: invertChange(history, change),
        deletedLog,
      };
      await insertUndoRecord(executor, record);
      return toUndoToken(record);
    });
  }

  return {
    /** Returns the book, its reads, and its last action if that can still be undone. */
    getHistory: (bookId: string) =>
      database.read(async (executor) => {
        const history = await getReadHistory(executor, bookId);
        const record = await findValidUndoRecord(executor, history);
        return { ...history, undoToken: record && toUndoToken(record) };
      }),

    getReadInHistory: (readId: string) =>
      database.read(async (executor) => {
        const history = await getReadHistory(executor, (await getRead(executor, readId)).bookId);
        return { history, read: getReadSummary(history, readId) };
      }),

    getYearProgress: (year: number) => database.read((executor) => getYearProgress(executor, year)),

    async moveBook(bookId: string, move: ShelfMove): Promise<UndoToken> {
      let isReread = false;
      const token = await runUndoableAction(bookId, move.type, (history) => {
        isReread = move.type === 'start' && history.book.finishedReadCount > 0;
        return planShelfMove(history, move, createContext());
      });
      if (isReread) analytics.trackEvent({ name: 'rereadStarted' });
      if (move.type === 'finish') analytics.trackEvent({ name: 'bookFinished' });
      return token;
    },

    addPastRead: (bookId: string, details: ReadDetails) =>
      runUndoableAction(bookId, 'addRead', (history) =>
        planPastRead(history, details, createContext()),
      ),

    editRead: async (readId: string, details: ReadDetails) =>
      runUndoableAction(await getBookId(readId), 'editRead', (history) =>
        planReadEdit(history, readId, details, toLocalDate(clock.now())),
      ),

    /** Deletes the read with its sessions and progress entries. */
    deleteRead: async (readId: string) =>
      runUndoableAction(await getBookId(readId), 'deleteRead', (history) =>
        planReadDeletion(history, readId),
      ),

    /** Rates the latest read, or the book itself when it has none. */
    rateBook: (bookId: string, rating: Rating | null) =>
      database.write(async (executor) => {
        const history = await getReadHistory(executor, bookId);
        await applyHistoryChange(executor, bookId, planRating(history, rating));
      }),

    /** @throws AppError `undoExpired` if the book has changed since the action */
    undoAction: ({ id, bookId }: UndoToken) =>
      database.write(async (executor) => {
        const record = await findValidUndoRecord(executor, await getReadHistory(executor, bookId));
        if (record?.id !== id) throw new AppError('undoExpired', { bookId });
        await applyHistoryChange(executor, bookId, record.inverseChange);
        await insertLibraryRecords(executor, record.deletedLog);
      }),
  };
}
