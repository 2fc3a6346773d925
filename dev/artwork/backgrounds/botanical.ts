import type { Sharp } from 'sharp';

import { drawFlower, drawLeaf, drawSprig } from '../plants';
import { drawCircle, drawGrid, fillPath, strokePath, transformShape } from '../svg';
import { CANVAS_PATH, renderShapes } from './canvas';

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
  const halfBouquet =
    transformShape(fern, 10, 40, 22, 1.2) +
    transformShape(fern, 10, 190, 58, 1.05) +
    transformShape(fern, 60, 20, 78, 0.85) +
    transformShape(berries, 4, 20, 24, 0.82) +
    transformShape(laurel, 0, 170, 32, 1.05) +
    transformShape(drawLeaf('#5c8d68', '#487a5b'), 0, 226, 52, 0.62) +
    transformShape(drawFlower('#e6dcbc', '#d9a752', 5), 222, -26, 0, 0.44);
  const drawBouquet = (outerColor: string, innerColor: string) =>
    `${halfBouquet}<g transform="scale(-1 1)">${halfBouquet}</g>` +
    strokePath('M0 250V-130', '#7fa37a', 4) +
    transformShape(drawFlower(outerColor, outerColor, 10), 0, -150, 0, 1.2) +
    transformShape(drawFlower(innerColor, '#8a5a2b', 10), 0, -150, 18, 0.86);
  const pattern = drawGrid(3, 5, (column, row) => {
    const bouquet =
      column % 2 ? drawBouquet('#c9776a', '#e8ab98') : drawBouquet('#c9b98a', '#efe6c8');
    return transformShape(bouquet, 108 + column * 432, row * 840 - (column % 2) * 420, 0, 1.6);
  });
  return renderShapes(fillPath(CANVAS_PATH, '#14362e') + `<g opacity="0.72">${pattern}</g>`);
}
