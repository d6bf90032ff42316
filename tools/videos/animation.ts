import { createSvg } from '../illustrations/shared/output';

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

export function createFrame({ x, y, zoom }: Camera, content: string): string {
  const center = FRAME_SIZE / 2;
  return createSvg(
    FRAME_SIZE,
    FRAME_SIZE,
    `<rect width="100%" height="100%" fill="${BACKGROUND_COLOR}"/>
    <g transform="translate(${center} ${center}) scale(${zoom}) translate(${-x} ${-y})">${content}</g>`
  );
}

/** Rises smoothly from 0 at `start` to 1 at `end`, and is constant outside. */
export function easeBetween(value: number, start: number, end: number): number {
  const ratio = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return (1 - Math.cos(ratio * Math.PI)) / 2;
}
