import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ALL_SPECIMENS, getSpecimenKey } from '@/lib/domain/specimen';

import { ASSETS_DIRECTORY, writeAssetIndex, writeWebp } from '../shared/output';
import { DRAWINGS } from './drawings';
import { HATCH_DRAWINGS } from './drawings/hatches';
import { FRAME_WIDTH, frameDrawing } from './frame';

const OUTPUT_DIRECTORY = path.join(ASSETS_DIRECTORY, 'illustrations/insects');
const THUMBNAIL_WIDTH = 320;

function getIllustrationName(key: string): string {
  return `${key}.webp`;
}

function getThumbnailName(key: string): string {
  return `${key}-thumbnail.webp`;
}

/** Returns the file name of each thumbnail, by hatch ID. */
async function renderHatchThumbnails(): Promise<Record<string, string>> {
  const entries = await Promise.all(
    Object.entries(HATCH_DRAWINGS).map(async ([hatchId, drawing]) => {
      const { svg } = await frameDrawing(drawing);
      const fileName = getThumbnailName(`hatch-${hatchId}`);
      await writeWebp(
        svg,
        THUMBNAIL_WIDTH,
        path.join(OUTPUT_DIRECTORY, fileName)
      );
      return [hatchId, fileName];
    })
  );
  return Object.fromEntries(entries);
}

async function renderInsects(): Promise<void> {
  const keys = ALL_SPECIMENS.map(getSpecimenKey);
  const markerEntries = await Promise.all(
    keys.map(async (key) => {
      const { svg, markers } = await frameDrawing(DRAWINGS[key]);
      await writeWebp(
        svg,
        FRAME_WIDTH,
        path.join(OUTPUT_DIRECTORY, getIllustrationName(key))
      );
      await writeWebp(
        svg,
        THUMBNAIL_WIDTH,
        path.join(OUTPUT_DIRECTORY, getThumbnailName(key))
      );
      return [key, markers];
    })
  );
  await writeFile(
    path.join(OUTPUT_DIRECTORY, 'feature-markers.json'),
    `${JSON.stringify(Object.fromEntries(markerEntries), null, 2)}\n`
  );
  await writeAssetIndex(OUTPUT_DIRECTORY, {
    INSECT_ILLUSTRATIONS: Object.fromEntries(
      keys.map((key) => [key, getIllustrationName(key)])
    ),
    INSECT_THUMBNAILS: Object.fromEntries(
      keys.map((key) => [key, getThumbnailName(key)])
    ),
    HATCH_THUMBNAILS: await renderHatchThumbnails(),
  });
}

void renderInsects();
