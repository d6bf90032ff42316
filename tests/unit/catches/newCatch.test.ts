import { millisecondsInHour } from 'date-fns/constants';

import { createNewCatch } from '@/lib/domain/catches/newCatch';
import { createCatch } from '@/tests/helpers/factories/catch';
import {
  SAMPLE_RECORDS,
  SAMPLE_TIME,
} from '@/tests/helpers/sync/sampleRecords';

function createCatchAfterHours(hourCount, options = {}) {
  const earlierCatches = [
    createCatch({ species: 'Bluegill', caughtAt: SAMPLE_TIME - 2 }),
    createCatch(),
    createCatch({ species: 'Steelhead', caughtAt: SAMPLE_TIME - 1 }),
  ];
  return createNewCatch({
    id: 'catch-2',
    now: SAMPLE_TIME + hourCount * millisecondsInHour,
    earlierCatches,
    ...options,
  });
}

test('takes the species of the latest catch', () => {
  expect(createCatchAfterHours(100).species).toBe('Brown trout');
});

test('takes the fly and presentation of a recent catch', () => {
  expect(createCatchAfterHours(4)).toMatchObject({
    flyName: 'Sparkle Dun',
    presentation: 'dry',
  });
});

test('has no fly after a long interval', () => {
  expect(createCatchAfterHours(5)).toMatchObject({
    flyId: null,
    presentation: null,
  });
});

test('prefers the given fly and presentation', () => {
  expect(
    createCatchAfterHours(1, {
      fly: SAMPLE_RECORDS.flies,
      presentation: 'streamer',
    })
  ).toMatchObject({
    flyId: 'fly-1',
    flyName: 'Olive Cripple',
    presentation: 'streamer',
  });
});

test('copies no measurement, position or reading', () => {
  expect(createCatchAfterHours(0)).toMatchObject({
    lengthMm: null,
    lat: null,
    waterTempC: null,
    note: '',
  });
});
