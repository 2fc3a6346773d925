import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { listBookIds, listExportedBooks } from '@/db/repositories/csvExportRepository';
import { BOOK_FORMATS, SHELVES } from '@/domain/books/book';
import { addDays, toLocalDate } from '@/domain/localDate';
import { collapseWhitespace } from '@/domain/text';
import { createLibraryBuilder } from '../../../dev/sample/libraryBuilder';
import { importContent } from '../../support/importFiles';
import { findInvariantViolations } from '../../support/invariants';
import { createIsbn13 } from '../../support/isbn';
import { createTestApp } from '../../support/testApp';

const text = fc
  .string({
    unit: fc.constantFrom(...'ab ,;"\'=+-@|<>&é猫😀', 'read', 'Jr.', '<br/>', '&amp;'),
    minLength: 1,
    maxLength: 5,
  })
  .map(collapseWhitespace)
  .filter(Boolean);
const createOptionalInteger = (max) => fc.option(fc.integer({ min: 1, max }), { freq: 3 });
const format = fc.constantFrom(...BOOK_FORMATS);
const read = fc.record({
  status: fc.constantFrom('finished', 'abandoned'),
  startDay: createOptionalInteger(20),
  dayCount: createOptionalInteger(3),
  rating: createOptionalInteger(10),
  length: createOptionalInteger(2_000),
  format,
});
const book = fc.record({
  title: text,
  authors: fc.uniqueArray(text, { maxLength: 3 }),
  tags: fc.array(text, { maxLength: 3 }),
  isbn13: fc.option(fc.nat(5).map(createIsbn13)),
  year: createOptionalInteger(2_026),
  pageCount: createOptionalInteger(2_000),
  audioMinutes: createOptionalInteger(2_000),
  format,
  shelf: fc.constantFrom(...SHELVES),
  rating: createOptionalInteger(10),
  reads: fc.array(read, { maxLength: 4 }),
  shelfRead: read,
  notes: fc.array(
    fc.array(text, { minLength: 1, maxLength: 2 }).map((lines) => lines.join('\n')),
    { maxLength: 2 },
  ),
});

function createRecords(books) {
  const builder = createLibraryBuilder();
  for (const { reads = [], shelfRead, notes = [], ...fields } of books) {
    const record = builder.addBook(fields);
    const shelfReads =
      record.shelf === 'toRead'
        ? []
        : [{ ...shelfRead, status: record.shelf === 'reading' ? 'active' : 'finished' }];
    for (const { startDay, dayCount, ...readFields } of [...reads, ...shelfReads]) {
      const endedAt = dayCount ? addDays('2024-01-01', (startDay ?? 0) + dayCount - 1) : null;
      builder.addRead(record, {
        ...readFields,
        startedAt: startDay ? addDays('2024-01-01', startDay) : null,
        finishedAt: readFields.status === 'finished' ? endedAt : null,
        abandonedAt: readFields.status === 'abandoned' ? endedAt : null,
      });
    }
    notes.forEach((note) => builder.addNote(record, note));
  }
  return builder.records;
}

async function describeLibrary(app) {
  const books = await app.database.read(async (executor) =>
    listExportedBooks(executor, await listBookIds(executor)),
  );
  return books.map(
    ({ book: { id, source, rating, lastActivityAt, createdAt, ...fields }, reads, notes }) => ({
      ...fields,
      notes,
      addedOn: toLocalDate(createdAt),
      reads: reads.map(({ id, bookId, sequence, sortDate, ...readFields }) => readFields),
    }),
  );
}

async function exportAndClearLibrary(app) {
  await app.services.imports.exportCsv();
  await app.runSql('delete from books');
  return Buffer.from(
    await app.device.sharing.state.getState().lastItem.blob.arrayBuffer(),
  ).toString();
}

test('export then import keeps every book, read, rating and note, and no cell is a formula', async () => {
  const app = await createTestApp();
  await fc.assert(
    fc.asyncProperty(fc.array(book, { minLength: 1 }), async (books) => {
      await app.runSql('delete from books');
      await app.seedLibrary(createRecords(books));
      const expected = await describeLibrary(app);
      const csv = await exportAndClearLibrary(app);
      const cells = [...Papa.parse(csv, { delimiter: ',' }).data.flat(), ...csv.split(';')];
      expect(cells.filter((cell) => /^[=+\-@]/.test(cell) && !/^="[\dX]*"$/.test(cell))).toEqual(
        [],
      );
      await importContent(app, csv);
      await importContent(app, csv);
      expect(await describeLibrary(app)).toEqual(expected);
    }),
    { seed: 4, numRuns: 50 },
  );
});

const REREAD_BOOK = {
  title: 'Jane Eyre',
  authors: ['Charlotte Brontë'],
  isbn13: '9780141439846',
  shelf: 'reading',
  pageCount: 532,
  reads: [{ status: 'finished', startDay: 1, dayCount: 9, rating: 9 }],
  shelfRead: { format: 'audio', startDay: 60 },
};

test('the export follows the conventions of Goodreads', async () => {
  const app = await createTestApp();
  await app.seedLibrary(createRecords([REREAD_BOOK]));
  const csv = await exportAndClearLibrary(app);
  expect(csv).toMatch(/^\ufeffBook Id,Title,Author,/);
  expect(app.device.sharing.state.getState().lastItem.fileName).toBe(
    'hushleaf-library-2026-06-15.csv',
  );
  expect(Papa.parse(csv, { header: true }).data[0]).toMatchObject({
    'Author l-f': 'Brontë, Charlotte',
    ISBN: '="014143984X"',
    ISBN13: '="9780141439846"',
    'My Rating': '4.5',
    'Date Read': '2024/01/10',
    'Exclusive Shelf': 'currently-reading',
    'Read Count': '2',
    'Hushleaf Reads':
      'finished 2024-01-10, started 2024-01-02, rated 4.5, print, 532 pages | active, started 2024-03-01, audio',
  });
  await expect(app.services.imports.exportCsv()).rejects.toThrow('noBooksToExport');
});

test.each([
  ['currently-reading', 'read', ['finished', 'finished'], []],
  ['currently-reading', 'to-read', ['finished', 'abandoned'], []],
  ['active, started', 'active since', ['finished', 'active'], ['readHistory']],
])(
  'an export in which %j was edited to %j stays consistent',
  async (original, replacement, statuses, warnings) => {
    const app = await createTestApp();
    await app.seedLibrary(createRecords([REREAD_BOOK]));
    const plan = await importContent(
      app,
      (await exportAndClearLibrary(app)).replace(original, replacement),
    );
    expect(plan.addedRows[0].warnings).toEqual(warnings);
    expect((await describeLibrary(app))[0]).toMatchObject({
      displayRating: 9,
      reads: statuses.map((status) => ({ status })),
    });
    expect(await findInvariantViolations(app.runSql)).toEqual([]);
  },
);
