import sharp from 'sharp';
import { DAY_MS } from '@/domain/localDate';
import { createLibraryBuilder } from '../../dev/sample/libraryBuilder';
import { findInvariantViolations } from '../support/invariants';
import { expect, test } from './support/fixtures';
import { getStarPosition, tapRating } from './support/rating';
import { getLogSheet, startSession } from './support/sessionSteps';

const STAR_VALUES = [0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5];

/** Opens Book Detail of a 532-page book on `shelf`. `addRecords` adds its reads. */
async function openBook(app, shelf, addRecords, query = '') {
  const builder = createLibraryBuilder();
  const book = builder.addBook({
    title: 'Jane Eyre',
    authors: ['Charlotte Brontë'],
    pageCount: 532,
    shelf,
  });
  addRecords?.(builder, book);
  await app.launchApp({ records: builder.records, path: `books/${book.id}${query}` });
}

function addLoggedRead(builder, book) {
  const read = builder.addRead(book, { status: 'active', startedAt: '2026-06-01' });
  builder.addSession(read, { date: '2026-06-02', minutes: 45, endPosition: 120 });
}

const getReadItems = (app) => app.getByRole('list', 'Reads').getByRole('listitem');
const getSlider = (app) => app.getByRole('slider', 'Rating');
const chooseOption = (app, name) => app.getByRole('radio', name).click();
const expectShelf = (app, name) => expect(app.getByRole('radio', name)).toBeChecked();

async function expectRatings(app, labels) {
  const ratings = getReadItems(app).getByRole('img');
  await expect
    .poll(() => ratings.evaluateAll((elements) => elements.map((element) => element.ariaLabel)))
    .toEqual(labels);
}

async function finishBook(app, stars, expectedText = 'this year') {
  await chooseOption(app, 'Finished');
  const sheet = app.getByRole('dialog', 'You finished Jane Eyre');
  await expect(sheet).toContainText(expectedText);
  await tapRating(sheet.getByRole('slider'), stars);
  await app.pressButton('Save');
  await expectShelf(app, 'Finished');
}

async function chooseDate(app, label, date) {
  await app.pressButton(new RegExp(`^${label}`));
  await app.getByRole('dialog', label).locator('input').fill(date);
  await app.pressButton('Done');
}

test('acceptance check 3: Start session is unavailable for a book on To read', async ({ app }) => {
  await openBook(app, 'toRead');
  await expectShelf(app, 'To read');
  await expect(app.getByRole('button', 'Start session')).toHaveCount(0);
  await app.pressButton('Start reading');
  await expect(app.getByRole('button', 'Start session')).toBeVisible();
  await chooseOption(app, 'To read');
  await expect(app.getByRole('button', 'Start session')).toHaveCount(0);
  await expect(getReadItems(app)).toHaveCount(0);
});

test('acceptance check 12: a finished reread makes two reads, and a third keeps both', async ({
  app,
}) => {
  await openBook(
    app,
    'finished',
    (builder, book) => {
      builder.addRead(book, { status: 'finished', finishedAt: '2026-02-03', rating: 7 });
      builder.records.goals.push({ year: 2026, targetBooks: 24 });
    },
    '?isDuplicate=true',
  );
  const notice = app.screen.getByRole('alert').filter({ hasText: 'Already in your library' });
  await notice.getByRole('button', { name: 'Read again' }).click();
  await app.pressButton('Start reading');
  await expectShelf(app, 'Reading');
  await finishBook(app, 4.5, /Book 2 of your 24 this year.*Last time you gave it 3\.5/);
  await expect(getReadItems(app)).toHaveText([/^Second read/, /^First read/]);

  await app.pressButton('Read again');
  await chooseOption(app, 'Audio');
  await app.getByRole('textbox', 'Hours').fill('19');
  await app.getByRole('textbox', 'Minutes').fill('10');
  await app.pressButton('Start reading');
  await expectShelf(app, 'Reading');
  await finishBook(app, 5, 'Last time you gave it 4.5');

  await app.reloadApp();
  await expect(getReadItems(app)).toHaveText([
    /^Third read.*Audio · 19 h 10 min/,
    /^Second read.*Print · 532 pages/,
    /^First read.*Feb.*Print · 532 pages/,
  ]);
  await expectRatings(app, ['5 stars', '4.5 stars', '3.5 stars']);
});

