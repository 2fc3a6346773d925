import { appendToGroup } from '../../collections';
import { forEachInSteps, scaleSteps, type Steps } from '../../steps';
import type { NumberRange } from './metadataLine';
import { createOverlapSearch, doTextsOverlap } from './textOverlap';

/** With more highlights than this at one location, searching by text is faster than by location. */
const MAX_OPEN_RANGE_COUNT = 64;

interface Highlight {
  collapsedText: string;
  pages: NumberRange | null;
  locations: NumberRange | null;
}

interface LocatedText extends NumberRange {
  index: number;
  text: string;
}

function doRangesIntersect(left: NumberRange | null, right: NumberRange | null): boolean {
  return left !== null && right !== null && left.start <= right.end && right.start <= left.end;
}

/** Compares the texts of intersecting ranges. Returns false if too many intersect. */
function* markByLocation(items: LocatedText[], superseded: Set<number>): Steps<boolean> {
  let openItems: LocatedText[] = [];
  const sortedItems = [...items].sort((left, right) => left.start - right.start);
  yield* forEachInSteps(sortedItems, (item) => {
    if (openItems.length > MAX_OPEN_RANGE_COUNT) return;
    openItems = openItems.filter((other) => other.end >= item.start);
    for (const other of openItems) {
      if (doTextsOverlap(item.text, other.text)) superseded.add(Math.min(item.index, other.index));
    }
    openItems.push(item);
  });
  return openItems.length <= MAX_OPEN_RANGE_COUNT;
}

/** Compares the ranges of overlapping texts. */
function* markByText(items: LocatedText[], superseded: Set<number>): Steps<void> {
  const lastCopies = new Map<string, LocatedText>();
  for (const item of items) {
    const key = `${item.start}-${item.end} ${item.text}`;
    const earlierCopy = lastCopies.get(key);
    if (earlierCopy) superseded.add(earlierCopy.index);
    lastCopies.set(key, item);
  }
  const itemsByText = new Map<string, LocatedText[]>();
  lastCopies.forEach((item) => appendToGroup(itemsByText, item.text, item));
  const findOverlaps = createOverlapSearch(itemsByText.keys());
  yield* forEachInSteps([...lastCopies.values()], (item) => {
    for (const text of findOverlaps(item.text)) {
      for (const other of itemsByText.get(text) ?? []) {
        if (other !== item && doRangesIntersect(item, other))
          superseded.add(Math.min(item.index, other.index));
      }
    }
  });
}

/**
 * Returns the indexes of the highlights that a later one replaces. A Kindle appends an entry each
 * time a highlight is resized. `highlights` are those of one book, in file order.
 */
export function* findSupersededIndexes(highlights: Highlight[]): Steps<Set<number>> {
  const superseded = new Set<number>();
  const locatedTexts: LocatedText[] = [];
  highlights.forEach(({ collapsedText: text, locations, pages }, index) => {
    const next = highlights[index + 1];
    if (locations) locatedTexts.push({ start: locations.start, end: locations.end, index, text });
    else if (
      next &&
      !next.locations &&
      doRangesIntersect(pages, next.pages) &&
      doTextsOverlap(text, next.collapsedText)
    ) {
      superseded.add(index);
    }
  });
  const isComplete = yield* scaleSteps(markByLocation(locatedTexts, superseded), 0, 0.5);
  if (!isComplete) yield* scaleSteps(markByText(locatedTexts, superseded), 0.5, 1);
  return superseded;
}
