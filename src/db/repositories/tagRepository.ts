import { asc, count, desc, eq, sql } from 'drizzle-orm';
import type { BookRecord } from '@/domain/books/book';
import { toTagKey } from '@/domain/books/textKeys';
import { collapseWhitespace } from '@/domain/text';
import { insertRows } from '../bulk';
import type { Executor } from '../database';
import { bookTags } from '../schema/books';

/** Stores each book's tags in order, without blank ones and case-insensitive repeats. */
export function insertBookTags(
  executor: Executor,
  books: Pick<BookRecord, 'id' | 'tags'>[],
): Promise<void> {
  const rows = books.flatMap((book) => {
    const seenKeys = new Set(['']);
    return book.tags.flatMap((tag, position) => {
      const tagKey = toTagKey(tag);
      if (seenKeys.has(tagKey)) return [];
      seenKeys.add(tagKey);
      return { bookId: book.id, position, tagKey, name: collapseWhitespace(tag) };
    });
  });
  return insertRows(executor, bookTags, rows);
}

export async function deleteBookTags(executor: Executor, bookId: string): Promise<void> {
  await executor.delete(bookTags).where(eq(bookTags.bookId, bookId));
}

/** Lists the library's tags, most used first. */
export function listTags(executor: Executor) {
  return executor
    .select({ name: sql<string>`min(${bookTags.name})`, bookCount: count() })
    .from(bookTags)
    .groupBy(bookTags.tagKey)
    .orderBy(desc(count()), asc(bookTags.tagKey))
    .all();
}

/** Returns the spelling under which the library already has `tag`, if it has it. */
export async function findTagName(executor: Executor, tag: string): Promise<string | undefined> {
  const row = await executor
    .select({ name: bookTags.name })
    .from(bookTags)
    .where(eq(bookTags.tagKey, toTagKey(tag)))
    .orderBy(bookTags.name)
    .limit(1)
    .get();
  return row?.name;
}
