import { colord } from 'colord';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { bookFormSchema, toBookFormValues } from '@/components/bookForm/bookFormSchema';
import {
  getFallbackSpineColor,
  getSpineTextColor,
  pickSpineColor,
} from '@/domain/books/spineColor';
import { getSpineWidth, layOutSpine } from '@/domain/books/spineLayout';
import { packSpineRows, SPINE_GAP } from '@/domain/books/spineRows';
import { initializeI18n } from '@/i18n/setup';

initializeI18n('en-GB');

const getTextContrast = (color) => colord(color).contrast(getSpineTextColor(color));
const createSpineBook = (fields) => ({
  id: 'book',
  title: 'Emma',
  authors: [],
  pageCount: null,
  audioMinutes: null,
  ...fields,
});

describe('book form', () => {
  const parseForm = (values) =>
    bookFormSchema.safeParse({ ...toBookFormValues({ title: 'Emma' }), ...values });

  it('returns an unedited book unchanged', () => {
    const book = {
      title: 'Why We Can’t Wait',
      authors: ['Martin Luther King, Jr.', 'Cotton, Dorothy'],
      isbn13: '9780451529176',
      year: -700,
      format: 'audio',
      pageCount: 166,
      audioMinutes: 365,
    };
    expect(bookFormSchema.parse(toBookFormValues(book))).toEqual(book);
  });

  it.each([
    [{}, { authors: [], isbn13: null, year: null, pageCount: null, audioMinutes: null }],
    [{ title: '  Jane \n Eyre ' }, { title: 'Jane Eyre' }],
    [{ authors: [{ name: ' ' }, { name: ' Homer ' }] }, { authors: ['Homer'] }],
    [{ isbn: '0-451-52917-0' }, { isbn13: '9780451529176' }],
    [{ isbn: 'ISBN 978 0 451 52917 6' }, { isbn13: '9780451529176' }],
    [{ isbn: '080442957x' }, { isbn13: '9780804429573' }],
    [{ pageCount: '1,232' }, { pageCount: 1232 }],
    [
      { pageCount: '٣٢٠', year: '１９０５' },
      { pageCount: 320, year: 1905 },
    ],
    [{ hours: '10', minutes: '30' }, { audioMinutes: 630 }],
    [{ minutes: '630' }, { audioMinutes: 630 }],
    [{ hours: '0', minutes: '0' }, { audioMinutes: null }],
  ])('accepts %j', (values, expectedDetails) => {
    expect(parseForm(values).data).toMatchObject(expectedDetails);
  });

  it.each([
    ['title', '  ', 'Enter the book’s title.'],
    ['title', 'x'.repeat(1_001), 'Use at most 1,000 characters.'],
    ['isbn', '9780451529177', 'That isn’t a valid ISBN. Check its 10 or 13 digits.'],
    ['pageCount', '0', 'Enter a whole number from 1 to 100,000.'],
    ['pageCount', '12.5', 'Enter a whole number from 1 to 100,000.'],
    ['hours', '1.5', 'Enter whole hours, such as 12.'],
    ['hours', '1001', 'Enter at most 1,000 hours.'],
    ['year', '18711', 'Enter a year, such as 1871.'],
  ])('reports an invalid %s at its field (case %#)', (name, text, message) => {
    expect(parseForm({ [name]: text }).error.issues).toMatchObject([{ path: [name], message }]);
  });
});

describe('spine colour', () => {
  it.each([
    ['white', '#ffffff', '#c7c7c7'],
    ['black', '#000000', '#424242'],
    ['flat red', '#ff0000', '#cf3030'],
  ])('clamps the colour of a %s cover', (_name, dominant, expectedColor) => {
    expect(pickSpineColor({ dominant, others: [dominant] })).toBe(expectedColor);
  });

  it('prefers the dominant colour unless it is near grey', () => {
    const getHue = (dominant) =>
      colord(pickSpineColor({ dominant, others: ['#111111', '#2040c0'] })).hue();
    expect(getHue('#208020')).toBe(120);
    expect(getHue('#fafaf5')).toBe(228);
  });

  it('has legible text for any cover and any title', () => {
    const channel = fc.integer({ min: 0, max: 255 });
    fc.assert(
      fc.property(fc.record({ r: channel, g: channel, b: channel }), fc.string(), (rgb, title) => {
        expect(
          getTextContrast(pickSpineColor({ dominant: colord({ ...rgb }).toHex(), others: [] })),
        ).toBeGreaterThanOrEqual(4.5);
        expect(getTextContrast(getFallbackSpineColor(title))).toBeGreaterThanOrEqual(4.5);
      }),
      { seed: 4, numRuns: 500 },
    );
  });
});

describe('spine layout', () => {
  it('is 28 to 52 points wide, by pages or audio length', () => {
    const lengths = [
      { pageCount: 10 },
      { pageCount: 576 },
      { audioMinutes: 1_152 },
      { pageCount: 5_000 },
    ];
    expect(lengths.map((length) => getSpineWidth(createSpineBook(length)))).toEqual([
      28, 40, 40, 52,
    ]);
  });

  it('drops the series and subtitle, and adds the surname where it fits', () => {
    const book = createSpineBook({
      title: 'Mistborn: The Final Empire (Mistborn, #1)',
      authors: ['Brandon Sanderson'],
    });
    expect(layOutSpine({ ...book, pageCount: 600 })).toMatchObject({
      title: 'Mistborn',
      surname: 'Sanderson',
    });
    expect(layOutSpine({ ...book, pageCount: 50 }).surname).toBe('');
  });

  it('packs spines in order into rows that are full and do not overflow', () => {
    const getRowWidth = (row) =>
      row.reduce((sum, book) => sum + getSpineWidth(book) + SPINE_GAP, -SPINE_GAP);
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 1, max: 1_200 }), { size: 'medium' }),
        fc.integer({ min: 60, max: 400 }),
        (pageCounts, rowWidth) => {
          const books = pageCounts.map((pageCount) => createSpineBook({ pageCount }));
          const rows = packSpineRows(books, rowWidth);
          expect(rows.flat()).toEqual(books);
          rows.forEach((row, index) => {
            expect(getRowWidth(row)).toBeLessThanOrEqual(rowWidth);
            if (index > 0)
              expect(getRowWidth([...rows[index - 1], row[0]])).toBeGreaterThan(rowWidth);
          });
        },
      ),
      { seed: 4, numRuns: 40 },
    );
  });
});
