import { createSvg } from '../illustrations/shared/output';
import { BACKGROUND_COLOR, type Camera, FRAME_SIZE } from './animation';

export function createFrame({ x, y, zoom }: Camera, content: string): string {
  const center = FRAME_SIZE / 2;
  return createSvg(
    FRAME_SIZE,
    FRAME_SIZE,
    `<rect width="100%" height="100%" fill="${BACKGROUND_COLOR}"/>
    <g transform="translate(${center} ${center}) scale(${zoom}) translate(${-x} ${-y})">${content}</g>`
  );
}
