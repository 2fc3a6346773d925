import { describe, expect, test } from 'vitest';
import { DAY_MS } from '@/domain/localDate';
import { getPreviousRating } from '@/domain/reads/readHistory';
import { getErrorMessage } from '@/i18n/format';
import {
  formatReadDates,
  formatReadTotals,
  getReadOrdinalLabel,
  getReadTitle,
} from '@/i18n/readLabels';
import { TODAY, RUNNING_SESSION, seedBook, expectRefusal, addLoggedRead } from './bookFixture';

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

test('reads are numbered in words, then in figures', () => {
  expect([1, 10, 11, 21, 22, 113].map(getReadOrdinalLabel).join(', ')).toBe(
    'First read, Tenth read, 11th read, 21st read, 22nd read, 113th read',
  );
});
