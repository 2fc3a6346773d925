import { MAX_PAGE_COUNT } from '../books/book';
import { createBookRecord } from '../books/createBookRecord';
import { splitIntoBatches } from '../collections';
import type { LibraryRecords } from '../libraryRecords';
import { type LocalDate, toLocalNoon } from '../localDate';
import { sumValues } from '../numbers';
import { createRead, type Read } from '../reads/read';
import type { Clipping } from './clippings/clippingsParser';
import { type ClippingsPlan, isNewBook, type PlannedTitle } from './clippings/clippingsPlan';
import type { CsvPlan } from './csv/csvPlan';
import type { ImportedBook, ImportedRead } from './importedBook';

const BOOKS_PER_BATCH = 250;
const CLIPPINGS_PER_BATCH = 500;

export type ImportPlan = CsvPlan | ClippingsPlan;

interface RecordContext {
  createId(): string;
  now: number;
  isLookupAllowed: boolean;
}

interface NewBook {
  id?: string;
  book: ImportedBook;
}

/** Returns the number of books that a CSV plan adds, or of quotes and notes for clippings. */
export function countPlannedItems(plan: ImportPlan): number {
  return plan.format === 'clippings'
    ? sumValues(plan.titles.map((title) => title.quotes.length + title.notes.length))
    : plan.addedRows.length;
}

function createReads(bookId: string, reads: ImportedRead[], { createId }: RecordContext): Read[] {
  let lastDate: LocalDate | null = null;
  return reads.map(({ endedAt, status, startedAt, rating, format, length }, sequence) => {
    lastDate = endedAt ?? lastDate;
    return createRead({
      id: createId(),
      bookId,
      status,
      startedAt,
      rating,
      format,
      length,
      sequence,
      finishedAt: status === 'finished' ? endedAt : null,
      abandonedAt: status === 'abandoned' ? endedAt : null,
      sortDate: status === 'abandoned' && !endedAt ? lastDate : null,
    });
  });
}

function createBookRecords(books: NewBook[], context: RecordContext): Partial<LibraryRecords> {
  const records: Pick<LibraryRecords, 'books' | 'reads' | 'notes'> = {
    books: [],
    reads: [],
    notes: [],
  };
  for (const { id = context.createId(), book } of books) {
    const { addedOn, reads, notes, ...fields } = book;
    const createdAt = addedOn ? toLocalNoon(addedOn).getTime() : context.now;
    // Shelves are ordered by activity, so a book sorts by its last read, not by when it was listed.
    const lastReadOn = reads.map((read) => read.endedAt ?? read.startedAt).findLast(Boolean);
    records.books.push(
      createBookRecord({
        id,
        source: 'import',
        createdAt,
        lastActivityAt: Math.min(
          lastReadOn ? toLocalNoon(lastReadOn).getTime() : createdAt,
          context.now,
        ),
        isLookupPending: context.isLookupAllowed && fields.isbn13 !== null,
        ...fields,
      }),
    );
    records.reads.push(...createReads(id, reads, context));
    for (const text of notes)
      records.notes.push({
        id: context.createId(),
        bookId: id,
        text,
        createdAt,
        updatedAt: createdAt,
      });
  }
  return records;
}

function toImportedBook({ source: { title, authors }, choice }: PlannedTitle): ImportedBook {
  const shelf = choice.action === 'add' ? choice.shelf : 'toRead';
  const read: ImportedRead = {
    status: shelf === 'reading' ? 'active' : 'finished',
    startedAt: null,
    endedAt: null,
    rating: null,
    format: 'ebook',
    length: null,
  };
  return {
    title,
    authors,
    shelf,
    format: 'ebook',
    reads: shelf === 'toRead' ? [] : [read],
    isbn13: null,
    year: null,
    pageCount: null,
    audioMinutes: null,
    rating: null,
    addedOn: null,
    tags: [],
    notes: [],
  };
}

function createClippingRecords(
  clippings: [string, Clipping][],
  { createId, now }: RecordContext,
): Partial<LibraryRecords> {
  const records: Pick<LibraryRecords, 'notes' | 'quotes'> = { notes: [], quotes: [] };
  for (const [bookId, { kind, text, pages, createdAt: entryTime }] of clippings) {
    const id = createId();
    const createdAt = entryTime ?? now;
    const page = pages?.start && pages.start <= MAX_PAGE_COUNT ? pages.start : null;
    if (kind === 'note') records.notes.push({ id, bookId, text, createdAt, updatedAt: createdAt });
    else
      records.quotes.push({
        id,
        bookId,
        text,
        createdAt,
        page,
        photoUri: null,
        source: 'clippings',
      });
  }
  return records;
}

/** Returns functions that each create one batch of the records of `plan`, in foreign-key order. */
export function listRecordBatches(
  plan: ImportPlan,
  context: RecordContext,
): (() => Partial<LibraryRecords>)[] {
  const books: NewBook[] = plan.format === 'clippings' ? [] : plan.addedRows;
  const clippings: [string, Clipping][] = [];
  if (plan.format === 'clippings') {
    for (const title of plan.titles) {
      const bookId = title.target.libraryBook?.id ?? context.createId();
      if (isNewBook(title)) books.push({ id: bookId, book: toImportedBook(title) });
      for (const clipping of [...title.quotes, ...title.notes]) clippings.push([bookId, clipping]);
    }
  }
  return [
    ...splitIntoBatches(books, BOOKS_PER_BATCH).map(
      (batch) => () => createBookRecords(batch, context),
    ),
    ...splitIntoBatches(clippings, CLIPPINGS_PER_BATCH).map(
      (batch) => () => createClippingRecords(batch, context),
    ),
  ];
}
