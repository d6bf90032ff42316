import {
  createCurvePath,
  createOutlinePath,
  type Point,
} from '../../shared/geometry';
import { strokePath } from '../../shared/paths';
import { createRange } from './outline';
import { clipLayers, fillShape } from './paint';
import { createSpine } from './spine';
import {
  createVeins,
  getCrossveins,
  VEIN_SAMPLE_COUNT,
  type WingShape,
} from './venation';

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

/** Draws a pleated membrane with a fan of veins joined by crossveins. */
export function drawWing(shape: WingShape, style: WingStyle): string {
  const { leadingEdge, trailingEdge } = shape;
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
  const veins = createVeins(shape, veinCount);
  const venation = veins.flatMap((vein, index) => {
    const isConvex = index % 2 === 0;
    return [
      strokePath(
        createCurvePath(vein.slice(24)),
        isConvex ? veinColor : '#FFFFFF',
        9,
        0.09
      ),
      strokePath(createCurvePath(vein), veinColor, isConvex ? 1.6 : 1.1, 0.8),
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
    fillShape(outline, 'url(#sheen)', 0.85 - 0.7 * opacity),
    clipLayers(outline, [
      ...markings,
      ...venation,
      strokePath(createCurvePath(costa), veinColor, 6, 0.8),
    ]),
    strokePath(createOutlinePath(outline), veinColor, 1.8, 0.9),
  ].join('');
}
