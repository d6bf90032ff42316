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
  mirrorOutline('42,0 40,-40 20,-56 -24,-72 -60,-76 -52,-48 -32,-20 -28,0'),
  DARK,
  {
    gloss: 0.3,
    markings: [
      mirrorLayers(
        drawPatch('28,-16 30,-40 10,-46 2,-30 12,-24', GOLD),
        drawPatch('0,-56 -26,-64 -48,-62 -30,-50', GOLD),
        drawLine('6,-8 -8,-14 -12,-30 -26,-38', GOLD, 5)
      ),
      mirrorLayers(
        drawLine('-60,-76 -52,-48 -32,-20 -28,0', '#F2D488', 9, 0.9)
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
      ...[146, 66, -14].map((x) => drawTuft([x, -46], -112, 50, '#E2D2A8')),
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
    drawPlate(mirrorOutline('220,0 200,-34 100,-44 10,-46 -6,0'), '#A87C36'),
    transformLayers('translate(26 0)', WING_PADS),
    transformLayers('translate(104 0)', WING_PADS),
    drawPlate(
      mirrorOutline('294,0 290,-24 268,-40 244,-56 218,-48 210,0'),
      '#C89A42',
      {
        markings: [
          drawPatch(
            '288,-22 256,-42 238,-24 234,0 238,24 256,42 288,22 280,0',
            DARK,
            0.9
          ),
          mirrorLayers(
            drawPatch('252,-14 258,-24 244,-22', GOLD),
            drawLine('236,-16 226,-34 224,-50', DARK, 7)
          ),
          drawPatch('272,0 258,-6 246,0 258,6', GOLD),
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
    { label: 'Two pairs of patterned wing pads', position: [26, -146] },
    { label: 'Long antennae', position: [384, 16] },
  ],
};
