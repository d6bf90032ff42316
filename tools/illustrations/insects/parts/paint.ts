import { createHash } from 'node:crypto';

import {
  createCurvePath,
  createOutlinePath,
  type Point,
} from '../../shared/geometry';
import { fillPath, strokePath } from '../../shared/paths';
import { parsePoints } from './outline';

/** Returns an SVG element ID that depends only on `content`. */
export function createElementId(content: string): string {
  return `id-${createHash('sha256').update(content).digest('hex').slice(0, 12)}`;
}

export function fillShape(
  outline: Point[],
  paint: string,
  opacity = 1
): string {
  return fillPath(createOutlinePath(outline), paint, opacity);
}

/** Strokes a smooth curve through `points`, given as `"x,y x,y"`. */
export function drawLine(
  points: string,
  paint: string,
  width: number,
  opacity = 0.7
): string {
  return strokePath(
    createCurvePath(parsePoints(points)),
    paint,
    width,
    opacity
  );
}

/** Draws a soft-edged patch of pigment inside `points`. */
export function drawPatch(
  points: string,
  color: string,
  opacity = 0.75
): string {
  const outline = parsePoints(points);
  const edges = [3, 7].map((width) =>
    strokePath(createOutlinePath(outline), color, width, opacity / 5)
  );
  return edges.join('') + fillShape(outline, color, opacity);
}

export function clipLayers(outline: Point[], layers: string[]): string {
  const pathData = createOutlinePath(outline);
  const id = createElementId(pathData);
  return `<clipPath id="${id}"><path d="${pathData}"/></clipPath><g clip-path="url(#${id})">${layers.join('')}</g>`;
}

export function transformLayers(
  transform: string,
  ...layers: string[]
): string {
  return `<g transform="${transform}">${layers.join('')}</g>`;
}

export function fadeLayers(opacity: number, ...layers: string[]): string {
  return `<g opacity="${opacity}">${layers.join('')}</g>`;
}

/** Draws `layers` and their reflection in the x axis. */
export function mirrorLayers(...layers: string[]): string {
  return layers.join('') + transformLayers('scale(1 -1)', ...layers);
}
