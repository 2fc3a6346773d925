import { drawFlower, drawLeaf, drawSprig } from '../../../artwork/plants';
import { getCyclicItem, pickItem } from '../../../random';
import {
  drawCircle,
  drawGrid,
  drawRectangle,
  drawSeries,
  drawSymmetricPair,
  fillPath,
  strokePath,
  transformShape,
} from '../../../artwork/svg';
import { createCenteredBox, createLeftBox, type Layout } from './layout';

export const ORNAMENTAL_LAYOUTS: Record<string, Layout> = {
  clothbound: {
    title: createCenteredBox('serif', 202, 140, 260),
    author: createCenteredBox('byline', 358, 38, 240),
    drawMotif({ base, accent, secondary }, random) {
      const sprig = drawSprig(accent, [drawLeaf(accent)], pickItem([4, 6], random), 0.95);
      const flower = drawFlower(secondary, base, pickItem([5, 6, 8], random));
      const pattern = drawGrid(9, 11, (column, row) =>
        (column + row) % 2
          ? transformShape(flower, column * 50, row * 60, 0, 0.2)
          : transformShape(sprig, column * 50 - 3, row * 60 + 34, 0, 0.26),
      );
      return (
        pattern +
        drawRectangle(40, 170, 320, 260, base) +
        strokePath('M47 177H353V423H47Z', accent, 3) +
        strokePath('M54 184H346V416H54Z', accent, 1)
      );
    },
  },
  sprig: {
    title: createCenteredBox('serif', 52, 150, 304),
    author: createCenteredBox('byline', 516, 40, 300),
    drawMotif({ accent, secondary, light, shade }, random) {
      const leaves = [drawLeaf(secondary, light), drawLeaf(accent), drawLeaf(secondary)];
      return (
        strokePath('M18 18H382V582H18Z', accent, 2.5) +
        strokePath('M25 25H375V575H25Z', accent, 0.8) +
        drawCircle(200, 358, 122, shade) +
        transformShape(
          drawSprig(light, leaves, pickItem([7, 8, 10], random)),
          184,
          496,
          random(-2, 5),
          1.06,
        )
      );
    },
  },
  wreath: {
    title: createCenteredBox('italic', 190, 144, 204),
    author: createCenteredBox('byline', 506, 44),
    drawMotif({ accent, secondary, light }) {
      const leafPair =
        transformShape(drawLeaf(secondary), 0, 154, -118, 0.42) +
        transformShape(drawLeaf(accent), 0, 154, -60, 0.3) +
        drawCircle(-6, 174, 3, light);
      const branch =
        strokePath('M0 154A154 154 0 0 1-65-140', secondary, 2) +
        drawSeries(12, (index) => transformShape(leafPair, 0, 0, 10 + index * 13.2));
      return (
        transformShape(drawSymmetricPair(branch), 200, 262) +
        transformShape(drawFlower(light, accent, 8), 200, 418, 0, 0.52) +
        drawCircle(200, 104, 5, light)
      );
    },
  },
  meadow: {
    title: createCenteredBox('italic', 92, 180),
    author: createCenteredBox('byline', 38, 40),
    drawMotif({ accent, secondary, light, dark, shade }, random) {
      const foliage = drawSeries(7, (index) =>
        transformShape(
          drawSprig(shade, [drawLeaf(shade)], 12, 0.5),
          index * 62,
          620,
          random(-14, 8),
          random(0.95, 1.25),
        ),
      );
      const heads = Array.from({ length: 9 }, (_, index) => ({
        x: 16 + index * 46,
        y: getCyclicItem([440, 356, 516], index) + random(-20, 20),
      }));
      const stems = heads.map(
        ({ x, y }, index) =>
          strokePath(`M${x} ${y}V600`, dark, 2.5) +
          transformShape(drawLeaf(dark), x, y + 100, index % 2 ? 40 : -40, 0.44),
      );
      const flowers = heads.map(({ x, y }, index) => {
        const flower = drawFlower(
          getCyclicItem([accent, light, secondary, light], index),
          index % 2 ? accent : dark,
          pickItem([5, 8, 12], random),
        );
        return transformShape(flower, x, y, random(0, 60), random(0.62, 0.9));
      });
      return foliage + stems.join('') + flowers.join('');
    },
  },
  fronds: {
    title: createLeftBox('serif', 340, 166),
    author: createLeftBox('italicByline', 520, 46),
    drawMotif({ accent, secondary, light, dark, shade, tint }, random) {
      const drawFrond = (color: string, leaf: string, x: number, angle: number, scale: number) =>
        transformShape(drawSprig(color, [leaf], 10, 0.68), x, -24, angle + random(-7, 7), scale);
      const drawFruit = (x: number, y: number) =>
        drawCircle(x, y, random(24, 31), accent) + drawCircle(x + 8, y + 12, 2.2, dark);
      return (
        drawSeries(4, (index) => drawFrond(shade, drawLeaf(shade), 30 + index * 120, 176, 1.25)) +
        drawFrond(dark, drawLeaf(dark, tint), 210, 176, 1.05) +
        drawFrond(secondary, drawLeaf(secondary), 20, 152, 1.1) +
        drawFrond(secondary, drawLeaf(secondary, light), 380, 186, 1.28) +
        drawFruit(140, random(150, 200)) +
        drawFruit(268, random(70, 110)) +
        drawFruit(250, random(215, 250))
      );
    },
  },
  sunburst: {
    title: createCenteredBox('serifCapitals', 72, 170, 290),
    author: createCenteredBox('byline', 502, 44, 270),
    drawMotif({ base, accent, secondary }, random) {
      const rayCount = pickItem([17, 21, 25], random);
      const rays = drawSeries(rayCount, (index) => {
        const ray =
          index % 2
            ? fillPath('M0-40L-4-112L0-124L4-112Z', secondary)
            : fillPath('M0-30L-7-134L0-152L7-134Z', accent);
        const angle = -84 + (168 * index) / (rayCount - 1);
        return transformShape(ray, 200, 462, angle, 1.22 - Math.abs(angle) / 370);
      });
      return (
        strokePath('M44 18H356V44H382V556H356V582H44V556H18V44H44Z', accent, 2.5) +
        strokePath('M30 30H370V570H30Z', accent, 1) +
        rays +
        fillPath('M144 462a56 56 0 0 1 112 0Z', base) +
        fillPath('M154 462a46 46 0 0 1 92 0Z', accent) +
        strokePath('M52 470H348M110 479H290', accent, 2)
      );
    },
  },
};
