import { test } from '@/tests/helpers/browserTest';
import { captureScreen } from '@/tests/helpers/captureScreen';
import {
  createStoredCatalog,
  createTutorial,
} from '@/tests/helpers/factories/tutorial';
import { openApp } from '@/tests/helpers/openApp';
import { clickButton } from '@/tests/helpers/pageActions';
import { setOnline } from '@/tests/helpers/setOnline';
import { waitForPlayback } from '@/tests/helpers/waitForPlayback';

async function pauseVideoAt(page, timeSeconds) {
  await waitForPlayback(page);
  await clickButton(page, 'Pause');
  await page.locator('video').evaluate((video, time) => {
    video.currentTime = time;
  }, timeSeconds);
}

test('Learn for a subscriber', async ({ page }) => {
  await openApp(page, '/learn', { login: 'subscriber', isOnline: false });
  await captureScreen(page, 'learn-knots');

  await clickButton(page, /^Improved clinch/);
  await pauseVideoAt(page, 19.4);
  await captureScreen(page, 'learn-player');

  await clickButton(page, 'Back');
  await page.getByRole('radio', { name: 'Seasons' }).click();
  await captureScreen(page, 'learn-seasons');

  await page.getByRole('radio', { name: 'Rigs' }).click();
  await clickButton(page, /^Indicator nymph rig/);
  await pauseVideoAt(page, 17.5);
  await page.getByRole('switch', { name: 'Half speed' }).click();
  await page.getByRole('switch', { name: 'Left-handed' }).click();
  await captureScreen(page, 'learn-player-left-handed');

  await page.locator('video').dispatchEvent('error', { bubbles: false });
  await captureScreen(page, 'learn-playback-error');
});

test('Learn for a free user', async ({ page }) => {
  await openApp(page, '/learn/unknown', { isOnline: false });
  await captureScreen(page, 'learn-not-found');

  await clickButton(page, 'See all tutorials');
  await page.getByRole('radio', { name: 'Rigs' }).click();
  await captureScreen(page, 'learn-rigs-free');

  await page.getByRole('radio', { name: 'Knots' }).click();
  await clickButton(page, /^Blood knot/);
  await pauseVideoAt(page, 7.5);
  await captureScreen(page, 'learn-preview');
});

test('Learn with published tutorials', async ({ page }) => {
  const storedValues = createStoredCatalog([
    createTutorial(),
    createTutorial({ id: 'paid', title: 'Micro swivel', free: false }),
    createTutorial({
      id: 'newer',
      title: 'Ring and dropper',
      mediaUrl: 'bundled:newer',
    }),
  ]);
  await openApp(page, '/learn', { isOnline: false, storedValues });
  await page.getByText('Download', { exact: true }).waitFor();
  await captureScreen(page, 'learn-published');

  await clickButton(page, /^Micro swivel/);
  await captureScreen(page, 'learn-published-locked');

  await clickButton(page, 'Back');
  await clickButton(page, /^Ring and dropper/);
  await captureScreen(page, 'learn-update-required');

  await clickButton(page, 'Back');
  await clickButton(page, /^Adding a tippet ring/);
  await captureScreen(page, 'learn-download-offline');

  const heldRoutes = [];
  await page.route(/documents:batchGet/, (route) => heldRoutes.push(route));
  await setOnline(page, true);
  await page.getByText('Getting the animation').waitFor();
  await captureScreen(page, 'learn-downloading');

  await Promise.all(heldRoutes.map((route) => route.abort()));
  await page.getByText("The download didn't finish").waitFor();
  await captureScreen(page, 'learn-download-error');
});
