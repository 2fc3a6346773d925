import { deepStrictEqual } from 'node:assert';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AppError } from '@/domain/appError';
import { addDays, DAY_MS, toLocalDate } from '@/domain/localDate';
import { createLibraryBuilder } from '../../../dev/sample/libraryBuilder';
import { findInvariantViolations } from '../../support/invariants';
import { createTestApp } from '../../support/testApp';

const createMove =
  (type) =>
  ({ reads }, { bookId, endedAt, rating, format, length }) =>
    reads.moveBook(bookId, { type, finishedAt: endedAt, rating, edition: { format, length } });

/** Actions that can be undone resolve to their token. */
const ACTIONS = {
  start: createMove('start'),
  finish: createMove('finish'),
  postpone: createMove('postpone'),
  abandon: createMove('abandon'),
  resume: createMove('resume'),
  returnToFinished: createMove('returnToFinished'),
  finishRead: ({ reads }, { bookId, readId, endedAt, rating }) =>
    reads.moveBook(bookId, { type: 'finish', readId, finishedAt: endedAt, rating }),
  rate: ({ reads }, { bookId, rating }) => reads.rateBook(bookId, rating),
  addRead: ({ reads }, input) => reads.addPastRead(input.bookId, input),
  editRead: ({ reads }, input) => reads.editRead(input.readId, input),
  deleteRead: ({ reads }, { readId }) => reads.deleteRead(readId),
  editBook: ({ books }, { bookId, format, length }) =>
    books.editBook(bookId, { format, [format === 'audio' ? 'audioMinutes' : 'pageCount']: length }),
  logProgress: ({ progress }, { activeRead, today }) =>
    progress.saveProgress({
      readId: activeRead?.id ?? '',
      date: today,
      position: (activeRead?.activity.position ?? 0) + 60,
    }),
  undo: ({ reads }, { token }) => reads.undoAction(token),
};

const stepArbitrary = fc.noBias(
  fc.record({
    name: fc.constantFrom(
      ...Object.keys(ACTIONS),
      'start',
      'start',
      'logProgress',
      'logProgress',
      'undo',
    ),
    bookIndex: fc.constantFrom(0, 0, 0, 1),
    index: fc.nat(11),
    status: fc.constantFrom('finished', 'abandoned', 'active'),
    format: fc.constantFrom('print', 'ebook', 'audio'),
    length: fc.constantFrom(null, 50, 100, 300, 600),
    rating: fc.option(fc.integer({ min: 1, max: 11 })),
    startOffset: fc.constantFrom(null, null, -400, -30, 0),
    endOffset: fc.constantFrom(null, -400, -3, 0, 0, 0, 1),
    elapsedDays: fc.constantFrom(0, 0, 0, 1, 5),
  }),
);

/** Returns what `read`, a closed read, must be after `name` succeeded, or null if it may change. */
function getExpectedRead(read, name, { readId, latestReadId }, newRead) {
  if (['editRead', 'deleteRead'].includes(name) && read.id === readId) return null;
  if (name === 'finishRead' && read.id === readId && read.status === 'abandoned') return null;
  if (name === 'resume' && read.id === latestReadId && read.status === 'abandoned') return null;
  if (name === 'rate' && read.id === latestReadId) return { ...read, rating: newRead.rating };
  if (name === 'editBook' && read.length === null) return { ...read, length: newRead.length };
  return read;
}

function checkHistory({ book, reads }, today) {
  const sortKeys = reads.map((read) =>
    read.status === 'active' ? '9999' : (read.finishedAt ?? read.abandonedAt ?? ''),
  );
  deepStrictEqual(sortKeys, [...sortKeys].sort());
  deepStrictEqual(
    reads.filter((read) => (read.finishedAt ?? read.abandonedAt ?? '') > today),
    [],
  );
  deepStrictEqual(book.displayRating, reads.findLast((read) => read.rating)?.rating ?? book.rating);
  if (book.shelf === 'reading') deepStrictEqual(reads.at(-1).format, book.format);
}

