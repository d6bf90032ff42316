import { darkenColor } from '../../shared/color';
import { createRandom } from '../../shared/random';
import type { Drawing } from '../drawing';
import { drawLegs } from '../parts/legs';
import { drawHairs } from '../parts/limbs';
import { createRange, parsePoints } from '../parts/outline';
import { drawLine, fillShape } from '../parts/paint';
import { drawEye, drawPlate } from '../parts/plate';
import { drawSegments } from '../parts/segments';
import { createSpine, getStrip } from '../parts/spine';
import { createBlob, drawMottling } from '../parts/textures';

const CASE = createSpine('110,0,96 -40,-22,92 -200,-22,76 -350,2,52');
const PEBBLE_COLORS = [
  '#9A8C78',
  '#6F675E',
  '#B9A27C',
  '#8B6743',
  '#D3C6AC',
  '#57544F',
  '#A67B52',
  '#858A84',
];
const LEG = {
  color: '#B5813C',
  bandColor: '#6A4218',
  hairLength: 13,
  hairSpacing: 9,
  hasSingleClaw: true,
};

/** Draws one lengthwise row of pebbles; `offset` is in radii of the case. */
function drawPebbleRow(offset: number): string {
  const random = createRandom(`pebbles ${offset}`);
  return createRange(16, 0.99, 0.01)
    .map((ratio) => {
      const center = CASE.getPoint(
        ratio + random.getJitter(0.025),
        offset + random.getJitter(0.07)
      );
      const radius =
        CASE.getRadius(ratio) *
          random.getNumberInRange(0.12, 0.26) *
          (1 - 0.35 * Math.abs(offset)) +
        8;
      const color =
        PEBBLE_COLORS[
          Math.floor(random.getNumberInRange(0, PEBBLE_COLORS.length))
        ];
      return drawPlate(
        createBlob(center, radius),
        darkenColor(color, 0.26 * (offset + 0.3) ** 2),
        { gloss: 0.32 - 0.2 * offset }
      );
    })
    .join('');
}

export const CADDIS_LARVA: Drawing = {
  rotationDegrees: 10,
  layers: [
    drawLegs(
      { ...LEG, color: '#7E5524' },
      '236,34,10 284,78,7 322,84,5 342,104',
      '190,40,10 232,98,7 268,128,5 292,150',
      '146,44,10 126,108,7 96,148,5 92,178'
    ),
    drawSegments(createSpine('180,4,52 140,6,60 80,0,66'), 4, '#D0D28E'),
    drawSegments(createSpine('262,6,40 220,0,47 176,4,52'), 2, '#8C5E2A', {
      profile: [0.95, 1.03, 0.96],
      markings: [drawMottling('0,-50 40,50', '#33200D', 40, 5)],
    }),
    drawHairs(createSpine('176,4,50 240,0,44 310,30,30'), {
      color: '#5A3A18',
      hairLength: 28,
      hairSpacing: 11,
    }),
    drawPlate(parsePoints('304,44 324,44 326,66 314,62'), '#33200D'),
    drawPlate(
      parsePoints('250,-10 276,-28 310,-14 330,22 322,54 290,58 258,36'),
      '#6A421C',
      {
        gloss: 0.5,
        markings: [
          drawMottling('250,-28 330,58', '#1F1206', 60, 5),
          drawLine('266,-20 300,-2 324,36', '#D2A65C', 2.5),
        ],
      }
    ),
    drawEye([302, 22], 7, 7),
    drawLegs(
      LEG,
      '240,36,12 258,86,8 292,104,5.5 306,126',
      '198,42,12 198,108,7.5 228,144,5.5 240,172',
      '156,50,12 150,116,7.5 168,158,5.5 168,188'
    ),
    fillShape(getStrip(CASE), '#33291E'),
    ...[-0.9, 0.9, -0.66, 0.66, -0.38, 0.38, 0.13, -0.13].map(drawPebbleRow),
  ],
  features: [
    {
      label: 'Case of pebbles or twigs (some have none)',
      position: [-130, -156],
    },
    { label: 'Soft, grub-like body', position: [168, -90] },
    { label: 'Hard, dark head', position: [286, -74] },
    { label: 'Six legs bunched at the front', position: [56, 146] },
  ],
};
