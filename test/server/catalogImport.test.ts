import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { searchCatalog } from '@hushleaf/server/books/searchCatalog';
import { importDumpFiles } from '@hushleaf/server/catalog/importDumpFiles';
import { parseDumpRow } from '@hushleaf/server/catalog/parseDumpRow';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/server/databaseAdministration';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { formatDumpRow } from './support/dumpRows';
import { createTestDatabase } from './support/testServer';

const directory = createTemporaryDirectory();
let fileCount = 0;
let database;

function writeDump(content) {
  const filePath = path.join(directory, `dump-${fileCount++}`);
  writeFileSync(filePath, content);
  return filePath;
}

const joinLines = (lines) => `${lines.join('\n')}\n`;
const formatEdition = (number, workKey, fields) =>
  formatDumpRow('edition', `/books/OL${number}M`, {
    works: workKey && [{ key: `/works/${workKey}` }],
    ...fields,
  });
const searchEntries = (query) => searchCatalog(database.pool, query);

const AUTHORS = [
  formatDumpRow('author', '/authors/OL1A', { name: 'Fyodor Dostoyevsky' }),
  formatDumpRow('author', '/authors/OL2A', { name: 'Elif Batuman' }),
];
const WORKS = [
  formatDumpRow('work', '/works/OL1W', { title: 'Superseded' }),
  formatDumpRow(
    'work',
    '/works/OL1W',
    {
      title: 'The Idiot',
      authors: [{ author: { key: '/authors/OL9A' } }, { type: 'role' }],
      covers: [-1, 5],
    },
    2,
  ),
  formatDumpRow('work', '/works/OL2W', {
    title: 'The Idiot',
    authors: [{ author: '/authors/OL2A' }],
    first_publish_date: '2017',
  }),
];
const EDITIONS = [
  formatEdition(1, 'OL1W', {
    title_prefix: 'The ',
    title: 'idiot',
    isbn_10: ['0-306-40615-2'],
    number_of_pages: 656,
    publish_date: 'May 2003',
  }),
  formatEdition(2, 'OL7W', {
    title: 'Идиот',
    isbn_13: ['9780747532699'],
    pagination: 'xi, 640 p. ;',
    publish_date: '1869',
    covers: [6],
  }),
  formatEdition(3, null, {
    title: 'Back\\slash\t"Café"\0\ud800',
    by_statement: 'by Ann Other ; illustrated.',
    number_of_pages: '88',
  }),
  formatEdition(4, 'OL404W', {
    title: 'Dangling',
    authors: [{ key: '/authors/OL404A' }, { key: '/authors/OL2A' }],
  }),
];
const REDIRECTS = [
  ['/works/OL7W', '/works/OL8W'],
  ['/works/OL8W', '/works/OL1W'],
  ['/works/OL9W', '/works/OL2W'],
  ['/authors/OL9A', '/authors/OL1A'],
  ['/works/OL50W', '/works/OL51W'],
  ['/works/OL51W', '/works/OL50W'],
].map(([key, location]) => formatDumpRow('redirect', key, { location }));
const EVENTS = [
  '/works/OL2W\t\\N\t5\t2024-01-01',
  '/works/OL2W\t\\N\t5\t2024-01-01',
  '/works/OL9W\t/books/OL5M\tWant to Read\t2024-01-02',
];
const COMBINED_DUMP = joinLines([...AUTHORS, ...WORKS, ...EDITIONS, ...REDIRECTS, ...EVENTS]);
const OTHER_DUMP = joinLines([
  formatDumpRow('work', '/works/OL3W', { title: 'Idiot Wind' }),
  ...AUTHORS,
]);

beforeAll(async () => {
  database = await createTestDatabase();
});

afterAll(async () => {
  await database.drop();
});

describe('importDumpFiles', () => {
  beforeAll(() =>
    importDumpFiles(database.pool, [
      writeDump(EVENTS.join('\n')),
      writeDump(gzipSync(joinLines(EDITIONS))),
      writeDump(`\ufeff${WORKS.join('\r\n\r\n')}\r\n`),
      writeDump(gzipSync(joinLines([...REDIRECTS, ...AUTHORS, ...EDITIONS, ...AUTHORS]))),
    ]),
  );

  it('joins gzip and plain files in any order, through redirects, and ranks by popularity', async () => {
    expect(await searchEntries('the idiot')).toEqual([
      {
        workId: 'OL2W',
        title: 'The Idiot',
        authors: ['Elif Batuman'],
        year: 2017,
        popularity: 3,
        coverId: null,
        isbn13: null,
        pageCount: null,
      },
      {
        workId: 'OL1W',
        title: 'The Idiot',
        authors: ['Fyodor Dostoyevsky'],
        year: 1869,
        popularity: 2,
        coverId: 5,
        isbn13: '9780306406157',
        pageCount: 656,
      },
    ]);
    expect(await searchEntries('superseded')).toEqual([]);
  });

  it.each(['идиот', '9780747532699'])(
    'finds an edition with its own title by "%s"',
    async (query) => {
      expect(await searchEntries(query)).toMatchObject([
        { workId: 'OL1W', title: 'Идиот', pageCount: 640, coverId: 6 },
      ]);
    },
  );

  it('keeps editions whose work or author is absent', async () => {
    expect(await searchEntries('cafe')).toMatchObject([
      {
        workId: 'OL3M',
        title: 'Back\\slash "Café"',
        authors: ['Ann Other'],
        isbn13: null,
        pageCount: 88,
      },
    ]);
    expect(await searchEntries('dangling')).toMatchObject([{ authors: ['Elif Batuman'] }]);
  });

  it.each([
    [
      'a truncated gzip file',
      gzipSync(OTHER_DUMP).subarray(0, -4),
      /dump-\d+: unexpected end of file/,
    ],
    ['a truncated plain file', OTHER_DUMP.slice(0, -9), /unexpected end of file in line 3/],
    ['a truncated ratings file', joinLines(EVENTS).slice(0, -3), /unexpected end of file/],
    ['an empty file', '', /no line is a row of an Open Library dump/],
    ['a CSV file', 'title,author\nEmma,Jane Austen', /no line is a row of an Open Library dump/],
    ['authors alone', joinLines(AUTHORS), /no works or editions/],
  ])('keeps the old catalogue when given %s', async (_name, content, expectedMessage) => {
    await expect(importDumpFiles(database.pool, [writeDump(content)])).rejects.toThrow(
      expectedMessage,
    );
    expect(await searchEntries('the idiot')).toHaveLength(2);
  });
});

