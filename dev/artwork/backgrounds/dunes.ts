import type { Sharp } from 'sharp';

import { createRandom, getCyclicItem } from '../../random';
import { drawCircle, drawSeries, strokePath, transformShape } from '../svg';
import {
  CANVAS_PATH,
  createColorScale,
  fillGradient,
  HEIGHT,
  parseColor,
  renderShapes,
} from './canvas';

const DUNE_COUNT = 11;

export function renderDunes(): Sharp {
  const random = createRandom('dunes');
  const getCrestColor = createColorScale('#f8d2ae', '#f9c68c', '#f4ac63');
  const getSlopeColor = createColorScale('#eab09a', '#e0906a', '#c96a42');
  const getShadowColor = createColorScale('#d9a39f', '#b06a68', '#7f3c42');
  const getValleyColor = createColorScale('#e0a69a', '#c67c68', '#9c4c40');
  const dunes = drawSeries(DUNE_COUNT, (index) => {
    const depth = index / (DUNE_COUNT - 1);
    const x = getCyclicItem([820, 250, 690, 130, 860, 390], index) + random(-40, 40);
    const y = 300 + 1050 * depth + 680 * depth ** 2;
    const bend = random(70, 130);
    const leftSlope = 'M-1600 330C-700 300-500 230-290 110C-170 42-70-4 0 0';
    const rightSlope = `C90 6 220 110 420 180S900 300 1600 330V${HEIGHT}`;
    const ridge = `H-520V640C-300 420 ${bend * 2} 330 ${bend} 210C${bend / 2} 150-64 130-36 76C-18 42 30 16 0 0Z`;
    const ripples = drawSeries(16, (rippleIndex) =>
      transformShape(
        strokePath(leftSlope, '#fff2d81c', 2),
        30 + rippleIndex * 9,
        14 + rippleIndex * 22,
        -rippleIndex * 0.5,
      ),
    );
    const dune =
      fillGradient(`${leftSlope}${rightSlope}H-1600Z`, 0, 400, [
        getCrestColor(depth),
        getSlopeColor(depth),
      ]) +
      ripples +
      fillGradient(`M0 0${rightSlope}${ridge}`, 0, 420, [
        getShadowColor(depth),
        getValleyColor(depth),
      ]);
    return transformShape(dune, x, y, 0, 0.62 + depth * 0.8);
  });
  const sky = fillGradient(CANVAS_PATH, 0, 440, ['#e6b9b8', '#f7d2b8', '#fde8c4'].map(parseColor));
  return renderShapes(sky + drawCircle(520, 320, 84, '#fff6df') + dunes);
}
