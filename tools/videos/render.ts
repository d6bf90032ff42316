// Usage: npm run videos [-- TUTORIAL_ID...]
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

const VIDEO_DIRECTORY = path.join(ASSETS_DIRECTORY, 'videos');
const POSTER_DIRECTORY = path.join(VIDEO_DIRECTORY, 'posters');
const POSTER_SIZE = 540;
const ANIMATION_IDS = Object.keys(ANIMATIONS);

function listFileNames(extension: string): Record<string, string> {
  return Object.fromEntries(
    ANIMATION_IDS.map((id) => [id, `${id}.${extension}`])
  );
}

async function renderPosters(): Promise<void> {
  for (const [id, animation] of Object.entries(ANIMATIONS)) {
    const svg = await embedSprites(animation.drawPoster());
    await writeWebp(
      svg,
      POSTER_SIZE,
      path.join(POSTER_DIRECTORY, `${id}.webp`)
    );
  }
  await writeAssetIndex(POSTER_DIRECTORY, {
    TUTORIAL_POSTERS: listFileNames('webp'),
  });
}

async function renderVideos(ids: string[]): Promise<void> {
  for (const id of ids) {
    const tutorial = tutorials.find((candidate) => candidate.id === id);
    if (!tutorial) throw new Error(`Unknown tutorial ID "${id}"`);
    await encodeVideo(
      ANIMATIONS[id],
      tutorial.stepDurationSeconds,
      path.join(VIDEO_DIRECTORY, `${id}.mp4`)
    );
    console.log(`Rendered ${id}`);
  }
  await writeAssetIndex(VIDEO_DIRECTORY, {
    TUTORIAL_VIDEOS: listFileNames('mp4'),
  });
}

async function renderTutorials(requestedIds: string[]): Promise<void> {
  // No frame is rasterized twice, so the operation cache would only hold memory.
  sharp.cache(false);
  await renderPosters();
  await renderVideos(requestedIds.length > 0 ? requestedIds : ANIMATION_IDS);
}

void renderTutorials(process.argv.slice(2));
