import { PALETTE } from '../../illustrations/scenes/palette';
import { createPolylinePath } from '../../illustrations/scenes/svg';
import {
  interpolateNumber,
  type Point,
} from '../../illustrations/shared/geometry';
import { strokePath } from '../../illustrations/shared/paths';
import { getEasedRatio } from '../animation';
import {
  drawIndicator,
  drawLeader,
  drawSplitShot,
  drawTightLineFly,
} from '../scenes/presentations';
import { getDriftX, SURFACE_Y } from '../scenes/river';
import { fadeDrawing } from '../scenes/scene';
import { drawSprite, type SpriteName } from '../scenes/sprites';
import { drawTake, hideAfterTake } from '../scenes/trout';

const DROPPER_LENGTH = 220;

/** Draws a cast that lands above `[x, y]` and sinks to it. */
export function drawCast(
  fly: SpriteName,
  [x, y]: Point,
  progress: number
): string {
  const landingY = interpolateNumber(
    70,
    SURFACE_Y,
    getEasedRatio(progress, 0.12, 0.38)
  );
  return drawTightLineFly(fly, [
    interpolateNumber(700, x + 50, getEasedRatio(progress, 0, 0.32)) -
      50 * getEasedRatio(progress, 0.38, 0.9),
    interpolateNumber(landingY, y, getEasedRatio(progress, 0.38, 0.9)),
  ]);
}

/** Slides the indicator up the leader from one water depth to one and a half. */
export function drawIndicatorDepth(progress: number): string {
  const depth = 360;
  const [shotX, shotY] = [220, SURFACE_Y + depth];
  const getLeaderPoint = (depthCount: number, offset = 0): Point => [
    shotX + depthCount * depth * 0.745 + offset,
    shotY - (depthCount * depth) / 1.5 + offset,
  ];
  const drawMeasure = (from: Point, to: Point, color: string): string =>
    strokePath(createPolylinePath([from, to]), color, 9);
  const firstDepth = getEasedRatio(progress, 0.15, 0.42);
  const extraDepth = 0.5 * getEasedRatio(progress, 0.5, 0.72);
  return [
    drawMeasure([40, SURFACE_Y + 6], [40, shotY], PALETTE.sun),
    drawMeasure(
      getLeaderPoint(0, 26),
      getLeaderPoint(firstDepth, 26),
      PALETTE.sun
    ),
    fadeDrawing(
      drawMeasure(
        getLeaderPoint(1.03, 26),
        getLeaderPoint(1 + extraDepth, 26),
        PALETTE.orange
      ),
      extraDepth * 2
    ),
    drawLeader([
      [160, 626],
      [194, 644],
      [shotX, shotY],
    ]),
    drawLeader([[shotX, shotY], getLeaderPoint(1.5)]),
    drawLeader([getLeaderPoint(1.5), [740, SURFACE_Y - 8]]),
    drawSprite('flies/pheasant-tail-brown', [160, 626], 100),
    drawSplitShot([shotX, shotY], 1),
    drawIndicator(getLeaderPoint(Math.max(0.15, firstDepth + extraDepth)), 1),
  ].join('');
}

export function drawDropperDrift(progress: number): string {
  return drawTake(
    {
      restPosition: [290, 590],
      getFoodPosition: (time) => [
        getDriftX(620, time),
        SURFACE_Y + DROPPER_LENGTH,
      ],
      drawFood: ([x, y]) => {
        const eye: Point = [x + 144, y - DROPPER_LENGTH - 10];
        const bend: Point = [x + 40, y - DROPPER_LENGTH + 19];
        return [
          drawLeader([[x, y], [x + 30, y - 90], bend]),
          drawLeader([eye, [x + 230, 266], [x + 420, 274]]),
          drawSprite('flies/stimulator-orange', eye, 140),
          hideAfterTake(
            drawSprite('flies/copper-john-red', [x, y], 84, -30),
            progress
          ),
        ].join('');
      },
    },
    progress
  );
}
