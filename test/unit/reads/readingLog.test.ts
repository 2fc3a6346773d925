import { describe, expect, test } from 'vitest';
import { DAY_MS } from '@/domain/localDate';
import { getPreviousRating } from '@/domain/reads/readHistory';
import { splitTags, suggestTags } from '@/domain/reads/tags';
import { getErrorMessage } from '@/i18n/format';
import {
  formatReadDates,
  formatReadTotals,
  formatRecordCounts,
  getReadOrdinalLabel,
  getReadTitle,
} from '@/i18n/readLabels';
import { createLibraryBuilder } from '../../../dev/sample/libraryBuilder';
import { createTestApp } from '../../support/testApp';

const TODAY = '2026-06-15';
const RUNNING_SESSION = { date: TODAY, minutes: 20, state: 'running', endedAt: null };

/** Seeds one 300-page book on `shelf`. `addRecords` adds its reads, with `addRead` bound to it. */
async function seedBook(shelf, addRecords, bookFields) {
  const app = await createTestApp({
    photos: { editPhoto: async (uri) => ({ uri }) },
    coverPalette: { getSwatches: async () => ({ dominant: '#264f7c', others: [] }) },
  });
  const builder = createLibraryBuilder();
  const book = builder.addBook({ title: 'Emma', pageCount: 300, shelf, ...bookFields });
  addRecords?.({ ...builder, book, addRead: (fields) => builder.addRead(book, fields) });
  await app.seedLibrary(builder.records);
  const { reads, books } = app.services;
  const getHistory = () => reads.getHistory(book.id);
  return {
    ...app.services,
    ...app,
    files: app.device.files,
    bookId: book.id,
    readIds: builder.records.reads.map((read) => read.id),
    getHistory,
    moveBook: (type, fields) => reads.moveBook(book.id, { type, rating: null, ...fields }),
    editBook: (...args) => books.editBook(book.id, ...args),
    async editRead(index, changes) {
      const read = (await getHistory()).reads[index];
      const endedAt = read.finishedAt ?? read.abandonedAt;
      return reads.editRead(read.id, { ...read, endedAt, ...changes });
    },
  };
}

const expectRefusal = (promise, code) => expect(promise).rejects.toMatchObject({ code });

const addLoggedRead = ({ addRead, addSession }) =>
  addSession(addRead({ status: 'active', startedAt: '2026-06-01' }), {
    date: '2026-06-02',
    minutes: 90,
    endPosition: 120,
  });

