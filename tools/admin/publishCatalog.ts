// Usage: npm run admin:catalog [-- --videos DIRECTORY]
// GCLOUD_PROJECT and GOOGLE_APPLICATION_CREDENTIALS select the Firebase project.

import { z } from 'zod';

import { firestore } from '@/functions/src/shared/firebase';
import { bundledCatalog } from '@/lib/catalog/bundledCatalog';

import { parseOptions, reportCommandFailure } from './command';
import { publishCatalogDocuments } from './publishCatalogDocuments';
import { publishCatalogVideos } from './publishCatalogVideos';

const optionsSchema = z.object({
  videos: z.string().default('assets/videos'),
});

async function publishCatalog(): Promise<void> {
  const options = parseOptions(optionsSchema);
  // Videos go first, so that no published tutorial lacks its video.
  await publishCatalogVideos(
    firestore,
    bundledCatalog.tutorials,
    options.videos
  );
  await publishCatalogDocuments(firestore, bundledCatalog);
  console.log(`Published catalog version ${bundledCatalog.version}`);
}

publishCatalog().catch(reportCommandFailure);
