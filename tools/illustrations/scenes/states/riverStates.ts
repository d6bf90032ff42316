import { strokePath } from '../../shared/paths';
import { fillGradient } from '../effects';
import { PALETTE } from '../palette';
import { drawGrass, drawPineRow } from '../parts/plants';
import { drawBirds, drawCloud, drawSun } from '../parts/sky';
import { drawHill, drawMountains } from '../parts/terrain';
import { drawRipples, drawRiseRings, drawStone } from '../parts/water';
import { drawRiver } from './river';
import { drawBadge, drawVignette } from './vignette';

function drawDistantMountains(): string {
  return drawMountains(
    [
      [0, 200],
      [90, 160],
      [130, 176],
      [196, 128],
      [310, 206],
      [370, 196],
      [460, 146],
      [600, 210],
    ],
    260,
    340,
    { peak: '#6E9BB9', base: '#BDD2D6', light: PALETTE.paper }
  );
}

export function drawEmptyWater(): string {
  return drawVignette('dusk', [
    drawSun([340, 176], 32),
    drawCloud([190, 90], 0.7),
    drawBirds([390, 104], 0.8, PALETTE.blue),
    drawDistantMountains(),
    drawHill(
      [
        [0, 226],
        [160, 232],
        [320, 240],
        [600, 224],
      ],
      450,
      '#B5CC9F',
      PALETTE.moss
    ),
    drawRiver([
      [326, 243, 8],
      [250, 258, 22],
      [440, 296, 48],
      [220, 356, 80],
      [300, 450, 150],
    ]),
    drawPineRow([540, 262], [410, 252], 8, 84, PALETTE.moss),
    drawPineRow([70, 322], [196, 286], 5, 176, PALETTE.pine),
    drawStone([410, 366], 26, '#A5AFAC'),
    drawStone([380, 378], 15, '#C2BBA4'),
    drawGrass([462, 384], 70, PALETTE.pine),
  ]);
}

export function drawSynced(): string {
  const pool = drawVignette('dusk', [
    drawCloud([170, 100], 0.7),
    drawCloud([440, 104], 0.5),
    drawDistantMountains(),
    drawHill(
      [
        [0, 256],
        [600, 256],
      ],
      450,
      '#BFE0E6',
      '#3F88AE'
    ),
    drawPineRow([44, 262], [200, 258], 9, 124, PALETTE.pine),
    drawPineRow([556, 262], [410, 258], 8, 130, PALETTE.pine),
    fillGradient(
      'M0,246Q150,246 226,262Q120,278 0,280ZM600,246Q460,246 386,262Q480,278 600,280Z',
      [0, PALETTE.moss],
      [1, PALETTE.pine]
    ),
    drawRipples([60, 290, 480, 120], 12, PALETTE.white, 50),
    drawRiseRings([300, 326], 150, PALETTE.white, 5),
    drawGrass([120, 400], 96, PALETTE.pine),
    drawGrass([486, 392], 84, PALETTE.pine),
  ]);
  return (
    pool +
    drawBadge(
      [300, 222],
      '#4A7A3A',
      strokePath('M-24,2L-7,19L25,-17', PALETTE.white, 12)
    )
  );
}
