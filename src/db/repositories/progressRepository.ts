import { and, desc, eq } from 'drizzle-orm';
import type { ProgressEntry } from '@/domain/progress/progressEntry';
import type { ReadLog } from '@/domain/progress/readLog';
import type { Read } from '@/domain/reads/read';
import { insertRows, isInList } from '../bulk';
import type { Executor } from '../database';
import { progressEntries } from '../schema/progress';
import { sessions } from '../schema/sessions';
import { getRead } from './readRepository';

/** Returns the last logged position of `read`, or its starting position. */
export async function getReadPosition(
  executor: Executor,
  read: Pick<Read, 'id' | 'startPosition'>,
): Promise<number> {
  const lastEntry = await executor
    .select({ endPosition: progressEntries.endPosition })
    .from(progressEntries)
    .where(eq(progressEntries.readId, read.id))
    .orderBy(desc(progressEntries.sequence))
    .limit(1)
    .get();
  return lastEntry?.endPosition ?? read.startPosition;
}

export async function getReadLog(executor: Executor, readId: string): Promise<ReadLog> {
  return {
    read: await getRead(executor, readId),
    entries: await executor
      .select()
      .from(progressEntries)
      .where(eq(progressEntries.readId, readId))
      .orderBy(progressEntries.sequence),
    sessions: await executor
      .select()
      .from(sessions)
      .where(and(eq(sessions.readId, readId), eq(sessions.state, 'ended')))
      .orderBy(sessions.startedAt),
  };
}

/** Replaces a read's `storedEntries` with `entries`, writing only those that differ. */
export async function replaceEntries(
  executor: Executor,
  storedEntries: ProgressEntry[],
  entries: ProgressEntry[],
): Promise<void> {
  function subtractEntries(minuend: ProgressEntry[], subtrahend: ProgressEntry[]) {
    const serialized = new Set(subtrahend.map((entry) => JSON.stringify(entry)));
    return minuend.filter((entry) => !serialized.has(JSON.stringify(entry)));
  }
  const outdatedIds = subtractEntries(storedEntries, entries).map((entry) => entry.id);
  await executor.delete(progressEntries).where(isInList(progressEntries.id, outdatedIds));
  await insertRows(executor, progressEntries, subtractEntries(entries, storedEntries));
}
