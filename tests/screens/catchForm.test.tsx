import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { createFakeLocation } from '@/dev/fakes/createFakeLocation';
import { NO_LOCATION } from '@/lib/domain/records/fields';
import {
  expectStoredCatch,
  pickWallClockTime,
  submitCatchForm,
} from '@/tests/helpers/catchActions';
import { createCatchInput } from '@/tests/helpers/factories/catch';
import { createWaterInput } from '@/tests/helpers/factories/waterBody';
import { submitCoordinates } from '@/tests/helpers/hatchActions';
import { createManualLocation } from '@/tests/helpers/manualLocation';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '@/tests/helpers/renderApp';
import {
  failRecordWrites,
  readStoredRecords,
} from '@/tests/helpers/storedRecords';
import { SAMPLE_TIME } from '@/tests/helpers/sync/sampleRecords';
import { NYMPH_ILLUSTRATION_PATH } from '@/tests/helpers/testPhotos';

const OLD_PHOTO_TIME = {
  DateTimeOriginal: '2025:07:04 06:30:00',
  OffsetTimeOriginal: '-06:00',
};
const OLD_PHOTO_INSTANT = Date.UTC(2025, 6, 4, 12, 30);
const DATE_CHIP = /^Apr \d+, 2026$/;

function openNewForm(options = {}, path = '/catches/new') {
  return renderApp(path, { isOnline: false, now: SAMPLE_TIME, ...options });
}

async function openEditForm(changes = {}) {
  const app = await renderApp('/catches/catch-1', {
    isOnline: false,
    records: [createCatchInput(changes)],
  });
  await pressButton('Edit catch');
  return app;
}

async function pickPhoto({ gallery }, exif) {
  gallery.pickPhoto.mockResolvedValue({ uri: NYMPH_ILLUSTRATION_PATH, exif });
  await pressButton('Gallery');
  await screen.findByLabelText('Remove photo');
}

/** The fake clock runs during a test, so this allows 500 seconds. */
function expectInstantNear(instant) {
  return expect.closeTo(instant, -6);
}

describe('a new catch', () => {
  test('takes two taps from Home, with its time, position and water', async () => {
    const { services } = await openNewForm(
      { records: [createWaterInput()] },
      '/'
    );

    await pressButton('Log a catch');
    await pressButton('Save catch');

    await expectStoredCatch(services, {
      species: 'Rainbow trout',
      caughtAt: expectInstantNear(SAMPLE_TIME),
      lat: 45.2331,
      waterBodyId: 'water-1',
    });
  });

  test('takes the fly and presentation of its link', async () => {
    const { services } = await openNewForm(
      {},
      '/catches/new?flyId=rs2-gray-20&presentation=dry'
    );

    await submitCatchForm();

    await expectStoredCatch(services, {
      flyId: 'rs2-gray-20',
      flyName: 'RS2',
      flyHookSize: 20,
      presentation: 'dry',
    });
  });

  test('takes a fly from the picker, with its usual presentation', async () => {
    const { services } = await openNewForm();

    await pressButton('Fly: Choose a fly');
    await enterText('Search by name, insect or size', 'olive bugger #10');
    await pressButton(/^Woolly Bugger/);
    await submitCatchForm();

    await expectStoredCatch(services, {
      flyId: 'woolly-bugger-olive-10',
      presentation: 'streamer',
    });
  });

  test('ignores an unknown fly and presentation in its link', async () => {
    const { services } = await openNewForm(
      {},
      '/catches/new?flyId=unknown&presentation=unknown'
    );

    await submitCatchForm();

    await expectStoredCatch(services, { flyId: null, presentation: null });
  });

  test('stores a size typed in inches, pounds and ounces', async () => {
    const { services } = await openNewForm();

    await enterText('Length', ' 18 1/2 ');
    await enterText('Weight', '2');
    await enterText('Ounces', '4');
    await submitCatchForm();

    await expectStoredCatch(services, { lengthMm: 470, weightG: 1021 });
  });

  test('stores a species that is not in the list', async () => {
    const { services } = await openNewForm();

    await pressButton('Species: Rainbow trout');
    await enterText('Search, or type any species', 'tiger trout');
    await pressControl('radio', /^Tiger trout/);
    await submitCatchForm();

    await expectStoredCatch(services, { species: 'Tiger trout' });
  });

  test('gains a GPS fix that arrives after Save', async () => {
    const location = createManualLocation();
    const { services } = await openNewForm({
      now: Date.now(),
      services: { location },
    });
    await submitCatchForm();

    location.emitFix();

    await expectStoredCatch(services, { lat: 45.2331 });
  });

  test('rejects a time in the future', async () => {
    await openNewForm();

    await pickWallClockTime(DATE_CHIP, SAMPLE_TIME + millisecondsInDay);
    await pressButton('Save catch');

    expect(
      await screen.findByText("That time hasn't happened yet.")
    ).toBeOnTheScreen();
  });

  test('warns about the current position when moved to an earlier day', async () => {
    await openNewForm();
    await screen.findByLabelText(/^Location: 45/);

    await pickWallClockTime(DATE_CHIP, SAMPLE_TIME - millisecondsInDay);

    expect(screen.getByText('The pin is where you are now')).toBeOnTheScreen();
  });

  test('advises resting trout at 68 °F, and still saves', async () => {
    const { services } = await openNewForm();

    await enterText('Water temp', '68');

    expect(screen.getByText('Warm water: 68 °F')).toBeOnTheScreen();
    await submitCatchForm();
    await expectStoredCatch(services, { waterTempC: 20 });
  });

  test('stays open when the disk is full', async () => {
    const { services } = await openNewForm();
    await enterText('Length', '18');
    failRecordWrites(services);

    await pressButton('Save catch');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Length')).toHaveDisplayValue('18');
  });
});

