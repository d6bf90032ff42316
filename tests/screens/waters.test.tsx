import { screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { NO_LOCATION } from '@/lib/domain/records/fields';
import { createHatchInputs } from '@/tests/helpers/factories/hatch';
import { createWaterInput } from '@/tests/helpers/factories/waterBody';
import { submitCoordinates } from '@/tests/helpers/hatchActions';
import {
  enterText,
  findButton,
  pressButton,
  pressControl,
  renderApp,
} from '@/tests/helpers/renderApp';
import { readStoredRecords } from '@/tests/helpers/storedRecords';
import { createCatchInputs } from '@/tests/helpers/sync/sampleRecords';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

function openOffline(path, records = [], options = {}) {
  return renderApp(path, { isOnline: false, records, ...options });
}

describe('Waters', () => {
  test('counts the hatches and catches of each water', async () => {
    await openOffline('/waters', [
      createWaterInput(),
      ...createHatchInputs(),
      ...createCatchInputs(2),
    ]);

    expect(
      await findButton('Madison River, 1 hatch · 2 catches')
    ).toBeOnTheScreen();
  });

  test('searches a long list', async () => {
    const waters = Array.from({ length: 40 }, (_, index) =>
      createWaterInput({ id: `water-${index}`, name: `Creek ${index}` })
    );
    await openOffline('/waters', waters);

    await enterText('Search your waters', 'creek 39');

    expect(
      await screen.findAllByRole('button', { name: /^Creek/ })
    ).toHaveLength(1);
  });

  test('saves a new water at the current position', async () => {
    const { services } = await openOffline('/waters');
    await pressButton('New water');
    await enterText('Name', ' Ruby River ');
    await pressButton('Location: Set a pin');
    await pressButton('Use where I am now');
    await findButton(/^Location: 45/);

    await pressButton('Save water');

    await findButton(/^Ruby River/);
    expect(await readStoredRecords(services, 'waterBodies')).toMatchObject([
      { name: 'Ruby River', lat: 45.2331, lon: -111.7516 },
    ]);
  });

  test('saves the chosen flow gauge', async () => {
    const { services } = await renderApp('/waters/water-1', {
      login: 'free',
      records: [createWaterInput()],
    });
    await pressButton(/^Flow gauge/);
    await pressControl('radio', /^Jack Creek/);

    await pressButton('Save water');

    await screen.findByText('Water saved');
    expect(await readStoredRecords(services, 'waterBodies')).toMatchObject([
      {
        id: 'water-1',
        flowStationId: 'USGS-06040300',
        flowStationName: 'Jack Creek near Ennis, MT',
      },
    ]);
  });

  test.each([
    ['  ', 'Enter a name.'],
    ['madison  river', 'You already have a water with that name.'],
  ])('rejects the name %j', async (name, expectedMessage) => {
    await openOffline('/waters/new', [createWaterInput()]);

    await enterText('Name', name);
    await pressButton('Save water');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('keeps the hatches of a deleted water', async () => {
    const { restartApp } = await openOffline('/waters', [
      createWaterInput(),
      ...createHatchInputs(),
    ]);
    await pressButton(/^Madison River/);

    await pressButton('Delete water');
    await pressButton('Delete');
    await screen.findByText('No saved waters yet');
    await restartApp('/hatches/hatch-1');

    expect(
      await screen.findByText('45.3467° N, 111.7297° W')
    ).toBeOnTheScreen();
    expect(screen.queryByText('Madison River')).toBeNull();
  });
});

describe('the water picker', () => {
  test("creates and selects a water at the record's pin", async () => {
    const { services } = await openOffline(
      '/hatches/hatch-1/edit',
      createHatchInputs()
    );
    await pressButton('Water: Choose a water');
    await pressButton('New water');

    await enterText('Name', "O'Dell Creek");
    await pressButton('Save water');

    expect(await findButton("Water: O'Dell Creek")).toBeOnTheScreen();
    expect(await readStoredRecords(services, 'waterBodies')).toMatchObject([
      { lat: 45.3467, lon: -111.7297 },
    ]);
  });

  test('clears the water', async () => {
    await openOffline('/hatches/hatch-1/edit', [
      createWaterInput(),
      ...createHatchInputs(),
    ]);

    await pressButton('Water: Madison River');
    await pressButton('No water');

    expect(await findButton('Water: Choose a water')).toBeOnTheScreen();
  });
});

describe('the pin picker', () => {
  async function openPinPicker(hatch = NO_LOCATION) {
    await openOffline(
      '/hatches/hatch-1/edit',
      [createWaterInput(), ...createHatchInputs({ hatch })],
      { location: 'denied' }
    );
    await pressButton(/^Location:/);
  }

  test('takes the pin and the water from a saved water', async () => {
    await openPinPicker();

    await pressButton(/^Madison River/);

    expect(
      await findButton('Location: 45.2421° N, 111.7516° W')
    ).toBeOnTheScreen();
    expect(await findButton('Water: Madison River')).toBeOnTheScreen();
  });

  test('shows how it reads the typed text', async () => {
    await openPinPicker();

    await enterText('Coordinates', '45 30, 111 15');

    expect(
      screen.getByText("That's 45.5000° N, 111.2500° E.")
    ).toBeOnTheScreen();
  });

  test('names the error in swapped coordinates', async () => {
    await openPinPicker();

    await submitCoordinates('-111.75, 45.23');

    expect(screen.getByRole('alert')).toHaveTextContent(/Latitude comes first/);
  });

  test('keeps the accuracy of an unchanged pin', async () => {
    await openPinPicker({ accuracyM: 8 });

    await pressButton('Use this pin');

    expect(screen.getByText('Within 26 ft')).toBeOnTheScreen();
  });

  test('removes a pin', async () => {
    await openPinPicker({ accuracyM: 8 });

    await pressButton('Remove pin');

    expect(await findButton('Location: Set a pin')).toBeOnTheScreen();
  });

  test('opens Settings when permission is denied', async () => {
    await openPinPicker();

    await pressButton('Use where I am now');
    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalled();
  });
});
