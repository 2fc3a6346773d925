import { eq, type SQL, sql } from 'drizzle-orm';
import { AppError } from '@/domain/appError';
import type { Executor } from '../database';
import { books } from '../schema/books';

const countOwnRows = (source: SQL, counted: SQL = sql`*`) =>
  sql<number>`(select count(${counted}) from ${source} where book_id = books.id)`;

/**
 * Counts what is deleted together with a book.
 * @throws AppError `bookNotFound`
 */
export async function countBookContents(executor: Executor, bookId: string) {
  const counts = await executor
    .select({
      reads: countOwnRows(sql`reads`),
      sessions: countOwnRows(sql`sessions`),
      progressEntries: countOwnRows(
        sql`reads join progress_entries on read_id = reads.id and session_id is null`,
      ),
      notes: countOwnRows(sql`notes`),
      quotes: countOwnRows(sql`quotes`),
      photos: countOwnRows(sql`quotes`, sql`distinct photo_uri`),
      voiceNotes: countOwnRows(sql`voice_notes`),
      covers: sql<number>`cover_path is not null`,
    })
    .from(books)
    .where(eq(books.id, bookId))
    .get();
  if (!counts) throw new AppError('bookNotFound', { bookId });
  return counts;
}

/** Lists the paths of a book's cover, page photos and recordings. */
export async function listBookMediaPaths(executor: Executor, bookId: string): Promise<string[]> {
  const rows = await executor.values<[string | null]>(sql`
    select cover_path from books where id = ${bookId}
    union select photo_uri from quotes where book_id = ${bookId}
    union select file_uri from voice_notes where book_id = ${bookId}`);
  return rows.flatMap(([path]) => path ?? []);
}
