import { clipDrawing, fillGradient } from '../effects';
import { PALETTE } from '../palette';
import { drawGrass, drawPineRow } from '../parts/plants';
import { drawBirds, drawCloud, drawSun } from '../parts/sky';
import {
  createRiverPath,
  drawHill,
  drawMountains,
  type RiverStation,
} from '../parts/terrain';
import { drawRipples, drawRiseRings, drawStone } from '../parts/water';
import { drawRectangle, drawSeries, strokePath } from '../svg';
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

function drawRiver(stations: RiverStation[]): string {
  const river = createRiverPath(stations);
  return (
    strokePath(river, PALETTE.sand, 9) +
    fillGradient(river, [0, '#B5DCE6'], [1, '#3F88AE']) +
    clipDrawing(river, [
      drawRipples([160, 270, 300, 150], 26, PALETTE.white, 50),
    ])
  );
}

function drawCanyonWall(
  outline: string,
  topColor: string,
  baseColor: string
): string {
  const strata = drawSeries(11, (ratio, index) =>
    strokePath(
      `M0,${96 + ratio * 290}q150,14 300,4t300,-8`,
      index % 2 === 0 ? PALETTE.sun : PALETTE.bark,
      3 + (index % 3) * 3,
      0.16
    )
  );
  return (
    fillGradient(outline, [0, topColor], [1, baseColor]) +
    clipDrawing(outline, [strata])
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

export function drawOffline(): string {
  const signalBars = drawSeries(4, (_, index) =>
    drawRectangle(
      [-31 + index * 16, 12 - index * 13, 11, 14 + index * 13],
      3,
      PALETTE.white,
      0.9
    )
  );
  const slash =
    strokePath('M-28,-28L30,30', PALETTE.navy, 16) +
    strokePath('M-28,-28L30,30', PALETTE.orange, 7);
  const canyon = drawVignette('dusk', [
    drawCanyonWall(
      'M150,190H236L248,226L272,234L286,280H318L330,240L352,230L362,200H460V300H150Z',
      '#DDB196',
      '#D5AE9C'
    ),
    drawHill(
      [
        [0, 284],
        [600, 284],
      ],
      450,
      '#D9B58A',
      PALETTE.wood
    ),
    drawRiver([
      [302, 286, 10],
      [330, 306, 24],
      [260, 340, 46],
      [330, 390, 80],
      [290, 450, 120],
    ]),
    drawCanyonWall(
      'M0,140H176L190,150L198,204L218,214L228,276L262,312L0,380ZM600,150H426L412,162L406,220L388,230L380,290L362,322L600,390Z',
      '#DB8F5A',
      '#B26A48'
    ),
    drawPineRow([150, 142], [176, 144], 2, 56, PALETTE.pine),
    drawPineRow([456, 152], [430, 152], 2, 60, PALETTE.pine),
    drawCanyonWall(
      'M0,90H112L128,104L134,190L156,204L166,310L190,340L214,450H0ZM600,96H494L478,110L472,210L452,224L444,330L424,360L410,450H600Z',
      '#BF5E2E',
      '#743A2A'
    ),
    drawStone([222, 388], 22, '#96705A'),
  ]);
  return canyon + drawBadge([300, 126], PALETTE.navy, signalBars + slash);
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
    drawStone([462, 384], 36, '#8FA3A8'),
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
