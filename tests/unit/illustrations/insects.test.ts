import path from 'node:path';

import sharp from 'sharp';
import { z } from 'zod';

import featureMarkers from '@/assets/illustrations/insects/feature-markers.json';
import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import { ALL_SPECIMENS, getSpecimenKey } from '@/lib/domain/specimen';
import { HATCH_DRAWINGS } from '@/tools/illustrations/insects/drawings/hatches';

const ASSET_DIRECTORY = path.resolve(
  __dirname,
  '../../../assets/illustrations/insects'
);
const markersByKey = new Map(Object.entries(featureMarkers));
const coordinateSchema = z.number().min(0).max(1);
const markersSchema = z
  .array(
    z.object({
      label: z.string().min(1),
      x: coordinateSchema,
      y: coordinateSchema,
    })
  )
  .min(3)
  .max(4);

function readMetadata(fileName: string) {
  return sharp(path.join(ASSET_DIRECTORY, fileName)).metadata();
}

describe.each(ALL_SPECIMENS.map(getSpecimenKey))('%s', (key) => {
  it('has a transparent 960 by 720 illustration', async () => {
    expect(await readMetadata(`${key}.webp`)).toMatchObject({
      width: 960,
      height: 720,
      hasAlpha: true,
    });
  });

  it('has a transparent 320 by 240 thumbnail', async () => {
    expect(await readMetadata(`${key}-thumbnail.webp`)).toMatchObject({
      width: 320,
      height: 240,
      hasAlpha: true,
    });
  });

  it('has three or four labeled markers inside the frame', () => {
    expect(
      markersSchema.safeParse(markersByKey.get(key)).error
    ).toBeUndefined();
  });
});

describe.each(Object.keys(HATCH_DRAWINGS))('hatch drawing %s', (hatchId) => {
  it('names a hatch of the catalog', () => {
    expect(bundledCatalog.hatches.map(({ id }) => id)).toContain(hatchId);
  });

  it('has a 320 by 240 thumbnail', async () => {
    expect(await readMetadata(`hatch-${hatchId}-thumbnail.webp`)).toMatchObject(
      { width: 320, height: 240 }
    );
  });
});
