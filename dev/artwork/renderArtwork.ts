// Usage: tsx dev/artwork/renderArtwork.ts [NAME...]
// Renders the named images, or all of them, into assets/.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Sharp } from 'sharp';

import { renderBotanical } from './backgrounds/botanical';
import { renderDunes } from './backgrounds/dunes';
import { renderForest } from './backgrounds/forest';
import { renderMarbled } from './backgrounds/marbled';
import { renderAurora, renderNightSky } from './backgrounds/skies';
import { renderWalnut } from './backgrounds/walnut';
import { renderWaves } from './backgrounds/waves';
import { BRAND_IMAGES, renderBrandImage } from './brand';

const ASSETS_DIRECTORY = path.join(__dirname, '../../assets');
const MAX_BACKGROUND_BYTES = 150_000;

const BACKGROUNDS = {
  forest: renderForest,
  'night-sky': renderNightSky,
  dunes: renderDunes,
  waves: renderWaves,
  botanical: renderBotanical,
  walnut: renderWalnut,
  aurora: renderAurora,
  marbled: renderMarbled,
};

/** Encodes `image` as WebP at the highest quality that stays under `MAX_BACKGROUND_BYTES`. */
async function encodeBackground(name: string, image: Sharp): Promise<Buffer> {
  for (let quality = 95; quality >= 50; quality -= 5) {
    const bytes = await image
      .clone()
      .removeAlpha()
      .webp({ quality, effort: 6, smartSubsample: true })
      .toBuffer();
    if (bytes.length < MAX_BACKGROUND_BYTES) return bytes;
  }
  throw new Error(`Background "${name}" exceeds ${MAX_BACKGROUND_BYTES} bytes at quality 50`);
}

async function renderArtwork(names: string[]): Promise<void> {
  const unknownName = names.find((name) => !(name in BRAND_IMAGES || name in BACKGROUNDS));
  if (unknownName) throw new Error(`Unknown image name "${unknownName}"`);
  const isSelected = ([name]: [string, unknown]) => names.length === 0 || names.includes(name);
  for (const [name, image] of Object.entries(BRAND_IMAGES).filter(isSelected)) {
    await renderBrandImage(image).toFile(path.join(ASSETS_DIRECTORY, 'brand', `${name}.png`));
  }
  for (const [name, renderBackground] of Object.entries(BACKGROUNDS).filter(isSelected)) {
    const bytes = await encodeBackground(name, renderBackground());
    await writeFile(path.join(ASSETS_DIRECTORY, 'backgrounds', `${name}.webp`), bytes);
  }
}

void renderArtwork(process.argv.slice(2));
