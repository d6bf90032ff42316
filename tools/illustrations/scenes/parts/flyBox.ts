import { offsetPoint } from '../../shared/geometry';
import { fillPath, strokePath } from '../../shared/paths';
import { addShadow } from '../effects';
import { PALETTE } from '../palette';
import {
  createPolylinePath,
  drawCircle,
  drawRectangle,
  drawSeries,
  positionDrawing,
} from '../svg';

const BODY_COLORS = [
  '#7C8A3C',
  PALETTE.rust,
  PALETTE.bark,
  '#C99A35',
  '#55636D',
];

function drawHookAndBody(color: string): string {
  return [
    strokePath(
      'M26,0H-14C-32,0 -32,24 -14,24H0L-6,20M26,0a3,3 0 1 1 0,0.1',
      '#3A3733',
      2.2
    ),
    strokePath(
      'M-16,-1L-38,-10M-16,-1L-39,-6M-16,-1L-38,-2',
      PALETTE.wood,
      1.4
    ),
    fillPath('M-19,-2L18,-7V7L-19,3Z', color),
    strokePath('M-11,-3l-2,6M-4,-4l-2,8M3,-4l-2,9', PALETTE.sun, 1.3),
  ].join('');
}

export function drawDryFly(color: string): string {
  const hackle = drawSeries(9, (ratio) => {
    const angle = 64 + ratio * 52;
    return strokePath(
      createPolylinePath([
        offsetPoint([15, 0], angle, 20),
        offsetPoint([15, 0], angle, -20),
      ]),
      '#8A5428',
      1.2
    );
  });
  return (
    drawHookAndBody(color) +
    fillPath('M14,0C-4,-18 0,-32 8,-31C18,-30 19,-14 14,0Z', '#8FA3B3') +
    hackle
  );
}

function drawBeadheadFly(color: string): string {
  return [
    drawHookAndBody(color),
    strokePath('M12,3l-11,12M12,3l-6,14M12,-3l-10,-10', PALETTE.bark, 1.4),
    drawCircle([11, 0], 8, PALETTE.pine),
    drawCircle([21, 0], 6.5, '#D99A2B'),
    drawCircle([20, -2.5], 2.2, PALETTE.paper),
  ].join('');
}

function drawTray(drawFly?: (color: string) => string): string {
  const slots = drawSeries(8, (_, index) => {
    const slot =
      drawRectangle([-37, -25, 74, 50], 9, '#C4B28C') +
      drawRectangle([-33, -19, 70, 44], 8, PALETTE.cream);
    const content = drawFly
      ? positionDrawing(
          drawFly(BODY_COLORS[index % BODY_COLORS.length]),
          [5, 3],
          0.78
        )
      : '';
    return positionDrawing(slot + content, [
      55 + (index % 2) * 80,
      -84 + Math.floor(index / 2) * 56,
    ]);
  });
  return [
    drawRectangle([0, -120, 190, 256], 24, PALETTE.navy),
    drawRectangle([0, -128, 190, 256], 24, PALETTE.blue),
    drawRectangle([11, -117, 168, 234], 15, PALETTE.navy),
    slots,
  ].join('');
}

/** Draws an open box of about 400 by 260 units, centered on the origin. */
export function drawOpenFlyBox({ isFull }: { isFull: boolean }): string {
  return addShadow(
    [
      drawRectangle([184, -26, 20, 52], 6, PALETTE.orange),
      positionDrawing(drawTray(isFull ? drawDryFly : undefined), [-193, 0]),
      positionDrawing(drawTray(isFull ? drawBeadheadFly : undefined), [3, 0]),
      ...[-88, 44].map(
        (y) =>
          drawRectangle([-8, y, 16, 44], 5, '#B8C5CD') +
          strokePath(`M-7,${y + 15}h14m-14,14h14`, '#6D7F8B', 1.5)
      ),
    ].join('')
  );
}
