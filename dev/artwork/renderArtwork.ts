import path from 'node:path';

import { BRAND_IMAGES, renderBrandImage } from './brand';

const ASSETS_DIRECTORY = path.join(__dirname, '../../assets');

async function renderArtwork(): Promise<void> {
  for (const [name, image] of Object.entries(BRAND_IMAGES)) {
    await renderBrandImage(image).toFile(path.join(ASSETS_DIRECTORY, 'brand', `${name}.png`));
  }
}

void renderArtwork();
