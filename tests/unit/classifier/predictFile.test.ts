import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { sharpImageEditor } from '@/functions/src/secondOpinion/inference/sharpImageEditor';
import { loadBlurredPhoto, loadNymphPhoto } from '@/tests/helpers/testPhotos';
import {
  loadBundledClassifier,
  predictFile,
} from '@/tools/classifier/predictFile';

import { createCanvas } from './fixtures';

const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
const directory = mkdtempSync(path.join(tmpdir(), 'predict-'));
const filePath = path.join(directory, 'photo');
let classifier;

beforeAll(async () => {
  classifier = await loadBundledClassifier();
});
afterAll(() => rmSync(directory, { recursive: true }));

function predictBytes(bytes) {
  // libvips caches files by path.
  const uniquePath = path.join(mkdtempSync(filePath), 'photo');
  writeFileSync(uniquePath, bytes);
  return predictFile(classifier, uniquePath);
}

test.each([
  ['a JPEG', () => loadNymphPhoto()],
  ['a PNG', () => loadNymphPhoto().png()],
  ['a 48-megapixel JPEG', () => loadNymphPhoto().resize(8000, 6000)],
  [
    'a corner of a large frame',
    () =>
      loadNymphPhoto().extend({ left: 2000, top: 1500, extendWith: 'copy' }),
  ],
])('identifies the nymph in %s', async (_, createPhoto) => {
  const { candidates } = await predictBytes(await createPhoto().toBuffer());

  expect(candidates[0]).toMatchObject({ insectId: 'mayfly', stage: 'nymph' });
});

test.each([
  ['a blurred photo', loadBlurredPhoto],
  ['a white frame', () => createCanvas(640, 480, 'white').jpeg()],
  ['a black frame', () => createCanvas(640, 480, 'black').jpeg()],
])('is not confident about %s', async (_, createPhoto) => {
  const { isConfident } = await predictBytes(await createPhoto().toBuffer());

  expect(isConfident).toBe(false);
});

test('normalizeImage applies the EXIF orientation', async () => {
  await createCanvas(80, 40)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toFile(filePath);

  expect(await sharpImageEditor.normalizeImage(filePath, 1600)).toMatchObject({
    width: 40,
    height: 80,
  });
});

test('reports a truncated file', async () => {
  const jpeg = await loadNymphPhoto().toBuffer();

  const { error } = await predictBytes(jpeg.subarray(0, jpeg.length / 2));

  expect(error).toContain('Cannot decode the file');
});

test('reports a HEIC file', async () => {
  const { error } = await predictBytes(HEIC_HEADER);

  expect(error).toContain('convert HEIC to JPEG first');
});

test('reports a tiny image', async () => {
  const { error } = await predictBytes(
    await createCanvas(8, 8).png().toBuffer()
  );

  expect(error).toBe('Image is 8x8 pixels, expected at least 32 on each side');
});

test('reports a missing file', async () => {
  const { error } = await predictFile(
    classifier,
    path.join(directory, 'absent.jpg')
  );

  expect(error).toContain('Input file is missing');
});
