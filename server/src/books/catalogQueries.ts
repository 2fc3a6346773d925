import type { Pool } from 'pg';

export const RESULT_LIMIT = 20;
const TIER_COUNT = 6;
const MAX_NEIGHBOR_COUNT = 64;

// A statement that reads several tables names `catalog.entries` first: see swapSchemas().

/** One title of a work. */
export interface CatalogEntry {
  workId: string;
  title: string;
  authors: string[];
  year: number | null;
  popularity: number;
  coverId: number | null;
  isbn13: string | null;
  pageCount: number | null;
}

/** A search for the `RESULT_LIMIT` most popular works that match both tsquery expressions. */
export interface EntryQuery {
  indexQuery: string;
  rowFilter: string;
}

const WORK_COLUMNS = 'work_id as "workId", title, authors, year, popularity';

/** Returns the union of the results of `queries` in the first `tierCount` popularity tiers. */
export async function findEntries(
  pool: Pool,
  queries: EntryQuery[],
  tierCount = TIER_COUNT,
): Promise<CatalogEntry[]> {
  if (queries.length === 0) return [];
  const { rows } = await pool.query<CatalogEntry>({
    name: 'findEntries',
    text: `
      select ${WORK_COLUMNS}, cover_id as "coverId", isbn13, page_count as "pageCount"
      from catalog.entries
      where id = any(array(
        select unnest(find_catalog_entries(index_query, row_filter, $3, $4))
        from unnest($1::tsquery[], $2::tsquery[]) queries (index_query, row_filter)))
      order by id`,
    values: [
      queries.map((query) => query.indexQuery),
      queries.map((query) => query.rowFilter),
      RESULT_LIMIT,
      tierCount,
    ],
  });
  return rows;
}

/**
 * Returns one entry for each known ISBN, in the order given, with that edition's ISBN, page count
 * and cover. An ISBN that several works claim resolves to the most popular one.
 */
export async function findEditions(pool: Pool, isbn13s: string[]): Promise<CatalogEntry[]> {
  const { rows } = await pool.query<CatalogEntry>({
    name: 'findEditions',
    text: `
      select distinct on (array_position($1::bigint[], editions.isbn13))
        ${WORK_COLUMNS}, coalesce(editions.cover_id, entries.cover_id) as "coverId",
        editions.isbn13, editions.page_count as "pageCount"
      from catalog.entries join catalog.editions on entry_id = id
      where editions.isbn13 = any($1::bigint[])
      order by array_position($1::bigint[], editions.isbn13), id`,
    values: [isbn13s],
  });
  return rows;
}

interface QueryStatistics {
  maxPopularity: number;
  /** The number of entries that contain each word. */
  wordCounts: number[];
  /** An upper bound on the number of entries that contain a word with the prefix. */
  prefixCount: number;
}

/** Returns undefined if the catalogue is empty. */
export async function readQueryStatistics(pool: Pool, words: string[], prefix: string) {
  const { rows } = await pool.query<QueryStatistics>({
    name: 'readQueryStatistics',
    text: `
      select
        popularity as "maxPopularity",
        array(
          select coalesce((select entry_count from catalog.words where word = term), 0)
          from unnest($1::text[]) with ordinality terms (term, index) order by index) as "wordCounts",
        coalesce(
          (select entry_count from catalog.prefixes where prefix = $2),
          (select sum(entry_count)::integer from catalog.words where word between $2 and $3),
          0) as "prefixCount"
      from catalog.entries where id = 1`,
    values: [words, prefix, `${prefix}\u{10ffff}`],
  });
  return rows[0];
}

export interface WordNeighbor {
  word: string;
  neighbor: string;
  entryCount: number;
}

/** Lists, most frequent first, catalogue words that share a one-character deletion with a word. */
export async function findWordNeighbors(pool: Pool, words: string[]): Promise<WordNeighbor[]> {
  if (words.length === 0) return [];
  const { rows } = await pool.query<WordNeighbor>({
    name: 'findWordNeighbors',
    text: `
      select term as word, neighbors.word as neighbor, entry_count as "entryCount"
      from unnest($1::text[]) term, lateral (
        select word, entry_count from catalog.words
        where list_deletions(word) && list_deletions(term)
        order by entry_count desc, word limit ${MAX_NEIGHBOR_COUNT}) neighbors
      order by entry_count desc, neighbor`,
    values: [words],
  });
  return rows;
}
