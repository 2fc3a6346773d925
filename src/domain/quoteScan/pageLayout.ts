import { groupItems } from '../collections';
import { sumValues } from '../numbers';
import { deskewBox, estimateTextAngle, type TextBox } from './deskew';
import { type Box, getBoundingBox, getCenter, getSize, type Point, type Size } from './geometry';
import { containsCjk, isMostlyRightToLeft, splitCjkText } from './scripts';

/** The smallest markable unit: a word, or one Chinese or Japanese character. */
export interface PageWord extends TextBox {
  /** Index of the printed line, in reading order. */
  lineIndex: number;
  /** Whether it follows the previous unit of its line without a space. */
  isAttached: boolean;
}

export interface PageLayout {
  /** Text coordinates rotated by this many radians are image pixels. */
  angle: number;
  /** In reading order, with boxes in text coordinates. */
  words: PageWord[];
  /** The page number printed above or below the text, if there is exactly one. */
  pageNumber: number | null;
}

/** Recognizer output. Word boxes are fractions of the image. */
interface RecognitionResult extends Size {
  words: (Point & Size & { text: string; lineIndex: number })[];
}

/** One of the recognizer's lines: a printed line, or a part of one. */
interface Fragment extends Box {
  words: TextBox[];
}

/** The share of lines, such as headings, that may cross a gutter between columns. */
const MAX_GUTTER_COVERAGE = 0.15;

/** Returns the x coordinates of vertical gaps, at least `minWidth` wide, with text on both sides. */
function findGutters(fragments: Fragment[], minWidth: number): number[] {
  let coverage = 0;
  const edges = fragments
    .flatMap(({ left, right }) => [
      { x: left, step: 1 },
      { x: right, step: -1 },
    ])
    .sort((first, second) => first.x - second.x)
    .map(({ x, step }) => ({ x, coverage: (coverage += step) }));
  const threshold = Math.max(...edges.map((edge) => edge.coverage)) * MAX_GUTTER_COVERAGE;
  const gutters: number[] = [];
  let columnRight = Infinity;
  edges.forEach((edge, index) => {
    if (edge.coverage <= threshold) return;
    if (edge.x - columnRight >= minWidth) gutters.push((edge.x + columnRight) / 2);
    columnRight = edges[index + 1]!.x;
  });
  return gutters;
}

/** Compares the two facing words, because a line on a curved page changes height along its length. */
function isOnSameLine(first: Fragment, second: Fragment, textHeight: number): boolean {
  const [left, right] = first.left < second.left ? [first, second] : [second, first];
  const leftEnd = left.words.find((word) => word.right === left.right)!;
  const rightEnd = right.words.find((word) => word.left === right.left)!;
  return (
    left.right - right.left < textHeight &&
    Math.abs(getCenter(leftEnd).y - getCenter(rightEnd).y) < textHeight * 0.6
  );
}

function assembleLines(fragments: Fragment[], textHeight: number, direction: number): TextBox[][] {
  const lines: Fragment[][] = [];
  fragments.sort((first, second) => getCenter(first).y - getCenter(second).y);
  for (const fragment of fragments) {
    const matches = lines
      .slice(-4)
      .filter((line) => line.some((other) => isOnSameLine(fragment, other, textHeight)));
    const [line, ...otherLines] = matches;
    if (line) line.push(fragment, ...otherLines.flatMap((other) => other.splice(0)));
    else lines.push([fragment]);
  }
  return lines
    .filter((line) => line.length > 0)
    .map((line) =>
      line
        .sort((first, second) => (first.left - second.left) * direction)
        .flatMap(({ words }) => words),
    );
}

/** Divides the box of `word` among its units. A CJK character is twice as wide as any other. */
function splitWord(word: TextBox, lineIndex: number): PageWord[] {
  const texts = splitCjkText(word.text);
  const getWeight = (text: string) => (containsCjk(text) ? 2 : text.length);
  const unitWidth = getSize(word).width / sumValues(texts.map(getWeight));
  let right = word.left;
  return texts.map((text, index) => {
    const left = right;
    right += getWeight(text) * unitWidth;
    return { ...word, text, left, right, lineIndex, isAttached: index > 0 };
  });
}

/** A number alone above the text can be a chapter's, so there it must flank a running head. */
function findPageNumber(lines: TextBox[][], textHeight: number): number | null {
  if (lines.length < 3) return null;
  const header = lines[0]!;
  const candidates = [header.length > 1 ? header : [], lines.at(-1)!].flatMap((line) =>
    line.filter(
      (word) =>
        /^[1-9]\d{0,3}$/.test(word.text) &&
        line.every(
          (other) =>
            other === word ||
            Math.max(other.left - word.right, word.left - other.right) > textHeight * 1.5,
        ),
    ),
  );
  return candidates.length === 1 ? Number(candidates[0]!.text) : null;
}

/** Puts recognized words in reading order, whatever the page's rotation and the order of its lines. */
export function buildPageLayout({ width, height, words }: RecognitionResult): PageLayout {
  const recognizedLines = [...groupItems(words, (word) => word.lineIndex).values()].map((line) =>
    line.map((word) => ({
      text: word.text,
      left: word.x * width,
      top: word.y * height,
      right: (word.x + word.width) * width,
      bottom: (word.y + word.height) * height,
    })),
  );
  const angle = estimateTextAngle(recognizedLines);
  const fragments = recognizedLines
    .map((line) => line.map((word) => deskewBox(word, angle)))
    .map((line) => ({ ...getBoundingBox(line), words: line }));
  const heights = fragments
    .flatMap((fragment) => fragment.words.map((word) => getSize(word).height))
    .sort((first, second) => first - second);
  const textHeight = heights[Math.floor(heights.length * 0.75)] ?? 0;

  const direction = isMostlyRightToLeft(words) ? -1 : 1;
  const gutters = findGutters(fragments, textHeight);
  const columns = groupItems(
    fragments,
    ({ left, right }) => gutters.filter((x) => x < (direction > 0 ? left : right)).length,
  );
  const lines = [...columns]
    .sort(([firstIndex], [secondIndex]) => (firstIndex - secondIndex) * direction)
    .flatMap(([, column]) => assembleLines(column, textHeight, direction));
  return {
    angle,
    words: lines.flatMap((line, lineIndex) => line.flatMap((word) => splitWord(word, lineIndex))),
    pageNumber: gutters.length === 0 ? findPageNumber(lines, textHeight) : null,
  };
}
