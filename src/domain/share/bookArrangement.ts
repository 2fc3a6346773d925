import { getSpineWidth, type SpineBook } from '../books/spineLayout';
import { packSpineRows } from '../books/spineRows';
import { hashText } from '../books/textKeys';
import { splitIntoBatches } from '../collections';
import { sumValues } from '../stats/totals';

export interface Size {
  width: number;
  height: number;
}

const MAX_SHELF_SCALE = 1.8;
const MAX_STACK_SCALE = 1.3;
const SEARCH_STEP_FACTOR = 0.98;
export const STACK_COLUMN_WIDTH = 240;

/**
 * Finds the largest scale at which `books` fit `area` on shelves of unscaled `rowHeight`, and
 * spreads them evenly over those shelves.
 */
export function arrangeShelves(books: SpineBook[], area: Size, rowHeight: number) {
  const countRows = (rowWidth: number) => packSpineRows(books, rowWidth).length;
  let scale = MAX_SHELF_SCALE;
  while (countRows(area.width / scale) * rowHeight * scale > area.height)
    scale *= SEARCH_STEP_FACTOR;

  let rowWidth = area.width / scale;
  const rowCount = countRows(rowWidth);
  while (rowWidth > 0 && countRows(rowWidth - 1) === rowCount) rowWidth--;
  return { scale, rows: packSpineRows(books, rowWidth) };
}

/** Returns the unscaled size of a book that lies flat, and its offset from the stack's centre. */
export function layOutStackedBook(book: SpineBook) {
  const hash = hashText(book.id);
  return {
    thickness: Math.round(getSpineWidth(book) * 0.8),
    length: 196 + (hash % 21),
    offset: ((hash >>> 12) % 17) - 8,
  };
}

/** Splits `books` into the number of stacks that lets them fit `area` at the largest scale. */
export function arrangeStacks(books: SpineBook[], area: Size) {
  let best = { scale: 0, stacks: [books] };
  for (let stackCount = 1; stackCount <= books.length; stackCount++) {
    const maxScale = Math.min(MAX_STACK_SCALE, area.width / (stackCount * STACK_COLUMN_WIDTH));
    if (maxScale <= best.scale) break;
    const stacks = splitIntoBatches(books, Math.ceil(books.length / stackCount));
    const heights = stacks.map((stack) =>
      sumValues(stack.map((book) => layOutStackedBook(book).thickness)),
    );
    const scale = Math.min(maxScale, area.height / Math.max(...heights));
    if (scale > best.scale) best = { scale, stacks };
  }
  return best;
}
