import {
  getDistance,
  interpolatePoint,
  type Point,
} from '../../shared/geometry';
import { createRandom } from '../../shared/random';
import { createRange } from './outline';
import { createSpine } from './spine';

export const VEIN_SAMPLE_COUNT = 70;
/** Where each vein forks from the previous one; null starts at the root. */
const FORK_RATIOS = [null, 0.22, 0.58, null, 0.45];

export interface WingShape {
  /** Points of the leading edge, from the root to the tip. */
  leadingEdge: string;
  /** Points of the trailing edge, from the tip back to the root. */
  trailingEdge: string;
}

function findNearestIndex(points: Point[], target: Point): number {
  const distances = points.map((point) => getDistance(point, target));
  return distances.indexOf(Math.min(...distances));
}

/** Returns a vein that follows `leadingEdge`, then diverges to reach `end`. */
function createVein(leadingEdge: string, end: Point): Point[] {
  const costa = createSpine(leadingEdge);
  const root = costa.getPoint(0);
  const reach =
    Math.min(1, getDistance(root, end) / getDistance(root, costa.getPoint(1))) *
    0.86;
  const [anchorX, anchorY] = costa.getPoint(reach);
  return createRange(VEIN_SAMPLE_COUNT).map((ratio) => {
    const [x, y] = costa.getPoint(ratio * reach);
    const divergence = 0.6 * ratio + 0.4 * ratio ** 3;
    return [
      x + (end[0] - anchorX) * divergence,
      y + (end[1] - anchorY) * divergence,
    ];
  });
}

/** Merges the base of `vein` into `parent`, so that it forks at `forkRatio`. */
function forkVein(vein: Point[], parent: Point[], forkRatio: number): Point[] {
  return vein.map((point, index) => {
    const progress = Math.max(
      0,
      (index / vein.length - forkRatio) / (1 - forkRatio)
    );
    return interpolatePoint(parent[index], point, 1 - (1 - progress) ** 2.5);
  });
}

export function createVeins(
  { leadingEdge, trailingEdge }: WingShape,
  count: number
): Point[][] {
  const veins: Point[][] = [];
  const margin = createSpine(trailingEdge);
  for (const ratio of createRange(count, 0, 0.9)) {
    // The exponent concentrates the veins toward the wing tip.
    const vein = createVein(leadingEdge, margin.getPoint(ratio ** 1.25));
    const forkRatio = FORK_RATIOS[veins.length % FORK_RATIOS.length];
    veins.push(
      forkRatio === null
        ? vein
        : forkVein(vein, veins[veins.length - 1], forkRatio)
    );
  }
  return veins;
}

/** Returns path data for the crossveins from `vein` to `neighbor`. */
export function getCrossveins(
  vein: Point[],
  neighbor: Point[],
  spacing: number
): string {
  const random = createRandom(vein.join());
  const step =
    (spacing * vein.length) / getDistance(vein[0], vein[vein.length - 1]);
  let pathData = '';
  for (
    let position = 12 + random.getNumberInRange(0, step);
    position < vein.length;
    position += step * random.getNumberInRange(0.7, 1.3)
  ) {
    const start = vein[Math.floor(position)];
    pathData += `M${start}L${neighbor[findNearestIndex(neighbor, start)]}`;
  }
  return pathData;
}
