import { beforeAll, describe, expect, it, vi } from 'vitest';
import { BOOK_SORTS } from '@/domain/books/bookFilter';
import { openNodeConnection } from '../../../dev/node/sqlite';
import { createLibraryBuilder } from '../../../dev/sample/libraryBuilder';
import { createTestApp } from '../../support/testApp';
import { addBook } from './addBook';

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