test('all ten ratings are reached by tap and by drag, and the keyboard steps through them', async ({
  app,
}) => {
  await openBook(app, 'toRead');
  const slider = getSlider(app);
  const { mouse } = app.page;
  const expectStoredStars = (stars) =>
    expect
      .poll(() => app.runSql('select rating / 2.0 from books'), { intervals: [20] })
      .toEqual([[stars]]);

  for (const stars of STAR_VALUES) {
    await tapRating(slider, stars);
    await expectStoredStars(stars);
  }

  const origin = await slider.boundingBox();
  async function movePointer(stars, steps) {
    const { x, y } = await getStarPosition(slider, stars);
    await mouse.move(origin.x + x, origin.y + y, { steps });
  }
  for (const stars of STAR_VALUES) {
    await movePointer(stars > 2.5 ? 0.5 : 5, 1);
    await mouse.down();
    await movePointer(stars, 3);
    await expect(slider).toHaveAttribute('aria-valuetext', new RegExp(`^${stars} star`));
    await mouse.up();
    await expectStoredStars(stars);
  }

  await app.pressButton('Clear rating');
  await expectStoredStars(null);
  await expect(slider).toHaveAttribute('aria-valuetext', 'Not rated');
  await slider.press('ArrowRight');
  await expectStoredStars(0.5);
  await slider.press('End');
  for (let count = 0; count < 7; count++) await app.page.keyboard.press('ArrowLeft');
  await expectStoredStars(1.5);
  await slider.press('Home');
  await expectStoredStars(null);
});

test('a finish is undone from its toast, and a resume from the menu after a reload', async ({
  app,
}) => {
  await openBook(app, 'reading', addLoggedRead);
  const storedReads = await app.runSql('select * from reads');
  await finishBook(app, 4);
  await app.getByText(/^Undo$/).click();
  await expectShelf(app, 'Reading');
  await expect(app.getByText('Page 120 of 532')).toBeVisible();
  expect(await app.runSql('select * from reads')).toEqual(storedReads);

  await chooseOption(app, 'To read');
  await expect(getReadItems(app)).toHaveText([/^Did not finish.*45 min in 1 session/]);

  await app.pressButton('Pick it up again');
  await app.pressButton(/^Resume.*page 120/);
  await expect(getReadItems(app)).toHaveText([/^First read.*Reading since/]);
  await app.reloadApp();
  await app.pressButton('More actions');
  await app.pressButton(/^Undo last change/);
  await expectShelf(app, 'To read');
});

test('a session ends the undo, guards the shelf and dates a finish logged the next day', async ({
  app,
}) => {
  async function runSession() {
    await app.pressButton('Start session');
    await startSession(app);
  }
  await openBook(app, 'toRead');
  await app.pressButton('Start reading');
  await runSession();
  await app.pressButton('Minimise');
  await app.pressButton('More actions');
  await expect(app.getByRole('button', 'Edit book')).toBeVisible();
  await expect(app.getByRole('button', /^Undo last change/)).toHaveCount(0);
  await app.pressButton(/^Did not finish/);
  await app.pressButton('Keep reading');
  await expect(app.getByRole('button', 'Open session')).toBeVisible();

  await chooseOption(app, 'To read');
  await app.pressButton('End session');
  await expect(getReadItems(app)).toHaveText([/^Did not finish.*1 session/]);
  await chooseOption(app, 'Reading');
  await app.pressButton(/^Start over/);
  await app.getByRole('dialog', 'Start over').getByText('Start reading').click();

  await runSession();
  await app.advanceTime(DAY_MS);
  await getLogSheet(app).getByRole('button', { name: 'Finished' }).click();
  await expect(app.getByRole('button', /^Finished on/)).toContainText('Yesterday');
  await app.pressButton('Save');
  await expect(getReadItems(app)).toHaveText([
    /^First read.*Finished 15 Jun 2026/,
    /^Did not finish/,
  ]);
  expect(await findInvariantViolations(app.runSql)).toEqual([]);
});