it('serves the old catalogue, and no mixture, until the new one is complete', async () => {
  await importDumpFiles(database.pool, [writeDump(COMBINED_DUMP)]);
  const listWorkIds = async () =>
    (await searchEntries('idiot')).map((entry) => entry.workId).join();
  const results = new Set([await listWorkIds()]);
  let isImporting = true;
  const importPromise = importDumpFiles(database.pool, [writeDump(OTHER_DUMP)]).finally(
    () => (isImporting = false),
  );
  while (isImporting) results.add(await listWorkIds());
  await importPromise;
  expect([...results.add(await listWorkIds())]).toEqual(['OL2W,OL1W', 'OL3W']);
});

it('keeps serving while a long reader, such as a backup, delays the swap', async () => {
  await importDumpFiles(database.pool, [writeDump(OTHER_DUMP)]);
  const reader = await database.pool.connect();
  await reader.query('begin; select from catalog.entries');
  let importPromise;
  await new Promise((resolve) => {
    importPromise = importDumpFiles(database.pool, [writeDump(COMBINED_DUMP)], (step) => {
      if (step.startsWith('Waiting')) resolve();
    });
  });
  const entriesDuringDelay = await searchEntries('idiot');
  reader.release(true);
  await importPromise;
  expect(entriesDuringDelay).toMatchObject([{ workId: 'OL3W' }]);
  expect(await searchEntries('idiot')).toHaveLength(2);
});

it('the command reads .env, migrates a new database, shows progress and reports bad rows', async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  const badRows = [
    'no tabs',
    '/type/work\t/works/OL5W\t1\t2024\t{"title":',
    'two\tcolumns',
    formatDumpRow('junk', '/junk/1', {}),
    formatDumpRow('work', '/works/OL6W', {}),
  ];
  const filePath = writeDump(
    joinLines([...badRows, formatDumpRow('delete', '/works/OL60W', {})]) + COMBINED_DUMP,
  );
  writeFileSync(path.join(directory, '.env'), `DATABASE_URL="${databaseUrl}"`);
  const loaderPath = createRequire(import.meta.url).resolve('tsx/cjs');
  const { stdout, stderr } = await promisify(execFile)(
    process.execPath,
    ['--require', loaderPath, path.resolve('server/src/catalog/importCommand.ts'), filePath],
    { cwd: directory, env: { ...process.env, DATABASE_URL: undefined } },
  );
  expect(stderr).toContain(`Reading ${filePath}: 100%`);
  expect(stdout).toContain(
    joinLines([
      '  bad rows: 5',
      '    unexpected columns: 2 (first at line 1)',
      '    invalid JSON: 1 (first at line 2)',
      '    unknown type: 1 (first at line 4)',
      '    no title: 1 (first at line 5)',
      'The catalogue now has 4 works and 2 ISBNs.',
    ]),
  );
});

it.each([
  [{ title: 'Cafe\u0301 /', subtitle: 'a novel' }, { title: 'Café: a novel' }],
  [{ title: 'étranger', title_prefix: "L'" }, { title: "L'étranger" }],
  [{ title: 'x'.repeat(5000) }, { title: 'x'.repeat(300) }],
  [
    { isbn_10: ['0306406152$2.00', '0306406153'], isbn_13: ['978-0306406157'] },
    { isbn13s: '{9780306406157}' },
  ],
  [
    { isbn_13: ['9780747532699, 9780306406157', '97803064061571'] },
    { isbn13s: '{9780747532699,9780306406157}' },
  ],
  [{ isbn_13: '080442957x (pbk.)' }, { isbn13s: '{9780804429573}' }],
  [{ pagination: 'xi, 188 p., [16] p. of plates :' }, { page_count: 188 }],
  [{ pagination: '6 p. l., 3-447 p.' }, { page_count: 447 }],
  [{ pagination: '1,024 pages', number_of_pages: 0 }, { page_count: 1024 }],
  [{ pagination: '120 p., 96 p.' }, { page_count: null }],
  [{ pagination: '1 v. (unpaged) :', number_of_pages: 1e12 }, { page_count: null }],
  [{ publish_date: 'December 31, 1996' }, { year: 1996 }],
  [{ publish_date: '2550 [2007]' }, { year: 2007 }],
  [
    { publish_date: '19xx', covers: [null, -1, 2 ** 40] },
    { year: null, cover_id: null },
  ],
  [
    { authors: 'nobody', works: [null] },
    { author_keys: '{}', work_key: 'OL1M' },
  ],
])('parses edition fields, case %#', (fields, expected) => {
  expect(parseDumpRow(formatEdition(1, null, { title: 'T', ...fields })).values).toMatchObject(
    expected,
  );
});
