import sharp from 'sharp';
import { HOUR_MS } from '@/domain/localDate';
import { createLibraryBuilder } from '../../dev/sample/libraryBuilder';
import { expect, test } from './support/fixtures';
import { subscribeFromPaywall } from './support/proSteps';
import {
  circlePhrase,
  dragPointer,
  getCanvas,
  highlightPhrase,
  locateWords,
  readPage,
  scanSamplePage,
} from './support/quoteScanSteps';
import { countDeletedTemporaryFiles } from './support/temporaryFiles';

const PHRASES = ['we insignificant people', 'no great name', 'unvisited tombs.'];

async function launchScanner(app, prepareDevice = async () => undefined) {
  const builder = createLibraryBuilder();
  const path = `/books/${builder.addBook({ title: 'Middlemarch' }).id}/scan`;
  await app.launchApp({ records: builder.records });
  await prepareDevice();
  await app.openLink(path);
  return path;
}

const listQuotes = (app) => app.runSql('SELECT text, page FROM quotes ORDER BY created_at');
const getCards = (app) => app.screen.getByRole('button', { name: /(Page \d+|No page) Edit$/ });
const expectMarked = (app, texts, pageText = 'Page 838') =>
  expect(getCards(app)).toHaveText(texts.map((text) => `${text}${pageText}Edit`));

async function markQuotes(app, phrases) {
  for (const phrase of phrases) {
    await highlightPhrase(app, phrase);
    await app.pressButton('Mark another');
  }
}

async function choosePhoto(app, buffer) {
  await app.chooseFile(app.getByRole('button', 'Choose a photo'), {
    name: 'wall.png',
    mimeType: 'image/png',
    buffer,
  });
}

test('highlights, circles, taps and undoes, then saves corrected quotes', async ({ app }) => {
  const highlighted = 'the growing good of the world is partly dependent on unhistoric acts';
  await launchScanner(app);
  await expect(app.getByText('2 free scanned quotes left today')).toBeVisible();
  await scanSamplePage(app);
  await highlightPhrase(app, `${highlighted.replace('dependent', 'de- pendent')};`);
  await expectMarked(app, [highlighted]);

  await app.getByRole('radio', 'Circle').click();
  await circlePhrase(app, 'a hidden life,');
  await expectMarked(app, [`${highlighted} … a hidden life`]);
  await app.pressButton('Undo');
  await expectMarked(app, [highlighted]);

  await app.pressButton('Mark another');
  const points = await locateWords(app, 'Her finely-touched spirit had still its fine issues,');
  await app.page.mouse.click(points[0].x, points[0].y);
  await expect(app.getByText('Starts at “Her” – now tap the last word.')).toBeVisible();
  await app.page.mouse.click(points.at(-1).x, points.at(-1).y);
  await expectMarked(app, ['Her finely-touched spirit had still its fine issues', highlighted]);

  await getCards(app).first().click();
  await app.getByRole('textbox', 'Quote').fill('Her finely-touched spirit');
  await app.getByRole('textbox', 'Page (optional)').fill('0');
  await app.pressButton('Done');
  await expect(app.getByText(/^Enter a page number from 1/)).toBeVisible();
  await app.getByRole('textbox', 'Page (optional)').fill('837');
  await app.pressButton('Done');
  await app.pressButton('Close');
  await app.pressButton('Keep editing');
  await app.getByRole('button', 'Save 2 quotes').dblclick();
  await expect(getCanvas(app)).toHaveCount(0);
  expect(await listQuotes(app)).toEqual([
    [highlighted, 838],
    ['Her finely-touched spirit', 837],
  ]);
  // The captured, upright, cropped and downscaled photos.
  await expect.poll(() => countDeletedTemporaryFiles(app)).toBe(4);

  await app.reloadApp();
  await app.openLink('/notes');
  await app.getByText(highlighted).click();
  await expect(app.screen.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 1200);
});

test('acceptance check 7: a third scanned quote prompts for Pro and is not saved', async ({
  app,
}) => {
  const path = await launchScanner(app);
  await scanSamplePage(app);
  await markQuotes(app, PHRASES.slice(0, 2));
  await app.pressButton('Save 2 quotes');
  await expect(getCanvas(app)).toHaveCount(0);
  await expect(app.page).not.toHaveURL(/scan$/);

  await app.openLink(path);
  await expect(app.getByText('No free scanned quotes left today')).toBeVisible();
  await scanSamplePage(app);
  await highlightPhrase(app, PHRASES[2]);
  await app.pressButton('Save quote');
  await expect(app.getByRole('dialog', 'You’ve used today’s free scans')).toBeVisible();
  expect(await listQuotes(app)).toHaveLength(2);

  await app.pressButton('Get unlimited scans');
  await subscribeFromPaywall(app);
  await expectMarked(app, [PHRASES[2]]);
  await expect(app.getByText(/free scanned quotes? left/)).toHaveCount(0);
  await app.pressButton('Save quote');
  await expect.poll(() => listQuotes(app)).toEqual(PHRASES.map((text) => [text, 838]));
});