describe('shelf moves', () => {
  test('an audio reread starts at 0 and leaves the print read alone', async () => {
    const app = await seedBook('reading', addLoggedRead);
    await app.moveBook('finish', { finishedAt: '2026-06-10', rating: 8 });
    const [printRead] = (await app.getHistory()).reads;
    await app.moveBook('start', { edition: { format: 'audio', length: 610 } });

    const history = await app.getHistory();
    expect(history.reads[0]).toEqual(printRead);
    expect(history.reads[1]).toMatchObject({
      format: 'audio',
      length: 610,
      activity: { position: 0 },
    });
    expect(history.book).toMatchObject({ format: 'audio', pageCount: 300, audioMinutes: 610 });
    expect(getPreviousRating(history, history.reads[1].id)).toBe(8);
    expect(formatReadDates(printRead)).toBe('1 Jun – 10 Jun 2026');
    expect(formatReadTotals(printRead)).toBe('Print · 300 pages · 1 h 30 min in 1 session');
  });

  test('To read removes an empty read, and abandons a rated one', async () => {
    const app = await seedBook('toRead');
    await app.moveBook('start');
    await app.moveBook('postpone');
    expect((await app.getHistory()).reads).toEqual([]);
    await app.moveBook('start');
    await app.reads.rateBook(app.bookId, 3);
    await app.moveBook('postpone');
    expect((await app.getHistory()).reads).toMatchObject([{ abandonedAt: TODAY, rating: 3 }]);
  });

  test('To read keeps a read that has only a starting position', async () => {
    const app = await seedBook('reading', ({ addRead }) =>
      addRead({ status: 'active', startPosition: 200 }),
    );
    await app.moveBook('postpone');
    await app.moveBook('resume');
    expect((await app.getHistory()).reads).toMatchObject([{ activity: { position: 200 } }]);
  });

  test.each(['ebook', 'audio'])(
    'a removed %s reread restores the book’s edition',
    async (format) => {
      const app = await seedBook('finished', ({ addRead }) => addRead({ status: 'finished' }));
      const startReread = () => app.moveBook('start', { edition: { format, length: 610 } });
      const expectedEdition = { format: 'print', pageCount: 300 };
      await startReread();
      await app.reads.deleteRead((await app.getHistory()).reads[1].id);
      expect((await app.getHistory()).book).toMatchObject({
        shelf: 'finished',
        ...expectedEdition,
      });
      await startReread();
      await app.moveBook('postpone');
      expect((await app.getHistory()).book).toMatchObject({ shelf: 'toRead', ...expectedEdition });
    },
  );

  test('an abandoned read keeps its log, and can be resumed, replaced or finished', async () => {
    const app = await seedBook('reading', addLoggedRead);
    const activity = { position: 120, sessionCount: 1 };
    await app.moveBook('postpone');
    await app.editBook({ pageCount: 100 });
    await app.moveBook('resume');
    expect((await app.getHistory()).reads).toMatchObject([
      { status: 'active', length: 300, activity },
    ]);

    await app.moveBook('postpone');
    await app.moveBook('start');
    const history = await app.getHistory();
    expect(history.reads.map((read) => getReadTitle(history, read))).toEqual([
      'Did not finish',
      'First read',
    ]);

    await app.moveBook('postpone');
    await expectRefusal(app.moveBook('returnToFinished'), 'shelfMoveUnavailable');
    await app.moveBook('finish', { readId: app.readIds[0], finishedAt: TODAY });
    expect((await app.getHistory()).reads).toMatchObject([
      { finishedAt: TODAY, abandonedAt: null, activity },
    ]);
  });

  test('a finish date lies between the start and today, or on a start that is ahead', async () => {
    const app = await seedBook('reading', addLoggedRead);
    await expectRefusal(
      app.moveBook('finish', { finishedAt: '2026-05-31' }),
      'readEndsBeforeStart',
    );
    await expectRefusal(app.moveBook('finish', { finishedAt: '2026-06-16' }), 'readDateInFuture');
    await expectRefusal(app.moveBook('finish', { finishedAt: '2026-06-31' }), 'readDateInvalid');
    app.device.clock.shiftWallClock(-15 * DAY_MS);
    await app.moveBook('finish', { finishedAt: '2026-06-01' });
    expect(await app.reads.getYearProgress(2026)).toEqual({ finishedCount: 1, targetBooks: null });
  });

  test('a book with a running session cannot be moved or deleted', async () => {
    const app = await seedBook('reading', ({ addRead, addSession }) =>
      addSession(addRead({ status: 'active' }), RUNNING_SESSION),
    );
    for (const runAction of [
      () => app.moveBook('postpone'),
      () => app.moveBook('finish', { finishedAt: TODAY }),
      () => app.reads.deleteRead(app.readIds[0]),
      () => app.books.deleteBook(app.bookId),
      () => app.editBook({ format: 'audio' }),
    ]) {
      await expectRefusal(runAction(), 'bookHasActiveSession');
    }
  });

  test('a Finished book that loses its last finished read moves to To read', async () => {
    const app = await seedBook('finished', ({ addRead }) => addRead({ status: 'finished' }));
    const token = await app.editRead(0, { status: 'abandoned' });
    expect((await app.getHistory()).book.shelf).toBe('toRead');
    await app.reads.undoAction(token);
    await app.reads.deleteRead(app.readIds[0]);
    expect(await app.getHistory()).toMatchObject({ book: { shelf: 'toRead' }, reads: [] });
  });
});

