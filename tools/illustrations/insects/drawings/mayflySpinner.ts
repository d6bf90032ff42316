import type { Drawing } from '../drawing';
import { drawLegs } from '../parts/legs';
import { drawFilament, drawTube } from '../parts/limbs';
import { createEllipse, mirrorOutline } from '../parts/outline';
import { drawLine, drawPatch, mirrorLayers } from '../parts/paint';
import { drawEye, drawPlate } from '../parts/plate';
import { drawSegments } from '../parts/segments';
import { createSpine } from '../parts/spine';
import { drawWing } from '../parts/wing';
import { applyTint, type Variant } from '../variant';

const TAIL = { color: '#8A7358' };
const CLEAR_WING = {
  color: '#EAF4F8',
  opacity: 0.22,
  veinColor: '#6F665E',
  veinCount: 19,
  crossveinSpacing: 30,
};

interface SpinnerVariant extends Variant {
  hasThirdTail?: boolean;
}

export function drawMayflySpinner({
  bodyTint,
  hasThirdTail = true,
}: SpinnerVariant = {}): Drawing {
  return {
    rotationDegrees: -90,
    layers: [
      hasThirdTail ? drawFilament('-190,0,3.4 -300,3,2.5 -410,0,1', TAIL) : '',
      mirrorLayers(
        drawFilament('-188,-4,3.4 -270,-54,2.8 -346,-144,2 -394,-254,1', TAIL),
        drawLegs(
          { color: applyTint('#8C6238', bodyTint) },
          '140,-16,5.5 184,-58,3.5 226,-80,2.6 256,-120',
          '100,-24,5.5 150,-78,3.4 160,-124,2.6 180,-150',
          '56,-20,5.5 -14,-52,3.4 -64,-68,2.6 -92,-92'
        ),
        drawWing(
          {
            leadingEdge: '58,-24 48,-80 24,-134 -2,-152',
            trailingEdge: '-2,-152 -26,-132 -26,-84 4,-44 42,-20',
          },
          { ...CLEAR_WING, veinCount: 10 }
        ),
        drawWing(
          {
            leadingEdge: '108,-26 134,-150 144,-300 130,-420 106,-458',
            trailingEdge:
              '106,-458 72,-436 26,-340 -4,-220 8,-140 50,-70 80,-26',
          },
          {
            ...CLEAR_WING,
            markings: [
              drawPatch('108,-26 124,-100 96,-70 80,-28', '#C08A48', 0.35),
            ],
          }
        )
      ),
      drawSegments(
        createSpine('44,0,24 -30,0,23 -120,0,17 -194,0,9'),
        10,
        applyTint('#9A4522', bodyTint),
        {
          bandColor: '#EBC08C',
          markings: [mirrorLayers(drawLine('6,16 24,26', '#41190B', 10, 0.5))],
        }
      ),
      drawPlate(
        createEllipse([142, 0], 18, 23),
        applyTint('#7E3D20', bodyTint)
      ),
      drawPlate(
        mirrorOutline('142,0 132,-24 100,-35 62,-31 36,-20 30,0'),
        applyTint('#70351B', bodyTint),
        {
          gloss: 0.55,
          markings: [
            mirrorLayers(
              drawLine('134,-14 100,-18 72,-8 58,-24', '#2A1108', 1.8),
              drawPatch('70,-4 62,-16 46,-6', '#DDA66A', 0.6)
            ),
            drawLine('140,0 72,0', '#DDA66A', 2),
          ],
        }
      ),
      drawPlate(
        createEllipse([166, 0], 16, 24),
        applyTint('#85492A', bodyTint)
      ),
      mirrorLayers(
        drawTube('178,-6,1.6 204,-14,0.6', TAIL),
        drawEye([167, -20], 14, 13, '#571E12')
      ),
    ],
    features: [
      { label: 'Clear wings, spread flat when spent', position: [190, -300] },
      { label: 'Thin, glossy body, often rusty', position: [-140, 66] },
      { label: 'Very long, splayed tails', position: [-282, -154] },
    ],
  };
}
