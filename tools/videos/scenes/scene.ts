import {
  type Animation,
  BACKGROUND_COLOR,
  getEasedRatio,
  FRAME_SIZE,
} from '../animation';
import { createFrame } from '../createFrame';

/** Draws one step in frame coordinates. `progress` runs from 0 to 1. */
export type Scene = (progress: number) => string;

const CAMERA = { x: FRAME_SIZE / 2, y: FRAME_SIZE / 2, zoom: 1 };
const CROSSFADE_END = 0.07;
const POSTER_PROGRESS = 0.58;

/** Each scene fades in over the last frame of the scene before it. */
export function animateScenes(
  scenes: Scene[],
  { posterStepIndex = scenes.length - 1, posterOverlay = '' } = {}
): Animation {
  const drawFrame = (stepIndex: number, progress: number): string => {
    const content = scenes[stepIndex](progress);
    if (stepIndex === 0 || progress >= CROSSFADE_END) {
      return createFrame(CAMERA, content);
    }
    const opacity = getEasedRatio(progress, 0, CROSSFADE_END);
    return createFrame(
      CAMERA,
      `${scenes[stepIndex - 1](1)}<g opacity="${opacity}"><rect width="100%" height="100%" fill="${BACKGROUND_COLOR}"/>${content}</g>`
    );
  };
  return {
    stepCount: scenes.length,
    drawFrame,
    drawPoster: () =>
      createFrame(
        CAMERA,
        scenes[posterStepIndex](POSTER_PROGRESS) + posterOverlay
      ),
  };
}

export function fadeDrawing(content: string, opacity: number): string {
  return opacity > 0 ? `<g opacity="${opacity}">${content}</g>` : '';
}

/** Returns a sine wave that completes `cycleCount` cycles in one step. */
export function getOscillation(
  progress: number,
  cycleCount: number,
  phase = 0
): number {
  return Math.sin(progress * cycleCount * 2 * Math.PI + phase);
}
