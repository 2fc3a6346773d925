import { clamp } from '../numbers';
import { hashText } from '../text';
import type { BookRecord } from './book';
import { getSurname } from './textKeys';
import { splitTitle } from './titleParts';

export const MAX_SPINE_HEIGHT = 132;
const MIN_SPINE_HEIGHT = 112;
/** Length kept free of text at each end of the spine, for the ornament. */
export const SPINE_END_MARGIN = 16;

const DEFAULT_PAGE_COUNT = 320;
const AUDIO_MINUTES_PER_PAGE = 2;
const FONT_SIZES = [12, 11, 10, 9];
const MIN_FONT_SIZE = 9;
export const SPINE_AUTHOR_FONT_SIZE = 9;

export type SpineBook = Pick<
  BookRecord,
  'id' | 'title' | 'authors' | 'spineColor' | 'pageCount' | 'audioMinutes'
>;

/** Returns a width from 28 to 52 that grows with the book's length. */
export function getSpineWidth(book: SpineBook): number {
  const pageCount =
    book.pageCount ??
    (book.audioMinutes
      ? book.audioMinutes / AUDIO_MINUTES_PER_PAGE
      : DEFAULT_PAGE_COUNT + (hashText(book.title) % 200) - 100);
  return Math.round(clamp(24 + pageCount / 36, 28, 52));
}

/** Estimates the width of bold `text` in multiples of its font size. */
function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    if (character >= '\u2e80') width += 1;
    else if (/[ ijlI.,:;'’!]/.test(character)) width += 0.27;
    else if (/[frt-]/.test(character)) width += 0.41;
    else if (/[mwMW]/.test(character)) width += 0.88;
    else width += character === character.toLowerCase() ? 0.6 : 0.68;
  }
  return width;
}

/** `lineWidth` is in multiples of the font size. Returns Infinity if one word exceeds it. */
export function countLines(text: string, lineWidth: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  // CJK text may break after any character.
  for (const word of text.match(/[\u2e80-\ud7af]|[^ \u2e80-\ud7af]+ ?/g) ?? []) {
    const wordWidth = estimateTextWidth(word.trimEnd());
    if (wordWidth > lineWidth) return Infinity;
    if (usedWidth + wordWidth > lineWidth) {
      lineCount++;
      usedWidth = 0;
    }
    usedWidth += estimateTextWidth(word);
  }
  return lineCount;
}

/** Derives a spine's size, ornament and lettering. The result depends only on `book`. */
export function layOutSpine(book: SpineBook) {
  const hash = hashText(book.id);
  const width = getSpineWidth(book);
  const height = MIN_SPINE_HEIGHT + (hash % (MAX_SPINE_HEIGHT - MIN_SPINE_HEIGHT + 1));
  const textLength = height - 2 * SPINE_END_MARGIN;
  const title = splitTitle(book.title).mainTitle;

  const getMaxLineCount = (size: number) => Math.min(3, Math.floor((width - 6) / (size + 2)));
  const getLineCount = (size: number) => countLines(title, textLength / size);
  const fontSize =
    FONT_SIZES.find((size) => getLineCount(size) <= getMaxLineCount(size)) ?? MIN_FONT_SIZE;

  const surname = getSurname(book.authors[0] ?? '');
  const doesSurnameFit =
    getLineCount(fontSize) * (fontSize + 2) + SPINE_AUTHOR_FONT_SIZE + 2 <= width - 10 &&
    estimateTextWidth(surname) * SPINE_AUTHOR_FONT_SIZE <= textLength;

  return {
    width,
    height,
    ornamentSeed: hash >>> 8,
    title,
    fontSize,
    maxLineCount: getMaxLineCount(fontSize),
    surname: doesSurnameFit ? surname : '',
  };
}
