import {
  countLines,
  getSpineWidth,
  layOutSpine,
  MAX_SPINE_HEIGHT,
  SPINE_END_MARGIN,
  type SpineBook,
} from '../books/spineLayout';
import { packSpineRows, SPINE_GAP } from '../books/spineRows';
import { getSurname } from '../books/textKeys';
import { splitIntoBatches } from '../collections';
import { sumValues } from '../numbers';
import { hashText } from '../text';

/** The space for books and boards, in design units. */
export const ARTWORK_AREA = { width: 324, height: 336 };
export const STACK_FONT_SIZE = 11;
export const STACK_END_MARGIN = 19;

const MAX_SHELF_SCALE = 1.8;
const SEARCH_STEP_FACTOR = 0.98;
const SHELF_BOARD_HEIGHT = 9;
const SHELF_ROW_HEIGHT = MAX_SPINE_HEIGHT + SHELF_BOARD_HEIGHT + 12;
const SHELF_ROW_WIDTH = ARTWORK_AREA.width - 16;
const MAX_STACK_SCALE = 1.3;
const STACK_BOARD_HEIGHT = 7;
const STACK_COLUMN_WIDTH = 240;
const MAX_TITLE_LENGTH = 120;

/** Ends a title that exceeds `maxLineCount` lines of `lineWidth` font sizes with an ellipsis. */
function truncateTitle(title: string, lineWidth: number, maxLineCount: number): string {
  const lineCount = countLines(title, lineWidth);
  // The text renderer breaks a word that is wider than the line.
  if (lineCount <= maxLineCount || (lineCount === Infinity && maxLineCount > 1)) return title;
  const characters = [...title].slice(0, MAX_TITLE_LENGTH);
  const getText = () => `${characters.join('').trimEnd()}…`;
  while (characters.length > 1 && countLines(getText(), lineWidth) > maxLineCount) characters.pop();
  return getText();
}

/**
 * Spreads `books` evenly over shelves, at the largest `scale` that fits `ARTWORK_AREA`. All other
 * lengths in the result are unscaled, and `x` and `y` give a book's top left corner.
 */
export function arrangeShelves(books: SpineBook[]) {
  const countRows = (rowWidth: number) => packSpineRows(books, rowWidth).length;
  let scale = MAX_SHELF_SCALE;
  while (countRows(SHELF_ROW_WIDTH / scale) * SHELF_ROW_HEIGHT * scale > ARTWORK_AREA.height)
    scale *= SEARCH_STEP_FACTOR;

  let rowWidth = SHELF_ROW_WIDTH / scale;
  const rowCount = countRows(rowWidth);
  while (rowWidth > 0 && countRows(rowWidth - 1) === rowCount) rowWidth--;
  const rows = packSpineRows(books, rowWidth);

  const getBoardTop = (rowIndex: number) => (rowIndex + 1) * SHELF_ROW_HEIGHT - SHELF_BOARD_HEIGHT;
  const spines = rows.flatMap((row, rowIndex) => {
    const usedWidth = sumValues(row.map(getSpineWidth)) + (row.length - 1) * SPINE_GAP;
    let nextX = (ARTWORK_AREA.width / scale - usedWidth) / 2;
    return row.map((book) => {
      const layout = layOutSpine(book);
      const lineWidth = (layout.height - 2 * SPINE_END_MARGIN) / layout.fontSize;
      const x = nextX;
      nextX += layout.width + SPINE_GAP;
      return {
        ...layout,
        title: truncateTitle(layout.title, lineWidth, layout.maxLineCount),
        color: book.spineColor,
        x,
        y: getBoardTop(rowIndex) - layout.height,
      };
    });
  });
  const boardTops = rows.map((_, rowIndex) => getBoardTop(rowIndex));
  return { scale, spines, boardTops, boardHeight: SHELF_BOARD_HEIGHT };
}

const getThickness = (book: SpineBook) => Math.round(getSpineWidth(book) * 0.8);
const getMaxStackHeight = (stacks: SpineBook[][]) =>
  Math.max(...stacks.map((stack) => sumValues(stack.map(getThickness))));

/** `width` and `height` are those of the spine when upright. */
function layOutStackedSpine(book: SpineBook, centerX: number, y: number) {
  const hash = hashText(book.id);
  const { title, ornamentSeed } = layOutSpine(book);
  const surname = getSurname(book.authors[0] ?? '');
  const length = 196 + (hash % 21);
  const lineWidth = (length - 2 * STACK_END_MARGIN) / STACK_FONT_SIZE;
  return {
    width: getThickness(book),
    height: length,
    ornamentSeed,
    title: truncateTitle(title, lineWidth, 1),
    surname: countLines(`${title} - ${surname}`, lineWidth) === 1 ? surname : '',
    color: book.spineColor,
    x: centerX - length / 2 + ((hash >>> 12) % 17) - 8,
    y,
  };
}

/** Like `arrangeShelves`, for books that lie flat, the first at the bottom of the first stack. */
export function arrangeStacks(books: SpineBook[]) {
  let best = { scale: 0, stacks: [books] };
  for (let stackCount = 1; stackCount <= books.length; stackCount++) {
    const maxScale = Math.min(
      MAX_STACK_SCALE,
      ARTWORK_AREA.width / (stackCount * STACK_COLUMN_WIDTH),
    );
    if (maxScale <= best.scale) break;
    const stacks = splitIntoBatches(books, Math.ceil(books.length / stackCount));
    const maxHeight = ARTWORK_AREA.height - STACK_BOARD_HEIGHT;
    const scale = Math.min(maxScale, maxHeight / getMaxStackHeight(stacks));
    if (scale > best.scale) best = { scale, stacks };
  }

  const { scale, stacks } = best;
  const boardTop = getMaxStackHeight(stacks);
  const columnWidth = ARTWORK_AREA.width / scale / stacks.length;
  const spines = stacks.flatMap((stack, stackIndex) => {
    let y = boardTop;
    return stack.map((book) => {
      y -= getThickness(book);
      return layOutStackedSpine(book, (stackIndex + 0.5) * columnWidth, y);
    });
  });
  return { scale, spines, boardTops: [boardTop], boardHeight: STACK_BOARD_HEIGHT / scale };
}

export type Arrangement = ReturnType<typeof arrangeStacks>;
