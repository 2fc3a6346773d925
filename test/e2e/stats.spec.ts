import sharp from 'sharp';
import { DAY_MS } from '@/domain/localDate';
import { createLibraryBuilder } from '../../dev/sample/libraryBuilder';
import { expect, test } from './support/fixtures';
import { subscribeFromPaywall } from './support/proSteps';

const SPINE_COLORS = { Emma: '#8a2b3a', Walden: '#2f6b4f', Dracula: '#274b7a', Ulysses: '#b5651d' };

/** Emma and Walden were finished in 2026 and Dracula in 2025. Ulysses has a streak up to yesterday. */
function buildLibrary() {
  const { addBook, addRead, addSession, records } = createLibraryBuilder();
  const addColoredBook = (title, fields) =>
    addBook({ title, spineColor: SPINE_COLORS[title], ...fields });
  for (const { title, finishedAt, rating, ...fields } of [
    { title: 'Emma', finishedAt: '2026-01-20', rating: 9, pageCount: 400, tags: ['classics'] },
    { title: 'Walden', finishedAt: '2026-05-10', rating: 7, pageCount: 120, tags: ['essays'] },
    { title: 'Dracula', finishedAt: '2025-10-31', rating: 6, pageCount: 350, tags: ['classics'] },
  ]) {
    addRead(addColoredBook(title, { shelf: 'finished', ...fields }), {
      status: 'finished',
      finishedAt,
      rating,
    });
  }
  const read = addRead(addColoredBook('Ulysses', { shelf: 'reading' }), { status: 'active' });
  addSession(read, { date: '2026-06-13', minutes: 30, endPosition: 20 });
  addSession(read, { date: '2026-06-14', minutes: 60, endPosition: 60 });
  return records;
}

const expectChartValue = (app, name, value) =>
  expect(app.getByRole('slider', name)).toHaveAttribute('aria-valuetext', value);

async function chooseYear(app, year) {
  await app.pressButton(/^Year: /);
  await app.getByRole('radio', year).click();
}

test('acceptance check 6: a book added as read earlier leaves this year’s total unchanged', async ({
  app,
}) => {
  await app.launchApp({ records: buildLibrary(), path: '/stats' });
  await expect(app.getByRole('button', '2 books finished in 2026')).toBeVisible();

  async function addFinishedBook(title, isReadEarlier) {
    await app.openLink('/add/manual');
    await app.getByRole('textbox', 'Title').fill(title);
    await app.getByRole('textbox', 'Pages').fill('100');
    await app.getByRole('radio', 'Finished').click();
    if (isReadEarlier) await app.getByRole('switch', /^Read earlier/).click();
    await app.pressButton('Add to Finished');
    await expect(
      app.getByRole('group', 'Finished').getByRole('button', { name: title }),
    ).toBeVisible();
    await app.screen.getByLabel('Stats', { exact: true }).click();
  }

  await addFinishedBook('Cranford', true);
  await expect(app.getByRole('button', '2 books finished in 2026')).toBeVisible();
  await expect(app.getByRole('group', 'Pages: 580')).toBeVisible();

  await addFinishedBook('Villette', false);
  await expect(app.getByRole('button', '3 books finished in 2026')).toBeVisible();
  await expect(app.getByRole('group', 'Pages: 680')).toBeVisible();
});

test('charts show the tapped value, and tags and the total list their books', async ({ app }) => {
  await app.launchApp({ records: buildLibrary(), path: '/stats' });
  await expect(app.getByRole('group', 'Time: 1.5 h')).toBeVisible();
  await expect(app.getByRole('group', 'Average rating: 4.0')).toBeVisible();
  await expectChartValue(app, 'Books by rating', '3.5 stars: 1 book');
  await expectChartValue(app, 'Pages by month', 'January 2026: 400 pages');
  await app.getByRole('slider', 'Pages by month').click({ position: { x: 138, y: 110 } });
  await expect(app.getByRole('slider', 'Pages by month')).toContainText('60 pages');
  await app.getByRole('radio', 'Time').click();
  await expectChartValue(app, 'Time by month', 'June 2026: 1 h 30 min');
  await app.getByRole('slider', 'Reading by day').press('ArrowLeft');
  await expectChartValue(app, 'Reading by day', /14 June: 40 pages · 1 h$/);

  const bookRows = app.getByRole('button', /Emma|Walden|Dracula/);
  await app.pressButton('2 books finished in 2026');
  await expect(bookRows).toHaveText([/Walden/, /Emma/]);
  await app.pressButton('Back');
  await expect(app.getByRole('button', 'classics: 1 book')).toBeVisible();
  await app.getByRole('radio', 'All time').click();
  await app.pressButton('classics: 2 books');
  await expect(bookRows).toHaveText([/Emma/, /Dracula/]);
});

test('the goal is set per year in Stats or Settings, and the screen follows the date', async ({
  app,
}) => {
  await app.launchApp({ records: buildLibrary(), path: '/stats' });
  await app.pressButton('Yearly goal Set a goal');
  await app.getByRole('textbox', 'Books to finish').fill('0');
  await app.pressButton('Save goal');
  await expect(app.getByText('Enter a whole number of books from 1 to 9,999.')).toBeVisible();
  await app.pressButton('One a month');
  await app.pressButton('Save goal');
  await expect(app.getByText('3 books behind schedule')).toBeVisible();

  await app.openLink('/settings');
  await app.pressButton('Yearly goal 12 books');
  await app.getByRole('textbox', 'Books to finish').fill('3');
  await app.pressButton('Save goal');
  await expect(app.getByRole('button', 'Yearly goal 3 books')).toBeVisible();
  await app.openLink('/stats');
  await expect(app.getByText('1 book ahead of schedule')).toBeVisible();
  await chooseYear(app, '2025');
  await expect(app.getByRole('button', '1 book finished in 2025')).toBeVisible();
  await chooseYear(app, '2026');
  await expect(app.getByRole('button', '2 of 3 books finished in 2026')).toBeVisible();

  await expect(app.getByText('2-day streak')).toBeVisible();
  await app.advanceTime(200 * DAY_MS);
  await expect(app.getByRole('button', '0 books finished in 2027')).toBeVisible();
  await expect(app.getByText('No streak')).toBeVisible();
  await expect(app.getByText('Longest: 2 days')).toBeVisible();
});

