import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { clamp } from '../numbers';
import { hashText } from '../text';

extend([a11yPlugin]);

const DARK_TEXT_COLOR = '#1c1917';
const LIGHT_TEXT_COLOR = '#ffffff';
const MIN_CONTRAST = 4.5;
/** Difference between the largest and smallest RGB channel below which a colour is near grey. */
const MIN_CHROMA = 24;

const FALLBACK_COLORS = [
  '#2e6b5b',
  '#9c5f2c',
  '#35797e',
  '#9f4a64',
  '#b8502f',
  '#44719c',
  '#e0ac78',
  '#5a4031',
  '#6667b8',
  '#de8a5a',
  '#8b9aa6',
  '#d9a441',
  '#5d7a3f',
  '#57386f',
  '#d8ccb2',
  '#264f7c',
  '#e0a5ab',
  '#8c2428',
  '#e4c667',
  '#33464f',
  '#b5cba1',
  '#782e4a',
  '#8fb8d0',
] as const;

export interface CoverSwatches {
  dominant: string;
  /** Other colours of the cover, most prominent first. */
  others: string[];
}

export function getFallbackSpineColor(title: string): string {
  return FALLBACK_COLORS[hashText(title) % FALLBACK_COLORS.length] ?? FALLBACK_COLORS[0];
}

/** Returns dark or white, whichever has the higher contrast on `spineColor`. */
export function getSpineTextColor(spineColor: string): string {
  const color = colord(spineColor);
  return color.contrast(LIGHT_TEXT_COLOR) >= color.contrast(DARK_TEXT_COLOR)
    ? LIGHT_TEXT_COLOR
    : DARK_TEXT_COLOR;
}

function isSaturated(hex: string): boolean {
  const { r, g, b } = colord(hex).toRgb();
  return Math.max(r, g, b) - Math.min(r, g, b) >= MIN_CHROMA;
}

/** Picks a cover colour and adjusts it until `getSpineTextColor` has a contrast of 4.5:1 on it. */
export function pickSpineColor({ dominant, others }: CoverSwatches): string {
  const { h, s, l } = colord([dominant, ...others].find(isSaturated) ?? dominant).toHsl();
  const toHex = (lightness: number) => colord({ h, s: Math.min(s, 62), l: lightness }).toHex();
  let lightness = clamp(l, 26, 78);
  const textColor = getSpineTextColor(toHex(lightness));
  while (colord(toHex(lightness)).contrast(textColor) < MIN_CONTRAST) {
    lightness += textColor === LIGHT_TEXT_COLOR ? -1 : 1;
  }
  return toHex(lightness);
}
