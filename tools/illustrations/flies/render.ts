import path from 'node:path';

import { ASSETS_DIRECTORY, writeAssetIndex, writeWebp } from '../shared/output';
import { drawFly, FRAME_WIDTH } from './drawFly';
import { RECIPES } from './recipes';

const OUTPUT_DIRECTORY = path.join(ASSETS_DIRECTORY, 'illustrations/flies');
const THUMBNAIL_WIDTH = 192;

async function renderFlies(): Promise<void> {
  const illustrations: Record<string, string> = {};
  const thumbnails: Record<string, string> = {};
  for (const [id, recipe] of Object.entries(RECIPES)) {
    const svg = drawFly(recipe, id);
    illustrations[id] = `${id}.webp`;
    thumbnails[id] = `thumbnails/${id}.webp`;
    await writeWebp(
      svg,
      FRAME_WIDTH,
      path.join(OUTPUT_DIRECTORY, illustrations[id])
    );
    await writeWebp(
      svg,
      THUMBNAIL_WIDTH,
      path.join(OUTPUT_DIRECTORY, thumbnails[id])
    );
  }
  await writeAssetIndex(OUTPUT_DIRECTORY, {
    FLY_ILLUSTRATIONS: illustrations,
    FLY_THUMBNAILS: thumbnails,
  });
}

void renderFlies();
