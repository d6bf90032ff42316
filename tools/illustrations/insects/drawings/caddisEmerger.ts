import { strokePath } from '../../shared/paths';
import type { Drawing } from '../drawing';
import { drawLegs } from '../parts/legs';
import { drawFilament } from '../parts/limbs';
import { parsePoints } from '../parts/outline';
import { drawLine, drawPatch, fadeLayers } from '../parts/paint';
import { drawEye, drawPlate } from '../parts/plate';
import { drawSegments } from '../parts/segments';
import { createSpine } from '../parts/spine';
import { drawBubbles } from '../parts/water';

const ABDOMEN = createSpine(
  '64,-62,46 -30,-22,52 -104,44,46 -140,116,33 -146,166,9'
);
const SHUCK = createSpine(
  '10,-44,66 -92,28,62 -146,124,48 -206,190,32 -300,206,5'
);
const LIMB = { color: '#B48A4C' };

export const CADDIS_EMERGER: Drawing = {
  rotationDegrees: 0,
  surfaceFilmY: -160,
  layers: [
    drawLegs(
      { color: '#8A6534', hairLength: 18, hairSpacing: 3 },
      '150,-76,7 204,-20,5 196,58,4 160,124'
    ),
    drawFilament('212,-152,3.4 244,-126,3 240,-30,2.5 176,104,1.8 70,204,0.7', {
      color: '#6E4E26',
    }),
    fadeLayers(
      0.5,
      drawSegments(SHUCK, 11, '#E6CB92', { profile: [0.9, 1.03, 0.97] })
    ),
    drawSegments(ABDOMEN, 9, '#8FAE48', {
      bandColor: '#DDE3A0',
      profile: [0.92, 1.03, 0.97],
      markings: [
        drawPatch('0,26 0,56 32,56 32,26', '#54502A', 0.5),
        drawLine('0,-6 40,-6', '#33301A', 3, 0.5),
      ],
    }),
    drawPlate(
      parsePoints(
        '34,-98 74,-132 126,-156 168,-148 180,-104 144,-62 88,-28 48,-42'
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
      '164,-92,7.5 172,-30,5.5 146,26,4 112,62',
      '104,-48,7.5 72,34,5.5 4,98,4 -52,156'
    ),
    drawLegs(
      { ...LIMB, hairLength: 20, hairSpacing: 3 },
      '136,-68,8 120,18,5.5 70,100,4 6,164'
    ),
    drawPlate(
      parsePoints('126,-108 84,-96 24,-44 -20,26 -22,60 18,48 86,-4 130,-66'),
      '#4B3823',
      {
        markings: [
          strokePath(
            'M120 -96Q34 -44 -16 50M120 -96Q60 -24 -6 50M120 -96Q86 -20 16 42',
            '#B99A64',
            1.6,
            0.55
          ),
        ],
      }
    ),
    drawFilament('206,-108,4 208,-82,3.4 194,-60,1.6', LIMB),
    drawPlate(
      parsePoints('166,-146 188,-166 214,-158 224,-130 210,-102 180,-110'),
      '#A87A38'
    ),
    drawEye([202, -134], 13, 15),
    drawFilament(
      '208,-158,4 168,-160,3.4 90,-124,2.8 0,-50,2.4 -56,44,1.8 -84,150,0.7',
      { color: '#C39A58' }
    ),
    drawBubbles(
      '-50,-74,7 -82,-54,5 -118,-20,8 -152,36,5 -176,84,7 -190,130,5 6,-102,6 44,-124,4 -108,-88,6 -92,-122,8 -132,-134,4 -26,-88,4 -138,10,4 -66,-62,3 -102,-36,3 -166,60,3'
    ),
  ],
  features: [
    { label: 'Loose shuck that sparkles with bubbles', position: [-226, 116] },
    { label: 'Dark wing pads slung low', position: [96, -72] },
    { label: 'Long legs and antennae swept back', position: [178, 166] },
    { label: 'Plump, curved body with no tails', position: [-150, -50] },
  ],
};
