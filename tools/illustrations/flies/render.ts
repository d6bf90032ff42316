import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { ASSETS_DIRECTORY, writeAssetIndex } from '../shared/output';
import { drawFly } from './drawFly';
import { RECIPES } from './recipes';

const OUTPUT_DIRECTORY = path.join(ASSETS_DIRECTORY, 'illustrations/flies');
const THUMBNAIL_WIDTH = 192;

// The fibers make the alpha channel a large part of each file.
const WEBP_OPTIONS = { quality: 72, alphaQuality: 20, effort: 5 };

async function renderFlies(): Promise<void> {
  await mkdir(path.join(OUTPUT_DIRECTORY, 'thumbnails'), { recursive: true });
  const illustrations: Record<string, string> = {};
  const thumbnails: Record<string, string> = {};
  for (const [id, recipe] of Object.entries(RECIPES)) {
    illustrations[id] = `${id}.webp`;
    thumbnails[id] = `thumbnails/${id}.webp`;
    const raster = await sharp(Buffer.from(drawFly(recipe, id)))
      .png({ compressionLevel: 0 })
      .toBuffer();
    await sharp(raster)
      .webp(WEBP_OPTIONS)
      .toFile(path.join(OUTPUT_DIRECTORY, illustrations[id]));
    await sharp(raster)
      .resize(THUMBNAIL_WIDTH)
      .webp({ quality: 88, alphaQuality: 60 })
      .toFile(path.join(OUTPUT_DIRECTORY, thumbnails[id]));
  }
  await writeAssetIndex(OUTPUT_DIRECTORY, {
    FLY_ILLUSTRATIONS: illustrations,
    FLY_THUMBNAILS: thumbnails,
  });
}

void renderFlies();
