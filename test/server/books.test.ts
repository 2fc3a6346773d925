import { catalogBookListSchema } from '@hushleaf/contract/books';
import { findEntries } from '@hushleaf/server/books/catalogQueries';
import { replaceCatalog } from '@hushleaf/server/catalog/replaceCatalog';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { buildTestServer, createBearerHeaders, createTestDatabase } from './support/testServer';

const createWork = (title, author, popularity = 100, fields = {}) => ({
  title,
  authors: author.split('|'),
  year: 1950,
  popularity,
  coverId: null,
  editions: [{ isbn13: null, pageCount: 321 }],
  ...fields,
});

const HOBBIT = 'The Hobbit, or There and Back Again';
const PHILOSOPHERS_STONE = 'Harry Potter and the Philosopher’s Stone';
const SORCERERS_STONE = "Harry Potter and the Sorcerer's Stone";
const WORKS = [
  createWork(PHILOSOPHERS_STONE, 'J. K. Rowling', 20_000, {
    id: 'OL1W',
    year: 1997,
    coverId: 12,
    editions: [
      { isbn13: '9780747532699', pageCount: 223 },
      { isbn13: '9780439554930', pageCount: 309, title: SORCERERS_STONE, coverId: 13 },
      { isbn13: '9780804429573', pageCount: null },
    ],
  }),
  createWork('Harry Potter: A Quiz', 'A. Fan', 150, {
    editions: [{ isbn13: '9780747532699', pageCount: 40 }],
  }),
  createWork('Middlemarch', 'George Eliot', 2000),
  createWork('Middlemarch', 'George Eliot', 2),
  createWork('Midlemarch', 'A. Misprint', 1),
  createWork('My Life in Middlemarch', 'Rebecca Mead', 3000),
  createWork('Romola', 'George Eliot', 5),
  createWork('George Eliot: A Life', 'Rosemary Ashton', 400),
  createWork(HOBBIT, 'J.R.R. Tolkien', 9000),
  createWork('Perelandra', 'CS Lewis'),
  createWork('Pride and Prejudice', 'Jane Austen'),
  createWork('Angels & Demons', 'Dan Brown'),
  createWork('Good Omens', 'Terry Pratchett|Neil Gaiman'),
  createWork('The Cat in the Hat', 'Dr. Seuss'),
  createWork('Fourth Wing', 'Rebecca Yarros', 8000),
  createWork('4th Wing Command', 'A. Pilot', 1),
  createWork('The 7 Habits of Highly Effective People', 'Stephen R. Covey'),
  createWork('Twenty Thousand Leagues Under the Sea', 'Jules Verne'),
  createWork('A Court of Thorns and Roses', 'Sarah J. Maas'),
  createWork('The Idiot', 'Fyodor Dostoevsky'),
  createWork('The Bachman Books', 'Stephen King', 200),
  createWork('The Hot Zone', 'Richard Preston'),
  createWork('It', 'Stephen King', 1000),
  createWork('It Ends with Us', 'Colleen Hoover', 5000),
  createWork('Dune', 'Frank Herbert'),
  createWork('June', 'Miranda Beverly-Whittemore'),
  createWork('Catch-22', 'Joseph Heller'),
  createWork('L’Étranger', 'Albert Camus'),
  createWork('Snømannen', 'Jo Nesbø'),
  createWork('Solaris', 'Stanisław Lem'),
  createWork('Der Prozeß', 'Franz Kafka'),
  createWork('ノルウェイの森', '村上春樹'),
  createWork('三体：地球往事', '刘慈欣'),
  createWork('채식주의자', '한강'),
  createWork('Мёртвые души', 'Николай Гоголь'),
  createWork('أَوْلاد حارتنا', 'نجيب محفوظ'),
  createWork('गोदान', 'प्रेमचंद'),
  createWork('गदन', 'लेखक', 200),
];

const headers = createBearerHeaders();
let database;
let server;

const requestSearch = (q) => server.inject({ url: '/books/search', query: { q }, headers });
const searchBooks = async (query) =>
  catalogBookListSchema.parse((await requestSearch(query)).json()).books;
const searchTitles = async (query) => (await searchBooks(query)).map((book) => book.title);

beforeAll(async () => {
  database = await createTestDatabase();
  server = await buildTestServer({
    pool: database.pool,
    coverSource: { fetchCover: async () => null },
  });
  expect(await searchBooks('an empty catalogue')).toEqual([]);
  await replaceCatalog(database.pool, WORKS);
});

afterAll(async () => {
  await server.close();
  await database.drop();
});

