import type { Point } from '../../shared/geometry';

/** Parses `"1,2 3,4"`, the syntax of the SVG `points` attribute. */
export function parseTuples(source: string): number[][] {
  return source.split(' ').map((tuple) => tuple.split(',').map(Number));
}

/** Parses `"x,y x,y"`. A repeated point makes a corner in a smooth curve. */
export function parsePoints(source: string): Point[] {
  return parseTuples(source).map(([x, y]) => [x, y]);
}

/** Reflects `halfOutline`, whose first and last points are on the x axis. */
export function mirrorOutline(halfOutline: string): Point[] {
  const points = parsePoints(halfOutline);
  const reflection = points.slice(1, -1).map(([x, y]): Point => [x, -y]);
  return [...points, ...reflection.reverse()];
}

/** Returns `count` evenly spaced numbers from `start` to `end` inclusive. */
export function createRange(count: number, start = 0, end = 1): number[] {
  return Array.from(
    { length: count },
    (_, index) => start + ((end - start) * index) / (count - 1)
  );
}

export function createEllipse(
  [x, y]: Point,
  radiusX: number,
  radiusY = radiusX
): Point[] {
  return createRange(13, 0, 2 * Math.PI)
    .slice(1)
    .map((angle) => [
      x + Math.cos(angle) * radiusX,
      y + Math.sin(angle) * radiusY,
    ]);
}

export interface Bounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function getBounds(points: Point[]): Bounds {
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  const left = Math.min(...xValues);
  const top = Math.min(...yValues);
  return {
    left,
    top,
    width: Math.max(...xValues) - left,
    height: Math.max(...yValues) - top,
  };
}
