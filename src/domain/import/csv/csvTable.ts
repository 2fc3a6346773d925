import { AppError, hasErrorCode } from '../../appError';
import { unescapeFormula } from '../../export/csvCells';
import { READ_HISTORY_COLUMN } from '../../export/readHistoryColumn';
import { ITEMS_PER_STEP, type Steps } from '../../steps';
import { findEnd } from '../fileText';
import { MAX_RECORD_COUNT } from '../limits';
import { CsvReader } from './csvReader';

const ANNOTATION_PATTERN = /^(?:(?:(?:grand |sub)?totals?|sum|average|count):?|[-=_*`~]{3,})$/i;
const HEADER_SEARCH_LINE_COUNT = 20;
const DELIMITERS = [',', ';', '\t', '|'];
/** Excel's delimiter declaration. A spreadsheet does not show it as a row. */
const DECLARATION_PATTERN = /^"?sep=(.)"?\r?\n/i;

/** The header names of each column that is read, in order of preference. */
const COLUMN_NAMES = {
  title: ['Title'],
  author: ['Author', 'Authors'],
  additionalAuthors: ['Additional Authors'],
  isbn: ['ISBN/UID', 'ISBN'],
  isbn13: ['ISBN13'],
  rating: ['My Rating', 'Star Rating'],
  binding: ['Binding', 'Format'],
  pageCount: ['Number of Pages'],
  originalYear: ['Original Publication Year'],
  editionYear: ['Year Published'],
  dateRead: ['Date Read', 'Last Date Read'],
  datesRead: ['Dates Read'],
  dateAdded: ['Date Added'],
  tags: ['Bookshelves', 'Tags'],
  status: ['Exclusive Shelf', 'Read Status'],
  review: ['My Review', 'Review'],
  privateNotes: ['Private Notes'],
  readCount: ['Read Count'],
  readHistory: [READ_HISTORY_COLUMN],
};
type Column = keyof typeof COLUMN_NAMES;
const COLUMNS = Object.keys(COLUMN_NAMES) as Column[];

/** A Hushleaf export has Goodreads's columns and `READ_HISTORY_COLUMN`. */
export type CsvFormat = 'goodreads' | 'storygraph' | 'hushleaf';
export type CsvCells = Record<Column, string>;

export interface CsvHeader {
  format: CsvFormat;
  delimiter: string;
  rowNumber: number;
  /** Index in the text of the first data row. */
  dataOffset: number;
  cellCount: number;
  /** -1 for an absent column. */
  columnIndexes: Record<Column, number>;
}

export interface CsvRow {
  rowNumber: number;
  cells: CsvCells;
  /** Whether the row ends before the status column. */
  isTruncated: boolean;
  /** Whether the row has text beyond the last header cell. */
  hasExtraCells: boolean;
}

const toNameKey = (name: string) => name.toLowerCase().replace(/[\s"_/-]/g, '');

/** Returns null if `text` is not valid CSV, which the lines above a header need not be. */
function tryReadRecords(text: string, delimiter: string): string[][] | null {
  try {
    return new CsvReader(text, delimiter).readAllRows();
  } catch (error) {
    if (hasErrorCode(error, 'unclosedQuote')) return null;
    throw error;
  }
}

function matchHeader(keys: string[]) {
  if (!keys.includes('title')) return null;
  const findIndex = (name: string) => keys.indexOf(toNameKey(name));
  const columnIndexes = Object.fromEntries(
    COLUMNS.map((column) => [
      column,
      COLUMN_NAMES[column].map(findIndex).find((index) => index >= 0) ?? -1,
    ]),
  ) as CsvHeader['columnIndexes'];
  if (Math.min(columnIndexes.title, columnIndexes.author, columnIndexes.status) < 0) return null;
  const siteFormat = findIndex('Exclusive Shelf') >= 0 ? 'goodreads' : 'storygraph';
  const format: CsvFormat = columnIndexes.readHistory >= 0 ? 'hushleaf' : siteFormat;
  return { format, columnIndexes, cellCount: keys.length };
}

export function findCsvHeader(text: string): CsvHeader | null {
  const [declaration = '', ...declaredDelimiters] = DECLARATION_PATTERN.exec(text) ?? [];
  let offset = declaration.length;
  for (let lineIndex = 0; lineIndex < HEADER_SEARCH_LINE_COUNT; lineIndex++) {
    const dataOffset = findEnd(text, '\n', offset) + 1;
    for (const delimiter of [...declaredDelimiters, ...DELIMITERS]) {
      const names = tryReadRecords(text.slice(offset, dataOffset), delimiter)?.[0] ?? [];
      const header = matchHeader(names.map(toNameKey));
      if (!header) continue;
      const titleRows = tryReadRecords(text.slice(declaration.length, offset), delimiter);
      return { ...header, delimiter, rowNumber: (titleRows?.length ?? lineIndex) + 1, dataOffset };
    }
    offset = dataOffset;
  }
  return null;
}

/** Joining two exports repeats the header among the rows. */
function isRepeatedHeader(cells: CsvCells): boolean {
  return (
    cells.title.toLowerCase() === 'title' &&
    COLUMN_NAMES.status.map(toNameKey).includes(toNameKey(cells.status))
  );
}

/** Whether the row is a total or divider added in a spreadsheet, whose label is not a title. */
function isAnnotationRow({ title, author, status, dateAdded }: CsvCells): boolean {
  return !author && !status && !dateAdded && ANNOTATION_PATTERN.test(title);
}

/**
 * Reads the non-empty data rows.
 * @throws AppError `unclosedQuote`, `tooManyRecords`
 */
export function* readCsvRows(text: string, header: CsvHeader): Steps<CsvRow[]> {
  const { columnIndexes, cellCount, format } = header;
  const reader = new CsvReader(text, header.delimiter, header.dataOffset, header.rowNumber);
  const hasText = (value: string) => value.trim() !== '';
  const rows: CsvRow[] = [];
  for (let values = reader.readRow(); values; values = reader.readRow()) {
    if (reader.rowNumber % ITEMS_PER_STEP === 0) yield reader.offset / text.length;
    if (!values.some(hasText)) continue;
    const cells = {} as CsvCells;
    for (const column of COLUMNS) {
      const index = columnIndexes[column];
      const cell = index < 0 ? '' : (values[index] ?? '').trim();
      cells[column] = format === 'hushleaf' ? unescapeFormula(cell) : cell;
    }
    if (isRepeatedHeader(cells)) continue;
    if (isAnnotationRow(cells)) cells.title = '';
    if (rows.length === MAX_RECORD_COUNT)
      throw new AppError('tooManyRecords', { limit: MAX_RECORD_COUNT });
    rows.push({
      rowNumber: reader.rowNumber,
      cells,
      isTruncated: values.length <= columnIndexes.status,
      hasExtraCells: values.slice(cellCount).some(hasText),
    });
  }
  return rows;
}
