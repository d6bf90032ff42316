import { strokePath } from '../../shared/paths';
import type { Drawing } from '../drawing';
import { drawHairs, drawTube } from '../parts/limbs';
import { parsePoints } from '../parts/outline';
import { drawLine, fadeLayers } from '../parts/paint';
import { drawEye, drawPlate } from '../parts/plate';
import { drawSegments } from '../parts/segments';
import { createSpine } from '../parts/spine';
import { drawTuft } from '../parts/textures';
import { drawBubbles } from '../parts/water';

const ABDOMEN = createSpine(
  '24,-116,35 -40,-48,31 -64,46,27 -42,136,22 16,198,14'
);
const SHUCK = createSpine('-170,-184,22 -226,-160,21 -268,-110,17 -282,-44,8');
const SHUCK_COLOR = '#D9C496';
const GILL_COLOR = '#FFFFFF';

const EMPTY_SHUCK = fadeLayers(
  0.55,
  drawSegments(SHUCK, 8, SHUCK_COLOR, { profile: [0.88, 1.02, 1] }),
  drawPlate(
    parsePoints(
      '-180,-200 -156,-218 -140,-200 -120,-216 -98,-198 -108,-168 -146,-158 -176,-166'
    ),
    SHUCK_COLOR
  ),
  drawPlate(
    parsePoints('-126,-184 -154,-176 -184,-134 -156,-140 -132,-160'),
    SHUCK_COLOR
  )
);

export const MIDGE_EMERGER: Drawing = {
  rotationDegrees: 0,
  surfaceFilmY: -208,
  layers: [
    EMPTY_SHUCK,
    drawTuft([30, 208], 26, 48, '#E9E2CE'),
    drawPlate(parsePoints('8,188 36,192 54,208 34,210 10,202'), '#8E7A56'),
    drawPlate(parsePoints('8,196 32,208 42,228 20,224 4,208'), '#A08A62'),
    drawHairs(ABDOMEN, { color: '#8E7A56', hairLength: 10, hairSpacing: 6 }),
    drawSegments(ABDOMEN, 8, '#54302A', {
      bandColor: '#F0E8DA',
      profile: [0.88, 1.02, 1],
    }),
    drawTuft([108, -180], -112, 58, GILL_COLOR),
    ...[
      '120,-108,5 98,-66,4.5 52,-32,3.6 10,10,2',
      '104,-104,5 82,-68,4.5 38,-34,3.6 -2,6,2',
    ].map((nodes) => drawTube(nodes, { color: '#8A643A' })),
    drawPlate(
      parsePoints('118,-150 146,-150 160,-124 148,-96 120,-96'),
      '#5A4028'
    ),
    drawPlate(
      parsePoints(
        '-4,-132 24,-172 76,-194 122,-184 140,-150 124,-104 76,-78 22,-86'
      ),
      '#46342A',
      {
        gloss: 0.5,
        markings: [
          drawLine('10,-142 66,-166 128,-160', '#B08E5C', 2.5, 0.5),
          drawLine('108,-186 118,-146 106,-96', '#150D08', 2),
        ],
      }
    ),
    drawPlate(
      parsePoints('92,-138 56,-132 18,-90 0,-34 10,-20 48,-46 90,-92'),
      '#A8692C',
      {
        markings: [
          strokePath(
            'M82 -126Q28 -90 8 -30M82 -126Q52 -70 14 -30M82 -126Q76 -80 36 -42',
            '#5A3210',
            1.5,
            0.6
          ),
        ],
      }
    ),
    drawEye([144, -124], 10, 14),
    drawTuft([118, -176], -58, 62, GILL_COLOR),
    drawTuft([116, -178], -80, 54, GILL_COLOR),
    drawBubbles('-36,-126,6 -66,-92,4 186,-164,5'),
  ],
  features: [
    { label: 'White gill tufts at the surface', position: [208, -218] },
    { label: 'Swollen thorax with wing pads', position: [118, -36] },
    { label: 'Slim, ringed body hanging down', position: [-128, 70] },
    { label: 'Empty shucks in the film nearby', position: [-292, -170] },
  ],
};
