// Usage: npm run classifier:dataset -- --output DIRECTORY [--photos-per-class COUNT]
import { z } from 'zod';

import { parseOptions, reportCommandFailure } from '@/tools/admin/command';

import { downloadDataset } from './downloadDataset';
import { OBSERVATION_SEARCHES } from './searches';

/** iNaturalist asks for at most 60 API requests a minute. */
const REQUEST_INTERVAL_MS = 1000;

const optionsSchema = z.object({
  output: z.string().min(1),
  'photos-per-class': z.coerce.number().int().positive().default(300),
  'api-url': z.url().default('https://api.inaturalist.org/v1'),
  'bucket-url': z
    .url()
    .default('https://inaturalist-open-data.s3.amazonaws.com'),
});

async function buildDataset(): Promise<void> {
  const options = parseOptions(optionsSchema);
  await downloadDataset({
    outputDirectory: options.output,
    photosPerClass: options['photos-per-class'],
    apiUrl: options['api-url'],
    bucketUrl: options['bucket-url'],
    requestIntervalMs: REQUEST_INTERVAL_MS,
    searches: OBSERVATION_SEARCHES,
    logProgress: console.error,
  });
}

buildDataset().catch(reportCommandFailure);
