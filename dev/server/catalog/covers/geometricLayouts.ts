import { getCyclicItem, pickItem } from '../../../random';
import {
  drawCircle,
  drawGrid,
  drawRing,
  drawSeries,
  fillPath,
  strokePath,
  transformShape,
} from '../../../artwork/svg';
import { createCenteredBox, createLeftBox, type Layout } from './layout';

const TILE_PATHS = [
  'M-40-40A80 80 0 0 1 40 40H-40Z',
  'M-40 0a40 40 0 0 1 80 0ZM-40 40a40 40 0 0 1 80 0Z',
  'M-40-40A80 80 0 0 1 40 40A80 80 0 0 1-40-40Z',
  'M-40-40L40 40H-40Z',
  'M-30 0a30 30 0 0 1 60 0a30 30 0 0 1-60 0Z',
];

export const GEOMETRIC_LAYOUTS: Record<string, Layout> = {
  tiles: {
    title: createLeftBox('sans', 352, 160),
    author: createLeftBox('byline', 526, 40),
    drawMotif({ accent, secondary, light, dark, tint }, random) {
      return drawGrid(5, 4, (column, row) => {
        const color = getCyclicItem([accent, tint, light, dark, secondary], column + row * 2);
        const tile = fillPath(pickItem(TILE_PATHS, random), color);
        return transformShape(
          tile,
          40 + column * 80,
          40 + row * 80,
          pickItem([0, 90, 180, 270], random),
        );
      });
    },
  },
  orbits: {
    title: createCenteredBox('capitals', 388, 128),
    author: createCenteredBox('italicByline', 526, 44),
    drawMotif({ base, accent, secondary, light }, random) {
      const startAngle = random(0, 360);
      const planets = drawSeries(4, (index) => {
        const radius = random(7, 15);
        const distance = 76 + index * 26;
        const planet =
          drawCircle(distance, 0, radius + 4, base) +
          drawCircle(distance, 0, radius, index % 2 ? light : secondary);
        return transformShape(planet, 200, 200, startAngle + index * 137);
      });
      return (
        drawSeries(4, (index) => drawRing(200, 200, 76 + index * 26, secondary)) +
        drawCircle(200, 200, 50, accent) +
        planets
      );
    },
  },
  ribbons: {
    title: createLeftBox('sans', 44, 210, 244),
    author: createLeftBox('italicByline', 268, 56, 230),
    drawMotif({ accent, secondary, light, dark }) {
      const ribbons = [light, accent, secondary, dark].map((color, index) => {
        const outerRadius = 60 + index * 21;
        const innerRadius = 110 - index * 21;
        return strokePath(
          `M${312 + index * 21} 0V340a${outerRadius} ${outerRadius} 0 0 1-${outerRadius} ${outerRadius}H156` +
            `a${innerRadius} ${innerRadius} 0 0 0-${innerRadius} ${innerRadius}V600`,
          color,
          21.5,
        );
      });
      return ribbons.join('');
    },
  },
  staircase: {
    title: createLeftBox('capitals', 42, 160),
    author: createLeftBox('italicByline', 212, 48, 260),
    drawMotif({ accent, light, dark, shade }, random) {
      const steps = drawSeries(10, (index) => {
        const corner = `M${index * 40} ${580 - index * 26}`;
        return (
          fillPath(`${corner}h40l300 300h-40Z`, index % 2 ? dark : shade) +
          fillPath(`${corner}h40l7 7h-40Z`, light)
        );
      });
      const figure =
        drawCircle(2, -62, 6.5, dark) +
        fillPath('M-3-54H7L12-20H-13Z', dark) +
        strokePath('M-4-22L-8-2M5-22L9-2', dark, 4);
      const stepIndex = pickItem([3, 4, 5], random);
      const x = stepIndex * 40 + 18;
      const y = 580 - stepIndex * 26;
      const support = fillPath(`M0 606${'v-26h40'.repeat(10)}V606Z`, shade);
      return drawCircle(x + 6, y - 52, 92, accent) + support + steps + transformShape(figure, x, y);
    },
  },
  ridgelines: {
    title: createCenteredBox('sans', 40, 160),
    author: createCenteredBox('byline', 530, 40),
    drawMotif({ base, accent, text }, random) {
      const peakX = random(130, 270);
      const phase = random(0, 6);
      const lines = drawSeries(15, (row) => {
        const points = drawSeries(83, (index) => {
          const x = index * 5 - 5;
          const peak = Math.exp(-(((x - peakX - 60 * Math.sin(row / 3.4 + phase)) / 78) ** 2));
          return `L${x} ${(362 + row * 10 - peak * (92 - row * 4.5) + 6 * Math.sin(x / 38 + row / 3)).toFixed(1)}`;
        });
        return fillPath(`M-5 520${points}V520Z`, base) + strokePath(`M-5 520${points}`, text, 2);
      });
      return drawCircle(400 - peakX, 296, 70, accent) + lines;
    },
  },
  eclipse: {
    title: createCenteredBox('serif', 390, 166),
    author: createCenteredBox('byline', 40, 42),
    drawMotif({ accent, secondary, light, dark }, random) {
      const stripes = drawSeries(17, (index) => {
        const y = index * 12 - 96;
        const halfWidth = Math.sqrt(100 ** 2 - y ** 2);
        return strokePath(`M${56 - halfWidth} ${y}h${2 * halfWidth}`, secondary, 5);
      });
      const overlap = fillPath('M0-87.6A104 104 0 0 1 0 87.6A104 104 0 0 1 0-87.6Z', dark);
      const discs =
        stripes + drawCircle(-56, 0, 104, accent) + overlap + drawCircle(0, 0, 17, light);
      return transformShape(discs, 200, 236, pickItem([-30, 0, 30, 150, 180, 210], random));
    },
  },
};
