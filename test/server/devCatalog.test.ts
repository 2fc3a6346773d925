import { isValidIsbn13 } from '@hushleaf/contract/isbn';
import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { readDevBooks } from '../../dev/server/catalog/books';
import { PALETTES } from '../../dev/server/catalog/covers/palettes';
import { LAYOUTS, renderCover } from '../../dev/server/catalog/covers/renderCover';
import { renderText } from '../../dev/server/catalog/covers/renderText';
import { createGeneratedCoverSource } from '../../dev/server/catalog/generatedCoverSource';
import { seedCatalog } from '../../dev/server/catalog/seedCatalog';
import { buildTestServer, createBearerHeaders, createTestDatabase } from './support/testServer';

extend([a11yPlugin]);

const books = readDevBooks();

async function expectDominantColor(image, expectedColor) {
  const { dominant } = await sharp(await sharp(image).resize(100).png().toBuffer()).stats();
  const expected = colord(expectedColor).toRgb();
  // sharp reports the centre of a histogram bin that is 16 levels wide.
  for (const channel of ['r', 'g', 'b']) {
    expect(Math.abs(dominant[channel] - expected[channel])).toBeLessThan(16);
  }
}

describe('books.tsv', () => {
  test('has at least 500 complete rows', () => {
    const invalidBooks = books.filter(
      ({ title, authors, year, pageCount, paletteName, layoutName }) =>
        !(title && authors.every(Boolean) && pageCount > 0 && Number.isInteger(year ?? 0)) ||
        (paletteName && !PALETTES[paletteName]) ||
        (layoutName && !LAYOUTS[layoutName]),
    );
    expect(invalidBooks).toEqual([]);
    expect(books.length).toBeGreaterThanOrEqual(500);
  });

  test('has unique cover IDs and unique, valid ISBNs', () => {
    const isbns = books.flatMap((book) => book.isbn13 ?? []);
    expect(new Set(books.map((book) => book.coverId)).size).toBe(books.length);
    expect(new Set(isbns.filter(isValidIsbn13)).size).toBe(isbns.length);
  });
});

describe('generated covers', () => {
  test('every palette has a text contrast of at least 4.5', () => {
    expect(
      Object.values(PALETTES).filter(({ base, text }) => colord(text).contrast(base) < 4.5),
    ).toEqual([]);
  });

  test.each(Object.keys(LAYOUTS))('the base colour dominates layout %s', async (layoutName) => {
    const cover = await renderCover({ ...books[0], layoutName, paletteName: 'teal' });
    await expectDominantColor(cover, PALETTES.teal.base);
  });

  test.each([
    'It',
    'W'.repeat(40),
    'A very long title '.repeat(11),
    '<b> & "Sons"',
    '吾輩は猫である',
  ])('%j stays inside its text box', async (title) => {
    const box = LAYOUTS.wreath.title;
    const { left, top, raw } = await renderText(title, box, '#000', 1);
    expect(left).toBeGreaterThanOrEqual(box.left);
    expect(top).toBeGreaterThanOrEqual(box.top);
    expect(left + raw.width).toBeLessThanOrEqual(box.left + box.width);
    expect(top + raw.height).toBeLessThanOrEqual(box.top + box.height);
  });

  test('an unknown cover ID has no cover', async () => {
    expect(await createGeneratedCoverSource().fetchCover(1)).toBeNull();
  });
});

describe('seeded catalogue', () => {
  let database;
  let server;

  beforeAll(async () => {
    database = await createTestDatabase();
    await seedCatalog(database.pool);
    server = await buildTestServer({
      pool: database.pool,
      coverSource: createGeneratedCoverSource(),
    });
  });

  afterAll(async () => {
    await server?.close();
    await database?.drop();
  });

  async function searchBooks(q) {
    const response = await server.inject({
      url: '/books/search',
      query: { q },
      headers: createBearerHeaders(),
    });
    return response.json().books;
  }

  test('serves Middlemarch with 880 pages and a green cover', async () => {
    const [book] = await searchBooks('middlemarch');
    expect(book).toMatchObject({ authors: ['George Eliot'], year: 1872, pageCount: 880 });
    const response = await server.inject({ url: book.coverUrl });
    await expectDominantColor(response.rawPayload, '#235f4e');
  });

  test.each([
    ['harry potter', "Harry Potter and the Philosopher's Stone"],
    ['lotr', 'The Lord of the Rings'],
    ['les miserables', 'Les Misérables'],
    ['golden compass', 'The Golden Compass'],
    ['onyx storm', 'Onyx Storm'],
    ['онегин', 'Евгений Онегин'],
    ['ノルウェイの森', 'ノルウェイの森'],
  ])('query %j finds %s first', async (query, expectedTitle) => {
    expect((await searchBooks(query))[0].title).toBe(expectedTitle);
  });
});
