import type { CatalogBook } from '@hushleaf/contract/books';
import { and, count, desc, eq, isNull, ne, sql } from 'drizzle-orm';
import { type BookRecord, MAX_PAGE_COUNT } from '@/domain/books/book';
import { isInList } from '../bulk';
import type { Executor } from '../database';
import { books } from '../schema/books';
import { reads } from '../schema/reads';

export type PendingBook = Pick<BookRecord, 'id' | 'isbn13' | 'coverUrl' | 'coverPath'>;

// The condition of the partial index books_pending_lookup.
const isPending = sql`is_lookup_pending = 1`;

export async function countPendingBooks(executor: Executor): Promise<number> {
  return (await executor.select({ count: count() }).from(books).where(isPending).get())?.count ?? 0;
}

/** Lists the books that wait for a look-up or a cover, in shelf order. */
export function listPendingBooks(executor: Executor): Promise<PendingBook[]> {
  const { id, isbn13, coverUrl, coverPath } = books;
  return executor
    .select({ id, isbn13, coverUrl, coverPath })
    .from(books)
    .where(isPending)
    .orderBy(desc(books.lastActivityAt))
    .all();
}

/**
 * Fills the empty fields of `pendingBooks` from `catalogBooks`. A book stays pending while it has a
 * cover to download. A book whose ISBN has changed since it was listed is not updated.
 */
export async function applyCatalogBooks(
  executor: Executor,
  pendingBooks: PendingBook[],
  catalogBooks: CatalogBook[],
): Promise<void> {
  const catalogBooksByIsbn = new Map(catalogBooks.map((book) => [book.isbn13, book]));
  const results = pendingBooks.map(({ id, isbn13 }) => {
    const catalogBook = isbn13 ? catalogBooksByIsbn.get(isbn13) : undefined;
    return {
      id,
      isbn13,
      coverUrl: catalogBook?.coverUrl,
      pageCount: catalogBook?.pageCount,
      year: catalogBook?.year,
    };
  });
  // A page count below a position that the reader has logged belongs to another edition.
  await executor.run(sql`
    update books set
      year = coalesce(year, value ->> 'year'),
      cover_url = coalesce(cover_url, iif(cover_path is null, value ->> 'coverUrl', null)),
      is_lookup_pending = cover_path is null and coalesce(cover_url, value ->> 'coverUrl') is not null,
      page_count = coalesce(page_count, iif(
        format <> 'audio' and value ->> 'pageCount' between (
          select coalesce(max(coalesce(end_position, reads.start_position)), 0)
          from reads left join progress_entries on read_id = reads.id
          where reads.book_id = books.id and reads.format <> 'audio') and ${MAX_PAGE_COUNT},
        value ->> 'pageCount', null))
    from json_each(${JSON.stringify(results)})
    where books.id = value ->> 'id' and isbn13 is value ->> 'isbn13'`);
  await executor
    .update(reads)
    .set({
      length: sql`(select page_count from books
        where books.id = reads.book_id and books.format = reads.format and page_count >= coalesce(
          (select max(end_position) from progress_entries where read_id = reads.id), reads.start_position))`,
    })
    .where(
      and(
        isInList(
          reads.bookId,
          results.filter((result) => result.pageCount).map((result) => result.id),
        ),
        isNull(reads.length),
        ne(reads.format, 'audio'),
      ),
    );
}

/**
 * Ends the look-up of `book`, with `cover` if one was downloaded. Returns false, and changes
 * nothing, if the book has been deleted or given another cover meanwhile.
 */
export async function completeCoverLookup(
  executor: Executor,
  book: PendingBook,
  cover: Pick<BookRecord, 'coverPath' | 'spineColor'> | null,
): Promise<boolean> {
  const rows = await executor
    .update(books)
    .set({ isLookupPending: false, ...(cover ?? { coverUrl: null }) })
    .where(and(eq(books.id, book.id), sql`cover_url = ${book.coverUrl}`, isNull(books.coverPath)))
    .returning({ id: books.id })
    .all();
  return rows.length > 0;
}
