import { desc, eq } from 'drizzle-orm';
import type { SpineBook } from '@/domain/books/spineLayout';
import type { Executor } from '../database';
import { books } from '../schema/books';

/** Few enough to leave part of the picture in view. */
const PREVIEW_BOOK_COUNT = 6;

/** Lists the most recently active books, with one indexed query per shelf. */
export async function listPreviewBooks(executor: Executor): Promise<SpineBook[]> {
  const { id, title, authors, spineColor, pageCount, audioMinutes } = books;
  const previewBooks: SpineBook[] = [];
  for (const shelf of ['reading', 'finished', 'toRead'] as const) {
    const shelfBooks = await executor
      .select({ id, title, authors, spineColor, pageCount, audioMinutes })
      .from(books)
      .where(eq(books.shelf, shelf))
      .orderBy(desc(books.lastActivityAt))
      .limit(PREVIEW_BOOK_COUNT - previewBooks.length);
    previewBooks.push(...shelfBooks);
  }
  return previewBooks;
}
