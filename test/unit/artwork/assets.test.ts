import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';

const ASSETS_DIRECTORY = path.join(__dirname, '../../../assets');

const openBrandImage = (name) => sharp(path.join(ASSETS_DIRECTORY, 'brand', `${name}.png`));

test.each([
  ['icon', 1024, false],
  ['adaptive-icon', 1024, true],
  ['adaptive-icon-background', 1024, false],
  ['monochrome-icon', 1024, true],
  ['notification-icon', 96, true],
  ['splash-icon', 1024, true],
  ['favicon', 48, true],
])('%s.png is %i pixels square with hasAlpha %s', async (name, size, hasAlpha) => {
  expect(await openBrandImage(name).metadata()).toMatchObject({
    width: size,
    height: size,
    hasAlpha,
  });
});

test.each(['adaptive-icon', 'monochrome-icon'])(
  '%s.png stays inside the Android safe zone',
  async (name) => {
    const alpha = await openBrandImage(name).resize(108).extractChannel('alpha').raw().toBuffer();
    const distances = [...alpha].map((value, index) =>
      value > 16 ? Math.hypot((index % 108) - 53.5, Math.floor(index / 108) - 53.5) : 0,
    );
    expect(Math.max(...distances)).toBeGreaterThan(20);
    expect(Math.max(...distances)).toBeLessThan(33);
  },
);

test.each(
  readdirSync(path.join(ASSETS_DIRECTORY, 'backgrounds')).filter((name) => name.endsWith('.webp')),
)('%s is 1080 × 2340 and under 150 KB', async (fileName) => {
  const bytes = readFileSync(path.join(ASSETS_DIRECTORY, 'backgrounds', fileName));
  expect(await sharp(bytes).metadata()).toMatchObject({
    format: 'webp',
    width: 1080,
    height: 2340,
  });
  expect(bytes.length).toBeLessThan(150_000);
});
