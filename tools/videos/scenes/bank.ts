import { fillGradient } from '../../illustrations/scenes/effects';
import { drawGrass } from '../../illustrations/scenes/parts/plants';
import { drawStone } from '../../illustrations/scenes/parts/water';
import { drawSeries } from '../../illustrations/scenes/svg';
import { darkenColor } from '../../illustrations/shared/color';
import { fillPath, strokePath } from '../../illustrations/shared/paths';
import type { Landscape } from './settings';

/** Draws an undercut bank at the left edge of the frame. */
export function drawBank({ shoreColor }: Landscape): string {
  return [
    fillGradient(
      'M0,236H150Q186,250 166,296C140,350 64,350 52,450S80,650 150,720H0Z',
      [0, '#7A5A3C'],
      [1, '#2C3A3E']
    ),
    strokePath(
      'M140,310q14,40 -4,76M112,334q-8,36 8,74M84,366q10,30 -2,62',
      '#5A4631',
      4
    ),
    drawStone([30, 664], 60, '#52626A'),
    drawStone([110, 700], 46, '#5E6C70'),
    fillPath(
      'M0,226Q110,216 164,234Q182,246 172,260Q90,246 0,256Z',
      darkenColor(shoreColor, 0.16)
    ),
    drawSeries(6, (ratio, index) =>
      drawGrass(
        [10 + ratio * 150, 240],
        84 + (index % 2) * 26,
        darkenColor(shoreColor, 0.2 + (index % 2) * 0.14),
        0.3
      )
    ),
  ].join('');
}