function checkEarlierReads(name, input, history, newHistory) {
  for (const read of history.reads) {
    const newRead = newHistory.reads.find(({ id }) => id === read.id);
    const expectedRead = read.status !== 'active' && getExpectedRead(read, name, input, newRead);
    if (expectedRead) deepStrictEqual(newRead, expectedRead);
    if (read.activity.entryCount > 0 && !(name === 'deleteRead' && read.id === input.readId)) {
      deepStrictEqual(newRead.format === 'audio', read.format === 'audio');
      if (name !== 'logProgress') deepStrictEqual(newRead.activity, read.activity);
    }
  }
}

test(
  'random actions keep the invariants and every earlier read',
  { timeout: 120_000 },
  async () => {
    const { services, device, seedLibrary, runSql } = await createTestApp();
    const builder = createLibraryBuilder();
    const books = [
      builder.addBook({ title: 'Emma', pageCount: 300, shelf: 'reading' }),
      builder.addBook({ title: 'Kim', format: 'audio', shelf: 'reading' }),
    ];
    for (const book of books) {
      const read = builder.addRead(book, { status: 'active', startedAt: '2026-06-01' });
      builder.addSession(read, { date: '2026-06-02', minutes: 30, endPosition: 70 });
    }
    const loadHistories = () => Promise.all(books.map(({ id }) => services.reads.getHistory(id)));
    const outcomes = new Set();

    async function runSteps(steps) {
      await runSql('delete from books');
      await seedLibrary(builder.records);
      let histories = await loadHistories();
      const undoStates = books.map(({ id }) => ({ token: { id: '', bookId: id }, isValid: false }));

      for (const { name, bookIndex, index, startOffset, endOffset, ...step } of steps) {
        device.clock.advanceTime(step.elapsedDays * DAY_MS);
        const today = toLocalDate(device.clock.now());
        const history = histories[bookIndex];
        const undoState = undoStates[bookIndex];
        const input = {
          ...step,
          today,
          bookId: history.book.id,
          readId: history.reads[index % history.reads.length]?.id ?? '',
          latestReadId: history.reads.at(-1)?.id,
          activeRead: history.reads.find((read) => read.status === 'active'),
          startedAt: startOffset === null ? null : addDays(today, startOffset),
          endedAt: endOffset === null ? null : addDays(today, endOffset),
          token: undoState.token,
        };
        const [{ value: token, reason: error }] = await Promise.allSettled([
          ACTIONS[name](services, input),
        ]);
        if (error && !(error instanceof AppError)) throw error;
        outcomes.add(error?.code ?? name);
        if (name === 'undo')
          deepStrictEqual(error?.code, undoState.isValid ? undefined : 'undoExpired');

        const newHistories = await loadHistories();
        if (error) {
          deepStrictEqual(newHistories, histories);
          continue;
        }
        const newHistory = newHistories[bookIndex];
        deepStrictEqual(await findInvariantViolations(runSql), []);
        deepStrictEqual(newHistories[1 - bookIndex], histories[1 - bookIndex]);
        checkHistory(newHistory, today);
        if (name === 'undo') deepStrictEqual(newHistory, { ...undoState.history, undoToken: null });
        else checkEarlierReads(name, input, history, newHistory);

        Object.assign(undoState, token ? { token, history, isValid: true } : { isValid: false });
        histories = newHistories;
      }
    }

    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 10, maxLength: 30, size: 'max' }),
        runSteps,
      ),
      { seed: 20_260_615, numRuns: 50 },
    );
    expect([...outcomes]).toEqual(
      expect.arrayContaining([
        ...Object.keys(ACTIONS),
        ...['undoExpired', 'lengthBelowLoggedPage', 'readLoggedInPages', 'readLoggedInMinutes'],
      ]),
    );
  },
);