test('in January, reads that span New Year are split by date and last year is offered', async ({
  app,
}) => {
  const { addBook, addRead, addProgress, addSession, records } = createLibraryBuilder();
  const emma = addBook({
    title: 'Emma',
    shelf: 'finished',
    pageCount: 400,
    audioMinutes: 900,
    tags: ['classics'],
  });
  addRead(emma, { status: 'finished', finishedAt: '2026-03-01', rating: 4 });
  const reread = addRead(emma, {
    status: 'finished',
    finishedAt: '2027-01-02',
    rating: 9,
    startPosition: 50,
  });
  addSession(reread, { date: '2026-12-30', minutes: 40, endPosition: 200 });
  addSession(reread, {
    date: '2027-01-01',
    startedOn: '2026-12-31',
    minutes: 30,
    endPosition: 280,
  });
  const audioRead = addRead(emma, {
    status: 'finished',
    finishedAt: '2027-01-04',
    rating: 6,
    format: 'audio',
  });
  addProgress(audioRead, '2027-01-03', 45);
  const abandonedRead = addRead(addBook({ title: 'Ulysses', pageCount: 700 }), {
    status: 'abandoned',
    abandonedAt: '2027-01-05',
  });
  addSession(abandonedRead, { date: '2027-01-04', minutes: 15, endPosition: 25 });
  addSession(abandonedRead, { date: '2027-01-05', minutes: 59 / 60 });
  await app.launchApp({ records, now: Date.parse('2027-01-05T18:00Z'), path: '/stats' });

  await expect(app.getByRole('button', '2 books finished in 2027')).toBeVisible();
  // 80 logged + 120 unlogged + 25 abandoned pages; 30 + 45 + 15 minutes and 59 seconds.
  for (const name of ['Pages: 225', 'Time: 1.5 h', 'Average rating: 3.8'])
    await expect(app.getByRole('group', name)).toBeVisible();
  for (const text of ['2-day streak', 'Read today to keep it', 'Longest: 3 days'])
    await expect(app.getByText(text)).toBeVisible();
  await expect(app.getByRole('button', 'classics: 2 books')).toBeVisible();
  await app.getByRole('slider', 'Reading by day').press('ArrowRight');
  await expectChartValue(app, 'Reading by day', /5 January: <1 min$/);

  await app.pressButton(/^Your 2026 in books/);
  await expect(app.getByRole('img', /My 2026 in books: 1 book · 550 pages$/)).toBeVisible();
});

test('trends are locked for free readers and open after subscribing', async ({ app }) => {
  await app.launchApp({ records: buildLibrary(), path: '/stats/trends' });
  await expect(app.getByText('Trends come with Pro')).toBeVisible();
  await expect(app.screen.getByRole('slider')).toHaveCount(0);

  await app.openLink('/stats');
  await app.pressButton(/^Unlock trends with Pro See how/);
  await subscribeFromPaywall(app);
  await app.pressButton(/^Trends/);
  const pagesCard = app.getByRole('group', 'Pages');
  await app.pressButton('Previous period');
  await expectChartValue(app, 'Pages by week', '8 Jun – 14 Jun: 60 pages');
  await app.getByRole('radio', 'Months').click();
  await expect(pagesCard).toContainText(/Down 50%.*60 pages.*120 pages by this point last month/);
  await app.getByRole('radio', 'Years').click();
  await expectChartValue(app, 'Finished by year', '2026: 2 books');
});

test('both share images are 1080 pixels wide and show the spines of that year’s books', async ({
  app,
}) => {
  await app.launchApp({ records: buildLibrary(), path: '/stats/share/2024' });
  await expect(app.getByText('Nothing to share for 2024')).toBeVisible();
  await expect(app.getByRole('button', 'Share image')).toBeDisabled();
  await chooseYear(app, '2026');

  for (const [layout, label] of Object.entries({ shelf: 'Shelf', stack: 'Book stack' })) {
    const isDark = layout === 'stack';
    await app.getByRole('radio', label).click();
    await app.getByRole('radio', isDark ? 'Dark' : 'Light').click();
    await expect(
      app.getByRole('img', `${label} image. My 2026 in books: 2 books · 580 pages`),
    ).toBeVisible();
    const download = await app.downloadFile('Share image');
    expect(download.suggestedFilename()).toBe(`hushleaf-2026-${layout}.png`);

    const image = sharp(await download.path());
    expect(await image.metadata()).toMatchObject({ format: 'png', width: 1080, height: 1440 });
    const pixels = await image.removeAlpha().raw().toBuffer();
    const pixelCounts = new Map();
    for (let offset = 0; offset < pixels.length; offset += 3) {
      const color = pixels.readUIntBE(offset, 3);
      pixelCounts.set(color, (pixelCounts.get(color) ?? 0) + 1);
    }
    const shownTitles = Object.keys(SPINE_COLORS).filter(
      (title) => pixelCounts.get(parseInt(SPINE_COLORS[title].slice(1), 16)) > 5_000,
    );
    expect(shownTitles).toEqual(['Emma', 'Walden']);
    expect(pixels[0] < 128).toBe(isDark);
  }
});
