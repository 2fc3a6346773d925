import { eq } from 'drizzle-orm';
import type { UndoRecord } from '@/domain/reads/undoRecord';
import type { Executor } from '../database';
import { undoRecords } from '../schema/reads';

export function findUndoRecord(
  executor: Executor,
  bookId: string,
): Promise<UndoRecord | undefined> {
  return executor.select().from(undoRecords).where(eq(undoRecords.bookId, bookId)).get();
}

export async function insertUndoRecord(executor: Executor, record: UndoRecord): Promise<void> {
  await executor.insert(undoRecords).values(record);
}

export async function deleteUndoRecord(executor: Executor, bookId: string): Promise<void> {
  await executor.delete(undoRecords).where(eq(undoRecords.bookId, bookId));
}
