import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import dayjs from 'dayjs';
import Papa from 'papaparse';
import { createRandom, pickItem } from '../../dev/random';
import { createIsbn13 } from './isbn';

const WORDS =
  `shadow river garden winter letters house night stone café glass orchard silence empire
  memory salt mountain daughter island fire harbour lantern voyage mirror forêt kingdom paper thief`.split(
    /\s+/,
  );
const STATUSES = [
  'read',
  'read',
  'read',
  'to-read',
  'to-read',
  'currently-reading',
  'did-not-finish',
];

export const readImportFixture = (name) =>
  readFileSync(join(__dirname, '../fixtures/import', name));

function createCsv(defaults, rows) {
  const data = rows.map((row) => ({ ...defaults, ...row }));
  return Papa.unparse(data, { columns: [...new Set(data.flatMap(Object.keys))] });
}

export const createGoodreadsCsv = (rows) =>
  createCsv({ Title: 'Emma', Author: 'Jane Austen', 'Exclusive Shelf': 'read' }, rows);

export const createStoryGraphCsv = (rows) =>
  createCsv({ Title: 'Emma', Authors: 'Jane Austen', 'Read Status': 'read' }, rows);

export function createClippingsText(entries) {
  const formatEntry = ({
    title = 'Emma (Austen, Jane)',
    kind = 'Highlight',
    position = 'Location 1-2',
    time = 'March 4, 2024 9:05:07 PM',
    text,
  }) =>
    `${title}\r\n- Your ${kind} on ${position} | Added on Monday, ${time}\r\n\r\n${text}\r\n==========\r\n`;
  return entries.map(formatEntry).join('');
}

function createGenerator(seed) {
  const random = createRandom(seed);
  const getInteger = (limit) => Math.floor(random(0, limit));
  const getWords = (count) =>
    Array.from({ length: count }, () => pickItem(WORDS, random)).join(' ');
  return { getInteger, getWords };
}

/** Generates a deterministic 24-column Goodreads export of distinct books. */
export function generateGoodreadsCsv(rowCount) {
  const { getInteger, getWords } = createGenerator('goodreads');
  const getDate = () => `${2010 + getInteger(15)}/0${1 + getInteger(9)}/${10 + getInteger(19)}`;
  return Papa.unparse(
    Array.from({ length: rowCount }, (_, index) => {
      const status = STATUSES[getInteger(STATUSES.length)];
      return {
        'Book Id': index,
        Title: `The ${getWords(2)} ${index}${getInteger(5) ? '' : ` (${getWords(1)}, #${1 + getInteger(9)})`}`,
        Author: getWords(2),
        'Author l-f': `${getWords(1)}, ${getWords(1)}`,
        'Additional Authors': getInteger(3) ? '' : getWords(2),
        ISBN: '=""',
        ISBN13: `="${getInteger(5) ? createIsbn13(index) : ''}"`,
        'My Rating': getInteger(6),
        'Average Rating': '3.87',
        Publisher: getWords(2),
        Binding: getInteger(6) ? 'Paperback' : 'Kindle Edition',
        'Number of Pages': 90 + getInteger(700),
        'Year Published': 2004,
        'Original Publication Year': 1900 + getInteger(100),
        'Date Read': status === 'read' && getInteger(3) ? getDate() : '',
        'Date Added': getDate(),
        Bookshelves: getInteger(4) ? '' : `${getWords(1)}, ${getWords(1)}`,
        'Bookshelves with positions': '',
        'Exclusive Shelf': status,
        'My Review': getInteger(12) ? '' : `${getWords(60)},<br/>"${getWords(30)}"`,
        Spoiler: '',
        'Private Notes': '',
        'Read Count': status === 'to-read' ? 0 : getInteger(40) ? 1 : 3,
        'Owned Copies': 0,
      };
    }),
  );
}

/** Generates about six highlights a day in one book. Neighbours share a location; every eighth was resized. */
export function generateClippingsText(highlightCount) {
  const { getInteger, getWords } = createGenerator('clippings');
  let location = 0;
  let text = '';
  let epochMs = Date.UTC(2000, 0);
  return createClippingsText(
    Array.from({ length: highlightCount }, (_, index) => {
      const isResized = index % 8 === 7;
      epochMs += 1_000 * getInteger(8 * 3_600);
      if (!isResized) location += 2;
      text = isResized ? `${text} ${getWords(4)}` : `${getWords(8 + getInteger(40))} ${index}.`;
      return {
        text,
        position: `page ${1 + (location >> 4)} | Location ${location}-${location + 2}`,
        time: dayjs(epochMs).format('MMMM D, YYYY h:mm:ss A'),
      };
    }),
  );
}

/** Picks a file with `content` on the import screen of a browser `app`. */
export async function pickImportFile(app, name, content) {
  await app.chooseFile(app.getByRole('button', /^Choose (another )?file$/), {
    name,
    mimeType: 'text/plain',
    buffer: Buffer.from(content),
  });
}

/** Parses `content` with the import service of a Node `app`. */
export async function parseContent(app, content, options = {}) {
  const blob = new Blob([content]);
  const uri = URL.createObjectURL(blob);
  try {
    return await app.services.imports.parseDocument(
      { uri, name: 'file', byteCount: blob.size },
      options,
    );
  } finally {
    URL.revokeObjectURL(uri);
  }
}

export async function importContent(app, content, options = {}) {
  const file = await parseContent(app, content, options);
  return app.services.imports.commitImport(file, { isLookupAllowed: false, ...options });
}
