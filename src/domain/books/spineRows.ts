import { getSpineWidth, type SpineBook } from './spineLayout';

export const SPINE_GAP = 2;

/** Splits `books`, in order, into rows whose spines and gaps fit `rowWidth`. */
export function packSpineRows<Book extends SpineBook>(books: Book[], rowWidth: number): Book[][] {
  const rows: Book[][] = [];
  let row: Book[] = [];
  let usedWidth = Infinity;
  for (const book of books) {
    const width = getSpineWidth(book);
    if (usedWidth + width > rowWidth) {
      row = [];
      rows.push(row);
      usedWidth = 0;
    }
    row.push(book);
    usedWidth += width + SPINE_GAP;
  }
  return rows;
}
