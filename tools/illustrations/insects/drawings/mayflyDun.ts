import type { Drawing } from '../drawing';
import { drawLegs } from '../parts/legs';
import { drawFilament } from '../parts/limbs';
import { drawDunForebody, DUN_WING_STYLE } from '../parts/mayfly';
import { drawLine, drawPatch, transformLayers } from '../parts/paint';
import { drawSegments } from '../parts/segments';
import { createSpine } from '../parts/spine';
import { drawMottling } from '../parts/textures';
import { drawWing } from '../parts/wing';
import { applyTint, type Variant } from '../variant';

const TAIL = { color: '#857C58' };
const FOREWING = {
  leadingEdge: '134,-36 134,-150 96,-290 38,-404 2,-430',
  trailingEdge: '2,-430 -24,-408 -48,-310 -72,-190 -56,-126 26,-74 104,-32',
};
const HIND_WING = {
  leadingEdge: '84,-24 58,-76 12,-112 -22,-116',
  trailingEdge: '-22,-116 -36,-90 -12,-50 30,-28 72,-18',
};

interface DunVariant extends Variant {
  isMottled?: boolean;
  hasThirdTail?: boolean;
}

export function drawMayflyDun({
  bodyTint,
  wingTint,
  isMottled,
  hasThirdTail,
}: DunVariant = {}): Drawing {
  const wingStyle = {
    ...DUN_WING_STYLE,
    color: applyTint(DUN_WING_STYLE.color, wingTint),
    veinColor: applyTint(DUN_WING_STYLE.veinColor, bodyTint, 0.4),
  };
  return {
    rotationDegrees: 0,
    layers: [
      transformLayers(
        'rotate(10 120 -36)',
        drawWing(FOREWING, {
          ...wingStyle,
          color: applyTint('#75818D', wingTint, 0.7),
        })
      ),
      drawLegs(
        { color: applyTint('#847A48', bodyTint) },
        '192,14,7 262,30,4.5 322,78,3.4 366,104',
        '140,36,7 196,82,4.5 218,140,3.4 252,164',
        '90,36,7 76,96,4.5 44,142,3.4 40,170'
      ),
      drawFilament(
        '-246,-40,3.6 -320,-100,2.6 -390,-190,1.8 -432,-290,0.7',
        TAIL
      ),
      drawFilament(
        '-246,-36,3.6 -336,-76,2.6 -424,-140,1.8 -488,-222,0.7',
        TAIL
      ),
      hasThirdTail
        ? drawFilament(
            '-246,-38,3.4 -328,-88,2.4 -408,-166,1.7 -462,-258,0.7',
            TAIL
          )
        : '',
      drawSegments(
        createSpine('66,14,33 -30,28,32 -130,20,26 -204,-10,18 -250,-40,9'),
        10,
        applyTint('#8E9048', bodyTint),
        {
          bandColor: '#E2DA9E',
          markings: [
            drawPatch(
              '0,8 0,54 34,54 30,22',
              applyTint('#4A4722', bodyTint, 0.5),
              0.6
            ),
            drawLine('8,-6 26,4', '#332D16', 3, 0.5),
            drawLine('0,-16 40,-16', '#E2DA9E', 5, 0.5),
          ],
        }
      ),
      drawDunForebody(bodyTint),
      drawWing(FOREWING, {
        ...wingStyle,
        markings: [
          drawPatch('134,-30 136,-130 104,-90 84,-40', '#A9A262', 0.4),
          isMottled ? drawMottling('-72,-430 136,-60', '#33220F', 150, 15) : '',
        ],
      }),
      drawWing(HIND_WING, {
        ...wingStyle,
        color: applyTint('#AEB7BE', wingTint, 0.7),
        veinCount: 10,
      }),
      drawLegs(
        {
          color: applyTint('#BDB070', bodyTint, 0.5),
          bandColor: applyTint('#8A7C44', bodyTint, 0.5),
        },
        '186,22,8.5 254,62,5 286,134,3.8 330,170',
        '128,40,9 158,104,5 150,158,3.8 178,190',
        '78,38,9 14,96,5 -12,158,3.8 -54,184'
      ),
    ],
    features: [
      { label: 'Cloudy wings, upright like a sail', position: [204, -270] },
      { label: 'Two or three long tails', position: [-336, -196] },
      { label: 'Slim body that curves upward', position: [-150, 84] },
      { label: 'Small hind wing', position: [-72, -62] },
    ],
  };
}
