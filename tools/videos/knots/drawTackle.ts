import type { Layer } from './drawStrand';
import type { Hook, Tube } from './pose';

const HOOK_WIRE =
  'M32 0A32 32 0 1 0 -32 0A32 32 0 1 0 32 0H215C290 0 290 112 215 112H180';
const HOOK_POINT = 'M184 118.5Q140 119 106 110L172 88L164 105.5H184';
const TUBE_DIAMETER = 30;

export function drawHook({ x, y, angleDegrees }: Hook): Layer {
  return {
    z: 0,
    svg: `<g transform="translate(${x} ${y}) rotate(${angleDegrees})">
      <path d="${HOOK_WIRE}" stroke="#2E2A27" stroke-width="13"/>
      <path d="${HOOK_POINT}" fill="#2E2A27"/>
      <path d="${HOOK_WIRE}" stroke="#625B54" stroke-width="8"/>
      <path d="M181 116Q150 116 124 110L181 108Z" fill="#625B54"/>
      <path d="${HOOK_WIRE}" stroke="#BDB5AA" stroke-width="2.2" stroke-linecap="round" transform="translate(-1 -1)"/>
    </g>`,
  };
}

/** The tube is translucent, so a line at `z` 0 shows inside it. */
export function drawTube({ x, y, length }: Tube): Layer {
  const radius = TUBE_DIAMETER / 2;
  return {
    z: radius,
    svg: `<g transform="translate(${x} ${y})" stroke="#6F7C85" stroke-width="2">
      <path d="M0 ${-radius}H${length}a6 ${radius} 0 0 1 0 ${TUBE_DIAMETER}H0a6 ${radius} 0 0 1 0 ${-TUBE_DIAMETER}" fill="#E4EDF2" fill-opacity="0.55"/>
      <ellipse cx="${length}" rx="6" ry="${radius}"/>
      <path d="M6 ${5 - radius}H${length - 14}" stroke="#FFFFFF" stroke-width="3" stroke-linecap="round"/>
    </g>`,
  };
}
