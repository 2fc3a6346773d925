import { and, between, count, desc, eq, sql } from 'drizzle-orm';
import { toTagKey } from '@/domain/books/textKeys';
import type { PageRange } from '@/domain/pageRange';
import { MAX_RATING } from '@/domain/rating';
import { getYearPeriod, type Period } from '@/domain/stats/periods';
import type { DayTotals, Totals } from '@/domain/stats/totals';
import type { Executor } from '../database';
import { books } from '../schema/books';
import { reads } from '../schema/reads';
import { dailyTotals, tagTotals } from '../schema/stats';
import { bookColumns } from './bookRepository';

/** Without `year`, matches all time, which includes undated reads. */
export interface FinishedReadFilter {
  year?: number;
  tag?: string;
}

function isFinishedInYear(year: number) {
  const { start, end } = getYearPeriod(year);
  return between(reads.finishedAt, start, end);
}

/** Lists the days of `period` that have any total, in order. */
export function listDayTotals(executor: Executor, { start, end }: Period): Promise<DayTotals[]> {
  const { date, pageCount, readMs, finishedCount } = dailyTotals;
  return executor
    .select({ date, pageCount, readMs, finishedCount })
    .from(dailyTotals)
    .where(between(date, start, end))
    .orderBy(date)
    .all();
}

/** Returns each of `periods` with its totals. */
export async function listPeriodTotals(
  executor: Executor,
  periods: Period[],
): Promise<(Period & Totals)[]> {
  const rows = await executor.values<[string, string, number, number, number]>(sql`
    select value ->> 'start', value ->> 'end', total(page_count), total(read_ms), total(finished_count)
    from json_each(${JSON.stringify(periods)})
    left join daily_totals on date between value ->> 'start' and value ->> 'end'
    group by key order by key`);
  return rows.map(([start, end, pageCount, readMs, finishedCount]) => ({
    start,
    end,
    pageCount,
    readMs,
    finishedCount,
  }));
}

/** Lists the years that have any total, oldest first, with one index seek per year. */
export async function listReadingYears(executor: Executor): Promise<number[]> {
  const rows = await executor.values<[number]>(sql`
    with recursive years (first_date) as (
      select min(date) from daily_totals
      union all
      select (select min(date) from daily_totals where date > substr(first_date, 1, 4) || '-12-31')
      from years where first_date is not null)
    select cast(substr(first_date, 1, 4) as integer) from years where first_date is not null`);
  return rows.flat();
}

/** Counts the reads finished in `year` by rating. Index 0 is half a star. */
export async function countRatings(executor: Executor, year: number): Promise<number[]> {
  const rows = await executor
    .select({ rating: reads.rating, readCount: count() })
    .from(reads)
    .where(isFinishedInYear(year))
    .groupBy(reads.rating);
  return Array.from(
    { length: MAX_RATING },
    (_, index) => rows.find((row) => row.rating === index + 1)?.readCount ?? 0,
  );
}

/** Lists the `limit` tags with the most finished reads that match the filter. */
export function listTagTotals(
  executor: Executor,
  { year, tag }: FinishedReadFilter,
  limit: number,
) {
  const readCount = sql<number>`sum(${tagTotals.readCount})`;
  return executor
    .select({ name: sql<string>`min(${tagTotals.name})`, readCount })
    .from(tagTotals)
    .where(
      and(
        year === undefined ? undefined : eq(tagTotals.year, year),
        tag === undefined ? undefined : eq(tagTotals.tagKey, toTagKey(tag)),
      ),
    )
    .groupBy(tagTotals.tagKey)
    .orderBy(desc(readCount), tagTotals.tagKey)
    .limit(limit)
    .all();
}

function buildFinishedCondition({ year, tag }: FinishedReadFilter) {
  return and(
    // A literal, so that the partial index `reads_finished` applies.
    sql`reads.status = 'finished'`,
    year === undefined ? undefined : isFinishedInYear(year),
    tag === undefined
      ? undefined
      : sql`exists (select 1 from book_tags where tag_key = ${toTagKey(tag)} and book_id = reads.book_id)`,
  );
}

export async function countFinishedReads(executor: Executor, { year, tag }: FinishedReadFilter) {
  const [row] = await (tag === undefined
    ? executor.select({ readCount: count() }).from(reads).where(buildFinishedCondition({ year }))
    : listTagTotals(executor, { year, tag }, 1));
  return row?.readCount ?? 0;
}

/** Lists finished reads with their books, newest first and undated last. */
export function listFinishedReads(
  executor: Executor,
  filter: FinishedReadFilter,
  { offset, limit }: PageRange,
) {
  const order = sql`reads.finished_at desc, reads.rowid desc`;
  const { id, finishedAt, rating, format, length } = reads;
  // The subquery selects the page first, so only its books and their tags are read.
  return executor
    .select({ id, finishedAt, rating, format, length, book: bookColumns })
    .from(reads)
    .innerJoin(books, eq(books.id, reads.bookId))
    .where(
      sql`reads.rowid in (select rowid from reads where ${buildFinishedCondition(filter)}
        order by ${order} limit ${limit} offset ${offset})`,
    )
    .orderBy(order)
    .all();
}