test('offers a choice when more are marked than remain, and resets at midnight', async ({
  app,
}) => {
  await launchScanner(app);
  await scanSamplePage(app);
  await markQuotes(app, PHRASES.slice(0, 2));
  await app.pressButton('Choose from text');
  await app.getByRole('button', 'unvisited').press('Enter');
  await app.getByRole('button', 'tombs.').press('Enter');
  await app.pressButton('Save 3 quotes');
  await app.getByRole('checkbox', PHRASES[2]).click();
  await expect(app.getByRole('checkbox', PHRASES[0])).not.toBeChecked();
  await app.pressButton('Save 2 quotes');
  await expectMarked(app, [PHRASES[0]]);
  await expect(app.getByText('No free scanned quotes left today')).toBeVisible();
  expect(await listQuotes(app)).toEqual(PHRASES.slice(1).map((text) => [text, 838]));

  await app.advanceTime(12 * HOUR_MS);
  await expect(app.getByText('2 free scanned quotes left today')).toBeVisible();
  await app.pressButton('Save quote');
  await expect.poll(() => listQuotes(app)).toHaveLength(3);
});

test('marks the right words after cropping, rotating, zooming and moving', async ({ app }) => {
  await launchScanner(app);
  await app.pressButton('Take photo');
  const handle = app.getByRole('slider', 'Bottom edge');
  await handle.hover();
  const { x, y } = await handle.boundingBox();
  await dragPointer(app, [
    { x: x + 22, y: y + 22 },
    { x: x + 22, y: y - 140 },
  ]);
  await expect(handle).not.toHaveAttribute('aria-valuenow', '100');
  await app.pressButton('Rotate');
  await readPage(app);
  await expect(locateWords(app, 'unvisited')).rejects.toThrow('is not on the photo');
  await highlightPhrase(app, 'may pre- sent a far sadder sacrifice');
  await expectMarked(app, ['may present a far sadder sacrifice'], 'No page');
  await app.pressButton('Undo');

  const measureImage = () => getCanvas(app).locator('img').boundingBox();
  const fitted = await measureImage();
  await app.pressButton('Zoom in');
  await expect.poll(async () => (await measureImage()).width / fitted.width).toBeCloseTo(1.5);
  const zoomed = await measureImage();
  const center = { x: fitted.x + fitted.width / 2, y: fitted.y + fitted.height / 2 };
  await app.getByRole('switch', 'Move the photo').click();
  await dragPointer(app, [center, { x: center.x, y: center.y + 60 }]);
  await expect.poll(async () => (await measureImage()).y - zoomed.y).toBeCloseTo(60, 0);
  await app.getByRole('radio', 'Highlight').click();
  await highlightPhrase(app, 'whose story we know.');
  await expectMarked(app, ['whose story we know.'], 'No page');

  const session = await app.page.context().newCDPSession(app.page);
  for (let distance = 20; distance <= 100; distance += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((sign, id) => ({ id, x: center.x + sign * distance, y: center.y })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(async () => (await measureImage()).width).toBeGreaterThan(zoomed.width * 1.2);
  await expectMarked(app, ['whose story we know.'], 'No page');
});

test('a denied camera, a photo without text and a failure each have a way forward', async ({
  app,
}) => {
  const setPermissions = (changes) =>
    app.page.evaluate(
      (state) => globalThis.hushleaf.device.permissions.state.setState(state),
      changes,
    );
  await launchScanner(app, () => setPermissions({ camera: false }));
  await expect(app.getByText('The camera is off for Hushleaf')).toBeVisible();
  await expect(app.getByRole('button', 'Open settings')).toBeVisible();
  await choosePhoto(app, Buffer.from('not an image'));
  await expect(app.getByText(/^This photo can’t be opened/)).toBeVisible();
  const image = sharp({ create: { width: 400, height: 300, channels: 3, background: 'teal' } });
  await choosePhoto(app, await image.png().toBuffer());
  await app.pressButton('Read the page');
  await expect(app.getByText('No text found')).toBeVisible();

  await setPermissions({ camera: true });
  await app.selectPanelOption('Text recognition', 'failure');
  await app.pressButton('Retake');
  await app.pressButton('Take photo');
  await app.pressButton('Read the page');
  await expect(app.getByText(/^The page couldn’t be read/)).toBeVisible();
  await app.pressButton('Type it instead');
  await expect(app.getByRole('textbox', 'Quote')).toBeVisible();
  // The captured, upright and cropped photos of both attempts.
  await expect.poll(() => countDeletedTemporaryFiles(app)).toBe(6);
});
