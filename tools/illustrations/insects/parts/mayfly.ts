import { applyTint } from '../variant';
import { drawFilament } from './limbs';
import { parsePoints } from './outline';
import { drawLine, drawPatch } from './paint';
import { drawEye, drawPlate } from './plate';
import type { WingStyle } from './wing';

export const DUN_WING_STYLE: WingStyle = {
  color: '#8F9BA6',
  opacity: 0.97,
  veinColor: '#46515C',
  veinCount: 21,
  crossveinSpacing: 34,
};

/** Draws the thorax and head of a dun from the side, around (130, 0). */
export function drawDunForebody(bodyTint?: string): string {
  return [
    drawFilament('248,-10,2 266,-22,1.2 284,-26,0.5', { color: '#5B4E2C' }),
    drawPlate(
      parsePoints('170,-32 204,-28 220,-6 208,22 174,32'),
      applyTint('#7F7B3E', bodyTint)
    ),
    drawPlate(
      parsePoints(
        '44,-10 62,-30 82,-34 110,-50 150,-56 180,-36 190,2 172,32 146,38 122,52 98,46 70,50 46,36'
      ),
      applyTint('#918D48', bodyTint),
      {
        markings: [
          drawPatch(
            '50,-22 100,-54 160,-62 188,-26 150,-22 104,-18',
            applyTint('#4D4426', bodyTint, 0.5)
          ),
          drawPatch(
            '112,0 136,-8 142,20 122,30',
            applyTint('#D6CC8A', bodyTint, 0.5),
            0.6
          ),
          drawPatch(
            '72,8 90,0 96,26 80,32',
            applyTint('#D6CC8A', bodyTint, 0.5),
            0.5
          ),
          drawLine('54,-10 100,-14 148,-18 184,-14', '#332D16', 1.6),
          drawLine('148,-18 152,12 138,50', '#332D16', 1.5),
          drawLine('100,-14 106,16 96,50', '#332D16', 1.5),
          drawLine('60,28 104,20 152,14 184,18', '#332D16', 1.2, 0.4),
        ],
      }
    ),
    drawPlate(
      parsePoints('204,-14 224,-28 248,-18 258,6 244,22 214,18'),
      applyTint('#8D8647', bodyTint)
    ),
    drawEye([228, -14], 18, 17, '#8A3E1E'),
    drawEye([250, -8], 3.5, 4),
  ].join('');
}
