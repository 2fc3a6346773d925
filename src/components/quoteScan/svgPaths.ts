import { groupItems } from '@/domain/collections';
import { type Box, getBoundingBox, getSize, type Point } from '@/domain/quoteScan/geometry';
import type { PageWord } from '@/domain/quoteScan/pageLayout';
import type { WordRange } from '@/domain/quoteScan/selection';

const CORNER_LENGTH = 18;
/** The margin of a mark around its words, as a fraction of their height. */
const MARK_MARGIN = 0.1;

export function toBoxPath({ left, top, right, bottom }: Box, margin = 0): string {
  return `M${left - margin} ${top - margin}H${right + margin}V${bottom + margin}H${left - margin}Z`;
}

export function toCornersPath({ left, top, right, bottom }: Box): string {
  return [
    `M${left} ${top + CORNER_LENGTH}V${top}h${CORNER_LENGTH}`,
    `M${right} ${top + CORNER_LENGTH}V${top}h${-CORNER_LENGTH}`,
    `M${left} ${bottom - CORNER_LENGTH}V${bottom}h${CORNER_LENGTH}`,
    `M${right} ${bottom - CORNER_LENGTH}V${bottom}h${-CORNER_LENGTH}`,
  ].join('');
}

export function toStrokePath(points: Point[]): string {
  return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`).join('');
}

/** Covers each word together with the next one, so that the mark follows a curved line. */
export function toMarkPath(words: PageWord[], ranges: WordRange[]): string {
  return ranges
    .flatMap(({ firstIndex, lastIndex }) => [
      ...groupItems(words.slice(firstIndex, lastIndex + 1), (word) => word.lineIndex).values(),
    ])
    .flatMap((line) => line.map((_word, index) => getBoundingBox(line.slice(index, index + 2))))
    .map((box) => toBoxPath(box, getSize(box).height * MARK_MARGIN))
    .join('');
}
