import { darkenColor, lightenColor } from '../../shared/color';
import { createOutlinePath, type Point } from '../../shared/geometry';
import { strokePath } from '../../shared/paths';
import { createRandom } from '../../shared/random';
import { createEllipse, createRange, getBounds } from './outline';
import { clipLayers, fillShape, transformLayers } from './paint';

const AREA_PER_SPECKLE = 70;

interface PlateOptions {
  /** SVG fragments, clipped to the plate and drawn under its shading. */
  markings?: string[];
  /** Opacity of the highlight, from 0 to 1. */
  gloss?: number;
}

/** Scatters fine dots over the bounding box of `outline`. */
export function drawSpeckles(outline: Point[], color: string): string {
  const { left, top, width, height } = getBounds(outline);
  const random = createRandom(outline.join());
  return Array.from({ length: (width * height) / AREA_PER_SPECKLE }, () => {
    const x = left + random.getNumberInRange(0, width);
    const y = top + random.getNumberInRange(0, height);
    return `<circle cx="${x}" cy="${y}" r="${random.getNumberInRange(0.4, 1.3)}" fill="${color}" fill-opacity="${random.getNumberInRange(0.05, 0.3)}"/>`;
  }).join('');
}

/** Draws a convex piece of cuticle, lit from above. */
export function drawPlate(
  outline: Point[],
  color: string,
  { markings = [], gloss = 0.4 }: PlateOptions = {}
): string {
  const pathData = createOutlinePath(outline);
  const { width, height } = getBounds(outline);
  const depth = Math.min(width, height, 170) * 0.5;
  const shadowColor = darkenColor(color, 0.72);
  const shadows = createRange(12, 0.08, 1).map((ratio) =>
    strokePath(pathData, shadowColor, depth * ratio, 0.075 - 0.05 * ratio)
  );
  return [
    fillShape(outline, color),
    clipLayers(outline, [
      ...markings,
      drawSpeckles(outline, shadowColor),
      transformLayers(`translate(0 ${-depth * 0.1})`, ...shadows),
    ]),
    fillShape(outline, 'url(#highlight)', gloss),
    strokePath(pathData, shadowColor, 1.5, 0.85),
  ].join('');
}

export function drawEye(
  [x, y]: Point,
  radiusX: number,
  radiusY: number,
  color = '#241812'
): string {
  const outline = createEllipse([x, y], radiusX, radiusY);
  const reflection = createEllipse(
    [x, y + radiusY * 0.35],
    radiusX * 0.65,
    radiusY * 0.45
  );
  const glint = createEllipse(
    [x - radiusX * 0.2, y - radiusY * 0.45],
    radiusX * 0.26,
    radiusY * 0.15
  );
  return (
    drawPlate(outline, color, {
      markings: [
        fillShape(reflection, lightenColor(color, 0.3), 0.15),
        fillShape(outline, 'url(#facets)'),
      ],
    }) + fillShape(glint, '#FFFFFF', 0.35)
  );
}
