import { parseIsbn } from '@hushleaf/contract/isbn';
import { and, count, desc, eq, gt, gte, inArray, isNull, or, type SQL, sql } from 'drizzle-orm';
import { type Book, type Shelf, SHELVES } from '@/domain/books/book';
import type { BookFilter, BookSort } from '@/domain/books/bookFilter';
import type { BookIdentity } from '@/domain/books/findOwnedBook';
import { toSearchKey, toTagKey } from '@/domain/books/textKeys';
import { toMatchKey } from '@/domain/books/titleParts';
import type { PageRange } from '@/domain/pageRange';
import { isInList } from '../bulk';
import type { Executor } from '../database';
import { books } from '../schema/books';
import { bookColumns, buildWordCondition } from './bookRepository';

const ROW_ID = sql<number>`books.rowid`;
/** The unary plus keeps SQLite on an index instead of fetching table rows by ID. */
const UNINDEXED_ROW_ID = sql`+books.rowid`;
/** Equals `display_rating`, a generated column that no index can cover. */
const DISPLAY_RATING = sql`coalesce(${books.latestReadRating}, ${books.rating})`;
/** Counts on the index that shelves and searches use, so that all three share its cached pages. */
const BOOK_COUNT = count(books.searchKey);

function buildTextCondition(text: string): SQL | undefined {
  const isbn13 = parseIsbn(text);
  return isbn13 ? eq(books.isbn13, isbn13) : buildWordCondition(text);
}

function buildTagCondition(tag: string): SQL {
  return sql`${UNINDEXED_ROW_ID} in (select tagged.rowid from book_tags
    join books tagged on tagged.id = book_id where tag_key = ${toTagKey(tag)})`;
}

function buildCondition(filter: BookFilter, sort: BookSort = 'recent'): SQL | undefined {
  const { shelf, text, tag, format, rating } = filter;
  const attributeConditions = [
    format && eq(books.format, format),
    rating === 'unrated' ? isNull(DISPLAY_RATING) : rating && gte(DISPLAY_RATING, rating),
    filter.isReread && sql`${books.finishedReadCount} + (${books.shelf} = 'reading') > 1`,
    filter.hasAbandonedRead && gt(books.abandonedReadCount, 0),
  ];
  const attributeCondition = and(...attributeConditions.map((condition) => condition || undefined));
  const textCondition = text ? buildTextCondition(text) : undefined;
  // Every index starts with the shelf; naming all shelves lets SQLite stop each at the limit.
  const shelfCondition = inArray(books.shelf, shelf ? [shelf] : SHELVES);
  // A condition that the sort's index does not cover runs on its own index, not on table rows.
  const applyCondition = (condition: SQL | undefined, coveringSorts: BookSort[]) =>
    !condition || coveringSorts.includes(sort)
      ? condition
      : sql`${UNINDEXED_ROW_ID} in (select books.rowid from books where ${and(shelfCondition, condition)})`;
  return and(
    shelfCondition,
    tag ? buildTagCondition(tag) : undefined,
    applyCondition(textCondition, ['relevance', 'recent']),
    applyCondition(attributeCondition, ['rating', 'finishDate']),
  );
}

/** Ranks titles that start with the words of `text`, then whole words, then word prefixes. */
function buildRelevanceOrder(text: string): SQL {
  const key = toSearchKey(text);
  return sql`case
    when instr(${books.searchKey}, ${`${key} `}) = 1 then 0
    when instr(${books.searchKey} || ' ', ${` ${key} `}) > 0 then 1
    when instr(' ' || ${books.searchKey}, ${` ${key}`}) > 0 then 2
    else 3 end`;
}

/** The order is total, so pages neither repeat nor skip a book. Missing values come last. */
function buildOrder({ text }: BookFilter, sort: BookSort) {
  const recentOrder = [desc(books.lastActivityAt), books.searchKey];
  const terms = {
    relevance: text ? [buildRelevanceOrder(text), ...recentOrder] : recentOrder,
    recent: recentOrder,
    title: [books.titleSortKey],
    author: [books.authorSortKey, books.titleSortKey],
    rating: [desc(DISPLAY_RATING), desc(books.lastActivityAt)],
    finishDate: [books.lastFinishedAt, books.finishedReadCount, books.lastActivityAt].map(desc),
  }[sort];
  return [...terms, ROW_ID];
}

export function listBooks(
  executor: Executor,
  filter: BookFilter,
  sort: BookSort,
  { offset, limit }: PageRange,
): Promise<Book[]> {
  const order = buildOrder(filter, sort);
  // Selecting row IDs first keeps skipped rows and their tags out of the sorter.
  const pageRowIds = executor
    .select({ rowId: ROW_ID })
    .from(books)
    .where(buildCondition(filter, sort))
    .orderBy(...order)
    .limit(limit)
    .offset(offset);
  return executor
    .select(bookColumns)
    .from(books)
    .where(inArray(ROW_ID, pageRowIds))
    .orderBy(...order)
    .all();
}

export async function countBooks(executor: Executor, filter: BookFilter): Promise<number> {
  const query = executor
    .select({ bookCount: BOOK_COUNT })
    .from(books)
    .where(buildCondition(filter));
  return (await query.get())?.bookCount ?? 0;
}

export async function countBooksByShelf(executor: Executor): Promise<Record<Shelf, number>> {
  const rows = await executor
    .select({ shelf: books.shelf, bookCount: BOOK_COUNT })
    .from(books)
    .groupBy(books.shelf)
    .all();
  const counts = { toRead: 0, reading: 0, finished: 0 };
  for (const { shelf, bookCount } of rows) counts[shelf] = bookCount;
  return counts;
}

/** Returns the book on Reading that was last added, moved or read. */
export async function findCurrentBook(executor: Executor): Promise<Book | null> {
  const [book] = await listBooks(executor, { shelf: 'reading' }, 'recent', { offset: 0, limit: 1 });
  return book ?? null;
}

/** Lists, oldest first, the books that share an ISBN or a match key with one of `identities`. */
export function listMatchCandidates(
  executor: Executor,
  identities: BookIdentity[],
): Promise<Book[]> {
  const isbn13s = identities.flatMap(({ isbn13 }) => isbn13 ?? []);
  return executor
    .select(bookColumns)
    .from(books)
    .where(
      or(isInList(books.isbn13, isbn13s), isInList(books.matchKey, identities.map(toMatchKey))),
    )
    .orderBy(books.createdAt)
    .all();
}
