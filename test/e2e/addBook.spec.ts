import { createLibraryBuilder } from '../../dev/sample/libraryBuilder';
import { expect, test } from './support/fixtures';
import { tapRating } from './support/rating';

const searchCatalog = (app, text) => app.getByRole('searchbox', 'Title, author or ISBN').fill(text);
const getSpine = (app, shelf, name) =>
  app.getByRole('group', shelf).getByRole('button', { name, exact: true });
const setCameraPermission = (app, camera) =>
  app.page.evaluate((state) => globalThis.hushleaf.device.permissions.state.setState(state), {
    camera,
  });

test('acceptance check 2: a searched title added to Reading appears as a spine there', async ({
  app,
}) => {
  await app.launchApp();
  await app.pressButton('Add your first book');
  await searchCatalog(app, 'middlemarch');
  await app.pressButton(/^Middlemarch George Eliot .*Add$/);
  await app.getByRole('radio', 'Reading').click();
  await app.pressButton('Add to Reading');

  const spine = getSpine(app, 'Reading', 'Middlemarch, Eliot');
  await expect(spine).toBeVisible();
  await expect(app.getByRole('button', 'Start a session with Middlemarch')).toBeVisible();

  await test.step('the cover and its colour are stored for offline use', async () => {
    await expect
      .poll(() => app.runSql('select is_lookup_pending, cover_path is not null from books'))
      .toEqual([[0, 1]]);
    const [[spineColor]] = await app.runSql('select spine_color from books');
    await app.setNetwork('offline');
    await app.reloadApp();
    await expect(spine.locator('path').first()).toHaveAttribute('fill', spineColor);
    const cover = app.screen
      .getByRole('button', { name: /^Now reading: Middlemarch/ })
      .locator('img');
    await expect(cover).toHaveAttribute('src', /^blob:/);
    await expect.poll(() => cover.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  });
});

test('search marks owned books and adds a finished audiobook', async ({ app }) => {
  const builder = createLibraryBuilder();
  const emma = builder.addBook({ title: 'Emma (Penguin Classics)', authors: ['Austen, Jane'] });
  await app.launchApp({ records: builder.records, path: '/add' });
  await searchCatalog(app, 'the');
  await test.step('scrolling the results leaves the field focused', async () => {
    await app.getByRole('button', / Add$/).nth(9).scrollIntoViewIfNeeded();
    await app.page.keyboard.press('ControlOrMeta+a');
    await app.page.keyboard.type('austen');
  });

  await app.pressButton(/^Persuasion Jane Austen .*Add$/);
  await app.getByRole('radio', 'Finished').click();
  await app.getByRole('radio', 'Audio').click();
  await app.getByRole('textbox', 'Hours').fill('8');
  await app.getByRole('textbox', 'Minutes').fill('45');
  await tapRating(app.getByRole('slider', 'Rating'), 3.5);
  await app.pressButton('Add and find another');
  await expect(
    app.getByRole('button', /^Persuasion Jane Austen .*Already on Finished$/),
  ).toBeVisible();
  expect(await app.runSql('select format, length, finished_at, rating from reads')).toEqual([
    ['audio', 525, '2026-06-15', 7],
  ]);

  await app.pressButton(/^Emma Jane Austen .*Already on To read$/);
  await expect(app.page).toHaveURL(new RegExp(`/books/${emma.id}\\?isDuplicate=true`));
  expect(await app.runSql('select count(*) from books')).toEqual([[2]]);
});

test('offline search offers manual entry, which validates and keeps typed text', async ({
  app,
}) => {
  await app.launchApp({ path: '/add' });
  await app.setNetwork('offline');
  await searchCatalog(app, 'Cranford');
  await expect(app.getByText('You’re offline')).toBeVisible();
  await app.pressButton('Enter the details');
  await expect(app.getByRole('textbox', 'Title')).toHaveValue('Cranford');

  await app.getByRole('textbox', 'Author').fill('Elizabeth Gaskell');
  await app.pressButton('Add another author');
  await app.getByRole('textbox', 'Author 2').fill('Patricia Ingham');
  await app.getByRole('textbox', 'ISBN').fill('0-14-143988-3');
  await app.pressButton('Add to “To read”');
  await expect(app.getByText('That isn’t a valid ISBN')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Keep editing');

  await app.getByRole('textbox', 'ISBN').fill('0-14-143988-2');
  await app.getByRole('textbox', 'Pages').fill('many');
  await app.getByRole('radio', 'Audio').click();
  await app.getByRole('radio', 'Finished').click();
  await app.screen.getByRole('switch', { name: 'Read earlier' }).click();
  await app.pressButton('Add to Finished');
  await expect(getSpine(app, 'Finished', 'Cranford, Gaskell')).toBeVisible();
  expect(
    await app.runSql(
      'select authors, isbn13, page_count, is_lookup_pending, read_earlier from books, reads',
    ),
  ).toEqual([['["Elizabeth Gaskell","Patricia Ingham"]', '9780141439884', null, 0, 1]]);
});

test('a search that gets no answer times out, and can be retried', async ({ app }) => {
  await app.launchApp({ path: '/add' });
  let isServerAnswering = false;
  await app.page.route('**/books/search?*', (route) => isServerAnswering && route.continue());
  await searchCatalog(app, 'persuasion');
  await expect(app.getByRole('progressbar', 'Loading')).toBeVisible();
  await expect(app.getByText('You may be offline')).toBeVisible({ timeout: 30_000 });
  await expect(app.getByRole('button', 'Enter the details')).toBeVisible();

  isServerAnswering = true;
  await app.pressButton('Try again');
  await expect(app.getByRole('button', /^Persuasion Jane Austen .*Add$/)).toBeVisible();
  await searchCatalog(app, 'qqqzzzxxx');
  await expect(app.getByRole('heading', 'No books found')).toBeVisible();
});

test('scanning ignores other codes, adds a known ISBN and falls back to the form', async ({
  app,
}) => {
  app.allowConsoleError(/status of 404/);
  const lookupPaths = [];
  app.page.on(
    'request',
    (request) =>
      request.url().includes('/books/isbn/') && lookupPaths.push(new URL(request.url()).pathname),
  );
  await app.launchApp({ path: '/add' });
  await app.pressButton('Scan barcode');
  await app.pressButton('Not a book');
  await expect(app.getByText('That isn’t a book’s barcode')).toBeVisible();

  await app.pressButton('Known book');
  await expect(app.getByRole('dialog', 'Add Middlemarch')).toBeVisible();
  await app.pressButton('Add and scan another');
  await app.pressButton('Unknown ISBN');
  await expect(app.getByRole('textbox', 'ISBN')).toHaveValue('9780000000002');
  expect(lookupPaths).toEqual(['/books/isbn/9780451529176', '/books/isbn/9780000000002']);
  await app.getByRole('textbox', 'Title').fill('Parish Recipes');
  await app.pressButton('Add to “To read”');
  await expect(getSpine(app, 'To read', 'Parish Recipes')).toBeVisible();
  await expect(getSpine(app, 'To read', 'Middlemarch, Eliot')).toBeVisible();

  await test.step('an owned ISBN opens its book, also offline', async () => {
    await app.setNetwork('offline');
    await app.pressButton('Add a book');
    await app.pressButton('Scan barcode');
    await app.getByRole('textbox', 'Barcode digits').fill('9780451529176');
    await app.pressButton('Scan');
    const [[bookId]] = await app.runSql("select id from books where source = 'scan'");
    await expect(app.page).toHaveURL(new RegExp(`/books/${bookId}\\?isDuplicate=true`));
    await app.pressButton('Back');
  });

  await test.step('a denied camera permission shows a link to the settings', async () => {
    await setCameraPermission(app, false);
    await app.pressButton('Scan barcode');
    await expect(app.getByRole('button', 'Open settings')).toBeVisible();
    await expect(app.getByRole('button', 'Known book')).toBeHidden();
    await app.pressButton('Add manually');
    await expect(app.getByRole('textbox', 'Title')).toBeVisible();
  });
});
