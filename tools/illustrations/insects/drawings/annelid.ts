import type { Drawing } from '../drawing';
import { createRange } from '../parts/outline';
import { drawLine } from '../parts/paint';
import { drawSegments } from '../parts/segments';
import { createSpine } from '../parts/spine';

const BODY = createSpine(
  '334,-92,3 322,-108,12 284,-138,19 210,-150,21 130,-96,22 110,20,22 60,128,22 -34,144,21 -94,56,21 -124,-46,20 -204,-74,19 -274,-12,17 -292,86,14 -322,146,9 -338,160,2'
);
const COLLAR_NODES = createRange(5, 0.15, 0.22)
  .map((ratio) => `${BODY.getPoint(ratio)},24`)
  .join(' ');

export const ANNELID: Drawing = {
  rotationDegrees: -6,
  layers: [
    drawSegments(BODY, 96, '#B06A54', {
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
    { label: 'No legs, gills or tails', position: [10, 204] },
    { label: 'No distinct head', position: [300, -54] },
  ],
};
