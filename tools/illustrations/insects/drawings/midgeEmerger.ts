import type { Drawing } from '../drawing';
import { drawFilament, drawHairs } from '../parts/limbs';
import { parsePoints } from '../parts/outline';
import { drawLine, strokePath } from '../parts/paint';
import { drawEye, drawPlate } from '../parts/plate';
import { drawSegments } from '../parts/segments';
import { createSpine } from '../parts/spine';
import { drawTuft } from '../parts/textures';
import { drawBubbles, drawSurfaceFilm } from '../parts/water';

const ABDOMEN = createSpine(
  '20,-110,39 -44,-44,37 -70,50,32 -46,140,26 16,200,17'
);
const GILL_COLOR = '#FFFFFF';

export const MIDGE_EMERGER: Drawing = {
  rotationDegrees: 0,
  layers: [
    drawSurfaceFilm([30, -212], 740, 460),
    drawTuft([30, 208], 26, 54, '#E9E2CE'),
    drawPlate(parsePoints('6,186 40,190 60,208 36,212 10,204'), '#8E7A56'),
    drawPlate(parsePoints('6,196 34,208 46,232 20,228 2,210'), '#A08A62'),
    drawHairs(ABDOMEN, { color: '#8E7A56', hairLength: 14, hairSpacing: 9 }),
    drawSegments(ABDOMEN, 8, '#54302A', {
      bandColor: '#F0E8DA',
      profile: [0.88, 1.02, 1],
    }),
    drawTuft([112, -182], -112, 66, GILL_COLOR),
    drawPlate(
      parsePoints('122,-150 156,-150 174,-118 160,-86 128,-86'),
      '#5A4028'
    ),
    drawPlate(
      parsePoints(
        '-8,-128 20,-172 76,-196 126,-184 146,-146 128,-96 76,-68 18,-78'
      ),
      '#46342A',
      {
        gloss: 0.5,
        markings: [
          drawLine('10,-142 66,-166 128,-160', '#B08E5C', 2.5, 0.5),
          drawLine('112,-186 122,-146 110,-96', '#150D08', 2),
        ],
      }
    ),
    ...[
      '128,-100,6 106,-52,5.5 56,-12,4.5 16,36,3',
      '112,-100,6 88,-54,5.5 38,-14,4.5 0,34,3',
    ].map((nodes) => drawFilament(nodes, { color: '#8A643A' })),
    drawPlate(
      parsePoints('92,-136 54,-130 14,-80 -6,-14 6,2 48,-28 92,-84'),
      '#B8742E',
      {
        markings: [
          strokePath(
            'M82 -124Q24 -80 2 -8M82 -124Q52 -60 10 -8M82 -124Q76 -70 34 -24',
            '#5A3210',
            1.5,
            0.6
          ),
        ],
      }
    ),
    drawEye([152, -116], 15, 19),
    drawTuft([124, -178], -58, 72, GILL_COLOR),
    drawTuft([122, -180], -80, 62, GILL_COLOR),
    drawBubbles('-40,-126,7 -72,-92,4 -62,-164,5 196,-164,5'),
  ],
  features: [
    { label: 'White gill tufts at the surface', position: [216, -226] },
    { label: 'Swollen thorax with wing pads', position: [128, -18] },
    { label: 'Slim, ringed body hanging down', position: [-142, 50] },
    { label: 'Small fringed paddle, no tails', position: [112, 214] },
  ],
};
