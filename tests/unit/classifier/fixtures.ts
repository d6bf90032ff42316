import sharp from 'sharp';

import { createJpegDataUri } from '@/functions/src/secondOpinion/inference/sharpImageEditor';
import { SALIENCY_GRID_SIZE } from '@/lib/classifier/saliency';

export const MANIFEST = {
  inputSize: 16,
  labels: [
    { insectId: 'mayfly', stage: 'nymph' },
    { insectId: 'caddis', stage: 'larva' },
    { insectId: 'scud', stage: 'any' },
    { insectId: 'ant', stage: 'any' },
    null,
  ],
};

/** Returns a saliency map that is 0 outside the given inclusive cell ranges. */
export function createSaliency(...blobs) {
  const saliency = new Array(SALIENCY_GRID_SIZE ** 2).fill(0);
  for (const { rows, columns, value = 1 } of blobs) {
    for (let row = rows[0]; row <= rows[1]; row++) {
      const rowStart = row * SALIENCY_GRID_SIZE;
      saliency.fill(value, rowStart + columns[0], rowStart + columns[1] + 1);
    }
  }
  return saliency;
}

/** Returns a `LoadedModel` for `MANIFEST` with constant outputs. */
export function createFakeModel({
  logits = [0, 0, 0, 0, 0],
  saliency = createSaliency(),
} = {}) {
  return {
    inputs: [{ name: 'input', dataType: 'uint8', shape: [1, 16, 16, 3] }],
    outputs: [
      { name: 'logits', dataType: 'float32', shape: [1, logits.length] },
      { name: 'saliency', dataType: 'float32', shape: [saliency.length, 1] },
    ],
    run: jest.fn(async () => [
      Float32Array.from(logits).buffer,
      Float32Array.from(saliency).buffer,
    ]),
  };
}

export function createCanvas(width, height, background = 'white') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export async function createImageFile(image) {
  const { data, info } = await image
    .jpeg()
    .toBuffer({ resolveWithObject: true });
  return {
    uri: createJpegDataUri(data),
    width: info.width,
    height: info.height,
  };
}
