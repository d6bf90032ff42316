import { darkenColor, lightenColor } from '../../shared/color';
import { strokePath } from '../../shared/paths';
import { addShadow, clipDrawing } from '../effects';
import { PALETTE } from '../palette';
import { drawPin, drawTopographicMap } from '../parts/map';
import {
  createRectanglePath,
  drawRectangle,
  drawSeries,
  positionDrawing,
} from '../svg';

const LOOP =
  'M-20,120H120C170,120 190,102 236,102C290,102 300,54 352,54C428,54 428,186 352,186C300,186 290,138 236,138C190,138 170,120 120,120';

function drawCord(path: string, color: string, width: number): string {
  return (
    strokePath(path, darkenColor(color, 0.3), width) +
    strokePath(path, color, width - 5) +
    strokePath(path, lightenColor(color, 0.4), width / 4, 0.6)
  );
}

function drawKnottedLoop(color: string): string {
  const wraps = drawSeries(4, (_, index) =>
    drawCord(`M${74 + index * 16},137q-2,-18 8,-34`, color, 18)
  );
  return (
    drawCord(LOOP, color, 23) + drawCord('M78,112L52,80', color, 18) + wraps
  );
}

/** Draws a loop-to-loop connection. */
export function drawLearnTile(): string {
  const leftLoop = drawKnottedLoop(PALETTE.blue);
  const rightLoop = positionDrawing(
    drawKnottedLoop(PALETTE.orange),
    [600, 240],
    1,
    180
  );
  const centerCrossings = clipDrawing(createRectanglePath([256, 0, 88, 240]), [
    rightLoop,
  ]);
  return (
    drawRectangle([0, 0, 600, 240], 0, PALETTE.cream) +
    addShadow(rightLoop + leftLoop + centerCrossings)
  );
}

export function drawMapTile(): string {
  return drawTopographicMap() + drawPin([312, 162], 1.15);
}
