import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { fetchConditions } from '@/lib/api/conditions';
import {
  expectStoredCatch,
  submitCatchForm,
} from '@/tests/helpers/catchActions';
import { enterText, renderApp } from '@/tests/helpers/renderApp';
import { readStoredRecords } from '@/tests/helpers/storedRecords';

test('online, pressure, weather and moon phase are filled and tagged auto', async () => {
  const { services } = await renderApp('/catches/new', { login: 'free' });
  for (const label of ['Pressure: Auto', 'Weather: Auto', 'Moon phase: Auto']) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }

  await submitCatchForm();

  await expectStoredCatch(services, {
    pressureHpa: expect.any(Number),
    weather: expect.any(String),
    moonPhase: expect.any(String),
    fieldSources: { pressureHpa: 'auto', weather: 'auto', moonPhase: 'auto' },
  });
});

test('editing the pressure retags it as manual', async () => {
  const { services } = await renderApp('/catches/new', { login: 'free' });
  await screen.findByLabelText('Pressure: Auto');

  await enterText('Pressure', '28.5');

  expect(screen.getByLabelText('Pressure: Manual')).toBeOnTheScreen();
  await submitCatchForm();
  await expectStoredCatch(services, {
    pressureHpa: 965.12,
    fieldSources: { pressureHpa: 'manual', weather: 'auto' },
  });
});

test('a catch saved offline gains the conditions of its own time on reconnect, and keeps its manual values', async () => {
  const { services, restartApp, setOnline } = await renderApp('/catches/new', {
    login: 'free',
    isOnline: false,
    now: Date.now() - 2 * millisecondsInDay,
  });
  await enterText('Water temp', '59');
  await submitCatchForm();
  const [{ lat, lon, caughtAt }] = await readStoredRecords(services, 'catches');
  services.clock.setNow(Date.now());
  await restartApp();

  await setOnline(true);

  const fetchAtInstant = (instant) =>
    fetchConditions(services.firebase.functions, {
      lat,
      lon,
      instant,
      flowStationId: null,
    });
  const pastFeed = await fetchAtInstant(caughtAt);
  expect(await fetchAtInstant(Date.now())).not.toEqual(pastFeed);
  await expectStoredCatch(services, {
    weather: pastFeed.weather.value,
    airTempC: pastFeed.airTempC.value,
    pressureHpa: pastFeed.pressureHpa.value,
    pressureTrend: pastFeed.pressureTrend.value,
    flowCfs: pastFeed.flowCfs.value,
    waterTempC: 15,
    fieldSources: { pressureHpa: 'auto', waterTempC: 'manual' },
    syncState: 'synced',
  });
});