describe('ratings', () => {
  test('the stars rate the book, then its latest read, and never an earlier read', async () => {
    const app = await seedBook('toRead');
    async function rateBook(rating) {
      await app.reads.rateBook(app.bookId, rating);
      const { book, reads } = await app.getHistory();
      return [book.displayRating, book.rating, reads.map((read) => read.rating)];
    }
    expect(await rateBook(4)).toEqual([4, 4, []]);
    await app.moveBook('start');
    expect(await rateBook(6)).toEqual([6, 4, [6]]);
    expect(await rateBook(null)).toEqual([null, null, [null]]);
    await app.moveBook('finish', { finishedAt: TODAY, rating: 9 });
    await app.moveBook('start');
    expect(await rateBook(1)).toEqual([1, null, [9, 1]]);
    expect(await rateBook(null)).toEqual([9, null, [9, null]]);
  });

  test('a rating cleared while finishing stays cleared, until the finish is undone', async () => {
    const app = await seedBook('toRead', undefined, { rating: 8 });
    const token = await app.moveBook('finish', { finishedAt: TODAY, rating: null });
    expect((await app.getHistory()).book.displayRating).toBeNull();
    await app.reads.undoAction(token);
    expect((await app.getHistory()).book.displayRating).toBe(8);
  });

  test('neither the service nor the database stores a value outside the ten steps', async () => {
    const app = await seedBook('reading', addLoggedRead);
    for (const rating of [0, 11, 4.5, -1]) {
      await expectRefusal(app.reads.rateBook(app.bookId, rating), 'ratingInvalid');
      await expectRefusal(app.moveBook('finish', { finishedAt: TODAY, rating }), 'ratingInvalid');
      await expect(app.runSql(`update reads set rating = ${rating}`)).rejects.toThrow();
      await expect(app.runSql(`update books set rating = ${rating}`)).rejects.toThrow();
    }
  });
});

describe('undo', () => {
  test('survives a cover download, and is refused after progress is logged', async () => {
    const app = await seedBook('toRead');
    const token = await app.moveBook('start');
    await app.runSql(`update books set cover_path = 'media/cover.jpg', spine_color = '#123456'`);
    const { undoToken, reads } = await app.getHistory();
    expect(undoToken).toEqual(token);

    await app.progress.saveProgress({ readId: reads[0].id, date: TODAY, position: 10 });
    expect(await app.reads.undoAction(token).catch(getErrorMessage)).toMatch(/book has changed/);
    expect(await app.getHistory()).toMatchObject({
      undoToken: null,
      reads: [{ activity: { position: 10 } }],
    });
  });
});

