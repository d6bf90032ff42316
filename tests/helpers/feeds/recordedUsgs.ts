import {
  fetchLatestReadings,
  MAX_LATEST_AGE_MS,
} from '@/functions/src/feeds/usgs/readings';
import { buildFlowStations } from '@/functions/src/feeds/usgs/selectReadings';
import { fetchGauges } from '@/functions/src/feeds/usgs/sites';

import { MOCK_FEED_SETTINGS, storeFlowStations } from './mockFeeds';
import { readRecording } from './recordings';
import { stubFetch } from './stubFetch';

const US_BOUNDS = { south: 24, west: -125, north: 49, east: -66 };

/** Synthetic, because no recording has the name or position of this site. */
const BILLINGS_SITE = {
  id: 'USGS-06214500',
  geometry: { coordinates: [-108.468, 45.8] },
  properties: { monitoring_location_name: 'Yellowstone River at Billings MT' },
};

/** The names were recorded without geometry, so the positions come from the readings. */
function readCaliforniaSites() {
  const readings = readRecording(
    'usgs/latest-continuous-state-qualifiers'
  ).features;
  return readRecording('usgs/monitoring-locations-names').features.map(
    (site) => ({
      ...site,
      geometry: readings.find(
        ({ properties }) => properties.monitoring_location_id === site.id
      ).geometry,
    })
  );
}

async function loadRecording(siteFeatures, readingsPath) {
  const recording = readRecording(readingsPath);
  const { restoreFetch } = stubFetch(
    { features: siteFeatures },
    recording,
    recording
  );
  try {
    const gauges = await fetchGauges(MOCK_FEED_SETTINGS.usgs, US_BOUNDS);
    const readings = await fetchLatestReadings(
      MOCK_FEED_SETTINGS.usgs,
      US_BOUNDS
    );
    const recordedAt = Math.max(...readings.map(({ time }) => time));
    return buildFlowStations(gauges, readings, recordedAt, MAX_LATEST_AGE_MS);
  } finally {
    restoreFetch();
  }
}

/** Runs the USGS client on recorded responses. It stubs `fetch`, so call it before the app launches. */
export async function loadRecordedFlowStations() {
  return [
    ...(await loadRecording(
      readCaliforniaSites(),
      'usgs/latest-continuous-state-qualifiers'
    )),
    ...(await loadRecording(
      [readRecording('usgs/monitoring-location-single')],
      'usgs/continuous-multiple-sites-qualifiers'
    )),
    ...(await loadRecording(
      [BILLINGS_SITE],
      'usgs/continuous-ice-null-values'
    )),
  ];
}

/** Also stores the stations in the emulator, where the map reads them. */
export async function storeRecordedFlowStations() {
  const stations = await loadRecordedFlowStations();
  await storeFlowStations(stations);
  return stations;
}
