import { type Box, getCenter, getSize, type Point, rotatePoint } from './geometry';
import { containsCjk, isMostlyRightToLeft } from './scripts';

export interface TextBox extends Box {
  text: string;
}

/** Near 45 degrees, a bounding box does not determine the size of the rotated box inside it. */
const MIN_DETERMINANT = 0.3;

function getMeanDirection(pairs: [from: Box, to: Box][]): number {
  const sum: Point = { x: 0, y: 0 };
  for (const [from, to] of pairs) {
    sum.x += getCenter(to).x - getCenter(from).x;
    sum.y += getCenter(to).y - getCenter(from).y;
  }
  return Math.atan2(sum.y, sum.x);
}

/** Returns the clockwise rotation of the text in radians. Vertical writing is a quarter turn. */
export function estimateTextAngle(lines: TextBox[][]): number {
  const endPairs = lines
    .filter((line) => line.length > 1)
    .map((line): [Box, Box] =>
      isMostlyRightToLeft(line) ? [line.at(-1)!, line[0]!] : [line[0]!, line.at(-1)!],
    );
  if (endPairs.length > 0) return getMeanDirection(endPairs);

  // A line without spaces is one box. Equally long lines are stacked at a right angle to the text.
  const boxes = lines.flat().filter(({ text }) => text.length > 1 && containsCjk(text));
  const tallCount = boxes.map(getSize).filter(({ width, height }) => height > width).length;
  const baseAngle = tallCount > boxes.length / 2 ? Math.PI / 2 : 0;
  const getOffset = (box: Box) => rotatePoint(getCenter(box), -baseAngle).y;
  const maxLength = Math.max(...boxes.map(({ text }) => text.length));
  const fullLines = boxes
    .filter(({ text }) => text.length === maxLength)
    .sort((first, second) => getOffset(first) - getOffset(second));
  if (fullLines.length < 3) return baseAngle;
  const angles = fullLines
    .slice(1)
    .map((line, index) => getMeanDirection([[fullLines[index]!, line]]) - Math.PI / 2 - baseAngle)
    .map((angle) => Math.asin(Math.sin(angle)))
    .filter((angle) => Math.abs(angle) < Math.PI / 8)
    .sort((first, second) => first - second);
  return baseAngle + (angles[Math.floor(angles.length / 2)] ?? 0);
}

/** Converts the bounding box of text that is rotated by `angle` to its box in text coordinates. */
export function deskewBox(box: TextBox, angle: number): TextBox {
  const { x, y } = rotatePoint(getCenter(box), -angle);
  const { width, height } = getSize(box);
  const cosine = Math.abs(Math.cos(angle));
  const sine = Math.abs(Math.sin(angle));
  const determinant = cosine ** 2 - sine ** 2;
  let length = (width * cosine - height * sine) / determinant;
  let thickness = (height * cosine - width * sine) / determinant;
  if (Math.abs(determinant) < MIN_DETERMINANT || length <= 0 || thickness <= 0) {
    const aspectRatio = box.text.length * (containsCjk(box.text) ? 1 : 0.5);
    thickness = (width + height) / (cosine + sine) / (aspectRatio + 1);
    length = thickness * aspectRatio;
  }
  return {
    text: box.text,
    left: x - length / 2,
    right: x + length / 2,
    top: y - thickness / 2,
    bottom: y + thickness / 2,
  };
}
