import type { Drawing } from '../drawing';
import { drawTube } from '../parts/limbs';
import { parsePoints } from '../parts/outline';
import { drawLine } from '../parts/paint';
import { drawEye, drawPlate } from '../parts/plate';
import { drawSegments } from '../parts/segments';
import { createSpine } from '../parts/spine';
import { drawTuft } from '../parts/textures';

const BODY = createSpine(
  '270,-50,23 190,-112,28 80,-104,26 0,-10,26 -70,84,25 -180,104,24 -266,36,21 -290,-40,18'
);
const PROLEG = { color: '#C9503E' };

export const MIDGE_LARVA: Drawing = {
  rotationDegrees: -16,
  layers: [
    drawTuft([225, -27], 110, 18, '#8A5A30'),
    drawTube('240,-64,15 232,-46,12 226,-30,9', PROLEG),
    drawTuft([-282, -38], -60, 44, '#8A5A30'),
    drawTuft([-340, -74], -150, 16, '#8A5A30'),
    drawTuft([-312, -96], -110, 16, '#8A5A30'),
    drawTube('-290,-28,12 -318,-54,10 -340,-74,8', PROLEG),
    drawTube('-290,-32,12 -302,-68,10 -312,-96,8', PROLEG),

    drawSegments(BODY, 13, '#C5302A', {
      bandColor: '#E8806A',
      profile: [0.9, 1.04, 0.92],
      markings: [
        drawLine('0,0 40,0', '#5A1210', 26, 0.16),
        drawLine('0,0 40,0', '#5A1210', 12, 0.2),
      ],
    }),
    drawTube('304,-22,2.2 318,-16,1.5 328,-6,0.6', { color: '#7A5226' }),
    drawPlate(parsePoints('290,-6 306,-10 306,6 298,6'), '#33200D'),
    drawPlate(
      parsePoints('254,-40 276,-64 300,-50 312,-18 298,2 272,-8'),
      '#9A6228',
      { gloss: 0.6 }
    ),
    drawEye([294, -30], 3.2, 3.2),
    drawEye([291, -23], 2.4, 2.4),
  ],
  features: [
    { label: 'Thin, worm-like body, often red', position: [-44, -54] },
    { label: 'Small, hard head', position: [308, -96] },
    { label: 'Stubby false legs, no jointed ones', position: [204, 24] },
    { label: 'Tiny tufts at the tail end', position: [-222, -92] },
  ],
};
