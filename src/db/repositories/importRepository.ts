import { asc, desc, gt, sql } from 'drizzle-orm';
import type { StoredClipping } from '@/domain/import/clippings/clippingsPlan';
import type { LibraryBook } from '@/domain/import/importedBook';
import { readAllPages } from '../bulk';
import type { Executor } from '../database';
import { books } from '../schema/books';
import { notes, quotes } from '../schema/notes';
import { buildWordCondition } from './bookRepository';

const PAGE_SIZE = 2_000;
const rowId = sql<number>`rowid`;
const { id, title, authors, isbn13, matchKey, coverPath, spineColor } = books;
const libraryBookColumns = { id, title, authors, isbn13, matchKey, coverPath, spineColor };

/** Lists every book in insertion order. `onPage` is awaited after each page. */
export function listLibraryBooks(
  executor: Executor,
  onPage: () => Promise<void>,
): Promise<LibraryBook[]> {
  return readAllPages(
    (afterRowId) =>
      executor
        .select({ rowId, ...libraryBookColumns })
        .from(books)
        .where(gt(rowId, afterRowId))
        .orderBy(rowId)
        .limit(PAGE_SIZE)
        .all(),
    onPage,
  );
}

/** Lists every quote and note. `onPage` is awaited after each page. */
export async function listStoredClippings(
  executor: Executor,
  onPage: () => Promise<void>,
): Promise<StoredClipping[]> {
  const listRows = (table: typeof notes | typeof quotes, kind: StoredClipping['kind']) =>
    readAllPages(
      (afterRowId) =>
        executor
          .select({
            rowId,
            kind: sql<typeof kind>`${kind}`,
            bookId: table.bookId,
            text: table.text,
            createdAt: table.createdAt,
          })
          .from(table)
          .where(gt(rowId, afterRowId))
          .orderBy(rowId)
          .limit(PAGE_SIZE)
          .all(),
      onPage,
    );
  return [...(await listRows(quotes, 'highlight')), ...(await listRows(notes, 'note'))];
}

/** Lists the most recently active books whose title or authors contain every word of `query`. */
export function searchLibraryBooks(
  executor: Executor,
  query: string,
  limit: number,
): Promise<LibraryBook[]> {
  return executor
    .select(libraryBookColumns)
    .from(books)
    .where(buildWordCondition(query))
    .orderBy(desc(books.lastActivityAt), asc(rowId))
    .limit(limit)
    .all();
}
