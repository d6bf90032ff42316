import {
  getDistance,
  interpolateNumber,
  type Point,
} from '../../shared/geometry';
import type { Random } from '../../shared/random';
import { createRatios, getCurvePoint } from './curve';
import { drawPolygon, drawSeries } from './shapes';

const SHADOW_COLOR = '#1A0F08';
const SHADING_BAND_COUNT = 12;

/** A solid of varying radius around a curve, in side view. */
export interface Tube {
  length: number;
  maxRadius: number;
  /** `ratio` runs along the axis; `lateral` is -1 on top and 1 underneath. */
  getPoint(ratio: number, lateral: number): Point;
}

/** Draws the surface of `tube` over its base color, `colors[0]`. */
export type Texture = (tube: Tube, colors: string[], random: Random) => string;

/** Start and end positions on a curve. */
export type Span = [start: number, end: number];

/** `radii` are Bezier control values from the start of `span` to its end. */
export function createTube(
  curve: Point[],
  radii: number[],
  [start, end]: Span = [0, 1]
): Tube {
  const [first, middle, last] = [start, (start + end) / 2, end].map(
    (position) => getCurvePoint(curve, position)
  );
  const length = getDistance(first, middle) + getDistance(middle, last);
  const direction = last[0] >= first[0] ? 1 : -1;
  const profile = radii.map((radius, index): Point => [index, radius]);

  function getRadius(ratio: number): number {
    const radius = getCurvePoint(profile, ratio)[1];
    const capLength = Math.min(radius * 0.9, length / 2);
    const endDistance = Math.max(0, Math.min(ratio, 1 - ratio)) * length;
    if (endDistance >= capLength) return radius;
    return radius * Math.sqrt(1 - (1 - endDistance / capLength) ** 2);
  }

  return {
    length,
    maxRadius: Math.max(...createRatios(9).map(getRadius)),
    getPoint: (ratio, lateral) =>
      getCurvePoint(
        curve,
        interpolateNumber(start, end, ratio),
        getRadius(ratio) * lateral * direction
      ),
  };
}

/** Returns the outline of the lengthwise band between two lateral values. */
export function getBandOutline(tube: Tube, top = -1, bottom = 1): Point[] {
  // Cosine spacing concentrates samples on the rounded ends.
  const ratios = createRatios(40).map(
    (ratio) => (1 - Math.cos(ratio * Math.PI)) / 2
  );
  return [
    ...ratios.map((ratio) => tube.getPoint(ratio, top)),
    ...ratios.map((ratio) => tube.getPoint(1 - ratio, bottom)),
  ];
}

/** Returns one turn around `tube`, advancing by `slant` units. */
export function getWrapPoints(
  tube: Tube,
  ratio: number,
  slant: number
): Point[] {
  return createRatios(9).map((step) => {
    const lateral = -Math.cos(step * Math.PI);
    const bulge = Math.sin(step * Math.PI) * tube.maxRadius * 0.16;
    return tube.getPoint(
      ratio - ((lateral * slant) / 2 + bulge) / tube.length,
      lateral
    );
  });
}

/** Draws translucent light and shadow. `gloss` runs from 0 (matte) to 1. */
export function drawTubeShading(tube: Tube, gloss: number): string {
  const diffuse = drawSeries(
    SHADING_BAND_COUNT,
    (ratio) =>
      drawPolygon(
        getBandOutline(tube, Math.sqrt(ratio) * 0.95 - 0.05, 1),
        SHADOW_COLOR,
        0.04
      ) +
      drawPolygon(
        getBandOutline(tube, -0.58 - ratio * 0.34, -0.48 + ratio * 0.45),
        '#FFFBEF',
        0.014 + gloss * 0.012
      )
  );
  return (
    diffuse +
    drawPolygon(getBandOutline(tube, -1, -0.88), SHADOW_COLOR, 0.16) +
    drawPolygon(getHighlightOutline(tube), '#FFFFFF', gloss * 0.65)
  );
}

function getHighlightOutline(tube: Tube): Point[] {
  return createRatios(40).map((step) => {
    const angle = step * 2 * Math.PI;
    return tube.getPoint(
      0.5 + Math.cos(angle) * 0.4,
      -0.52 + Math.sin(angle) * 0.11
    );
  });
}
