import { z } from 'zod';

import type { Bounds } from '@/lib/domain/feeds/gridCell';
import {
  latitudeSchema,
  longitudeSchema,
  type Position,
} from '@/lib/domain/position';
import { idSchema } from '@/lib/domain/records/fields';

import type { UsgsSettings } from '../settings';
import { formatGaugeName } from '../stationName';
import { getStreamQuery, PARAMETER_QUERY } from './query';
import { fetchFeature, fetchFeatures } from './request';

export interface Site extends Position {
  id: string;
  name: string;
}

/** A site that measures flow or water temperature, or once did. */
export interface Gauge extends Site {
  lastReadAt: number;
}

const siteFeatureSchema = z.object({
  id: z.string(),
  geometry: z
    .object({ coordinates: z.tuple([longitudeSchema, latitudeSchema]) })
    .nullable(),
  properties: z.object({
    monitoring_location_name: z.string().trim().nullable(),
  }),
});

const seriesFeatureSchema = z.object({
  properties: z.object({
    monitoring_location_id: z.string(),
    time: z.iso.datetime({ offset: true }),
  }),
});

function parseSite({
  id,
  geometry,
  properties,
}: z.infer<typeof siteFeatureSchema>): Site | null {
  if (!geometry || !idSchema.safeParse(id).success) return null;
  const [lon, lat] = geometry.coordinates;
  const name = properties.monitoring_location_name;
  return { id, name: name ? formatGaugeName(name) : 'Unnamed gauge', lat, lon };
}

export async function fetchSite(
  settings: UsgsSettings,
  siteId: string
): Promise<Site | null> {
  const feature = await fetchFeature(
    settings,
    'monitoring-locations',
    siteId,
    siteFeatureSchema
  );
  return feature && parseSite(feature);
}

/** Returns the time of each site's newest reading, however old, by site ID. */
async function fetchLastReadTimes(
  settings: UsgsSettings,
  bounds: Bounds
): Promise<Map<string, number>> {
  const features = await fetchFeatures(
    settings,
    'latest-continuous',
    {
      ...getStreamQuery(bounds),
      ...PARAMETER_QUERY,
      properties: 'monitoring_location_id,time',
    },
    seriesFeatureSchema
  );
  const lastReadTimes = new Map<string, number>();
  for (const { properties } of features) {
    const siteId = properties.monitoring_location_id;
    lastReadTimes.set(
      siteId,
      Math.max(Date.parse(properties.time), lastReadTimes.get(siteId) ?? 0)
    );
  }
  return lastReadTimes;
}

export async function fetchGauges(
  settings: UsgsSettings,
  bounds: Bounds
): Promise<Gauge[]> {
  const [features, lastReadTimes] = await Promise.all([
    fetchFeatures(
      settings,
      'monitoring-locations',
      { ...getStreamQuery(bounds), properties: 'monitoring_location_name' },
      siteFeatureSchema
    ),
    fetchLastReadTimes(settings, bounds),
  ]);
  return features.flatMap((feature) => {
    const lastReadAt = lastReadTimes.get(feature.id);
    if (lastReadAt === undefined) return [];
    const site = parseSite(feature);
    return site ? [{ ...site, lastReadAt }] : [];
  });
}
