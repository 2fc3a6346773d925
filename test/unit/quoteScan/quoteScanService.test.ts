import { afterEach, expect, test, vi } from 'vitest';
import { HOUR_MS } from '@/domain/localDate';
import { createLibraryBuilder } from '../../../dev/sample/libraryBuilder';
import { createTestApp } from '../../support/testApp';

const PHOTO = { uri: 'data:image/jpeg;base64,/9j/2Q==', width: 3, height: 4 };

afterEach(() => vi.unstubAllEnvs());

async function createScanApp(options = {}) {
  const app = await createTestApp({ photos: { editPhoto: async () => PHOTO }, ...options });
  const builder = createLibraryBuilder();
  const book = builder.addBook({ title: 'Walden' });
  await app.seedLibrary(builder.records);
  const { quoteScan } = app.services;
  return {
    ...app,
    saveTexts: (...texts) =>
      quoteScan.saveQuotes(
        book.id,
        PHOTO,
        texts.map((text) => ({ text, page: 7 })),
      ),
    getCounts: async () => ({
      quotes: (await app.runSql('SELECT id FROM quotes')).length,
      files: (await app.device.files.listFiles('media')).length,
      remaining: await quoteScan.getRemainingCount(),
    }),
  };
}

test('quotes from one photo share its file, and deleting them gives nothing back', async () => {
  const app = await createScanApp();
  await app.saveTexts('One', ' Two ');
  const [path] = await app.device.files.listFiles('media');
  expect(
    await app.runSql('SELECT text, page, source, photo_uri FROM quotes ORDER BY created_at'),
  ).toEqual([
    ['One', 7, 'scan', path],
    ['Two', 7, 'scan', path],
  ]);
  await app.runSql('DELETE FROM quotes');
  await expect(app.saveTexts('Three')).rejects.toMatchObject({ code: 'scanLimitReached' });
});

test('concurrent saves never exceed the limit or leave a photo behind', async () => {
  const app = await createScanApp();
  await Promise.allSettled(['A', 'B', 'C', 'D', 'E'].map((text) => app.saveTexts(text)));
  expect(await app.getCounts()).toEqual({ quotes: 2, files: 2, remaining: 0 });
});

test.each([
  ['scanLimitReached', ['A', 'B', 'C']],
  ['scanQuoteEmpty', ['A', ' ']],
  ['noteTooLong', ['A'.repeat(100_001)]],
])('a save that fails with %s stores and counts nothing', async (code, texts) => {
  const app = await createScanApp();
  await expect(app.saveTexts(...texts)).rejects.toMatchObject({ code });
  expect(await app.getCounts()).toEqual({ quotes: 0, files: 0, remaining: 2 });
});

test.each(['quotes', 'settings'])(
  'a failed write to %s rolls back quote and count',
  async (table) => {
    const app = await createScanApp();
    await app.runSql(
      `CREATE TRIGGER fail_insert BEFORE INSERT ON ${table} BEGIN SELECT RAISE(ABORT, 'full'); END`,
    );
    await expect(app.saveTexts('A')).rejects.toThrow();
    expect(await app.getCounts()).toEqual({ quotes: 0, files: 0, remaining: 2 });
  },
);

test('the count resets at local midnight, not at midnight UTC', async () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  const app = await createScanApp({ now: Date.parse('2026-06-15T16:00:00-07:00') });
  await app.saveTexts('A', 'B');
  app.device.clock.advanceTime(8 * HOUR_MS - 1);
  expect((await app.getCounts()).remaining).toBe(0);
  app.device.clock.advanceTime(1);
  await app.saveTexts('C');
  expect(await app.getCounts()).toMatchObject({ quotes: 3, remaining: 1 });
});

test('Pro has no limit, and the limit returns when Pro ends', async () => {
  const app = await createScanApp();
  await app.setProAccess(true);
  await app.saveTexts('A', 'B', 'C');
  expect(await app.getCounts()).toEqual({ quotes: 3, files: 1, remaining: Infinity });
  await app.setProAccess(false);
  expect((await app.getCounts()).remaining).toBe(0);
});
