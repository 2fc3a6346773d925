import type { Sharp } from 'sharp';

import { createRandom, pickItem, type Random } from '../../random';
import { drawCircle, drawSeries, fillPath, transformShape } from '../svg';
import {
  clampUnit,
  createColorScale,
  createNoise,
  fillGradient,
  HEIGHT,
  mixColors,
  parseColor,
  renderPixels,
  traceArea,
  WIDTH,
} from './canvas';
import { traceTreeLine } from './forest';

const STAR_COLORS = ['#ffffff', '#cfe0ff', '#ffe9c9'];

function drawStars(count: number, random: Random): string {
  const brightStar =
    drawSeries(8, (index) => drawCircle(0, 0, 4 + index * 2, '#dfe6ff', 0.03)) +
    fillPath('M0-18Q1-1 18 0Q1 1 0 18Q-1 1-18 0Q-1-1 0-18Z', '#fff8ea');
  return drawSeries(count, (index) => {
    const x = random(0, WIDTH);
    const y = random(0, HEIGHT);
    return index % 45
      ? drawCircle(x, y, 1 + random() ** 5 * 2, pickItem(STAR_COLORS, random), random(0.3, 1))
      : transformShape(brightStar, x, y, 0, random(0.45, 1.05));
  });
}

export function renderNightSky(): Sharp {
  const random = createRandom('night sky');
  const sampleNoise = createNoise('galaxy');
  const getSkyColor = createColorScale('#0a1033', '#141d52', '#1d2766', '#33307a');
  const getGalaxyColor = createColorScale('#23408f', '#4b4aa8', '#8f66b8', '#d99bbd', '#fbdcc8');
  const getGalaxyX = (y: number) => 1000 - y * 0.39;
  const galaxyStars = drawSeries(2600, () => {
    const y = random(0, HEIGHT);
    return drawCircle(
      getGalaxyX(y) + random(-240, 240) + random(-240, 240),
      y,
      random(0.7, 1.4),
      '#fff',
      random(0.2, 0.7),
    );
  });
  return renderPixels(
    (x, y) => {
      const distance = x - getGalaxyX(y) + 150 * sampleNoise(x / 520, y / 520, 5);
      const clouds = 0.6 + 0.3 * sampleNoise(x / 330 + 9, y / 400, 7);
      const dust =
        Math.exp(-(((distance - 30) / 85) ** 2)) *
        clampUnit(0.5 + sampleNoise(x / 230, y / 330 + 20, 6));
      const brightness = Math.exp(-((distance / 440) ** 2)) * clouds * (1 - dust * 0.62);
      return mixColors(getSkyColor(y / HEIGHT), getGalaxyColor(brightness), brightness * 1.15);
    },
    galaxyStars + drawStars(1300, random),
  );
}

export function renderAurora(): Sharp {
  const random = createRandom('aurora');
  const sampleNoise = createNoise('aurora');
  const getSkyColor = createColorScale('#0b1030', '#0b1e42', '#0a2f4a', '#14585f');
  const getLightColor = createColorScale('#8cf7be', '#35d6a4', '#2aa0b4', '#6a5cc8', '#9a48b0');
  const getRidgeY = (x: number) => 1990 + 260 * Math.abs(sampleNoise(x / 620, 4, 5));
  const landscape =
    fillGradient(traceArea(getRidgeY), 1980, 2300, [parseColor('#0c2a40'), parseColor('#1b5560')]) +
    fillPath(
      traceTreeLine((x) => 2310 - 36 * Math.cos(x / 170), 170, random),
      '#05141f',
    );
  return renderPixels(
    (x, y) => {
      let color = getSkyColor(y / HEIGHT);
      for (let index = 0; index < 3; index++) {
        const rayX = (x - WIDTH / 2) / (0.7 + y / 5000);
        const edgeY =
          590 +
          index * 570 +
          rayX * (index === 1 ? 0.16 : -0.3) +
          105 * Math.sin(rayX / 175 + index * 2.2) +
          60 * sampleNoise(rayX / 330, index * 5);
        const rays = sampleNoise(rayX / 120, y / 3000 + index * 9, 4);
        const altitude = (edgeY - y) / (400 + 170 * rays);
        const curtain = Math.exp(-Math.max(0, altitude) * 1.7) / (1 + Math.exp(-altitude * 24));
        const glow = 0.16 * Math.exp(-(((edgeY - y) / 230) ** 2));
        color = mixColors(
          color,
          getLightColor(Math.abs(altitude) * 0.85),
          curtain * (0.82 + rays * 0.3) + glow,
        );
      }
      return color;
    },
    drawStars(520, random) + landscape,
  );
}
