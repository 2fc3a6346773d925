import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '@/domain/localDate';
import { parsePositionDraft } from '@/domain/progress/positionDraft';
import { computePace } from '@/domain/progress/readLog';
import { createLibraryBuilder } from '../../dev/sample/libraryBuilder';
import { findInvariantViolations } from '../support/invariants';
import { createTestApp } from '../support/testApp';

const TODAY = '2026-06-15';

async function createFixture(addRecords = () => undefined, bookFields = {}) {
  const app = await createTestApp();
  const builder = createLibraryBuilder();
  const book = builder.addBook({ title: 'Emma', shelf: 'reading', pageCount: 400, ...bookFields });
  const read = builder.addRead(book, { status: 'active', startedAt: '2026-06-10' });
  addRecords(builder, read);
  await app.seedLibrary(builder.records);
  const { progress } = app.services;
  const getLog = () => progress.getReadLog({ readId: read.id });
  return {
    ...app,
    ...builder.records,
    read,
    progress,
    getLog,
    saveProgress: (input) => progress.saveProgress({ readId: read.id, date: TODAY, ...input }),
    getSpans: async () =>
      (await getLog()).entries.map((entry) => [entry.startPosition, entry.endPosition]),
  };
}

function addThreeSessions(builder, read) {
  builder.addSession(read, { date: '2026-06-10', minutes: 30, endPosition: 20 });
  builder.addSession(read, { date: '2026-06-12', minutes: 30, endPosition: 50 });
  builder.addSession(read, { date: '2026-06-14', minutes: 60, endPosition: 90 });
}

