// Usage: npm run admin:model [-- --model FILE --manifest FILE]
// GCLOUD_PROJECT and GOOGLE_APPLICATION_CREDENTIALS select the Firebase project.
import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { firestore } from '@/functions/src/shared/firebase';
import { modelManifestSchema } from '@/lib/classifier/manifest';
import { MANIFEST_PATH, MODEL_PATH } from '@/tools/classifier/paths';

import { parseOptions, reportCommandFailure } from './command';
import { publishModelFiles } from './publishModelFiles';

const optionsSchema = z.object({
  model: z.string().default(MODEL_PATH),
  manifest: z.string().default(MANIFEST_PATH),
});

async function publishModel(): Promise<void> {
  const options = parseOptions(optionsSchema);
  const manifest = modelManifestSchema.parse(
    JSON.parse(await readFile(options.manifest, 'utf8'))
  );
  await publishModelFiles(firestore, await readFile(options.model), manifest);
  console.log(`Published model version ${manifest.version}`);
}

publishModel().catch(reportCommandFailure);