describe('GET /books/search', () => {
  it.each(
    Object.entries({
      Middlemarch: [
        'MIDDLEMARCH',
        'middlem',
        'midlemarch',
        'middle march',
        'middlemarch by george eliot',
        'eliot middlemarch',
        'middlemarch goerge eliot',
        'the middlemarch',
        'middlemarch penguin classics',
        'Middlemarch: A Study of Provincial Life by George Eliot',
        'george eliot novels',
      ],
      'Fourth Wing': ['4th wing', 'Fourth Wing (The Empyrean Book 1)'],
      'The 7 Habits of Highly Effective People': ['seven habits'],
      'Twenty Thousand Leagues Under the Sea': [
        '20000 leagues',
        '20,000 leagues',
        'twen thous leagues',
      ],
      'A Court of Thorns and Roses': ['acotar', 'courts of thorn and rose'],
      'The Idiot': ['dostoyevski'],
      [HOBBIT]: [
        'hobbit',
        'teh hobbit',
        'j.r.r. tolkien',
        'jrr tolkien',
        'J R R Tolkien',
        'tolkein',
        'Tolkien, J.R.R.',
        'thehobbit',
      ],
      [PHILOSOPHERS_STONE]: [
        'harry potter',
        'harry poter',
        'harry potter book 1',
        'harrypotter and the phil',
        'jk rowling',
        'philosophers stone',
        "philosopher's st",
      ],
      [SORCERERS_STONE]: ['sorcerers stone'],
      Perelandra: ['c.s. lewis', 'cs lewis'],
      'Pride and Prejudice': [
        'pride & prejudice',
        'pride prejudice',
        'pride adn prejudice',
        'pride and',
      ],
      'Angels & Demons': ['angels and demons', 'angels&demons'],
      'Good Omens': ['pratchett and gaiman', 'neil gaiman'],
      'The Cat in the Hat': [
        'the cat in the hot',
        'the cta in the hat',
        'the cat on the hat',
        'dr suess',
      ],
      It: ['it', 'ti stephen king', 'it stephen kign', 'steven king', 'books by stephen king'],
      'Catch-22': ['catch 22', 'catch twenty-two', 'catch22 heller', 'ＣＡＴＣＨ－２２'],
      'L’Étranger': ['letranger', "l'etranger", 'etranger camus', 'L’E\u0301tranger'],
      Snømannen: ['snomannen', 'jo nesbo'],
      Solaris: ['stanislaw lem', 'Stanisław'],
      'Der Prozeß': ['der prozess'],
      ノルウェイの森: [
        'ノルウェイ',
        'ノルウェーの森',
        '村上 春樹',
        '村上春樹ノルウェイの森',
        'のるうぇい',
        'ﾉﾙｳｪｲ',
      ],
      '三体：地球往事': ['三体', '地球往事', '三体刘慈欣', '三休地球往事'],
      채식주의자: ['채식', '채식 주의자 한강'],
      'Мёртвые души': ['мертвые души', 'МЕРТВЫЕ ДУ', 'мертвые дши', 'гогль'],
      'أَوْلاد حارتنا': ['اولاد حارتنا', 'اولاد حارتا', 'نجیب محفوظ'],
      गोदान: ['गोदान', 'गोद', 'गोदाम प्रेमचंद'],
    }).flatMap(([title, queries]) => queries.map((query) => [query, title])),
  )('lists for "%s" first "%s"', async (query, expectedTitle) => {
    expect((await searchTitles(query))[0]).toBe(expectedTitle);
  });

  it('returns the page count of a work without an ISBN', async () => {
    expect(await searchBooks('romola')).toEqual([
      {
        id: expect.any(String),
        title: 'Romola',
        authors: ['George Eliot'],
        year: 1950,
        coverUrl: null,
        isbn13: null,
        pageCount: 321,
      },
    ]);
  });

  it("lists an author's books once each, before books about the author", async () => {
    expect(await searchTitles('george eliot')).toEqual([
      'Middlemarch',
      'Romola',
      'George Eliot: A Life',
    ]);
    expect(await searchTitles('rowling')).toEqual([PHILOSOPHERS_STONE]);
  });

  it('adds no near misses to a correctly spelled title', async () => {
    expect(await searchTitles('dune')).toEqual(['Dune']);
  });

  it.each(['9780439554930', '978-0-439-55493-0', '0439554934', 'ISBN 0-439-55493-4'])(
    'finds the edition with ISBN %s',
    async (query) => {
      expect(await searchBooks(query)).toMatchObject([{ isbn13: '9780439554930', pageCount: 309 }]);
    },
  );

  it.each(['', '  ', '\0', '!|():*<->', 'zzqxv', 'the zzqxv', 'it zzqxv', 'two', '9780306406157'])(
    'returns no books for %j',
    async (query) => {
      expect(await searchBooks(query)).toEqual([]);
    },
  );

  it.each(['dune\0', "dune':*", '!dune', '(dune | ', '%dune\\', '=dune', '{"dune"}'])(
    'reads %j as plain text',
    async (query) => {
      expect(await searchTitles(query)).toEqual(['Dune']);
    },
  );

  it('answers 200 for any text within the length limit', async () => {
    const fragment = fc.constantFrom(
      ...'\0\\\'"&|!():*<->=@ ,{}\u0301\u094d\ufdfa森𠮷',
      'null ',
      'and ',
      'by ',
      'the ',
      'a ',
      'cat ',
      'hobit',
    );
    const queries = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 100 }),
      fc.string({ unit: fragment, maxLength: 40 }),
    );
    const examples = ['x', '\ufdfa', '森', 'a '].map((text) => [text.repeat(200).slice(0, 200)]);
    await fc.assert(
      fc.asyncProperty(queries, async (query) => {
        expect((await requestSearch(query)).statusCode).toBe(200);
      }),
      { seed: 1, numRuns: 150, examples },
    );
  });

  it('rejects a missing, repeated or oversized q', async () => {
    for (const query of ['', 'q=a&q=b', `q=${'a'.repeat(201)}`]) {
      const response = await server.inject({ url: `/books/search?${query}`, headers });
      expect([response.statusCode, response.json().error.code]).toEqual([400, 'invalidRequest']);
    }
  });

  it("rejects a q beyond the HTTP parser's limit in the same format", async () => {
    const address = await server.listen({ host: '127.0.0.1', port: 0 });
    const response = await fetch(`${address}/books/search?q=${'a'.repeat(20_000)}`, { headers });
    expect([response.status, (await response.json()).error.code]).toEqual([400, 'invalidRequest']);
  });
});

