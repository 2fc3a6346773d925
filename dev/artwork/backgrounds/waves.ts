import type { Sharp } from 'sharp';

import { drawSeries, strokePath } from '../svg';
import {
  createColorScale,
  createNoise,
  fillGradient,
  renderShapes,
  traceArea,
  traceCurve,
} from './canvas';

const WAVE_COUNT = 19;

export function renderWaves(): Sharp {
  const sampleNoise = createNoise('waves');
  const getFoamColor = createColorScale('#f0faf3', '#d6f1ec', '#a5d6e0');
  const getCrestColor = createColorScale('#b2e0d8', '#5fbcc2', '#2f92b2', '#1f6a9c');
  const getTroughColor = createColorScale('#6db9c0', '#27809f', '#134f80', '#0b2c58');
  return renderShapes(
    drawSeries(WAVE_COUNT, (index) => {
      const depth = index / (WAVE_COUNT - 1);
      const y = -70 + 1560 * depth + 760 * depth ** 2;
      const scale = 0.65 + depth * 0.8;
      const getPhase = (x: number) =>
        x / (92 * scale) + index * 2.7 + 2 * sampleNoise(x / 900, index);
      const getY = (x: number) =>
        y + 40 * scale * Math.sin(getPhase(x) + 0.42 * Math.cos(getPhase(x) - 0.6));
      const getContourY = (x: number, offset: number) =>
        getY(x) + offset * scale * (1 - 0.5 * Math.sin(getPhase(x) + 0.7));
      const contours = drawSeries(5, (lineIndex) =>
        strokePath(
          traceCurve((x) => getContourY(x, 24 + lineIndex * 19)),
          '#e6fbf72b',
          2.4,
        ),
      );
      return (
        fillGradient(traceArea(getY), y - 40 * scale, y + 50 * scale, [
          getFoamColor(depth),
          getCrestColor(depth),
        ]) +
        fillGradient(
          traceArea((x) => getContourY(x, 6)),
          y - 40 * scale,
          y + 170 * scale,
          [getCrestColor(depth), getTroughColor(depth)],
        ) +
        contours
      );
    }),
  );
}
