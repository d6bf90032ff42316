import { parseArgs } from 'node:util';
import { z } from 'zod';

import { downloadDataset } from './downloadDataset';
import { OBSERVATION_SEARCHES } from './searches';

/** iNaturalist asks for at most 60 API requests a minute. */
const REQUEST_INTERVAL_MS = 1000;

const argumentsSchema = z.object({
  output: z.string().min(1),
  'photos-per-class': z.coerce.number().int().positive().default(300),
  'api-url': z.url().default('https://api.inaturalist.org/v1'),
  'bucket-url': z
    .url()
    .default('https://inaturalist-open-data.s3.amazonaws.com'),
});

const { values } = parseArgs({
  options: {
    output: { type: 'string' },
    'photos-per-class': { type: 'string' },
    'api-url': { type: 'string' },
    'bucket-url': { type: 'string' },
  },
});
const { data, error } = argumentsSchema.safeParse(values);
if (error) {
  console.error(z.prettifyError(error));
  console.error(
    'Usage: npm run classifier:dataset -- --output DIRECTORY [--photos-per-class COUNT]'
  );
  process.exit(2);
}

downloadDataset({
  outputDirectory: data.output,
  photosPerClass: data['photos-per-class'],
  apiUrl: data['api-url'],
  bucketUrl: data['bucket-url'],
  requestIntervalMs: REQUEST_INTERVAL_MS,
  searches: OBSERVATION_SEARCHES,
  logProgress: console.error,
}).catch((cause: unknown) => {
  console.error(`${cause}. Run the command again to resume.`);
  process.exitCode = 1;
});
