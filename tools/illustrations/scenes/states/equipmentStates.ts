import { fillPath, strokePath } from '../../shared/paths';
import { addShadow, clipDrawing, fillGradient } from '../effects';
import { PALETTE } from '../palette';
import { drawMayfly } from '../parts/mayfly';
import { drawGrass } from '../parts/plants';
import { drawBubbles, drawRipples } from '../parts/water';
import {
  createEllipsePath,
  drawCircle,
  drawRectangle,
  drawSeries,
  positionDrawing,
} from '../svg';
import { drawMeadowBackground, drawStoneBed } from './backgrounds';
import { drawVignette } from './vignette';

export function drawEmptySearch(): string {
  const lens = createEllipsePath([276, 204], 108);
  const stones =
    drawRectangle([0, 244, 600, 206], 0, '#4F7488') + drawStoneBed(240, 5);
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
      fillGradient(lens, [0, PALETTE.shallows], [0.7, PALETTE.river]),
      drawGrass([236, 240], 90, PALETTE.pine, 0.15),
      positionDrawing(stones, [-170, -150], 1.6),
      drawBubbles([270, 130, 70, 66], 5),
    ]),
    strokePath(lens, PALETTE.navy, 18),
    strokePath(createEllipsePath([276, 204], 99), PALETTE.river, 3),
    strokePath('M196,184A82,82 0 0 1 250,126', PALETTE.white, 9),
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
