import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import {
  expectStoredCatch,
  submitCatchForm,
} from '@/tests/helpers/catchActions';
import { createWaterInput } from '@/tests/helpers/factories/waterBody';
import {
  reserveTestArea,
  setFeedFailure,
} from '@/tests/helpers/feeds/mockFeeds';
import { enterText, pressButton, renderApp } from '@/tests/helpers/renderApp';
import { answerSignInPage } from '@/tests/helpers/signInPage';

function openOnlineForm(options = {}) {
  return renderApp('/catches/new', { login: 'free', ...options });
}

test("the readings come from the water's chosen station", async () => {
  await openOnlineForm({
    records: [createWaterInput({ flowStationId: 'USGS-06041000' })],
  });

  expect(
    await screen.findAllByText(/^Madison River below Ennis Lake.* mi away$/)
  ).toHaveLength(2);
  expect(screen.getByLabelText('Water temp')).toHaveDisplayValue('69.8');
});

test('an iced gauge leaves the flow empty and says why', async () => {
  await openOnlineForm({
    records: [createWaterInput({ flowStationId: 'USGS-06043500' })],
  });

  await screen.findAllByText('Ice at the gauge');

  expect(screen.getByLabelText('Flow')).toHaveDisplayValue('');
});

test('Retry fills the fields whose feed failed', async () => {
  const area = await reserveTestArea();
  await setFeedFailure(area, 'usgs', 503);
  await openOnlineForm({ location: { ...area, accuracyM: 5 } });
  await screen.findByLabelText('Pressure: Auto');
  expect(screen.getByLabelText('Flow: Unavailable')).toBeOnTheScreen();

  await setFeedFailure(area, 'usgs', null);
  await pressButton('Try again');

  expect(await screen.findByLabelText('Flow: Auto')).toBeOnTheScreen();
});

test('a value typed before the readings arrive stays', async () => {
  const { setOnline } = await openOnlineForm({ isOnline: false });
  await enterText('Flow', '1,250');

  await setOnline(true);

  await screen.findByLabelText('Water temp: Auto');
  expect(screen.getByLabelText('Flow')).toHaveDisplayValue('1,250');
});

test('returning to the automatic value discards invalid text', async () => {
  const { services } = await openOnlineForm();
  await enterText('Pressure', '12abc');

  await pressButton('Use the automatic pressure');
  await submitCatchForm();

  await expectStoredCatch(services, {
    pressureHpa: expect.any(Number),
    fieldSources: { pressureHpa: 'auto' },
  });
});

test('Save does not wait for a request that never resolves', async () => {
  const { services, setOnline } = await openOnlineForm({ isOnline: false });
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockReturnValue(new Promise(() => undefined));
  try {
    await setOnline(true);
    await screen.findByLabelText('Pressure: Checking…');

    await submitCatchForm();

    await expectStoredCatch(services, { pressureHpa: null });
  } finally {
    fetchSpy.mockRestore();
  }
});

test('a catch saved before sign-in fills in after it', async () => {
  const { services, restartApp } = await renderApp('/catches/new');
  await screen.findByText('Not signed in');
  await submitCatchForm();
  await restartApp('/journal?section=catches');
  await pressButton(/^Rainbow trout/);
  answerSignInPage(services, { email: `${randomUUID()}@example.com` });

  await pressButton('Sign in');
  await pressButton('Continue with Google');

  await expectStoredCatch(services, {
    pressureHpa: expect.any(Number),
    flowCfs: expect.any(Number),
  });
});
