import { readFileSync } from 'node:fs';
import { createLibraryBuilder } from '../../dev/sample/libraryBuilder';
import {
  createClippingsText,
  createGoodreadsCsv,
  generateGoodreadsCsv,
  pickImportFile,
  readImportFixture,
} from '../support/importFiles';
import { expect, test } from './support/fixtures';

const pickFixture = (app, name) => pickImportFile(app, name, readImportFixture(name));

test('acceptance check 11: four highlights attach to an existing book', async ({ app }) => {
  const library = createLibraryBuilder();
  const book = library.addBook({ title: 'Pride and Prejudice', authors: ['Jane Austen'] });
  library.addBook({ title: 'The Kitchen Garden', authors: ['Ada Green'] });
  await app.launchApp({ records: library.records, path: '/import' });
  const extraEntry = createClippingsText([
    { title: 'Kindle User Guide (Amazon)', text: 'Tap the screen.' },
  ]);
  const content = `${readImportFixture('clippings-english.txt')}\n${extraEntry}`;
  await pickImportFile(app, 'My Clippings.txt', content);
  await expect(app.getByText('4 quotes · 1 note · Jane Austen')).toBeVisible();

  async function chooseTitleAction(title, choice) {
    await expect(app.screen.getByRole('dialog')).toHaveCount(0);
    await app.pressButton(title);
    await app.getByRole('radio', choice).click();
  }
  await chooseTitleAction(/Kindle User Guide/, 'Skip this book');
  await chooseTitleAction(/Moby-Dick/, 'Add to Finished');
  await chooseTitleAction(/garden-handbook/, 'Attach to a book in my library');
  await app.getByRole('searchbox', 'Search your library').fill('garden');
  await app
    .getByRole('dialog', 'Attach to a book')
    .getByRole('button', { name: /Kitchen Garden/ })
    .click();
  await expect(app.getByText('Attached to The Kitchen Garden')).toBeVisible();
  await app.pressButton('Import 8 clippings');
  await expect(app.getByText('8 clippings added')).toBeVisible();
  expect(
    await app.runSql(
      'select title, shelf, count(quotes.id) from books left join quotes on book_id = books.id group by 1 order by 1',
    ),
  ).toEqual([
    ['Moby-Dick (1851)', 'finished', 2],
    ['Pride and Prejudice', 'toRead', 4],
    ['The Kitchen Garden', 'toRead', 1],
  ]);

  await app.openLink(`/notes?bookId=${book.id}`);
  await expect(app.getByText(/there is no enjoyment like reading/)).toBeVisible();
});

test('a CSV file imports offline, gains covers on reconnection, adds nothing twice, and exports', async ({
  app,
}) => {
  await app.launchApp({ path: '/settings' });
  await app.pressButton(/^Import a library/);
  await app.setNetwork('offline');
  await pickFixture(app, 'goodreads-spreadsheet.csv');
  await app.pressButton(/^1 row is worth checking/);
  await expect(app.getByText('Row 5 · A date can’t be read')).toBeInViewport();
  expect(await app.countRows('books')).toBe(0);
  await app.pressButton('Import 8 books');
  await expect(app.getByText('8 books added')).toBeVisible();
  await expect(app.getByText('Covers will fill in when you’re back online.')).toBeVisible();
  expect(await app.countRows('reads')).toBe(9);

  await app.setNetwork('wifi');
  await expect.poll(() => app.countRows('books where is_lookup_pending')).toBe(0);
  expect(await app.runSql('select title from books where cover_path is not null')).toContainEqual([
    'Emma',
  ]);

  await app.pressButton('Import another');
  await pickFixture(app, 'goodreads-spreadsheet.csv');
  await expect(app.getByText('Nothing new to add')).toBeVisible();
  await expect(app.getByRole('radio', '8 Duplicates')).toBeChecked();
  await expect(app.getByText('Row 4 · Already in your library')).toBeVisible();
  expect(await app.countRows('books')).toBe(8);

  await app.openLink('/settings');
  const download = await app.downloadFile(/^Export a spreadsheet/);
  expect(readFileSync(await download.path(), 'utf8')).toContain('Jane Eyre,Charlotte Brontë');
});

test('a malformed file names its fault, ambiguous dates ask, and a declined look-up sends nothing', async ({
  app,
}) => {
  const lookupUrls = [];
  app.page.on('request', (request) => /isbn/.test(request.url()) && lookupUrls.push(request.url()));
  await app.launchApp({ path: '/import' });
  await pickFixture(app, 'error-unclosed-quote.csv');
  await expect(app.getByText(/quotation mark in row 3/)).toBeVisible();
  await pickFixture(app, 'error-not-utf8.csv');
  await expect(app.getByText(/save it as “CSV UTF-8”/)).toBeVisible();
  expect(await app.countRows('books')).toBe(0);

  await pickImportFile(
    app,
    'books.csv',
    createGoodreadsCsv([{ Title: 'Emma', ISBN13: '9780141439587', 'Date Read': '3/4/24' }]),
  );
  await expect(app.getByText('Which date is 3/4/24?')).toBeVisible();
  await app.pressButton(/Day first/);
  await app.getByRole('switch', /Find covers/).click();
  await app.pressButton('Import 1 book');
  await app.pressButton('Go to my library');
  await expect(app.getByRole('button', /^Emma/)).toBeVisible();
  expect(await app.runSql('select last_finished_at, is_lookup_pending from books')).toEqual([
    ['2024-04-03', 0],
  ]);
  expect(lookupUrls).toEqual([]);
});

test('cancelling or killing the app during an import writes nothing', async ({ app }) => {
  /** Presses the button from within the page, as soon as some rows have been inserted. */
  const pressDuringImport = (label) =>
    app.page.evaluate((text) => {
      const observer = new MutationObserver(() => {
        const bar = document.querySelector('[aria-label="Adding to your library"]');
        if (!(Number(bar?.getAttribute('aria-valuenow')) > 10)) return;
        observer.disconnect();
        [...document.querySelectorAll('button')]
          .find((button) => button.textContent === text)
          .click();
      });
      observer.observe(document.body, { subtree: true, attributes: true, childList: true });
    }, label);

  await app.launchApp({ path: '/import' });
  await pickImportFile(app, 'large.csv', generateGoodreadsCsv(4_000));
  await pressDuringImport('Cancel');
  await app.pressButton(/^Import .* books$/);
  await expect(app.getByText('Cancelled. Nothing was changed.')).toBeVisible();
  expect(await app.countRows('books')).toBe(0);

  await pressDuringImport('Kill Hushleaf');
  await Promise.all([app.page.waitForEvent('load'), app.pressButton(/^Import .* books$/)]);
  await app.reopenApp();
  expect(await app.countRows('books')).toBe(0);
});
