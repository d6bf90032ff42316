import { expect, test } from '@/tests/helpers/browserTest';
import { openApp } from '@/tests/helpers/openApp';
import { pickGalleryPhoto } from '@/tests/helpers/pickGalleryPhoto';
import { loadNymphPhoto } from '@/tests/helpers/testPhotos';

test('a gallery photo leads to a highlighted slot with the network off', async ({
  page,
  context,
}) => {
  await openApp(page, '/', { login: 'subscriber' });
  await page.evaluate(() => window.preview.cacheBundledAssets());
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Identify', exact: true }).click();
  await pickGalleryPhoto(page, await loadNymphPhoto().toBuffer());
  await page.getByRole('button', { name: 'Identify this' }).click();
  await page.getByRole('button', { name: 'Read the rise' }).click();
  await page.getByRole('radio', { name: 'No visible rises' }).click();
  await page.getByRole('button', { name: 'Show my flies' }).click();
  await page.getByRole('button', { name: 'Find in box' }).click();

  await expect(
    page.getByRole('radio', { name: /^Row/, checked: true })
  ).toBeInViewport();
});

const UNUSUAL_PHOTOS = {
  'a 48-megapixel photo': () => loadNymphPhoto().resize(8000),
  'a photo with an EXIF rotation': () =>
    loadNymphPhoto().rotate(270).withMetadata({ orientation: 6 }),
  'a PNG': () => loadNymphPhoto().png(),
};

for (const [name, loadPhoto] of Object.entries(UNUSUAL_PHOTOS)) {
  test(`${name} is identified`, async ({ page }) => {
    await openApp(page, '/identify', { isOnline: false });

    await pickGalleryPhoto(page, await loadPhoto().toBuffer());
    await page.getByRole('button', { name: 'Identify this' }).click();

    await expect(page.getByRole('radio').first()).toHaveAccessibleName(
      /^Mayfly nymph/
    );
  });
}
