import { clamp } from '@/lib/domain/clamp';

export const FRAME_SIZE = 720;
export const BACKGROUND_COLOR = '#F6EFE0';

export interface Animation {
  stepCount: number;
  /** Returns an SVG document. `progress` runs from 0 to 1 within the step. */
  drawFrame(stepIndex: number, progress: number): string;
  drawPoster(): string;
}

/** `x` and `y` are the world coordinates at the center of the frame. */
export interface Camera {
  x: number;
  y: number;
  zoom: number;
}

/** Rises smoothly from 0 at `start` to 1 at `end`, and is constant outside. */
export function getEasedRatio(
  value: number,
  start: number,
  end: number
): number {
  const ratio = clamp((value - start) / (end - start), 0, 1);
  return (1 - Math.cos(ratio * Math.PI)) / 2;
}
