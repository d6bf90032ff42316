import { strokePath } from '../../shared/paths';
import { createRandom } from '../../shared/random';
import { drawMark } from '../branding/mark';
import { addShadow, fillGradient } from '../effects';
import { PALETTE } from '../palette';
import { drawDryFly, drawOpenFlyBox } from '../parts/flyBox';
import { drawCircle, drawRectangle, drawSeries, positionDrawing } from '../svg';
import { drawTableBackground } from './backgrounds';

function drawCodeCard(): string {
  const random = createRandom('code card');
  const modules = drawSeries(121, (_, index) =>
    random.getNumberInRange(0, 1) < 0.5
      ? ''
      : drawRectangle(
          [(index % 11) * 6, Math.floor(index / 11) * 6, 6, 6],
          1,
          PALETTE.navy
        )
  );
  const finder =
    drawRectangle([-3, -3, 27, 27], 0, PALETTE.white) +
    strokePath('M2,2h17v17h-17Z', PALETTE.navy, 4) +
    drawRectangle([7, 7, 7, 7], 1, PALETTE.navy);
  return [
    addShadow(drawRectangle([-18, -22, 184, 110], 14, PALETTE.white)),
    modules,
    finder,
    positionDrawing(finder, [45, 0]),
    positionDrawing(finder, [0, 45]),
    strokePath('M86,8H146', PALETTE.navy, 8),
    strokePath('M86,28H128', PALETTE.shallows, 6),
    strokePath('M86,56h11m13,0h11m13,0h11', PALETTE.orange, 8),
  ].join('');
}

function drawPadlock(): string {
  const shackle = 'M-32,-36V-66a32,32 0 0 1 64,0V-36';
  return addShadow(
    [
      strokePath(shackle, '#8C9DA8', 18),
      strokePath(shackle, '#E1E8EC', 9),
      fillGradient(
        'M-40,-44H40q18,0 18,18V34q0,18 -18,18H-40q-18,0 -18,-18V-26q0,-18 18,-18Z',
        [0, PALETTE.orange],
        [1, PALETTE.rust]
      ),
      strokePath('M-46,-6V-24q0,-8 8,-8', PALETTE.sun, 4, 0.7),
      drawCircle([0, -4], 12, PALETTE.night),
      strokePath('M0,0V22', PALETTE.night, 10),
    ].join('')
  );
}

export function drawEmptyFlyBox(): string {
  return (
    drawTableBackground() +
    positionDrawing(drawOpenFlyBox({ isFull: false }), [296, 202], 0.94, -5) +
    positionDrawing(drawDryFly(PALETTE.rust), [372, 370], 1.15, -10)
  );
}

export function drawKit(): string {
  return (
    drawTableBackground() +
    positionDrawing(drawOpenFlyBox({ isFull: true }), [292, 208], 0.95, -5) +
    positionDrawing(drawCodeCard(), [318, 304], 0.88, 6)
  );
}

export function drawLocked(): string {
  const closedBox = [
    drawRectangle([-160, -92, 320, 214], 28, PALETTE.night),
    ...[-110, 60].map((x) => drawRectangle([x, -114, 50, 16], 5, '#A5B4BE')),
    drawRectangle([-160, -106, 320, 214], 28, PALETTE.blue),
    drawRectangle([-146, -92, 292, 186], 18, PALETTE.navy),
    positionDrawing(drawMark(PALETTE.cream, PALETTE.orange), [-8, 0], 0.19),
  ].join('');
  return (
    drawTableBackground() +
    positionDrawing(addShadow(closedBox), [284, 204], 1, -6) +
    positionDrawing(drawPadlock(), [426, 312], 1, 6) +
    positionDrawing(drawDryFly(PALETTE.rust), [268, 370], 1, -8)
  );
}
