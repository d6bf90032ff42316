import type { Point } from '../../shared/geometry';
import type { Drawing } from '../drawing';
import { drawLegs } from '../parts/legs';
import { drawFilament, drawTube } from '../parts/limbs';
import {
  createEllipse,
  createRange,
  mirrorOutline,
  parsePoints,
} from '../parts/outline';
import { drawLine, mirrorLayers, transformLayers } from '../parts/paint';
import { drawEye, drawPlate } from '../parts/plate';
import { drawMottling } from '../parts/textures';

const GREEN = '#24503A';
const LEG = { color: '#2F3A2E', hairLength: 13, hairSpacing: 13 };
const WING_CASE = parsePoints(
  '84,-4 86,-60 72,-104 10,-122 -90,-118 -170,-84 -210,-30 -208,-3 -160,0 -40,0 50,0'
);
const GROOVES = createRange(7, 14, 106).flatMap((y) => [
  drawLine(
    `80,${-y * 0.86} -10,${-y} -110,${-y * 0.92} -200,${-y * 0.3}`,
    '#1F0E05',
    2.4,
    0.55
  ),
  drawLine(
    `80,${-y * 0.86 - 4} -10,${-y - 4} -110,${-y * 0.92 - 4} -200,${-y * 0.3 - 3}`,
    '#E8B070',
    2,
    0.22
  ),
]);

export const BEETLE: Drawing = {
  rotationDegrees: -24,
  layers: [
    mirrorLayers(
      drawLegs(
        LEG,
        '130,-60,15 154,-128,11 220,-150,6 276,-176',
        '40,-90,15 30,-158,10 -24,-198,6 -78,-226',
        '-50,-90,17 -110,-150,11 -190,-160,6 -258,-176'
      ),
      drawFilament('218,-30,4 246,-54,3.4 272,-62,3.4', { color: '#6A3E1C' }),
      ...[-30, 5, 40].map((angle) =>
        transformLayers(
          `translate(270 -62) rotate(${angle})`,
          drawPlate(createEllipse([14, 0], 16, 5), '#4A2A14')
        )
      ),
      drawTube('240,-12,3 258,-20,3 268,-14,2', { color: '#6A3E1C' })
    ),
    drawPlate(createEllipse([-180, 0], 44, 56), '#22302A'),
    drawPlate(mirrorOutline('250,0 244,-26 218,-42 180,-48 166,0'), GREEN, {
      gloss: 0.5,
      markings: [drawLine('222,-38 228,0 222,38', '#0A1A10', 1.8)],
    }),
    mirrorLayers(drawEye([204, -42], 12, 9)),
    drawPlate(WING_CASE, '#7C431C', { gloss: 0.6, markings: GROOVES }),
    drawPlate(
      WING_CASE.map(([x, y]): Point => [x, -y]),
      '#6E3A18',
      { gloss: 0.4, markings: [transformLayers('scale(1 -1)', ...GROOVES)] }
    ),
    drawLine('70,0 -206,0', '#140802', 4, 0.9),
    ...[5, 10, 16, 24].flatMap((width) =>
      [
        '50,-82 -20,-92 -100,-82',
        '40,30 -20,32 -80,30',
        '150,-48 126,-62 108,-64',
      ].map((points) => drawLine(points, '#FFF6E0', width, 0.12))
    ),
    drawPlate(mirrorOutline('92,0 88,-22 68,-16 46,0'), GREEN),
    drawPlate(
      mirrorOutline('184,0 186,-48 156,-80 108,-98 86,-88 82,-40 78,0'),
      GREEN,
      {
        gloss: 0.6,
        markings: [drawMottling('80,-98 186,98', '#6FA85A', 150, 3)],
      }
    ),
  ],
  features: [
    { label: 'Hard, shiny, oval shell', position: [92, -146] },
    { label: 'Wing cases meet in a straight line', position: [-260, 0] },
    { label: 'Six short, sturdy legs', position: [86, 176] },
  ],
};
