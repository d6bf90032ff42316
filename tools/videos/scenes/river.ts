import { drawGlow, fillGradient } from '../../illustrations/scenes/effects';
import { PALETTE } from '../../illustrations/scenes/palette';
import { drawGrass } from '../../illustrations/scenes/parts/plants';
import { drawCloud } from '../../illustrations/scenes/parts/sky';
import { drawBubble, drawStone } from '../../illustrations/scenes/parts/water';
import {
  createRectanglePath,
  drawCircle,
  drawSeries,
  positionDrawing,
} from '../../illustrations/scenes/svg';
import {
  darkenColor,
  lightenColor,
  mixColors,
} from '../../illustrations/shared/color';
import { fillPath, strokePath } from '../../illustrations/shared/paths';
import { createRandom } from '../../illustrations/shared/random';
import { FRAME_SIZE } from '../animation';
import type { Scene } from './scene';
import type { Landscape, Sky } from './settings';
import { drawShore } from './shore';

export const SURFACE_Y = 280;
/** The height of the water surface between the cross section and the far shore. */
const SURFACE_HEIGHT = 56;
/** The distance that the current moves, from right to left, in one step. */
const DRIFT_DISTANCE = 360;

export function getDriftX(startX: number, progress: number): number {
  return startX - DRIFT_DISTANCE * progress;
}

function drawSky({ colors, sunPosition, cloudCount }: Sky): string {
  return [
    fillGradient(
      createRectanglePath([0, 0, FRAME_SIZE, SURFACE_Y]),
      [0, colors[0]],
      [0.8, colors[1]]
    ),
    sunPosition
      ? drawGlow(sunPosition, [110, 110], '#FFD98A', 0.9) +
        drawCircle(sunPosition, 32, '#FFF4D2')
      : '',
    drawSeries(cloudCount, (_, index) =>
      drawCloud([600 - index * 150, 62 + (index % 2) * 40], 1.2)
    ),
  ].join('');
}

function drawRiverbed(waterColor: string): string {
  const random = createRandom('riverbed');
  const drawRow = (y: number, count: number, radius: number): string =>
    drawSeries(count, (ratio) =>
      drawStone(
        [ratio * FRAME_SIZE, y + random.getJitter(7)],
        radius * random.getNumberInRange(0.8, 1.2),
        mixColors(
          darkenColor(waterColor, 0.25),
          '#8A8F84',
          random.getNumberInRange(0.05, 0.4)
        )
      )
    );
  return [
    drawGrass([70, 696], 130, '#2F7D76', -0.5),
    drawGrass([680, 696], 100, '#2F7D76', -0.5),
    drawRow(690, 17, 28),
    drawRow(716, 12, 38),
  ].join('');
}

/** The pattern repeats every `DRIFT_DISTANCE`, so it is continuous across steps. */
function drawCurrent(progress: number): string {
  const pattern = [
    strokePath(
      'M20,360q25,-7 50,0t50,0M210,470q25,-7 50,0t50,0M70,580q20,-6 40,0t40,0',
      PALETTE.white,
      3,
      0.16
    ),
    drawBubble([60, SURFACE_Y - 3], 6),
    drawBubble([76, SURFACE_Y - 1], 4),
    drawBubble([250, SURFACE_Y - 2], 5),
  ].join('');
  return drawSeries(3, (_, index) =>
    positionDrawing(pattern, [getDriftX(index * DRIFT_DISTANCE, progress), 0])
  );
}

function drawRiver(landscape: Landscape, sky: Sky): string {
  const [surfaceColor, bottomColor] = landscape.waterColors;
  return [
    drawSky(sky),
    positionDrawing(drawShore(landscape), [0, -SURFACE_HEIGHT]),
    fillGradient(
      createRectanglePath([
        0,
        SURFACE_Y - SURFACE_HEIGHT,
        FRAME_SIZE,
        SURFACE_HEIGHT,
      ]),
      [0, lightenColor(surfaceColor, 0.7)],
      [1, lightenColor(surfaceColor, 0.42)]
    ),
    fillGradient(
      createRectanglePath([0, SURFACE_Y, FRAME_SIZE, FRAME_SIZE - SURFACE_Y]),
      [0, surfaceColor],
      [1, bottomColor]
    ),
    drawRiverbed(bottomColor),
    fillPath(
      createRectanglePath([0, 0, FRAME_SIZE, FRAME_SIZE]),
      PALETTE.night,
      sky.darkness
    ),
    strokePath(`M0,${SURFACE_Y}H${FRAME_SIZE}`, PALETTE.white, 3, 0.85),
  ].join('');
}

/** Draws `layers`, in order, over a cross section of a river. */
export function createRiverScene(
  landscape: Landscape,
  sky: Sky,
  layers: Scene[]
): Scene {
  const background = drawRiver(landscape, sky);
  return (progress) =>
    background +
    [drawCurrent, ...layers].map((drawLayer) => drawLayer(progress)).join('');
}
