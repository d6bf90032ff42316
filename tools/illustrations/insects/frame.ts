import sharp from 'sharp';

import { offsetPoint } from '../shared/geometry';
import { createSvg } from '../shared/output';
import type { Drawing } from './drawing';
import { SVG_DEFINITIONS } from './parts/definitions';
import type { Bounds } from './parts/outline';
import { transformLayers } from './parts/paint';
import { drawSurfaceFilm } from './parts/water';

export const FRAME_WIDTH = 960;
const FRAME_HEIGHT = 720;
const FRAME_PADDING = 30;
const PROBE_SIZE = 600;
const PROBE_SCALE = 0.35;

interface FramedDrawing {
  svg: string;
  /** `x` and `y` are fractions of the frame's width and height. */
  markers: { label: string; x: number; y: number }[];
}

/** Measures the painted area of `content` on a low-resolution raster. */
async function measureBounds(content: string): Promise<Bounds> {
  const origin = PROBE_SIZE / 2;
  const probe = transformLayers(
    `translate(${origin} ${origin}) scale(${PROBE_SCALE})`,
    content
  );
  const { info } = await sharp(
    Buffer.from(createSvg(PROBE_SIZE, PROBE_SIZE, SVG_DEFINITIONS + probe))
  )
    .trim({ lineArt: true })
    .toBuffer({ resolveWithObject: true });
  const { trimOffsetLeft = 0, trimOffsetTop = 0, width, height } = info;
  return {
    left: (-trimOffsetLeft - origin) / PROBE_SCALE,
    top: (-trimOffsetTop - origin) / PROBE_SCALE,
    width: width / PROBE_SCALE,
    height: height / PROBE_SCALE,
  };
}

/** Rotates, scales and centers a drawing and its markers to fill the frame. */
export async function frameDrawing(drawing: Drawing): Promise<FramedDrawing> {
  const { rotationDegrees, layers, surfaceFilmY, isSmooth, features } = drawing;
  const content = transformLayers(`rotate(${rotationDegrees})`, ...layers);
  const { left, top, width, height } = await measureBounds(content);
  const scale = Math.min(
    (FRAME_WIDTH - 2 * FRAME_PADDING) / width,
    (FRAME_HEIGHT - 2 * FRAME_PADDING) / height
  );
  const originX = FRAME_WIDTH / 2 - (left + width / 2) * scale;
  const originY = FRAME_HEIGHT / 2 - (top + height / 2) * scale;
  const fitted = transformLayers(
    `translate(${originX} ${originY}) scale(${scale})`,
    content
  );
  const textured = isSmooth ? fitted : `<g filter="url(#grain)">${fitted}</g>`;
  const water =
    surfaceFilmY === undefined
      ? ''
      : drawSurfaceFilm(
          originY + surfaceFilmY * scale,
          FRAME_WIDTH,
          FRAME_HEIGHT
        );
  const markers = features.map(({ label, position }) => {
    const pointOnAxis = offsetPoint(
      [originX, originY],
      rotationDegrees,
      position[0] * scale
    );
    const [x, y] = offsetPoint(
      pointOnAxis,
      rotationDegrees + 90,
      position[1] * scale
    );
    return {
      label,
      x: Number((x / FRAME_WIDTH).toFixed(3)),
      y: Number((y / FRAME_HEIGHT).toFixed(3)),
    };
  });
  return {
    svg: createSvg(
      FRAME_WIDTH,
      FRAME_HEIGHT,
      SVG_DEFINITIONS + water + textured
    ),
    markers,
  };
}
