import { fillSavedCatches } from '@/lib/catches/fillSavedCatches';
import { feedConditionsSchema } from '@/lib/domain/feeds/conditions';
import { NO_LOCATION } from '@/lib/domain/records/fields';
import {
  createFeedConditions,
  UNFILLED_CONDITIONS,
} from '@/tests/helpers/factories/catch';
import { createWaterInput } from '@/tests/helpers/factories/waterBody';
import { createDevice } from '@/tests/helpers/sync/createDevice';
import { SAMPLE_TIME } from '@/tests/helpers/sync/sampleRecords';

const FEED = createFeedConditions();
const FAILED_FEED = Object.fromEntries(
  feedConditionsSchema
    .keyof()
    .options.map((field) => [field, { status: 'failed' }])
);

let device;
let fetchFeed;

beforeEach(async () => {
  device = await createDevice();
  fetchFeed = jest.fn().mockResolvedValue(FEED);
  await device.saveCatch(UNFILLED_CONDITIONS);
});

function runDuringRequest(action) {
  fetchFeed.mockImplementationOnce(async () => {
    await action();
    return FEED;
  });
}

test("requests the catch's own time, position and flow station", async () => {
  await device.records
    .getState()
    .saveRecords([createWaterInput({ flowStationId: 'USGS-06041000' })]);
  device.clock.advanceTime(1_000_000);

  await fillSavedCatches(device, fetchFeed);

  expect(fetchFeed.mock.calls).toEqual([
    [
      {
        instant: SAMPLE_TIME,
        lat: 45.3467,
        lon: -111.7297,
        flowStationId: 'USGS-06041000',
      },
    ],
  ]);
});

test('stores a reading with its source and station', async () => {
  await fillSavedCatches(device, fetchFeed);

  expect(device.getCatch()).toMatchObject({
    flowCfs: 900,
    fieldSources: { flowCfs: 'auto' },
    fieldStations: { flowCfs: FEED.flowCfs.station },
  });
});

test.each([7, null])('keeps the manual value %p', async (waterTempC) => {
  await device.saveCatch({
    ...UNFILLED_CONDITIONS,
    waterTempC,
    fieldSources: { waterTempC: 'manual' },
  });

  await fillSavedCatches(device, fetchFeed);

  expect(device.getCatch()).toMatchObject({ waterTempC, flowCfs: 900 });
});

test('does not repeat the request for a reading that does not exist', async () => {
  fetchFeed.mockResolvedValue(
    createFeedConditions({ flowCfs: { status: 'no_data', reason: 'ice' } })
  );
  await fillSavedCatches(device, fetchFeed);

  await fillSavedCatches(await device.restartApp(), fetchFeed);

  expect(fetchFeed).toHaveBeenCalledTimes(1);
});

test('fills a field on the run after its feed failed', async () => {
  fetchFeed.mockResolvedValueOnce(
    createFeedConditions({ flowCfs: { status: 'failed' } })
  );
  await fillSavedCatches(device, fetchFeed);

  await fillSavedCatches(device, fetchFeed);

  expect(device.getCatch().flowCfs).toBe(900);
});

test('writes nothing during an outage', async () => {
  const expectedRecord = device.getCatch();

  await fillSavedCatches(device, fetchFeed.mockResolvedValue(FAILED_FEED));

  expect(device.getCatch()).toBe(expectedRecord);
});

test('stops after three catches during an outage', async () => {
  for (const id of ['a', 'b', 'c', 'd'])
    await device.saveCatch({ ...UNFILLED_CONDITIONS, id });

  await fillSavedCatches(device, fetchFeed.mockResolvedValue(FAILED_FEED));

  expect(fetchFeed).toHaveBeenCalledTimes(3);
});

test('skips a catch with no pin', async () => {
  await device.saveCatch({ ...UNFILLED_CONDITIONS, ...NO_LOCATION });

  await fillSavedCatches(device, fetchFeed);

  expect(fetchFeed).not.toHaveBeenCalled();
});

test('discards the readings when the time changed during the request', async () => {
  runDuringRequest(() =>
    device.saveCatch({ ...UNFILLED_CONDITIONS, caughtAt: SAMPLE_TIME - 1 })
  );

  await fillSavedCatches(device, fetchFeed);

  expect(device.getCatch().flowCfs).toBeNull();
});

test('does not restore a catch that was deleted during the request', async () => {
  runDuringRequest(device.deleteCatch);

  await fillSavedCatches(device, fetchFeed);

  expect(device.listCatches()).toEqual([]);
});

test.each([
  ['the device goes offline', () => device.setOnline(false)],
  [
    'another account opens',
    () => device.records.getState().openOwner('angler-2'),
  ],
])('stops when %s', async (_, interruptRun) => {
  await device.saveCatch({ ...UNFILLED_CONDITIONS, id: 'catch-2' });
  runDuringRequest(interruptRun);

  await fillSavedCatches(device, fetchFeed);

  expect(fetchFeed).toHaveBeenCalledTimes(1);
});
