import type { Sharp } from 'sharp';

import { getCyclicItem } from '../../random';
import { createNoise, mixColors, parseColor, renderPixels, type Rgb } from './canvas';

const INK_COLORS = [
  '#33204d',
  '#4d2c63',
  '#6b3a72',
  '#4d2c63',
  '#a9825f',
  '#6e3558',
  '#522850',
  '#7d5286',
  '#3b2c60',
  '#55488a',
].map(parseColor);
const COMB_SPACING = 150;
const BAND_HEIGHT = 34;

export function renderMarbled(): Sharp {
  const sampleNoise = createNoise('marbled');

  /** Maps a point back through a wave and a comb stroke to the horizontal band that it came from. */
  function sampleInk(x: number, y: number): Rgb {
    const combX = x + 84 * Math.sin(y / 200) + 50 * sampleNoise(x / 600, y / 700);
    const drag = 190 * (Math.abs(Math.sin((Math.PI * combX) / COMB_SPACING)) + 0.02) ** 0.55;
    const sourceY = y - drag + 60 * Math.sin(combX / 130);
    const band =
      (sourceY + 110 * sampleNoise(combX / 520 + 5, sourceY / 480, 2)) / BAND_HEIGHT + 100;
    return mixColors(
      getCyclicItem(INK_COLORS, band),
      getCyclicItem(INK_COLORS, band + 1),
      ((band % 1) - 0.75) * 4,
    );
  }

  // Four samples a pixel remove aliasing where the comb compresses the bands.
  const sampleRow = (x: number, y: number) =>
    mixColors(sampleInk(x, y), sampleInk(x + 0.5, y), 0.5);
  return renderPixels((x, y) => mixColors(sampleRow(x, y), sampleRow(x + 0.25, y + 0.5), 0.5));
}
