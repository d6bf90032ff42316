import { clamp } from '@/lib/domain/clamp';

import {
  interpolateNumber,
  offsetPoint,
  type Point,
} from '../../shared/geometry';
import { createRange, parseTuples } from './outline';

const SAMPLES_PER_SPAN = 24;

/** The centerline of a body or limb. `ratio` is arc length, from 0 to 1. */
export interface Spine {
  length: number;
  /** `offset` is across the spine, in radii: -1 and 1 are the two edges. */
  getPoint(ratio: number, offset?: number): Point;
  getAngle(ratio: number): number;
  getRadius(ratio: number): number;
}

/** Samples a uniform Catmull-Rom spline through `values`. */
function sampleSpline(values: number[]): number[] {
  const spanCount = values.length - 1;
  return createRange(spanCount * SAMPLES_PER_SPAN, 0, spanCount).map(
    (position) => {
      const index = Math.min(Math.floor(position), spanCount - 1);
      const t = position - index;
      const [start, end] = values.slice(index);
      const previous = values[index - 1] ?? 2 * start - end;
      const next = values[index + 2] ?? 2 * end - start;
      const quadratic = 2 * previous - 5 * start + 4 * end - next;
      const cubic = 3 * (start - end) + next - previous;
      return start + (t * (end - previous + t * (quadratic + t * cubic))) / 2;
    }
  );
}

/** `nodes` is `"x,y,radius x,y,radius"`; an omitted radius is 0. */
export function createSpine(nodes: string): Spine {
  const tuples = parseTuples(nodes);
  const [xValues, yValues, radii] = [0, 1, 2].map((axis) =>
    sampleSpline(tuples.map((tuple) => tuple[axis] ?? 0))
  );
  const distances = [0];
  for (let index = 1; index < xValues.length; index++) {
    const deltaX = xValues[index] - xValues[index - 1];
    const deltaY = yValues[index] - yValues[index - 1];
    distances.push(distances[index - 1] + Math.hypot(deltaX, deltaY));
  }
  const length = distances[distances.length - 1];

  function getValue(values: number[], ratio: number): number {
    const target = clamp(ratio, 0, 1) * length;
    const end = Math.max(
      1,
      distances.findIndex((distance) => distance >= target)
    );
    const start = end - 1;
    const weight =
      (target - distances[start]) / (distances[end] - distances[start]);
    return interpolateNumber(values[start], values[end], weight);
  }
  function getCenter(ratio: number): Point {
    return [getValue(xValues, ratio), getValue(yValues, ratio)];
  }
  function getAngle(ratio: number): number {
    const [fromX, fromY] = getCenter(ratio - 0.01);
    const [toX, toY] = getCenter(ratio + 0.01);
    return (Math.atan2(toY - fromY, toX - fromX) * 180) / Math.PI;
  }
  return {
    length,
    getAngle,
    getRadius: (ratio) => getValue(radii, ratio),
    getPoint: (ratio, offset = 0) =>
      offsetPoint(
        getCenter(ratio),
        getAngle(ratio) + 90,
        offset * getValue(radii, ratio)
      ),
  };
}

/** Returns the outline of the strip between two offsets across `spine`. */
export function getStrip(spine: Spine, fromOffset = -1, toOffset = 1): Point[] {
  const ratios = createRange(6 + Math.round(spine.length / 16));
  return [
    ...ratios.map((ratio) => spine.getPoint(ratio, fromOffset)),
    ...ratios.map((ratio) => spine.getPoint(1 - ratio, toOffset)),
  ];
}

/** Returns the outline of `spine`, with a rounded cap at each end. */
export function getRoundedOutline(spine: Spine): Point[] {
  const strip = getStrip(spine);
  const getCap = (ratio: number, direction: number): Point =>
    offsetPoint(
      spine.getPoint(ratio),
      spine.getAngle(ratio),
      direction * spine.getRadius(ratio) * 0.7
    );
  const edgeLength = strip.length / 2;
  return [
    ...strip.slice(0, edgeLength),
    getCap(1, 1),
    ...strip.slice(edgeLength),
    getCap(0, -1),
  ];
}
