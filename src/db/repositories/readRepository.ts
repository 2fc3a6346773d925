import { and, eq, sql } from 'drizzle-orm';
import { AppError } from '@/domain/appError';
import type { Read } from '@/domain/reads/read';
import { insertRows } from '../bulk';
import type { Executor } from '../database';
import { reads } from '../schema/reads';

/** Lists a book's reads: undated first, then by finish or abandonment date, the active one last. */
export function listReads(executor: Executor, bookId: string): Promise<Read[]> {
  return executor
    .select()
    .from(reads)
    .where(eq(reads.bookId, bookId))
    .orderBy(sql`sort_key`, reads.sequence)
    .all();
}

/** @throws AppError `readNotFound` */
export async function getRead(executor: Executor, readId: string): Promise<Read> {
  const read = await executor.select().from(reads).where(eq(reads.id, readId)).get();
  if (!read) throw new AppError('readNotFound', { readId });
  return read;
}

export async function findActiveRead(executor: Executor, bookId: string): Promise<Read | null> {
  const condition = and(eq(reads.bookId, bookId), eq(reads.status, 'active'));
  return (await executor.select().from(reads).where(condition).get()) ?? null;
}

export function insertReads(executor: Executor, records: Read[]): Promise<void> {
  return insertRows(executor, reads, records);
}

export async function updateRead(
  executor: Executor,
  readId: string,
  changes: Partial<Omit<Read, 'id' | 'bookId'>>,
): Promise<void> {
  await executor.update(reads).set(changes).where(eq(reads.id, readId));
}
