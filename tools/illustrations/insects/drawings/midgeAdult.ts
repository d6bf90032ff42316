import type { Drawing } from '../drawing';
import { drawLegs } from '../parts/legs';
import { drawFilament, drawHairs, drawTube } from '../parts/limbs';
import { createEllipse, parsePoints } from '../parts/outline';
import { drawLine, drawPatch, transformLayers } from '../parts/paint';
import { drawEye, drawPlate } from '../parts/plate';
import { drawSegments } from '../parts/segments';
import { createSpine } from '../parts/spine';
import { drawWing } from '../parts/wing';

const ABDOMEN = createSpine('70,4,24 -40,22,22 -160,26,17 -270,10,11');
const PLUME = { color: '#6A5E4C', hairLength: 52, hairSpacing: 2.2 };
const WING = {
  leadingEdge: '104,-30 10,-76 -110,-112 -196,-112',
  trailingEdge: '-196,-112 -186,-80 -100,-38 0,-16 56,-12 92,-22',
};
const WING_STYLE = {
  color: '#E8EFF2',
  opacity: 0.5,
  veinColor: '#6B655C',
  veinCount: 6,
  crossveinSpacing: 900,
};

export const MIDGE_ADULT: Drawing = {
  rotationDegrees: -8,
  layers: [
    transformLayers('rotate(17 104 -30)', drawWing(WING, WING_STYLE)),
    drawLegs(
      { color: '#6F6650' },
      '150,30,5.5 236,92,3.8 296,146,2.8 380,186',
      '124,40,5.5 176,98,3.8 200,162,2.8 262,204',
      '92,36,5.5 -10,74,3.8 -92,150,2.8 -186,190'
    ),
    drawHairs(ABDOMEN, { color: '#7A7258', hairLength: 17, hairSpacing: 4 }),
    drawTube('-266,6,5 -288,-2,4 -302,4,1.5', { color: '#4A4636' }),
    drawTube('-266,14,5 -288,18,4 -302,10,1.5', { color: '#4A4636' }),
    drawSegments(ABDOMEN, 8, '#4F5238', { bandColor: '#D0CEA4' }),
    drawPlate(
      parsePoints(
        '54,-6 68,-32 88,-40 120,-66 164,-62 186,-30 170,14 144,48 118,52 94,38 64,28'
      ),
      '#6C6C4C',
      {
        markings: [
          drawPatch('90,-46 124,-68 164,-60 176,-36 136,-46', '#26241A'),
          drawPatch('100,26 150,16 138,50 104,50', '#33301F'),
          drawLine('66,-18 120,-22 178,-14', '#1C1A10', 1.6),
          drawLine('132,-22 138,10 126,50', '#1C1A10', 1.4),
        ],
      }
    ),
    drawWing(WING, WING_STYLE),
    drawTube('82,4,2 64,-2,2 54,-6,6 46,-8,3', { color: '#E0D8B0' }),
    drawFilament('206,-12,3 226,-80,2 236,-150,0.8', PLUME),
    drawFilament('204,20,2.6 216,28,2.2 222,38,1.4', { color: '#6F6650' }),
    drawPlate(createEllipse([194, 4], 22, 24), '#6C6C4C'),
    drawEye([198, 4], 14, 18),
    drawFilament('214,-10,3 268,-56,2 322,-104,0.8', PLUME),
    drawPlate(createEllipse([214, -11], 8), '#3E3828'),
    drawLegs(
      { color: '#AFA174', hairLength: 6 },
      '156,34,6 244,62,4 336,26,3 420,-40',
      '128,44,6.5 140,118,4.2 116,182,3 156,232',
      '96,42,6.5 26,108,4.2 -14,184,3 -98,228'
    ),
  ],
  features: [
    { label: 'Two clear wings, shorter than the body', position: [0, -176] },
    { label: 'Feathery antennae on males', position: [316, -166] },
    { label: 'Long legs, like a mosquito', position: [64, 164] },
    { label: 'No tails', position: [-270, 66] },
  ],
};
