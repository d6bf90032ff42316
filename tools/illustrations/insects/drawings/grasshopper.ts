import { createOutlinePath } from '../../shared/geometry';
import { strokePath } from '../../shared/paths';
import type { Drawing } from '../drawing';
import { drawLegs } from '../parts/legs';
import { drawFilament } from '../parts/limbs';
import { createRange, parsePoints } from '../parts/outline';
import { drawLine, drawPatch, transformLayers } from '../parts/paint';
import { drawEye, drawPlate } from '../parts/plate';
import { drawSegments } from '../parts/segments';
import { createSpine, getRoundedOutline, getStrip } from '../parts/spine';
import { drawMottling } from '../parts/textures';
import { drawWing } from '../parts/wing';

const DARK = '#33301A';
const OLIVE = '#93963E';
const YELLOW = '#D5C45E';
const FEMUR = createSpine(
  '70,34,20 10,-2,37 -80,-72,26 -160,-140,11 -184,-158,13'
);
const HERRINGBONE = createRange(14, 0.1, 0.74)
  .map(
    (ratio) =>
      `M${FEMUR.getPoint(ratio + 0.04, -0.62)}L${FEMUR.getPoint(ratio)}L${FEMUR.getPoint(ratio + 0.04, 0.62)}`
  )
  .join('');

const HIND_LEG = [
  drawLegs(
    { color: '#C2552E', hairLength: 12, hairSpacing: 16 },
    '-182,-156,8 -236,140,7 -180,168'
  ),
  drawPlate(getRoundedOutline(FEMUR), YELLOW, {
    gloss: 0.25,
    markings: [
      strokePath(HERRINGBONE, DARK, 2.4, 0.7),
      strokePath(
        createOutlinePath(getStrip(FEMUR, -0.66, 0.66)),
        DARK,
        1.6,
        0.6
      ),
      drawLine('-168,-146 -186,-160', DARK, 26, 0.8),
    ],
  }),
].join('');

export const GRASSHOPPER: Drawing = {
  rotationDegrees: -4,
  layers: [
    transformLayers('translate(52 -14) rotate(3)', HIND_LEG),
    drawLegs(
      { color: '#74762F' },
      '200,50,9 256,84,6 276,140,5 312,152',
      '130,56,9 160,104,6 156,150,5 186,164'
    ),
    drawFilament('268,-58,4 290,-120,3.2 330,-180,1.8', { color: '#7A5E2C' }),
    drawPlate(parsePoints('-256,8 -284,2 -298,12 -284,32 -256,38'), '#A9A04C'),
    drawSegments(
      createSpine('60,30,46 -60,40,44 -180,38,33 -272,20,15'),
      9,
      '#BDB356',
      {
        markings: [
          drawPatch('2,0 2,50 24,50 20,8', DARK, 0.5),
          drawLine('0,-22 40,-22', DARK, 2.5),
        ],
      }
    ),
    drawPlate(
      parsePoints('30,0 90,-30 190,-20 210,40 170,74 90,82 36,68'),
      OLIVE,
      { markings: [strokePath('M128 10L104 80M84 10L62 76', DARK, 3, 0.7)] }
    ),
    drawWing(
      {
        leadingEdge: '130,-14 40,14 -120,18 -260,2 -318,-20',
        trailingEdge: '-318,-20 -296,-42 -160,-50 0,-54 120,-56',
      },
      {
        color: '#94824A',
        opacity: 1,
        veinColor: '#463A1A',
        veinCount: 12,
        crossveinSpacing: 16,
        markings: [
          drawMottling('-300,-36 80,6', DARK, 60, 9),
          drawLine('120,-48 0,-46 -240,-42', YELLOW, 7, 0.5),
        ],
      }
    ),
    drawPlate(
      parsePoints('96,-60 150,-68 214,-64 222,-20 208,38 160,40 138,6 122,-34'),
      OLIVE,
      {
        markings: [
          drawPatch('140,-38 218,-44 218,-18 152,-10', DARK),
          strokePath(
            'M166 -66Q160 -10 172 40M190 -66Q184 -10 192 40',
            DARK,
            1.6,
            0.6
          ),
          drawLine('110,-50 160,-50 216,-52', YELLOW, 4),
        ],
      }
    ),
    drawFilament('256,56,4 268,78,3.4 284,84,2.6', { color: YELLOW }),
    drawPlate(
      parsePoints(
        '208,-56 242,-72 278,-56 292,-12 290,36 272,66 240,56 212,16'
      ),
      '#A3A548',
      {
        markings: [
          drawPatch('210,-44 244,-42 244,-26 212,-20', DARK),
          drawLine('262,-8 264,20 256,44', DARK, 1.8),
          drawLine('240,46 266,40 290,34', DARK, 1.8),
        ],
      }
    ),
    drawEye([260, -32], 17, 24, '#6A4622'),
    drawFilament('280,-46,4.4 324,-98,3.4 382,-138,1.8', { color: '#9A7638' }),
    drawLegs(
      { color: '#B0AC50', hairLength: 7, hairSpacing: 14 },
      '188,48,11 226,100,7 226,162,5.5 264,182',
      '124,58,12 82,112,7 92,166,5.5 54,182'
    ),
    HIND_LEG,
  ],
  features: [
    { label: 'Big hind legs for jumping', position: [10, -142] },
    { label: 'Leathery wings along the back', position: [-274, -86] },
    { label: 'Blunt head with short antennae', position: [336, -8] },
  ],
};
