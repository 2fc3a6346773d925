import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deleteLibraryRecords } from '@/db/repositories/backupRepository';
import { bookTags } from '@/db/schema/books';
import { progressEntries } from '@/db/schema/progress';
import { reads } from '@/db/schema/reads';
import { sessions } from '@/db/schema/sessions';
import { addDays, getYear } from '@/domain/localDate';
import { PERIOD_UNITS } from '@/domain/stats/periods';
import { createLibraryBuilder } from '../../../dev/sample/libraryBuilder';
import { createTestApp } from '../../support/testApp';
import { createNaiveStats } from './naiveStats';

const TODAY = '2026-01-05';
const SUNDAY = 0;
const DATES = [
  '2024-02-29',
  '2025-01-05',
  '2025-11-30',
  ...Array.from({ length: 10 }, (_, index) => addDays(TODAY, index - 9)),
];
const TREND_RANGES = {
  week: { count: 12, start: '2025-10-19', end: '2026-01-10' },
  month: { count: 12, start: '2025-02-01', end: '2026-01-31' },
  year: { count: 5, start: '2022-01-01', end: '2026-12-31' },
};

const date = fc.constantFrom(...DATES);
const format = fc.constantFrom('print', 'ebook', 'audio');
const length = fc.option(fc.integer({ min: 1, max: 200 }));
const rating = fc.option(fc.integer({ min: 1, max: 10 }));
const readMs = fc.constantFrom(0, 59_999, 60_000, 1_500_000);
const tag = fc.constantFrom('essays', 'Essays', 'poetry', 'sf');
const distance = fc.constantFrom(0, 1, 17, 60);

const logItem = fc.record({
  kind: fc.constantFrom('entry', 'session', 'loggedSession'),
  date,
  startedOn: date,
  readMs,
  distance,
});
const read = fc.record({
  outcome: fc.oneof(
    { weight: 2, arbitrary: fc.record({ status: fc.constant('finished'), finishedAt: date }) },
    fc.record({ status: fc.constantFrom('finished', 'abandoned') }),
  ),
  fields: fc.record({ format, length, rating, startPosition: distance }),
  log: fc.array(logItem, { maxLength: 4 }),
});
const library = fc.array(
  fc.record({ tags: fc.array(tag, { maxLength: 3 }), reads: fc.array(read, { maxLength: 3 }) }),
  { minLength: 2, maxLength: 6 },
);

/** Generates `statement`, applied to one random row of `table`. */
function defineMutation(table, statement, ...parameters) {
  const key = table === 'book_tags' ? 'book_id, position' : 'id';
  const condition = `where (${key}) = (select ${key} from ${table}
    limit 1 offset ? % max(1, (select count(*) from ${table})))`;
  return fc.tuple(fc.constant(`${statement} ${condition}`), fc.tuple(...parameters, fc.nat(999)));
}
const defineUpdate = (table, assignments, ...parameters) =>
  defineMutation(table, `update or ignore ${table} set ${assignments}`, ...parameters);

const mutation = fc.oneof(
  ...['books', 'book_tags', 'reads', 'sessions', 'progress_entries'].map((table) =>
    defineMutation(table, `delete from ${table}`),
  ),
  defineUpdate('reads', "status = 'finished', read_earlier = 0, finished_at = ?", date),
  defineUpdate('reads', "status = 'finished', read_earlier = 1, finished_at = null"),
  defineUpdate(
    'reads',
    'status = ?, read_earlier = 0, finished_at = null',
    fc.constantFrom('active', 'abandoned'),
  ),
  defineUpdate('reads', 'format = ?', format),
  defineUpdate('reads', 'length = ?', length),
  defineUpdate('reads', 'start_position = ?', distance),
  defineUpdate('sessions', 'read_ms = ?', readMs),
  defineUpdate('sessions', 'started_on = ?', date),
  defineUpdate('sessions', 'last_ran_on = ?', date),
  defineUpdate('sessions', "state = 'running', ended_at = null"),
  defineUpdate('progress_entries', 'date = ?', date),
  defineUpdate('progress_entries', 'session_id = null'),
  defineUpdate('progress_entries', 'start_position = 0'),
  defineUpdate('progress_entries', 'end_position = start_position + ?', distance),
  defineUpdate('book_tags', "tag_key = 'drama', name = 'Drama'"),
  defineMutation('books', "insert or ignore into book_tags select id, 9, 'sf', 'SF' from books"),
  defineMutation(
    'reads',
    `insert into progress_entries select 'added-' || (select revision from library_revision),
      id, null, ?, 0, ?, 0 from reads`,
    date,
    distance,
  ),
);

