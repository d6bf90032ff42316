import { fillPath, strokePath } from '../../shared/paths';
import { drawGlow, fillGradient } from '../effects';
import { BROWN_TROUT } from '../fish/brownTrout';
import { drawBentFish } from '../fish/drawFish';
import { PALETTE } from '../palette';
import { drawMayfly } from '../parts/mayfly';
import { drawGrass, drawPineRow } from '../parts/plants';
import { drawStreakCloud, drawSun } from '../parts/sky';
import { drawMountains } from '../parts/terrain';
import {
  drawBubbles,
  drawRipples,
  drawRiseRings,
  drawStone,
} from '../parts/water';
import { createRectanglePath, drawSeries, positionDrawing } from '../svg';

const SURFACE = `M0,262q98,-14 195,0${'t195,0'.repeat(5)}`;
const SUN_X = 830;

export function drawPaywall(): string {
  return [
    fillGradient(
      createRectanglePath([0, 0, 1170, 220]),
      [0, PALETTE.navy],
      [0.4, '#2C6189'],
      [0.75, '#B99585'],
      [1, '#F8B672']
    ),
    drawSun([SUN_X - 10, 164], 78),
    drawStreakCloud([560, 110], 0.9, 0.3),
    drawMountains(
      [
        [0, 150],
        [130, 130],
        [200, 146],
        [310, 108],
        [450, 170],
        [530, 160],
        [760, 208],
        [930, 200],
        [1060, 136],
        [1170, 160],
      ],
      216,
      SUN_X,
      { peak: '#35628A', base: '#7C8CA0', light: '#F5BE98' }
    ),
    fillGradient(
      createRectanglePath([0, 212, 1170, 70]),
      [0, '#F3BE8A'],
      [1, '#6BA2BA']
    ),
    drawPineRow([0, 214], [400, 214], 28, 96, '#123F5C'),
    drawPineRow([1170, 214], [1000, 214], 12, 104, '#123F5C'),
    fillPath(
      'M0,198Q240,202 440,216L0,221ZM1170,198Q1040,202 960,216L1170,221Z',
      '#123F5C'
    ),
    drawRipples([0, 220, 1170, 30], 24, PALETTE.sun, 90),
    fillGradient(
      `${SURFACE}V660H0Z`,
      [0, '#3F8FB0'],
      [0.45, '#1A5A84'],
      [1, PALETTE.navy]
    ),
    drawGlow([720, 400], [420, 150], PALETTE.shallows, 0.28),
    drawSeries(5, (ratio) =>
      fillGradient(
        `M${620 + ratio * 380},268h36L${240 + ratio * 820},640h-110Z`,
        [0, PALETTE.sun, 0],
        [0.1, PALETTE.sun, 0.12],
        [1, PALETTE.sun, 0]
      )
    ),
    strokePath(SURFACE, PALETTE.mist, 3, 0.8),
    ...[70, 150, 1040, 1120].map((x) =>
      drawGrass([x, 660], 190, '#155A6C', -0.3)
    ),
    drawSeries(20, (ratio, index) =>
      drawStone([ratio * 1170, 656], 40 + Math.sin(index * 2.3) * 14, '#0B3553')
    ),
    drawRiseRings([SUN_X, 236], 110, PALETTE.paper, 3),
    positionDrawing(drawBentFish(BROWN_TROUT, -1000), [540, 444], 0.94, -19),
    drawBubbles([850, 286, 110, 130], 7),
    positionDrawing(drawMayfly(), [SUN_X - 10, 204], 0.76),
  ].join('');
}
