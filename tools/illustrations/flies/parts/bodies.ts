import type { Point } from '../../shared/geometry';
import type { Random } from '../../shared/random';
import { createRatios, getCurvePoint, translatePoints } from '../drawing/curve';
import { drawPolygon, drawSeries, drawWire } from '../drawing/shapes';
import { type TextureName, TEXTURES } from '../drawing/textures';
import {
  createTube,
  drawTubeShading,
  getBandOutline,
  getWrapPoints,
  type Span,
  type Tube,
} from '../drawing/tube';
import type { Part } from '../types';

interface Rib {
  color: string;
  turnCount: number;
  width?: number;
}

interface Surface {
  texture: TextureName;
  color: string;
  /** Further colors mixed into the texture. */
  flecks?: string[];
  /** Color of a glossy strip over the upper half. */
  shellColor?: string;
  rib?: Rib;
}

function drawRib(tube: Tube, { color, turnCount, width = 6.5 }: Rib): string {
  const slant = Math.min(22, (tube.length / turnCount) * 0.45);
  return drawSeries(turnCount, (ratio) =>
    drawWire(getWrapPoints(tube, 0.1 + ratio * 0.8, slant), color, width)
  );
}

function drawShell(tube: Tube, color: string): string {
  return (
    drawPolygon(getBandOutline(tube, -1.12, 0.1), color, 0.88) +
    drawTubeShading(tube, 1)
  );
}

function drawSurface(tube: Tube, surface: Surface, random: Random): string {
  const { texture, color, flecks = [], shellColor, rib } = surface;
  return [
    drawPolygon(getBandOutline(tube), color),
    TEXTURES[texture](tube, [color, ...flecks], random),
    shellColor ? drawShell(tube, shellColor) : '',
    rib ? drawRib(tube, rib) : '',
  ].join('');
}

/** An abdomen, thorax or head wound on the shank. */
export function createBody(
  options: Surface & { span: Span; radii: number[] }
): Part {
  return ({ hook, random }) => ({
    front: drawSurface(
      createTube(hook.shank, options.radii, options.span),
      options,
      random
    ),
  });
}

export function createThreadHead(color: string, start = 0.9): Part {
  return createBody({
    texture: 'thread',
    color,
    span: [start, 1],
    radii: [19, 18, 10],
  });
}

/** A body off the shank. `curve` is relative to the shank at `position`. */
export function createExtension(
  options: Surface & { position: number; curve: Point[]; radii: number[] }
): Part {
  return ({ hook, random }) => {
    const curve = translatePoints(
      options.curve,
      getCurvePoint(hook.shank, options.position)
    );
    return {
      front: drawSurface(createTube(curve, options.radii), options, random),
    };
  };
}

/**
 * A wing case, shellback or foam back. `heights` are Bezier control values
 * for the distance of its axis above the shank.
 */
export function createBack(
  options: Surface & { span: Span; heights: number[]; radii: number[] }
): Part {
  return ({ hook, random }) => {
    const { span, heights, radii } = options;
    const curve = createRatios(heights.length).map((ratio, index) =>
      getCurvePoint(
        hook.shank,
        span[0] + (span[1] - span[0]) * ratio,
        -heights[index]
      )
    );
    return { front: drawSurface(createTube(curve, radii), options, random) };
  };
}

/** A wing case that arches over a thorax of `thoraxRadius`. */
export function createWingCase(
  options: Surface & { span: Span; thoraxRadius: number }
): Part {
  const heights = [0.4, 1.15, 1.15, 0.35].map(
    (ratio) => ratio * options.thoraxRadius
  );
  return createBack({ ...options, heights, radii: [6, 22, 22, 7] });
}
