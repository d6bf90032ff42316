import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import { formatSpecimen } from '@/lib/domain/catalog/insectLookup';
import { ALL_SPECIMENS } from '@/lib/domain/specimen';
import { chooseRise } from '@/tests/helpers/identifyActions';
import { findKeyPath } from '@/tests/helpers/keyPaths';
import {
  pressButton,
  pressControl,
  renderApp,
} from '@/tests/helpers/renderApp';

function openOffline(path, scenario = {}) {
  return renderApp(path, { isOnline: false, location: 'denied', ...scenario });
}

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

async function answerAsAdultCaddis() {
  await pressButton(/^Full wings/);
  await pressButton(/^Like a tent/);
}

describe('the key', () => {
  test.each(ALL_SPECIMENS)('leads to $insectId $stage', async (specimen) => {
    await openOffline('/identify/key');

    for (const { label, detail } of findKeyPath(specimen)) {
      await pressButton(`${label}. ${detail}`);
    }

    expect(
      await findHeading(formatSpecimen(bundledCatalog, specimen))
    ).toBeOnTheScreen();
  });

  test('returns to the previous question on Back', async () => {
    await openOffline('/identify/key');
    await answerAsAdultCaddis();

    await pressButton('Back');

    expect(await findHeading('How does it hold its wings?')).toBeOnTheScreen();
  });

  test("returns to the previous question on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openOffline('/identify/key');
    await answerAsAdultCaddis();
    const [, handleBackPress] = addListener.mock.lastCall;
    addListener.mockRestore();

    await act(async () => handleBackPress());

    expect(await findHeading('How does it hold its wings?')).toBeOnTheScreen();
  });

  test('matches the confirmed specimen', async () => {
    await openOffline('/identify/manual');
    await pressButton(/^Help me identify it/);
    await answerAsAdultCaddis();

    await pressButton('Yes, read the rise');
    await chooseRise('Splashy');

    expect(
      screen.getByRole('button', { name: /^Caddisfly, Adult/ })
    ).toBeOnTheScreen();
  });

  test('switches the result to a look-alike', async () => {
    await openOffline('/identify/key');
    await answerAsAdultCaddis();

    await pressButton(/^Stonefly adult/);

    expect(await findHeading('Stonefly adult')).toBeOnTheScreen();
  });

  test('starts over from the first question', async () => {
    await openOffline('/insects');
    await pressButton(/^Help me identify it/);
    await answerAsAdultCaddis();

    await pressButton('Start over');

    expect(await findHeading('Does it have wings?')).toBeOnTheScreen();
  });

  test('starts over from a linked result', async () => {
    await openOffline('/identify/key?insectId=scud&stage=any');

    await pressButton('Start over');

    expect(await findHeading('Does it have wings?')).toBeOnTheScreen();
  });

  test('shows the first question for an unknown questionId', async () => {
    await openOffline('/identify/key?questionId=unknown');

    expect(await findHeading('Does it have wings?')).toBeOnTheScreen();
  });
});

describe('an insect page', () => {
  test('opens from the Bug Guide at the first stage', async () => {
    await openOffline('/insects');

    await pressButton(/^Stonefly/);

    expect(await findHeading('Stonefly nymph')).toBeOnTheScreen();
  });

  test('numbers the features of the selected stage', async () => {
    await openOffline('/insects/mayfly');

    await pressControl('tab', 'Dun');

    expect(
      screen.getByLabelText('Feature 1: Cloudy wings, upright like a sail')
    ).toBeOnTheScreen();
  });

  test('lists every stage of the life cycle', async () => {
    await openOffline('/insects/caddis?stage=adult');

    expect(
      screen.getAllByText(/^(1\. Larva|2\. Emerger|3\. Adult)$/)
    ).toHaveLength(3);
  });

  test('opens a look-alike', async () => {
    await openOffline('/insects/scud');

    await pressButton(/^Sowbug/);

    expect(await findHeading('Sowbug')).toBeOnTheScreen();
  });

  test("shows a subscriber each matching fly's slot", async () => {
    await openOffline('/insects/caddis?stage=adult', { login: 'subscriber' });

    expect(
      await screen.findByRole('button', {
        name: /^Elk Hair Caddis #\d+, Box 2/,
      })
    ).toBeOnTheScreen();
  });

  test('hides the slots after the subscription expires', async () => {
    await openOffline('/insects/caddis?stage=adult', { login: 'expired' });
    await screen.findByRole('button', { name: /^Elk Hair Caddis/ });

    expect(screen.queryByText(/^Box 2/)).toBeNull();
  });

  test('shows all eight dun patterns on request', async () => {
    await openOffline('/insects/mayfly?stage=dun');

    await pressButton('Show more flies');

    expect(screen.getAllByRole('button', { name: / #\d+, / })).toHaveLength(8);
  });

  test('matches the selected stage', async () => {
    await openOffline('/insects/mayfly');
    await pressControl('tab', 'Spinner');

    await pressButton('Find a fly for it');
    await chooseRise('Sipping');

    expect(
      screen.getByRole('button', { name: /^Mayfly, Spinner/ })
    ).toBeOnTheScreen();
  });

  test('shows the first stage for a stage of another insect', async () => {
    await openOffline('/insects/caddis?stage=dun');

    expect(await findHeading('Caddisfly larva')).toBeOnTheScreen();
  });

  test('offers the Bug Guide for an unknown insect', async () => {
    await openOffline('/insects/unknown');

    await pressButton('See all insects');

    expect(await findHeading('Insects that hatch')).toBeOnTheScreen();
  });
});
