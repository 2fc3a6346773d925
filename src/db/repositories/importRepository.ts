import { and, asc, desc, gt, sql } from 'drizzle-orm';
import { toSearchKey } from '@/domain/books/textKeys';
import type { StoredClipping } from '@/domain/import/clippings/clippingsPlan';
import type { LibraryBook } from '@/domain/import/importedBook';
import type { Executor } from '../database';
import { books } from '../schema/books';
import { notes, quotes } from '../schema/notes';

const PAGE_SIZE = 2_000;
const rowId = sql<number>`rowid`;
const { id, title, authors, isbn13, matchKey, coverPath, spineColor } = books;
const libraryBookColumns = { id, title, authors, isbn13, matchKey, coverPath, spineColor };

/** Reads a table in pages, since converting one large result blocks the JavaScript thread. */
async function readAllPages<Row extends { rowId: number }>(
  readPage: (lastRowId: number) => Promise<Row[]>,
  onPage: () => Promise<void>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (;;) {
    const page = await readPage(rows.at(-1)?.rowId ?? 0);
    rows.push(...page);
    if (page.length < PAGE_SIZE) return rows;
    await onPage();
  }
}

/** Lists every book in insertion order. `onPage` is awaited between pages. */
export function listLibraryBooks(
  executor: Executor,
  onPage: () => Promise<void>,
): Promise<LibraryBook[]> {
  return readAllPages(
    (lastRowId) =>
      executor
        .select({ rowId, ...libraryBookColumns })
        .from(books)
        .where(gt(rowId, lastRowId))
        .orderBy(rowId)
        .limit(PAGE_SIZE)
        .all(),
    onPage,
  );
}

/** Lists every quote and note. `onPage` is awaited between pages. */
export async function listStoredClippings(
  executor: Executor,
  onPage: () => Promise<void>,
): Promise<StoredClipping[]> {
  const listRows = (table: typeof notes | typeof quotes, kind: StoredClipping['kind']) =>
    readAllPages(
      (lastRowId) =>
        executor
          .select({
            rowId,
            kind: sql<typeof kind>`${kind}`,
            bookId: table.bookId,
            text: table.text,
            createdAt: table.createdAt,
          })
          .from(table)
          .where(gt(rowId, lastRowId))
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
  const conditions = toSearchKey(query)
    .split(' ')
    .map((word) => sql`instr(${books.searchKey}, ${word}) > 0`);
  return executor
    .select(libraryBookColumns)
    .from(books)
    .where(and(...conditions))
    .orderBy(desc(books.lastActivityAt), asc(rowId))
    .limit(limit)
    .all();
}
