import type { Drawing } from '../drawing';
import { drawLegs } from '../parts/legs';
import { drawTube } from '../parts/limbs';
import { createEllipse, createRange, mirrorOutline } from '../parts/outline';
import { drawLine, drawPatch, fillShape, mirrorLayers } from '../parts/paint';
import { drawEye, drawPlate } from '../parts/plate';
import { drawSegments } from '../parts/segments';
import { createSpine } from '../parts/spine';
import { drawWing } from '../parts/wing';

const GREEN = '#6FA63E';
const DARK = '#22241E';
const WING_STYLE = {
  color: '#EEF3F0',
  opacity: 0.3,
  veinColor: '#464238',
  veinCount: 19,
  crossveinSpacing: 14,
};

export const DRAGONFLY_ADULT: Drawing = {
  rotationDegrees: -90,
  layers: [
    mirrorLayers(
      drawLegs(
        { color: '#43342A', hairLength: 9, hairSpacing: 8 },
        '156,-18,5 172,-52,3.4 208,-54,2.6 224,-46',
        '130,-28,5 154,-76,3.4 158,-116,2.6 170,-132',
        '80,-26,5 30,-66,3.4 -16,-72,2.6 -36,-64'
      ),
      drawWing(
        {
          leadingEdge: '82,-24 82,-180 62,-330 28,-396',
          trailingEdge:
            '28,-396 -4,-356 -40,-240 -56,-120 -34,-50 20,-32 58,-22',
        },
        {
          ...WING_STYLE,
          markings: [
            ...createRange(8, 50, 190).map((radius) =>
              fillShape(
                createEllipse([60, -30], radius * 0.7, radius),
                '#D9A441',
                0.06
              )
            ),
            drawLine('61,-308 52,-342', '#5A3814', 9, 0.95),
          ],
        }
      ),
      drawWing(
        {
          leadingEdge: '126,-24 160,-190 172,-340 154,-408',
          trailingEdge: '154,-408 120,-380 88,-270 78,-150 86,-70 104,-24',
        },
        {
          ...WING_STYLE,
          veinCount: 15,
          markings: [
            drawLine('166,-320 165,-356', '#5A3814', 9, 0.95),
            drawLine('162,-204 146,-206', DARK, 3),
          ],
        }
      ),
      drawTube('-300,-6,3 -326,-12,5 -352,-10,1.5', { color: '#43342A' })
    ),
    drawSegments(
      createSpine('56,0,28 14,0,28 -30,0,19 -110,0,21 -220,0,18 -304,0,13'),
      10,
      '#3E9AD0',
      {
        bandColor: DARK,
        markings: [drawPatch('0,-8 22,-14 40,-30 40,30 22,14 0,8', DARK, 0.8)],
      }
    ),
    drawPlate(
      mirrorOutline('172,0 164,-28 130,-39 80,-35 48,-24 42,0'),
      GREEN,
      {
        markings: [
          drawLine('170,0 128,0', DARK, 2),
          mirrorLayers(
            drawLine('160,-26 134,-20 126,0', DARK, 1.8),
            drawLine('124,-36 114,-20 104,-36', DARK, 4),
            drawLine('82,-34 70,-18 58,-30', DARK, 4),
            drawLine('114,-20 108,-6 76,-6 70,-18', DARK, 1.6)
          ),
          drawLine('94,-34 92,0 94,34', DARK, 1.6),
        ],
      }
    ),
    drawPlate(createEllipse([216, 0], 18, 22), '#B3C454'),
    drawEye([192, -20], 26, 25, '#4A6B4C'),
    drawEye([192, 20], 26, 25, '#4A6B4C'),
  ],
  features: [
    { label: 'Four wings held straight out', position: [208, -260] },
    { label: 'Huge eyes that usually touch', position: [206, 92] },
    { label: 'Hind wings wider than the front', position: [-92, 170] },
    { label: 'Long, sturdy body', position: [-200, -64] },
  ],
};
