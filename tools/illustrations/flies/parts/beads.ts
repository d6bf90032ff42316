import { darkenColor, lightenColor, mixColors } from '../../shared/color';
import { getDistance, offsetPoint, type Point } from '../../shared/geometry';
import { getCurvePoint } from '../drawing/curve';
import { drawCircle, drawPolyline, drawSeries } from '../drawing/shapes';
import type { Part } from '../types';

interface BeadOptions {
  color: string;
  position?: number;
  radius?: number;
  /** Distance below the shank. */
  offset?: number;
}

function drawSphere(center: Point, radius: number, color: string): string {
  const gradientId = `sphere${center.map(Math.round).join('_')}`;
  const highlight = offsetPoint(center, -118, radius * 0.48);
  return `<radialGradient id="${gradientId}" cx="0.44" cy="0.4" r="0.62" fx="0.38" fy="0.26">
      <stop offset="0" stop-color="${lightenColor(color, 0.75)}"/>
      <stop offset="0.4" stop-color="${color}"/>
      <stop offset="0.78" stop-color="${darkenColor(color, 0.5)}"/>
      <stop offset="0.92" stop-color="${darkenColor(color, 0.18)}"/>
      <stop offset="1" stop-color="${darkenColor(color, 0.45)}"/>
    </radialGradient>
    ${drawCircle(center, radius + 1, darkenColor(color, 0.55))}
    ${drawCircle(center, radius, `url(#${gradientId})`)}
    ${drawCircle(highlight, radius * 0.15, '#FFFFFF', 0.9)}`;
}

export function createBead({
  color,
  position = 0.905,
  radius = 43,
  offset,
}: BeadOptions): Part {
  return ({ hook }) => ({
    front: drawSphere(
      getCurvePoint(hook.shank, position, offset),
      radius,
      color
    ),
  });
}

/** A trimmed ball of egg yarn, lit from the upper left. */
export function createYarnBall({
  color,
  position,
  radius,
  offset,
}: Required<BeadOptions>): Part {
  return ({ hook, random }) => {
    const center = getCurvePoint(hook.shank, position, offset);
    const highlight = offsetPoint(center, -118, radius * 0.45);
    const fibers = drawSeries(radius ** 2 / 2, () => {
      const angle = random.getNumberInRange(0, 360);
      const root = offsetPoint(
        center,
        angle,
        radius * Math.sqrt(random.getNumberInRange(0, 0.98))
      );
      const tip = offsetPoint(
        root,
        angle + random.getJitter(45),
        random.getNumberInRange(3, 9)
      );
      const shade =
        getDistance(root, highlight) / radius - 0.7 + random.getJitter(0.16);
      const litColor =
        shade > 0
          ? mixColors(color, '#8E1F10', shade * 0.55)
          : lightenColor(color, -shade * 0.55);
      return drawPolyline([root, tip], litColor, 1.4, 0.8);
    });
    return { front: drawCircle(center, radius, color) + fibers };
  };
}
