import { clamp } from '../numbers';
import type { Box, Point, Size } from './geometry';

export type CropEdge = keyof Box;

export interface Framing {
  /** A multiple of 90, clockwise. */
  rotationDegrees: number;
  /** In fractions of the rotated image. */
  crop: Box;
}

export const CROP_EDGES = ['left', 'top', 'right', 'bottom'] as const;
export const FULL_FRAMING: Framing = {
  rotationDegrees: 0,
  crop: { left: 0, top: 0, right: 1, bottom: 1 },
};
const MIN_CROP_FRACTION = 0.12;

export function rotateFraming({ rotationDegrees, crop }: Framing): Framing {
  return {
    rotationDegrees: (rotationDegrees + 90) % 360,
    crop: { left: 1 - crop.bottom, top: crop.left, right: 1 - crop.top, bottom: crop.right },
  };
}

export function getRotatedSize({ width, height }: Size, rotationDegrees: number): Size {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the edges within `tolerance` of `point`: one for a side, two for a corner. */
export function findCropEdges(crop: Box, point: Point, tolerance: Point): CropEdge[] {
  const horizontalEdge = point.x < (crop.left + crop.right) / 2 ? 'left' : 'right';
  const verticalEdge = point.y < (crop.top + crop.bottom) / 2 ? 'top' : 'bottom';
  const edges: CropEdge[] = [];
  if (Math.abs(point.x - crop[horizontalEdge]) < tolerance.x) edges.push(horizontalEdge);
  if (Math.abs(point.y - crop[verticalEdge]) < tolerance.y) edges.push(verticalEdge);
  return edges;
}

/** Moves `edges` by an offset, or the whole frame if there are none. The frame stays in the image. */
export function moveCropEdges(crop: Box, edges: CropEdge[], { x, y }: Point): Box {
  const { left, top, right, bottom } = crop;
  if (edges.length === 0) {
    const offsetX = clamp(x, -left, 1 - right);
    const offsetY = clamp(y, -top, 1 - bottom);
    return {
      left: left + offsetX,
      top: top + offsetY,
      right: right + offsetX,
      bottom: bottom + offsetY,
    };
  }
  const moved = {
    left: clamp(left + x, 0, right - MIN_CROP_FRACTION),
    top: clamp(top + y, 0, bottom - MIN_CROP_FRACTION),
    right: clamp(right + x, left + MIN_CROP_FRACTION, 1),
    bottom: clamp(bottom + y, top + MIN_CROP_FRACTION, 1),
  };
  return edges.reduce((box, edge) => ({ ...box, [edge]: moved[edge] }), crop);
}

/** Returns the crop in whole pixels, which never exceed the rotated image. */
export function toPixelCrop(image: Size, { rotationDegrees, crop }: Framing) {
  const { width, height } = getRotatedSize(image, rotationDegrees);
  const originX = Math.round(crop.left * width);
  const originY = Math.round(crop.top * height);
  return {
    originX,
    originY,
    width: Math.round(crop.right * width) - originX,
    height: Math.round(crop.bottom * height) - originY,
  };
}
