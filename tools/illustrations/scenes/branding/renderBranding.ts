import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { ASSETS_DIRECTORY, createSvg } from '../../shared/output';
import { fillGradient } from '../effects';
import { PALETTE } from '../palette';
import { createRectanglePath, positionDrawing } from '../svg';
import { drawMark } from './mark';

const SIZE = 1024;
/** Fits the mark in the safe zone of an Android adaptive icon, a circle of 66 dp in 108. */
const ADAPTIVE_SCALE = 0.66;

function rasterizeMark(
  mark: string,
  scale: number,
  background = ''
): sharp.Sharp {
  return sharp(
    Buffer.from(
      createSvg(
        SIZE,
        SIZE,
        background + positionDrawing(mark, [SIZE / 2, SIZE / 2], scale)
      )
    )
  );
}

export async function renderBranding(): Promise<void> {
  const outputDirectory = path.join(ASSETS_DIRECTORY, 'branding');
  const mark = drawMark(PALETTE.cream, PALETTE.orange);
  const background = fillGradient(
    createRectanglePath([0, 0, SIZE, SIZE]),
    [0.3, PALETTE.navy],
    [1, '#17547E']
  );
  const images = {
    // The App Store rejects an icon that has an alpha channel.
    'icon.png': rasterizeMark(mark, 1, background).removeAlpha(),
    'adaptive-icon.png': rasterizeMark(mark, ADAPTIVE_SCALE),
    'monochrome-icon.png': rasterizeMark(
      drawMark(PALETTE.white, PALETTE.white),
      ADAPTIVE_SCALE
    ),
    'splash.png': rasterizeMark(mark, 1),
  };
  await mkdir(outputDirectory, { recursive: true });
  for (const [fileName, image] of Object.entries(images)) {
    await image.toFile(path.join(outputDirectory, fileName));
  }
}
