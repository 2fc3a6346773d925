import type { Executor } from '@/db/database';
import { updateBook } from '@/db/repositories/bookRepository';
import { getReadLog, getReadPosition, replaceEntries } from '@/db/repositories/progressRepository';
import { findActiveRead, updateRead } from '@/db/repositories/readRepository';
import {
  deleteEndedSession,
  findSessionReadId,
  updateEndedSession,
} from '@/db/repositories/sessionRepository';
import { AppError } from '@/domain/appError';
import { type LocalDate, toLocalDate } from '@/domain/localDate';
import {
  assertInRange,
  findUnloggedSession,
  getStartPositionRange,
  linkEntries,
  locateEntry,
  type LogTarget,
  type ReadLog,
  resolveTarget,
} from '@/domain/progress/readLog';
import { getLastLogDate, getSessionChanges } from '@/domain/progress/sessionEdit';
import type { Dependencies } from '../serviceContext';

interface ProgressInput extends LogTarget {
  readId: string;
  date: LocalDate;
  /** Omitted to change only a session's date or time. */
  position?: number;
  /** The session's time read. */
  minutes?: number;
}

export function createProgressService({
  clock,
  createId,
  database,
}: Dependencies<'clock' | 'createId' | 'database'>) {
  async function writeEntry(
    executor: Executor,
    log: ReadLog,
    target: LogTarget,
    date: LocalDate,
    endPosition: number,
  ) {
    const { otherEntries, index, range } = locateEntry(log, target, date, toLocalDate(clock.now()));
    assertInRange(endPosition, range);
    if (!target.sessionId && !target.entryId && endPosition === range.min)
      throw new AppError('positionUnchanged');
    otherEntries.splice(index, 0, {
      id: resolveTarget(log, target).entry?.id ?? createId(),
      readId: log.read.id,
      sessionId: target.sessionId ?? null,
      date,
      startPosition: range.min,
      endPosition,
      sequence: index,
    });
    await replaceEntries(executor, log.entries, linkEntries(log.read.startPosition, otherEntries));
  }

  return {
    /** Returns the book's active read with its position, or null if the book is not on Reading. */
    findPosition: (bookId: string) =>
      database.read(async (executor) => {
        const read = await findActiveRead(executor, bookId);
        return read && { read, position: await getReadPosition(executor, read) };
      }),

    /** Loads the log of a read, of a session's read, or of a book's active read. */
    getReadLog: (source: { readId: string } | { sessionId: string } | { bookId: string }) =>
      database.read(async (executor) => {
        if ('readId' in source) return getReadLog(executor, source.readId);
        const readId =
          'bookId' in source
            ? (await findActiveRead(executor, source.bookId))?.id
            : await findSessionReadId(executor, source.sessionId);
        if (!readId) throw new AppError('readNotFound', source);
        return getReadLog(executor, readId);
      }),

    /** Adds or edits an entry. A new one dated like the last, unlogged session attaches to it. */
    saveProgress: ({ readId, date, position, minutes, ...target }: ProgressInput) =>
      database.write(async (executor) => {
        const log = await getReadLog(executor, readId);
        const isNew = !target.sessionId && !target.entryId;
        const unloggedSession = findUnloggedSession(log);
        if (isNew && unloggedSession?.lastRanOn === date) target.sessionId = unloggedSession.id;

        const { session, entry } = resolveTarget(log, target);
        if (!isNew && !session && !entry) throw new AppError('logItemNotFound');
        const isDateChosen = date !== (session?.lastRanOn ?? entry?.date);
        if (isDateChosen && date > getLastLogDate(log.read, toLocalDate(clock.now())))
          throw new AppError('logDateTooLate');

        if (position !== undefined) await writeEntry(executor, log, target, date, position);
        if (session)
          await updateEndedSession(executor, session.id, getSessionChanges(session, date, minutes));
        if (date < (log.read.startedAt ?? ''))
          await updateRead(executor, readId, { startedAt: date });
        if (!entry && log.read.status === 'active')
          await updateBook(executor, log.read.bookId, { lastActivityAt: clock.now() });
      }),

    /** Deletes an entry, or a session with its entry. The next entry then starts where it started. */
    deleteProgress: (readId: string, target: LogTarget) =>
      database.write(async (executor) => {
        const log = await getReadLog(executor, readId);
        const { session, entry } = resolveTarget(log, target);
        const remainingEntries = log.entries.filter((other) => other !== entry);
        await replaceEntries(
          executor,
          log.entries,
          linkEntries(log.read.startPosition, remainingEntries),
        );
        if (session) await deleteEndedSession(executor, session.id);
      }),

    setStartPosition: (readId: string, startPosition: number) =>
      database.write(async (executor) => {
        const log = await getReadLog(executor, readId);
        assertInRange(startPosition, getStartPositionRange(log));
        await updateRead(executor, readId, { startPosition });
        await replaceEntries(executor, log.entries, linkEntries(startPosition, log.entries));
      }),
  };
}
