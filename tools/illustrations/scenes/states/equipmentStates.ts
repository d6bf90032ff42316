import { offsetPoint } from '../../shared/geometry';
import { addShadow, clipDrawing, dashStrokes, fillGradient } from '../effects';
import { PALETTE } from '../palette';
import { drawPin, drawTopographicMap } from '../parts/map';
import { drawMayfly } from '../parts/mayfly';
import { drawBubbles, drawRipples } from '../parts/water';
import {
  createEllipsePath,
  createPolylinePath,
  drawCircle,
  drawRectangle,
  drawSeries,
  fillPath,
  positionDrawing,
  strokePath,
} from '../svg';
import {
  drawMeadowBackground,
  drawStoneBed,
  drawTableBackground,
} from './backgrounds';
import { drawVignette } from './vignette';

const FOLDED_MAP =
  'M110,120L205,96L300,120L395,96L490,120V356L395,332L300,356L205,332L110,356Z';

export function drawEmptySearch(): string {
  const lens = createEllipsePath([276, 204], 108);
  const stones = drawStoneBed(240, 5);
  return [
    drawVignette('water', [
      drawRipples([80, 70, 440, 130], 16, PALETTE.white, 90),
      stones,
      drawRectangle([0, 0, 600, 450], 0, PALETTE.shallows, 0.35),
    ]),
    addShadow(
      strokePath('M356,284L390,318', PALETTE.gold, 20) +
        strokePath('M386,314L452,380', PALETTE.rust, 34) +
        strokePath('M392,310L456,374', PALETTE.orange, 9) +
        fillPath(lens, PALETTE.mist)
    ),
    clipDrawing(lens, [
      positionDrawing(stones, [-230, -196], 1.85),
      drawBubbles([270, 130, 70, 66], 5),
    ]),
    strokePath(lens, PALETTE.navy, 18),
    strokePath(createEllipsePath([276, 204], 99), PALETTE.river, 3),
    strokePath('M196,184A82,82 0 0 1 250,126', PALETTE.white, 9),
  ].join('');
}

export function drawEmptyMap(): string {
  return [
    drawTableBackground(),
    addShadow(strokePath(FOLDED_MAP, PALETTE.white, 16)),
    clipDrawing(FOLDED_MAP, [
      positionDrawing(drawTopographicMap(), [-30, 94], 1.1),
      fillPath('M205,90h95v270h-95ZM395,90h95v270h-95Z', PALETTE.navy, 0.1),
    ]),
    dashStrokes(
      strokePath(
        'M146,236C170,170 220,250 260,220S300,220 338,256',
        PALETTE.rust,
        4
      ),
      2,
      11
    ),
    drawPin([348, 270], 1.15),
  ].join('');
}

export function drawCamera(): string {
  const camera = [
    drawRectangle([-124, -104, 44, 24], 7, PALETTE.orange),
    fillPath('M-62,-86L-42,-120H42L62,-86Z', '#C6D1D7'),
    drawRectangle([-152, -90, 304, 190], 26, '#DFE6E9'),
    drawRectangle([-152, -44, 304, 116], 0, PALETTE.navy),
    drawRectangle([-134, -28, 20, 84], 10, PALETTE.blue),
    drawRectangle([90, -77, 42, 22], 6, PALETTE.gold),
    addShadow(
      fillGradient(
        createEllipsePath([0, 10], 84),
        [0, PALETTE.white],
        [1, '#9FB0BA']
      )
    ),
    drawCircle([0, 10], 73, PALETTE.ink),
    fillGradient(
      createEllipsePath([0, 10], 58),
      [0, PALETTE.navy],
      [1, PALETTE.river]
    ),
    drawSeries(6, (_, index) =>
      positionDrawing(
        strokePath('M-13,-22H53', PALETTE.night, 2.5),
        [0, 10],
        1,
        index * 60
      )
    ),
    drawCircle([0, 10], 24, PALETTE.night),
    drawCircle([-22, -14], 11, PALETTE.white, 0.8),
    drawCircle([22, 34], 5, PALETTE.white, 0.5),
  ].join('');
  return (
    drawMeadowBackground() +
    positionDrawing(addShadow(camera), [290, 280], 0.96) +
    positionDrawing(drawMayfly(), [368, 160], 0.8)
  );
}

export function drawLocation(): string {
  const compass = [
    strokePath(createEllipsePath([0, -142], 22), PALETTE.wood, 8),
    drawRectangle([-16, -132, 32, 24], 5, PALETTE.gold),
    fillGradient(
      createEllipsePath([0, 0], 118),
      [0, '#F3CB7C'],
      [1, PALETTE.wood]
    ),
    drawCircle([0, 0], 105, PALETTE.navy),
    drawCircle([0, 0], 94, PALETTE.paper),
    drawSeries(36, (_, index) =>
      strokePath(
        createPolylinePath([
          offsetPoint([0, 0], index * 10, 87),
          offsetPoint([0, 0], index * 10, index % 9 === 0 ? 72 : 81),
        ]),
        PALETTE.navy,
        index % 9 === 0 ? 4 : 1.6
      )
    ),
    drawSeries(8, (_, index) =>
      positionDrawing(
        fillPath('M0,-64L11,-11L0,0L-11,-11Z', PALETTE.sand),
        [0, 0],
        index % 2 === 0 ? 1 : 0.7,
        index * 45
      )
    ),
    positionDrawing(
      fillPath('M0,-78L16,0H-16Z', PALETTE.orange) +
        fillPath('M0,78L16,0H-16Z', PALETTE.blue) +
        fillPath('M0,-78L16,0L0,78Z', PALETTE.ink, 0.22),
      [0, 0],
      1,
      72
    ),
    drawCircle([0, 0], 10, PALETTE.paper),
    drawCircle([0, 0], 5, PALETTE.wood),
  ].join('');
  return (
    drawVignette('meadow', [
      positionDrawing(drawTopographicMap(), [-400, 10], 1.8),
    ]) +
    positionDrawing(addShadow(compass), [222, 246], 1, -14) +
    drawPin([432, 190], 1.2)
  );
}
