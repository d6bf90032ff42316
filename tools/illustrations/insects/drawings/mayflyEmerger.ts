import type { Drawing } from '../drawing';
import { drawLegs } from '../parts/legs';
import { drawFilament } from '../parts/limbs';
import { drawDunForebody, DUN_WING_STYLE } from '../parts/mayfly';
import { createRange, parsePoints } from '../parts/outline';
import {
  drawLine,
  drawPatch,
  fadeLayers,
  strokePath,
  transformLayers,
} from '../parts/paint';
import { drawPlate } from '../parts/plate';
import { drawSegments, repeatAlongSpine } from '../parts/segments';
import { createSpine } from '../parts/spine';
import { drawMottling } from '../parts/textures';
import { drawBubbles, drawSurfaceFilm } from '../parts/water';
import { drawWing } from '../parts/wing';

const SHUCK = createSpine('70,62,44 -20,92,46 -120,150,35 -200,220,15');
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
  layers: [
    drawSurfaceFilm([-10, 34], 880, 330),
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
      ...[-0.85, 0.85].map((offset) =>
        repeatAlongSpine(SHUCK, createRange(6, 0.22, 0.72), offset, GILL)
      ),
      drawSegments(SHUCK, 10, '#B48C4C', {
        bandColor: '#5A3D1A',
        profile: [0.9, 1, 1.05],
      })
    ),
    drawSegments(
      createSpine('92,-14,33 40,26,32 -6,66,29 -44,96,22'),
      6,
      '#969A4C',
      { bandColor: '#E2DA9E' }
    ),
    drawPlate(
      parsePoints(
        '-62,92 -20,70 30,58 60,44 84,54 112,40 150,46 186,40 214,62 196,88 140,98 70,114 -10,136 -50,130'
      ),
      '#9C7640',
      {
        markings: [
          drawMottling('-60,40 214,136', '#4A3014', 70, 7),
          strokePath(
            'M-24 70q20 30 16 66M10 60q20 30 16 70M48 48q18 30 12 70M116 40q12 30 4 64M164 42q10 24 0 54',
            '#3A260F',
            1.6,
            0.7
          ),
          drawPatch('112,54 70,58 34,84 84,84', '#3E2C17'),
          drawPatch('182,56 196,56 198,70 184,70', '#E3D2A6'),
        ],
      }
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
      '150,-14,8 222,-16,5 256,22,3.6 292,36'
    ),
    drawBubbles('-110,70,7 -140,88,4 250,96,6'),
  ],
  features: [
    { label: 'Crumpled wings, still unfolding', position: [-96, -130] },
    { label: 'Nymph shuck trailing behind', position: [-96, 250] },
    { label: 'Hangs in the surface film', position: [-240, 34] },
  ],
};
