import {
  createCurvePath,
  createOutlinePath,
  type Point,
} from '../../shared/geometry';
import { createRandom } from '../../shared/random';
import { createRange, getDistance } from './outline';
import { clipLayers, fillShape, strokePath } from './paint';
import { createSpine } from './spine';

const VEIN_SAMPLE_COUNT = 70;

export interface WingShape {
  /** Points of the leading edge, from the root to the tip. */
  leadingEdge: string;
  /** Points of the trailing edge, from the tip back to the root. */
  trailingEdge: string;
}

export interface WingStyle {
  color: string;
  opacity: number;
  veinColor: string;
  veinCount: number;
  /** Mean distance between crossveins along a vein. */
  crossveinSpacing: number;
  /** SVG fragments, clipped to the wing and drawn under its veins. */
  markings?: string[];
}

function sampleCurve(points: string, count: number): Point[] {
  const spine = createSpine(points);
  return createRange(count).map((ratio) => spine.getPoint(ratio));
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

function getCrossveins(
  vein: Point[],
  neighbor: Point[],
  spacing: number
): string {
  const random = createRandom(vein.join());
  const step =
    (spacing * vein.length) / getDistance(vein[0], vein[vein.length - 1]);
  let pathData = '';
  for (
    let position = 12 + random.getBetween(0, step);
    position < vein.length;
    position += step * random.getBetween(0.7, 1.3)
  ) {
    const start = vein[Math.floor(position)];
    pathData += `M${start}L${neighbor[findNearestIndex(neighbor, start)]}`;
  }
  return pathData;
}

/** Draws a pleated membrane with a fan of veins joined by crossveins. */
export function drawWing(
  { leadingEdge, trailingEdge }: WingShape,
  style: WingStyle
): string {
  const {
    color,
    opacity,
    veinColor,
    veinCount,
    crossveinSpacing,
    markings = [],
  } = style;
  const costa = sampleCurve(leadingEdge, VEIN_SAMPLE_COUNT);
  const outline = [
    ...sampleCurve(leadingEdge, 24).slice(0, -1),
    ...sampleCurve(trailingEdge, 30).slice(1),
  ];
  const veins = sampleCurve(trailingEdge, veinCount + 1)
    .slice(0, -1)
    .map((end) => createVein(leadingEdge, end));
  const venation = veins.flatMap((vein, index) => {
    const isConvex = index % 2 === 0;
    return [
      strokePath(
        createCurvePath(vein.slice(16)),
        isConvex ? veinColor : '#FFFFFF',
        9,
        0.09
      ),
      strokePath(
        createCurvePath(vein.slice(isConvex ? 0 : 12)),
        veinColor,
        isConvex ? 1.6 : 1.1,
        0.8
      ),
      strokePath(
        getCrossveins(vein, veins[index - 1] ?? costa, crossveinSpacing),
        veinColor,
        0.9,
        0.65
      ),
    ];
  });
  return [
    fillShape(outline, color, opacity),
    fillShape(outline, 'url(#sheen)', 1.15 - opacity),
    clipLayers(outline, [
      ...markings,
      ...venation,
      strokePath(createCurvePath(costa), veinColor, 6, 0.8),
    ]),
    strokePath(createOutlinePath(outline), veinColor, 1.8, 0.9),
  ].join('');
}
