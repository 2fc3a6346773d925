import { afterEach, expect, test, vi } from 'vitest';
import { getYear, MINUTE_MS, toLocalDate } from '@/domain/localDate';
import { createLibraryBuilder } from '../../../dev/sample/libraryBuilder';
import { createTestApp } from '../../support/testApp';

const LONDON = 'Europe/London';
const AUCKLAND = 'Pacific/Auckland';
const HONOLULU = 'Pacific/Honolulu';

afterEach(() => void vi.unstubAllEnvs());

// A session is [local start time, seconds read, time zone]. `minutes` is keyed by month and day.
test.each([
  {
    name: 'a session across midnight counts on both days, and its time on the second',
    sessions: [['2026-06-13T23:50', 1_200]],
    now: ['2026-06-15T09:00'],
    expected: { streak: 2, minutes: { '06-13': 0, '06-14': 20 } },
  },
  {
    name: 'a streak is alive until the end of the next day',
    sessions: [['2026-06-14T00:00', 60]],
    now: ['2026-06-15T23:59'],
    expected: { streak: 1, minutes: { '06-14': 1 } },
  },
  {
    name: 'a streak breaks after a day with no reading',
    sessions: [['2026-06-14T23:00', 60]],
    now: ['2026-06-16T00:00'],
    expected: { streak: 0, minutes: { '06-14': 1 } },
  },
  {
    name: 'a 59-second session adds time but no streak day',
    sessions: [['2026-06-15T10:00', 59]],
    now: ['2026-06-15T12:00'],
    expected: { streak: 0, minutes: { '06-15': 59 / 60 } },
  },
  {
    name: 'the 23-hour day of daylight saving',
    sessions: [
      ['2026-03-28T23:30', 60],
      ['2026-03-29T00:45', 1_800],
      ['2026-03-30T00:05', 60],
    ],
    now: ['2026-03-30T12:00'],
    expected: { streak: 3, minutes: { '03-28': 1, '03-29': 30, '03-30': 1 } },
  },
  {
    name: 'the 25-hour day of daylight saving',
    sessions: [
      ['2026-10-25T00:05', 10_800],
      ['2026-10-25T23:55', 60],
    ],
    now: ['2026-10-26T23:30'],
    expected: { streak: 1, minutes: { '10-25': 181 } },
  },
  {
    name: 'travel west to an earlier date keeps the days and the streak',
    sessions: [
      ['2026-06-14T08:00', 60, AUCKLAND],
      ['2026-06-15T08:00', 60, AUCKLAND],
    ],
    now: ['2026-06-14T21:00', HONOLULU],
    expected: { streak: 2, minutes: { '06-14': 1, '06-15': 1 } },
  },
  {
    name: 'travel east moves no session to another day',
    sessions: [
      ['2026-06-13T22:00', 60, HONOLULU],
      ['2026-06-14T23:00', 60],
    ],
    now: ['2026-06-15T23:00', AUCKLAND],
    expected: { streak: 2, minutes: { '06-13': 1, '06-14': 1 } },
  },
  {
    name: 'a streak continues over New Year, and time belongs to the new year',
    sessions: [
      ['2025-12-30T12:00', 600],
      ['2025-12-31T23:45', 1_800],
    ],
    now: ['2026-01-01T10:00'],
    expected: { streak: 3, minutes: { '01-01': 30 } },
  },
  {
    name: 'a leap day joins February to March',
    sessions: [
      ['2028-02-28T12:00', 60],
      ['2028-02-29T12:00', 60],
      ['2028-03-01T12:00', 60],
    ],
    now: ['2028-03-01T13:00'],
    expected: { streak: 3, minutes: { '02-28': 1, '02-29': 1, '03-01': 1 } },
  },
  {
    name: 'a missed leap day breaks the streak',
    sessions: [
      ['2028-02-28T12:00', 60],
      ['2028-03-01T12:00', 60],
    ],
    now: ['2028-03-01T13:00'],
    expected: { streak: 1, minutes: { '02-28': 1, '03-01': 1 } },
  },
])('$name', async ({ sessions, now, expected }) => {
  const { device, services, seedLibrary } = await createTestApp();
  const { clock } = device;
  const { addBook, addRead, records } = createLibraryBuilder();
  const { bookId } = addRead(addBook({ title: 'Emma', shelf: 'reading' }), { status: 'active' });
  await seedLibrary(records);
  function setLocalTime(time, timeZone) {
    vi.stubEnv('TZ', timeZone ?? LONDON);
    clock.shiftWallClock(new Date(time).getTime() - clock.now());
  }

  for (const [time, seconds, timeZone] of sessions) {
    setLocalTime(time, timeZone);
    await services.sessions.startSession({ bookId, plannedMinutes: 240, isBlocking: false });
    clock.advanceTime(Number(seconds) * 1_000);
    await services.sessions.endSession();
  }
  setLocalTime(now[0], now[1]);
  const today = toLocalDate(clock.now());
  const { streak, days } = await services.stats.getYearStats(getYear(today), today);
  expect({
    streak: streak.dayCount,
    minutes: Object.fromEntries(days.map((day) => [day.date.slice(5), day.readMs / MINUTE_MS])),
  }).toEqual(expected);
});
