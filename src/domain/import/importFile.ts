import { AppError } from '../appError';
import { scaleSteps, type Steps } from '../steps';
import { type ClippingsFile, parseClippings } from './clippings/clippingsParser';
import { parseBookRows } from './csv/csvBooks';
import { type DateOrder, detectDateOrder } from './csv/csvDates';
import type { CsvFile } from './csv/csvPlan';
import { findCsvHeader, readCsvRows } from './csv/csvTable';
import { convertLoneCarriageReturns } from './fileText';

/** Enough for 20 lines that a spreadsheet has padded to all of its 16,384 columns. */
const HEADER_SEARCH_LENGTH = 400_000;

export type ImportFile = CsvFile | ClippingsFile;

export interface DateOrderPrompt {
  prompt: 'dateOrder';
  /** A date of the file, as it is written there. */
  ambiguousDate: string;
}

export interface ParseOptions {
  /** The reader's answer to a `DateOrderPrompt`. */
  dateOrder?: DateOrder;
  /** Selects the error for a file in no known format. The format itself comes from the content. */
  isClippingsExpected?: boolean;
}

/** @throws AppError `noHeader`, `noEntries`, `unclosedQuote`, `tooManyRecords` */
export function* parseImportFile(
  fileText: string,
  options: ParseOptions = {},
): Steps<ImportFile | DateOrderPrompt> {
  const text = convertLoneCarriageReturns(fileText);
  const header = findCsvHeader(text.slice(0, HEADER_SEARCH_LENGTH));
  if (!header) {
    const file = yield* parseClippings(text);
    if (file.entryCount > file.skipCounts.unreadable) return file;
    const isClippingsExpected = options.isClippingsExpected || /^={10}[ \t]*$/m.test(text);
    throw new AppError(isClippingsExpected ? 'noEntries' : 'noHeader');
  }
  const rows = yield* scaleSteps(readCsvRows(text, header), 0, 0.3);
  const detection = yield* scaleSteps(detectDateOrder(rows), 0.3, 0.4);
  let dateOrder = options.dateOrder;
  if ('order' in detection) dateOrder = detection.order;
  else if (!dateOrder) return { prompt: 'dateOrder', ...detection };
  const { format } = header;
  return { format, rows: yield* scaleSteps(parseBookRows(rows, format, dateOrder), 0.4, 1) };
}
