import { curveCatmullRom, curveCatmullRomClosed, line } from 'd3-shape';

export type Point = [x: number, y: number];

export function interpolateNumber(
  from: number,
  to: number,
  ratio: number
): number {
  return from + (to - from) * ratio;
}

export function interpolatePoint(from: Point, to: Point, ratio: number): Point {
  return [
    interpolateNumber(from[0], to[0], ratio),
    interpolateNumber(from[1], to[1], ratio),
  ];
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

/** `angleDegrees` runs clockwise from the positive x axis, as in SVG. */
export function offsetPoint(
  [x, y]: Point,
  angleDegrees: number,
  distance: number
): Point {
  const angle = (angleDegrees * Math.PI) / 180;
  return [x + Math.cos(angle) * distance, y + Math.sin(angle) * distance];
}

/** Returns SVG path data for a smooth open curve through `points`. */
export function createCurvePath(points: Point[]): string {
  return line().curve(curveCatmullRom)(points) ?? '';
}

/** Returns SVG path data for a smooth closed outline through `points`. */
export function createOutlinePath(points: Point[]): string {
  return line().curve(curveCatmullRomClosed)(points) ?? '';
}