describe('editing a book', () => {
  test('a corrected length reaches the active read and same-format reads without one', async () => {
    const app = await seedBook('reading', ({ addRead }) => {
      addRead({ status: 'finished', length: 280 });
      addRead({ status: 'finished', length: null });
      addRead({ status: 'finished', length: null, format: 'ebook' });
      addRead({ status: 'finished', length: null, format: 'audio' });
      addRead({ status: 'abandoned', length: null, startPosition: 400 });
      addRead({ status: 'active' });
    });
    await app.editBook({ pageCount: 320 });
    const { reads } = await app.getHistory();
    expect(reads.map((read) => read.length)).toEqual([280, 320, null, null, null, 320]);
  });

  test('the book takes a corrected format of its latest read, and of no other', async () => {
    const app = await seedBook('finished', ({ addRead }) => {
      addRead({ status: 'finished' });
      addRead({ status: 'finished', finishedAt: TODAY });
    });
    await app.editRead(1, { format: 'audio', length: 610 });
    await app.editRead(0, { format: 'ebook', length: 410 });
    expect((await app.getHistory()).book).toMatchObject({
      format: 'audio',
      audioMinutes: 610,
      pageCount: 300,
    });
  });

  test('logged progress stays within the length and in its unit', async () => {
    const app = await seedBook('reading', addLoggedRead);
    await expectRefusal(app.editBook({ pageCount: 119 }), 'lengthBelowLoggedPage');
    await expectRefusal(app.editRead(0, { length: 119 }), 'lengthBelowLoggedPage');
    await expectRefusal(app.editBook({ format: 'audio', audioMinutes: 600 }), 'readLoggedInPages');
    await expectRefusal(app.editRead(0, { format: 'audio' }), 'readLoggedInPages');
    await app.editBook({ format: 'ebook', pageCount: 120 });
    expect((await app.getHistory()).reads).toMatchObject([{ format: 'ebook', length: 120 }]);

    await app.moveBook('postpone');
    await app.moveBook('start');
    await app.editBook({ format: 'audio', audioMinutes: 600 });
    await app.progress.setStartPosition((await app.getHistory()).reads[1].id, 125);
    expect(await app.editBook({ audioMinutes: 124 }).catch(getErrorMessage)).toMatch('2 h 5 min');
    await expectRefusal(app.editBook({ format: 'print' }), 'readLoggedInMinutes');
  });

  test('a cover file exists only while the book uses it', async () => {
    const app = await seedBook('reading', addLoggedRead, { coverUrl: '/covers/1' });
    const listMedia = () => app.files.listFiles('media');
    await app.editBook({}, 'data:,first');
    await app.editBook({ title: 'Persuasion' }, 'data:,second');
    await expectRefusal(app.editBook({ pageCount: 1 }, 'data:,third'), 'lengthBelowLoggedPage');
    const { book } = await app.getHistory();
    expect(await listMedia()).toEqual([book.coverPath]);
    expect(await app.files.getBlob(book.coverPath).text()).toBe('second');

    await app.editBook({}, null);
    expect(await listMedia()).toEqual([]);
    expect((await app.getHistory()).book).toMatchObject({ coverPath: null, coverUrl: null });
  });

  test('tags ignore case, keep the library’s spelling and are suggested', async () => {
    const app = await seedBook('toRead', ({ addBook }) =>
      addBook({ title: 'Kim', tags: ['Sci-Fi'] }),
    );
    await app.books.addTags(app.bookId, splitTags(' sci-fi, Book  club、BOOK CLUB, ,100%'));
    await app.books.removeTag(app.bookId, '100%');
    await expectRefusal(app.books.addTags(app.bookId, ['a'.repeat(101)]), 'tagTooLong');
    expect((await app.getHistory()).book.tags).toEqual(['Sci-Fi', 'Book club']);
    expect(suggestTags(['Poésie', 'poetry', 'drama'], ['POETRY'], 'poe')).toEqual(['Poésie']);
  });
});

test('deleting a book removes its records and media files, and no others', async () => {
  const paths = ['media/cover.jpg', 'media/page.jpg', 'media/voice.m4a', 'media/other.jpg'];
  const app = await seedBook(
    'reading',
    (builder) => {
      const { book } = builder;
      addLoggedRead(builder);
      builder.addQuote(book, 'One', { photoUri: paths[1] });
      builder.addQuote(book, 'Two', { photoUri: paths[1] });
      builder.records.voiceNotes.push({
        id: 'voice',
        bookId: book.id,
        fileUri: paths[2],
        durationSec: 5,
        transcript: null,
        waveform: [],
        createdAt: 0,
      });
      builder.addQuote(builder.addBook({ title: 'Kim' }), 'Kept', { photoUri: paths[3] });
    },
    { coverPath: paths[0] },
  );
  for (const path of paths) await app.files.writeBytes(path, new Uint8Array(1));
  expect(formatRecordCounts(await app.books.countContents(app.bookId))).toBe(
    '1 read, 1 session, 2 quotes, 1 page photo, 1 voice note and its cover image',
  );

  await app.books.deleteBook(app.bookId);
  expect(await app.files.listFiles('media')).toEqual([paths[3]]);
  expect(await app.runSql('select text from quotes union all select id from sessions')).toEqual([
    ['Kept'],
  ]);
});

test('reads are numbered in words, then in figures', () => {
  expect([1, 10, 11, 21, 22, 113].map(getReadOrdinalLabel).join(', ')).toBe(
    'First read, Tenth read, 11th read, 21st read, 22nd read, 113th read',
  );
});
