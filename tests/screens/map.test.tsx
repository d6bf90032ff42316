import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { CONTIGUOUS_US_BOUNDS } from '@/lib/domain/map/bounds';
import { createCatchInput } from '@/tests/helpers/factories/catch';
import { createFlyInput } from '@/tests/helpers/factories/flyBox';
import { createHatchInputs } from '@/tests/helpers/factories/hatch';
import {
  reserveTestArea,
  setFeedFailure,
} from '@/tests/helpers/feeds/mockFeeds';
import { createManualLocation } from '@/tests/helpers/manualLocation';
import {
  dragMap,
  getMapTarget,
  listMarkerLabels,
  openSheet,
  tapMap,
  toggleLayer,
} from '@/tests/helpers/mapActions';
import { enterText, pressButton, renderApp } from '@/tests/helpers/renderApp';

const CATCH_MARKER = 'Your catch: Brown trout';
const CAMERON_GAUGE = /^Madison River near Cameron/;

const createRainbowInput = (changes = {}) =>
  createCatchInput({ id: 'catch-2', species: 'Rainbow trout', ...changes });

async function renderOfflineMap(options = {}) {
  const app = await renderApp('/map', {
    isOnline: false,
    records: [createCatchInput()],
    ...options,
  });
  await screen.findByText('Map needs connection');
  return app;
}

