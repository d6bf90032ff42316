import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { NO_LOCATION } from '@/lib/domain/records/fields';
import { test } from '@/tests/helpers/browserTest';
import { captureScreen } from '@/tests/helpers/captureScreen';
import { createHatchInputs } from '@/tests/helpers/factories/hatch';
import { createWaterInput } from '@/tests/helpers/factories/waterBody';
import { openApp } from '@/tests/helpers/openApp';
import { clickButton } from '@/tests/helpers/pageActions';
import { pickGalleryPhoto } from '@/tests/helpers/pickGalleryPhoto';
import { reloadWithPendingRead } from '@/tests/helpers/reloadWithPendingRead';
import { setOnline } from '@/tests/helpers/setOnline';
import {
  createCatchInputs,
  createPhotoFields,
  SAMPLE_TIME,
} from '@/tests/helpers/sync/sampleRecords';
import { loadNymphPhoto } from '@/tests/helpers/testPhotos';

const RESULT_PATH =
  '/identify/result?insectId=mayfly&stage=dun&riseType=sipping';
const SUBSCRIBER = {
  login: 'subscriber',
  isOnline: false,
  now: SAMPLE_TIME + millisecondsInHour,
};

const WATERS = [
  createWaterInput({
    flowStationId: 'USGS-06040000',
    flowStationName: 'Madison River near Cameron, MT',
  }),
  createWaterInput({
    id: 'water-2',
    name: 'Gallatin River between Big Sky and the mouth of the canyon',
    lat: 45.39,
    lon: -111.2,
  }),
  createWaterInput({ id: 'water-3', name: 'Farm pond', lat: null, lon: null }),
];

const HATCHES = [
  createHatchInputs(),
  createHatchInputs({
    id: 'hatch-2',
    riseType: 'sipping',
    identification: {
      chosenInsectId: 'midge',
      chosenStage: 'adult',
      ...createPhotoFields('photo-1'),
    },
    hatch: {
      ...NO_LOCATION,
      observedAt: SAMPLE_TIME - 5 * millisecondsInHour,
      note: 'Clusters in the back eddy below the bridge, and every fish was on them until the wind came up. '.repeat(
        4
      ),
    },
    match: {
      flyIds: ['deleted-fly'],
      flySnapshots: [
        { name: 'Grizzly cluster with the orange sighter post', hookSize: 18 },
      ],
    },
  }),
  createHatchInputs({
    id: 'hatch-3',
    riseType: 'splashy',
    identification: {
      chosenInsectId: 'caddis',
      chosenStage: 'adult',
      hookSize: 16,
      color: 'tan',
    },
    hatch: {
      observedAt: SAMPLE_TIME - 6 * millisecondsInDay,
      waterBodyId: 'water-2',
    },
  }),
].flat();

async function openPinPicker(page, scenario) {
  await openApp(page, RESULT_PATH, { ...SUBSCRIBER, ...scenario });
  await clickButton(page, 'Save to Hatch Log');
  await page.getByRole('heading', { name: 'Set the pin' }).waitFor();
}

test('Hatch Log, detail and re-match', async ({ page }) => {
  await openApp(page, '/journal', {
    ...SUBSCRIBER,
    records: [...WATERS, ...HATCHES],
  });
  await page.getByText('Waiting to sync').first().waitFor();
  await captureScreen(page, 'hatch-log-offline');

  await clickButton(page, /^Midge adult/);
  await captureScreen(page, 'hatch-detail-incomplete');

  await clickButton(page, 'Back');
  await setOnline(page, true);
  await page.getByText('Synced').first().waitFor();
  await captureScreen(page, 'hatch-log');

  await clickButton(page, /^Mayfly dun/);
  await clickButton(page, 'Re-match');
  await page.getByRole('radio', { name: 'Sipping' }).click();
  await captureScreen(page, 'hatch-rematch');

  await clickButton(page, 'Show my flies');
  await page.getByText('2 matches').waitFor();
  await page.getByText('New match added').waitFor({ state: 'hidden' });
  await captureScreen(page, 'hatch-detail');

  await clickButton(page, 'Delete hatch');
  await captureScreen(page, 'hatch-delete');
});

