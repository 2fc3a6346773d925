import { eq, getTableColumns, sql } from 'drizzle-orm';
import { MINUTE_MS } from '@/domain/localDate';
import type { HistoryChange, ReadHistory } from '@/domain/reads/readHistory';
import type { ReadLogRecords } from '@/domain/reads/undoRecord';
import { isInList } from '../bulk';
import type { Executor } from '../database';
import { progressEntries } from '../schema/progress';
import { reads } from '../schema/reads';
import { sessions } from '../schema/sessions';
import { getBook, updateBook } from './bookRepository';
import { deleteUndoRecord } from './undoRepository';

const OWN_SESSIONS = sql`from sessions where read_id = reads.id`;
const OWN_ENTRIES = sql`from progress_entries entry where read_id = reads.id`;

const activityColumns = {
  sessionCount: sql<number>`(select count(*) ${OWN_SESSIONS})`,
  hasActiveSession: sql`exists (select 1 ${OWN_SESSIONS} and ended_at is null)`.mapWith(Boolean),
  readMs: sql<number>`(select total(read_ms) ${OWN_SESSIONS}) + ${MINUTE_MS} * (
    select total(entry.end_position - entry.start_position) ${OWN_ENTRIES}
      and session_id is null and reads.format = 'audio')`,
  entryCount: sql<number>`(select count(*) ${OWN_ENTRIES})`,
  position: sql<number>`coalesce((select max(end_position) ${OWN_ENTRIES}), reads.start_position)`,
};

/** @throws AppError `bookNotFound` */
export async function getReadHistory(executor: Executor, bookId: string): Promise<ReadHistory> {
  return {
    book: await getBook(executor, bookId),
    reads: await executor
      .select({ ...getTableColumns(reads), activity: activityColumns })
      .from(reads)
      .where(eq(reads.bookId, bookId))
      .orderBy(sql`sort_key`, reads.sequence)
      .all(),
  };
}

/** Writes `change`. The book's previous action can no longer be undone afterwards. */
export async function applyHistoryChange(
  executor: Executor,
  bookId: string,
  { book, savedReads = [], deletedReadIds = [] }: HistoryChange,
): Promise<void> {
  for (const readId of deletedReadIds) await executor.delete(reads).where(eq(reads.id, readId));
  for (const read of savedReads) {
    const { id, bookId: _, ...fields } = read;
    await executor.insert(reads).values(read).onConflictDoUpdate({ target: reads.id, set: fields });
  }
  await updateBook(executor, bookId, book);
  await deleteUndoRecord(executor, bookId);
}

export async function getReadLogRecords(
  executor: Executor,
  readIds: string[] = [],
): Promise<ReadLogRecords> {
  if (readIds.length === 0) return { sessions: [], progressEntries: [] };
  return {
    sessions: await executor
      .select()
      .from(sessions)
      .where(isInList(sessions.readId, readIds))
      .all(),
    progressEntries: await executor
      .select()
      .from(progressEntries)
      .where(isInList(progressEntries.readId, readIds))
      .all(),
  };
}
