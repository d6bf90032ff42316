import { screen } from '@testing-library/react-native';

import { createCatchInput } from '@/tests/helpers/factories/catch';
import { createAfternoonScenario } from '@/tests/helpers/hatchScenarios';
import {
  chooseRise,
  DUN_MATCH_PATH,
  getMatchedFlyLabels,
  OLIVE_DUN_MATCH_PATH,
} from '@/tests/helpers/identifyActions';
import {
  pressButton,
  pressControl,
  renderApp,
} from '@/tests/helpers/renderApp';
import { readStoredRecords } from '@/tests/helpers/storedRecords';
import { NYMPH_ILLUSTRATION_PATH } from '@/tests/helpers/testPhotos';

async function openMatchResult(path = DUN_MATCH_PATH, scenario = {}) {
  await renderApp(path, {
    login: 'subscriber',
    isOnline: false,
    location: 'denied',
    ...scenario,
  });
  await screen.findByText('Tie this on');
}

test('the first fly has its slot', async () => {
  await openMatchResult(OLIVE_DUN_MATCH_PATH);

  expect(getMatchedFlyLabels()[0]).toBe(
    'Sparkle Dun #18, Box 2, row C, slot 4'
  );
});

test('the rig has the tippet for the first fly', async () => {
  await openMatchResult(`${DUN_MATCH_PATH}&hookSize=18`);

  expect(screen.getByText('6X')).toBeOnTheScreen();
});

test('the rise chip changes the presentation in place', async () => {
  await openMatchResult();

  await pressButton('Sipping');
  await pressControl('radio', 'No visible rises');

  expect(getMatchedFlyLabels()[0]).toContain('Box 1');
});

test('the size chip changes the flies in place', async () => {
  await openMatchResult();

  await pressButton('Any size');
  await pressControl('radio', '#10');

  expect(getMatchedFlyLabels()[0]).toContain('#10');
});

test('the color chip changes the flies in place', async () => {
  await openMatchResult();

  await pressButton('Any color');
  await pressControl('radio', 'Gray');

  expect(getMatchedFlyLabels()[0]).toMatch(/^Parachute Adams/);
});

test('the rig links to its tutorial', async () => {
  await openMatchResult();

  await pressButton(/Watch the rig/);

  expect(
    await screen.findByRole('button', { name: 'Next step' })
  ).toBeOnTheScreen();
});

test('a fly shows the number of catches on it', async () => {
  await openMatchResult(OLIVE_DUN_MATCH_PATH, {
    records: [createCatchInput(), createCatchInput({ id: 'catch-2' })],
  });

  expect(
    getMatchedFlyLabels().filter((label) => label.includes('caught'))
  ).toEqual(['Sparkle Dun #18, Box 2, row C, slot 4, 2 fish caught']);
});

test('"Log a catch" fills in the first fly', async () => {
  await openMatchResult(OLIVE_DUN_MATCH_PATH);

  await pressButton('Log a catch');

  expect(
    await screen.findByLabelText('Fly: Sparkle Dun #18')
  ).toBeOnTheScreen();
});

describe('a dry fly that ranks first when a swung soft hackle is recommended', () => {
  const path =
    '/identify/result?insectId=mayfly&stage=emerger&riseType=leaping&hookSize=24';

  test('has the dry rig', async () => {
    await openMatchResult(path);

    expect(screen.getByText('On top')).toBeOnTheScreen();
  });

  test('is logged with the dry presentation', async () => {
    await openMatchResult(path, { location: undefined });

    await pressButton('Log a catch');

    expect(await screen.findByRole('radio', { name: /^Dry/ })).toBeChecked();
  });
});

describe('"Still no takes?"', () => {
  test('lists the steps in order', async () => {
    await openMatchResult(OLIVE_DUN_MATCH_PATH);

    const titles = screen
      .getAllByText(/^\d\. /)
      .map(({ props }) => props.children);

    expect(titles.slice(0, 3)).toEqual([
      '1. Fix the drift first',
      '2. Go smaller',
      '3. Drop into the film',
    ]);
  });

  test('links a step to its tutorial', async () => {
    await openMatchResult(OLIVE_DUN_MATCH_PATH);

    await pressButton(/Fix the drift first/);

    expect(
      await screen.findByRole('button', { name: 'Next step' })
    ).toBeOnTheScreen();
  });

  test('links a step to its fly', async () => {
    await openMatchResult(OLIVE_DUN_MATCH_PATH);

    await pressButton(/Go smaller/);

    expect(await screen.findByText('Dry · Olive · #20')).toBeOnTheScreen();
  });
});

test('a link with an impossible stage opens Manual Selection', async () => {
  await renderApp('/identify/result?insectId=scud&stage=dun&riseType=none', {
    isOnline: false,
  });

  expect(await screen.findByText('What did you find?')).toBeOnTheScreen();
});

test('another stage from Manual Selection is saved as its own hatch', async () => {
  const { services } = await renderApp('/identify/manual', {
    login: 'subscriber',
    isOnline: false,
  });

  for (const specimenName of ['Mayfly nymph', 'Mayfly dun']) {
    await pressButton(specimenName);
    await chooseRise('Sipping');
    await pressButton('Save to Hatch Log');
    await screen.findByText('View in Hatch Log');
    await pressButton('Back');
    await pressButton('Back');
  }

  expect(await readStoredRecords(services, 'hatches')).toHaveLength(2);
});

describe('on July 18', () => {
  async function matchGalleryPhoto(DateTimeOriginal) {
    const { services } = await renderApp('/identify', {
      ...createAfternoonScenario(7),
      storedValues: { region: { chosenRegion: 'rockies' } },
    });
    services.gallery.pickPhoto.mockResolvedValue({
      uri: NYMPH_ILLUSTRATION_PATH,
      exif: { DateTimeOriginal },
    });
    await pressButton('Gallery');
    await pressButton('Identify this');
    await pressButton('Read the rise');
    await chooseRise('Sipping');
  }

  test('a photo from that morning gets the probable hatch', async () => {
    await matchGalleryPhoto('2026:07:18 09:00:00');

    expect(await screen.findByText(/^Probably /)).toBeOnTheScreen();
  });

  test('a photo from March gets no probable hatch', async () => {
    await matchGalleryPhoto('2026:03:18 09:00:00');

    expect(screen.queryByText(/^Probably /)).toBeNull();
  });
});
