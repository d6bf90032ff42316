import type { Drawing } from '../drawing';
import { drawTube } from '../parts/limbs';
import { parsePoints } from '../parts/outline';
import { drawLine } from '../parts/paint';
import { drawEye, drawPlate } from '../parts/plate';
import { drawSegments } from '../parts/segments';
import { createSpine } from '../parts/spine';
import { drawTuft } from '../parts/textures';

const BODY = createSpine(
  '270,-50,27 190,-112,33 80,-104,32 0,-10,32 -70,84,31 -180,104,29 -266,36,25 -290,-40,20'
);
const PROLEG = { color: '#C9503E' };

export const MIDGE_LARVA: Drawing = {
  rotationDegrees: -10,
  layers: [
    drawTuft([218, -12], 110, 18, '#8A5A30'),
    drawTube('240,-64,15 226,-36,12 218,-12,10', PROLEG),
    drawTuft([-278, -50], -60, 56, '#8A5A30'),
    drawTuft([-340, -74], -150, 16, '#8A5A30'),
    drawTuft([-312, -96], -110, 16, '#8A5A30'),
    drawTube('-290,-28,12 -318,-54,10 -340,-74,8', PROLEG),
    drawTube('-290,-32,12 -302,-68,10 -312,-96,8', PROLEG),
    ...[
      '-270,50,6 -304,68,6 -318,98,4',
      '-262,60,6 -282,90,6 -282,120,4',
      '-280,26,6 -318,34,6 -342,56,4',
    ].map((nodes) => drawTube(nodes, { color: '#DB7460' })),
    drawSegments(BODY, 13, '#C5302A', {
      bandColor: '#E8806A',
      profile: [0.9, 1.04, 0.92],
      markings: [
        drawLine('0,0 40,0', '#5A1210', 26, 0.16),
        drawLine('0,0 40,0', '#5A1210', 12, 0.2),
      ],
    }),
    drawTube('304,-22,2.6 324,-12,1.8 338,4,0.7', { color: '#7A5226' }),
    drawPlate(parsePoints('286,-4 304,-6 304,12 292,12'), '#33200D'),
    drawPlate(
      parsePoints('254,-40 276,-64 300,-50 312,-18 298,2 272,-8'),
      '#9A6228',
      { gloss: 0.6 }
    ),
    drawEye([294, -30], 4.5, 4.5),
    drawEye([287, -20], 3.5, 3.5),
  ],
  features: [
    { label: 'Thin, worm-like body, often red', position: [-44, -54] },
    { label: 'Small, hard head', position: [326, -80] },
    { label: 'Stubby false legs, no jointed ones', position: [196, 34] },
    { label: 'Tiny tufts at the tail end', position: [-222, -96] },
  ],
};
