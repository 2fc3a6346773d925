import { getCyclicItem } from '../random';
import { drawCircle, drawSeries, fillPath, strokePath, transformShape } from './svg';

/** Draws a leaf that points up from the origin, 100 units long, with one colour for each half. */
export function drawLeaf(leftColor: string, rightColor = leftColor): string {
  return (
    fillPath('M0 0C-30-22-26-66 0-100C26-66 30-22 0 0Z', leftColor) +
    fillPath('M0 0Q4-50 0-100C26-66 30-22 0 0Z', rightColor)
  );
}

/** Draws a curved stem that points up from the origin, about 260 units long, bearing `leaves` in turn. */
export function drawSprig(
  stemColor: string,
  leaves: string[],
  leafCount = 8,
  leafScale = 0.8,
): string {
  const sideLeaves = drawSeries(leafCount, (index) => {
    const position = 0.16 + (0.78 * index) / leafCount;
    const angle = position * 17 + (index % 2 ? 1 : -1) * (64 - position * 22);
    const scale = leafScale * (1.1 - position * 0.45);
    return transformShape(
      getCyclicItem(leaves, index),
      30 * position ** 2,
      -200 * position,
      angle,
      scale,
    );
  });
  const topLeaf = transformShape(getCyclicItem(leaves, leafCount), 29, -197, 17, leafScale * 0.72);
  return strokePath('M0 0Q0-100 30-200', stemColor, 2.6) + sideLeaves + topLeaf;
}

/** Draws a flower head of radius 50 around the origin. */
export function drawFlower(petalColor: string, centerColor: string, petalCount: number): string {
  const petal = `<ellipse cy="-28" rx="${90 / petalCount - 1}" ry="22" fill="${petalColor}"/>`;
  const petals = drawSeries(petalCount, (index) =>
    transformShape(petal, 0, 0, (360 * index) / petalCount),
  );
  return petals + drawCircle(0, 0, 12, centerColor);
}
