import { screen } from '@testing-library/react-native';

import * as flowStationsApi from '@/lib/api/flowStations';
import { createFlowStation } from '@/tests/helpers/factories/flowStation';
import { createWaterInput } from '@/tests/helpers/factories/waterBody';
import {
  pressButton,
  pressControl,
  renderApp,
} from '@/tests/helpers/renderApp';

const JACK_CREEK_CHOICE = {
  flowStationId: 'USGS-06040300',
  flowStationName: 'Jack Creek near Ennis, MT',
};

const loadFlowStations = jest.spyOn(flowStationsApi, 'loadFlowStations');

async function openPicker(waterChanges = {}, scenario = {}) {
  const app = await renderApp('/waters/water-1', {
    login: 'free',
    records: [createWaterInput(waterChanges)],
    ...scenario,
  });
  await pressButton(/^Flow gauge/);
  return app;
}

async function listOptionLabels() {
  const options = await screen.findAllByRole('radio');
  return options.map(({ props }) => props.accessibilityLabel);
}

test('lists the gauges by distance with what each measures', async () => {
  await openPicker();

  expect((await listOptionLabels()).slice(0, 3)).toEqual([
    'Madison River near Cameron, MT, 641 ft away, Flow, Water temp',
    'Jack Creek near Ennis, MT, 11 mi away, Flow',
    'Ruby River below reservoir near Alder, MT, 17 mi away, Equipment failure',
  ]);
});

test('shows the chosen gauge in the field', async () => {
  await openPicker();

  await pressControl('radio', /^Jack Creek/);

  expect(
    screen.getByRole('button', {
      name: 'Flow gauge: Jack Creek near Ennis, MT',
    })
  ).toBeVisible();
});

test('marks the saved gauge', async () => {
  await openPicker(JACK_CREEK_CHOICE);

  expect(
    await screen.findByRole('radio', { name: /^Jack Creek/ })
  ).toBeChecked();
});

test('returns to the nearest gauge while offline', async () => {
  await openPicker(JACK_CREEK_CHOICE, { isOnline: false });

  await pressButton('Use the nearest gauge');

  expect(
    screen.getByRole('button', { name: 'Flow gauge: Nearest gauge' })
  ).toBeVisible();
});

test('loads the gauges on reconnect', async () => {
  const { setOnline } = await openPicker({}, { isOnline: false });
  await screen.findByText('Gauges need a connection');

  await setOnline(true);

  expect(
    await screen.findByRole('radio', { name: /^Jack Creek/ })
  ).toBeVisible();
});

test('loads the gauges on retry after an error', async () => {
  loadFlowStations.mockRejectedValueOnce(new Error('Network request failed'));
  await openPicker();
  await screen.findByText("Couldn't load gauges");

  await pressButton('Try again');

  expect(
    await screen.findByRole('radio', { name: /^Jack Creek/ })
  ).toBeVisible();
});

test('warns that the list can be incomplete during an outage', async () => {
  loadFlowStations.mockResolvedValueOnce({
    stations: [createFlowStation()],
    isStale: true,
  });

  await openPicker();

  expect(await screen.findByText('Some gauges may be missing')).toBeVisible();
});

test('offers no station that measures only temperature', async () => {
  loadFlowStations.mockResolvedValueOnce({
    stations: [createFlowStation({ flowCfs: null })],
    isStale: false,
  });

  await openPicker();

  expect(await screen.findByText('No gauges nearby')).toBeVisible();
});

test('asks for a pin when the water has none', async () => {
  await openPicker({ lat: null, lon: null }, { isOnline: false });

  expect(screen.getByText('Set a pin first')).toBeVisible();
});

test('takes a signed-out angler to sign-in', async () => {
  await openPicker({}, { login: undefined });

  await pressButton('Sign in');

  expect(await screen.findByRole('button', { name: /Google/ })).toBeVisible();
});
