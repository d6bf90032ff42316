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
