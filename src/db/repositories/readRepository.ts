import { and, between, count, eq, sql } from 'drizzle-orm';
import { AppError } from '@/domain/appError';
import type { Read } from '@/domain/reads/read';
import { insertRows } from '../bulk';
import type { Executor } from '../database';
import { reads } from '../schema/reads';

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

/** Returns the number of reads finished in `year`, and that year's goal if one is set. */
export async function getYearProgress(executor: Executor, year: number) {
  const row = await executor
    .select({
      finishedCount: count(),
      targetBooks: sql<number | null>`(select target_books from goals where year = ${year})`,
    })
    .from(reads)
    .where(between(reads.finishedAt, `${year}-01-01`, `${year}-12-31`))
    .get();
  return { finishedCount: 0, targetBooks: null, ...row };
}
