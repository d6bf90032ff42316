import { strokePath } from '../../shared/paths';
import type { Drawing } from '../drawing';
import { drawLegs } from '../parts/legs';
import { drawFilament, drawHairs } from '../parts/limbs';
import { mirrorOutline, parsePoints } from '../parts/outline';
import {
  drawLine,
  drawPatch,
  fadeLayers,
  mirrorLayers,
  transformLayers,
} from '../parts/paint';
import { drawEye, drawPlate } from '../parts/plate';
import { drawSegments } from '../parts/segments';
import { createSpine } from '../parts/spine';
import { drawMottling } from '../parts/textures';

const DARK = '#35381A';
const PALE = '#D5D48E';
const PADDLE = drawPlate(
  mirrorOutline('4,0 -30,-11 -100,-29 -164,-27 -204,0'),
  '#B2B06A',
  {
    gloss: 0.25,
    markings: [
      ...[-104, -152].map((x) =>
        drawLine(`${x},-32 ${x - 6},0 ${x},32`, DARK, 18, 0.25)
      ),
      drawHairs(createSpine('0,0 -200,0'), {
        color: DARK,
        hairLength: 42,
        hairSpacing: 7,
      }),
      drawLine('0,0 -200,0', DARK, 3),
    ],
  }
);

export const DAMSELFLY_NYMPH: Drawing = {
  rotationDegrees: -27,
  layers: [
    ...[36, -24, 6].map((angle) =>
      transformLayers(
        `translate(-216 -4) rotate(${angle})`,
        fadeLayers(0.92, PADDLE)
      )
    ),
    mirrorLayers(
      drawLegs(
        {
          color: '#B6B468',
          bandColor: '#55552A',
          hairLength: 5,
          hairSpacing: 9,
        },
        '214,-16,7.5 244,-88,5 312,-116,3.6 348,-112',
        '176,-26,8 168,-118,5 218,-182,3.6 250,-200',
        '140,-26,8 72,-120,5 -8,-172,3.6 -48,-180'
      ),
      drawFilament('286,-14,3.6 322,-28,2.4 362,-52,0.8', { color: '#9A9A54' })
    ),
    drawSegments(
      createSpine('120,0,26 10,8,25 -110,8,21 -220,-4,15'),
      10,
      '#828C3E',
      {
        bandColor: DARK,
        markings: [
          mirrorLayers(drawPatch('6,12 8,30 26,28 28,12', DARK, 0.4)),
          drawLine('0,0 40,0', PALE, 8, 0.6),
        ],
      }
    ),
    drawPlate(mirrorOutline('204,0 196,-28 160,-37 120,-31 104,0'), '#7C863C', {
      markings: [
        drawMottling('104,-36 204,36', DARK, 50, 6),
        drawLine('204,0 140,0', PALE, 3),
      ],
    }),
    mirrorLayers(
      drawPlate(
        parsePoints('140,-28 90,-35 36,-28 22,-18 80,-14 130,-14'),
        '#666530'
      ),
      drawPlate(
        parsePoints('158,-20 100,-23 44,-16 28,-6 90,-2 148,-4'),
        '#55532A',
        { markings: [drawLine('150,-12 90,-13 36,-8', PALE, 1.2)] }
      )
    ),
    drawPlate(mirrorOutline('234,0 228,-20 206,-27 196,-16 194,0'), '#8A9246'),
    drawPlate(
      mirrorOutline('290,0 286,-18 276,-44 250,-50 234,-36 234,0'),
      '#949A4C',
      {
        markings: [
          drawMottling('230,-46 296,46', DARK, 50, 5),
          strokePath('M232 0H252L268 -22M252 0L268 22', PALE, 2, 0.7),
        ],
      }
    ),
    drawEye([264, -46], 19, 15, '#41401C'),
    drawEye([264, 46], 19, 15, '#41401C'),
  ],
  features: [
    { label: 'Three paddle-shaped tails', position: [-270, 96] },
    { label: 'Long, slim body with no side gills', position: [-90, -58] },
    { label: 'Head wider than the body', position: [338, 0] },
  ],
};
