import { offsetPoint } from '../../shared/geometry';
import { fillPath, strokePath } from '../../shared/paths';
import { addShadow, clipDrawing, dashStrokes, fillGradient } from '../effects';
import { PALETTE } from '../palette';
import { drawPin, drawTopographicMap } from '../parts/map';
import {
  createEllipsePath,
  createPolylinePath,
  drawCircle,
  drawRectangle,
  drawSeries,
  positionDrawing,
} from '../svg';
import { drawTableBackground } from './backgrounds';
import { drawVignette } from './vignette';

const FOLDED_MAP =
  'M110,120L205,96L300,120L395,96L490,120V356L395,332L300,356L205,332L110,356Z';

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
      positionDrawing(drawTopographicMap(), [-370, 10], 1.8),
    ]) +
    positionDrawing(addShadow(compass), [222, 246], 1, -14) +
    drawPin([436, 214], 1.25)
  );
}
