import { act, fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { NO_LOCATION } from '@/lib/domain/records/fields';
import { emitForegroundEvent } from '@/tests/helpers/emitForegroundEvent';
import { createWaterInput } from '@/tests/helpers/factories/waterBody';
import {
  getMatchHeadings,
  submitCoordinates,
} from '@/tests/helpers/hatchActions';
import {
  chooseRise,
  getMatchedFlyLabels,
  OLIVE_DUN_MATCH_PATH,
} from '@/tests/helpers/identifyActions';
import { createManualLocation } from '@/tests/helpers/manualLocation';
import {
  pressButton,
  pressControl,
  renderApp,
} from '@/tests/helpers/renderApp';
import {
  expectStoredRecord,
  failRecordWrites,
  readStoredRecords,
} from '@/tests/helpers/storedRecords';

const SUBSCRIBER = { login: 'subscriber', isOnline: false };
const PHOTO_TIME = {
  DateTimeOriginal: '2025:06:14 19:45:00',
  OffsetTimeOriginal: '-04:00',
};

let services;

async function openMatchResult(options = {}) {
  ({ services } = await renderApp(OLIVE_DUN_MATCH_PATH, {
    ...SUBSCRIBER,
    ...options,
  }));
  await screen.findByText('Tie this on');
}

async function matchGalleryPhoto(exif) {
  ({ services } = await renderApp('/identify', SUBSCRIBER));
  const photo = await services.gallery.pickPhoto();
  services.gallery.pickPhoto.mockResolvedValue({ ...photo, exif });
  await pressButton('Gallery');
  await pressButton('Identify this');
  await pressButton('Manual Selection');
  await pressButton('Mayfly dun');
  await chooseRise('Sipping');
}

async function saveHatch() {
  await pressButton('Save to Hatch Log');
  await screen.findByRole('button', { name: 'View in Hatch Log' });
}

async function addSplashyMatch() {
  await pressButton('Sipping');
  await pressControl('radio', 'Splashy');
  await pressButton('Add match to Hatch Log');
}

function expectStoredHatch(expectedFields) {
  return expectStoredRecord(services, 'hatches', expectedFields);
}

describe('Save to Hatch Log', () => {
  test('leads to an entry with the matched flies', async () => {
    await openMatchResult();
    const expectedLabels = getMatchedFlyLabels();

    await saveHatch();
    await pressButton('View in Hatch Log');

    await screen.findByText('1 match');
    expect(getMatchedFlyLabels()).toEqual(expectedLabels);
  });

  test('appends a different match to the same hatch', async () => {
    await openMatchResult();
    await saveHatch();

    await addSplashyMatch();
    await pressButton('View in Hatch Log');

    await screen.findByText('2 matches');
    expect(getMatchHeadings()).toEqual(['Splashy', 'Sipping']);
    expect(await readStoredRecords(services, 'hatches')).toHaveLength(1);
  });

  test('saves one match after a double tap', async () => {
    await openMatchResult();
    const button = screen.getByRole('button', { name: 'Save to Hatch Log' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByRole('button', { name: 'View in Hatch Log' });
    expect(await readStoredRecords(services, 'matches')).toHaveLength(1);
  });

  test('opens the paywall for a free user', async () => {
    await openMatchResult({ login: 'free' });

    await pressButton('Save to Hatch Log');

    expect(
      await screen.findByRole('button', { name: 'I have a kit code' })
    ).toBeOnTheScreen();
    expect(await readStoredRecords(services, 'hatches')).toEqual([]);
  });
});

describe('the position', () => {
  test('follows the save, with the nearest water', async () => {
    const location = createManualLocation();
    await openMatchResult({
      records: [createWaterInput()],
      services: { location },
    });
    await saveHatch();
    await expectStoredHatch(NO_LOCATION);

    await act(async () => location.emitFix());

    await expectStoredHatch({
      lat: 45.2331,
      lon: -111.7516,
      accuracyM: 8,
      waterBodyId: 'water-1',
    });
  });

  test('follows after Match Result has closed', async () => {
    const location = createManualLocation();
    await openMatchResult({ services: { location } });
    await saveHatch();
    await act(async () => router.replace('/waters'));

    await act(async () => location.emitFix());

    await expectStoredHatch({ lat: 45.2331 });
  });

  test('is reported missing after Match Result has closed', async () => {
    await openMatchResult({ location: 'searching' });
    await saveHatch();

    await act(async () => router.replace('/waters'));

    expect(await screen.findByText('Saved without a pin')).toBeOnTheScreen();
  });

  test('is typed when permission is denied', async () => {
    await openMatchResult({ location: 'denied' });
    await saveHatch();

    await submitCoordinates('44,5 -110,25');

    await expectStoredHatch({ lat: 44.5, lon: -110.25, accuracyM: null });
  });

  test('can be set later', async () => {
    await openMatchResult({ location: 'denied' });
    await saveHatch();

    await pressButton('Set pin later');

    expect(screen.queryByText('Set the pin')).toBeNull();
    await expectStoredHatch(NO_LOCATION);
  });

  test('is found once permission is granted in Settings', async () => {
    const location = createManualLocation();
    location.hasPermission.mockResolvedValue(false);
    await openMatchResult({ services: { location } });
    jest.mocked(AppState.addEventListener).mockClear();
    await saveHatch();
    await screen.findByRole('button', { name: 'Open Settings' });

    location.hasPermission.mockResolvedValue(true);
    await emitForegroundEvent();
    await screen.findByText('Finding you…');
    await act(async () => location.emitFix());

    await expectStoredHatch({ lat: 45.2331 });
  });

  test('needs confirmation when its accuracy is worse than 100 m', async () => {
    await openMatchResult({
      location: { lat: 45.2, lon: -111.7, accuracyM: 800 },
    });
    await saveHatch();

    await pressButton('Use this rough position, Within 0.5 mi');

    await expectStoredHatch({ lat: 45.2, lon: -111.7, accuracyM: 800 });
  });

  test('is asked for when the identification is hours old', async () => {
    await openMatchResult();
    services.clock.setNow(Date.now() + 3 * millisecondsInHour);

    await saveHatch();

    expect(await screen.findByText('Where was this?')).toBeOnTheScreen();
    await expectStoredHatch(NO_LOCATION);
  });
});

describe('a gallery photo', () => {
  const exif = {
    ...PHOTO_TIME,
    GPSLatitude: 41.93,
    GPSLongitude: 74.91,
    GPSLongitudeRef: 'W',
  };

  test('supplies its own time and position', async () => {
    await matchGalleryPhoto(exif);

    await saveHatch();

    await expectStoredHatch({
      observedAt: Date.parse('2025-06-14T19:45-04:00'),
      utcOffsetMinutes: -240,
      lat: 41.93,
      lon: -74.91,
    });
  });

  test('that is old never gets the current position', async () => {
    await matchGalleryPhoto(PHOTO_TIME);

    await saveHatch();

    expect(await screen.findByText('Where was this?')).toBeOnTheScreen();
    await expectStoredHatch(NO_LOCATION);
  });

  test('stays when a match is appended', async () => {
    await matchGalleryPhoto(exif);
    await saveHatch();

    await addSplashyMatch();
    await pressButton('View in Hatch Log');

    expect(
      await screen.findByRole('button', { name: 'View photo' })
    ).toBeOnTheScreen();
  });

  test('that does not fit on the disk gives a clear error', async () => {
    await matchGalleryPhoto(exif);
    jest
      .spyOn(services.files, 'writeFile')
      .mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Save to Hatch Log');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(await readStoredRecords(services, 'hatches')).toEqual([]);
  });

  test('is stored once when a failed save is repeated', async () => {
    await matchGalleryPhoto(exif);
    const writeFailure = failRecordWrites(services);
    await pressButton('Save to Hatch Log');
    await screen.findByText(/out of storage/);
    writeFailure.mockRestore();

    await saveHatch();

    const [{ photoUri }] = await readStoredRecords(services, 'identifications');
    expect(await services.files.listFiles('photos')).toEqual([photoUri]);
  });
});
