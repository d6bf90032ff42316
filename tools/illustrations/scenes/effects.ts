import { randomUUID } from 'node:crypto';

import type { Point } from '../shared/geometry';
import { fillPath } from '../shared/paths';
import { createEllipsePath } from './svg';

type GradientStop = [offset: number, color: string, opacity?: number];

function createStops(stops: GradientStop[]): string {
  return stops
    .map(
      ([offset, color, opacity = 1]) =>
        `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`
    )
    .join('');
}

/** Offsets run from 0 at the top of the bounding box of `path` to 1 at its bottom. */
export function fillGradient(path: string, ...stops: GradientStop[]): string {
  const id = randomUUID();
  return `<linearGradient id="${id}" x2="0" y2="1">${createStops(stops)}</linearGradient>${fillPath(path, `url(#${id})`)}`;
}

/** Draws an ellipse that fades from `opacity` at `center` to 0 at its edge. */
export function drawGlow(
  center: Point,
  [radiusX, radiusY]: Point,
  color: string,
  opacity: number
): string {
  const id = randomUUID();
  const stops = createStops([
    [0, color, opacity],
    [0.35, color, opacity * 0.6],
    [0.7, color, opacity * 0.17],
    [1, color, 0],
  ]);
  return `<radialGradient id="${id}">${stops}</radialGradient>${fillPath(createEllipsePath(center, radiusX, radiusY), `url(#${id})`)}`;
}

export function clipDrawing(path: string, layers: string[]): string {
  const id = randomUUID();
  return `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${layers.join('')}</g>`;
}

export function blurDrawing(content: string, radius: number): string {
  const id = randomUUID();
  return `<filter id="${id}" x="-40%" y="-100%" width="180%" height="300%" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="${radius}"/></filter><g filter="url(#${id})">${content}</g>`;
}

/** Clips `layers` to `path`, fading out over about `2 * blurRadius` units. */
export function featherDrawing(
  path: string,
  blurRadius: number,
  layers: string[]
): string {
  const id = randomUUID();
  return `<mask id="${id}">${blurDrawing(fillPath(path, 'white'), blurRadius)}</mask><g mask="url(#${id})">${layers.join('')}</g>`;
}

export function addShadow(content: string): string {
  const id = randomUUID();
  return `<filter id="${id}" x="-40%" y="-40%" width="180%" height="190%" color-interpolation-filters="sRGB"><feDropShadow dx="0" dy="7" stdDeviation="6" flood-color="#06263D" flood-opacity="0.24"/></filter><g filter="url(#${id})">${content}</g>`;
}

export function dashStrokes(
  content: string,
  dashLength: number,
  gapLength: number
): string {
  return `<g stroke-dasharray="${dashLength} ${gapLength}">${content}</g>`;
}