describe('ISBN look-up', () => {
  const requestIsbn = (isbn13, target = server) =>
    target.inject({ url: `/books/isbn/${isbn13}`, headers });
  const requestBatch = (isbn13s) =>
    server.inject({ method: 'POST', url: '/books/isbn-lookups', body: { isbn13s }, headers });

  it("returns the edition's title, page count and cover", async () => {
    expect((await requestIsbn('9780439554930')).json()).toEqual({
      id: 'OL1W',
      title: SORCERERS_STONE,
      authors: ['J. K. Rowling'],
      year: 1997,
      coverUrl: '/covers/13',
      isbn13: '9780439554930',
      pageCount: 309,
    });
  });

  it("does not borrow another edition's page count", async () => {
    expect((await requestIsbn('9780804429573')).json()).toMatchObject({
      pageCount: null,
      coverUrl: '/covers/12',
    });
  });

  it('answers 404 for an unknown ISBN and 400 for a wrong check digit', async () => {
    expect((await requestIsbn('9780306406157')).statusCode).toBe(404);
    expect((await requestIsbn('9780306406158')).statusCode).toBe(400);
  });

  it('returns no cover URL without a cover source', async () => {
    const serverWithoutCovers = await buildTestServer({ pool: database.pool });
    expect((await requestIsbn('9780439554930', serverWithoutCovers)).json().coverUrl).toBeNull();
  });

  it('returns each known ISBN of a batch once, in request order, from its most popular work', async () => {
    const response = await requestBatch([
      '9780747532699',
      '9780306406157',
      '9780439554930',
      '9780747532699',
    ]);
    expect(response.json().books).toMatchObject([
      { isbn13: '9780747532699', pageCount: 223 },
      { isbn13: '9780439554930', pageCount: 309 },
    ]);
    expect((await requestBatch(Array(201).fill('9780747532699'))).statusCode).toBe(400);
  });
});

it('retrieves the same works across popularity tiers as an exhaustive scan', async () => {
  const divisors = [2, 7, 150, 999];
  const works = Array.from({ length: 4000 }, (_, index) =>
    createWork(
      divisors.map((divisor) => `d${divisor}r${index % divisor}`).join(' '),
      'Anon',
      4000 - index,
      { id: `W${index}` },
    ),
  );
  await replaceCatalog(database.pool, [...works.toReversed(), ...WORKS]);
  for (const divisor of divisors) {
    const query = { indexQuery: `d${divisor}r1`, rowFilter: 'd2r1' };
    const expected = works.filter((_, index) => index % divisor === 1 && index % 2 === 1);
    expect((await findEntries(database.pool, [query])).map((entry) => entry.workId)).toEqual(
      expected.slice(0, 20).map((work) => work.id),
    );
  }
});
