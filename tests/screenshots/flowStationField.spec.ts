import { test } from '@/tests/helpers/browserTest';
import { captureScreen } from '@/tests/helpers/captureScreen';
import { createWaterInput } from '@/tests/helpers/factories/waterBody';
import { openApp } from '@/tests/helpers/openApp';

const MATAURA_RIVER = { name: 'Mataura River', lat: -46.1, lon: 168.9 };

async function openPicker(page, waterChanges, scenario = {}) {
  await openApp(page, '/waters/water-1', {
    login: 'free',
    records: [createWaterInput(waterChanges)],
    ...scenario,
  });
  await page.getByRole('button', { name: /^Flow gauge/ }).click();
}

test('gauge list', async ({ page }) => {
  await openPicker(page, {
    flowStationId: 'USGS-06040000',
    flowStationName: 'Madison River near Cameron, MT',
  });
  await page.getByRole('radio', { checked: true }).waitFor();
  await captureScreen(page, 'gauges');
});

test('gauge list loading, failed and empty', async ({ page }) => {
  const pendingRoute = new Promise((resolve) =>
    page.route('**/flowStations', resolve, { times: 1 })
  );
  await openPicker(page, MATAURA_RIVER);
  await captureScreen(page, 'gauges-loading');

  await (await pendingRoute).abort();
  await page.getByText("Couldn't load gauges").waitFor();
  await captureScreen(page, 'gauges-error');

  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByText('No gauges nearby').waitFor();
  await captureScreen(page, 'gauges-empty');
});

test('gauge list offline', async ({ page }) => {
  await openPicker(page, {}, { isOnline: false });
  await captureScreen(page, 'gauges-offline');
});

test('gauge list signed out', async ({ page }) => {
  await openPicker(page, {}, { login: undefined });
  await captureScreen(page, 'gauges-signed-out');
});

test('gauge list without a pin', async ({ page }) => {
  await openPicker(page, { lat: null, lon: null });
  await captureScreen(page, 'gauges-no-pin');
});
