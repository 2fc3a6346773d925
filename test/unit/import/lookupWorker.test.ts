import { expect, test } from 'vitest';
import { AppError } from '@/domain/appError';
import { createLibraryBuilder } from '../../../dev/sample/libraryBuilder';
import { createGoodreadsCsv, importContent } from '../../support/importFiles';
import { findInvariantViolations } from '../../support/invariants';
import { createIsbn13 } from '../../support/isbn';
import { createTestApp } from '../../support/testApp';

const ISBNS = [1, 2, 3].map(createIsbn13);
const CSV = createGoodreadsCsv(
  [...ISBNS, ''].map((ISBN13, index) => ({
    Title: `Book ${index}`,
    ISBN13,
    'Number of Pages': index === 1 ? 111 : '',
  })),
);

/** The catalogue has every ISBN but the last. `onRequest` runs before each response. */
async function createLookupApp(onRequest = () => undefined) {
  const requests = [];
  async function recordRequest(request) {
    requests.push(request);
    await onRequest(request, app);
  }
  const app = await createTestApp({
    coverPalette: { getSwatches: async () => ({ dominant: '#8c2428', others: [] }) },
    api: {
      async findBooksByIsbn(isbn13s) {
        await recordRequest(isbn13s.toSorted());
        return isbn13s
          .filter((isbn13) => isbn13 !== ISBNS[2])
          .map((isbn13) => ({
            isbn13,
            title: 'Other',
            year: 1900,
            pageCount: 300,
            coverUrl: `/covers/${isbn13}`,
          }));
      },
      async fetchCover(coverUrl) {
        await recordRequest(coverUrl);
        return { bytes: new Uint8Array(1), extension: 'jpeg' };
      },
    },
  });
  return { ...app, requests, runLookups: app.services.imports.runLookups };
}

test('one request and two writes fill only the empty fields', async () => {
  const app = await createLookupApp();
  await importContent(app, CSV, { isLookupAllowed: true });
  let writeCount = 0;
  app.database.subscribe(() => writeCount++);
  expect(await Promise.all([app.runLookups(), app.runLookups()])).toEqual([true, true]);
  expect(app.requests.filter(Array.isArray)).toEqual([ISBNS]);
  expect(writeCount).toBe(2);
  expect(
    await app.runSql(
      'select title, page_count, length, cover_path is not null from books join reads on book_id = books.id order by title',
    ),
  ).toEqual([
    ['Book 0', 300, 300, 1],
    ['Book 1', 111, 111, 1],
    ['Book 2', null, null, 0],
    ['Book 3', null, null, 0],
  ]);
});

test('nothing is sent if the reader declined', async () => {
  const app = await createLookupApp();
  await importContent(app, CSV, { isLookupAllowed: false });
  await app.runLookups();
  expect(app.requests).toEqual([]);
});

test('look-ups wait while offline or rate-limited, then resume', async () => {
  let isLimited = true;
  const app = await createLookupApp((request) => {
    if (isLimited && typeof request === 'string') throw new AppError('rateLimited');
  });
  await importContent(app, CSV, { isLookupAllowed: true });
  app.device.network.state.setState({ mode: 'offline' });
  expect(await app.runLookups()).toBe(false);
  expect(app.requests).toEqual([]);

  app.device.network.state.setState({ mode: 'wifi' });
  expect(await app.runLookups()).toBe(false);
  app.requests.length = 0;
  isLimited = false;
  await app.runLookups();
  expect(app.requests).toEqual([]);

  app.device.clock.advanceTime(60_000);
  expect(await app.runLookups()).toBe(true);
  expect(app.requests.toSorted()).toEqual(ISBNS.slice(0, 2).map((isbn13) => `/covers/${isbn13}`));
});

test('changes made during a request are kept, and unused downloads are deleted', async () => {
  const app = await createLookupApp(async (request, { runSql }) => {
    if (Array.isArray(request))
      return runSql(`update books set page_count = 42 where title = 'Book 0'`);
    await runSql(`update books set cover_path = 'media/own.jpg' where title = 'Book 0'`);
    await runSql(`delete from books where title = 'Book 1'`);
  });
  await importContent(app, CSV, { isLookupAllowed: true });
  await app.runLookups();
  expect(
    await app.runSql(`select page_count, cover_path from books where title = 'Book 0'`),
  ).toEqual([[42, 'media/own.jpg']]);
  expect(await app.device.files.listFiles('media')).toEqual([]);
  expect(await app.runLookups()).toBe(true);
});

test('a missing cover ends its look-up, and a failed one stays pending', async () => {
  const app = await createLookupApp((request) => {
    if (typeof request === 'string')
      throw new AppError(request.endsWith(ISBNS[0]) ? 'notFound' : 'timeout');
  });
  await importContent(app, CSV, { isLookupAllowed: true });
  expect(await app.runLookups()).toBe(false);
  expect(await app.runSql('select title from books where is_lookup_pending')).toEqual([['Book 1']]);
});

test('a page count is not given to an audiobook or to a book read past it', async () => {
  const app = await createLookupApp();
  const library = createLibraryBuilder();
  library.addBook({ title: 'Audio', format: 'audio', isbn13: ISBNS[0], isLookupPending: true });
  const book = library.addBook({
    title: 'Large print',
    shelf: 'reading',
    isbn13: ISBNS[1],
    isLookupPending: true,
  });
  library.addProgress(library.addRead(book, { status: 'active' }), '2026-06-01', 450);
  await app.seedLibrary(library.records);
  expect(await app.runLookups()).toBe(true);
  expect(await app.runSql('select page_count from books')).toEqual([[null], [null]]);
  expect(await findInvariantViolations(app.runSql)).toEqual([]);
});
