import { screen, waitFor } from '@testing-library/react-native';

import { createFakeLocation } from '@/dev/fakes/createFakeLocation';
import { systemClock } from '@/lib/services/clock';
import { createUsageValues } from '@/tests/helpers/factories/usage';
import { findSlot } from '@/tests/helpers/flyBoxActions';
import {
  CATSKILLS_FIX,
  createAfternoonScenario,
  createRecentCatchScenario,
  NEW_ZEALAND_FIX,
} from '@/tests/helpers/hatchScenarios';
import { chooseRise, DUN_MATCH_PATH } from '@/tests/helpers/identifyActions';
import { createManualLocation } from '@/tests/helpers/manualLocation';
import {
  findButton,
  pressButton,
  pressControl,
  renderApp,
} from '@/tests/helpers/renderApp';

const APRIL = createAfternoonScenario(4);

async function findFirstHatch() {
  const [card] = await screen.findAllByHintText('Finds a fly for this hatch');
  return card;
}

/** Permission is undetermined, and a prompt would grant it. */
function createUnpromptedLocation() {
  return {
    ...createFakeLocation(systemClock),
    hasPermission: async () => false,
    requestPermission: jest.fn().mockResolvedValue(true),
  };
}

describe('Home', () => {
  test('shows the likeliest hatch first, with its count of stocked flies', async () => {
    await renderApp('/', { ...APRIL, login: 'subscriber' });

    expect(await findButton(/^Blue-winged Olive.* \d+ in box$/)).toBe(
      await findFirstHatch()
    );
  });

  test('reaches a highlighted slot in four taps', async () => {
    await renderApp('/', { ...APRIL, login: 'subscriber' });

    await pressButton(/^Blue-winged Olive/);
    await pressControl('radio', /^Sipping/);
    await pressButton('Show my flies');
    await pressButton('Find in box');

    expect(await findSlot(/^Row/, { checked: true })).toHaveAccessibleName(
      /^Row C, slot 4, Sparkle Dun #18/
    );
  });

  test('counts a matched hatch as an identification', async () => {
    const { restartApp } = await renderApp('/', {
      ...APRIL,
      storedValues: createUsageValues(2, APRIL.now),
    });
    await pressButton(/^Blue-winged Olive/);
    await chooseRise('Sipping');
    await restartApp();

    await pressButton(/^Blue-winged Olive/);

    expect(await findButton(/kit code/i)).toBeOnTheScreen();
  });
});

describe('the region', () => {
  test('comes from the position', async () => {
    await renderApp('/', { ...APRIL, location: CATSKILLS_FIX });

    expect(await screen.findByText('Northeast · April')).toBeOnTheScreen();
  });

  test('is remembered when the next launch has no fix', async () => {
    const { services, restartApp } = await renderApp('/', APRIL);
    await screen.findByText('Rockies · April');
    services.location = createFakeLocation(services.clock, 'disabled');

    await restartApp();

    expect(screen.getByText('Rockies · April')).toBeOnTheScreen();
  });

  test('raises no permission prompt by itself', async () => {
    const location = createUnpromptedLocation();

    await renderApp('/', { ...APRIL, services: { location } });
    await pressButton(/^Where are you fishing/);

    expect(location.requestPermission).not.toHaveBeenCalled();
  });

  test('comes from the position after the angler grants permission', async () => {
    const location = createUnpromptedLocation();
    await renderApp('/', { ...APRIL, services: { location } });

    await pressButton(/^Where are you fishing/);
    await pressButton('Use my location');

    expect(await screen.findByText('Rockies · April')).toBeOnTheScreen();
  });

  test('stays as picked after a restart', async () => {
    const { restartApp } = await renderApp('/', APRIL);
    await pressButton(/change region$/);
    await pressControl('radio', /^Upper Midwest/);

    await restartApp();

    expect(screen.getByText('Upper Midwest · April')).toBeOnTheScreen();
  });

  test('follows the position again after "Use my location"', async () => {
    await renderApp('/', {
      ...APRIL,
      storedValues: { region: { chosenRegion: 'midwest' } },
    });

    await pressButton(/^Upper Midwest · April/);
    await pressButton('Use my location');

    expect(await screen.findByText('Rockies · April')).toBeOnTheScreen();
  });

  test('stays as picked when a requested fix arrives late', async () => {
    const location = createManualLocation();
    const { restartApp } = await renderApp('/', {
      ...APRIL,
      services: { location },
    });
    await pressButton(/^Where are you fishing/);
    await pressButton('Use my location');
    await pressControl('radio', /^Upper Midwest/);

    location.emitFix();
    await waitFor(() => expect(location.getWatchCount()).toBe(0));
    location.hasPermission.mockResolvedValue(false);
    await restartApp();

    expect(screen.getByText('Upper Midwest · April')).toBeOnTheScreen();
  });

  test('is dropped, with a notice, outside the covered regions', async () => {
    await renderApp('/', {
      ...APRIL,
      location: NEW_ZEALAND_FIX,
      storedValues: { region: { locatedRegion: 'rockies' } },
    });

    expect(await screen.findByText('No hatch calendar here')).toBeOnTheScreen();
  });

  test.each([
    ['denied', 'Open Settings'],
    ['disabled', "GPS can't find you"],
  ])(
    'picker explains %s location with "%s"',
    async (location, expectedText) => {
      await renderApp('/', { ...APRIL, location });

      await pressButton(/^Where are you fishing/);
      await pressButton('Use my location');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    }
  );
});

describe('the water temperature', () => {
  test('of a recent catch changes the ranking', async () => {
    await renderApp('/', createRecentCatchScenario(9, 17));
    await screen.findByText(/at your recent catch$/);

    expect(await findFirstHatch()).toHaveAccessibleName(/^Grasshoppers/);
  });

  test('comes from a nearby gauge when online', async () => {
    await renderApp('/', { login: 'free' });

    expect(
      await screen.findByText(/^Water .* at Madison River near Cameron/)
    ).toBeOnTheScreen();
  });

  test.each(['/', DUN_MATCH_PATH])(
    'brings warm-water advice to %s',
    async (path) => {
      await renderApp(path, createRecentCatchScenario(8, 21));

      expect(await screen.findByText(/^Warm water/)).toBeOnTheScreen();
    }
  );
});

describe('Match Result', () => {
  test('names the probable hatch', async () => {
    await renderApp(DUN_MATCH_PATH, createAfternoonScenario(7));

    expect(
      await screen.findByText('Probably Pale Morning Dun')
    ).toBeOnTheScreen();
  });

  test('defaults the size and color from the probable hatch', async () => {
    await renderApp(DUN_MATCH_PATH, createAfternoonScenario(7));

    expect(await findButton('Size 16')).toBeOnTheScreen();
    expect(await findButton('Yellow')).toBeOnTheScreen();
  });
});
