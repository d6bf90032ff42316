import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import tutorials from '@/catalog/tutorials.json';

import {
  ASSETS_DIRECTORY,
  writeAssetIndex,
  writeWebp,
} from '../illustrations/shared/output';
import { ANIMATIONS } from './animations';
import { encodeVideo } from './encodeVideo';
import { embedSprites } from './scenes/sprites';

const OUTPUT_DIRECTORY = path.join(ASSETS_DIRECTORY, 'videos');
const POSTER_SIZE = 540;

function listFileNames(extension: string): Record<string, string> {
  return Object.fromEntries(
    tutorials.map(({ id }) => [id, `${id}.${extension}`])
  );
}

async function renderTutorial(id: string): Promise<void> {
  const tutorial = tutorials.find((candidate) => candidate.id === id);
  if (!tutorial) throw new Error(`Unknown tutorial ID "${id}"`);
  const animation = ANIMATIONS[id];
  const basePath = path.join(OUTPUT_DIRECTORY, id);
  await writeWebp(
    await embedSprites(animation.drawPoster()),
    POSTER_SIZE,
    `${basePath}.webp`
  );
  await encodeVideo(animation, tutorial.stepDurationSeconds, `${basePath}.mp4`);
  console.log(`Rendered ${id}`);
}

/** Renders the tutorials in `requestedIds`, or all of them if it is empty. */
async function renderVideos(requestedIds: string[]): Promise<void> {
  // No frame is rasterized twice, so the operation cache would only hold memory.
  sharp.cache(false);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const ids = requestedIds.length > 0 ? requestedIds : Object.keys(ANIMATIONS);
  for (const id of ids) await renderTutorial(id);
  await writeAssetIndex(OUTPUT_DIRECTORY, {
    TUTORIAL_VIDEOS: listFileNames('mp4'),
    TUTORIAL_POSTERS: listFileNames('webp'),
  });
}

void renderVideos(process.argv.slice(2));
