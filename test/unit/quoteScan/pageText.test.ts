import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  FULL_FRAMING,
  moveCropEdges,
  rotateFraming,
  toPixelCrop,
} from '@/domain/quoteScan/framing';
import { INITIAL_MARKING_STATE, reduceMarking } from '@/domain/quoteScan/marking';
import { buildPageLayout } from '@/domain/quoteScan/pageLayout';
import { composeQuoteText } from '@/domain/quoteScan/quoteText';
import { findCircledRange, findHighlightedRange } from '@/domain/quoteScan/selection';
import { createSyntheticPage, toImagePosition } from '../../support/syntheticPage';

const LINES = [
  'I went to the woods because I wished to live',
  'deliberately, to front only the essential facts',
  'of life, and see if I could not learn what it',
  'had to teach, and not, when I came to die, dis-',
  'cover that I had not lived.',
];
const FULL_TEXT = LINES.join(' ').replace('- ', '');
const REVERSED = { getSortKey: (index) => -index };

const createLayout = (lines, options = {}) => buildPageLayout(createSyntheticPage(lines, options));
function readText(lines, options = {}) {
  const layout = createLayout(lines, options);
  return composeQuoteText(layout, [{ firstIndex: 0, lastIndex: layout.words.length - 1 }]);
}

describe('reading order', () => {
  test('is restored at any rotation from split, shuffled, curved and noisy lines', () => {
    const samples = fc.array(fc.noBias(fc.nat(99)), { minLength: 60, maxLength: 60 });
    fc.assert(
      fc.property(fc.nat(359), samples, samples, samples, (degrees, splits, order, noise) => {
        const text = readText(LINES, {
          degrees,
          isSplit: (index) => splits[index] > 79,
          getSortKey: (index) => order[index],
          getOffsetY: (x, index) => 12 * (x / 350 - 1) ** 2 + noise[index] / 25,
        });
        expect(text).toBe(FULL_TEXT);
      }),
      { seed: 7, numRuns: 500 },
    );
  });

  test('reads facing pages one after the other', () => {
    const spread = LINES.map((line) => line.padEnd(53) + line.toUpperCase());
    expect(readText(spread, { degrees: -4 })).toBe(`${FULL_TEXT} ${FULL_TEXT.toUpperCase()}`);
  });

  test('reads columns under a heading that spans them', () => {
    const rows = Array.from({ length: 8 }, () => 'left column      right column');
    expect(readText(['   A heading over both', ...rows], REVERSED)).toBe(
      `A heading over both${' left column'.repeat(8)}${' right column'.repeat(8)}`,
    );
  });

  test('reads Arabic from right to left', () => {
    const lines = ['وخير جليس في الزمان', 'كتاب يقرأ كل يوم'];
    const options = { isRightToLeft: true, degrees: 5, isSplit: (index) => index % 2 === 0 };
    expect(readText(lines, { ...options, ...REVERSED })).toBe(lines.join(' '));
  });

  test.each([0, -6, 90, 95])('marks single Japanese characters at %d degrees', (degrees) => {
    const lines = [
      '吾輩は猫である。名前は',
      'まだ無い。どこで生れた',
      'かとんと見当がつかぬ。',
      '何でも',
    ];
    const options = { degrees, characterWidth: 30, ...REVERSED };
    const layout = createLayout(lines, options);
    const stroke = [toImagePosition(255, 0, degrees), toImagePosition(135, 40, degrees)];
    expect(readText(lines, options)).toBe(lines.join(''));
    expect(composeQuoteText(layout, [findHighlightedRange(layout, stroke)])).toBe(
      '名前はまだ無い。',
    );
  });

  test('accepts no word and a single word', () => {
    expect(createLayout([])).toEqual({ angle: 0, words: [], pageNumber: null });
    expect(readText(['Fin'])).toBe('Fin');
  });
});

