import { afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { AppError } from '@/domain/appError';
import { BOOK_SORTS } from '@/domain/books/bookFilter';
import { createFakeDevice } from '../../../dev/fakes/device';
import { createMemoryState } from '../../../dev/fakes/state';
import { openNodeConnection } from '../../../dev/node/sqlite';
import { createLibraryBuilder } from '../../../dev/sample/libraryBuilder';
import { findInvariantViolations } from '../../support/invariants';
import { createTestApp } from '../../support/testApp';

const MIDDLEMARCH_ISBN = '9780451529176';
const UNKNOWN_ISBN = '9780000000002';

const createNewBook = (fields) => ({
  title: 'Middlemarch',
  authors: ['George Eliot'],
  isbn13: null,
  year: null,
  format: 'print',
  pageCount: 880,
  audioMinutes: null,
  source: 'manual',
  ...fields,
});
const addBook = (
  app,
  fields = {},
  shelf = 'toRead',
  finish = { finishedAt: '2026-06-01', rating: 7 },
) => app.services.library.addBook(createNewBook(fields), { shelf, finish });

describe('listing books', () => {
  let library;
  const listTitles = async (filter, sort = 'title') =>
    (await library.listBooks(filter, sort, { offset: 0, limit: 50 })).map((book) => book.title);

  beforeAll(async () => {
    const { addBook, addRead, records } = createLibraryBuilder();
    const eyre = addBook({
      title: 'Jane Eyre',
      authors: ['Charlotte Brontë'],
      shelf: 'finished',
      tags: ['Classics'],
    });
    addRead(eyre, { status: 'finished', finishedAt: '2020-01-05', rating: 10 });
    addRead(eyre, { status: 'finished', finishedAt: '2025-03-01', rating: 8 });
    const emma = addBook({
      title: 'Emma',
      authors: ['Jane Austen'],
      shelf: 'reading',
      format: 'audio',
      tags: ['classics'],
    });
    addRead(emma, { status: 'finished', rating: 9 });
    addRead(emma, { status: 'active' });
    const snowman = addBook({
      title: 'The Snowman',
      authors: ['Jo Nesbø'],
      shelf: 'finished',
      format: 'ebook',
    });
    addRead(snowman, { status: 'finished', finishedAt: '2026-02-01', rating: 5 });
    addRead(
      addBook({ title: 'Les Misérables', authors: ['Victor Hugo'], isbn13: '9780451525260' }),
      { status: 'abandoned' },
    );
    addRead(addBook({ title: '吾輩は猫である', authors: ['夏目漱石'], shelf: 'reading' }), {
      status: 'active',
    });
    addBook({ title: 'A Man’s 100% Guide' });
    const app = await createTestApp();
    await app.seedLibrary(records);
    library = app.services.library;
  });

  it.each([
    ['BRONTE', ['Jane Eyre']],
    ['miserables', ['Les Misérables']],
    ['Émma', ['Emma']],
    ['nesbo', ['The Snowman']],
    ['austen  emm', ['Emma']],
    ["man's", ['A Man’s 100% Guide']],
    ['猫', ['吾輩は猫である']],
    ['0-451-52526-4', ['Les Misérables']],
    ['_', []],
    ["'; drop table books; --", []],
  ])('searches for %s', async (text, expectedTitles) => {
    expect(await listTitles({ text })).toEqual(expectedTitles);
    expect(await library.countBooks({ text })).toBe(expectedTitles.length);
  });

  it('ranks a title before an author, and a word prefix before an infix', async () => {
    expect(await listTitles({ text: 'jane' }, 'relevance')).toEqual(['Jane Eyre', 'Emma']);
    expect((await listTitles({ text: 'ne' }, 'relevance'))[0]).toBe('The Snowman');
    expect((await listTitles({ text: 'e' }, 'relevance')).slice(0, 2)).toEqual([
      'Emma',
      'Jane Eyre',
    ]);
  });

  it.each([
    ['recent', 'A Man’s 100% Guide|吾輩は猫である|Les Misérables|The Snowman|Emma|Jane Eyre'],
    ['title', 'Emma|Jane Eyre|Les Misérables|A Man’s 100% Guide|The Snowman|吾輩は猫である'],
    ['author', 'Emma|Jane Eyre|Les Misérables|The Snowman|吾輩は猫である|A Man’s 100% Guide'],
    ['rating', 'Emma|Jane Eyre|The Snowman|A Man’s 100% Guide|吾輩は猫である|Les Misérables'],
    ['finishDate', 'The Snowman|Jane Eyre|Emma|A Man’s 100% Guide|吾輩は猫である|Les Misérables'],
  ])('sorts by %s', async (sort, expectedTitles) => {
    expect(await listTitles({}, sort)).toEqual(expectedTitles.split('|'));
  });

  it.each([
    [{ shelf: 'finished' }, ['Jane Eyre', 'The Snowman']],
    [{ tag: 'CLASSICS' }, ['Emma', 'Jane Eyre']],
    [{ format: 'audio' }, ['Emma']],
    [{ rating: 8 }, ['Emma', 'Jane Eyre']],
    [{ rating: 10 }, []],
    [{ rating: 'unrated', shelf: 'toRead' }, ['Les Misérables', 'A Man’s 100% Guide']],
    [{ isReread: true }, ['Emma', 'Jane Eyre']],
    [{ hasAbandonedRead: true }, ['Les Misérables']],
    [{ tag: 'classics', shelf: 'finished', text: 'jane' }, ['Jane Eyre']],
  ])('filters by %j', async (filter, expectedTitles) => {
    expect(await listTitles(filter)).toEqual(expectedTitles);
    expect(await library.countBooks(filter)).toBe(expectedTitles.length);
  });

  it('counts the shelves and finds the latest book on Reading', async () => {
    expect(await library.getOverview()).toMatchObject({
      shelfCounts: { toRead: 2, reading: 2, finished: 2 },
      currentBook: { title: '吾輩は猫である' },
    });
  });

  it('returns each book once across pages when all sort keys are equal', async () => {
    const app = await createTestApp();
    const builder = createLibraryBuilder();
    for (let index = 0; index < 25; index++) builder.addBook({ title: 'Same', createdAt: 1 });
    await app.seedLibrary(builder.records);
    for (const sort of BOOK_SORTS) {
      const pages = await Promise.all(
        [0, 10, 20].map((offset) =>
          app.services.library.listBooks({}, sort, { offset, limit: 10 }),
        ),
      );
      expect(pages.flat().map((book) => book.id)).toEqual(
        builder.records.books.map((book) => book.id),
      );
    }
  });

  it('selects a page from indexes alone, for every sort and filter', async () => {
    const connection = openNodeConnection();
    const queryRows = vi.fn(connection.queryRows);
    const app = await createTestApp({ connection: { queryRows } });
    const filters = [
      {},
      { shelf: 'finished', text: 'a' },
      { text: 'a', tag: 'b', format: 'audio', rating: 8, isReread: true, hasAbandonedRead: true },
    ];
    for (const sort of BOOK_SORTS) {
      for (const filter of filters) {
        await app.services.library.listBooks(filter, sort, { offset: 0, limit: 10 });
        const [statement, params] = queryRows.mock.lastCall;
        const plan = await connection.queryRows(`explain query plan ${statement}`, params);
        expect(
          plan
            .map((row) => row[3])
            .filter((step) => /^(SCAN|SEARCH) (books|tagged) (?!USING COVERING)/.test(`${step} `)),
          `${sort} ${JSON.stringify(filter)}`,
        ).toEqual(['SEARCH books USING INTEGER PRIMARY KEY (rowid=?)']);
      }
    }
  });

  it('sorts numbers in titles by value', async () => {
    const app = await createTestApp();
    for (const volume of [10, 2, 1]) await addBook(app, { title: `Saga, Vol. ${volume}` });
    const books = await app.services.library.listBooks({}, 'title', { offset: 0, limit: 3 });
    expect(books.map((book) => book.title)).toEqual([
      'Saga, Vol. 1',
      'Saga, Vol. 2',
      'Saga, Vol. 10',
    ]);
  });
});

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
