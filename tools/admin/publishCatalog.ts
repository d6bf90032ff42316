// Usage: npm run admin:catalog [-- --videos DIRECTORY]
// GCLOUD_PROJECT and GOOGLE_APPLICATION_CREDENTIALS select the Firebase project.
import { parseArgs } from 'node:util';

import { firestore } from '@/functions/src/shared/firebase';
import { bundledCatalog } from '@/lib/catalog/bundledCatalog';

import { publishCatalogDocuments } from './publishCatalogDocuments';
import { publishCatalogVideos } from './publishCatalogVideos';

async function publishCatalog(): Promise<void> {
  const { values } = parseArgs({
    options: { videos: { type: 'string', default: 'assets/videos' } },
  });
  // Videos go first, so that no published tutorial lacks its video.
  await publishCatalogVideos(
    firestore,
    bundledCatalog.tutorials,
    values.videos
  );
  await publishCatalogDocuments(firestore, bundledCatalog);
  console.log(`Published catalog version ${bundledCatalog.version}`);
}

publishCatalog().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
