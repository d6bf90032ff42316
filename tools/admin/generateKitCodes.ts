// Usage: npm run --silent admin:kit-codes -- --count 500 [--kit KIT_ID] > codes.txt
// GCLOUD_PROJECT and GOOGLE_APPLICATION_CREDENTIALS select the Firebase project.
// The database keeps only hashes, so the output is the only copy of the codes.

import { z } from 'zod';

import {
  generateKitCode,
  saveKitCodes,
} from '@/functions/src/subscriptions/kitCodes';
import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import { RISEFORM_KIT_ID } from '@/lib/domain/catalog/kitLayout';
import { formatKitCode } from '@/lib/domain/subscription/kitCode';

import { parseOptions, reportCommandFailure } from './command';

/** Keeps a batch within the size limit of one atomic Firestore write. */
const MAX_CODE_COUNT = 5000;

const optionsSchema = z.object({
  count: z.coerce
    .number(`--count must be an integer from 1 to ${MAX_CODE_COUNT}`)
    .int()
    .min(1)
    .max(MAX_CODE_COUNT),
  kit: z
    .enum(bundledCatalog.kitLayouts.map((layout) => layout.kitId))
    .default(RISEFORM_KIT_ID),
});

async function generateKitCodes(): Promise<void> {
  const options = parseOptions(optionsSchema);

  const codes = Array.from({ length: options.count }, generateKitCode);
  await saveKitCodes(codes, options.kit);
  console.log(codes.map(formatKitCode).join('\n'));
}

generateKitCodes().catch(reportCommandFailure);
