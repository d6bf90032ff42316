import { test } from '@/tests/helpers/browserTest';
import { captureScreen } from '@/tests/helpers/captureScreen';
import { createCatchLogInputs } from '@/tests/helpers/factories/catch';
import { createHatchLogInputs } from '@/tests/helpers/factories/hatch';
import { openApp } from '@/tests/helpers/openApp';
import { SAMPLE_TIME } from '@/tests/helpers/sync/sampleRecords';

test('Home for a subscriber on an April afternoon', async ({ page }) => {
  await openApp(page, '/', {
    login: 'subscriber',
    now: SAMPLE_TIME,
    records: [...createHatchLogInputs(14), ...createCatchLogInputs(31)],
  });
  await page.getByText('Up to date').waitFor();
  await captureScreen(page, 'home');
});

test('Home without an account', async ({ page }) => {
  await openApp(page, '/', { isOnline: false, location: 'denied' });
  await captureScreen(page, 'home-signed-out');
});

test('unknown link', async ({ page }) => {
  await openApp(page, '/unknown');
  await captureScreen(page, 'not-found');
});

test('render error', async ({ page }) => {
  // React reports the caught error on the console.
  page.removeAllListeners('console');
  await openApp(page, '/', { isOnline: false });
  await page.evaluate(
    () => (window.preview.services.camera.Preview = undefined)
  );
  await page.getByRole('button', { name: 'Identify', exact: true }).click();
  await page.getByText('We hit a snag').waitFor();
  await captureScreen(page, 'render-error');
});
