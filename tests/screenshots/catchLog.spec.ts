import { millisecondsInHour } from 'date-fns/constants';

import { requestTestUser } from '@/dev/scenario';
import { NO_LOCATION } from '@/lib/domain/records/fields';
import { test } from '@/tests/helpers/browserTest';
import { captureScreen } from '@/tests/helpers/captureScreen';
import {
  createCatchInput,
  createCatchLogInputs,
  UNFILLED_CONDITIONS,
} from '@/tests/helpers/factories/catch';
import { createWaterInput } from '@/tests/helpers/factories/waterBody';
import { openApp } from '@/tests/helpers/openApp';
import { SAMPLE_TIME } from '@/tests/helpers/sync/sampleRecords';
import { createDataUri, loadTroutPhoto } from '@/tests/helpers/testPhotos';

const SUBSCRIBER = {
  login: 'subscriber',
  isOnline: false,
  now: SAMPLE_TIME + millisecondsInHour,
};

const INCOMPLETE_CATCH = createCatchInput({
  ...NO_LOCATION,
  ...UNFILLED_CONDITIONS,
  id: 'incomplete',
  caughtAt: SAMPLE_TIME - millisecondsInHour,
  species: 'Snake River fine-spotted cutthroat and rainbow hybrid',
  flyId: 'deleted-fly',
  flyName: 'Grizzly cluster with the orange sighter post',
  lengthMm: null,
  weightG: null,
  waterTempC: 21,
  fieldSources: { waterTempC: 'manual', moonPhase: 'auto' },
});

const RECORDS = [
  createWaterInput(),
  createWaterInput({
    id: 'water-2',
    name: 'Gallatin River',
    lat: 45.39,
    lon: -111.2,
  }),
  createCatchInput({ id: 'complete', moonPhase: 'waxing_crescent' }),
  INCOMPLETE_CATCH,
  ...createCatchLogInputs(84),
];

function clickLastButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

function scrollToHeading(page, name) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

test('Catch Log and detail', async ({ page }) => {
  await openApp(page, '/journal?section=catches', {
    ...SUBSCRIBER,
    records: RECORDS,
  });
  await page.getByText('Today').waitFor();
  await captureScreen(page, 'catch-log');

  await clickLastButton(page, /^Brown trout, 18 in · 2 lb 4 oz, 3:30 PM/);
  await captureScreen(page, 'catch-detail');
  await clickLastButton(page, 'Back');

  await clickLastButton(page, /^Snake River/);
  await captureScreen(page, 'catch-detail-incomplete');
  await clickLastButton(page, 'Delete catch');
  await captureScreen(page, 'catch-delete');
});

test('catch filters', async ({ page }) => {
  await openApp(page, '/journal?section=catches', {
    ...SUBSCRIBER,
    records: RECORDS,
  });
  await clickLastButton(page, 'All time');
  await captureScreen(page, 'catch-filter-dates');
  await clickLastButton(page, 'Pick exact dates');
  await captureScreen(page, 'catch-filter-exact-dates');
  await clickLastButton(page, 'Close');

  await clickLastButton(page, 'All flies');
  await captureScreen(page, 'catch-filter-flies');
  await page.getByRole('radio', { name: /^Zebra Midge/ }).click();
  await captureScreen(page, 'catch-log-filtered');

  await page.getByLabel('Search your catches').fill('tarpon');
  await captureScreen(page, 'catch-log-no-matches');
});

test('new catch online', async ({ page }) => {
  await openApp(page, '/catches/new?flyId=sparkle-dun-olive-18', {
    login: 'subscriber',
    records: [createWaterInput()],
  });
  await page.getByLabel('Pressure: Auto').waitFor();
  await captureScreen(page, 'catch-new');

  await clickLastButton(page, /^Species:/);
  await captureScreen(page, 'catch-species-picker');
  await clickLastButton(page, 'Close');

  await clickLastButton(page, /^Fly:/);
  await captureScreen(page, 'catch-fly-picker');
  await clickLastButton(page, 'Close');

  await page.getByLabel('Water temp', { exact: true }).fill('70');
  await scrollToHeading(page, 'Conditions');
  await captureScreen(page, 'catch-new-conditions');
});