describe('My Catches', () => {
  test('offline, the map shows the catches that have a pin', async () => {
    await renderOfflineMap({
      records: [
        createCatchInput(),
        createRainbowInput({ lat: null, lon: null }),
      ],
    });

    expect(listMarkerLabels()).toEqual([CATCH_MARKER]);
  });

  test('a catch is drawn over a hatch', async () => {
    await renderOfflineMap({
      records: [createCatchInput(), ...createHatchInputs()],
    });

    expect(screen.getByLabelText(CATCH_MARKER).props.zIndex).toBeGreaterThan(
      screen.getByLabelText('Your hatch').props.zIndex
    );
  });

  test('the toggle hides catches and hatches', async () => {
    await renderOfflineMap({
      records: [createCatchInput(), ...createHatchInputs()],
    });

    await toggleLayer('My Catches');

    expect(listMarkerLabels()).toEqual([]);
  });

  test("a catch's sheet shows its size and fly", async () => {
    await renderOfflineMap();

    const sheet = await openSheet(CATCH_MARKER);

    expect(sheet.getByText('18 in')).toBeOnTheScreen();
    expect(sheet.getByText('2 lb 4 oz')).toBeOnTheScreen();
    expect(sheet.getByLabelText(/^Sparkle Dun #18/)).toBeOnTheScreen();
  });

  test("a catch's sheet names a fly that has been deleted", async () => {
    await renderOfflineMap({
      records: [
        createCatchInput({ flyId: 'deleted-fly', flyName: 'Olive Cripple' }),
      ],
    });

    const sheet = await openSheet(CATCH_MARKER);

    expect(sheet.getByText('Olive Cripple #18')).toBeOnTheScreen();
  });

  test("a catch's sheet keeps the name of a fly that has been renamed", async () => {
    await renderOfflineMap({
      records: [
        createFlyInput({ name: 'CDC Olive' }),
        createCatchInput({ flyId: 'custom-fly', flyName: 'Olive Cripple' }),
      ],
    });

    const sheet = await openSheet(CATCH_MARKER);

    expect(sheet.getByLabelText(/^Olive Cripple #18/)).toBeOnTheScreen();
  });

  test('a tap on the map closes the sheet', async () => {
    await renderOfflineMap();
    await openSheet(CATCH_MARKER);

    await tapMap({ lat: 45, lon: -111 });

    expect(screen.queryByTestId('map-sheet')).toBeNull();
  });

  test('a back button press closes the sheet on Android', async () => {
    await renderOfflineMap();
    await openSheet(CATCH_MARKER);

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByTestId('map-sheet') === null).toBe(
      Platform.OS === 'android'
    );
  });

  test('a cluster zooms in to its catches', async () => {
    await renderOfflineMap({
      records: [createCatchInput(), createRainbowInput({ lat: 45.35 })],
    });

    await pressButton('2 catches');

    expect(listMarkerLabels()).toEqual([
      CATCH_MARKER,
      'Your catch: Rainbow trout',
    ]);
  });

  test('a cluster at one spot opens each of its catches', async () => {
    await renderOfflineMap({
      records: [createCatchInput(), createRainbowInput()],
    });

    await pressButton('2 catches');
    const sheet = await openSheet(/^Rainbow trout/);

    expect(
      sheet.getByRole('heading', { name: 'Rainbow trout' })
    ).toBeOnTheScreen();
  });
});

describe('location', () => {
  test('the map opens at the angler', async () => {
    await renderOfflineMap({
      location: { lat: 41.95, lon: -75.29, accuracyM: 8 },
    });

    await waitFor(() => expect(getMapTarget().lon).toBeCloseTo(-75.29));
  });

  test("without permission, the map opens at the journal's pin", async () => {
    await renderOfflineMap({
      location: 'denied',
      records: [createCatchInput({ lat: 36.8, lon: -107.6 })],
    });

    expect(getMapTarget().lon).toBeCloseTo(-107.6);
  });

  test('a late fix leaves a map that the angler has moved', async () => {
    const location = createManualLocation();
    await renderOfflineMap({ services: { location } });
    await waitFor(() => expect(location.getWatchCount()).toBe(1));
    await dragMap(CONTIGUOUS_US_BOUNDS);
    const expectedTarget = getMapTarget();

    await act(async () => location.emitFix({ lat: 41.95, lon: -75.29 }));

    expect(getMapTarget()).toEqual(expectedTarget);
  });

  test('My location offers Settings when permission is denied', async () => {
    await renderOfflineMap({ location: 'denied' });

    await pressButton('My location');

    expect(
      await screen.findByRole('button', { name: 'Open Settings' })
    ).toBeOnTheScreen();
  });
});

describe('list', () => {
  test('the nearest item is first', async () => {
    await renderOfflineMap({
      records: [createCatchInput(), createRainbowInput({ lat: 45.25 })],
    });

    await pressButton('Show list');

    const [firstRow, secondRow] = await screen.findAllByLabelText(/ away$/);
    expect(firstRow).toHaveAccessibleName(/^Rainbow trout.* 1.6 mi away$/);
    expect(secondRow).toHaveAccessibleName(/^Brown trout.* 7.9 mi away$/);
  });

  test('a build without a Maps key has only the list', async () => {
    await renderOfflineMap({ hasMapsKey: false });

    expect(
      await screen.findByLabelText(/^Brown trout.* away$/)
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Show map')).toBeNull();
  });

  test('without a Maps key or location, a chosen area lists its stations', async () => {
    await renderApp('/map', {
      login: 'free',
      hasMapsKey: false,
      location: 'denied',
    });

    await pressButton('Choose area');
    await enterText('Coordinates', '45.23, -111.75');
    await pressButton('Use this pin');

    expect(await screen.findByLabelText(CAMERON_GAUGE)).toBeOnTheScreen();
  });
});

describe('Flow Stations', () => {
  test("a station's sheet has a flow chart with a trend", async () => {
    await renderApp('/map', { login: 'free' });

    const sheet = await openSheet(CAMERON_GAUGE);

    expect(
      await sheet.findByLabelText(
        /^Flow chart: low [\d,]+ cfs, high [\d,]+ cfs$/
      )
    ).toBeOnTheScreen();
    expect(sheet.getByText(/^(Rising|Steady|Falling)$/)).toBeOnTheScreen();
  });

  test.each([
    [/below Ennis Lake/, 'Warm water: 69.8 °F'],
    [/^Gallatin River near Gallatin Gateway/, 'Ice at the gauge'],
    [/^Ruby River/, 'Equipment failure'],
  ])('the sheet of %s says "%s"', async (stationName, expectedText) => {
    await renderApp('/map', { login: 'free' });

    const sheet = await openSheet(stationName);

    expect(sheet.getByText(expectedText)).toBeOnTheScreen();
  });

  test('too large an area asks to zoom in, in place of the stations', async () => {
    await renderApp('/map', { login: 'free' });
    await screen.findByLabelText(CAMERON_GAUGE);

    await dragMap(CONTIGUOUS_US_BOUNDS);

    expect(screen.getByText('Zoom in to see flow stations')).toBeOnTheScreen();
    expect(listMarkerLabels()).toEqual([]);
  });

  test('on HTTP 429 the last readings stay, with a notice', async () => {
    const area = await reserveTestArea();
    const { restartApp } = await renderApp('/map', {
      login: 'free',
      location: { ...area, accuracyM: 8 },
    });
    await screen.findAllByLabelText(/ cfs$/);
    await setFeedFailure(area, 'usgs', 429);

    await restartApp('/map');

    expect(await screen.findByText("Flows aren't updating")).toBeOnTheScreen();
    expect(listMarkerLabels()).toContainEqual(expect.stringMatching(/ cfs$/));
  });

  test('an angler who is signed out is asked to sign in', async () => {
    await renderApp('/map');

    expect(
      await screen.findByRole('button', { name: 'Sign in' })
    ).toBeOnTheScreen();
  });
});
