import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { AppError } from '@/domain/appError';
import type { Book, BookRecord } from '@/domain/books/book';
import { getSurname, toSearchKey } from '@/domain/books/textKeys';
import { toMatchKey } from '@/domain/books/titleParts';
import { insertRows } from '../bulk';
import type { Executor } from '../database';
import { books } from '../schema/books';
import { deleteBookTags, insertBookTags } from './tagRepository';

const LEADING_ARTICLE_PATTERN = /^(the|an|a) /;
/** Numbers are padded to this length, so that volume 2 sorts before volume 10. */
const SORTED_DIGIT_COUNT = 6;
/** Sorts after every author name. */
const NO_AUTHOR_SORT_KEY = '\u{10fffd}';

const { matchKey, searchKey, titleSortKey, authorSortKey, latestReadRating, ...storedColumns } =
  getTableColumns(books);

/** The selection that yields a `Book`, for queries on `books`. */
export const bookColumns = {
  ...storedColumns,
  tags: sql`(select json_group_array(name) from (
    select name from book_tags where book_id = books.id order by position))`.mapWith(
    (json: string) => JSON.parse(json) as string[],
  ),
};

/** Matches the books whose title or authors contain every word of `text`. */
export function buildWordCondition(text: string): SQL | undefined {
  const words = toSearchKey(text).split(' ');
  return and(...words.map((word) => sql`instr(${books.searchKey}, ${word}) > 0`));
}

function deriveKeys(book: Pick<BookRecord, 'title' | 'authors'>) {
  const titleKey = toSearchKey(book.title);
  const [firstAuthor] = book.authors;
  return {
    matchKey: toMatchKey(book),
    searchKey: `${titleKey} ${toSearchKey(book.authors.join(' '))}`,
    titleSortKey: titleKey
      .replace(LEADING_ARTICLE_PATTERN, '')
      .replace(/\d+/g, (digits) => digits.padStart(SORTED_DIGIT_COUNT, '0')),
    authorSortKey: firstAuthor
      ? toSearchKey(`${getSurname(firstAuthor)} ${firstAuthor}`)
      : NO_AUTHOR_SORT_KEY,
  };
}

/** @throws AppError `bookNotFound` */
export async function getBook(executor: Executor, bookId: string): Promise<Book> {
  const book = await executor.select(bookColumns).from(books).where(eq(books.id, bookId)).get();
  if (!book) throw new AppError('bookNotFound', { bookId });
  return book;
}

export async function insertBooks(executor: Executor, records: BookRecord[]): Promise<void> {
  await insertRows(
    executor,
    books,
    records.map((book) => ({ ...book, ...deriveKeys(book) })),
  );
  await insertBookTags(executor, records);
}

export async function updateBook(
  executor: Executor,
  bookId: string,
  { tags, ...changes }: Partial<Omit<BookRecord, 'id'>>,
): Promise<void> {
  const keys =
    changes.title || changes.authors
      ? deriveKeys({ ...(await getBook(executor, bookId)), ...changes })
      : {};
  if (Object.keys(changes).length > 0) {
    await executor
      .update(books)
      .set({ ...changes, ...keys })
      .where(eq(books.id, bookId));
  }
  if (tags) {
    await deleteBookTags(executor, bookId);
    await insertBookTags(executor, [{ id: bookId, tags }]);
  }
}

/** Deletes the book and, by cascade, every record that belongs to it. */
export async function deleteBook(executor: Executor, bookId: string): Promise<void> {
  await executor.delete(books).where(eq(books.id, bookId));
}
