import type { Drawing } from '../drawing';
import { drawLegs } from '../parts/legs';
import { drawFilament } from '../parts/limbs';
import { mirrorOutline } from '../parts/outline';
import {
  drawLine,
  drawPatch,
  mirrorLayers,
  transformLayers,
} from '../parts/paint';
import { drawEye, drawPlate } from '../parts/plate';
import { drawSegments } from '../parts/segments';
import { createSpine } from '../parts/spine';
import { drawMottling } from '../parts/textures';
import { drawWing } from '../parts/wing';
import { applyTint, type Variant } from '../variant';

const DARK = '#3A2A1C';
const ORANGE = '#DB8430';
const FILAMENT = { color: '#6A4A28' };
const WING = {
  leadingEdge: '146,-30 40,-56 -120,-70 -250,-58 -312,-14',
  trailingEdge: '-312,-14 -296,28 -220,52 -80,50 40,38 126,8',
};
const WING_STYLE = {
  color: '#96794A',
  opacity: 0.84,
  veinColor: '#33220F',
  veinCount: 13,
  crossveinSpacing: 27,
};

export function drawStoneflyAdult({
  bodyTint,
  wingTint,
}: Variant = {}): Drawing {
  const abdomenColor = applyTint(ORANGE, bodyTint);
  const wingStyle = {
    ...WING_STYLE,
    color: applyTint(WING_STYLE.color, wingTint),
  };
  return {
    rotationDegrees: -25,
    layers: [
      mirrorLayers(
        drawFilament(
          '-240,-14,6.5 -320,-38,4.6 -384,-62,2.8 -432,-90,1',
          FILAMENT
        ),
        drawFilament(
          '278,-22,4.5 344,-46,3.2 414,-88,2 458,-144,0.8',
          FILAMENT
        ),
        drawLegs(
          {
            color: applyTint('#8F6A38', bodyTint, 0.7),
            bandColor: DARK,
            hairLength: 5,
          },
          '192,-34,12 218,-112,7 290,-144,5 330,-146',
          '118,-40,12 98,-134,7 142,-202,5 176,-222',
          '40,-40,13 -34,-138,7 -126,-182,5 -168,-190'
        )
      ),
      drawSegments(
        createSpine('30,0,42 -80,0,44 -180,0,36 -250,0,23'),
        9,
        abdomenColor,
        { bandColor: DARK }
      ),
      drawPlate(
        mirrorOutline('232,0 220,-30 160,-36 130,-48 40,-46 16,0'),
        abdomenColor
      ),
      drawPlate(
        mirrorOutline('152,0 144,-38 100,-44 40,-36 24,0'),
        applyTint(DARK, bodyTint, 0.5)
      ),
      transformLayers('scale(1 -1)', drawWing(WING, wingStyle)),
      drawWing(WING, wingStyle),
      drawPlate(
        mirrorOutline('294,0 286,-22 266,-38 238,-40 226,-26 224,0'),
        applyTint('#5E4226', bodyTint, 0.7),
        {
          markings: [
            drawPatch('240,-28 228,-28 228,28 240,28 246,0', abdomenColor, 0.6),
          ],
        }
      ),
      drawPlate(
        mirrorOutline('222,0 221,-36 212,-47 166,-45 156,-34 154,0'),
        applyTint('#4E3822', bodyTint, 0.7),
        {
          markings: [
            drawMottling('156,-46 222,46', '#150D06', 50, 6),
            drawLine('222,0 154,0', abdomenColor, 9, 0.9),
            mirrorLayers(
              drawLine('208,-14 198,-30 186,-18 170,-30', '#A47C48', 2, 0.5)
            ),
          ],
        }
      ),
      mirrorLayers(drawEye([256, -37], 12, 10), drawEye([258, -10], 3, 3)),
    ],
    features: [
      { label: 'Veined wings lie flat on the back', position: [-170, 112] },
      { label: 'Two stout tails', position: [-392, 0] },
      { label: 'Square plate behind the head', position: [158, -96] },
      { label: 'Long antennae', position: [404, 10] },
    ],
  };
}
