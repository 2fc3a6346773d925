export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getCenter(box: Box): Point {
  return { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 };
}

export function getSize(box: Box): Size {
  return { width: box.right - box.left, height: box.bottom - box.top };
}

export function getBoundingBox(boxes: Box[]): Box {
  return {
    left: Math.min(...boxes.map((box) => box.left)),
    top: Math.min(...boxes.map((box) => box.top)),
    right: Math.max(...boxes.map((box) => box.right)),
    bottom: Math.max(...boxes.map((box) => box.bottom)),
  };
}

/** Rotates around the origin by `angle` radians, clockwise on a screen. */
export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function getDistanceToBox({ x, y }: Point, box: Box): number {
  return Math.hypot(
    Math.max(box.left - x, 0, x - box.right),
    Math.max(box.top - y, 0, y - box.bottom),
  );
}

/** Uses the non-zero winding rule, so a loop that is drawn twice still encloses its interior. */
export function isInsidePolygon({ x, y }: Point, polygon: Point[]): boolean {
  let windingNumber = 0;
  polygon.forEach((from, index) => {
    const to = polygon[(index + 1) % polygon.length]!;
    const side = (to.x - from.x) * (y - from.y) - (x - from.x) * (to.y - from.y);
    if (from.y <= y && to.y > y && side > 0) windingNumber++;
    if (from.y > y && to.y <= y && side < 0) windingNumber--;
  });
  return windingNumber !== 0;
}
