import {
  interpolatePoint,
  offsetPoint,
  type Point,
} from '../../shared/geometry';

const TANGENT_STEP = 0.001;

/** Returns `count` evenly spaced ratios from 0 to 1 inclusive. */
export function createRatios(count: number): number[] {
  return Array.from({ length: count }, (_, index) =>
    count === 1 ? 0.5 : index / (count - 1)
  );
}

/** Evaluates a Bezier curve of any degree with De Casteljau's algorithm. */
function evaluateBezier(curve: Point[], ratio: number): Point {
  if (curve.length === 1) return curve[0];
  const reducedCurve = curve
    .slice(1)
    .map((point, index) => interpolatePoint(curve[index], point, ratio));
  return evaluateBezier(reducedCurve, ratio);
}

export function getAngle(from: Point, to: Point): number {
  return (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
}

export function getCurveAngle(curve: Point[], ratio: number): number {
  return getAngle(
    evaluateBezier(curve, ratio - TANGENT_STEP),
    evaluateBezier(curve, ratio + TANGENT_STEP)
  );
}

/** A positive `offset` is below a curve that runs from left to right. */
export function getCurvePoint(
  curve: Point[],
  ratio: number,
  offset = 0
): Point {
  const normalAngle = getCurveAngle(curve, ratio) + 90;
  return offsetPoint(evaluateBezier(curve, ratio), normalAngle, offset);
}

export function translatePoints(points: Point[], origin: Point): Point[] {
  return points.map(([x, y]) => [origin[0] + x, origin[1] + y]);
}
