import { strokePath } from '../../shared/paths';
import { clipDrawing, fillGradient } from '../effects';
import { PALETTE } from '../palette';
import { drawPineRow } from '../parts/plants';
import { drawHill } from '../parts/terrain';
import { drawStone } from '../parts/water';
import { drawRectangle, drawSeries } from '../svg';
import { drawRiver } from './river';
import { drawBadge, drawVignette } from './vignette';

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
      [296, 340, 36],
      [270, 380, 62],
      [320, 450, 110],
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
