import { AppError } from '../../appError';
import { findEnd } from '../fileText';

const QUOTE_CODE = 0x22;
const LINE_FEED_CODE = 0x0a;
const CARRIAGE_RETURN_CODE = 0x0d;

/** Reads RFC 4180 records from text with LF or CRLF line ends. */
export class CsvReader {
  /**
   * @param offset Index in `text` of the next record.
   * @param rowNumber Spreadsheet row number of the record that was read last.
   */
  constructor(
    private readonly text: string,
    private readonly delimiter: string,
    public offset = 0,
    public rowNumber = 0,
  ) {}

  /** Index of the next delimiter. It is kept so that rows without one do not repeat the search. */
  private delimiterIndex = -1;
  /** Cell count of the last record, which sizes the array of the next. */
  private cellCount = 0;

  /**
   * Returns the untrimmed cells of the next record, or null at the end of the text.
   * @throws AppError `unclosedQuote`
   */
  readRow(): string[] | null {
    const { text, delimiter } = this;
    const delimiterCode = delimiter.charCodeAt(0);
    let { offset, delimiterIndex } = this;
    if (offset >= text.length) return null;
    const row = ++this.rowNumber;
    const cells = new Array<string>(this.cellCount);
    let cellCount = 0;
    let lineEnd = -1;
    for (;;) {
      let end: number;
      const firstCode = text.charCodeAt(offset);
      if (firstCode === delimiterCode) {
        cells[cellCount++] = '';
        offset++;
        continue;
      }
      if (firstCode === QUOTE_CODE) {
        let cell = '';
        for (;;) {
          end = text.indexOf('"', offset + 1) + 1;
          if (end === 0) throw new AppError('unclosedQuote', { row });
          if (text.charCodeAt(end) !== QUOTE_CODE) break;
          cell += text.slice(offset + 1, end);
          offset = end;
        }
        cells[cellCount++] = cell + text.slice(offset + 1, end - 1);
        if (text.charCodeAt(end) === CARRIAGE_RETURN_CODE) end++;
      } else {
        if (delimiterIndex < offset) delimiterIndex = text.indexOf(delimiter, offset);
        if (delimiterIndex < 0) delimiterIndex = text.length;
        if (lineEnd < offset) lineEnd = findEnd(text, '\n', offset);
        if (delimiterIndex < lineEnd) {
          cells[cellCount++] = text.slice(offset, delimiterIndex);
          offset = delimiterIndex + 1;
          continue;
        }
        end = lineEnd;
        const isCrlf = text.charCodeAt(end - 1) === CARRIAGE_RETURN_CODE;
        cells[cellCount++] = text.slice(offset, isCrlf ? end - 1 : end);
      }
      offset = end + 1;
      if (end === text.length || text.charCodeAt(end) === LINE_FEED_CODE) break;
      if (text.charCodeAt(end) !== delimiterCode) throw new AppError('unclosedQuote', { row });
    }
    this.offset = offset;
    this.delimiterIndex = delimiterIndex;
    if (cellCount !== this.cellCount) cells.length = this.cellCount = cellCount;
    return cells;
  }

  /** @throws AppError `unclosedQuote` */
  readAllRows(): string[][] {
    const rows: string[][] = [];
    for (let row = this.readRow(); row; row = this.readRow()) rows.push(row);
    return rows;
  }
}
