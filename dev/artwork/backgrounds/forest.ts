import type { Sharp } from 'sharp';

import { createRandom, type Random } from '../../random';
import { drawCircle, drawSeries } from '../svg';
import {
  CANVAS_PATH,
  createColorScale,
  fillGradient,
  renderShapes,
  traceArea,
  WIDTH,
} from './canvas';

const BRANCH_COUNT = 15;

/** Traces clockwise, as `traceArea` does, so that overlapping outlines merge. */
function traceFir(x: number, y: number, height: number, random: Random): string {
  const traceSide = (direction: number) =>
    Array.from({ length: BRANCH_COUNT }, (_, index) => {
      const depth = ((index + 1) / BRANCH_COUNT) ** 1.15;
      const reach = direction * height * (0.012 + depth * 0.21) * random(0.72, 1.2);
      const branchY = y - height * (0.96 - depth + random(-0.012, 0.012));
      return [
        `${(x + reach).toFixed(1)} ${branchY.toFixed(1)}`,
        `${(x + reach * 0.42).toFixed(1)} ${(branchY - height * 0.012).toFixed(1)}`,
      ];
    }).flat();
  return `M${x} ${y - height}L${[...traceSide(1), ...traceSide(-1).reverse()].join('L')}Z`;
}

/** Returns path data for the ground below `getY` and a row of firs that stand on it. */
export function traceTreeLine(
  getY: (x: number) => number,
  treeHeight: number,
  random: Random,
): string {
  const spacing = treeHeight * 0.15;
  const trees = drawSeries(Math.ceil(WIDTH / spacing) + 1, (index) => {
    const x = (index + random(-0.45, 0.45)) * spacing;
    return traceFir(x, getY(x) + treeHeight * 0.1, treeHeight * random(0.55, 1.2), random);
  });
  return traceArea(getY) + trees;
}

export function renderForest(): Sharp {
  const random = createRandom('forest');
  const getTreeColor = createColorScale('#b9cdbb', '#7fa89b', '#427c73', '#1f5450', '#0b2b2c');
  const getMistColor = createColorScale('#e9e8d0', '#cfdfd0', '#a9c8bc', '#78a59b', '#2f615c');
  const layers = drawSeries(9, (index) => {
    const depth = index / 8;
    const y = 340 + 1400 * depth + 580 * depth ** 2;
    const treeHeight = 60 + 130 * depth + 240 * depth ** 2;
    const getY = (x: number) =>
      y + 62 * Math.sin(x / 290 + index * 2.5) + 16 * Math.sin(x / 110 + index);
    return fillGradient(traceTreeLine(getY, treeHeight, random), y - treeHeight * 0.75, y + 150, [
      getTreeColor(depth),
      getMistColor(depth),
    ]);
  });
  const getSkyColor = createColorScale('#d9e2d0', '#f8eccd');
  const sky = fillGradient(CANVAS_PATH, 0, 340, [getSkyColor(0), getSkyColor(1)]);
  return renderShapes(sky + drawCircle(560, 280, 72, '#fffaea') + layers);
}
