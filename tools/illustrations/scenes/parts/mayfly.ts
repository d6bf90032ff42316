import { fillPath, strokePath } from '../../shared/paths';
import { clipDrawing, fillGradient } from '../effects';
import { PALETTE } from '../palette';
import {
  createArcPath,
  createEllipsePath,
  drawCircle,
  drawSeries,
  positionDrawing,
} from '../svg';

const WING =
  'M26,-8C40,-50 22,-118 -12,-142C-34,-150 -46,-112 -40,-76C-36,-44 -8,-24 12,-8Z';
const ABDOMEN = 'M8,-10C-30,-4 -62,-8 -94,-34L-99,-28C-72,6 -30,16 10,12Z';
const VEIN_COLOR = '#566F86';
const LEG_COLOR = '#6B5A2E';

/** Draws a dun that faces right; its feet rest on y = 42. */
export function drawMayfly(): string {
  return [
    positionDrawing(fillPath(WING, '#8FA8BD', 0.85), [0, 2], 0.94, -17),
    fillGradient(WING, [0, '#D9E5EE'], [1, '#9DB4C8']),
    clipDrawing(WING, [
      drawSeries(8, (ratio) =>
        strokePath(
          createArcPath(
            [20, -8],
            [30 - ratio * 50, -80 + ratio * 44],
            [-8 - ratio * 52, -150 + ratio * 76]
          ),
          VEIN_COLOR,
          1.1,
          0.7
        )
      ),
      drawSeries(6, (ratio) =>
        strokePath(
          `M-50,${-112 + ratio * 84}q40,-26 90,-20`,
          VEIN_COLOR,
          0.7,
          0.4
        )
      ),
    ]),
    strokePath(WING, VEIN_COLOR, 1.5),
    strokePath(
      'M-96,-31Q-128,-58 -150,-104M-96,-31Q-138,-50 -172,-80',
      LEG_COLOR,
      1.8
    ),
    strokePath(
      'M38,6L62,10L76,38L84,42M26,10L36,24L34,40L42,43M12,10L-4,24L-14,40L-24,42',
      LEG_COLOR,
      2.6
    ),
    fillGradient(ABDOMEN, [0, '#77742F'], [0.6, '#A39D48'], [1, '#D9CE84']),
    clipDrawing(ABDOMEN, [
      drawSeries(8, (ratio) =>
        strokePath(
          `M${-72 + ratio * 70},-36l${-22 + ratio * 18},56`,
          '#4F4C1E',
          1.8,
          0.55
        )
      ),
    ]),
    fillGradient(
      createEllipsePath([22, 0], 24, 14),
      [0, '#5E5A26'],
      [1, '#ABA255']
    ),
    drawCircle([50, -3], 9, '#77742F'),
    drawCircle([52, -7], 6, PALETTE.rust),
    drawCircle([54, -9], 1.7, PALETTE.white),
  ].join('');
}

/** Draws a mayfly nymph from above, facing right. */
export function drawNymph(): string {
  const side = [
    strokePath('M-56,0Q-80,-6 -102,-22M-56,0L-106,0', PALETTE.bark, 2),
    strokePath(
      'M28,-8L40,-26L58,-30M16,-10L14,-32L26,-44M4,-8L-8,-30L-24,-38',
      PALETTE.bark,
      4
    ),
    drawSeries(5, (ratio) =>
      fillPath(
        createEllipsePath([-10 - ratio * 34, -13 + ratio * 5], 4, 7),
        PALETTE.gold
      )
    ),
  ].join('');
  return [
    side,
    `<g transform="scale(1 -1)">${side}</g>`,
    fillPath('M4,-12Q-36,-11 -60,-3V3Q-36,11 4,12Z', PALETTE.wood),
    drawSeries(6, (ratio) =>
      strokePath(
        `M${-8 - ratio * 42},${-10 + ratio * 6}V${10 - ratio * 6}`,
        PALETTE.bark,
        1.8
      )
    ),
    fillPath(createEllipsePath([42, 0], 11, 12), PALETTE.wood),
    fillGradient(
      createEllipsePath([16, 0], 21, 15),
      [0, PALETTE.wood],
      [0.7, PALETTE.bark]
    ),
    drawCircle([45, -8], 3.5, PALETTE.ink),
    drawCircle([45, 8], 3.5, PALETTE.ink),
  ].join('');
}
