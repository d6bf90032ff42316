import { strokePath } from '../../shared/paths';
import type { Drawing } from '../drawing';
import { drawLegs } from '../parts/legs';
import { drawFilament, drawHairs } from '../parts/limbs';
import { parsePoints } from '../parts/outline';
import { drawLine, transformLayers } from '../parts/paint';
import { drawEye, drawPlate } from '../parts/plate';
import { drawSegments } from '../parts/segments';
import { createSpine } from '../parts/spine';
import { drawMottling } from '../parts/textures';
import { drawWing } from '../parts/wing';
import { applyTint, type Variant } from '../variant';

const LEG = { color: '#C29C60', hairLength: 11, hairSpacing: 22 };
const ANTENNA = { color: '#9A7442' };
const WING = {
  leadingEdge: '160,-14 96,36 -60,68 -230,80 -338,58',
  trailingEdge:
    '-338,58 -330,6 -282,-74 -224,-118 -150,-114 -20,-88 100,-60 158,-38',
};
const WING_STYLE = {
  opacity: 1,
  veinColor: '#5A3E1E',
  veinCount: 15,
  crossveinSpacing: 900,
};

export function drawCaddisAdult({ bodyTint, wingTint }: Variant = {}): Drawing {
  const wingColor = applyTint('#A98250', wingTint);
  return {
    rotationDegrees: -4,
    layers: [
      drawLegs(
        { ...LEG, color: '#85653A' },
        '172,24,8 236,50,5 276,112,4 326,144',
        '120,34,8 170,92,5 186,148,4 224,176',
        '60,40,8 -30,96,5 -110,136,4 -176,146'
      ),
      drawFilament(
        '222,-26,4.5 268,-110,3.2 322,-220,2.2 396,-306,0.8',
        ANTENNA
      ),
      drawSegments(
        createSpine('70,36,32 -40,58,34 -140,64,26 -190,62,12'),
        8,
        applyTint('#8A8A48', bodyTint),
        { bandColor: '#D8CE96' }
      ),
      drawPlate(
        parsePoints('50,10 100,-44 160,-48 192,-22 186,26 140,62 76,68'),
        applyTint('#7A5830', bodyTint),
        {
          markings: [
            strokePath(
              'M160 -20Q166 20 150 56M122 10Q124 40 108 66',
              '#2C1A08',
              1.8,
              0.7
            ),
          ],
        }
      ),
      transformLayers(
        'rotate(1.5 150 -20) translate(-12 0)',
        drawWing(WING, {
          ...WING_STYLE,
          color: applyTint('#6B4E2A', wingTint, 0.5),
        })
      ),
      drawWing(WING, {
        ...WING_STYLE,
        color: wingColor,
        markings: [
          ...[20, 44, 70].map((width) =>
            drawLine(
              '160,-14 96,36 -60,68 -230,80 -338,58 -330,6',
              '#3E2810',
              width,
              0.13
            )
          ),
          ...[14, 30, 50].map((width) =>
            drawLine(
              '130,-30 -40,-76 -150,-98 -220,-100',
              applyTint('#F2DFB0', wingTint, 0.5),
              width,
              0.15
            )
          ),
          drawMottling('-330,-120 150,80', '#45290F', 700, 8),
          drawMottling(
            '-330,-120 120,80',
            applyTint('#F5E4B8', wingTint, 0.5),
            300,
            6
          ),
        ],
      }),
      drawHairs(
        createSpine(
          '-150,-114 -224,-118 -282,-74 -330,6 -336,58 -230,80 -100,73'
        ),
        { color: wingColor, hairLength: 13, hairSpacing: 2 }
      ),
      drawHairs(createSpine('226,-14,16 180,-22,20 120,-34,16'), {
        color: wingColor,
        hairLength: 26,
        hairSpacing: 1.5,
      }),
      drawFilament('220,14,4 240,40,3.5 266,40,2.5 280,56,1.2', ANTENNA),
      drawPlate(
        parsePoints('182,-20 206,-34 232,-22 238,4 220,24 190,18'),
        applyTint('#8E6A3A', bodyTint)
      ),
      drawEye([216, -4], 13, 14),
      drawFilament('228,-20,5 300,-86,3.4 384,-164,2.3 478,-210,0.8', ANTENNA),
      drawLegs(
        { ...LEG, color: applyTint(LEG.color, wingTint, 0.5) },
        '168,32,9.5 218,84,6 234,150,4.5 280,192',
        '126,48,10 92,112,6 108,170,4.5 142,204',
        '84,56,10 6,116,6 -48,172,4.5 -116,188'
      ),
    ],
    features: [
      { label: 'Wings folded like a tent', position: [-50, -150] },
      { label: 'Long, thread-like antennae', position: [380, -220] },
      { label: 'Hairy, mottled, moth-like wings', position: [-296, -134] },
      { label: 'No tails', position: [-226, 122] },
    ],
  };
}
