import type { Sharp } from 'sharp';

import { drawFlower, drawLeaf, drawSprig } from '../plants';
import { getCyclicItem } from '../../random';
import {
  drawCircle,
  drawGrid,
  drawSymmetricPair,
  fillPath,
  strokePath,
  transformShape,
} from '../svg';
import { CANVAS_PATH, renderShapes } from './canvas';

function drawHalfDropPattern(motifs: string[]): string {
  return drawGrid(3, 5, (column, row) =>
    transformShape(
      getCyclicItem(motifs, column),
      108 + column * 432,
      row * 840 - (column % 2) * 420,
      0,
      1.6,
    ),
  );
}

export function renderBotanical(): Sharp {
  const fern = drawSprig('#22503f', [drawLeaf('#22503f')], 18, 0.42);
  const laurel = drawSprig(
    '#7fa37a',
    [drawLeaf('#5c8d68', '#487a5b'), drawLeaf('#86aa7c', '#6a966e')],
    8,
    0.66,
  );
  const berries = drawSprig(
    '#a08a4c',
    [strokePath('M0 0V-60', '#a08a4c', 5) + drawCircle(0, -72, 22, '#d9a752')],
    7,
    0.5,
  );
  const halfFoliage =
    transformShape(fern, 10, 40, 22, 1.2) +
    transformShape(fern, 10, 190, 58, 1.05) +
    transformShape(fern, 60, 20, 78, 0.85);
  const halfBouquet =
    transformShape(berries, 4, 20, 24, 0.82) +
    transformShape(laurel, 0, 170, 32, 1.05) +
    transformShape(drawLeaf('#5c8d68', '#487a5b'), 0, 226, 52, 0.62) +
    transformShape(drawFlower('#e6dcbc', '#d9a752', 5), 186, -34, 0, 0.44);
  const drawBouquet = (outerColor: string, innerColor: string) =>
    drawSymmetricPair(halfBouquet) +
    strokePath('M0 250V-130', '#7fa37a', 4) +
    transformShape(drawFlower(outerColor, outerColor, 10), 0, -150, 0, 1.2) +
    transformShape(drawFlower(innerColor, '#8a5a2b', 10), 0, -150, 18, 0.86);
  const pattern =
    drawHalfDropPattern([drawSymmetricPair(halfFoliage)]) +
    drawHalfDropPattern([drawBouquet('#dcc48e', '#fff0cc'), drawBouquet('#e07f72', '#fbb4a0')]);
  return renderShapes(`${fillPath(CANVAS_PATH, '#14362e')}<g opacity="0.72">${pattern}</g>`);
}
