import type { Point } from '../shared/geometry';
import { strokePath } from '../shared/paths';

export type Bounds = [x: number, y: number, width: number, height: number];

function formatPoint([x, y]: Point): string {
  return `${x.toFixed(2)},${y.toFixed(2)}`;
}

/** Uses a zero-length stroke, so that `mapPathPoints` can move the circle. */
export function drawCircle(
  center: Point,
  radius: number,
  color: string,
  opacity = 1
): string {
  return strokePath(
    createPolylinePath([center, center]),
    color,
    radius * 2,
    opacity
  );
}

export function drawRectangle(
  [x, y, width, height]: Bounds,
  cornerRadius: number,
  color: string,
  opacity = 1
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function createRectanglePath([x, y, width, height]: Bounds): string {
  return `M${x},${y}h${width}v${height}h${-width}Z`;
}

export function createEllipsePath(
  [x, y]: Point,
  radiusX: number,
  radiusY = radiusX
): string {
  const arc = `A${radiusX},${radiusY} 0 1 0`;
  return `M${x - radiusX},${y}${arc} ${x + radiusX},${y}${arc} ${x - radiusX},${y}Z`;
}

export function createPolylinePath(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function createArcPath(
  start: Point,
  control: Point,
  end: Point
): string {
  return `M${formatPoint(start)}Q${formatPoint(control)} ${formatPoint(end)}`;
}

/** Calls `createItem` with `count` evenly spaced ratios from 0 to 1 inclusive. */
export function createSeries<Item>(
  count: number,
  createItem: (ratio: number, index: number) => Item
): Item[] {
  return Array.from({ length: count }, (_, index) =>
    createItem(index / Math.max(count - 1, 1), index)
  );
}

export function drawSeries(
  count: number,
  drawItem: (ratio: number, index: number) => string
): string {
  return createSeries(count, drawItem).join('');
}

export function positionDrawing(
  content: string,
  [x, y]: Point,
  scale = 1,
  rotationDegrees = 0
): string {
  return `<g transform="translate(${x} ${y}) rotate(${rotationDegrees}) scale(${scale})">${content}</g>`;
}

/** Paths in `content` must use only the absolute M, L, Q, C and Z commands. */
export function mapPathPoints(
  content: string,
  mapPoint: (point: Point) => Point
): string {
  return content.replace(/ d="[^"]+"/g, (attribute) =>
    attribute.replace(/(-?[\d.]+),(-?[\d.]+)/g, (_, x: string, y: string) =>
      mapPoint([Number(x), Number(y)]).join(',')
    )
  );
}
