import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import { expect, test } from '@/tests/helpers/browserTest';
import { openApp } from '@/tests/helpers/openApp';
import { waitForPlayback } from '@/tests/helpers/waitForPlayback';

const CATEGORY_LABELS = { knot: 'Knots', rigging: 'Rigs', seasonal: 'Seasons' };

test('every tutorial plays with the network off', async ({ page, context }) => {
  await openApp(page, '/learn', { login: 'subscriber', isOnline: false });
  await page.evaluate(() => window.preview.cacheBundledAssets());
  await context.setOffline(true);

  for (const {
    title,
    summary,
    category,
    steps,
    stepDurationSeconds,
  } of bundledCatalog.tutorials) {
    await test.step(title, async () => {
      await page
        .getByRole('radio', { name: CATEGORY_LABELS[category] })
        .click();
      await page.getByRole('button', { name: summary }).click();
      await waitForPlayback(page);

      await expect(page.locator('video')).toHaveJSProperty(
        'duration',
        steps.length * stepDurationSeconds
      );
      await page.getByRole('button', { name: 'Back', exact: true }).click();
    });
  }
});

test('a chosen step plays to its last frame and pauses', async ({ page }) => {
  await openApp(page, '/learn/improved-clinch', { isOnline: false });
  await waitForPlayback(page);

  await page.getByRole('button', { name: 'Previous step' }).click();
  await expect(page.locator('video')).toHaveJSProperty('paused', true);

  const currentTime = await page
    .locator('video')
    .evaluate((video) => video.currentTime);
  expect(Math.floor(currentTime)).toBe(4);
});
