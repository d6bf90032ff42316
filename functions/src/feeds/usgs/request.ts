import { z } from 'zod';

import { FeedError } from '../feedError';
import { fetchFeed } from '../fetchFeed';
import type { UsgsSettings } from '../settings';

const PAGE_SIZE = 10_000;
const MAX_PAGE_COUNT = 10;

const linksSchema = z
  .array(z.object({ rel: z.string(), href: z.url() }))
  .default([]);

function getHeaders({ apiKey }: UsgsSettings): Record<string, string> {
  return apiKey ? { 'X-Api-Key': apiKey } : {};
}

/** Returns the features on all pages of a collection query. */
export async function fetchFeatures<Feature>(
  settings: UsgsSettings,
  collection: string,
  query: Record<string, string>,
  featureSchema: z.ZodType<Feature>
): Promise<Feature[]> {
  const pageSchema = z.object({
    features: z.array(featureSchema),
    links: linksSchema,
  });
  const pages: Feature[][] = [];
  let parameters: Record<string, string> = {
    f: 'json',
    limit: String(PAGE_SIZE),
    ...query,
  };

  while (pages.length < MAX_PAGE_COUNT) {
    const { features, links } = await fetchFeed({
      url: `${settings.baseUrl}/collections/${collection}/items`,
      parameters,
      headers: getHeaders(settings),
      parseBody: (text) => pageSchema.parse(JSON.parse(text)),
    });
    pages.push(features);

    const nextLink = links.find(({ rel }) => rel === 'next');
    if (!nextLink) return pages.flat();
    // Only the link's query is used, so the API key goes to no host but `baseUrl`.
    parameters = Object.fromEntries(new URL(nextLink.href).searchParams);
  }
  throw new FeedError(
    `The ${collection} query has more than ${MAX_PAGE_COUNT} pages`
  );
}

/** Returns null when `collection` has no feature `featureId`. */
export function fetchFeature<Feature>(
  settings: UsgsSettings,
  collection: string,
  featureId: string,
  featureSchema: z.ZodType<Feature>
): Promise<Feature | null> {
  return fetchFeed<Feature | null>({
    url: `${settings.baseUrl}/collections/${collection}/items/${featureId}`,
    parameters: { f: 'json' },
    headers: getHeaders(settings),
    notFoundValue: null,
    parseBody: (text) => featureSchema.parse(JSON.parse(text)),
  });
}
