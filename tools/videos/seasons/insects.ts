import { drawSeries, positionDrawing } from '../../illustrations/scenes/svg';
import {
  interpolateNumber,
  type Point,
} from '../../illustrations/shared/geometry';
import { createRandom } from '../../illustrations/shared/random';
import { getDriftX, SURFACE_Y } from '../scenes/river';
import { getOscillation, type Scene } from '../scenes/scene';
import { drawSprite, type SpriteName } from '../scenes/sprites';
import { drawTake, hideAfterTake } from '../scenes/trout';

const UNEATEN_START_XS = [250, 450, 830, 990];
const JUMP_END = 0.3;

export function createSwarm(
  name: SpriteName,
  width: number,
  count: number
): Scene {
  return (progress) => {
    const random = createRandom(name);
    return drawSeries(count, (ratio, index) =>
      drawSprite(
        name,
        [
          200 + ratio * 440 + 26 * getOscillation(progress, 1, index * 2),
          random.getNumberInRange(80, 170) +
            20 * getOscillation(progress, 3, index),
        ],
        width,
        -18 + 8 * getOscillation(progress, 6, index)
      )
    );
  };
}

/** Insects drift on the surface, and a trout rises to one of them. */
export function createRise(drawInsect: (position: Point) => string): Scene {
  return (progress) =>
    UNEATEN_START_XS.map((x) =>
      drawInsect([getDriftX(x, progress), SURFACE_Y])
    ).join('') +
    drawTake(
      {
        restPosition: [330, 470],
        getFoodPosition: (time) => [getDriftX(660, time), SURFACE_Y],
        drawFood: (position) => hideAfterTake(drawInsect(position), progress),
      },
      progress
    );
}

/** The illustration is a top view, so it is foreshortened to lie on the water. */
export function drawSpentSpinner(position: Point): string {
  return positionDrawing(
    `<g transform="scale(1 0.5)">${drawSprite('insects/mayfly-spinner', [0, 0], 150, 20)}</g>`,
    position
  );
}

export function drawGrasshopperFall(progress: number): string {
  return drawTake(
    {
      restPosition: [340, 480],
      getFoodPosition: (time) => {
        const jumpRatio = Math.min(1, time / JUMP_END);
        return [
          interpolateNumber(140, 480, jumpRatio) -
            160 * Math.max(0, time - JUMP_END),
          interpolateNumber(190, SURFACE_Y, jumpRatio) -
            110 * Math.sin(jumpRatio * Math.PI),
        ];
      },
      drawFood: (position) =>
        hideAfterTake(
          drawSprite(
            'insects/grasshopper-any',
            position,
            110,
            5 * getOscillation(progress, 9)
          ),
          progress
        ),
    },
    progress
  );
}
