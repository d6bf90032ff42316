import { clipDrawing, drawGlow, fillGradient } from '../effects';
import { PALETTE } from '../palette';
import { drawPineRow } from '../parts/plants';
import { drawBirds, drawStreakCloud, drawSun } from '../parts/sky';
import { createRiverPath, drawHill, drawMountains } from '../parts/terrain';
import { drawRipples, drawRiseRings } from '../parts/water';
import { createRectanglePath } from '../svg';

const SUN_X = 760;
const RIVER = createRiverPath([
  [740, 606, 10],
  [650, 616, 26],
  [830, 634, 48],
  [540, 662, 90],
  [590, 700, 150],
  [790, 770, 220],
  [480, 900, 380],
]);

export function drawHomeHero(): string {
  return [
    fillGradient(
      createRectanglePath([0, 0, 1170, 900]),
      [0, PALETTE.navy],
      [0.28, '#0E456C'],
      [0.45, '#1A5680'],
      [0.51, '#51789A'],
      [0.57, '#C79C84'],
      [0.63, '#F8B672']
    ),
    drawSun([SUN_X, 530], 50),
    drawStreakCloud([590, 480], 0.8, 0.4),
    drawStreakCloud([880, 462], 0.6, 0.35),
    drawMountains(
      [
        [0, 500],
        [90, 462],
        [170, 492],
        [300, 424],
        [410, 500],
        [490, 476],
        [620, 540],
        [750, 566],
        [860, 528],
        [990, 446],
        [1080, 492],
        [1170, 470],
      ],
      620,
      SUN_X,
      { peak: '#3F6A91', base: '#8B95A4', light: '#F5BE98' }
    ),
    drawMountains(
      [
        [0, 540],
        [150, 508],
        [270, 552],
        [400, 530],
        [560, 580],
        [720, 598],
        [840, 580],
        [950, 542],
        [1040, 556],
        [1170, 512],
      ],
      640,
      SUN_X,
      { peak: '#26577E', base: '#557C98', light: '#8596AA' }
    ),
    drawBirds([842, 494], 0.8, PALETTE.navy),
    drawHill(
      [
        [0, 584],
        [200, 586],
        [480, 608],
        [740, 606],
        [960, 598],
        [1170, 578],
      ],
      900,
      '#1D5070',
      PALETTE.night
    ),
    fillGradient(
      RIVER,
      [0, PALETTE.sun],
      [0.14, '#F6BE84'],
      [0.34, '#86AABA'],
      [1, PALETTE.blue]
    ),
    clipDrawing(RIVER, [
      drawGlow([SUN_X, 630], [110, 70], PALETTE.paper, 0.7),
      drawRipples([440, 640, 420, 250], 40, PALETTE.sun, 70),
      drawRiseRings([610, 678], 52, PALETTE.paper, 2.4),
    ]),
    drawPineRow([120, 620], [610, 614], 46, 62, '#174765'),
    drawPineRow([1100, 622], [830, 614], 26, 58, '#174765'),
    drawGlow([300, 626], [340, 24], PALETTE.shallows, 0.3),
    drawGlow([990, 628], [220, 22], PALETTE.shallows, 0.3),
    drawPineRow([100, 660], [530, 638], 40, 80, '#123F5C'),
    drawPineRow([1100, 664], [836, 646], 24, 80, '#123F5C'),
    drawPineRow([60, 716], [420, 690], 22, 150, '#0A2F49'),
    drawPineRow([1150, 720], [850, 696], 18, 150, '#0A2F49'),
    drawPineRow([10, 800], [240, 790], 7, 330, PALETTE.night),
    drawPineRow([1160, 810], [1000, 790], 5, 340, PALETTE.night),
  ].join('');
}
