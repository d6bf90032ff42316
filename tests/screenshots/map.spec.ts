import { test } from '@/tests/helpers/browserTest';
import { captureScreen } from '@/tests/helpers/captureScreen';
import { createCatchInput } from '@/tests/helpers/factories/catch';
import { createHatchInputs } from '@/tests/helpers/factories/hatch';
import { createWaterInput } from '@/tests/helpers/factories/waterBody';
import { openApp } from '@/tests/helpers/openApp';
import { setOnline } from '@/tests/helpers/setOnline';

const JOURNAL = [
  createWaterInput(),
  createCatchInput(),
  createCatchInput({ id: 'catch-2', lat: 44.87, lon: -111.96 }),
  createCatchInput({
    id: 'catch-3',
    lat: 44.87,
    lon: -111.96,
    species: 'Rainbow trout',
    lengthMm: 381,
    weightG: null,
  }),
  ...createHatchInputs(),
  ...createHatchInputs({ id: 'hatch-2', hatch: { lat: 45.02, lon: -112 } }),
];

const clickButton = (page, name) =>
  page.getByRole('button', { name }).last().click();
const toggleLayer = (page, name) =>
  page.getByRole('checkbox', { name }).click();

async function openMap(page, scenario = {}) {
  await openApp(page, '/map', {
    login: 'subscriber',
    records: JOURNAL,
    ...scenario,
  });
}

async function waitForStations(page) {
  await page
    .getByLabel(/^Madison River near Cameron/)
    .waitFor({ timeout: 90_000 });
}

/** Leaves the map at its first position. */
async function captureSheet(page, markerName, expectedText, name) {
  await clickButton(page, markerName);
  await page.getByText(expectedText).waitFor();
  await captureScreen(page, name);
  await clickButton(page, 'Close');
  await clickButton(page, 'My location');
}

test('map, list and zoomed out', async ({ page }) => {
  await openMap(page);
  await waitForStations(page);
  await captureScreen(page, 'map');

  await clickButton(page, 'Show list');
  await captureScreen(page, 'map-list');

  await clickButton(page, 'Show map');
  await page.getByTestId('map-view').hover();
  await page.mouse.wheel(0, 1200);
  await page.getByText('Zoom in to see flow stations').waitFor();
  await captureScreen(page, 'map-zoom-in');
});

test('report and journal sheets', async ({ page }) => {
  await openMap(page);
  await captureSheet(
    page,
    'Guide report: Mayfly dun',
    'Match this hatch',
    'map-report'
  );
  await captureSheet(
    page,
    'Your catch: Brown trout',
    'Open catch',
    'map-catch'
  );
  await captureSheet(page, 'Your hatch', 'Open hatch', 'map-hatch');
  await captureSheet(
    page,
    '2 catches',
    '2 catches at this spot',
    'map-same-spot'
  );
});

test('station sheets', async ({ page }) => {
  await openMap(page, { login: 'free', records: [] });
  await waitForStations(page);
  await captureSheet(
    page,
    /^Madison River near Cameron/,
    'Flow, last 7 days',
    'map-station'
  );
  await captureSheet(
    page,
    /below Ennis Lake/,
    'Flow, last 7 days',
    'map-station-warm'
  );
  await page.route('**/flowHistory', (route) => route.abort());
  await captureSheet(
    page,
    /^Gallatin River near Gallatin Gateway/,
    "Couldn't load the flow chart",
    'map-station-ice'
  );
});

test('stations loading, stale and locked', async ({ page }) => {
  const pendingRoute = new Promise((resolve) =>
    page.route('**/flowStations', resolve, { times: 1 })
  );
  await openMap(page, { login: 'free', records: [] });
  await captureScreen(page, 'map-loading');

  const route = await pendingRoute;
  // The server stores the readings, and the app gets no response.
  await route.fetch();
  await route.abort();
  await page.getByText("Flows aren't updating").waitFor();
  await captureScreen(page, 'map-stale');

  await toggleLayer(page, 'Guide');
  await captureScreen(page, 'map-locked');
});

test('reports failed and empty', async ({ page }) => {
  await page.route(/runAggregationQuery/, (route) => route.abort());
  await openMap(page, { records: [] });
  await page.getByText("Couldn't load guide reports").waitFor();
  await captureScreen(page, 'map-error');

  await toggleLayer(page, 'Guide');
  await toggleLayer(page, 'Flow Stations');
  await captureScreen(page, 'map-empty');
});

test('signed out and offline', async ({ page }) => {
  await openMap(page, { login: undefined });
  await captureScreen(page, 'map-signed-out');

  await setOnline(page, false);
  await captureScreen(page, 'map-offline');
});

test('no Maps key and no location', async ({ page }) => {
  await openMap(page, {
    login: 'free',
    records: [],
    hasMapsKey: false,
    location: 'denied',
  });
  await page.getByText('Nothing here yet').waitFor();
  await captureScreen(page, 'map-list-empty');
});
