import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { AppError } from '@/domain/appError';
import { createFakeDevice } from '../../../dev/fakes/device';
import { createMemoryState } from '../../../dev/fakes/state';
import { findInvariantViolations } from '../../support/invariants';
import { createTestApp } from '../../support/testApp';
import { addBook } from './addBook';

const MIDDLEMARCH_ISBN = '9780451529176';
const UNKNOWN_ISBN = '9780000000002';

describe('adding a book', () => {
  it('creates the read that each shelf needs', async () => {
    const app = await createTestApp();
    await addBook(app, { title: 'A' }, 'toRead');
    await addBook(app, { title: 'B', format: 'audio', audioMinutes: 630 }, 'reading');
    await addBook(app, { title: 'C' }, 'finished');
    await addBook(app, { title: 'D' }, 'finished', { finishedAt: null, rating: null });
    expect(
      await app.runSql(`select title, status, started_at, finished_at, read_earlier, reads.rating, length
        from books left join reads on book_id = books.id order by title`),
    ).toEqual([
      ['A', null, null, null, null, null, null],
      ['B', 'active', '2026-06-15', null, 0, null, 630],
      ['C', 'finished', null, '2026-06-01', 0, 7, 880],
      ['D', 'finished', null, null, 1, null, 880],
    ]);
    expect(await findInvariantViolations(app.runSql)).toEqual([]);
  });

  it('returns the owned copy, by ISBN or by title and author, and changes nothing', async () => {
    const app = await createTestApp();
    const { bookId } = await addBook(app, { isbn13: MIDDLEMARCH_ISBN });
    for (const fields of [
      { title: 'Another Title', isbn13: MIDDLEMARCH_ISBN },
      { title: 'MIDDLEMARCH (Penguin Classics)', authors: ['Eliot, George'], isbn13: UNKNOWN_ISBN },
    ]) {
      expect(await addBook(app, fields, 'reading')).toEqual({ bookId, isDuplicate: true });
    }
    expect(await app.runSql('select shelf, (select count(*) from reads) from books')).toEqual([
      ['toRead', 0],
    ]);
    expect((await addBook(app, { authors: ['Rebecca Mead'] })).isDuplicate).toBe(false);
  });

  it('treats different volumes of a series as different books', async () => {
    const app = await createTestApp();
    const outcomes = [];
    for (const title of [
      'Berserk (Berserk, #1)',
      'Berserk',
      'Berserk (Berserk, #2)',
      'Berserk (Berserk Book 2)',
      'Berserk',
    ]) {
      outcomes.push((await addBook(app, { title })).isDuplicate);
    }
    expect(outcomes).toEqual([false, true, false, true, false]);
  });

  it('stores one book when it is added twice at once', async () => {
    const app = await createTestApp();
    const results = await Promise.all([addBook(app), addBook(app)]);
    expect(results.map((result) => result.isDuplicate)).toEqual([false, true]);
  });
});

describe('looking up an ISBN', () => {
  it('finds a catalogue book, and then the owned copy of another edition', async () => {
    const app = await createTestApp();
    const { library } = app.services;
    expect(await library.lookUpIsbn(MIDDLEMARCH_ISBN)).toMatchObject({
      status: 'found',
      book: { title: 'Middlemarch' },
    });
    expect(await library.lookUpIsbn(UNKNOWN_ISBN)).toEqual({ status: 'unavailable' });
    const { bookId } = await addBook(app);
    expect(await library.lookUpIsbn(MIDDLEMARCH_ISBN)).toMatchObject({
      status: 'owned',
      book: { id: bookId },
    });
  });

  it.each(['offline', 'rateLimited'])(
    'finds only owned ISBNs when the network is %s',
    async (mode) => {
      const app = await createTestApp();
      await addBook(app, { isbn13: UNKNOWN_ISBN });
      app.device.network.state.setState({ mode });
      expect((await app.services.library.lookUpIsbn(UNKNOWN_ISBN)).status).toBe('owned');
      expect((await app.services.library.lookUpIsbn(MIDDLEMARCH_ISBN)).status).toBe('unavailable');
    },
  );
});

describe('covers', () => {
  const COVER = { bytes: Uint8Array.of(1, 2, 3), extension: 'png' };
  const STORED_STATE = { isLookupPending: false, spineColor: '#26507d' };
  const PENDING_STATE = { isLookupPending: true, coverUrl: '/covers/1', coverPath: null };
  let app, fetchCover, getSwatches;
  const listMedia = () => app.device.files.listFiles('media');
  const addBookWithCover = async () =>
    app.services.books.getBook((await addBook(app, { coverUrl: '/covers/1' })).bookId);

  beforeEach(async () => {
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    fetchCover = vi.fn(async () => COVER);
    getSwatches = vi.fn(async () => ({ dominant: '#264f7c', others: [] }));
    const { api } = createFakeDevice({ createState: createMemoryState, getRealTime: () => 0 });
    app = await createTestApp({ api: { ...api, fetchCover }, coverPalette: { getSwatches } });
  });
  afterEach(() => vi.useRealTimers());

  it('stores the cover, takes the spine colour from it and keeps no file for a duplicate', async () => {
    const book = await addBookWithCover();
    expect(book).toMatchObject(STORED_STATE);
    expect(await app.device.files.readBytes(book.coverPath)).toEqual(COVER.bytes);
    await addBookWithCover();
    expect(await listMedia()).toEqual([book.coverPath]);
  });

  it('leaves a failed download to the look-up worker', async () => {
    fetchCover.mockRejectedValueOnce(new AppError('offline'));
    const book = await addBookWithCover();
    expect(book).toMatchObject(PENDING_STATE);
    await app.services.imports.runLookups();
    expect(await app.services.books.getBook(book.id)).toMatchObject(STORED_STATE);
  });

  it('keeps no file that cannot be decoded', async () => {
    getSwatches.mockRejectedValueOnce(new Error('Decoding failed'));
    expect(await addBookWithCover()).toMatchObject(PENDING_STATE);
    expect(await listMedia()).toEqual([]);
  });

  it('does not wait for a slow download, and discards its late result', async () => {
    fetchCover.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 5_000, COVER)));
    const addition = addBookWithCover();
    await vi.advanceTimersByTimeAsync(1_000);
    expect(await addition).toMatchObject(PENDING_STATE);
    await vi.runAllTimersAsync();
    expect(getSwatches).toHaveBeenCalledOnce();
    expect(await listMedia()).toEqual([]);
  });
});