test('new catch with a slow feed', async ({ page }) => {
  const heldRoute = new Promise((resolve) =>
    page.route('**/conditions', resolve)
  );
  await openApp(page, '/catches/new', { login: 'free' });
  await scrollToHeading(page, 'Conditions');
  await captureScreen(page, 'catch-new-loading');

  await (await heldRoute).abort();
  await page.getByText('Waiting for readings').waitFor();
  await scrollToHeading(page, 'Conditions');
  await captureScreen(page, 'catch-new-feed-failed');
});

test('new catch offline, in metric units', async ({ page }) => {
  const login = await requestTestUser('free', { displayUnits: 'metric' });
  await openApp(page, '/catches/new', { login, isOnline: false });
  await scrollToHeading(page, 'Conditions');
  await captureScreen(page, 'catch-new-offline');

  await page.getByLabel('Length').fill('5,000 mm');
  await page.getByLabel('Weight').fill('12abc');
  await clickLastButton(page, 'Save catch');
  await captureScreen(page, 'catch-new-invalid');

  await clickLastButton(page, 'Back');
  await clickLastButton(page, 'Log a catch');
  await page.getByText('Finish this catch?').waitFor();
  await captureScreen(page, 'catch-new-draft');
});

test('past catch before sign-in', async ({ page }) => {
  await openApp(page, '/catches/new', { now: SAMPLE_TIME });
  await clickLastButton(page, 'Apr 18, 2026');
  await page.getByLabel('Date and time').fill('2026-04-11T09:00');
  await page.getByText('The pin is where you are now').waitFor();
  await scrollToHeading(page, 'On the water');
  await captureScreen(page, 'catch-new-past-signed-out');
});

test('editing a catch', async ({ page }) => {
  await openApp(page, '/catches/complete/edit', {
    ...SUBSCRIBER,
    records: RECORDS,
  });
  await page.getByLabel('Length').waitFor();
  await captureScreen(page, 'catch-edit');

  await clickLastButton(page, /^Moon phase:/);
  await captureScreen(page, 'catch-moon-picker');
});

test('catch with a gallery photo', async ({ page }) => {
  await openApp(page, '/catches/complete', { ...SUBSCRIBER, records: RECORDS });
  // The browser's gallery reads no EXIF tags.
  const pickedPhoto = {
    uri: await createDataUri(loadTroutPhoto()),
    exif: {
      DateTimeOriginal: '2026:04:18 14:05:00',
      GPSLatitude: 45.35,
      GPSLongitude: -111.73,
    },
  };
  await page.evaluate((photo) => {
    window.preview.services.gallery.pickPhoto = async () => photo;
  }, pickedPhoto);

  await clickLastButton(page, 'Edit catch');
  await clickLastButton(page, 'Gallery');
  await page.getByText("Use this photo's details?").waitFor();
  await page
    .getByText('Photo', { exact: true })
    .evaluate((label) => label.scrollIntoView());
  await captureScreen(page, 'catch-edit-photo');

  await clickLastButton(page, 'Use them');
  await clickLastButton(page, 'Save changes');
  await page.getByText('Saturday, April 18, 2026 · 2:05 PM').waitFor();
  await captureScreen(page, 'catch-detail-photo');
});

test('Analytics charts', async ({ page }) => {
  await openApp(page, '/journal?section=analytics', {
    ...SUBSCRIBER,
    records: RECORDS,
  });
  await page.getByText('Fish landed').waitFor();
  await captureScreen(page, 'analytics');

  await scrollToHeading(page, 'Personal bests');
  await captureScreen(page, 'analytics-bests');

  await scrollToHeading(page, 'By hour');
  await captureScreen(page, 'analytics-columns');

  await clickLastButton(page, /^Falling pressure:/);
  await captureScreen(page, 'analytics-bar-catches');
});

test('Analytics with one catch', async ({ page }) => {
  await openApp(page, '/journal?section=analytics', {
    ...SUBSCRIBER,
    records: [INCOMPLETE_CATCH],
  });
  await page.getByText('No clear pattern yet').waitFor();
  await captureScreen(page, 'analytics-sparse');
});

for (const [state, scenario] of [
  ['empty', SUBSCRIBER],
  ['locked', { ...SUBSCRIBER, login: 'free', records: RECORDS }],
]) {
  test(`${state} Catch Log and Analytics`, async ({ page }) => {
    await openApp(page, '/journal?section=catches', scenario);
    await page.getByRole('button', { name: 'Log a catch' }).waitFor();
    await captureScreen(page, `catch-log-${state}`);

    await page.getByRole('radio', { name: 'Analytics' }).click();
    await captureScreen(page, `analytics-${state}`);
  });
}
