import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../../../fixtures');

export const TEXTS = {
  any: [
    'Emma',
    'austen',
    'What did I write about independence?',
    'classics, Book club',
    '9780451529176',
    '',
    '   ',
    `"O'Brien" % _ \\ <b>; -- * ?#&/`,
    'こころ 📚 مرحبا',
    'A very long title '.repeat(40),
  ],
  number: ['1', '5', '45', '120', '300', '450', '600', '0', '', '-3', '2.5', '99999999999', '٤٢'],
  date: ['2026-06-15', '2026-06-10', '2026-01-01', '2024-02-29', '1900-01-01', '2999-12-31'],
};

const createFile = (name, buffer, mimeType = 'text/plain') => ({ name, buffer, mimeType });
const readFixture = (directory, name) =>
  createFile(name, readFileSync(path.join(FIXTURE_DIRECTORY, directory, name)));
const truncateFile = (file, byteCount) => ({
  ...file,
  name: `truncated-${file.name}`,
  buffer: file.buffer.subarray(0, byteCount),
});

async function createPhoto(width, height) {
  const image = sharp({ create: { width, height, channels: 3, background: 'teal' } });
  return createFile(`${width}x${height}.jpg`, await image.jpeg().toBuffer(), 'image/jpeg');
}

/** Returns valid and invalid files for a file chooser that was opened on `routeName`. */
export async function listFiles(routeName) {
  const photo = await createPhoto(900, 1_200);
  const backup = readFixture('backup', 'backup-v1.json');
  const invalidFiles = [photo, truncateFile(backup, 900), createFile('empty', Buffer.alloc(0))];
  if (routeName === 'Restore') return [backup, backup, backup, ...invalidFiles];
  if (routeName !== 'Import') return [photo, await createPhoto(3_000, 1), truncateFile(photo, 20)];
  const names = readdirSync(path.join(FIXTURE_DIRECTORY, 'import'));
  return [
    ...names.filter((name) => /\.(csv|txt)$/.test(name)).map((name) => readFixture('import', name)),
    ...invalidFiles,
  ];
}
