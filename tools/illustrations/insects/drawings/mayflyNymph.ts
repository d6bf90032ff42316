import type { Drawing } from '../drawing';
import { drawLegs } from '../parts/legs';
import { drawFilament } from '../parts/limbs';
import { createRange, mirrorOutline, parsePoints } from '../parts/outline';
import {
  drawLine,
  drawPatch,
  fadeLayers,
  mirrorLayers,
  strokePath,
} from '../parts/paint';
import { drawEye, drawPlate } from '../parts/plate';
import { drawSegments, repeatAlongSpine } from '../parts/segments';
import { createSpine } from '../parts/spine';
import { drawMottling, drawTuft } from '../parts/textures';

const DARK = '#33230F';
const PALE = '#D2B574';
const LEG = {
  color: '#B08F50',
  bandColor: '#432D14',
  hairLength: 10,
  hairSpacing: 4,
  hasSingleClaw: true,
};
const TAIL = {
  color: '#94733C',
  bandColor: DARK,
  hairLength: 20,
  hairSpacing: 4,
};
const ABDOMEN = createSpine('50,0,50 -30,0,54 -130,0,41 -225,0,18');

const GILL = fadeLayers(
  0.85,
  drawTuft([4, 4], 40, 46, '#8B7A62'),
  drawPlate(parsePoints('0,0 2,30 24,56 56,66 58,38 34,8'), '#A89468', {
    markings: [
      drawLine('2,2 26,32 54,62', DARK, 2.2),
      strokePath(
        'M12 15l-2 20M12 15l22 4M22 28l0 20M22 28l24 4M34 42l2 16M34 42l18 3',
        DARK,
        1,
        0.6
      ),
    ],
  })
);

export const MAYFLY_NYMPH: Drawing = {
  rotationDegrees: -27,
  layers: [
    drawFilament('-220,-9,5.5 -320,-42,4 -420,-92,2.4 -500,-150,0.8', TAIL),
    drawFilament('-220,0,5.5 -330,2,4 -440,-2,2.4 -535,-14,0.8', TAIL),
    drawFilament('-220,9,5.5 -320,44,4 -415,84,2.4 -505,112,0.8', TAIL),
    drawLegs(
      LEG,
      '196,-36,17 228,-128,8 302,-146,5.5 344,-132',
      '140,-46,18 112,-152,8 150,-222,5.5 182,-248',
      '80,-44,18 4,-142,8 -78,-184,5.5 -124,-192',
      '196,36,17 220,130,8 294,158,5.5 338,152',
      '140,46,18 104,150,8 126,228,5.5 154,258',
      '80,44,18 0,138,8 -74,192,5.5 -118,206'
    ),
    ...[-0.85, 0.85].map((offset) =>
      repeatAlongSpine(ABDOMEN, createRange(7, 0.1, 0.7), offset, GILL)
    ),
    drawSegments(ABDOMEN, 10, '#6F4F24', {
      bandColor: DARK,
      profile: [0.9, 1, 1.05],
      markings: [
        mirrorLayers(
          drawPatch('10,10 12,22 27,25 24,13', PALE, 0.6),
          drawPatch('8,38 10,48 30,48 26,40', PALE, 0.55)
        ),
        drawLine('6,0 34,0', PALE, 4, 0.55),
      ],
    }),
    drawPlate(
      mirrorOutline('184,0 178,-46 140,-60 90,-58 52,-44 44,0'),
      '#73522A',
      {
        markings: [
          drawMottling('44,-60 184,60', DARK, 70, 8),
          mirrorLayers(
            drawPatch('168,-16 160,-38 138,-42 146,-22', PALE, 0.55),
            drawPatch('128,-8 122,-18 100,-10', PALE, 0.6)
          ),
          drawLine('184,0 60,0', PALE, 3),
        ],
      }
    ),
    mirrorLayers(
      drawPlate(
        parsePoints('130,-52 84,-60 34,-48 4,-26 26,-10 76,-6 106,-24'),
        '#3E2C17',
        {
          gloss: 0.3,
          markings: [
            strokePath(
              'M122 -48Q60 -52 14 -28M122 -48Q70 -38 22 -18M122 -48Q86 -26 46 -12',
              '#A58650',
              1.3,
              0.55
            ),
          ],
        }
      )
    ),
    drawPlate(
      mirrorOutline('226,0 226,-40 212,-56 182,-52 174,-28 172,0'),
      '#7C5A2C',
      {
        markings: [
          drawMottling('172,-56 228,56', DARK, 40, 7),
          mirrorLayers(
            drawPatch('220,-46 208,-56 184,-50 196,-42', PALE),
            drawPatch('208,-12 204,-28 190,-18', PALE, 0.6)
          ),
          drawLine('226,0 172,0', PALE, 3),
        ],
      }
    ),
    mirrorLayers(
      drawFilament('280,-20,3.2 326,-42,2 380,-56,0.7', { color: '#9A7C46' })
    ),
    drawPlate(
      mirrorOutline('296,0 288,-28 264,-48 234,-48 222,-26 220,0'),
      '#82602F',
      {
        markings: [
          drawMottling('220,-50 296,50', DARK, 50, 6),
          strokePath('M222 0H252L274 -20M252 0L274 20', PALE, 2.5, 0.7),
        ],
      }
    ),
    drawEye([246, -37], 16, 13),
    drawEye([246, 37], 16, 13),
  ],
  features: [
    { label: 'Three tails (a few kinds have two)', position: [-360, -122] },
    { label: 'Gills along the abdomen', position: [-140, 140] },
    { label: 'Dark wing pads on the back', position: [142, 0] },
    { label: 'Short, fine antennae', position: [378, 4] },
  ],
};
