import { darkenColor, lightenColor } from '../../shared/color';
import { offsetPoint } from '../../shared/geometry';
import { createRatios, getCurvePoint } from '../drawing/curve';
import { drawWire } from '../drawing/shapes';
import type { Hook } from '../types';

const BRONZE = '#5E4830';
const EYE_RADIUS = 17;

function drawSpear({ bend, spearAngle, wireWidth }: Hook): string {
  const [x, y] = bend[bend.length - 1];
  const radius = wireWidth / 2;
  return `<g transform="translate(${x} ${y}) rotate(${spearAngle})">
    <path d="M-2 ${-radius}H42L26 ${-radius - 17}Q66 ${-radius - 2} 128 -5Q70 ${radius + 1} -2 ${radius}Z" fill="${darkenColor(BRONZE, 0.45)}"/>
    <path d="M-4 ${-radius * 0.66}L108 -4L-4 ${radius * 0.66}Z" fill="${BRONZE}"/>
    <path d="M-5 -3.2L104 -4.4L-5 -0.8Z" fill="${lightenColor(BRONZE, 0.55)}"/>
  </g>`;
}

export function drawHook(hook: Hook): string {
  const { shank, bend, eyeAngle, eyeDistance, wireWidth } = hook;
  const ratios = createRatios(40);
  const eyeCenter = offsetPoint(getCurvePoint(shank, 1), eyeAngle, eyeDistance);
  const wire = [
    ...ratios.map((ratio) =>
      offsetPoint(eyeCenter, eyeAngle + 180 + ratio * 360, EYE_RADIUS)
    ),
    ...ratios.map((ratio) => getCurvePoint(shank, 1 - ratio)),
    ...ratios.map((ratio) => getCurvePoint([shank[0], ...bend], ratio)),
  ];
  return drawWire(wire, BRONZE, wireWidth) + drawSpear(hook);
}
