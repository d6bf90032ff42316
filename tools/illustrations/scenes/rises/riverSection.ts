import { mixColors } from '../../shared/color';
import { fillPath, strokePath } from '../../shared/paths';
import { createRandom } from '../../shared/random';
import { fillGradient } from '../effects';
import { PALETTE } from '../palette';
import { drawGrass, drawPineRow } from '../parts/plants';
import { drawStone } from '../parts/water';
import { createRectanglePath, drawSeries } from '../svg';

export const SURFACE_Y = 234;

function drawRiverbed(): string {
  const random = createRandom('riverbed');
  return [
    drawGrass([58, 466], 120, '#2B7078', -0.4),
    drawGrass([566, 466], 96, '#2B7078', -0.4),
    drawSeries(15, (ratio) =>
      drawStone(
        [ratio * 600, 460 + random.getJitter(6)],
        random.getNumberInRange(20, 32),
        '#27587A'
      )
    ),
    drawSeries(11, (ratio) =>
      drawStone(
        [ratio * 600, 480 + random.getJitter(5)],
        random.getNumberInRange(28, 42),
        mixColors('#173F5A', '#4F7080', random.getNumberInRange(0, 1))
      )
    ),
  ].join('');
}

/** `surfacePath` runs from x = 0 to x = 600; the water tints the part of `subject` below it. */
export function drawRiverSection(surfacePath: string, subject: string): string {
  const water = `${surfacePath}V480H0Z`;
  return [
    fillGradient(
      createRectanglePath([0, 0, 600, 260]),
      [0, '#DFEEF4'],
      [0.8, '#FBF5E6']
    ),
    fillPath(
      'M0,180Q60,146 130,180T290,216Q400,210 470,180T600,170V260H0Z',
      '#D8E6E6'
    ),
    drawPineRow([0, 242], [130, 242], 8, 96, '#B5CFCE'),
    drawPineRow([600, 242], [500, 242], 6, 80, '#B5CFCE'),
    fillGradient(water, [0, '#7CBDD4'], [0.45, '#3F88AE'], [1, '#154C74']),
    drawSeries(4, (ratio) =>
      fillGradient(
        `M${110 + ratio * 430},244h34l-50,220h-76Z`,
        [0, PALETTE.white, 0],
        [0.15, PALETTE.white, 0.1],
        [1, PALETTE.white, 0]
      )
    ),
    drawRiverbed(),
    subject,
    fillPath(water, PALETTE.river, 0.13),
    strokePath(surfacePath, PALETTE.white, 5, 0.92),
  ].join('');
}
