import { test } from '@/tests/helpers/browserTest';
import { captureScreen } from '@/tests/helpers/captureScreen';
import { openApp } from '@/tests/helpers/openApp';

test('Home for a subscriber', async ({ page }) => {
  await openApp(page, '/', { login: 'subscriber' });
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
