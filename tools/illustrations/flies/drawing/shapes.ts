import { darkenColor, lightenColor } from '../../shared/color';
import type { Point } from '../../shared/geometry';
import type { Random } from '../../shared/random';
import { createRatios } from './curve';

function formatPoints(points: Point[]): string {
  return points.map(([x, y]) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}

export function drawPolygon(
  points: Point[],
  color: string,
  opacity = 1
): string {
  return `<polygon points="${formatPoints(points)}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function drawPolyline(
  points: Point[],
  color: string,
  width: number,
  opacity = 1
): string {
  return `<polyline points="${formatPoints(points)}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawCircle(
  [x, y]: Point,
  radius: number,
  color: string,
  opacity = 1
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}" fill-opacity="${opacity}"/>`;
}

/** Draws a metallic line: dark edges, `color`, and a specular highlight. */
export function drawWire(
  points: Point[],
  color: string,
  width: number
): string {
  const highlight = points.map(([x, y]): Point => [
    x - width * 0.12,
    y - width * 0.16,
  ]);
  return (
    drawPolyline(points, darkenColor(color, 0.5), width) +
    drawPolyline(points, color, width * 0.66) +
    drawPolyline(highlight, lightenColor(color, 0.6), width * 0.2, 0.85)
  );
}

/** Concatenates `draw` over `count` evenly spaced ratios from 0 to 1. */
export function drawSeries(
  count: number,
  draw: (ratio: number, index: number) => string
): string {
  return createRatios(Math.round(count)).map(draw).join('');
}

/** Lightens or darkens `color` by a random ratio of at most `amplitude`. */
export function varyColor(
  color: string,
  amplitude: number,
  random: Random
): string {
  const ratio = random.getJitter(amplitude);
  return ratio > 0
    ? lightenColor(color, ratio * 0.8)
    : darkenColor(color, -ratio);
}

export function pickColor(colors: string[], random: Random): string {
  return colors[Math.floor(random.getNumberInRange(0, colors.length))];
}
