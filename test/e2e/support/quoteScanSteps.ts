import { expect } from '@playwright/test';

export const getCanvas = (app) => app.getByRole('img', 'Photo of the page');

export async function readPage(app) {
  await app.pressButton('Read the page');
  await expect
    .poll(async () => (await getCanvas(app).locator('img').boundingBox()).width)
    .toBeGreaterThan(100);
}

export async function scanSamplePage(app) {
  await app.pressButton('Take photo');
  await readPage(app);
}

/** Returns the page coordinates of the center of each word of `phrase`, as printed on the photo. */
export async function locateWords(app, phrase) {
  // Waits until no closing sheet covers the photo.
  await getCanvas(app).hover();
  const image = await getCanvas(app).locator('img').boundingBox();
  const words = await getCanvas(app)
    .locator('img')
    .evaluate(({ src }) => globalThis.hushleaf.device.textRecognition.pagesByUri.get(src).words);
  const texts = phrase.split(' ');
  const firstIndex = words.findIndex((_word, index) =>
    texts.every((text, offset) => words[index + offset]?.text === text),
  );
  if (firstIndex < 0) throw new Error(`Phrase "${phrase}" is not on the photo`);
  return words.slice(firstIndex, firstIndex + texts.length).map((word) => ({
    x: image.x + (word.x + word.width / 2) * image.width,
    y: image.y + (word.y + word.height / 2) * image.height,
  }));
}

export async function dragPointer({ page: { mouse } }, [start, ...points]) {
  await mouse.move(start.x, start.y);
  await mouse.down();
  for (const { x, y } of points) await mouse.move(x, y, { steps: 4 });
  await mouse.up();
}

export async function highlightPhrase(app, phrase) {
  const points = await locateWords(app, phrase);
  await dragPointer(app, [points[0], points.at(-1)]);
}

/** Draws an unclosed loop around a phrase that lies on one line. */
export async function circlePhrase(app, phrase) {
  const points = await locateWords(app, phrase);
  const [first, last] = [points[0], points.at(-1)];
  await dragPointer(app, [
    { x: first.x - 10, y: first.y },
    { x: first.x, y: first.y - 9 },
    { x: last.x, y: last.y - 9 },
    { x: last.x + 10, y: last.y },
    { x: last.x, y: last.y + 9 },
    { x: first.x - 6, y: first.y + 9 },
  ]);
}