describe('progress service', () => {
  test.each([89, 401, 100.5, NaN])('rejects position %d after page 90 of 400', async (position) => {
    const { saveProgress } = await createFixture(addThreeSessions);
    await expect(saveProgress({ position })).rejects.toMatchObject({
      code: 'positionOutOfRange',
      details: { min: 90, max: 400 },
    });
  });

  test('inserts a backdated entry between its neighbours', async () => {
    const { saveProgress, getSpans, getLog } = await createFixture(addThreeSessions);
    await expect(saveProgress({ date: '2026-06-11', position: 51 })).rejects.toMatchObject({
      details: { min: 20, max: 50 },
    });
    await saveProgress({ date: '2026-06-11', position: 35 });
    expect(await getSpans()).toEqual([
      [0, 20],
      [20, 35],
      [35, 50],
      [50, 90],
    ]);
    expect((await getLog()).sessions[1]).toMatchObject({ startPage: 35, endPage: 50 });
  });

  test('moves the start of the read to an earlier entry and rejects a future one', async () => {
    const { saveProgress, getLog } = await createFixture();
    await saveProgress({ date: '2026-06-01', position: 5 });
    expect((await getLog()).read.startedAt).toBe('2026-06-01');
    await expect(saveProgress({ date: '2026-06-16', position: 9 })).rejects.toMatchObject({
      code: 'logDateTooLate',
    });
  });

  test('appends progress of today after an entry dated tomorrow by travel', async () => {
    const { saveProgress, getSpans } = await createFixture((builder, read) =>
      builder.addProgress(read, '2026-06-16', 30),
    );
    await saveProgress({ position: 40 });
    expect(await getSpans()).toEqual([
      [0, 30],
      [30, 40],
    ]);
  });

  test('attaches an entry to the last unlogged session and stores minutesListened', async () => {
    const { saveProgress, getLog, sessions } = await createFixture(
      (builder, read) => {
        builder.addProgress(read, '2026-06-13', 60);
        builder.addSession(read, { date: '2026-06-14', minutes: 20, isLogPending: true });
      },
      { format: 'audio', audioMinutes: 600 },
    );
    await saveProgress({ date: '2026-06-14', position: 90 });
    const log = await getLog();
    expect(log.entries[1]).toMatchObject({ sessionId: sessions[0].id, date: '2026-06-14' });
    expect(log.sessions[0]).toMatchObject({
      minutesListened: 30,
      endPage: null,
      isLogPending: false,
    });
  });

  test('deleting a session links the next entry to the previous one', async () => {
    const { progress, read, sessions, getSpans, getLog } = await createFixture(addThreeSessions);
    await progress.deleteProgress(read.id, { sessionId: sessions[1].id });
    expect(await getSpans()).toEqual([
      [0, 20],
      [20, 90],
    ]);
    expect((await getLog()).sessions).toHaveLength(2);
  });

  test('editing a session changes its date, time and the pace', async () => {
    const { saveProgress, sessions, getLog } = await createFixture(addThreeSessions);
    expect(computePace(await getLog())).toBe(45);
    await saveProgress({
      sessionId: sessions[2].id,
      date: '2026-06-13',
      position: 120,
      minutes: 120,
    });
    const log = await getLog();
    expect(log.sessions[2]).toMatchObject({
      startedOn: '2026-06-13',
      lastRanOn: '2026-06-13',
      readMs: 7_200_000,
      endPage: 120,
    });
    expect(computePace(log)).toBe(40);
  });

  test('the starting position is bounded by the first entry', async () => {
    const { progress, read, getSpans } = await createFixture(addThreeSessions);
    await expect(progress.setStartPosition(read.id, 21)).rejects.toMatchObject({
      code: 'positionOutOfRange',
    });
    await progress.setStartPosition(read.id, 15);
    expect((await getSpans())[0]).toEqual([15, 20]);
  });

  test('random edits keep the entries linked, in date order and mirrored on sessions', async () => {
    const operation = fc.record({
      kind: fc.constantFrom('add', 'add', 'edit', 'edit', 'delete', 'start'),
      index: fc.nat(),
      daysAgo: fc.nat(7),
      position: fc.nat(130),
    });
    const property = fc.asyncProperty(
      fc.array(operation, { minLength: 15, maxLength: 25 }),
      async (operations) => {
        const { progress, read, saveProgress, getLog, runSql } =
          await createFixture(addThreeSessions);
        for (const { kind, index, daysAgo, position } of operations) {
          const { entries } = await getLog();
          const entry = entries[index % entries.length];
          const target = entry?.sessionId ? { sessionId: entry.sessionId } : { entryId: entry?.id };
          const date = addDays(TODAY, -daysAgo);
          const actions = {
            add: () => saveProgress({ date, position }),
            edit: () => saveProgress({ ...target, date, position }),
            delete: () => progress.deleteProgress(read.id, target),
            start: () => progress.setStartPosition(read.id, position),
          };
          await actions[kind]().catch((error) => expect(error.code).toMatch(/^position/));
        }
        const { entries, sessions } = await getLog();
        const dates = entries.map((entry) => entry.date);
        expect(await findInvariantViolations(runSql)).toEqual([]);
        expect(dates).toEqual([...dates].sort());
        for (const session of sessions) {
          expect(entries.find((entry) => entry.sessionId === session.id)).toMatchObject({
            startPosition: session.startPage,
            endPosition: session.endPage,
            date: session.lastRanOn,
          });
        }
      },
    );
    await fc.assert(property, { seed: 41, numRuns: 25 });
  });
});

test.each([
  ['page', '431', '', 431],
  ['page', ' 1,020 ', '', 1020],
  ['page', '４３１', '', 431],
  ['page', '٤٣١', '', 431],
  ['page', '43.5', '', null],
  ['page', '-4', '', null],
  ['page', '', '', null],
  ['percent', '50%', '', 440],
  ['percent', '62,5', '', 550],
  ['percent', '47', '', 415],
  ['percent', '101', '', 889],
  ['time', '5', '2', 125],
  ['time', '90', '', 90],
  ['time', '', '', null],
])('parsePositionDraft reads %s %j with hours %j as %j', (unit, text, hoursText, expected) => {
  expect(parsePositionDraft({ unit, text, hoursText }, 880, { min: 415, max: 880 })).toBe(expected);
});
