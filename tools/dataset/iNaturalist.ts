import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';

export const ALLOWED_LICENSES = ['cc0', 'cc-by'];
const LIFE_STAGE_TERM_ID = '1';
const PAGE_SIZE = 200;
const REQUEST_TIMEOUT_MS = 60_000;
/** Leaves out genera: Plecoptera is also a moth, and Anisoptera a tree. */
const TAXON_RANKS = 'phylum,class,order,suborder,infraorder,family';

const taxaResponseSchema = z.object({
  results: z.array(z.object({ id: z.int(), name: z.string() })),
});

const observationSchema = z.object({
  id: z.int(),
  user: z.object({ login: z.string() }),
  photos: z.array(
    z.object({
      id: z.int(),
      url: z.url(),
      license_code: z.string().nullable(),
      attribution: z.string(),
    })
  ),
});
const observationsResponseSchema = z.object({
  results: z.array(observationSchema),
});
export type Observation = z.infer<typeof observationSchema>;
export type ObservationPhoto = Observation['photos'][number];

export interface INaturalistOptions {
  apiUrl: string;
  /** The open data bucket, which holds only openly licensed photos. */
  bucketUrl: string;
  /** The delay before each API request. */
  requestIntervalMs: number;
}

export class HttpError extends Error {
  constructor(
    url: string,
    readonly status: number
  ) {
    super(`GET ${url} returned status ${status}`);
    this.name = 'HttpError';
  }
}

async function fetchOk(url: string): Promise<Response> {
  const response = await fetch(url, {
    headers: { 'User-Agent': 'Riseform dataset builder' },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new HttpError(url, response.status);
  return response;
}

async function queryApi(
  { apiUrl, requestIntervalMs }: INaturalistOptions,
  resource: string,
  query: Record<string, string>
): Promise<unknown> {
  await sleep(requestIntervalMs);
  const url = `${apiUrl}/${resource}?${new URLSearchParams(query)}`;
  return (await fetchOk(url)).json();
}

async function findTaxonId(
  options: INaturalistOptions,
  taxonName: string
): Promise<number> {
  const { results } = taxaResponseSchema.parse(
    await queryApi(options, 'taxa', { q: taxonName, rank: TAXON_RANKS })
  );
  const taxon = results.find(({ name }) => name === taxonName);
  if (!taxon) throw new Error(`iNaturalist has no taxon named ${taxonName}`);
  return taxon.id;
}

/** Yields the observations with a CC0 or CC BY photo, newest first. */
export async function* searchObservations(
  options: INaturalistOptions,
  taxonName: string,
  lifeStageIds?: number[]
): AsyncGenerator<Observation> {
  const query: Record<string, string> = {
    taxon_id: String(await findTaxonId(options, taxonName)),
    photo_license: ALLOWED_LICENSES.join(','),
    verifiable: 'true',
    order_by: 'id',
    order: 'desc',
    per_page: String(PAGE_SIZE),
    ...(lifeStageIds && {
      term_id: LIFE_STAGE_TERM_ID,
      term_value_id: lifeStageIds.join(','),
    }),
  };
  while (true) {
    const { results } = observationsResponseSchema.parse(
      await queryApi(options, 'observations', query)
    );
    const oldest = results.at(-1);
    if (!oldest) return;
    yield* results;
    query.id_below = String(oldest.id);
  }
}

/** Downloads the rendition of `photo` whose longer side is 1,024 pixels. */
export async function downloadPhoto(
  { bucketUrl }: INaturalistOptions,
  photo: ObservationPhoto
): Promise<Buffer> {
  const extension = new URL(photo.url).pathname.split('.').at(-1);
  const url = `${bucketUrl}/photos/${photo.id}/large.${extension}`;
  return Buffer.from(await (await fetchOk(url)).arrayBuffer());
}
