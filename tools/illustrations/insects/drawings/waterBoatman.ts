import { createRandom } from '../../shared/random';
import type { Drawing } from '../drawing';
import { drawLegs } from '../parts/legs';
import { drawTube } from '../parts/limbs';
import { createRange, mirrorOutline, parsePoints } from '../parts/outline';
import { drawLine, mirrorLayers } from '../parts/paint';
import { drawPlate } from '../parts/plate';

const DARK = '#2B2010';
const TAN = '#BFA25C';
const LEG = { color: '#BCA062', hasSingleClaw: true };

/** Draws broken, wavy cross lines between `fromX` and `toX`. */
function drawBarring(fromX: number, toX: number, count: number): string {
  const random = createRandom('barring');
  return createRange(count, fromX, toX)
    .flatMap((x) =>
      [-100, -66, -32].map((startY) => {
        const points = createRange(5, startY, startY + 32).map(
          (y) => `${x + random.getJitter(3.2)},${y}`
        );
        return drawLine(
          points.join(' '),
          DARK,
          random.getNumberInRange(4, 7),
          0.85
        );
      })
    )
    .join('');
}

export const WATER_BOATMAN: Drawing = {
  rotationDegrees: -90,
  layers: [
    mirrorLayers(
      drawLegs(
        { ...LEG, hairLength: 8 },
        '140,-50,8 168,-88,7 196,-86,8 218,-66',
        '70,-70,9 104,-150,6 70,-212,4 30,-252'
      ),
      drawTube('-24,-222,9 -40,-276,14 -66,-330,11 -92,-368,2', {
        color: '#9A7E44',
        hairLength: 46,
        hairSpacing: 1.6,
      }),
      drawTube('-22,-152,10 -20,-190,10 -24,-226,8', {
        ...LEG,
        hairLength: 12,
      }),
      drawTube('10,-70,15 -8,-114,15 -22,-156,10', LEG)
    ),
    drawPlate(
      mirrorOutline('110,0 90,-80 -20,-94 -140,-72 -206,-28 -218,0'),
      '#D5DDDA'
    ),
    mirrorLayers(
      drawPlate(
        parsePoints(
          '108,-30 100,-74 30,-89 -70,-84 -156,-56 -206,-10 -190,3 -80,2 40,1 90,0'
        ),
        TAN,
        {
          gloss: 0.35,
          markings: [
            drawBarring(-204, 104, 29),
            drawLine('96,-66 20,-40 -56,0', DARK, 3, 0.9),
            drawLine('96,-70 20,-44 -60,-2', TAN, 2),
            drawLine('-100,-76 -128,-36 -136,0', TAN, 2.5),
          ],
        }
      )
    ),
    drawPlate(mirrorOutline('140,0 132,-52 106,-70 76,-44 48,0'), TAN, {
      markings: createRange(8, 58, 130).map((x) =>
        drawLine(`${x + 6},-70 ${x},0 ${x + 6},70`, DARK, 5.5, 0.9)
      ),
    }),
    drawPlate(
      mirrorOutline('186,0 176,-40 148,-68 122,-70 128,-36 132,0'),
      '#DCC684'
    ),
    mirrorLayers(
      drawPlate(
        parsePoints('172,-36 160,-60 136,-73 122,-68 132,-42 146,-30'),
        '#5E2418',
        { gloss: 0.6 }
      )
    ),
  ],
  features: [
    { label: 'Fringed hind legs, like oars', position: [-116, -268] },
    { label: 'Boat-shaped back with fine cross lines', position: [-150, 108] },
    { label: 'Wide head with large eyes', position: [216, 0] },
  ],
};
