import type { Drawing } from '../drawing';
import { drawLegs } from '../parts/legs';
import { drawFilament } from '../parts/limbs';
import { mirrorOutline } from '../parts/outline';
import {
  drawLine,
  drawPatch,
  mirrorLayers,
  transformLayers,
} from '../parts/paint';
import { drawEye, drawPlate } from '../parts/plate';
import { drawSegments } from '../parts/segments';
import { createSpine } from '../parts/spine';
import { drawTuft } from '../parts/textures';

const DARK = '#38230E';
const GOLD = '#DDAE4E';
const FILAMENT = { color: '#B07E32', hairLength: 7, hairSpacing: 8 };
const WING_PADS = drawPlate(
  mirrorOutline('44,0 42,-44 20,-62 -24,-72 -56,-68 -50,-42 -36,-18 -36,0'),
  DARK,
  {
    gloss: 0.3,
    markings: [
      mirrorLayers(
        drawPatch('28,-16 30,-40 10,-46 2,-30 12,-24', GOLD),
        drawPatch('0,-56 -26,-64 -48,-62 -30,-50', GOLD),
        drawPatch('-4,-8 -8,-28 -24,-30 -22,-12', GOLD)
      ),
      drawLine('42,0 -34,0', GOLD, 3),
    ],
  }
);

export const STONEFLY_NYMPH: Drawing = {
  rotationDegrees: -27,
  layers: [
    mirrorLayers(
      drawFilament('-236,-16,7 -320,-46,5 -410,-88,3 -490,-110,1', FILAMENT),
      drawFilament('280,-30,4.5 346,-58,3.2 416,-100,2 462,-152,0.8', FILAMENT),
      ...[146, 66, -14].map((x) => drawTuft([x, -46], -112, 50, '#F4EEDC')),
      drawLegs(
        {
          color: '#CB9C46',
          bandColor: '#4E3010',
          hairLength: 15,
          hairSpacing: 3,
        },
        '182,-42,18 206,-132,9 282,-160,6 322,-158',
        '104,-50,19 84,-156,9 128,-230,6 160,-254',
        '24,-50,20 -52,-152,9 -144,-196,6 -186,-204'
      )
    ),
    drawSegments(
      createSpine('0,0,49 -80,0,50 -170,0,41 -244,0,27'),
      9,
      '#D0A044',
      {
        bandColor: DARK,
        profile: [0.95, 1, 1.02],
        markings: [
          drawPatch('20,-54 24,-24 16,0 24,24 20,54 44,54 44,-54', DARK, 0.7),
        ],
      }
    ),
    transformLayers('translate(26 0)', WING_PADS),
    transformLayers('translate(104 0)', WING_PADS),
    drawPlate(
      mirrorOutline('298,0 292,-26 272,-46 240,-56 216,-44 210,0'),
      '#C89A42',
      {
        markings: [
          drawPatch(
            '288,-22 262,-34 240,-22 236,0 240,22 262,34 288,22 278,0',
            DARK,
            0.9
          ),
          drawLine('262,-20 272,-10 262,0 272,10 262,20', GOLD, 4),
        ],
      }
    ),
    drawPlate(
      mirrorOutline('218,0 216,-42 204,-57 164,-55 150,-40 146,0'),
      DARK,
      {
        gloss: 0.3,
        markings: [
          mirrorLayers(
            drawPatch('204,-14 204,-42 186,-46 164,-42 162,-18 180,-28', GOLD)
          ),
          drawLine('216,0 148,0', GOLD, 3),
        ],
      }
    ),
    drawEye([248, -45], 12, 10),
    drawEye([248, 45], 12, 10),
  ],
  features: [
    { label: 'Only two tails', position: [-370, 0] },
    { label: 'No gills along the abdomen', position: [-150, 92] },
    { label: 'Two pairs of patterned wing pads', position: [28, -132] },
    { label: 'Long antennae', position: [384, 16] },
  ],
};
