import { describe, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '@/domain/localDate';
import { createCalendarLayout } from '@/domain/stats/calendarLayout';
import { getAxisMax } from '@/domain/stats/chartScale';
import { getGoalStatus } from '@/domain/stats/goal';
import { getComparisonPeriod, getPeriod } from '@/domain/stats/periods';
import { computeChange } from '@/domain/stats/totals';
import { createLibraryBuilder } from '../../../dev/sample/libraryBuilder';
import { buildSampleLibrary } from '../../../dev/sample/sampleLibrary';
import { createTestApp } from '../../support/testApp';
import { createBackupTestApp } from '../backup/backupTestApp';

const TODAY = '2026-06-15';
const [SUNDAY, MONDAY, SATURDAY] = [0, 1, 6];

describe('a tagged book of 300 pages or 600 audio minutes', () => {
  const finished = { status: 'finished', finishedAt: TODAY };
  const YESTERDAY = '2026-06-14';

  // A day is [date, pages, minutes].
  test.each([
    {
      name: 'a past read counts its pages on its finish date, and makes no streak day',
      addRecords: ({ addRead }) => addRead(finished),
      expected: { total: 1, allTime: 1, streak: 0, days: [[TODAY, 300, 0]] },
    },
    {
      name: 'only the unlogged remainder falls on the finish date',
      addRecords: ({ addRead, addProgress }) => addProgress(addRead(finished), YESTERDAY, 120),
      expected: {
        total: 1,
        allTime: 1,
        streak: 1,
        days: [
          [YESTERDAY, 120, 0],
          [TODAY, 180, 0],
        ],
      },
    },
    {
      name: 'a starting position counts toward no day',
      addRecords: ({ addRead }) => addRead({ ...finished, startPosition: 250 }),
      expected: { total: 1, allTime: 1, streak: 0, days: [[TODAY, 50, 0]] },
    },
    {
      name: 'each reread counts in its own year',
      addRecords: ({ addRead }) =>
        ['2025-12-31', '2026-01-01', TODAY].map((finishedAt) =>
          addRead({ ...finished, finishedAt }),
        ),
      expected: {
        total: 2,
        allTime: 3,
        streak: 0,
        days: [
          ['2026-01-01', 300, 0],
          [TODAY, 300, 0],
        ],
      },
    },
    {
      name: 'an abandoned read keeps its logged pages and time, and is not finished',
      addRecords: ({ addRead, addSession }) =>
        addSession(addRead({ status: 'abandoned', abandonedAt: TODAY }), {
          date: YESTERDAY,
          minutes: 25,
          endPosition: 40,
        }),
      expected: { total: 0, allTime: 0, streak: 1, days: [[YESTERDAY, 40, 25]] },
    },
    {
      name: 'a read-earlier read counts only for all-time tags',
      addRecords: ({ addRead }) => addRead({ status: 'finished' }),
      expected: { total: 0, allTime: 1, streak: 0, days: [] },
    },
    {
      name: 'timed audio counts elapsed time, and its remainder adds nothing',
      addRecords: ({ addRead, addSession }) =>
        addSession(addRead({ ...finished, format: 'audio' }), {
          date: TODAY,
          minutes: 30,
          endPosition: 45,
        }),
      expected: { total: 1, allTime: 1, streak: 1, days: [[TODAY, 0, 30]] },
    },
    {
      name: 'audio logged without a timer counts the minutes listened, and a streak day',
      addRecords: ({ addRead, addProgress }) =>
        addProgress(addRead({ status: 'active', format: 'audio' }), TODAY, 45),
      expected: { total: 0, allTime: 0, streak: 1, days: [[TODAY, 0, 45]] },
    },
  ])('$name', async ({ addRecords, expected }) => {
    const { services, seedLibrary } = await createTestApp();
    const builder = createLibraryBuilder();
    const book = builder.addBook({
      title: 'Emma',
      pageCount: 300,
      audioMinutes: 600,
      tags: ['classics'],
    });
    addRecords({ ...builder, addRead: (fields) => builder.addRead(book, fields) });
    await seedLibrary(builder.records);

    const countTagged = async (year) =>
      (await services.stats.listTagTotals(year, 1))[0]?.readCount ?? 0;
    const { finishedCount, streak, days } = await services.stats.getYearStats(2026, TODAY);
    expect({
      total: finishedCount,
      allTime: await countTagged(undefined),
      streak: streak.dayCount,
      days: days.map((day) => [day.date, day.pageCount, day.readMs / MINUTE_MS]),
    }).toEqual(expected);
    expect(await countTagged(2026)).toBe(expected.total);
  });
});

test('a restore reproduces the stats, and deleting all data clears them', async () => {
  const app = await createBackupTestApp();
  const { stats } = app.services;
  const getStats = () =>
    Promise.all([
      stats.getYearStats(2026, TODAY),
      stats.listTagTotals(undefined, 99),
      stats.listYears(2026),
    ]);
  const emptyStats = await getStats();
  await app.seedLibrary(buildSampleLibrary(app.device.clock.now()));
  const libraryStats = await getStats();
  expect(libraryStats).not.toEqual(emptyStats);

  await app.restoreText(await app.exportText());
  expect(await getStats()).toEqual(libraryStats);
  await app.backup.deleteAllData();
  expect(await getStats()).toEqual(emptyStats);
});

describe('yearly goal', () => {
  test.each([
    ['2026-01-01', 0, 'onSchedule', 0],
    ['2026-07-02', 12, 'onSchedule', 0],
    ['2026-07-02', 13, 'ahead', 1],
    ['2026-07-02', 9, 'behind', 3],
    ['2026-12-31', 23, 'behind', 1],
    ['2027-01-01', 20, 'missed', 4],
    ['2026-03-01', 24, 'reached', 0],
    ['2027-03-01', 26, 'exceeded', 2],
    ['2025-06-01', 0, 'onSchedule', 0],
  ])('on %s, %i of 24 books is %s by %i', (today, finishedCount, status, count) => {
    expect(getGoalStatus({ year: 2026, targetBooks: 24 }, finishedCount, today)).toEqual({
      status,
      count,
    });
  });

  test('belongs to one year, and keeps its value when a change is refused', async () => {
    const { services, runSql } = await createTestApp();
    for (const [year, targetBooks] of [
      [2024, 5],
      [2025, 12],
      [2026, 20],
      [2026, 30],
    ])
      await services.stats.setGoal({ year, targetBooks });
    await services.stats.removeGoal(2024);
    for (const targetBooks of [0, 1.5, 10_000, NaN]) {
      await expect(services.stats.setGoal({ year: 2026, targetBooks })).rejects.toMatchObject({
        code: 'goalOutOfRange',
      });
    }
    expect(await runSql('select * from goals')).toEqual([
      [2025, 12],
      [2026, 30],
    ]);
    expect(await services.stats.listYears(2027)).toEqual([2027, 2026, 2025]);
  });
});

describe('trends', () => {
  test('need Pro, and reach back to the first year with reading', async () => {
    const { services, seedLibrary, setProAccess } = await createTestApp();
    const { addBook, addRead, records } = createLibraryBuilder();
    addRead(addBook({ title: 'Emma' }), { status: 'finished', finishedAt: '2007-12-31' });
    await seedLibrary(records);
    expect(await services.stats.getTrend('year', TODAY, MONDAY)).toBeNull();
    await setProAccess(true);
    const { periods } = await services.stats.getTrend('year', TODAY, MONDAY);
    expect(periods.map((period) => period.finishedCount)).toEqual([1, ...Array(19).fill(0)]);
  });

  test.each([
    ['week', '2026-01-01', '2025-12-29/2026-01-04', '2025-12-22/2025-12-25'],
    ['week', '2026-01-04', '2025-12-29/2026-01-04', '2025-12-22/2025-12-28'],
    ['month', '2026-01-10', '2026-01-01/2026-01-31', '2025-12-01/2025-12-10'],
    ['month', '2026-03-30', '2026-03-01/2026-03-31', '2026-02-01/2026-02-28'],
    ['month', '2028-02-29', '2028-02-01/2028-02-29', '2028-01-01/2028-01-31'],
    ['year', '2028-02-29', '2028-01-01/2028-12-31', '2027-01-01/2027-02-28'],
  ] as const)('the %s of %s is %s, compared with %s', (unit, today, ...expected) => {
    const period = getPeriod(today, unit, MONDAY);
    const periods = [period, getComparisonPeriod(period, unit, today)];
    expect(periods.map(({ start, end }) => `${start}/${end}`)).toEqual(expected);
  });

  test.each([
    [MONDAY, '2025-12-29', '2026-01-04'],
    [SUNDAY, '2026-01-04', '2026-01-10'],
    [SATURDAY, '2026-01-03', '2026-01-09'],
  ])(
    'with first weekday %i, the week of Sunday 4 January is %s to %s',
    (firstWeekday, start, end) => {
      expect(getPeriod('2026-01-04', 'week', firstWeekday)).toEqual({ start, end });
    },
  );

  test.each([
    ['pageCount', 150, 100, { direction: 'up', fraction: 0.5 }],
    ['pageCount', 0, 100, { direction: 'down', fraction: 1 }],
    ['pageCount', 1_001, 1_000, { direction: 'up', fraction: null, difference: 1 }],
    ['finishedCount', 2, 0, { direction: 'up', fraction: null, difference: 2 }],
    ['readMs', 61_000, 119_000, { direction: 'unchanged' }],
  ] as const)('%s of %i against %i', (metric, value, baseline, expected) => {
    expect(computeChange(metric, value, baseline)).toMatchObject(expected);
  });
});

test.each([
  ['finishedCount', 0, 2],
  ['finishedCount', 3, 4],
  ['pageCount', 1_040, 1_200],
  ['pageCount', 1_700, 2_000],
  ['pageCount', 2_052, 2_400],
  ['readMs', 25 * MINUTE_MS, 30 * MINUTE_MS],
  ['readMs', 61 * MINUTE_MS, 2 * HOUR_MS],
] as const)('the %s axis for %i ends at %i', (metric, maxValue, expected) => {
  expect(getAxisMax(metric, maxValue)).toBe(expected);
});

test.each([
  [2012, MONDAY],
  [2028, SUNDAY],
  [2016, SATURDAY],
])(
  'the calendar holds %i, which touches 54 weeks that start on weekday %i',
  (year, firstWeekday) => {
    const layout = createCalendarLayout(year, firstWeekday);
    const lastCell = { band: 1, column: 26, row: 0 };
    expect(layout.getCell(0)).toEqual({ band: 0, column: 0, row: 6 });
    expect(layout.getCell(layout.dayCount - 1)).toEqual(lastCell);
    expect(layout.getDate(layout.getCellIndex(lastCell))).toBe(`${year}-12-31`);
  },
);
