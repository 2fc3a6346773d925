import { colord } from 'colord';

export interface Palette {
  /** The background, and the dominant colour of the cover. */
  base: string;
  text: string;
  accent: string;
  secondary: string;
  light: string;
  /** `base`, slightly lighter. */
  tint: string;
  /** `base`, slightly darker. */
  shade: string;
  dark: string;
}

const CREAM = '#fdf5e4';

/** `darkText` is required where `base` is too light for cream text. */
function createPalette(
  base: string,
  accent: string,
  secondary: string,
  darkText?: string,
): Palette {
  const baseColor = colord(base);
  return {
    base,
    accent,
    secondary,
    text: darkText ?? CREAM,
    light: CREAM,
    tint: baseColor.lighten(0.08).toHex(),
    shade: baseColor.darken(0.07).toHex(),
    dark: darkText ?? colord({ ...baseColor.toHsl(), l: baseColor.toHsl().l * 0.42 }).toHex(),
  };
}

export const PALETTES: Record<string, Palette> = {
  pine: createPalette('#235f4e', '#e9c06b', '#8fc1a2'),
  moss: createPalette('#567434', '#f3d271', '#bed497'),
  emerald: createPalette('#17794f', '#f7b9ae', '#f3d477'),
  teal: createPalette('#1d7a80', '#f8b274', '#a0d8cf'),
  petrol: createPalette('#24434f', '#ef7d52', '#8dbdb8'),
  marine: createPalette('#1f4b7f', '#f3b54d', '#86b8da'),
  denim: createPalette('#3a6fa3', '#f8cf7d', '#f2a794'),
  cobalt: createPalette('#2748a8', '#ff9273', '#a8c4f5'),
  midnight: createPalette('#212c59', '#edc266', '#d9808a'),
  iris: createPalette('#5e5bb8', '#fbc98a', '#f0a3bd'),
  plum: createPalette('#56326f', '#efb864', '#cb94c4'),
  claret: createPalette('#76264a', '#edb671', '#e08e9b'),
  raspberry: createPalette('#a63d60', '#f9c787', '#f3a9b0'),
  crimson: createPalette('#921f27', '#efbb62', '#e8836b'),
  vermilion: createPalette('#c04122', '#fbc860', '#f5ae98'),
  cinnamon: createPalette('#9f5622', '#f6cd7c', '#a9c9b6'),
  cocoa: createPalette('#573b2b', '#eb9a4d', '#a3b894'),
  slate: createPalette('#566c82', '#f3c36e', '#b4cbd6'),
  coral: createPalette('#ee8a5f', '#fde0a0', '#1f5f66', '#35161c'),
  apricot: createPalette('#efb97e', '#c4472f', '#35706e', '#3b2018'),
  saffron: createPalette('#e5a430', '#b53a25', '#1f5a68', '#2a1d17'),
  primrose: createPalette('#f0d062', '#df5c3e', '#3b7d6c', '#282a3b'),
  parchment: createPalette('#e8d8b8', '#c5482f', '#4a7a6c', '#2d2620'),
  sage: createPalette('#b3cd9c', '#d65c4a', '#477a54', '#1d3628'),
  mint: createPalette('#8fd0bd', '#e9624c', '#23787a', '#12353b'),
  sky: createPalette('#92c1de', '#e35d47', '#34679c', '#152c4a'),
  lilac: createPalette('#bfa9de', '#fbe08e', '#6a4ba3', '#2c1c4d'),
  rose: createPalette('#eca9ae', '#bf3448', '#356b5c', '#44192b'),
};
