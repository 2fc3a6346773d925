import {
  getCenter,
  getDistanceToBox,
  getSize,
  isInsidePolygon,
  type Point,
  rotatePoint,
} from './geometry';
import type { PageLayout, PageWord } from './pageLayout';

/** Indexes into `PageLayout.words`. Both ends are included. */
export interface WordRange {
  firstIndex: number;
  lastIndex: number;
}

/** How far from a word a touch may start, in multiples of the word's height. */
const TOUCH_TOLERANCE = 2;

/** Whether the word at `index` ends its line with a hyphen and continues on the next line. */
export function isHyphenatedAtLineEnd(words: PageWord[], index: number): boolean {
  const word = words[index];
  const nextWord = words[index + 1];
  if (!word || !nextWord || word.lineIndex === nextWord.lineIndex) return false;
  const isPageNumber = /^\d+$/.test(nextWord.text) && index + 2 === words.length;
  return (
    /[\p{L}\p{M}\p{N}][-\u00ad\u2010¬]$/u.test(word.text) &&
    /^[\p{L}\p{N}]/u.test(nextWord.text) &&
    !isPageNumber
  );
}

/** Returns the range between two indexes in either order, widened to whole hyphenated words. */
export function createRange({ words }: PageLayout, fromIndex: number, toIndex: number): WordRange {
  const firstIndex = Math.min(fromIndex, toIndex);
  const lastIndex = Math.max(fromIndex, toIndex);
  return {
    firstIndex: isHyphenatedAtLineEnd(words, firstIndex - 1) ? firstIndex - 1 : firstIndex,
    lastIndex: isHyphenatedAtLineEnd(words, lastIndex) ? lastIndex + 1 : lastIndex,
  };
}

/** Returns the index of the word nearest to `imagePoint`, or null if none is within `tolerance`. */
export function findWordIndex(
  { angle, words }: PageLayout,
  imagePoint: Point,
  tolerance = TOUCH_TOLERANCE,
): number | null {
  const point = rotatePoint(imagePoint, -angle);
  let nearestIndex: number | null = null;
  let minCost = Infinity;
  words.forEach((word, index) => {
    const distance = getDistanceToBox(point, word);
    if (distance > getSize(word).height * tolerance) return;
    // Vertical distance weighs more, so that a touch beyond a short line stays on that line.
    const cost = distance + 20 * Math.max(word.top - point.y, 0, point.y - word.bottom);
    if (cost < minCost) [nearestIndex, minCost] = [index, cost];
  });
  return nearestIndex;
}

/** Returns the words from the start of `stroke`, or where it first meets the text, to its end. */
export function findHighlightedRange(layout: PageLayout, stroke: Point[]): WordRange | null {
  for (const point of stroke) {
    const fromIndex = findWordIndex(layout, point);
    if (fromIndex === null) continue;
    const toIndex = findWordIndex(layout, stroke.at(-1)!, Infinity);
    return createRange(layout, fromIndex, toIndex ?? fromIndex);
  }
  return null;
}

/** Returns the words from the first to the last that `stroke` encloses, so that none is skipped. */
export function findCircledRange(layout: PageLayout, stroke: Point[]): WordRange | null {
  const polygon = stroke.map((point) => rotatePoint(point, -layout.angle));
  const indexes = layout.words.flatMap((word, index) =>
    isInsidePolygon(getCenter(word), polygon) ? [index] : [],
  );
  return indexes.length > 0 ? createRange(layout, indexes[0]!, indexes.at(-1)!) : null;
}

/** Sorts `ranges` and merges those that overlap or touch. */
export function mergeRanges(ranges: WordRange[]): WordRange[] {
  const merged: WordRange[] = [];
  for (const range of [...ranges].sort((first, second) => first.firstIndex - second.firstIndex)) {
    const previous = merged.at(-1);
    if (previous && range.firstIndex <= previous.lastIndex + 1) {
      previous.lastIndex = Math.max(previous.lastIndex, range.lastIndex);
    } else {
      merged.push({ ...range });
    }
  }
  return merged;
}
