import type { Drawing } from '../drawing';
import { drawLegs } from '../parts/legs';
import { drawFilament, drawTube } from '../parts/limbs';
import { mirrorOutline } from '../parts/outline';
import {
  drawLine,
  drawPatch,
  mirrorLayers,
  transformLayers,
} from '../parts/paint';
import { drawEye, drawPlate } from '../parts/plate';
import { drawMottling } from '../parts/textures';

const SHELL_COLOR = '#80786A';
const DARK = '#332E26';
const PALE = '#DAD2BC';
const LIMB = {
  color: '#B7AD96',
  hairLength: 9,
  hairSpacing: 10,
  hasSingleClaw: true,
};
/** The seven thoracic plates, from the rear forward. */
const PLATE_HALF_WIDTHS = [98, 104, 107, 106, 102, 95, 84];

function drawThoracicPlate(halfWidth: number, index: number): string {
  const sweep = (index - 3.5) * 5;
  const outline = mirrorOutline(
    `26,0 ${24 + sweep / 3},${-halfWidth * 0.6} ${18 + sweep},${4 - halfWidth} ${sweep - 16},${-halfWidth} ${sweep / 3 - 24},${-halfWidth * 0.62} -25,0`
  );
  const corners = `-40,${-halfWidth} 40,${halfWidth}`;
  return transformLayers(
    `translate(${index * 42 - 104} 0)`,
    drawPlate(outline, SHELL_COLOR, {
      markings: [
        drawMottling(corners, DARK, 60, 7),
        drawMottling(corners, PALE, 50, 6),
        drawLine('-26,0 26,0', DARK, 24, 0.35),
        mirrorLayers(drawPatch('-8,30 -10,52 6,54 8,34', PALE, 0.35)),
      ],
    })
  );
}

export const SOWBUG: Drawing = {
  rotationDegrees: -18,
  layers: [
    mirrorLayers(
      drawLegs(
        LIMB,
        '156,-66,9 186,-108,7 220,-112,5 238,-98',
        '112,-80,9 134,-134,7 172,-154,4.5 200,-152',
        '66,-88,9 80,-146,7 112,-178,4.5 140,-184',
        '22,-90,9 22,-152,7 40,-192,4.5 66,-208',
        '-22,-90,9 -36,-152,7 -72,-190,4.5 -102,-200',
        '-68,-88,9 -96,-148,7 -144,-178,4.5 -178,-182',
        '-112,-80,9 -156,-132,7 -216,-150,4.5 -254,-146'
      ),
      drawTube('-282,-48,6 -322,-76,4 -360,-92,1', LIMB),
      drawTube('-282,-46,6 -326,-46,4 -366,-38,1', LIMB),
      drawTube('-230,-30,10 -260,-40,10 -286,-48,7', LIMB),
      drawFilament(
        '212,-26,7 268,-50,5.5 322,-96,3.6 346,-164,2.2 330,-226,0.8',
        { color: '#9C927C' }
      ),
      drawFilament('218,-10,4 256,-14,3 292,-28,0.8', LIMB)
    ),
    drawPlate(
      mirrorOutline('-112,0 -122,-70 -160,-86 -212,-72 -242,-34 -254,0'),
      SHELL_COLOR,
      {
        markings: [
          drawMottling('-254,-86 -112,86', DARK, 120, 8),
          drawMottling('-254,-86 -112,86', PALE, 80, 6),
          drawLine('-120,0 -226,0', DARK, 20, 0.3),
        ],
      }
    ),
    drawPlate(
      mirrorOutline('226,0 222,-32 200,-54 168,-52 156,0'),
      SHELL_COLOR,
      { markings: [drawMottling('156,-54 226,54', DARK, 50, 6)] }
    ),
    ...PLATE_HALF_WIDTHS.map(drawThoracicPlate),
    mirrorLayers(drawEye([202, -40], 6, 6)),
  ],
  features: [
    { label: 'Flat, wide body with armor plates', position: [-186, 0] },
    { label: 'Seven pairs of legs out to the sides', position: [-14, -208] },
    { label: 'Two forked tails', position: [-344, 0] },
    { label: 'One long pair of antennae', position: [284, 140] },
  ],
};
