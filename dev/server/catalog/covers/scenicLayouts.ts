import { getCyclicItem, pickItem } from '../../../random';
import {
  drawCircle,
  drawGrid,
  drawRectangle,
  drawRing,
  drawSeries,
  fillPath,
  strokePath,
  transformShape,
} from '../../../artwork/svg';
import { createCenteredBox, createLeftBox, type Layout } from './layout';

const CRESCENT_PATH = 'M8-24A25 25 0 1 0 22 13A21 21 0 0 1 8-24Z';
const STAR_PATH = 'M0-8Q1-1 8 0Q1 1 0 8Q-1 1-8 0Q-1-1 0-8Z';
const SWALLOW_PATH =
  'M0-30Q6-24 6-15C26-22 48-6 60 18C42 4 24 0 7 5Q5 14 4 19Q12 34 14 52Q7 36 0 29' +
  'Q-7 36-14 52Q-12 34-4 19Q-5 14-7 5C-24 0-42 4-60 18C-48-6-26-22-6-15Q-6-24 0-30Z';

export const SCENIC_LAYOUTS: Record<string, Layout> = {
  sunset: {
    title: createCenteredBox('serif', 44, 176),
    author: createCenteredBox('byline', 230, 40),
    drawMotif({ accent, light, shade, tint }, random) {
      const reflection = drawSeries(9, (index) => {
        const length = 176 - index * 18 + random(-14, 14);
        return strokePath(
          `M${200 - length / 2 + random(-12, 12)} ${464 + index * 14}h${length}`,
          index % 3 === 2 ? light : accent,
          6 - index * 0.4,
        );
      });
      return (
        drawCircle(200, 450, 152, tint, 0.5) +
        drawCircle(200, 450, 126, tint) +
        drawCircle(200, 450, 100, accent) +
        drawRectangle(0, 450, 400, 150, shade) +
        reflection
      );
    },
  },
  hills: {
    title: createCenteredBox('serifCapitals', 96, 170),
    author: createCenteredBox('italicByline', 38, 44),
    drawMotif({ accent, secondary, tint, shade, dark }, random) {
      const hills = [tint, secondary, shade].map((color, index) => {
        const y = 410 + index * 48;
        const slope = (index % 2 ? -1 : 1) * random(50, 90);
        return fillPath(
          `M0 ${y}C130 ${y - slope} 250 ${y + slope} 400 ${y - slope / 3}V600H0Z`,
          color,
        );
      });
      const tree = fillPath('M0-130C16-100 26-40 3-16V20H-3V-16C-26-40-16-100 0-130Z', dark);
      const treeX = pickItem([48, 270], random);
      return (
        drawCircle(350 - treeX * 0.85, 366, 62, accent) +
        hills.join('') +
        fillPath('M0 566Q200 530 400 566V600H0Z', dark) +
        [0.9, 1.25, 0.7]
          .map((scale, index) => transformShape(tree, treeX + index * 40, 556, 0, scale))
          .join('')
      );
    },
  },
  sailboat: {
    title: createCenteredBox('italic', 40, 170),
    author: createCenteredBox('byline', 220, 40),
    drawMotif({ accent, secondary, light, shade, dark }, random) {
      const boat =
        fillPath('M-56-22H60L40 8H-40Z', dark) +
        fillPath('M4-150Q56-90 56-30H4Z', light) +
        fillPath('M-3-124V-30H-54Z', accent);
      const waves = drawGrid(6, 8, (column, row) => {
        const x = column * 80 + (row % 2) * 40;
        const y = 490 + row * 21;
        return (
          drawCircle(x, y, 41, shade) +
          drawSeries(3, (index) => drawRing(x, y, 40 - index * 10, index ? secondary : light, 2))
        );
      });
      return transformShape(boat, random(110, 290), 458, random(-7, 7)) + waves;
    },
  },
  town: {
    title: createLeftBox('serif', 92, 170),
    author: createLeftBox('byline', 40, 40),
    drawMotif({ accent, secondary, light, shade, tint, dark }, random) {
      const houses = drawSeries(6, (index) => {
        const x = index * 68 - 4;
        const y = random(400, 480);
        const roof = pickItem(
          ['l34-42l34 42', 'h11v-15h12v-15h22v15h12v15h11', 'h8a26 30 0 0 1 52 0h8'],
          random,
        );
        const windows = drawGrid(3, 6, (column, row) =>
          drawRectangle(
            x + 11 + column * 17.5,
            y + 14 + row * 34,
            11,
            19,
            pickItem([accent, light, tint, tint], random),
          ),
        );
        return (
          fillPath(
            `M${x} 600V${y}${roof}V600Z`,
            getCyclicItem([dark, shade, dark, secondary], index),
          ) + windows
        );
      });
      const moonIndex = pickItem([1, 4, 5], random);
      const sky = drawSeries(7, (index) =>
        transformShape(
          index === moonIndex ? fillPath(CRESCENT_PATH, light) : fillPath(STAR_PATH, accent),
          34 + index * 55,
          random(298, 336),
          0,
          random(0.8, 1.1),
        ),
      );
      return sky + houses;
    },
  },
  swallows: {
    title: createCenteredBox('italic', 350, 156),
    author: createCenteredBox('byline', 520, 42),
    drawMotif({ accent, light, dark, tint }, random) {
      const drawSwallow = (x: number, y: number, scale: number, color: string) =>
        transformShape(
          fillPath(SWALLOW_PATH, color),
          x + random(-10, 10),
          y + random(-10, 10),
          random(25, 70),
          scale,
        );
      return (
        drawCircle(200, 184, 118, accent) +
        strokePath('M-10 120H96M30 144H130M290 250H410M256 274H360', tint, 14) +
        drawSwallow(186, 196, 1.3, dark) +
        drawSwallow(312, 92, 0.75, light) +
        drawSwallow(70, 274, 0.6, light) +
        drawSwallow(128, 58, 0.42, dark)
      );
    },
  },
  archway: {
    title: createCenteredBox('serif', 40, 160),
    author: createCenteredBox('italicByline', 208, 44),
    drawMotif({ accent, secondary, light, tint, shade, dark }, random) {
      const arches = [shade, tint, secondary, accent, dark].map((color, index) => {
        const radius = 148 - index * 19;
        return fillPath(
          `M${200 - radius} 600V432a${radius} ${radius} 0 0 1 ${radius * 2} 0V600Z`,
          color,
        );
      });
      const stars = drawSeries(5, (index) =>
        transformShape(
          fillPath(STAR_PATH, light),
          150 + index * 25,
          462 + (index % 2) * 36 + random(-14, 14),
          0,
          random(0.4, 0.85),
        ),
      );
      const steps = drawSeries(4, (index) =>
        drawRectangle(170 - index * 14, 546 + index * 14, 60 + index * 28, 11, light),
      );
      return (
        arches.join('') +
        transformShape(fillPath(CRESCENT_PATH, light), 202, 410, 0, 0.9) +
        stars +
        steps
      );
    },
  },
};
