import { darkenColor } from '../../shared/color';
import { createOutlinePath, offsetPoint } from '../../shared/geometry';
import { strokePath } from '../../shared/paths';
import { createRandom } from '../../shared/random';
import { createRange } from './outline';
import { clipLayers, fillShape } from './paint';
import { createSpine, getRoundedOutline, getStrip, type Spine } from './spine';

export interface LimbStyle {
  color: string;
  /** Color of the cross bands; none are drawn when omitted. */
  bandColor?: string;
  hairLength?: number;
  /** Distance between hairs along each edge. */
  hairSpacing?: number;
}

/** Draws hairs along both edges of `spine`, swept toward its end. */
export function drawHairs(
  spine: Spine,
  { color, hairLength = 0, hairSpacing = 5 }: LimbStyle
): string {
  if (hairLength === 0) return '';
  const random = createRandom(String(spine.length));
  const hairs = createRange(
    2 + Math.round(spine.length / hairSpacing),
    0.08,
    0.98
  ).flatMap((ratio) =>
    [-1, 1].map((side) => {
      const root = spine.getPoint(ratio, side);
      const angle =
        spine.getAngle(ratio) + side * random.getNumberInRange(38, 60);
      const length =
        hairLength *
        random.getNumberInRange(0.6, 1) *
        (0.4 + 0.6 * Math.sin(ratio * Math.PI));
      return `M${root}Q${offsetPoint(root, angle + side * 14, length / 2)} ${offsetPoint(root, angle, length)}`;
    })
  );
  return strokePath(
    hairs.join(''),
    darkenColor(color, 0.4),
    Math.min(0.5 + hairSpacing / 10, 2),
    0.65
  );
}

function getCrossLines(spine: Spine, ratios: number[]): string {
  return ratios
    .map((ratio) => `M${spine.getPoint(ratio, -1)}L${spine.getPoint(ratio, 1)}`)
    .join('');
}

/** Draws a smooth shaded tube through `nodes`, given as `"x,y,radius"`. */
export function drawTube(nodes: string, style: LimbStyle): string {
  const { color, bandColor } = style;
  const spine = createSpine(nodes);
  const outline = getRoundedOutline(spine);
  const shadowColor = darkenColor(color, 0.7);
  const lowerSide = spine.getPoint(0.5, 1)[1] > spine.getPoint(0.5)[1] ? 1 : -1;
  const fillStrip = (from: number, to: number, paint: string): string =>
    fillShape(getStrip(spine, from * lowerSide, to * lowerSide), paint, 0.11);
  const bands = bandColor
    ? clipLayers(
        outline,
        [0.1, 0.16, 0.22].map((width) =>
          strokePath(
            getCrossLines(spine, [0.34, 0.74]),
            bandColor,
            spine.length * width,
            0.3
          )
        )
      )
    : '';
  return [
    drawHairs(spine, style),
    fillShape(outline, color),
    bands,
    ...[0, 0.25, 0.5, 0.75].map((offset) => fillStrip(offset, 1, shadowColor)),
    ...[0.08, 0.18, 0.3].map((spread) =>
      fillStrip(-0.4 - spread, -0.4 + spread, '#FFFBEA')
    ),
    strokePath(createOutlinePath(outline), shadowColor, 1.2, 0.8),
  ].join('');
}

/** Draws a ringed tail or antenna through `nodes`. */
export function drawFilament(nodes: string, style: LimbStyle): string {
  const spine = createSpine(nodes);
  const rings = getCrossLines(
    spine,
    createRange(2 + Math.round(spine.length / 10))
  );
  return (
    drawTube(nodes, style) +
    strokePath(rings, darkenColor(style.color, 0.65), 1.6, 0.55)
  );
}
