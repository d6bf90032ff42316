import { fillPath } from '../../shared/paths';
import { blurDrawing, drawGlow, fillGradient } from '../effects';
import { PALETTE } from '../palette';
import { drawGrass, drawPineRow } from '../parts/plants';
import { drawStreakCloud, drawSun } from '../parts/sky';
import { drawMountains } from '../parts/terrain';
import { drawRipples, drawRiseRings, drawStone } from '../parts/water';
import {
  createEllipsePath,
  createRectanglePath,
  drawSeries,
  positionDrawing,
} from '../svg';
import { drawAngler } from './angler';

const SUN_X = 740;
const HORIZON_Y = 880;

function drawBanks(): string {
  const banks = [
    drawPineRow([0, 884], [520, 882], 48, 60, '#3E6583'),
    drawPineRow([1170, 884], [830, 882], 30, 70, '#3E6583'),
    fillPath(
      'M0,868L520,874L600,885H0ZM1170,868L830,874L790,885H1170Z',
      '#3E6583'
    ),
    drawPineRow([-10, 884], [200, 888], 10, 270, '#103A56'),
    drawPineRow([1175, 884], [950, 888], 11, 250, '#103A56'),
    fillPath(
      'M0,868Q150,872 250,896H0ZM1170,866Q1000,872 900,896H1170Z',
      '#103A56'
    ),
  ].join('');
  return `<g opacity="0.42" transform="translate(0 1560) scale(1 -0.75)">${blurDrawing(banks, 4)}</g>${banks}`;
}

function drawAnglerReflection(): string {
  return drawSeries(16, (ratio, index) =>
    fillPath(
      createEllipsePath(
        [328 + Math.sin(index * 2.1) * 9, 1178 + ratio * 160],
        58 - ratio * 26,
        5.5
      ),
      PALETTE.night,
      0.7 - ratio * 0.6
    )
  );
}

export function drawWelcome(): string {
  return [
    fillGradient(
      createRectanglePath([0, 0, 1170, HORIZON_Y]),
      [0, PALETTE.navy],
      [0.35, '#0D4369'],
      [0.57, '#18527B'],
      [0.7, '#4C7396'],
      [0.81, '#C2967F'],
      [0.92, '#F9B56E']
    ),
    drawSun([SUN_X, 796], 62),
    drawStreakCloud([470, 690], 1, 0.3),
    drawStreakCloud([880, 686], 0.8, 0.25),
    drawMountains(
      [
        [0, 720],
        [90, 690],
        [150, 712],
        [250, 652],
        [380, 750],
        [460, 732],
        [600, 806],
        [730, 832],
        [860, 796],
        [1020, 706],
        [1100, 742],
        [1170, 716],
      ],
      HORIZON_Y,
      SUN_X,
      { peak: '#476E93', base: '#B2A3A0', light: '#F8C29A' }
    ),
    drawMountains(
      [
        [0, 790],
        [170, 764],
        [320, 816],
        [430, 806],
        [700, 868],
        [840, 850],
        [970, 802],
        [1170, 822],
      ],
      HORIZON_Y + 4,
      SUN_X,
      { peak: '#3C678A', base: '#8493A2', light: '#A9A4AB' }
    ),
    fillGradient(
      createRectanglePath([0, HORIZON_Y, 1170, 620]),
      [0, '#F7BE84'],
      [0.14, '#C7A796'],
      [0.36, '#5687A5'],
      [0.64, '#1A5780'],
      [1, PALETTE.navy]
    ),
    drawGlow([SUN_X, 960], [130, 200], PALETTE.sun, 0.6),
    drawBanks(),
    drawRipples([SUN_X - 56, 888, 112, 170], 26, '#FFF3D6', 140),
    drawRipples([0, 920, 1170, 150], 26, '#E9C9A6', 110),
    drawRipples([0, 1100, 1170, 330], 40, '#4685AA', 170),
    drawRiseRings([850, 1120], 160, PALETTE.sun, 4.5),
    drawRiseRings([1000, 1016], 70, PALETTE.sun, 3),
    drawAnglerReflection(),
    drawRiseRings([328, 1170], 130, '#9FBFCE', 3),
    positionDrawing(drawAngler(), [330, 1172]),
    drawGrass([30, 1500], 260, PALETTE.night, 0.2),
    drawGrass([1140, 1510], 220, PALETTE.night, -0.2),
    drawStone([90, 1500], 90, '#072B45'),
    drawStone([1060, 1506], 70, '#072B45'),
  ].join('');
}
