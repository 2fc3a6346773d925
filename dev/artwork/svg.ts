export function createSvg(width: number, height: number, content: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`,
  );
}

export function drawSeries(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

export function drawGrid(
  columnCount: number,
  rowCount: number,
  drawCell: (column: number, row: number) => string,
): string {
  return drawSeries(rowCount, (row) => drawSeries(columnCount, (column) => drawCell(column, row)));
}

export function drawCircle(
  x: number,
  y: number,
  radius: number,
  color: string,
  opacity = 1,
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function drawRing(x: number, y: number, radius: number, color: string, width = 1.5): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

export function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  color: string,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${color}"/>`;
}

export function fillPath(pathData: string, color: string): string {
  return `<path d="${pathData}" fill="${color}"/>`;
}

export function strokePath(pathData: string, color: string, width = 1.5): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}

/** Moves the origin of `content` to (`x`, `y`) and rotates it clockwise by `angle` degrees. */
export function transformShape(
  content: string,
  x: number,
  y: number,
  angle = 0,
  scale = 1,
): string {
  return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})">${content}</g>`;
}

/** Draws `content` and its reflection in the y axis. */
export function drawSymmetricPair(content: string): string {
  return `${content}<g transform="scale(-1 1)">${content}</g>`;
}
