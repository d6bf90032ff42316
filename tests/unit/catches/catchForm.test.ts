import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';

import { applyCatchChanges } from '@/lib/domain/catches/applyCatchChanges';
import {
  createCatchFormSchema,
  getCatchFormValues,
} from '@/lib/domain/catches/catchForm';
import { createCatch } from '@/tests/helpers/factories/catch';
import { createWaterInput } from '@/tests/helpers/factories/waterBody';
import { SAMPLE_TIME } from '@/tests/helpers/sync/sampleRecords';

const schema = createCatchFormSchema(() => SAMPLE_TIME);
const AUTO_CATCH = createCatch();
const { time, location } = getCatchFormValues(AUTO_CATCH);
const MANUAL_CATCH = applyCatchChanges(
  AUTO_CATCH,
  { manualFields: ['waterTempC'], waterTempC: 12 },
  []
);
const WATERS = [
  createWaterInput({ id: 'water-2' }).fields,
  createWaterInput({ id: 'water-3', flowStationId: 'USGS-06041000' }).fields,
];

test('submitting the values of a stored catch changes none of them', () => {
  const measurements = fc.record({
    lengthMm: fc.option(fc.integer({ min: 50, max: 1500 })),
    weightG: fc.option(fc.integer({ min: 10, max: 30_000 })),
    waterTempC: fc.option(fc.double({ min: -2, max: 35, noNaN: true })),
    pressureHpa: fc.option(fc.double({ min: 870, max: 1085, noNaN: true })),
  });
  fc.assert(
    fc.property(measurements, (changes) => {
      const record = { ...MANUAL_CATCH, ...changes };
      expect(
        applyCatchChanges(record, schema.parse(getCatchFormValues(record)), [])
      ).toStrictEqual(record);
    }),
    { seed: 1 }
  );
});

test.each([
  [SAMPLE_TIME + 1, "That time hasn't happened yet."],
  [-1, 'Choose a date in 1970 or later.'],
])('rejects the time %d', (caughtAt, message) => {
  const values = {
    ...getCatchFormValues(AUTO_CATCH),
    time: { ...time, caughtAt },
  };

  expect(schema.safeParse(values).error.issues).toMatchObject([
    { path: ['time'], message },
  ]);
});

test('a manual value has no station', () => {
  expect(MANUAL_CATCH.fieldStations).not.toHaveProperty('waterTempC');
});

test('a field that stops being manual awaits auto-fill', () => {
  const record = applyCatchChanges(MANUAL_CATCH, { manualFields: [] }, []);

  expect(record.waterTempC).toBeNull();
  expect(record.fieldSources).not.toHaveProperty('waterTempC');
});

test.each([
  ['time', { time: { ...time, caughtAt: SAMPLE_TIME - 1000 } }],
  ['position', { location: { ...location, lat: 44 } }],
  ['flow station', { location: { ...location, waterBodyId: 'water-3' } }],
])('a new %s clears only the automatic readings', (_, changes) => {
  const record = applyCatchChanges(MANUAL_CATCH, changes, WATERS);

  expect(record).toMatchObject({
    flowCfs: null,
    weather: null,
    waterTempC: 12,
  });
  expect(record.fieldSources).toStrictEqual({
    waterTempC: 'manual',
    moonPhase: 'auto',
  });
});

test('a water with no chosen station keeps the readings', () => {
  const record = applyCatchChanges(
    AUTO_CATCH,
    { location: { ...location, waterBodyId: 'water-2' } },
    WATERS
  );

  expect(record.flowCfs).toBe(AUTO_CATCH.flowCfs);
});

test('the moon phase follows the date', () => {
  const record = applyCatchChanges(
    AUTO_CATCH,
    { time: { ...time, caughtAt: SAMPLE_TIME - 17 * millisecondsInDay } },
    []
  );

  expect(record.moonPhase).toBe('full');
});
