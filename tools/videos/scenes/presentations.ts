import { PALETTE } from '../../illustrations/scenes/palette';
import { drawCircle, positionDrawing } from '../../illustrations/scenes/svg';
import {
  createCurvePath,
  type Point,
} from '../../illustrations/shared/geometry';
import { fillPath, strokePath } from '../../illustrations/shared/paths';
import { getEasedRatio } from '../animation';
import { getDriftX, SURFACE_Y } from './river';
import { getOscillation } from './scene';
import { drawSprite, type SpriteName } from './sprites';
import { drawTake, hideAfterTake, TAKE_PROGRESS } from './trout';

export const SWING_START: Point = [250, 520];
export const RETRIEVE_START: Point = [290, 500];
const STRIP_START_PROGRESSES = [0.06, 0.26, 0.46];

export function drawLeader(points: Point[]): string {
  const path = createCurvePath(points);
  return (
    strokePath(path, PALETTE.navy, 4.5, 0.55) +
    strokePath(path, PALETTE.paper, 2.2)
  );
}

export function drawIndicator(center: Point, scale: number): string {
  const indicator = [
    drawCircle([0, 0], 21, PALETTE.rust),
    drawCircle([0, 0], 19.5, PALETTE.paper),
    fillPath('M-20,2A20,20 0 1 1 20,2Z', PALETTE.orange),
    drawCircle([-7, -10], 4, PALETTE.white, 0.7),
  ];
  return positionDrawing(indicator.join(''), center, scale);
}

export function drawSplitShot(center: Point, scale: number): string {
  return positionDrawing(
    drawCircle([0, 0], 9, '#39434B') + drawCircle([-3, -3], 3, '#AEB8BF'),
    center,
    scale
  );
}

/** Draws a floating fly with slack in its tippet, and the rise to it. */
export function drawSurfaceDrift(fly: SpriteName, progress: number): string {
  return drawTake(
    {
      restPosition: [320, 490],
      getFoodPosition: (time) => [getDriftX(650, time), SURFACE_Y - 4],
      drawFood: ([x, y]) =>
        drawLeader([
          [x, y],
          [x + 50, 264],
          [x + 100, 276],
          [x + 150, 263],
          [x + 210, 276],
          [x + 400, 270],
        ]) + hideAfterTake(drawSprite(fly, [x, y], 140), progress),
    },
    progress
  );
}

/** Draws the line, indicator and weight above a nymph at `[x, y]`. */
function drawIndicatorLine([x, y]: Point, indicatorY: number): string {
  const splitShot: Point = [x + 74, y - 40];
  const indicator: Point = [x + 220, indicatorY];
  return [
    drawLeader([[x, y], splitShot, [x + 160, y - 150], indicator]),
    drawLeader([indicator, [x + 300, SURFACE_Y - 6], [x + 600, SURFACE_Y - 6]]),
    drawSplitShot(splitShot, 1),
    drawIndicator(indicator, 1),
  ].join('');
}

export function drawIndicatorDrift(
  fly: SpriteName,
  flyWidth: number,
  progress: number
): string {
  const indicatorY =
    SURFACE_Y -
    4 +
    2 * getOscillation(progress, 5) +
    52 * getEasedRatio(progress, TAKE_PROGRESS, 0.84);
  return drawTake(
    {
      species: 'fish/rainbow-trout',
      restPosition: [300, 606],
      getFoodPosition: (time) => [
        getDriftX(590, time),
        580 + 6 * getOscillation(time, 3),
      ],
      drawFood: (position) =>
        drawIndicatorLine(position, indicatorY) +
        hideAfterTake(drawSprite(fly, position, flyWidth, -12), progress),
    },
    progress
  );
}

/** Draws a sunken fly on a line that runs straight to the angler. */
export function drawTightLineFly(
  fly: SpriteName,
  position: Point,
  progress = 0
): string {
  return (
    drawLeader([position, [780, 236]]) +
    hideAfterTake(drawSprite(fly, position, 140, -8), progress)
  );
}

export function drawSwing(progress: number): string {
  const [startX, startY] = SWING_START;
  return drawTake(
    {
      species: 'fish/rainbow-trout',
      restPosition: [250, 620],
      getFoodPosition: (time) => [
        startX + 240 * getEasedRatio(time, 0, 0.7),
        startY - 210 * getEasedRatio(time, 0.08, 0.74),
      ],
      drawFood: (position) =>
        drawTightLineFly(
          'flies/partridge-and-orange-orange',
          position,
          progress
        ),
    },
    progress
  );
}

export function drawRetrieve(progress: number): string {
  const [startX, startY] = RETRIEVE_START;
  return drawTake(
    {
      restPosition: [270, 610],
      getFoodPosition: (time) => {
        const stripCount = STRIP_START_PROGRESSES.reduce(
          (sum, start) => sum + getEasedRatio(time, start, start + 0.1),
          0
        );
        return [
          startX + stripCount * 100,
          startY - stripCount * 40 + time * 90,
        ];
      },
      drawFood: (position) =>
        drawTightLineFly('flies/woolly-bugger-olive', position, progress),
    },
    progress
  );
}
