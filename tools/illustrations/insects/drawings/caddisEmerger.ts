import type { Drawing } from '../drawing';
import { drawLegs } from '../parts/legs';
import { drawFilament, drawTube } from '../parts/limbs';
import { createRange, parsePoints } from '../parts/outline';
import { drawLine, drawPatch, fillShape, strokePath } from '../parts/paint';
import { drawEye, drawPlate } from '../parts/plate';
import { drawSegments, repeatAlongSpine } from '../parts/segments';
import { createSpine } from '../parts/spine';
import { drawTuft } from '../parts/textures';
import { drawBubbles, drawSurfaceFilm } from '../parts/water';

const ABDOMEN = createSpine(
  '60,-50,52 -34,-4,60 -100,76,53 -112,160,38 -80,222,17'
);
const LIMB = { color: '#B48A4C' };

export const CADDIS_EMERGER: Drawing = {
  rotationDegrees: 0,
  layers: [
    drawSurfaceFilm([40, -206], 760, 470),
    fillShape(
      parsePoints(
        '196,-186 110,-172 30,-118 -76,-64 -160,50 -166,170 -100,250 -52,232 -56,150 -14,70 90,4 210,-84'
      ),
      '#FFFFFF',
      0.55
    ),
    drawLegs(
      { color: '#8A6534', hairLength: 20, hairSpacing: 3 },
      '140,-70,8 222,-22,6 246,62,4.5 226,136'
    ),
    drawFilament('212,-152,4 258,-128,3.4 248,-40,3 170,100,2.2 60,226,0.8', {
      color: '#6E4E26',
    }),
    drawTube('-86,218,6 -62,246,4 -36,252,1', { ...LIMB, hairLength: 12 }),
    drawSegments(ABDOMEN, 9, '#8FAE48', {
      bandColor: '#DDE3A0',
      profile: [0.92, 1.03, 0.97],
      markings: [
        drawPatch('4,26 4,54 28,54 28,26', '#54502A', 0.65),
        drawLine('0,-6 40,-6', '#33301A', 4),
      ],
    }),
    repeatAlongSpine(
      ABDOMEN,
      createRange(6, 0.27, 0.82),
      0.05,
      drawTuft([0, 0], -35, 26, '#F0EED0')
    ),
    drawPlate(
      parsePoints(
        '30,-88 70,-128 126,-156 168,-146 180,-100 140,-52 84,-18 44,-34'
      ),
      '#96692F',
      {
        markings: [
          drawPatch('40,-100 120,-162 160,-150 110,-118 60,-84', '#4A2F12'),
          drawLine('134,-154 148,-120 172,-94', '#2C1A08', 2),
          drawLine('66,-124 82,-86 116,-40', '#2C1A08', 2),
        ],
      }
    ),
    drawLegs(
      LIMB,
      '164,-88,9 176,-16,6.5 124,48,5 72,92',
      '112,-48,9 96,36,6.5 34,110,5 -14,176'
    ),
    drawLegs(
      { ...LIMB, hairLength: 22, hairSpacing: 3 },
      '140,-66,9 142,22,6.5 100,110,5 42,174'
    ),
    drawPlate(
      parsePoints('122,-104 80,-88 26,-28 -8,50 -6,84 30,68 92,10 130,-60'),
      '#4B3823',
      {
        markings: [
          strokePath(
            'M118 -90Q40 -30 -2 72M118 -90Q66 -10 8 72M118 -90Q92 -6 28 62',
            '#B99A64',
            1.6,
            0.55
          ),
        ],
      }
    ),
    drawTube('208,-100,5 212,-70,4 196,-46,2', LIMB),
    drawPlate(
      parsePoints('160,-146 186,-170 218,-160 230,-126 214,-94 178,-102'),
      '#A87A38'
    ),
    drawEye([200, -130], 18, 19),
    drawFilament(
      '208,-162,5 164,-166,4 84,-122,3.5 0,-34,3 -42,70,2.2 -36,190,0.9',
      { color: '#C39A58' }
    ),
    drawBubbles(
      '-52,-70,9 -84,-48,6 -118,-8,10 -150,52,6 -160,112,9 -150,184,6 8,-104,7 48,-134,5 -108,-92,7 -86,-140,10 -124,-166,5 -28,-84,4 -138,22,4'
    ),
  ],
  features: [
    { label: 'Sheath of sparkling bubbles', position: [-176, -12] },
    { label: 'Dark wing pads slung low', position: [104, 34] },
    { label: 'Long legs and antennae swept back', position: [160, 176] },
    { label: 'Plump, curved body with no tails', position: [-158, 232] },
  ],
};
