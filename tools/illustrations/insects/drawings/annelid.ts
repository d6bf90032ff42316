import type { Drawing } from '../drawing';
import { createRange } from '../parts/outline';
import { drawLine } from '../parts/paint';
import { drawSegments } from '../parts/segments';
import { createSpine } from '../parts/spine';

const BODY = createSpine(
  '330,-96,8 290,-134,21 210,-150,26 130,-96,27 110,10,27 60,108,27 -34,124,26 -94,46,25 -124,-46,24 -204,-74,23 -274,-12,20 -296,76,15 -340,132,6'
);
const COLLAR_NODES = createRange(5, 0.15, 0.22)
  .map((ratio) => `${BODY.getPoint(ratio)},30`)
  .join(' ');

export const ANNELID: Drawing = {
  rotationDegrees: -6,
  layers: [
    drawSegments(BODY, 84, '#BC6656', {
      bandColor: '#DB9480',
      profile: [0.98, 1.02, 0.98],
      markings: [drawLine('0,0 40,0', '#7A1C1C', 14, 0.35)],
    }),
    drawSegments(createSpine(COLLAR_NODES), 3, '#DE9678', {
      bandColor: '#DE9678',
      profile: [0.98, 1, 0.98],
    }),
  ],
  features: [
    { label: 'Long, soft body with many rings', position: [-190, -132] },
    { label: 'No legs, gills or tails', position: [10, 188] },
    { label: 'No distinct head', position: [316, -50] },
  ],
};
