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
export function easeBetween(value: number, start: number, end: number): number {
  const ratio = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return (1 - Math.cos(ratio * Math.PI)) / 2;
}
