import { clamp } from '../numbers';
import type { Point, Size } from './geometry';

export const MAX_ZOOM = 5;

/** Maps an image to a view: `viewPoint = imagePoint * scale + (x, y)`. */
export interface ViewTransform extends Point {
  scale: number;
  /** The scale relative to the one at which the whole image fits. */
  zoom: number;
}

/** A request to show `imagePoint` at `viewPoint`. */
export interface Focus {
  zoom: number;
  imagePoint: Point;
  viewPoint: Point;
}

export const FITTED_FOCUS: Focus = {
  zoom: 1,
  imagePoint: { x: 0, y: 0 },
  viewPoint: { x: 0, y: 0 },
};

/** Centers content that is smaller than the view, and otherwise keeps the view covered. */
function clampOffset(offset: number, freeSpace: number): number {
  return freeSpace > 0 ? freeSpace / 2 : clamp(offset, freeSpace, 0);
}

export function getViewTransform(image: Size, view: Size, focus: Focus): ViewTransform {
  const { imagePoint, viewPoint } = focus;
  const zoom = clamp(focus.zoom, 1, MAX_ZOOM);
  const scale = Math.min(view.width / image.width, view.height / image.height) * zoom;
  return {
    zoom,
    scale,
    x: clampOffset(viewPoint.x - imagePoint.x * scale, view.width - image.width * scale),
    y: clampOffset(viewPoint.y - imagePoint.y * scale, view.height - image.height * scale),
  };
}

export function toImagePoint(viewPoint: Point, { x, y, scale }: ViewTransform): Point {
  return { x: (viewPoint.x - x) / scale, y: (viewPoint.y - y) / scale };
}
