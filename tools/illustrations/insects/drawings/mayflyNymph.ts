import { strokePath } from '../../shared/paths';
import type { Drawing } from '../drawing';
import { drawLegs } from '../parts/legs';
import { drawFilament } from '../parts/limbs';
import { createRange, mirrorOutline, parsePoints } from '../parts/outline';
import { drawLine, drawPatch, fadeLayers, mirrorLayers } from '../parts/paint';
import { drawEye, drawPlate } from '../parts/plate';
import { drawSegments, repeatAlongSpine } from '../parts/segments';
import { createSpine } from '../parts/spine';
import { drawMottling } from '../parts/textures';

const DARK = '#33230F';
const PALE = '#DCC690';
const BODY_COLOR = '#7A5C30';
const LEG = {
  color: '#C4AC74',
  bandColor: '#7A5C30',
  hairLength: 5,
  hasSingleClaw: true,
};
const TAIL = {
  color: '#A88C56',
  bandColor: DARK,
  hairLength: 14,
  hairSpacing: 2.5,
};
const ABDOMEN = createSpine('80,0,41 -10,2,44 -120,6,33 -230,0,15');

const GILL = fadeLayers(
  0.85,
  drawPlate(parsePoints('0,0 10,26 36,52 70,70 50,36 22,8'), '#A08C60', {
    markings: [
      drawLine('2,2 32,34 66,66', DARK, 2.4),
      strokePath(
        'M14 15l2 18M14 15l19 3M26 28l3 19M26 28l21 4M40 42l4 15M40 42l16 5',
        DARK,
        1.1,
        0.7
      ),
    ],
  })
);

export const MAYFLY_NYMPH: Drawing = {
  // At this angle the tails fit in the square crop that the classifier reads.
  rotationDegrees: -42,
  layers: [
    drawFilament('-224,-8,4.5 -314,-26,3.2 -408,-54,2 -494,-96,0.6', TAIL),
    drawFilament('-224,0,4.5 -320,-6,3.2 -410,-12,2 -496,-24,0.6', TAIL),
    drawFilament('-224,8,4.5 -318,16,3.2 -412,32,2 -504,60,0.6', TAIL),
    mirrorLayers(
      drawLegs(
        LEG,
        '204,-24,8 176,-80,4.5 148,-112,3.2 122,-122',
        '160,-36,8.5 112,-86,4.5 72,-110,3.2 44,-116',
        '110,-34,8.5 50,-82,4.5 4,-108,3.2 -26,-112'
      )
    ),
    ...[-0.85, 0.85].map((offset) =>
      repeatAlongSpine(ABDOMEN, createRange(7, 0.1, 0.7), offset, GILL)
    ),
    drawSegments(ABDOMEN, 10, '#8C6C38', {
      profile: [0.94, 1, 1.03],
      markings: [
        mirrorLayers(
          drawPatch('8,34 10,48 32,48 28,36', PALE, 0.5),
          drawLine('8,10 24,18', DARK, 7, 0.5)
        ),
        drawLine('6,0 34,0', PALE, 6, 0.5),
      ],
    }),
    drawPlate(
      mirrorOutline('204,0 196,-36 160,-48 110,-48 76,-36 68,0'),
      BODY_COLOR,
      {
        markings: [
          drawMottling('68,-50 204,50', DARK, 70, 7),
          mirrorLayers(
            drawLine('190,-14 168,-22 140,-12', PALE, 4, 0.4),
            drawPatch('186,-30 176,-42 160,-36', PALE, 0.4)
          ),
          drawLine('204,0 70,0', PALE, 2.5),
        ],
      }
    ),
    mirrorLayers(
      drawPlate(
        parsePoints('156,-44 110,-50 62,-40 36,-22 56,-8 100,-5 130,-22'),
        '#1F160C',
        {
          gloss: 0.3,
          markings: [
            strokePath(
              'M148 -42Q90 -44 44 -24M148 -42Q98 -32 52 -15M148 -42Q112 -22 74 -10',
              '#A58650',
              1.3,
              0.55
            ),
          ],
        }
      )
    ),
    drawPlate(
      mirrorOutline('226,0 224,-26 214,-36 198,-38 196,-20 196,0'),
      BODY_COLOR,
      {
        markings: [
          drawMottling('196,-38 226,38', DARK, 24, 6),
          drawLine('226,0 196,0', PALE, 2.5),
        ],
      }
    ),
    mirrorLayers(
      drawFilament('266,-12,2.4 296,-30,1.2 320,-58,0.5', { color: '#B49C68' })
    ),
    drawPlate(
      mirrorOutline('284,0 277,-28 256,-47 228,-46 218,-26 218,0'),
      '#8C6C38',
      {
        markings: [
          drawMottling('218,-56 288,56', DARK, 90, 5),

          drawLine('222,0 268,0', PALE, 3, 0.5),
        ],
      }
    ),
    drawEye([240, -31], 14, 11),
    drawEye([240, 31], 14, 11),
  ],
  features: [
    { label: 'Three tails (a few kinds have two)', position: [-330, -94] },
    { label: 'Gills along the abdomen', position: [-130, 146] },
    { label: 'Dark wing pads on the back', position: [170, 0] },
    { label: 'One claw on each foot', position: [130, 176] },
  ],
};
