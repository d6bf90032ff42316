import { millisecondsInMinute } from 'date-fns/constants';
import { Router } from 'express';

import { PARAMETER_CODES } from '@/functions/src/feeds/usgs/query';
import type { Bounds } from '@/lib/domain/feeds/gridCell';
import { getBoundsCenter } from '@/lib/domain/map/bounds';

import { sendFeedResponse } from './areas';
import type { MockGauge } from './montanaSites';
import { listSitesInBounds, MOCK_GAUGES } from './sites';
import { getFlowCfs, getWaterTempC, listSampleTimes } from './syntheticValues';

const READING_INTERVAL_MS = 15 * millisecondsInMinute;

function parseBoundingBox(bbox: unknown): Bounds {
  const [west, south, east, north] = String(bbox).split(',').map(Number);
  return { west, south, east, north };
}

function createSiteFeature({ id, name, lat, lon }: MockGauge): object {
  return {
    type: 'Feature',
    id,
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties: { monitoring_location_name: name },
  };
}

function createReadingFeatures(gauge: MockGauge, time: number): object[] {
  const flow = {
    parameter_code: PARAMETER_CODES.flowCfs,
    value: gauge.flowQualifier ? null : String(getFlowCfs(gauge, time)),
    qualifier: gauge.flowQualifier ? [gauge.flowQualifier] : null,
  };
  const temperature = {
    parameter_code: PARAMETER_CODES.waterTempC,
    value: getWaterTempC(gauge, time).toFixed(1),
    qualifier: null,
  };
  return (gauge.hasTemperature ? [flow, temperature] : [flow]).map(
    (reading) => ({
      type: 'Feature',
      geometry: null,
      properties: {
        ...reading,
        monitoring_location_id: gauge.id,
        time_series_id: `${gauge.id}-${reading.parameter_code}`,
        statistic_id: '00011',
        time: new Date(time).toISOString().replace('.000Z', '+00:00'),
        approval_status: 'Provisional',
      },
    })
  );
}

function createCollection(features: object[]): object {
  return {
    type: 'FeatureCollection',
    features,
    numberReturned: features.length,
    links: [],
  };
}

export const usgsRouter = Router()
  .get('/collections/monitoring-locations/items', ({ query }, response) => {
    const bounds = parseBoundingBox(query.bbox);
    const features = listSitesInBounds(MOCK_GAUGES, bounds).map(
      createSiteFeature
    );
    sendFeedResponse(
      response,
      'sites',
      getBoundsCenter(bounds),
      createCollection(features)
    );
  })
  .get(
    '/collections/monitoring-locations/items/:id',
    ({ params }, response) => {
      const gauge = MOCK_GAUGES.find(({ id }) => id === params.id);
      if (gauge)
        sendFeedResponse(response, 'sites', gauge, createSiteFeature(gauge));
      else response.status(404).json({ code: 'NotFound' });
    }
  )
  .get('/collections/latest-continuous/items', ({ query }, response) => {
    const bounds = parseBoundingBox(query.bbox);
    const time =
      Math.floor(Date.now() / READING_INTERVAL_MS) * READING_INTERVAL_MS;
    const features = listSitesInBounds(MOCK_GAUGES, bounds).flatMap((gauge) =>
      createReadingFeatures(gauge, time)
    );
    sendFeedResponse(
      response,
      query.time ? 'latestReadings' : 'series',
      getBoundsCenter(bounds),
      createCollection(features)
    );
  })
  .get('/collections/continuous/items', ({ query }, response) => {
    const siteIds: string[] = String(query.filter).match(/USGS-\d+/g) ?? [];
    const gauges = MOCK_GAUGES.filter(({ id }) => siteIds.includes(id));
    const [startTime, endTime] = String(query.time).split('/').map(Date.parse);
    const features = listSampleTimes(
      startTime,
      endTime,
      READING_INTERVAL_MS
    ).flatMap((time) =>
      gauges.flatMap((gauge) => createReadingFeatures(gauge, time))
    );
    sendFeedResponse(
      response,
      'periodReadings',
      gauges[0],
      createCollection(features)
    );
  });
