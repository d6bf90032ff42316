import { fillPath, strokePath } from '../../shared/paths';
import { addShadow, clipDrawing, dashStrokes } from '../effects';
import { BROWN_TROUT } from '../fish/brownTrout';
import { drawBentFish } from '../fish/drawFish';
import { PALETTE } from '../palette';
import { drawMayfly } from '../parts/mayfly';
import { drawPineRow } from '../parts/plants';
import { drawCloud } from '../parts/sky';
import { drawHill } from '../parts/terrain';
import { drawRipples, drawRiseRings } from '../parts/water';
import { drawCircle, drawRectangle, drawSeries, positionDrawing } from '../svg';
import { drawMeadowBackground } from './backgrounds';
import { drawVignette } from './vignette';

const NET_HOOP =
  'M70,0C20,-20 -30,-66 -110,-66C-220,-66 -220,66 -110,66C-30,66 20,20 70,0Z';
const NET_BAG =
  'M-190,14C-190,110 -130,200 -70,186C-10,172 30,80 50,8C0,-30 -40,-66 -110,-66C-170,-66 -196,-24 -190,14Z';

function drawPencil(): string {
  return addShadow(
    [
      drawRectangle([-9, -110, 18, 30], 6, PALETTE.rust),
      drawRectangle([-9, -92, 18, 172], 0, PALETTE.gold),
      drawRectangle([3, -92, 6, 172], 0, PALETTE.wood, 0.4),
      drawRectangle([-9, -94, 18, 12], 0, '#B8C5CD'),
      fillPath('M-9,80H9L0,110Z', PALETTE.cream),
      fillPath('M-3,99H3L0,111Z', PALETTE.ink),
    ].join('')
  );
}

function drawPoolBackground(): string {
  return drawVignette('water', [
    drawCloud([356, 72], 0.6),
    drawPineRow([40, 312], [170, 312], 7, 110, '#9CC1C8'),
    drawPineRow([560, 312], [450, 312], 6, 110, '#9CC1C8'),
    drawHill(
      [
        [0, 310],
        [600, 310],
      ],
      450,
      '#86BFD4',
      '#4B93B6'
    ),
    drawRipples([60, 320, 480, 90], 16, PALETTE.white, 60),
  ]);
}

export function drawEmptyHatchLog(): string {
  const notebook = [
    drawRectangle([-182, -112, 364, 240], 16, PALETTE.navy),
    fillPath('M24,110h20v48l-10,-10l-10,10Z', PALETTE.orange),
    drawRectangle([-172, -104, 344, 222], 8, PALETTE.sand),
    fillPath('M0,-108Q-70,-130 -168,-116V108Q-70,96 0,114Z', PALETTE.cream),
    fillPath('M0,-108Q70,-130 168,-116V108Q70,96 0,114Z', PALETTE.paper),
    drawSeries(7, (ratio) =>
      strokePath(
        `M-146,${-80 + ratio * 156}q66,-8 126,4m40,0q60,-12 126,-4`,
        PALETTE.river,
        2,
        0.4
      )
    ),
    strokePath('M0,-107V113', PALETTE.wood, 2.5, 0.45),
  ].join('');
  return (
    drawMeadowBackground() +
    positionDrawing(addShadow(notebook), [296, 254], 0.96, -6) +
    positionDrawing(drawPencil(), [228, 310], 0.75, 58) +
    positionDrawing(addShadow(drawMayfly()), [364, 226], 1.1, -6)
  );
}

export function drawEmptyCatchLog(): string {
  const mesh = drawSeries(22, (ratio) => {
    const x = -380 + ratio * 480;
    return strokePath(
      `M${x},-80q50,170 190,290M${x + 170},-80q-40,170 -180,290`,
      PALETTE.blue,
      2,
      0.65
    );
  });
  const frame = [
    strokePath(`${NET_HOOP}M70,0H210`, PALETTE.bark, 17),
    strokePath('M70,0H212', PALETTE.bark, 27),
    strokePath(NET_HOOP, PALETTE.wood, 12),
    strokePath('M70,0H212', PALETTE.wood, 22),
    strokePath(`${NET_HOOP}M70,0H210`, PALETTE.sun, 2.5, 0.7),
    drawSeries(9, (ratio) =>
      strokePath(`M${124 + ratio * 60},-12l-4,24`, PALETTE.navy, 6)
    ),
    strokePath('M216,0C256,10 250,84 226,80S214,30 216,0', PALETTE.orange, 4),
    drawCircle([214, 0], 5, PALETTE.gold),
  ].join('');
  const net =
    fillPath(NET_BAG, PALETTE.white, 0.55) +
    fillPath(NET_HOOP, PALETTE.blue, 0.16) +
    clipDrawing(NET_BAG, [mesh]) +
    strokePath(NET_BAG, PALETTE.blue, 3) +
    addShadow(frame);
  return (
    drawPoolBackground() +
    drawRiseRings([272, 370], 120, PALETTE.white, 3) +
    positionDrawing(net, [290, 174], 0.94, -14)
  );
}

export function drawEmptyAnalytics(): string {
  const bars = [46, 82, 64, 118, 156].map((height, index) =>
    drawRectangle(
      [170 + index * 54, 330 - height, 38, height],
      8,
      index === 4 ? PALETTE.orange : PALETTE.river,
      index === 4 ? 1 : 0.45 + index * 0.17
    )
  );
  return [
    drawPoolBackground(),
    addShadow(drawRectangle([136, 112, 324, 246], 22, PALETTE.paper)),
    dashStrokes(
      strokePath('M160,180H436M160,230H436M160,280H436', PALETTE.sand, 2),
      4,
      8
    ),
    ...bars,
    strokePath('M160,336H436', PALETTE.navy, 3),
    positionDrawing(drawBentFish(BROWN_TROUT, 520), [266, 136], 0.38, -22),
  ].join('');
}
