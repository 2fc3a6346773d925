import { AppError } from '../../appError';
import type { Shelf } from '../../books/book';
import { toSeriesKey } from '../../books/titleParts';
import { forEachInSteps, scaleSteps, type Steps } from '../../steps';
import type { ImportedBook, LibraryBook } from '../importedBook';
import { MAX_READS_PER_BOOK } from '../limits';
import type { BookRow } from './csvBooks';
import { sortReads } from './csvReads';
import type { CsvFormat } from './csvTable';

const SHELF_PRECEDENCE: Shelf[] = ['reading', 'finished', 'toRead'];

export interface CsvFile {
  format: CsvFormat;
  rows: BookRow[];
}

/** What importing a CSV file does. Each row is in exactly one of the first four lists. */
export interface CsvPlan {
  format: CsvFormat;
  /** The first row of each new book, with the merged book. */
  addedRows: BookRow[];
  mergedRows: (BookRow & { firstRowNumber: number })[];
  duplicateRows: (BookRow & { libraryTitle: string })[];
  /** The rows that have no title. */
  skippedRows: BookRow[];
  /** The rows, other than skipped ones, that have warnings. */
  warningRows: BookRow[];
}

type BookKeys = Pick<BookRow, 'matchKey' | 'seriesKey'> & { book: Pick<ImportedBook, 'isbn13'> };
type RowGroup = [BookRow, ...BookRow[]];

/** Returns the match keys that occur with two or more different series keys. */
function findMultiVolumeKeys(entries: BookKeys[]): Set<string> {
  const seriesKeys = new Map<string, string>();
  const multiVolumeKeys = new Set<string>();
  for (const { matchKey, seriesKey } of entries) {
    if (!seriesKey) continue;
    if ((seriesKeys.get(matchKey) ?? seriesKey) !== seriesKey) multiVolumeKeys.add(matchKey);
    seriesKeys.set(matchKey, seriesKey);
  }
  return multiVolumeKeys;
}

/** Maps books to values by ISBN, then by title and author. The first value of a key is kept. */
function createBookIndex<Value>(multiVolumeKeys: Set<string>) {
  const values = new Map<string | null, Value>();
  const getTitleKey = ({ matchKey, seriesKey }: BookKeys) =>
    multiVolumeKeys.has(matchKey) ? `${matchKey}|${seriesKey}` : matchKey;
  return {
    findValue: (keys: BookKeys) => values.get(keys.book.isbn13) ?? values.get(getTitleKey(keys)),
    addValue(keys: BookKeys, value: Value) {
      for (const key of [keys.book.isbn13, getTitleKey(keys)]) {
        if (key && !values.has(key)) values.set(key, value);
      }
    },
  };
}

function mergeBooks(group: RowGroup): ImportedBook {
  const [{ book: first }] = group;
  const books = group.map((row) => row.book);
  const findFirstValue = <Field extends keyof ImportedBook>(field: Field) =>
    (books.find((book) => book[field] !== null) ?? first)[field];
  const allReads = books.flatMap((book) => book.reads);
  const activeRead = allReads.find((read) => read.status === 'active');
  const reads = sortReads(
    allReads.filter((read) => read.status !== 'active' || read === activeRead),
  );
  return {
    ...first,
    isbn13: findFirstValue('isbn13'),
    year: findFirstValue('year'),
    pageCount: first.format === 'audio' ? null : findFirstValue('pageCount'),
    shelf:
      SHELF_PRECEDENCE.find((shelf) => books.some((book) => book.shelf === shelf)) ?? first.shelf,
    rating: reads.findLast((read) => read.rating)?.rating ?? findFirstValue('rating'),
    tags: books.flatMap((book) => book.tags),
    addedOn: books.flatMap((book) => book.addedOn ?? []).sort()[0] ?? null,
    reads,
    notes: [...new Set(books.flatMap((book) => book.notes))],
  };
}

/** @throws AppError `tooManyReads` */
export function* planCsvImport({ format, rows }: CsvFile, library: LibraryBook[]): Steps<CsvPlan> {
  const usableRows = rows.filter((row) => row.book.title);
  const libraryEntries = library.map((book) => ({
    book,
    matchKey: book.matchKey,
    seriesKey: toSeriesKey(book.title),
  }));
  const multiVolumeKeys = findMultiVolumeKeys([...libraryEntries, ...usableRows]);
  const libraryTitles = createBookIndex<string>(multiVolumeKeys);
  libraryEntries.forEach((entry) => libraryTitles.addValue(entry, entry.book.title));

  const groupIndex = createBookIndex<RowGroup>(multiVolumeKeys);
  const duplicateGroups = new Map<RowGroup, string>();
  const groupedRows: [BookRow, RowGroup][] = [];
  function groupRow(row: BookRow) {
    // Each row of Hushleaf's own export was a separate book, such as a second edition.
    const earlierGroup = format === 'hushleaf' ? undefined : groupIndex.findValue(row);
    earlierGroup?.push(row);
    const group: RowGroup = earlierGroup ?? [row];
    groupIndex.addValue(row, group);
    groupedRows.push([row, group]);
    const libraryTitle = libraryTitles.findValue(row);
    if (libraryTitle) duplicateGroups.set(group, libraryTitle);
  }
  yield* scaleSteps(forEachInSteps(usableRows, groupRow), 0, 0.7);

  const plan: CsvPlan = {
    format,
    addedRows: [],
    mergedRows: [],
    duplicateRows: [],
    skippedRows: rows.filter((row) => !row.book.title),
    warningRows: usableRows.filter((row) => row.warnings.length > 0),
  };
  function classifyRow([row, group]: [BookRow, RowGroup]) {
    const libraryTitle = duplicateGroups.get(group);
    if (libraryTitle) plan.duplicateRows.push({ ...row, libraryTitle });
    else if (row !== group[0]) plan.mergedRows.push({ ...row, firstRowNumber: group[0].rowNumber });
    else plan.addedRows.push(group.length > 1 ? { ...row, book: mergeBooks(group) } : row);
  }
  yield* scaleSteps(forEachInSteps(groupedRows, classifyRow), 0.7, 1);
  const row = plan.addedRows.find(({ book }) => book.reads.length > MAX_READS_PER_BOOK)?.rowNumber;
  if (row) throw new AppError('tooManyReads', { row, limit: MAX_READS_PER_BOOK });
  return plan;
}
