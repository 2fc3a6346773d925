import { colord } from 'colord';
import sharp, { type Sharp } from 'sharp';
import { createNoise2D } from 'simplex-noise';

import { createRandom, getCyclicItem } from '../../random';
import { createSvg } from '../svg';

export const WIDTH = 1080;
export const HEIGHT = 2340;

export type Rgb = [red: number, green: number, blue: number];

export function clampUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}

export function parseColor(color: string): Rgb {
  const { r, g, b } = colord(color).toRgb();
  return [r, g, b];
}

function formatColor([r, g, b]: Rgb): string {
  return colord({ r, g, b }).toHex();
}

export function mixColors(start: Rgb, end: Rgb, ratio: number): Rgb {
  const weight = clampUnit(ratio);
  const mixChannel = (index: 0 | 1 | 2) => start[index] + (end[index] - start[index]) * weight;
  return [mixChannel(0), mixChannel(1), mixChannel(2)];
}

/** Creates a function that maps [0, 1] onto the evenly spaced `colors`. */
export function createColorScale(...colors: string[]): (position: number) => Rgb {
  const stops = colors.map(parseColor);
  return (position) => {
    const index = clampUnit(position) * (stops.length - 1);
    return mixColors(getCyclicItem(stops, index), getCyclicItem(stops, index + 1), index % 1);
  };
}

/** Creates fractal simplex noise with values in (-1, 1). */
export function createNoise(seed: string): (x: number, y: number, octaveCount?: number) => number {
  const sampleOctave = createNoise2D(createRandom(seed));
  return (x, y, octaveCount = 1) => {
    let sum = 0;
    for (let frequency = 1; frequency < 1 << octaveCount; frequency *= 2) {
      sum += sampleOctave((x + 7) * frequency, (y + 3) * frequency) / frequency;
    }
    return sum / 2;
  };
}

/** Fills `pathData` with a vertical gradient through `colors`, from `top` to `bottom`. */
export function fillGradient(pathData: string, top: number, bottom: number, colors: Rgb[]): string {
  const id = `gradient-${[top, bottom, ...colors.flat()].map(Math.round).join('-')}`;
  const stops = colors.map(
    (color, index) =>
      `<stop offset="${index / (colors.length - 1)}" stop-color="${formatColor(color)}"/>`,
  );
  return `
    <linearGradient id="${id}" gradientUnits="userSpaceOnUse" x2="0" y1="${top}" y2="${bottom}">${stops.join('')}</linearGradient>
    <path d="${pathData}" fill="url(#${id})"/>`;
}

export const CANVAS_PATH = `M0 0H${WIDTH}V${HEIGHT}H0Z`;

/** Returns path data that follows `getY` from beyond the left edge to beyond the right edge. */
export function traceCurve(getY: (x: number) => number): string {
  const points = Array.from({ length: WIDTH / 6 + 3 }, (_, index) => index * 6 - 6).map(
    (x) => `${x} ${getY(x).toFixed(1)}`,
  );
  return `M${points.join('L')}`;
}

/** Returns path data for the area below `getY`. */
export function traceArea(getY: (x: number) => number): string {
  return `${traceCurve(getY)}V${HEIGHT}H-6Z`;
}

export function renderShapes(content: string): Sharp {
  return sharp(createSvg(WIDTH, HEIGHT, content));
}

/** Computes every pixel with `getColor`, then draws the SVG content `overlay` on top. */
export function renderPixels(getColor: (x: number, y: number) => Rgb, overlay = ''): Sharp {
  const pixels = new Uint8ClampedArray(WIDTH * HEIGHT * 3);
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) pixels.set(getColor(x, y), (y * WIDTH + x) * 3);
  }
  return sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } }).composite([
    { input: createSvg(WIDTH, HEIGHT, overlay) },
  ]);
}
