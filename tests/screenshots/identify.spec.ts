import { test } from '@/tests/helpers/browserTest';
import { captureScreen } from '@/tests/helpers/captureScreen';
import { openApp } from '@/tests/helpers/openApp';
import { pickGalleryPhoto } from '@/tests/helpers/pickGalleryPhoto';
import { loadBlurredPhoto, loadNymphPhoto } from '@/tests/helpers/testPhotos';

const SUBSCRIBER = { login: 'subscriber', isOnline: false };

test('photo identification', async ({ page }) => {
  await openApp(page, '/identify', { isOnline: false });
  await captureScreen(page, 'identify-capture');

  await pickGalleryPhoto(page, Buffer.from('not an image'));
  await page.getByText("That photo couldn't be opened").waitFor();
  await captureScreen(page, 'identify-capture-bad-photo');

  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByText('Drag or tap to move the frame.').waitFor();
  await captureScreen(page, 'identify-crop');

  await page.getByRole('button', { name: 'Identify this' }).click();
  await page.getByRole('radio').first().waitFor();
  await captureScreen(page, 'identify-candidates');
});

test('low confidence', async ({ page }) => {
  await page.route('**/secondOpinion', (route) => route.abort());
  await openApp(page, '/identify', { login: 'subscriber' });
  await pickGalleryPhoto(page, await loadBlurredPhoto().toBuffer());
  await page.getByRole('button', { name: 'Identify this' }).click();
  await page.getByRole('heading', { name: 'Not sure' }).waitFor();
  await captureScreen(page, 'identify-not-sure');

  await page.getByRole('button', { name: 'Get a second opinion' }).click();
  await page.getByText('No answer came back').waitFor();
  await captureScreen(page, 'identify-second-opinion-error');
});

test('model loading, then failing', async ({ page }) => {
  const modelRequest = new Promise((resolve) =>
    page.route(/classifier.*\.tflite/, resolve)
  );
  await openApp(page, '/identify', SUBSCRIBER);
  await pickGalleryPhoto(page, await loadNymphPhoto().toBuffer());
  await page.getByRole('button', { name: 'Identify this' }).click();
  await captureScreen(page, 'identify-candidates-loading');

  await (await modelRequest).abort();
  await page.getByText("Photo ID isn't working").waitFor();
  await captureScreen(page, 'identify-model-error');
});

for (const camera of ['denied', 'failed']) {
  test(`camera ${camera}`, async ({ page }) => {
    await openApp(page, '/identify', { ...SUBSCRIBER, camera });
    await page.getByRole('button', { name: 'Choose from gallery' }).waitFor();
    await captureScreen(page, `identify-camera-${camera}`);
  });
}

test('manual identification', async ({ page }) => {
  await openApp(page, '/identify/manual', {
    ...SUBSCRIBER,
    now: Date.parse('2026-04-18T14:00:00-06:00'),
  });
  await captureScreen(page, 'identify-manual');

  await page.getByRole('button', { name: 'Mayfly dun' }).click();
  await page.getByRole('radio', { name: 'Sipping' }).click();
  await captureScreen(page, 'identify-rise');

  await page.getByRole('button', { name: 'Show my flies' }).click();
  await captureScreen(page, 'match-result');

  await page.getByRole('button', { name: /^(Olive|Any color)$/ }).click();
  await captureScreen(page, 'match-result-colors');
});

test('Match Result for a named hatch', async ({ page }) => {
  await openApp(
    page,
    '/identify/result?insectId=mayfly&stage=dun&riseType=none&hatchId=sulphur',
    SUBSCRIBER
  );
  await page.getByText('Probably Sulphur').waitFor();
  await captureScreen(page, 'match-result-named-hatch');

  await page.getByText(/^3\. /).scrollIntoViewIfNeeded();
  await captureScreen(page, 'match-result-no-takes');
});

test('Match Result without a subscription', async ({ page }) => {
  await openApp(
    page,
    '/identify/result?insectId=water_boatman&stage=any&riseType=sipping',
    { isOnline: false }
  );
  await captureScreen(page, 'match-result-free');
});