function buildRecords(books) {
  const builder = createLibraryBuilder();
  for (const { tags, reads: bookReads } of books) {
    const book = builder.addBook({ title: 'Book', tags });
    for (const { outcome, fields, log } of bookReads) {
      const addedRead = builder.addRead(book, { ...outcome, ...fields });
      let position = fields.startPosition;
      for (const { kind, distance: step, ...item } of log) {
        const endPosition = kind === 'session' ? undefined : (position += step);
        if (kind === 'entry') builder.addProgress(addedRead, item.date, endPosition);
        else builder.addSession(addedRead, { ...item, minutes: 30, endPosition });
      }
    }
  }
  return builder.records;
}

function expectContiguous(periods, { count, start, end }) {
  expect(periods).toHaveLength(count);
  expect([...periods.map((period) => period.start), addDays(end, 1)]).toEqual([
    start,
    ...periods.map((period) => addDays(period.end, 1)),
  ]);
}

async function expectNaiveResults({ database, services: { stats } }) {
  const naive = createNaiveStats(
    await database.read(async (executor) => ({
      reads: await executor.select().from(reads),
      sessions: await executor.select().from(sessions),
      entries: await executor.select().from(progressEntries),
      tags: await executor.select().from(bookTags),
    })),
  );
  const expectPeriods = (periods) => expect(periods).toMatchObject(periods.map(naive.getTotals));
  const days = naive.listDays(DATES);
  expect(await stats.listYears(2026)).toEqual([
    ...new Set([2026, ...days.map((day) => getYear(day.date)).reverse()]),
  ]);

  for (const year of [2024, 2025, 2026]) {
    const yearStats = await stats.getYearStats(year, TODAY);
    const finishedReads = naive.listFinishedReads(year);
    expectPeriods(yearStats.months);
    expectContiguous(yearStats.months, { count: 12, start: `${year}-01-01`, end: `${year}-12-31` });
    const { books, ...shareTotals } = await stats.getShareContent(year);
    const { pageCount } = naive.getTotals({ start: `${year}-01-01`, end: `${year}-12-31` });
    expect(shareTotals).toEqual({ year, pageCount, finishedCount: finishedReads.length });
    expect(books.map(({ id }) => id).sort()).toEqual(
      finishedReads.map(({ bookId }) => bookId).sort(),
    );
    expect(yearStats).toMatchObject({
      finishedCount: finishedReads.length,
      streak: naive.getStreak(TODAY),
      days: days.filter((day) => getYear(day.date) === year),
      ratingCounts: Array.from(
        { length: 10 },
        (_, index) => finishedReads.filter((item) => item.rating === index + 1).length,
      ),
    });
  }
  for (const unit of PERIOD_UNITS) {
    const trend = await stats.getTrend(unit, TODAY, SUNDAY);
    expectPeriods([...trend.periods, ...trend.comparisons]);
    expectContiguous(trend.periods, TREND_RANGES[unit]);
  }
  for (const year of [undefined, 2025]) {
    const tagTotals = await stats.listTagTotals(year, 10);
    expect(tagTotals.map((total) => [total.name.toLowerCase(), total.readCount])).toEqual(
      naive.listTagTotals(year),
    );
    for (const tagName of [undefined, 'ESSAYS']) {
      const expected = naive.listFinishedReads(year, tagName?.toLowerCase());
      const listed = await stats.listFinishedReads(
        { year, tag: tagName },
        { offset: 0, limit: 99 },
      );
      expect(await stats.countFinishedReads({ year, tag: tagName })).toBe(expected.length);
      expect(listed.map(({ id }) => id).sort()).toEqual(expected.map(({ id }) => id).sort());
      const finishDates = listed.map((item) => item.finishedAt ?? '');
      expect(finishDates).toEqual([...finishDates].sort().reverse());
    }
  }
}

test('every aggregate equals a naive calculation after random inserts, edits and deletes', async () => {
  const app = await createTestApp();
  await app.setProAccess(true);
  const deleteLibrary = () => app.database.write(deleteLibraryRecords);
  const property = fc.asyncProperty(
    library,
    fc.array(mutation, { maxLength: 20, size: 'max' }),
    async (books, mutations) => {
      await app.seedLibrary(buildRecords(books));
      for (const [statement, parameters] of mutations) await app.runSql(statement, parameters);
      await expectNaiveResults(app);
      await deleteLibrary();
      expect(
        await app.runSql('select date from daily_totals union all select name from tag_totals'),
      ).toEqual([]);
    },
  );
  await fc.assert(property.beforeEach(deleteLibrary), { seed: 6, numRuns: 80 });
});
