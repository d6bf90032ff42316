import path from 'node:path';

import {
  ASSETS_DIRECTORY,
  createSvg,
  writeAssetIndex,
  writeWebp,
} from '../shared/output';
import { renderBranding } from './branding/renderBranding';
import { type Collection, COLLECTIONS } from './collections';

async function renderCollection({
  directoryName,
  exportName,
  illustrations,
}: Collection): Promise<void> {
  const outputDirectory = path.join(
    ASSETS_DIRECTORY,
    'illustrations',
    directoryName
  );
  const fileNames: Record<string, string> = {};
  for (const { name, width, height, drawContent } of illustrations) {
    fileNames[name] = `${name}.webp`;
    await writeWebp(
      createSvg(width, height, drawContent()),
      width,
      path.join(outputDirectory, fileNames[name])
    );
  }
  await writeAssetIndex(outputDirectory, { [exportName]: fileNames });
}

void Promise.all([...COLLECTIONS.map(renderCollection), renderBranding()]);
