import {
  classifyJpeg,
  InvalidPhotoError,
} from '@/functions/src/secondOpinion/inference/classifyJpeg';
import { loadNymphPhoto } from '@/tests/helpers/testPhotos';
import { MODEL_PATH } from '@/tools/classifier/paths';

import { createCanvas } from './fixtures';

test('identifies a mayfly nymph', async () => {
  const { candidates } = await classifyJpeg(
    await loadNymphPhoto().toBuffer(),
    MODEL_PATH
  );

  expect(candidates[0]).toMatchObject({ insectId: 'mayfly', stage: 'nymph' });
});

test.each([
  ['no bytes', () => new Uint8Array()],
  ['text', () => Buffer.from('not a photo')],
  ['a PNG', () => createCanvas(64, 64).png().toBuffer()],
  ['a tiny JPEG', () => createCanvas(8, 8).jpeg().toBuffer()],
  ['a 56-megapixel JPEG', () => createCanvas(8000, 7000).jpeg().toBuffer()],
])('rejects %s', async (_, createBytes) => {
  await expect(classifyJpeg(await createBytes(), MODEL_PATH)).rejects.toThrow(
    InvalidPhotoError
  );
});
