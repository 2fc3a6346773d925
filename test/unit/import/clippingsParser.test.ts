import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseClippings } from '@/domain/import/clippings/clippingsParser';
import { createMetadataParser } from '@/domain/import/clippings/metadataLine';
import { findSupersededIndexes } from '@/domain/import/clippings/supersededHighlights';
import { parseTitleLine } from '@/domain/import/clippings/titleLine';
import { parseImportFile } from '@/domain/import/importFile';
import { createClippingsText } from '../../support/importFiles';
import { completeSteps } from '../../support/steps';

describe('clippings', () => {
  test.each([
    ['A (B) (C (D))', 'A (B)', ['C (D)']],
    ['Dune (Dune Book 1)', 'Dune (Dune Book 1)', []],
    ['Emma (Penguin Classics)', 'Emma (Penguin Classics)', []],
    ['Report (2019)', 'Report (2019)', []],
    ['(Untitled)', '(Untitled)', []],
    ['Letters (Martin King, Jr.;Doe, Jane;Unknown)', 'Letters', ['Martin King, Jr.', 'Jane Doe']],
  ])('splits the title line %j', (line, title, authors) => {
    expect(parseTitleLine(line)).toEqual({ title, authors });
  });

  test('a file with separators and no readable entry gets the clippings error', () => {
    expect(() =>
      completeSteps(parseImportFile(createClippingsText([{ kind: 'Clip', text: 'A' }]))),
    ).toThrow('noEntries');
  });

  test('reads the metadata of old devices', () => {
    const parseMetadataLine = createMetadataParser();
    expect(
      parseMetadataLine(
        '- Highlight on Page 5 | Loc. 1298-02 | Added on Monday, 4 March 24 21:05:07 Greenwich Mean Time',
      ),
    ).toEqual({
      kind: 'highlight',
      pages: { start: 5, end: 5 },
      locations: { start: 1298, end: 1302 },
      createdAt: new Date('2024-03-04T21:05:07').getTime(),
    });
    expect(
      parseMetadataLine('- Note Loc. 7 | Added on Monday, 31 February 2024 21:05:07').createdAt,
    ).toBeNull();
  });

  test('removes a limit message after the text, and splits only on exactly ten equals signs', () => {
    const texts = [
      'Kept <You have reached the clipping limit for this item>',
      'Use <b>',
      'A\n===========\nB',
      '<このアイテムのクリップの上限に達しました>',
    ];
    const file = completeSteps(
      parseClippings(createClippingsText(texts.map((text) => ({ text })))),
    );
    expect(file.clippings.map((clipping) => clipping.text)).toEqual(['Kept', texts[1], texts[2]]);
    expect(file.skipCounts.clippingLimit).toBe(1);
  });

  test.each([
    ['sparse', 300],
    ['dense', 2],
  ])('superseded highlights equal a pairwise comparison with %s locations', (_, maxLocation) => {
    const passage = [
      ...'It is a truth 😀 universally acknowledged, that a single man 😀 in possession of a good fortune, must be in want of a wife. However little known the feelings or views of such a man may be',
    ];
    const endsWithStart = (left, right) =>
      [...left].some(
        (_, index, all) =>
          all.length - index >= 20 &&
          right.startsWith(all[index]) &&
          right.startsWith(all.slice(index).join('')),
      );
    const isReplaced = (
      { collapsedText: left, locations: first },
      { collapsedText: right, locations: second },
    ) =>
      first.start <= second.end &&
      second.start <= first.end &&
      (left.includes(right) ||
        right.includes(left) ||
        endsWithStart(left, right) ||
        endsWithStart(right, left));
    const highlight = fc
      .tuple(fc.nat(maxLocation), fc.nat(20), fc.nat(150), fc.integer({ min: 17, max: 25 }))
      .map(([start, span, offset, length]) => ({
        collapsedText: passage.slice(offset, offset + length).join(''),
        locations: { start, end: start + span },
        pages: null,
      }));
    fc.assert(
      fc.property(fc.array(highlight, { minLength: 90, maxLength: 90 }), (highlights) => {
        const expected = highlights.flatMap((item, index) =>
          highlights.slice(index + 1).some((later) => isReplaced(item, later)) ? index : [],
        );
        expect(completeSteps(findSupersededIndexes(highlights))).toEqual(new Set(expected));
      }),
      { seed: 2, numRuns: 15 },
    );
  });

  test('without locations, only the next highlight supersedes', () => {
    const highlights = ['one', 'other', 'one two', 'one two three'].map((collapsedText) => ({
      collapsedText,
      locations: null,
      pages: { start: 1, end: 1 },
    }));
    expect(completeSteps(findSupersededIndexes(highlights))).toEqual(new Set([2]));
  });
});