test('editing a hatch', async ({ page }) => {
  await openApp(page, '/hatches/hatch-1', {
    ...SUBSCRIBER,
    login: 'free',
    records: [...WATERS, ...HATCHES],
  });
  await clickButton(page, 'Edit hatch');
  await captureScreen(page, 'hatch-edit');

  await clickButton(page, /^Location:/);
  await captureScreen(page, 'pin-picker');
  await clickButton(page, 'Close');

  await clickButton(page, /^Water:/);
  await captureScreen(page, 'water-picker');
  await clickButton(page, 'New water');
  await captureScreen(page, 'water-picker-new');
  await clickButton(page, 'Close');

  await clickButton(page, /^Insect:/);
  await captureScreen(page, 'insect-picker');
  await clickButton(page, 'Close');

  await pickGalleryPhoto(page, await loadNymphPhoto().toBuffer());
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await clickButton(page, 'Back');
  await clickButton(page, 'Edit hatch');
  await captureScreen(page, 'hatch-edit-draft');

  await clickButton(page, 'Save changes');
  await page.getByRole('button', { name: 'View photo' }).waitFor();
  await captureScreen(page, 'hatch-detail-photo-locked');
  await clickButton(page, 'View photo');
  await captureScreen(page, 'hatch-photo');
});

test('empty Hatch Log and Waters', async ({ page }) => {
  await openApp(page, '/journal', SUBSCRIBER);
  await captureScreen(page, 'hatch-log-empty');

  await clickButton(page, 'Waters');
  await captureScreen(page, 'waters-empty');

  await clickButton(page, 'New water');
  await clickButton(page, 'Save water');
  await captureScreen(page, 'water-new-invalid');
});

test('locked Hatch Log', async ({ page }) => {
  await openApp(page, '/journal', { isOnline: false });
  await captureScreen(page, 'hatch-log-locked');
});

test('missing hatch', async ({ page }) => {
  await openApp(page, '/hatches/unknown', { isOnline: false });
  await captureScreen(page, 'hatch-missing');
});

test('hatch without its identification', async ({ page }) => {
  await openApp(page, '/hatches/hatch-1', {
    ...SUBSCRIBER,
    records: createHatchInputs().slice(1),
  });
  await captureScreen(page, 'hatch-detail-unknown-insect');

  await clickButton(page, 'Re-match');
  await captureScreen(page, 'hatch-rematch-unknown-insect');
});

test('saved Waters', async ({ page }) => {
  await openApp(page, '/waters', {
    ...SUBSCRIBER,
    records: [...WATERS, ...HATCHES, ...createCatchInputs(4)],
  });
  await captureScreen(page, 'waters');

  await clickButton(page, /^Madison River/);
  await captureScreen(page, 'water-edit');
});

test('pin picker with permission denied', async ({ page }) => {
  await openPinPicker(page, { location: 'denied' });
  await captureScreen(page, 'pin-picker-denied');

  await page.getByLabel('Coordinates').fill('-111.75, 45.23');
  await clickButton(page, 'Use this pin');
  await captureScreen(page, 'pin-picker-invalid');

  await clickButton(page, 'Set pin later');
  await captureScreen(page, 'match-result-saved');
});

test('pin picker with a coarse fix', async ({ page }) => {
  await openPinPicker(page, {
    location: { lat: 45.2, lon: -111.7, accuracyM: 800 },
    records: WATERS,
  });
  await captureScreen(page, 'pin-picker-coarse');
});

test('pin picker without a fix, on a full disk', async ({ page }) => {
  await openPinPicker(page, { location: 'disabled' });
  await page.evaluate(() => {
    window.preview.services.storage.multiSet = () =>
      Promise.reject(new Error('Disk is full'));
  });
  await page.getByLabel('Coordinates').fill('N 45 13.986 W 111 45.096');
  await clickButton(page, 'Use this pin');
  await captureScreen(page, 'pin-picker-unavailable-full-disk');
});

test('pin picker for a past record', async ({ page }) => {
  await openApp(page, RESULT_PATH, SUBSCRIBER);
  await page.evaluate(
    (now) => window.preview.services.clock.setNow(now),
    SAMPLE_TIME + millisecondsInDay
  );
  await clickButton(page, 'Save to Hatch Log');
  await page.getByText('Where was this?').waitFor();
  await captureScreen(page, 'pin-picker-past-record');

  for (const name of [
    'Set pin later',
    'View in Hatch Log',
    'Edit hatch',
    /^Water:/,
  ])
    await clickButton(page, name);
  await captureScreen(page, 'water-picker-empty');
});

test('Hatch Log loading, then unreadable', async ({ page }) => {
  await openApp(page, '/journal', { ...SUBSCRIBER, records: HATCHES });
  const rejectRead = await reloadWithPendingRead(page);
  await page.getByLabel('Loading your hatches').waitFor();
  await captureScreen(page, 'hatch-log-loading');

  await rejectRead();
  await page.getByText("Couldn't open your hatches").waitFor();
  await captureScreen(page, 'hatch-log-error');
});
