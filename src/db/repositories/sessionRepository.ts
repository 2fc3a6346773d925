import { and, desc, eq, sql } from 'drizzle-orm';
import type { Session } from '@/domain/sessions/session';
import type { Executor } from '../database';
import { sessions } from '../schema/sessions';

// Both conditions are spelled like their partial indexes, which SQLite otherwise ignores.
const IS_ACTIVE = sql`ended_at IS NULL AND (ended_at IS NULL) = 1`;
const IS_LOG_PENDING = sql`is_log_pending = 1`;

/** Finds the running or paused session. */
export async function findActiveSession(executor: Executor): Promise<Session | null> {
  return (await executor.select().from(sessions).where(IS_ACTIVE).get()) ?? null;
}

/** Finds the ended session of an active read whose log sheet was neither saved nor dismissed. */
async function findPendingLogSession(executor: Executor): Promise<Session | null> {
  const session = await executor
    .select()
    .from(sessions)
    .where(
      sql`${IS_LOG_PENDING} AND (SELECT status FROM reads WHERE reads.id = sessions.read_id) = 'active'`,
    )
    .orderBy(desc(sessions.startedAt))
    .limit(1)
    .get();
  return session ?? null;
}

export async function insertSession(executor: Executor, session: Session): Promise<void> {
  await executor.insert(sessions).values(session);
}

/** Stores the timer and blocking fields of `session`. Its positions belong to progress logging. */
export async function updateSessionState(executor: Executor, session: Session): Promise<void> {
  const { id, bookId, readId, startPage, endPage, minutesListened, ...changes } = session;
  await executor.update(sessions).set(changes).where(eq(sessions.id, id));
}

/** Clears the pending log of `sessionId`, or of every session when it is omitted. */
export async function clearPendingLogs(executor: Executor, sessionId?: string): Promise<void> {
  const condition = and(IS_LOG_PENDING, sessionId ? eq(sessions.id, sessionId) : undefined);
  await executor.update(sessions).set({ isLogPending: false }).where(condition);
}

/** Finds the active session, else the one that awaits its log. */
export async function findCurrentSession(executor: Executor): Promise<Session | null> {
  return (await findActiveSession(executor)) ?? findPendingLogSession(executor);
}

export async function findSessionReadId(
  executor: Executor,
  sessionId: string,
): Promise<string | undefined> {
  return (
    await executor
      .select({ readId: sessions.readId })
      .from(sessions)
      .where(eq(sessions.id, sessionId))
      .get()
  )?.readId;
}

export async function updateEndedSession(
  executor: Executor,
  sessionId: string,
  changes: Partial<Session>,
): Promise<void> {
  await executor.update(sessions).set(changes).where(eq(sessions.id, sessionId));
}

export async function deleteEndedSession(executor: Executor, sessionId: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.id, sessionId));
}
