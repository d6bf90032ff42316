import { screen } from '@testing-library/react-native';

import { createAfternoonScenario } from '@/tests/helpers/hatchScenarios';
import {
  chooseRise,
  getMatchedFlyLabels,
} from '@/tests/helpers/identifyActions';
import {
  pressButton,
  pressControl,
  renderApp,
} from '@/tests/helpers/renderApp';
import { readStoredRecords } from '@/tests/helpers/storedRecords';
import { NYMPH_ILLUSTRATION_PATH } from '@/tests/helpers/testPhotos';

const DUN_PATH = '/identify/result?insectId=mayfly&stage=dun&riseType=sipping';

async function openMatchResult(path = DUN_PATH) {
  await renderApp(path, {
    login: 'subscriber',
    isOnline: false,
    location: 'denied',
  });
  await screen.findByText('Tie this on');
}

test('the first fly has its slot', async () => {
  await openMatchResult(`${DUN_PATH}&hookSize=18&color=olive`);

  expect(getMatchedFlyLabels()[0]).toBe(
    'Sparkle Dun #18, Box 2, row C, slot 4'
  );
});

test('the rig has the tippet for the first fly', async () => {
  await openMatchResult(`${DUN_PATH}&hookSize=18`);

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
