import type { Drawing } from '../drawing';
import { drawLegs } from '../parts/legs';
import { drawFilament, drawHairs, drawTube } from '../parts/limbs';
import { createEllipse, mirrorOutline, parsePoints } from '../parts/outline';
import { drawLine, mirrorLayers } from '../parts/paint';
import { drawEye, drawPlate } from '../parts/plate';
import { createSpine } from '../parts/spine';

const BLACK = '#2B211D';
const CHESTNUT = '#6A341C';
const LIMB = { color: '#55301C', hairLength: 6, hairSpacing: 10 };

export const ANT: Drawing = {
  rotationDegrees: -16,
  layers: [
    mirrorLayers(
      drawLegs(
        LIMB,
        '92,-20,11 126,-104,6.5 196,-150,4.4 258,-196',
        '44,-16,11 34,-116,6.5 -6,-186,4.4 -4,-250',
        '4,-14,10 -72,-108,6 -176,-150,4.4 -256,-204'
      ),
      drawFilament('262,-104,4 314,-98,4.6 364,-76,5 392,-58,4', {
        color: LIMB.color,
      }),
      drawTube('224,-18,3.4 242,-62,4 262,-106,5.5', { color: LIMB.color }),
      drawPlate(parsePoints('236,-28 264,-24 280,-4 264,-6 240,-6'), CHESTNUT)
    ),
    drawTube('0,0,10 -40,0,8 -76,0,11', { color: CHESTNUT }),
    drawHairs(createSpine('-66,0,20 -110,0,66 -170,0,76 -230,0,54 -274,0,6'), {
      color: '#C9A868',
      hairLength: 18,
      hairSpacing: 6,
    }),
    drawPlate(
      mirrorOutline('-62,0 -78,-44 -130,-75 -194,-73 -250,-40 -276,0'),
      BLACK,
      {
        gloss: 0.55,
        markings: [-116, -164, -208, -242].flatMap((x) => [
          drawLine(`${x + 8},-78 ${x - 10},0 ${x + 8},78`, '#B0905A', 6, 0.35),
          drawLine(`${x + 4},-78 ${x - 14},0 ${x + 4},78`, '#000000', 2),
        ]),
      }
    ),
    drawPlate(createEllipse([-38, 0], 11, 21), CHESTNUT),
    drawTube('110,0,14 130,0,12 150,0,14', { color: BLACK }),
    drawPlate(createEllipse([12, 0], 34, 24), CHESTNUT),
    drawPlate(createEllipse([50, 0], 28, 27), CHESTNUT),
    drawPlate(mirrorOutline('128,0 116,-28 88,-38 62,-26 58,0'), CHESTNUT, {
      gloss: 0.5,
    }),
    drawPlate(
      mirrorOutline('250,0 242,-28 208,-50 164,-52 142,-32 140,0'),
      BLACK,
      {
        gloss: 0.5,
        markings: [
          mirrorLayers(drawLine('238,-22 222,-12 200,-12', '#000000', 1.8)),
        ],
      }
    ),
    drawEye([192, -42], 13, 9),
    drawEye([192, 42], 13, 9),
  ],
  features: [
    { label: 'Pinched waist', position: [-10, 96] },
    { label: 'Elbowed antennae', position: [330, -140] },
    { label: 'Large, rounded rear', position: [-280, -70] },
  ],
};
