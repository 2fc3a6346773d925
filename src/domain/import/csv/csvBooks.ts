import { AppError } from '../../appError';
import { getBookLength, MAX_AUDIO_MINUTES, MAX_PAGE_COUNT } from '../../books/book';
import { toMatchKey, toSeriesKey } from '../../books/titleParts';
import { parseQuotedList } from '../../export/csvCells';
import { NOTE_SEPARATOR } from '../../export/libraryCsv';
import { parseReadHistory } from '../../export/readHistoryColumn';
import { MAX_RATING, toStars } from '../../rating';
import { forEachInSteps, type Steps } from '../../steps';
import { collapseWhitespace } from '../../text';
import type { ImportedBook, ImportedRead } from '../importedBook';
import { MAX_RECORD_COUNT } from '../limits';
import { type DateOrder, parseDate, parseDateRanges } from './csvDates';
import {
  createGoodreadsReads,
  createHushleafReads,
  createStoryGraphReads,
  findRowStatus,
  isStatusName,
  type RowReadFields,
} from './csvReads';
import type { CsvCells, CsvFormat, CsvRow } from './csvTable';
import {
  convertHtmlToText,
  parseDecimal,
  parseFormat,
  parseInteger,
  parseIsbnCell,
  splitList,
  splitNames,
} from './csvValues';

const MAX_READ_COUNT = 999;
const MAX_YEAR = 9_999;

/** A value that is left out of a row, or a reason to doubt the row. The row is imported anyway. */
type RowWarning =
  | 'date'
  | 'rating'
  | 'pageCount'
  | 'readCount'
  | 'readHistory'
  | 'truncated'
  | 'misaligned'
  | 'noAuthorOrStatus';

export interface BookRow {
  rowNumber: number;
  book: ImportedBook;
  matchKey: string;
  seriesKey: string;
  warnings: RowWarning[];
}

function parseAuthors(cells: CsvCells, format: CsvFormat): string[] {
  const splitItems = format === 'hushleaf' ? parseQuotedList : splitNames;
  const names =
    format === 'storygraph'
      ? splitNames(cells.author)
      : [cells.author, ...splitItems(cells.additionalAuthors)];
  return [...new Set(names.map(collapseWhitespace))].filter(Boolean);
}

function parseTags(cells: CsvCells, format: CsvFormat): string[] {
  const tags =
    format === 'hushleaf'
      ? parseQuotedList(cells.tags)
      : splitList(cells.tags).filter((name) => !isStatusName(name, cells.status));
  return cells.status && !findRowStatus(cells.status) ? [...tags, cells.status] : tags;
}

function listStructureWarnings({ cells, isTruncated, hasExtraCells }: CsvRow): RowWarning[] {
  if (isTruncated) return ['truncated'];
  // An unquoted delimiter shifts every later cell, which puts another value in the status column.
  if (hasExtraCells && !findRowStatus(cells.status)) return ['misaligned'];
  return cells.author || cells.status ? [] : ['noAuthorOrStatus'];
}

function parseBookRow(row: CsvRow, csvFormat: CsvFormat, dateOrder: DateOrder): BookRow {
  const { cells } = row;
  const warnings = listStructureWarnings(row);
  function warnIfNull<Value>(warning: RowWarning, value: Value | null): Value | null {
    if (value === null && !warnings.includes(warning)) warnings.push(warning);
    return value;
  }
  const dropUnreadable = <Item>(warning: RowWarning, items: (Item | null)[]) =>
    items.filter((item): item is Item => warnIfNull(warning, item) !== null);
  const readDate = (cell: string) => (cell ? warnIfNull('date', parseDate(cell, dateOrder)) : null);

  function createReads(fields: RowReadFields): ImportedRead[] {
    if (csvFormat === 'goodreads') return createGoodreadsReads(fields);
    return csvFormat === 'storygraph'
      ? createStoryGraphReads(
          fields,
          dropUnreadable('date', parseDateRanges(cells.datesRead, dateOrder)),
        )
      : createHushleafReads(
          fields,
          dropUnreadable('readHistory', parseReadHistory(cells.readHistory)),
        );
  }

  const isOwnExport = csvFormat === 'hushleaf';
  const status = findRowStatus(cells.status);
  const format = parseFormat(cells.binding);
  const stars = warnIfNull('rating', parseDecimal(cells.rating, toStars(MAX_RATING))) ?? 0;
  // On a site's audio row, Number of Pages holds hours or discs.
  const pageCell = format === 'audio' && !isOwnExport ? '' : cells.pageCount;
  const minutesText = /\((\d+) minutes\)/i.exec(cells.binding)?.[1] ?? '';
  const noteCells = isOwnExport ? cells.privateNotes.split(NOTE_SEPARATOR) : [cells.privateNotes];
  const book: ImportedBook = {
    title: collapseWhitespace(cells.title),
    authors: parseAuthors(cells, csvFormat),
    isbn13: parseIsbnCell(cells.isbn13) ?? parseIsbnCell(cells.isbn, csvFormat !== 'storygraph'),
    year: parseInteger(cells.originalYear || cells.editionYear, MAX_YEAR) || null,
    pageCount: warnIfNull('pageCount', parseInteger(pageCell, MAX_PAGE_COUNT)) || null,
    audioMinutes: parseInteger(minutesText, MAX_AUDIO_MINUTES) || null,
    format,
    shelf: status?.shelf ?? 'toRead',
    rating: Math.floor(stars * 2 + 0.5) || null,
    tags: parseTags(cells, csvFormat),
    addedOn: readDate(cells.dateAdded),
    reads: [],
    notes: [cells.review, ...noteCells].map(convertHtmlToText).filter(Boolean),
  };
  book.reads = createReads({
    shelf: book.shelf,
    currentRead: status?.currentRead,
    format,
    length: getBookLength(book, format),
    readCount: warnIfNull('readCount', parseInteger(cells.readCount, MAX_READ_COUNT)) ?? 0,
    dateRead: readDate(cells.dateRead),
  });
  const latestFinishedRead = book.reads.findLast((read) => read.status === 'finished');
  if (latestFinishedRead && !cells.readHistory) latestFinishedRead.rating = book.rating;

  return {
    rowNumber: row.rowNumber,
    book,
    matchKey: toMatchKey(book),
    seriesKey: toSeriesKey(book.title),
    warnings,
  };
}

/** @throws AppError `tooManyRecords` */
export function* parseBookRows(
  rows: CsvRow[],
  format: CsvFormat,
  dateOrder: DateOrder,
): Steps<BookRow[]> {
  const bookRows: BookRow[] = [];
  let readCount = 0;
  yield* forEachInSteps(rows, (row) => {
    const bookRow = parseBookRow(row, format, dateOrder);
    readCount += bookRow.book.reads.length;
    if (readCount > MAX_RECORD_COUNT)
      throw new AppError('tooManyRecords', { limit: MAX_RECORD_COUNT });
    bookRows.push(bookRow);
  });
  return bookRows;
}
