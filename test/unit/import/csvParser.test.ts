import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { parseDate, parseDateRanges } from '@/domain/import/csv/csvDates';
import { planCsvImport } from '@/domain/import/csv/csvPlan';
import { CsvReader } from '@/domain/import/csv/csvReader';
import { convertHtmlToText, parseInteger, splitNames } from '@/domain/import/csv/csvValues';
import { parseImportFile } from '@/domain/import/importFile';
import { createGoodreadsCsv, createStoryGraphCsv } from '../../support/importFiles';
import { completeSteps } from '../../support/steps';

const parseFile = (text) => completeSteps(parseImportFile(text));
const listReads = (text) =>
  parseFile(text).rows[0].book.reads.map(
    (read) => `${read.status} ${read.startedAt ?? ''}..${read.endedAt ?? ''}`,
  );

const readAllRows = (text, delimiter = ',') => new CsvReader(text, delimiter).readAllRows();

describe('CSV reader', () => {
  test('agrees with papaparse on valid input', () => {
    const cell = fc.string({ unit: fc.constantFrom(...'ab ,;\t"\n\'=é猫😀'), maxLength: 6 });
    const table = fc.array(fc.array(cell, { minLength: 2, maxLength: 5 }), { minLength: 1 });
    fc.assert(
      fc.property(
        table,
        fc.constantFrom(',', ';', '\t'),
        fc.boolean(),
        fc.constantFrom('\n', '\r\n'),
        (rows, delimiter, quotes, newline) => {
          const text = Papa.unparse(rows, { delimiter, quotes, newline });
          const expected = Papa.parse(text, { delimiter, newline }).data;
          expect(readAllRows(text, delimiter)).toEqual(expected);
          expect(readAllRows(text + newline, delimiter)).toEqual(expected);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });

  test('a quote opens a field only as its first character', () => {
    expect(readAllRows('6" ruler,="01"')).toEqual([['6" ruler', '="01"']]);
  });

  test.each(['"a\nb"\n\n"c', '"a\nb"\n\n"c"d', '"a\nb"\n\n"c""'])(
    'names the row of the bad quote in %j',
    (text) => {
      expect(() => readAllRows(text)).toThrow('unclosedQuote {"row":3}');
    },
  );
});

describe('CSV values', () => {
  test('reads each spelling of a date', () => {
    const spellings = [
      '2024/03/17',
      '2024-3-17',
      '2024.03.17',
      '20240317',
      '2024年3月17日',
      '17/3/24',
      '17.03.2024',
      '17-03-2024',
      '17-Mar-24',
      '17 March 2024',
      'Mar 17, 2024',
      'Sunday, March 17th, 2024',
      'Sun 17 Mar 2024',
      '17. März 2024',
      '17 de marzo de 2024',
      '2024-03-17 00:00:00',
      '2024-03-17T23:30:00.000-05:00',
      '17/03/2024 9:05\u202fPM',
    ];
    for (const spelling of spellings)
      expect(parseDate(spelling, 'dayFirst'), spelling).toBe('2024-03-17');
    for (const spelling of ['2021/07', 'Jul-21', 'July 2021'])
      expect(parseDate(spelling, 'dayFirst'), spelling).toBe('2021-07-01');
    expect(parseDate('1/2/70', 'monthFirst')).toBe('1970-01-02');
    for (const text of [
      '########',
      '2023/02/29',
      '2023/13/01',
      '45368',
      '0000',
      'soon 2024',
      '17 jui 2024',
    ]) {
      expect(parseDate(text, 'dayFirst'), text).toBeNull();
    }
  });

  test('splits ranges whose dates contain hyphens or commas', () => {
    const range = { start: '2024-01-28', end: '2024-02-20' };
    expect(
      parseDateRanges('2024-01-28-2024-02-20, Jan 28, 2024 – Feb 20, 2024, ?, 2016', 'dayFirst'),
    ).toEqual([range, range, null, { start: null, end: '2016-01-01' }]);
  });

  test.each([
    [['3/4/24', '13/4/24 0:00'], '2024-04-03'],
    [['3/4/24', '4/13/24'], '2024-03-04'],
    [['4/4/24', '2024/05/06'], '2024-04-04'],
    [['3/4/24', '13/4/24', '4/13/24'], 'dateOrder'],
    [['3/4/24', '31/2/24'], 'dateOrder'],
  ])('decides the day and month order of %j', (dates, expected) => {
    const file = parseFile(createGoodreadsCsv(dates.map((date) => ({ 'Date Added': date }))));
    expect(file.prompt ?? file.rows[0].book.addedOn).toBe(expected);
  });

  test('reads integers as spreadsheets format them', () => {
    for (const text of [
      '1225',
      '1,225',
      '1.225',
      '1\u202f225',
      '1’225',
      '1225.0',
      '1,225.00',
      '1.225,00',
      '1.225E+03',
      '１２２５',
    ]) {
      expect(parseInteger(text, 100_000), text).toBe(1225);
    }
    for (const text of ['n/a', '-5', '12.5', '100001', 'e5'])
      expect(parseInteger(text, 100_000), text).toBeNull();
  });

  test('keeps a name suffix with its name', () => {
    expect(splitNames('Martin Luther King, Jr., Jane  Doe, Ph.D.')).toEqual([
      'Martin Luther King, Jr.',
      'Jane Doe, Ph.D.',
    ]);
  });

  test('converts HTML and decodes entities once', () => {
    expect(
      convertHtmlToText(
        '<h1>A</h1><BR /><br><br> <spoiler>b</spoiler> <3 &amp;lt; &#233;&#x1F600;&#0;',
      ),
    ).toBe('A\n\nb <3 &lt; é😀&#0;');
  });
});

describe('CSV rows', () => {
  test.each([
    ['read', 0, '', ['finished ..']],
    ['to-read', 1, '', []],
    ['wishlist', 1, '2020/01/02', ['finished ..2020-01-02']],
    ['did-not-finish', 1, '2020/01/02', ['abandoned ..']],
    ['did-not-finish', 2, '2020/01/02', ['finished ..2020-01-02', 'abandoned ..']],
    ['Currently Reading', 3, '2020/01/02', ['finished ..', 'finished ..2020-01-02', 'active ..']],
  ])('Goodreads %s with count %i and date %j', (status, count, date, expected) => {
    expect(
      listReads(
        createGoodreadsCsv([{ 'Exclusive Shelf': status, 'Read Count': count, 'Date Read': date }]),
      ),
    ).toEqual(expected);
  });

  test.each([
    ['read', 1, '2022/06/10-2022/06', ['finished ..2022-06-01']],
    ['read', 1, '########', ['finished ..2019-01-01']],
    ['paused', 1, '2022/06/10', ['finished ..2022-06-10', 'active ..']],
    ['paused', 0, '2022/06/10', ['active 2022-06-10..']],
  ])('StoryGraph %s with count %i and dates %j', (status, count, dates, expected) => {
    expect(
      listReads(
        createStoryGraphCsv([
          {
            'Read Status': status,
            'Read Count': count,
            'Dates Read': dates,
            'Last Date Read': '2019',
          },
        ]),
      ),
    ).toEqual(expected);
  });

  test('keeps every row that has a title, and reports what is doubtful', () => {
    const header = 'Title,Author,My Rating,Number of Pages,Read Count,Exclusive Shelf';
    const longTitle = 'Long '.repeat(300).trim();
    const lines = [
      header,
      'A,B,9,n/a,1000,read',
      'Walden,B,4,100,1,wishlist,lent to Sam',
      header,
      'Beowulf,,4,100,1,',
      `${longTitle},B,4,100,1,read,lent to Sam`,
      'Cut sho',
    ];
    const { addedRows } = completeSteps(planCsvImport(parseFile(lines.join('\n')), []));
    expect(addedRows.map((row) => [row.book.title, ...row.warnings])).toEqual([
      ['A', 'rating', 'pageCount', 'readCount'],
      ['Walden', 'misaligned'],
      ['Beowulf', 'noAuthorOrStatus'],
      [longTitle],
      ['Cut sho', 'truncated'],
    ]);
  });

  test('skips totals and dividers, and keeps a book with such a title', () => {
    const lines = [
      'Title,Author,Read Count,Exclusive Shelf',
      'Sum,David Eagleman,1,read',
      '-----',
      'TOTAL:,,1,',
      'Average,,1,',
    ];
    const plan = completeSteps(planCsvImport(parseFile(lines.join('\n')), []));
    expect(plan.addedRows.map((row) => row.book.title)).toEqual(['Sum']);
  });

  test.each(['"My books\n2024",\n', '"My" books\n', 'sep=,\nMy books\n'])(
    'counts %j above the header as one row',
    (prefix) => {
      expect(parseFile(prefix + createGoodreadsCsv([{}])).rows[0].rowNumber).toBe(3);
    },
  );

  test('keeps a tag that only resembles a status', () => {
    const csv = createStoryGraphCsv([
      { 'Read Status': 'To Read', Tags: 'To Read, READ, did not finish' },
    ]);
    expect(parseFile(csv).rows[0].book.tags).toEqual(['did not finish']);
  });
});
