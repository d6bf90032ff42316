import { existsSync } from 'node:fs';
import path from 'node:path';

import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import { getKitFlies } from '@/lib/domain/catalog/flyLookup';

const ASSET_DIRECTORY = path.resolve(
  __dirname,
  '../../../assets/illustrations/flies'
);
const illustrationIds = new Set(
  getKitFlies(bundledCatalog).map((fly) => fly.illustrationId)
);

it.each([...illustrationIds])(
  '%s has an illustration and a thumbnail',
  (id) => {
    const missingFiles = [`${id}.webp`, `thumbnails/${id}.webp`].filter(
      (fileName) => !existsSync(path.join(ASSET_DIRECTORY, fileName))
    );

    expect(missingFiles).toEqual([]);
  }
);
