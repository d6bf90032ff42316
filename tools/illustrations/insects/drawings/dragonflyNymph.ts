import { strokePath } from '../../shared/paths';
import type { Drawing } from '../drawing';
import { drawLegs } from '../parts/legs';
import { drawFilament, drawTube } from '../parts/limbs';
import { createRange, mirrorOutline, parsePoints } from '../parts/outline';
import { drawLine, drawPatch, mirrorLayers } from '../parts/paint';
import { drawEye, drawPlate } from '../parts/plate';
import { drawSegments, repeatAlongSpine } from '../parts/segments';
import { createSpine } from '../parts/spine';
import { drawMottling } from '../parts/textures';

const DARK = '#2A2412';
const PALE = '#BDB070';
const BODY_COLOR = '#6E6534';
const ABDOMEN = createSpine('90,0,56 0,0,84 -90,0,94 -180,0,72 -250,0,30');

export const DRAGONFLY_NYMPH: Drawing = {
  rotationDegrees: -20,
  layers: [
    mirrorLayers(
      drawLegs(
        { color: '#93874A', bandColor: DARK, hairLength: 7, hairSpacing: 7 },
        '174,-34,12 204,-116,8 274,-140,5.5 312,-130',
        '132,-48,13 124,-146,8 178,-206,5.5 216,-218',
        '88,-50,13 14,-156,8 -82,-196,5.5 -130,-196'
      ),
      drawTube('-240,-16,11 -274,-22,7 -306,-26,0.8', { color: BODY_COLOR }),
      drawFilament('276,-16,3 300,-26,2 320,-40,0.8', { color: PALE })
    ),
    drawTube('-240,0,13 -280,0,8 -312,0,0.8', { color: BODY_COLOR }),
    ...[-0.93, 0.93].map((offset) =>
      repeatAlongSpine(
        ABDOMEN,
        createRange(4, 0.54, 0.87),
        offset,
        drawTube('-10,-2,8 12,2,5 34,2,0.6', { color: PALE })
      )
    ),
    drawSegments(ABDOMEN, 9, BODY_COLOR, {
      profile: [0.97, 1, 1.01],
      markings: [
        drawMottling('0,-50 46,50', DARK, 60, 4),
        mirrorLayers(
          drawPatch('10,6 12,16 40,14 40,6', DARK, 0.55),
          drawPatch('14,32 14,40 28,40 26,32', PALE, 0.5)
        ),
        drawLine('0,0 50,0', PALE, 4, 0.6),
      ],
    }),
    drawPlate(mirrorOutline('168,0 160,-44 120,-60 76,-58 56,0'), BODY_COLOR, {
      markings: [drawMottling('56,-60 168,60', DARK, 80, 7)],
    }),
    mirrorLayers(
      drawPlate(
        parsePoints('110,-50 60,-60 0,-52 -20,-36 30,-24 96,-24'),
        '#574C26'
      ),
      drawPlate(
        parsePoints('128,-34 70,-40 6,-30 -16,-13 40,-4 116,-6'),
        '#4A4020',
        {
          markings: [
            strokePath(
              'M120 -22Q50 -34 -6 -16M120 -22Q50 -20 -4 -14M120 -22Q70 -10 20 -9',
              PALE,
              1.2,
              0.5
            ),
          ],
        }
      )
    ),
    drawPlate(
      mirrorOutline('198,0 194,-34 174,-48 158,-34 154,0'),
      BODY_COLOR,
      { markings: [drawMottling('154,-48 198,48', DARK, 30, 6)] }
    ),
    drawPlate(mirrorOutline('296,0 290,-24 266,-34 250,0'), '#93874A'),
    drawPlate(
      mirrorOutline('282,0 274,-32 250,-60 212,-56 194,-36 194,0'),
      '#7C723C',
      {
        markings: [
          drawMottling('194,-60 282,60', DARK, 70, 6),
          strokePath('M194 0H228L246 -26M228 0L246 26', PALE, 2, 0.7),
        ],
      }
    ),
    drawEye([250, -47], 27, 22, '#3A3A1C'),
    drawEye([250, 47], 27, 22, '#3A3A1C'),
  ],
  features: [
    { label: 'Stout, wide body', position: [-150, -124] },
    { label: 'Short spikes instead of tails', position: [-286, 66] },
    { label: 'Large eyes', position: [300, 82] },
  ],
};
