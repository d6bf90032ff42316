import type { Drawing } from '../drawing';
import { drawLegs } from '../parts/legs';
import { drawTube } from '../parts/limbs';
import { createEllipse, parsePoints } from '../parts/outline';
import { drawLine, drawPatch, transformLayers } from '../parts/paint';
import { drawEye, drawPlate } from '../parts/plate';
import { drawSegments } from '../parts/segments';
import { createSpine } from '../parts/spine';
import { drawWing } from '../parts/wing';

const BLUE = '#3FA3DC';
const BLACK = '#161C24';
const LEG = { color: '#3C4854', hairLength: 10, hairSpacing: 11 };
const WING = {
  leadingEdge: '176,-42 80,-84 -60,-156 -180,-196 -236,-184',
  trailingEdge: '-236,-184 -216,-140 -130,-96 -20,-76 80,-66 170,-36',
};
const WING_STYLE = {
  color: '#E8F2F8',
  opacity: 0.28,
  veinColor: '#3A424C',
  veinCount: 13,
  crossveinSpacing: 19,
  markings: [drawLine('-176,-188 -196,-190', BLACK, 10, 0.9)],
};

export const DAMSELFLY_ADULT: Drawing = {
  rotationDegrees: -22,
  layers: [
    transformLayers('rotate(4 176 -42)', drawWing(WING, WING_STYLE)),
    drawLegs(
      { ...LEG, color: '#252D36' },
      '254,14,5 304,50,3.4 322,98,2.6 344,112',
      '220,30,5 260,84,3.4 262,134,2.6 284,150',
      '184,36,5 170,96,3.4 132,134,2.6 128,156'
    ),
    drawTube('-372,52,6 -392,52,4 -402,60,1.5', { color: BLACK }),
    drawSegments(createSpine('-296,34,12.5 -340,44,14 -378,55,11'), 3, BLUE),
    drawSegments(
      createSpine('140,8,17 60,12,12 -80,14,11 -200,20,11 -300,35,12.5'),
      6,
      BLUE,
      {
        bandColor: BLACK,
        profile: [1, 0.95, 1.05],
        markings: [drawPatch('20,54 32,10 42,-10 42,54', BLACK, 0.9)],
      }
    ),
    drawPlate(createEllipse([254, -6], 22, 21), BLUE, {
      markings: [drawLine('236,-22 274,-18', BLACK, 18, 0.9)],
    }),
    drawPlate(
      parsePoints(
        '130,-6 150,-34 180,-46 220,-34 246,-14 240,16 212,34 172,36 136,22'
      ),
      BLUE,
      {
        markings: [
          drawPatch('140,26 200,22 236,26 190,48', '#D5ECF4'),
          drawLine('166,-48 212,-42 248,-18', BLACK, 13, 0.95),
          drawLine('156,-30 200,-18 238,8', BLACK, 9, 0.95),
          drawLine('140,-8 176,4 204,30', BLACK, 2.5),
        ],
      }
    ),
    transformLayers('rotate(-2 176 -42)', drawWing(WING, WING_STYLE)),
    drawTube('306,-10,1.8 326,-18,1.2 342,-18,0.5', { color: BLACK }),
    drawEye([300, -30], 15, 16, '#1F5F96'),
    drawPlate(
      parsePoints('272,-16 290,-30 308,-18 318,2 306,16 280,14'),
      BLUE,
      {
        markings: [
          drawLine('276,4 286,-14 298,-30', BLACK, 20, 0.9),
          drawLine('302,14 314,-8', BLACK, 3),
        ],
      }
    ),
    drawEye([278, 12], 17, 18, '#2578B8'),
    drawLegs(
      LEG,
      '248,14,6 282,64,3.8 288,116,2.8 310,134',
      '212,34,6 226,96,3.8 214,148,2.8 234,168',
      '176,38,6 132,92,3.8 88,138,2.8 64,150'
    ),
  ],
  features: [
    { label: 'Wings held together over the back', position: [20, -178] },
    { label: 'Long, matchstick-thin body', position: [-130, 68] },
    { label: 'Eyes set wide apart', position: [312, -82] },
  ],
};
