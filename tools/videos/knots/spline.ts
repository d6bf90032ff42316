/** `x` runs right, `y` down and `z` toward the viewer. */
export type Point3 = [x: number, y: number, z: number];

export interface Sample {
  point: Point3;
  /** The fractional waypoint index at this sample. */
  pathIndex: number;
  /** The arc length from the first waypoint. */
  distance: number;
}

const SAMPLE_SPACING = 3;
/** Bézier handle length over chord length; approximates circular arcs. */
const HANDLE_RATIO = 0.36;

function mapAxes(getValue: (axis: number) => number): Point3 {
  return [getValue(0), getValue(1), getValue(2)];
}

function getDistance(from: Point3, to: Point3): number {
  return Math.hypot(...mapAxes((axis) => to[axis] - from[axis]));
}

/** Returns the unit tangent of the circle through a waypoint and its neighbors. */
function getTangent(path: Point3[], index: number): Point3 {
  const point = path[index];
  const previous = path[index - 1] ?? point;
  const next = path[index + 1] ?? point;
  const previousWeight = getDistance(previous, point) ** 2 || 1;
  const nextWeight = getDistance(point, next) ** 2 || 1;
  const direction = mapAxes(
    (axis) =>
      (point[axis] - previous[axis]) / previousWeight +
      (next[axis] - point[axis]) / nextWeight
  );
  return mapAxes((axis) => direction[axis] / Math.hypot(...direction));
}

function getSpanPoint(path: Point3[], index: number, ratio: number): Point3 {
  const [from, to] = [path[index], path[index + 1]];
  const handleLength = getDistance(from, to) * HANDLE_RATIO;
  const fromTangent = getTangent(path, index);
  const toTangent = getTangent(path, index + 1);
  const inverse = 1 - ratio;
  return mapAxes((axis) => {
    const fromHandle = from[axis] + fromTangent[axis] * handleLength;
    const toHandle = to[axis] - toTangent[axis] * handleLength;
    return (
      inverse ** 3 * from[axis] +
      3 * inverse ** 2 * ratio * fromHandle +
      3 * inverse * ratio ** 2 * toHandle +
      ratio ** 3 * to[axis]
    );
  });
}

/** Samples a smooth curve that passes through every waypoint of `path`. */
export function sampleSpline(path: Point3[]): Sample[] {
  const samples: Sample[] = [{ point: path[0], pathIndex: 0, distance: 0 }];
  for (let index = 0; index < path.length - 1; index++) {
    const chordLength = getDistance(path[index], path[index + 1]);
    const sampleCount = Math.ceil(chordLength / SAMPLE_SPACING);
    for (let count = 1; count <= sampleCount; count++) {
      const point = getSpanPoint(path, index, count / sampleCount);
      const previous = samples[samples.length - 1];
      samples.push({
        point,
        pathIndex: index + count / sampleCount,
        distance: previous.distance + getDistance(previous.point, point),
      });
    }
  }
  return samples;
}

/** Shifts each waypoint by `offset` to the right of the direction of travel. */
export function offsetPath(path: Point3[], offset: number): Point3[] {
  return path.map(([x, y, z], index) => {
    const [tangentX, tangentY] = getTangent(path, index);
    const scale = offset / Math.hypot(tangentX, tangentY);
    return [x - tangentY * scale, y + tangentX * scale, z];
  });
}
