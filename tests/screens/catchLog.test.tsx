import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { pickWallClockTime } from '@/tests/helpers/catchActions';
import {
  createCatchInput,
  createCatchLogInputs,
} from '@/tests/helpers/factories/catch';
import { createWaterInput } from '@/tests/helpers/factories/waterBody';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '@/tests/helpers/renderApp';
import { SAMPLE_TIME } from '@/tests/helpers/sync/sampleRecords';

const RECORDS = [
  createWaterInput(),
  createCatchInput(),
  createCatchInput({
    id: 'catch-2',
    species: 'Bluegill',
    waterBodyId: null,
    waterTempC: null,
    caughtAt: SAMPLE_TIME - 300 * millisecondsInDay,
  }),
];

function openJournal(section, options = {}) {
  return renderApp(`/journal?section=${section}`, {
    login: 'subscriber',
    isOnline: false,
    now: SAMPLE_TIME,
    records: RECORDS,
    ...options,
  });
}

function listCardSpecies() {
  return screen
    .getAllByRole('button', { name: /not synced$/ })
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);
}

describe('the Catch Log', () => {
  test("lists a free user's catches, newest first", async () => {
    await openJournal('catches', { login: 'free' });

    await screen.findByText('Bluegill');

    expect(listCardSpecies()).toEqual(['Brown trout', 'Bluegill']);
  });

  test('leads a free user from search to the paywall', async () => {
    await openJournal('catches', { login: 'free' });

    await pressButton('Unlock search and filters');

    expect(
      await screen.findByRole('button', { name: 'I have a kit code' })
    ).toBeOnTheScreen();
  });

  test('searches by water', async () => {
    await openJournal('catches');

    await enterText('Search your catches', 'madison');

    expect(listCardSpecies()).toEqual(['Brown trout']);
  });

  test('filters by species', async () => {
    await openJournal('catches');

    await pressButton('All species');
    await pressControl('radio', 'Bluegill, 1 fish');

    expect(listCardSpecies()).toEqual(['Bluegill']);
  });

  test('filters by exact dates', async () => {
    await openJournal('catches');
    await pressButton('All time');
    await pressButton('Pick exact dates');

    await pickWallClockTime(/^Apr 1[89], 2026$/, Date.UTC(2025, 0, 1));
    await pressButton('Show these dates');

    expect(listCardSpecies()).toEqual(['Bluegill']);
  });

  test('clears a search that matches nothing', async () => {
    await openJournal('catches');
    await enterText('Search your catches', 'tarpon');

    await pressButton('Show all catches');

    expect(listCardSpecies()).toHaveLength(2);
  });

  test('mounts a bounded number of rows', async () => {
    await openJournal('catches', { records: createCatchLogInputs(500) });

    expect((await screen.findAllByText('Waiting to sync')).length).toBeLessThan(
      30
    );
  });

  test('omits a deleted catch', async () => {
    await openJournal('catches');
    await pressButton(/^Bluegill/);

    await pressButton('Delete catch');
    await pressButton('Delete');

    await screen.findByText('Catch deleted');
    expect(listCardSpecies()).toEqual(['Brown trout']);
  });
});

describe('the detail', () => {
  test('shows a reading with its station and distance', async () => {
    await renderApp('/catches/catch-1', { isOnline: false, records: RECORDS });

    expect(await screen.findByText('1,250 cfs')).toBeOnTheScreen();
    expect(
      screen.getAllByText('Madison River near Cameron, MT · 7.7 mi away')
    ).toHaveLength(2);
  });

  test('names a deleted custom fly', async () => {
    await renderApp('/catches/catch-1', {
      isOnline: false,
      records: [
        createCatchInput({ flyId: 'deleted-fly', flyName: 'Olive Cripple' }),
      ],
    });

    expect(await screen.findByText('Olive Cripple #18')).toBeOnTheScreen();
  });
});

describe('Analytics', () => {
  test('shows a free user the totals and no chart', async () => {
    await openJournal('analytics', { login: 'free' });

    await screen.findByRole('button', { name: 'Unlock Analytics' });

    expect(screen.getByLabelText('Fish landed: 2')).toBeOnTheScreen();
    expect(screen.queryByText('By fly')).toBeNull();
  });

  test('gives the bars of each chart a text equivalent', async () => {
    await openJournal('analytics');

    for (const label of [
      'Sparkle Dun: 2 fish',
      '46–50 °F: 1 fish',
      'Falling pressure: 2 fish',
      'New moon: 2 fish',
      '3 PM: 2 fish',
      '2025: 1 fish',
    ]) {
      expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('counts the catches that a chart omits', async () => {
    await openJournal('analytics');

    expect(
      await screen.findByText('1 catch has no water temperature.')
    ).toBeOnTheScreen();
  });

  test('lists the catches of a tapped bar', async () => {
    await openJournal('analytics');

    await pressButton('46–50 °F: 1 fish');

    expect(listCardSpecies()).toEqual(['Brown trout']);
  });

  test('closes that list while one of its catches is open', async () => {
    await openJournal('analytics');
    await pressButton('46–50 °F: 1 fish');

    await pressButton(/^Brown trout, /);

    await screen.findByText('Edit catch');
    expect(
      screen.queryByText('46–50 °F: 1 fish', { includeHiddenElements: true })
    ).toBeNull();
  });

  test.each([
    ['All waters', /^Madison River/],
    ['All time', 'Last 30 days'],
  ])('narrows "%s" to %s', async (chipName, optionName) => {
    await openJournal('analytics');

    await pressButton(chipName);
    await pressControl('radio', optionName);

    expect(
      await screen.findByLabelText('Sparkle Dun: 1 fish')
    ).toBeOnTheScreen();
  });

  test('reports no finding for two catches', async () => {
    await openJournal('analytics');

    expect(await screen.findByText('No clear pattern yet')).toBeOnTheScreen();
  });
});