test('a past read is added, edited, reordered by its date and deleted', async ({ app }) => {
  await openBook(app, 'toRead');
  await chooseOption(app, 'Finished');
  await app.getByRole('switch', /^Read earlier/).click();
  await app.pressButton('Save');

  await app.pressButton('Add a read');
  await chooseDate(app, 'Finished on', '2022-02-03');
  await tapRating(getSlider(app), 2.5);
  await app.pressButton('Save');
  await expect(getReadItems(app)).toHaveText([/^Second read.*2022/, /^First read.*Read earlier/]);

  await app.pressButton(/^First read/);
  await app.pressButton('Edit read');
  await tapRating(getSlider(app), 5);
  await chooseOption(app, 'Ebook');
  await app.pressButton('Save');
  await app.pressButton('Back');
  await expectRatings(app, ['2.5 stars', '5 stars']);
  await expect(getSlider(app)).toHaveAttribute('aria-valuetext', '2.5 stars');

  await app.pressButton(/^First read/);
  await app.pressButton('Edit read');
  await app.getByRole('switch', /^Read earlier/).click();
  await app.pressButton('Save');
  await expect(app.getByRole('heading', 'Second read')).toBeVisible();
  expect(await app.runSql('select display_rating from books')).toEqual([[10]]);

  await app.pressButton('Delete read');
  await app.getByRole('dialog', 'Delete this read?').getByText('Delete read').click();
  await expect(getReadItems(app)).toHaveText([/^First read.*2022.*Print/]);
  await expect(getSlider(app)).toHaveAttribute('aria-valuetext', '2.5 stars');
  expect(await findInvariantViolations(app.runSql)).toEqual([]);
});

test('a book is tagged and edited, and deleted once its session has ended', async ({ app }) => {
  await openBook(app, 'reading', (builder, book) => {
    addLoggedRead(builder, book);
    builder.addNote(book, 'The red room');
    builder.addBook({ title: 'Emma', tags: ['Classics'] });
  });
  const listMediaFiles = () =>
    app.page.evaluate(() => globalThis.hushleaf.device.files.listFiles('media'));

  await app.pressButton('Edit tags');
  await app.getByRole('textbox', 'Find or add a tag').fill('gothic, clas');
  await app.getByRole('checkbox', 'Classics').click();
  await app.pressButton('Done');
  await expect(app.getByRole('button', /^Books tagged/)).toHaveText(['gothic', 'Classics']);

  await app.pressButton('More actions');
  await app.pressButton('Edit book');
  await app.getByRole('textbox', 'Title').fill('Villette');
  await app.pressButton('Change cover');
  const image = sharp({ create: { width: 60, height: 90, channels: 3, background: '#264f7c' } });
  await app.chooseFile(app.getByRole('button', 'Choose an image'), {
    name: 'cover.png',
    mimeType: 'image/png',
    buffer: await image.png().toBuffer(),
  });
  await expect(app.getByRole('button', 'Change cover').locator('img')).toBeVisible();
  await app.getByRole('textbox', 'Pages').fill('100');
  await app.pressButton('Save');
  await expect(app.getByText(/already logged page 120/)).toBeVisible();
  await app.getByRole('textbox', 'Pages').fill('600');
  await app.pressButton('Save');
  await expect(app.getByRole('heading', 'Villette')).toBeVisible();
  await expect(app.getByText('Page 120 of 600')).toBeVisible();
  expect(await listMediaFiles()).toHaveLength(1);

  const builder = createLibraryBuilder('running-');
  builder.addSession(
    { id: 'read-2', bookId: 'book-1' },
    {
      date: '2026-06-15',
      minutes: 60,
      state: 'running',
      startedAt: Date.parse('2026-06-15T12:00Z'),
      endedAt: null,
      readMs: 0,
    },
  );
  await app.seedLibrary(builder.records);
  await app.pressButton('More actions');
  await app.pressButton('Delete book');
  await expect(app.getByRole('dialog', 'Delete Villette?')).toContainText(
    '1 read, 2 sessions, 1 note and its cover image',
  );
  await app.pressButton('Delete book');
  await app.pressButton('End session');
  await expect(app.getByRole('heading', 'Library')).toBeVisible();
  expect(await app.runSql('select title from books')).toEqual([['Emma']]);
  expect(await listMediaFiles()).toEqual([]);
});
