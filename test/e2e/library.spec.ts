import { createLibraryBuilder } from '../../dev/sample/libraryBuilder';
import { expect, test } from './support/fixtures';

/** Returns the names of the spines in reading order; a virtualised list keeps no DOM order. */
const listSpineNames = (container) =>
  container.getByRole('button', { name: /, \p{L}+$/u }).evaluateAll((spines) =>
    spines
      .map((spine) => ({
        name: spine.ariaLabel.split(', ')[0],
        box: spine.getBoundingClientRect(),
      }))
      .filter(({ box }) => box.top > 0 && box.left > 0)
      .sort((left, right) => left.box.top - right.box.top || left.box.left - right.box.left)
      .map(({ name }) => name),
  );

async function scrollUntilVisible(app, target, [deltaX, deltaY]) {
  await expect(async () => {
    await app.page.mouse.wheel(deltaX, deltaY);
    await expect(target).toBeInViewport({ timeout: 250 });
  }).toPass({ intervals: [0] });
}

test('acceptance check 1: a fresh install shows the empty Library and its Add button', async ({
  app,
}) => {
  await app.launchApp();
  await expect(app.getByRole('heading', 'Your shelves are waiting')).toBeVisible();
  await expect(app.getByRole('button', 'Add your first book')).toBeVisible();
  expect(await app.runSql('select count(*) from books')).toEqual([[0]]);
  await app.pressButton('Import from Goodreads or StoryGraph');
  await expect(app.page).toHaveURL(/\/import$/);
});

test('the sample library gets its covers, and its notes are one tap away', async ({ app }) => {
  await app.launchApp();
  await app.pressPanelButton('Load sample library');
  await expect
    .poll(() => app.runSql('select count(*) > 0, count(*) - count(cover_path) from books'), {
      timeout: 60_000,
    })
    .toEqual([[1, 0]]);

  await expect(app.getByRole('button', 'Notes & quotes')).toBeInViewport();
  await app.page.setViewportSize({ width: 320, height: 568 });
  await expect(app.getByText('Notes & quotes')).toBeInViewport();
  await app.pressButton('Notes & quotes');
  await expect(app.getByText(/^It is a narrow mind/)).toBeVisible();
});

test('a shelf is sorted and filtered, and the whole library is searched', async ({ app }) => {
  const { addBook, addRead, addProgress, records } = createLibraryBuilder();
  const eyre = addBook({
    title: 'Jane Eyre',
    authors: ['Charlotte Brontë'],
    shelf: 'finished',
    tags: ['gothic'],
  });
  addRead(eyre, { status: 'finished', finishedAt: '2026-03-01', rating: 10 });
  addRead(
    addBook({ title: 'Dracula', authors: ['Bram Stoker'], shelf: 'finished', tags: ['Gothic'] }),
    { status: 'finished', rating: 6 },
  );
  addRead(addBook({ title: 'Emma', authors: ['Jane Austen'], shelf: 'finished' }), {
    status: 'finished',
    rating: 8,
  });
  const villette = addBook({
    title: 'Villette',
    authors: ['Charlotte Brontë'],
    shelf: 'reading',
    pageCount: 600,
  });
  addRead(villette, { status: 'finished' });
  addProgress(addRead(villette, { status: 'active', startedAt: '2026-06-01' }), '2026-06-10', 150);
  await app.launchApp({ records });
  await expect(app.getByText('Page 150 of 600 · Second read')).toBeVisible();
  const expectSpines = (names) => expect.poll(() => listSpineNames(app.screen)).toEqual(names);

  await app.pressButton('See all: Finished');
  await expectSpines(['Emma', 'Dracula', 'Jane Eyre']);
  await app.pressButton('Sort: Recent');
  await app.getByRole('radio', 'Rating').click();
  await expectSpines(['Jane Eyre', 'Emma', 'Dracula']);

  await app.pressButton('Filters');
  await app.getByRole('checkbox', 'Gothic').click();
  await app.getByRole('checkbox', '4+ stars').click();
  await app.pressButton('Show 1 book');
  await expectSpines(['Jane Eyre']);
  await app.pressButton('Remove filter: Gothic');
  await expectSpines(['Jane Eyre', 'Emma']);
  await app.getByRole('searchbox', 'Search by title or author').fill('stoker');
  await app.pressButton('Clear filters');
  await expectSpines(['Dracula']);

  await test.step('the list layout is remembered', async () => {
    await app.pressButton('Show as a list');
    await app.pressButton('Back');
    await app.pressButton('See all: Finished');
    await expect(app.getByRole('img', '5 stars')).toBeVisible();
    await app.pressButton('Back');
  });

  await app.pressButton('Search library');
  await app.getByRole('searchbox', 'Search by title or author').fill('BRONTE');
  await expect(app.getByText('2 books')).toBeVisible();
  await expect(app.getByText('Dracula')).toHaveCount(0);
  await app.screen.getByRole('button', { name: /^Villette.*Reading$/ }).click();
  await expect(app.page).toHaveURL(new RegExp(`/books/${villette.id}$`));

  await test.step('a search with no match continues in the catalogue', async () => {
    await app.pressButton('Back');
    await app.getByRole('searchbox', 'Search by title or author').fill('persuasion');
    await app.pressButton('Add a book');
    await expect(app.getByRole('button', /^Persuasion Jane Austen .*Add$/)).toBeVisible();
  });
});

test('long shelves load page by page, draw only nearby spines and follow changes', async ({
  app,
}) => {
  const builder = createLibraryBuilder();
  for (let index = 1; index <= 230; index++)
    builder.addBook({ title: `Book ${index}`, authors: ['Anon'], pageCount: 500 });
  await app.launchApp({ records: builder.records });
  const getSpine = (index) => app.getByRole('button', `Book ${index}, Anon`);
  const spines = app.screen.getByRole('button', { name: /, Anon$/ });

  await getSpine(230).hover();
  await app.runSql("update books set page_count = 2000 where title = 'Book 230'");
  await expect
    .poll(async () => (await getSpine(229).boundingBox()).x - (await getSpine(230).boundingBox()).x)
    .toBeCloseTo(54, 0);
  await scrollUntilVisible(app, getSpine(1), [3_000, 0]);
  expect(await spines.count()).toBeLessThan(60);

  await app.pressButton('See all: To read');
  await expect(app.getByText('230 books')).toBeVisible();
  await getSpine(230).hover();
  await scrollUntilVisible(app, getSpine(1), [0, 3_000]);
  expect(await spines.count()).toBeLessThan(150);

  await app.pressButton('Sort: Recent');
  await app.getByRole('radio', 'Title').click();
  await expect
    .poll(async () => (await listSpineNames(app.screen)).slice(0, 3))
    .toEqual(['Book 1', 'Book 2', 'Book 3']);
  await expect(getSpine(1)).toBeInViewport();
});