test.each([
  ['incal-', 'culably', 'incalculably'],
  ['incal\u00ad', 'culably', 'incalculably'],
  ['счаст-', 'ливые', 'счастливые'],
  ['MIDDLE-', 'MARCH', 'MIDDLEMARCH'],
  ['Anglo-', 'Saxon', 'Anglo-Saxon'],
  ['mother-in-', 'law', 'mother-in-law'],
  ['mother-', 'in-law', 'mother-in-law'],
  ['moth-', 'er-in-law', 'mother-in-law'],
  ['self-con-', 'scious', 'self-conscious'],
  ['in 1914-', '1918 alone', 'in 1914-1918 alone'],
  ['sea-green, so sea-', 'green', 'sea-green, so sea-green'],
  ['well-', 'known', 'well-known'],
  ['self-', 'ishness', 'selfishness'],
  ['Twenty-', 'one', 'Twenty-one'],
  ['a pause -', 'then', 'a pause - then'],
  ['a pause—', 'then', 'a pause—then'],
  ['pre- and', 'post-war;', 'pre- and post-war'],
  ['学而时习之，', '不亦说乎', '学而时习之，不亦说乎'],
  ['私はKindle', 'で読む', '私はKindleで読む'],
  ['나는 책을', '읽는다', '나는 책을 읽는다'],
])('joins the lines "%s" and "%s"', (firstLine, secondLine, expected) => {
  expect(readText([firstLine, secondLine])).toBe(expected);
});

test.each([
  ['a footer', [...LINES, '', '          91'], 91],
  ['a running head', ['90        WALDEN', ...LINES], 90],
  ['a chapter number', ['          2', ...LINES], null],
  ['a chapter title', ['Chapter 2', ...LINES], null],
  ['a year in the last line', [...LINES, 'in 1845'], null],
])('derives the page number from %s', (_name, lines, expected) => {
  expect(createLayout(lines, { degrees: 3 }).pageNumber).toBe(expected);
});

describe('marking', () => {
  const layout = createLayout(LINES, { degrees: 8 });
  const toStroke = (...points) => points.map(([x, y]) => toImagePosition(x, y, 8));
  const getText = (range) => composeQuoteText(layout, [range]);
  const markRange = (firstIndex, lastIndex) => ({
    type: 'markRange',
    range: { firstIndex, lastIndex },
  });
  const listTexts = (...actions) =>
    actions
      .reduce((state, action) => reduceMarking(layout, state, action), INITIAL_MARKING_STATE)
      .quotes.map(({ text }) => text);

  test('a backward drag from beyond a short line takes both halves of a hyphenated word', () => {
    expect(getText(findHighlightedRange(layout, toStroke([450, 160], [30, 160])))).toBe(
      'discover that I had not lived.',
    );
  });

  test('a loop drawn twice encloses its words', () => {
    const loop = toStroke([140, -20], [290, -20], [290, 20], [140, 20]);
    expect(getText(findCircledRange(layout, [...loop, ...loop]))).toBe('the woods');
  });

  test('a stroke away from the text marks nothing', () => {
    const stroke = toStroke([0, 600], [300, 600], [300, 800]);
    expect(findHighlightedRange(layout, stroke)).toBeNull();
    expect(findCircledRange(layout, stroke)).toBeNull();
  });

  test('merges marks in reading order, and a redundant mark adds no undo step', () => {
    const marks = [markRange(3, 4), markRange(9, 10), markRange(0, 2), markRange(1, 3)];
    expect(listTexts(...marks)).toEqual(['I went to the woods … live deliberately']);
    expect(listTexts(...marks, { type: 'undo' })).toEqual(['the woods … live deliberately']);
  });

  test('a mark never overwrites a correction', () => {
    const edit = { type: 'editQuote', id: 1, content: { text: 'Corrected', page: 3 } };
    expect(listTexts(markRange(0, 1), edit, markRange(3, 4))).toEqual(['Corrected', 'the woods']);
  });

  test('undo restores a removed quote but not a saved one', () => {
    const undo = { type: 'undo' };
    expect(listTexts(markRange(0, 1), { type: 'removeQuote', id: 1 }, undo)).toEqual(['I went']);
    expect(listTexts(markRange(0, 1), { type: 'removeSavedQuotes', ids: [1] }, undo)).toEqual([]);
  });
});

test('the crop frame stays in the image and turns with it', () => {
  const resized = moveCropEdges(FULL_FRAMING.crop, ['right', 'bottom'], { x: 5, y: -0.5 });
  const crop = moveCropEdges(resized, [], { x: -1, y: -1 });
  const rotated = rotateFraming({ rotationDegrees: 0, crop });
  expect(toPixelCrop({ width: 301, height: 401 }, rotated)).toEqual({
    originX: 201,
    originY: 0,
    width: 200,
    height: 301,
  });
});
