import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import seedrandom from 'seedrandom';
import sharp from 'sharp';

import {
  renderComposite,
  COMPOSITE_SIZE,
} from '@/tools/classifier/data/composites';
import { removeBackground } from '@/tools/classifier/data/cutouts';
import { readPhotoIndex } from '@/tools/classifier/data/photoIndex';
import { isTestPhoto } from '@/tools/classifier/data/split';

import { createCanvas } from './fixtures';

describe('readPhotoIndex', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'photos-'));
  afterAll(() => rmSync(directory, { recursive: true }));

  function readRow(label, source, sourceLabel) {
    writeFileSync(
      path.join(directory, 'index.csv'),
      `file,label,style,specimen_group,source_repo,source_label\na.jpg,${label},field,a,${source},${sourceLabel}`
    );
    return readPhotoIndex(directory);
  }

  test.each([
    ['scud', 'owner/photos', 'Gammarus', 'scud'],
    ['mosquito_larva', 'owner/photos', 'Aedes', 'midge_larva'],
    ['negative', 'owner/photos', 'ants', 'ant'],
    ['negative', 'owner/photos', 'Coleoptera', 'beetle'],
    ['negative', 'owner/photos', 'moth', 'other_invertebrate'],
    ['negative', 'DigitalGrainSize/SediNet', 'sediment', 'no_animal'],
  ])(
    'maps %s from %s (%s) to %s',
    async (label, source, sourceLabel, expected) => {
      const [photo] = await readRow(label, source, sourceLabel);

      expect(photo.className).toBe(expected);
    }
  );

  test('rejects an unknown label', async () => {
    await expect(readRow('mayfli', 'owner/photos', '')).rejects.toThrow(
      'label'
    );
  });
});

test('about 15% of specimen groups are in the test split', () => {
  const photos = Array.from({ length: 2000 }, (_, index) => ({
    specimenGroup: `group ${index}`,
  }));

  expect(photos.filter(isTestPhoto).length / photos.length).toBeCloseTo(
    0.15,
    1
  );
});

function createDarkSquare(margins) {
  return createCanvas(40, 40, 'black')
    .extend({ ...margins, background: '#ccddaa' })
    .png()
    .toBuffer();
}

const MARGINS = { left: 30, right: 30, top: 30, bottom: 30 };

test('removeBackground keeps only the specimen opaque', async () => {
  const png = await removeBackground(await createDarkSquare(MARGINS));

  const alpha = await sharp(png).extractChannel('alpha').raw().toBuffer();
  expect(alpha.filter((opacity) => opacity > 0)).toHaveLength(40 * 40);
});

test('removeBackground rejects a specimen that touches the border', async () => {
  const photo = await createDarkSquare({ ...MARGINS, left: 0 });

  expect(await removeBackground(photo)).toBeNull();
});

test('the mask of a composite marks the pasted specimen', async () => {
  const { jpeg, mask } = await renderComposite(
    await removeBackground(await createDarkSquare(MARGINS)),
    await createCanvas(COMPOSITE_SIZE, COMPOSITE_SIZE).jpeg().toBuffer(),
    0.3,
    seedrandom('seed')
  );

  const levels = await sharp(jpeg).extractChannel(0).raw().toBuffer();
  const mismatches = levels.filter(
    (level, index) => Math.abs(255 - level - mask[index]) > 64
  );
  expect(mask).toContain(255);
  expect(mismatches).toHaveLength(0);
});
