import type { Drawing } from '../drawing';
import { drawLegs } from '../parts/legs';
import { drawFilament } from '../parts/limbs';
import { drawDunForebody, DUN_WING_STYLE } from '../parts/mayfly';
import { createRange, parsePoints } from '../parts/outline';
import {
  drawLine,
  drawPatch,
  fadeLayers,
  transformLayers,
} from '../parts/paint';
import { drawPlate } from '../parts/plate';
import { drawSegments, repeatAlongSpine } from '../parts/segments';
import { createSpine } from '../parts/spine';
import { drawMottling } from '../parts/textures';
import { drawBubbles } from '../parts/water';
import { drawWing } from '../parts/wing';

const SHUCK = createSpine('66,80,34 -24,102,39 -120,154,31 -200,220,14');
const SHUCK_COLOR = '#B48C4C';
const SHUCK_LIMB = {
  color: '#B08D52',
  bandColor: '#6B4C24',
  hairLength: 7,
  hasSingleClaw: true,
};
const TAIL = { color: '#94733C', hairLength: 17, hairSpacing: 4 };
const GILL = drawPlate(
  parsePoints('0,0 2,22 20,40 38,42 36,20 20,4'),
  '#C2AA78',
  { markings: [drawLine('2,2 34,38', '#4A3418', 1.5)] }
);
const UNFOLDING_WING = {
  leadingEdge: '138,-38 140,-110 104,-190 44,-238 6,-238',
  trailingEdge: '6,-238 -6,-210 8,-176 2,-140 28,-108 44,-68 102,-32',
};

export const MAYFLY_EMERGER: Drawing = {
  rotationDegrees: 0,
  surfaceFilmY: 34,
  layers: [
    fadeLayers(
      0.8,
      drawFilament('-196,214,4 -280,240,2.6 -376,240,0.8', TAIL),
      drawFilament('-198,218,4 -272,270,2.6 -360,302,0.8', TAIL),
      drawFilament('-196,222,4 -244,290,2.6 -306,346,0.8', TAIL),
      drawLegs(
        SHUCK_LIMB,
        '150,78,11 204,128,6 196,184,4 214,212',
        '110,90,11 134,156,6 106,208,4 112,240',
        '66,96,11 56,168,6 10,212,4 0,244'
      ),
      repeatAlongSpine(SHUCK, createRange(6, 0.3, 0.75), 0.85, GILL)
    ),
    drawSegments(
      createSpine('92,-14,33 44,26,32 4,66,29 -36,98,22'),
      6,
      '#969A4C',
      { bandColor: '#E2DA9E' }
    ),
    fadeLayers(
      0.86,
      drawSegments(SHUCK, 10, SHUCK_COLOR, {
        bandColor: '#5A3D1A',
        profile: [0.9, 1, 1.05],
      }),
      repeatAlongSpine(SHUCK, createRange(7, 0.12, 0.72), -0.2, GILL),
      drawPlate(
        parsePoints('166,58 190,48 216,60 220,84 196,96 170,88'),
        SHUCK_COLOR,
        { markings: [drawPatch('190,58 204,60 204,74 190,72', '#EADBB4')] }
      ),
      drawPlate(
        parsePoints(
          '46,52 66,46 84,58 108,42 130,52 156,42 178,52 176,90 130,104 66,112 50,88'
        ),
        SHUCK_COLOR,
        {
          markings: [
            drawMottling('44,40 180,112', '#4A3014', 40, 7),
            drawLine('150,44 156,70 148,100', '#3A260F', 1.6),
          ],
        }
      ),
      drawPlate(parsePoints('124,58 84,58 36,74 24,92 70,92 112,78'), '#5A4022')
    ),
    drawLegs(
      { color: '#847A48' },
      '196,-60,6.5 276,-78,4.2 342,-34,3.2 388,-10',
      '156,-30,6.5 236,-36,4.2 288,6,3.2 328,34'
    ),
    transformLayers(
      'translate(14 6) rotate(-24)',
      transformLayers(
        'rotate(17 120 -36)',
        drawWing(UNFOLDING_WING, {
          ...DUN_WING_STYLE,
          color: '#75818D',
          veinCount: 14,
        })
      ),
      drawDunForebody(),
      drawWing(UNFOLDING_WING, {
        ...DUN_WING_STYLE,
        veinCount: 14,
        markings: [
          drawLine('112,-50 76,-120 58,-170 16,-216', '#46515C', 13, 0.3),
        ],
      })
    ),
    drawLegs(
      { color: '#BDB070', bandColor: '#8A7C44' },
      '194,-50,8 272,-52,5 320,8,3.6 364,34',
      '150,-14,8 222,-16,5 256,22,3.6 292,36',
      '94,0,8 152,14,5 178,34,3.6 212,38'
    ),
    drawBubbles('-110,70,7 -140,88,4 250,96,6'),
  ],
  features: [
    { label: 'Crumpled wings, still unfolding', position: [-96, -130] },
    { label: 'Nymph shuck trailing behind', position: [-92, 244] },
    { label: 'Hangs in the surface film', position: [-240, 34] },
  ],
};
