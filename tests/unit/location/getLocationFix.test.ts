import { createFakeLocation } from '@/dev/fakes/createFakeLocation';
import { getLocationFix } from '@/lib/location/getLocationFix';
import { systemClock as clock } from '@/lib/services/clock';
import { createManualLocation } from '@/tests/helpers/manualLocation';

const TIMEOUT_MS = 10_000;

jest.useFakeTimers();

async function startRequest(signal) {
  const location = createManualLocation();
  const result = getLocationFix({ location, clock }, signal);
  await jest.advanceTimersByTimeAsync(0);
  return { location, result };
}

test('a fix within 100 m ends the wait', async () => {
  const { location, result } = await startRequest();

  location.emitFix({ accuracyM: 900 });
  location.emitFix({ accuracyM: 100 });

  expect(await result).toMatchObject({
    status: 'accurate',
    fix: { accuracyM: 100 },
  });
});

test.each([101, null])(
  'a fix with accuracyM %s is coarse at the timeout',
  async (accuracyM) => {
    const { location, result } = await startRequest();

    location.emitFix({ accuracyM });
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

    expect(await result).toMatchObject({
      status: 'coarse',
      fix: { accuracyM },
    });
  }
);

test('a stale cached fix is ignored', async () => {
  const { location, result } = await startRequest();

  location.emitFix({ fixedAt: Date.now() - 60_000 });
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

  expect(await result).toEqual({ status: 'unavailable', fix: null });
});

test('the timeout stops the watch', async () => {
  const { location } = await startRequest();

  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

  expect(location.getWatchCount()).toBe(0);
});

test('an abort stops the watch before the timeout', async () => {
  const controller = new AbortController();
  const { location, result } = await startRequest(controller.signal);

  controller.abort();
  await result;

  expect(location.getWatchCount()).toBe(0);
});

test.each([
  ['denied', 'denied'],
  ['disabled', 'unavailable'],
])('%s location is reported as %s', async (state, expectedStatus) => {
  const location = createFakeLocation(clock, state);

  expect(await getLocationFix({ location, clock })).toEqual({
    status: expectedStatus,
    fix: null,
  });
});
