import sharp from 'sharp';

import { createRandom, pickItem } from '../../../random';
import { createSvg, drawRectangle } from '../../../artwork/svg';
import type { DevBook } from '../books';
import { GEOMETRIC_LAYOUTS } from './geometricLayouts';
import { COVER_HEIGHT, COVER_WIDTH } from './layout';
import { ORNAMENTAL_LAYOUTS } from './ornamentalLayouts';
import { PALETTES } from './palettes';
import { renderText } from './renderText';
import { SCENIC_LAYOUTS } from './scenicLayouts';

export const LAYOUTS = { ...ORNAMENTAL_LAYOUTS, ...SCENIC_LAYOUTS, ...GEOMETRIC_LAYOUTS };

const PIXELS_PER_UNIT = 1.25;
const SVG_DENSITY = 72;

/** Renders the JPEG cover of `book`. `coverId` selects the palette and layout unless `book` names them. */
export async function renderCover(book: DevBook): Promise<Buffer> {
  const { title, authors, coverId, paletteName, layoutName } = book;
  const random = createRandom(`cover ${coverId}`);
  const layout = LAYOUTS[layoutName ?? pickItem(Object.keys(LAYOUTS), random)];
  if (!layout) throw new Error(`Unknown layout "${layoutName}" for title "${title}"`);
  const palette = PALETTES[paletteName ?? pickItem(Object.keys(PALETTES), random)];
  if (!palette) throw new Error(`Unknown palette "${paletteName}" for title "${title}"`);
  const artwork =
    drawRectangle(0, 0, COVER_WIDTH, COVER_HEIGHT, palette.base) +
    layout.drawMotif(palette, random);
  const overlays = await Promise.all([
    renderText(title, layout.title, palette.text, PIXELS_PER_UNIT),
    renderText(authors.join(' & '), layout.author, palette.text, PIXELS_PER_UNIT),
  ]);
  return sharp(createSvg(COVER_WIDTH, COVER_HEIGHT, artwork), {
    density: SVG_DENSITY * PIXELS_PER_UNIT,
  })
    .composite(overlays)
    .jpeg({ quality: 86, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
