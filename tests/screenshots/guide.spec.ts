import { test } from '@/tests/helpers/browserTest';
import { captureScreen } from '@/tests/helpers/captureScreen';
import {
  createAfternoonScenario,
  createRecentCatchScenario,
  NEW_ZEALAND_FIX,
  SCENARIO_TIME_ZONE,
} from '@/tests/helpers/hatchScenarios';
import { openApp } from '@/tests/helpers/openApp';
import { clickButton } from '@/tests/helpers/pageActions';

const APRIL = createAfternoonScenario(4);

test.use({ timezoneId: SCENARIO_TIME_ZONE });

test('likely hatches and the region picker', async ({ page }) => {
  await openApp(page, '/', {
    ...createRecentCatchScenario(4, 8),
    login: 'subscriber',
  });
  await captureScreen(page, 'likely-hatches');
  await clickButton(page, /change region$/);
  await captureScreen(page, 'region-picker');
});

test('likely hatches in warm water', async ({ page }) => {
  await openApp(page, '/', {
    ...createRecentCatchScenario(9, 21),
    location: 'disabled',
    storedValues: { region: { chosenRegion: 'southeast' } },
  });
  await captureScreen(page, 'likely-hatches-warm-water');
  await clickButton(page, /change region$/);
  await clickButton(page, 'Use my location');
  await captureScreen(page, 'region-picker-unavailable');
});

test('likely hatches without location permission', async ({ page }) => {
  await openApp(page, '/', { ...APRIL, location: 'denied' });
  await captureScreen(page, 'likely-hatches-no-region');
  await clickButton(page, /^Where are you fishing/);
  await clickButton(page, 'Use my location');
  await captureScreen(page, 'region-picker-denied');
});

test('outside the covered regions', async ({ page }) => {
  await openApp(page, '/', { ...APRIL, location: NEW_ZEALAND_FIX });
  await captureScreen(page, 'likely-hatches-outside');
  await clickButton(page, 'Hatch chart');
  await captureScreen(page, 'hatch-chart-outside');
});

test('hatch chart', async ({ page }) => {
  await openApp(page, '/hatch-chart', { ...APRIL, login: 'subscriber' });
  await captureScreen(page, 'hatch-chart');
  await clickButton(page, /^All year/);
  await captureScreen(page, 'hatch-chart-month-picker');
  await page.getByRole('radio', { name: 'March' }).click();
  await captureScreen(page, 'hatch-chart-month');
  await clickButton(page, /^Blue-winged Olive/);
  await captureScreen(page, 'hatch-chart-details');
});

test('insect key', async ({ page }) => {
  await openApp(page, '/identify/key', APRIL);
  await captureScreen(page, 'key-first-question');
  for (const answer of [/^No wings/, /^Six/, /^No case/, /^Two tails/]) {
    await clickButton(page, answer);
  }
  await captureScreen(page, 'key-last-question');
  await clickButton(page, /^No, the sides are bare/);
  await captureScreen(page, 'key-result');
});

test('Bug Guide', async ({ page }) => {
  await openApp(page, '/insects/unknown', { ...APRIL, login: 'subscriber' });
  await captureScreen(page, 'insect-not-found');
  await clickButton(page, 'See all insects');
  await captureScreen(page, 'bug-guide');
  await clickButton(page, /^Mayfly/);
  await page.getByRole('tab', { name: 'Dun' }).click();
  await captureScreen(page, 'insect');
  await clickButton(page, 'Back');
  await clickButton(page, /^Scud/);
  await captureScreen(page, 'insect-single-stage');
});