describe('a gallery photo', () => {
  test('gives a new catch its time and position', async () => {
    const { services } = await openNewForm();

    await pickPhoto(services, {
      ...OLD_PHOTO_TIME,
      GPSLatitude: 44.5,
      GPSLongitude: -110.25,
    });
    await submitCatchForm();

    await expectStoredCatch(services, {
      caughtAt: OLD_PHOTO_INSTANT,
      utcOffsetMinutes: -360,
      lat: 44.5,
      lon: -110.25,
      photoRemoteKey: expect.any(String),
    });
  });

  test('never gets the current position when it is old', async () => {
    const { services } = await openNewForm();

    await pickPhoto(services, OLD_PHOTO_TIME);
    await pressButton('Set pin later');
    await submitCatchForm();

    await expectStoredCatch(services, {
      caughtAt: OLD_PHOTO_INSTANT,
      lat: null,
    });
  });

  test('never gets the position of the photo that it replaces', async () => {
    const { services } = await openNewForm();
    await pickPhoto(services, { GPSLatitude: 44.5, GPSLongitude: -110.25 });
    await pressButton('Remove photo');

    await pickPhoto(services, OLD_PHOTO_TIME);
    await pressButton('Set pin later');
    await submitCatchForm();

    await expectStoredCatch(services, { lat: null });
  });

  test('leaves the time and pin of a saved catch', async () => {
    const { services } = await openEditForm();

    await pickPhoto(services, OLD_PHOTO_TIME);
    await submitCatchForm();

    await expectStoredCatch(services, { caughtAt: SAMPLE_TIME, lat: 45.3467 });
  });

  test('gives a saved catch its time on request', async () => {
    const { services } = await openEditForm();

    await pickPhoto(services, OLD_PHOTO_TIME);
    await pressButton('Use them');
    await submitCatchForm();

    await expectStoredCatch(services, {
      caughtAt: OLD_PHOTO_INSTANT,
      lat: 45.3467,
    });
  });
});

describe('the draft of a new catch', () => {
  async function reopenFormNextDay() {
    const { services, restartApp } = await openNewForm();
    await enterText('Length', '18');
    services.clock.setNow(SAMPLE_TIME + millisecondsInDay);
    services.location = createFakeLocation(services.clock, {
      lat: 44,
      lon: -110,
      accuracyM: 5,
    });
    await restartApp('/catches/new');
    return services;
  }

  test('keeps its own time and position when finished', async () => {
    const services = await reopenFormNextDay();

    await pressButton('Finish this catch');
    await submitCatchForm();

    await expectStoredCatch(services, {
      lengthMm: 457,
      caughtAt: expectInstantNear(SAMPLE_TIME),
      lat: 45.2331,
    });
  });

  test('copies no value to the next catch when discarded', async () => {
    const services = await reopenFormNextDay();

    await pressButton('Discard it and log a new one');
    await submitCatchForm();

    await expectStoredCatch(services, {
      lengthMm: null,
      caughtAt: expectInstantNear(SAMPLE_TIME + millisecondsInDay),
      lat: 44,
    });
  });

  test('is not created by a GPS fix alone', async () => {
    const { services } = await openNewForm();

    await screen.findByLabelText(/^Location: 45/);
    await pressButton('Back');

    expect(await services.storage.getAllKeys()).not.toContainEqual(
      expect.stringContaining('/drafts/')
    );
  });

  test('is removed by Save', async () => {
    const { services } = await openNewForm();

    await enterText('Length', '18');
    await submitCatchForm();

    expect(await services.storage.getAllKeys()).not.toContainEqual(
      expect.stringContaining('/drafts/')
    );
  });
});

describe('editing', () => {
  test('writes nothing when no field changed', async () => {
    const { services } = await openEditForm();
    const expectedCatches = await readStoredRecords(services, 'catches');

    await submitCatchForm();

    expect(await readStoredRecords(services, 'catches')).toEqual(
      expectedCatches
    );
  });

  test('keeps the stored values that the displayed units round', async () => {
    const measurements = {
      lengthMm: 1500,
      weightG: 911,
      pressureHpa: 1012.47,
      waterTempC: 8.33,
    };
    const { services } = await openEditForm(measurements);

    await enterText('Note', 'Behind the <big> rock');
    await submitCatchForm();

    await expectStoredCatch(services, {
      ...measurements,
      note: 'Behind the <big> rock',
    });
  });

  test('keeps a pin that was set after the draft', async () => {
    const { services } = await openEditForm(NO_LOCATION);
    await enterText('Length', '20');
    await pressButton('Back');
    await pressButton('Set pin');
    await submitCoordinates('44.5, -110.25');
    await pressButton('Edit catch');

    await submitCatchForm();

    await expectStoredCatch(services, { lengthMm: 508, lat: 44.5 });
  });
});
