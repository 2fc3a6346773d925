import type { Random } from '../../../random';
import type { Palette } from './palettes';
import type { TextBox } from './renderText';

export const COVER_WIDTH = 400;
export const COVER_HEIGHT = 600;

export interface Layout {
  title: TextBox;
  author: TextBox;
  /** Returns SVG content that leaves both text boxes, and most of the cover, in `palette.base`. */
  drawMotif(palette: Palette, random: Random): string;
}

export function createCenteredBox(
  style: TextBox['style'],
  top: number,
  height: number,
  width = 328,
): TextBox {
  return { style, left: (COVER_WIDTH - width) / 2, top, width, height, align: 'center' };
}

export function createLeftBox(
  style: TextBox['style'],
  top: number,
  height: number,
  width = 328,
): TextBox {
  return { style, left: 36, top, width, height, align: 'left' };
}
