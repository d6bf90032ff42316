import { millisecondsInHour } from 'date-fns/constants';

import { findWaterReading } from '@/lib/domain/hatches/waterReading';
import { createCatch } from '@/tests/helpers/factories/catch';
import { createFlowStation } from '@/tests/helpers/factories/flowStation';

const STATION = createFlowStation();
const NOW = STATION.readAt;
const EXPIRED_TIME = NOW - 3 * millisecondsInHour - 1;
const POSITION = { lat: 45.2331, lon: -111.7516 };

function createRecentCatch(changes = {}) {
  return createCatch({ ...POSITION, caughtAt: NOW, waterTempC: 8, ...changes });
}

function findReading(sources) {
  return findWaterReading({
    catches: [],
    stations: [],
    position: POSITION,
    now: NOW,
    ...sources,
  });
}

describe('findWaterReading', () => {
  it('prefers a catch to a station', () => {
    const sources = { catches: [createRecentCatch()], stations: [STATION] };

    expect(findReading(sources)).toEqual({ waterTempC: 8, stationName: null });
  });

  it('uses the latest catch that has a temperature', () => {
    const catches = [
      createRecentCatch({ caughtAt: NOW - 2000 }),
      createRecentCatch({ caughtAt: NOW - 1000, waterTempC: 0 }),
      createRecentCatch({ waterTempC: null }),
    ];

    expect(findReading({ catches }).waterTempC).toBe(0);
  });

  it('uses a recent catch when the position is unknown', () => {
    const sources = { catches: [createRecentCatch()], position: null };

    expect(findReading(sources).waterTempC).toBe(8);
  });

  it('uses the nearest station that has a temperature', () => {
    const stations = [
      createFlowStation({ name: 'Farther', lat: 45.3 }),
      createFlowStation({ name: 'Flow only', ...POSITION, waterTempC: null }),
      STATION,
    ];

    expect(findReading({ stations })).toEqual({
      waterTempC: 11.5,
      stationName: STATION.name,
    });
  });

  it.each([
    [
      'an old catch',
      { catches: [createRecentCatch({ caughtAt: EXPIRED_TIME })] },
    ],
    ['a distant catch', { catches: [createRecentCatch({ lat: 45.4 })] }],
    [
      'an old station reading',
      { stations: [createFlowStation({ readAt: EXPIRED_TIME })] },
    ],
    ['a distant station', { stations: [createFlowStation({ lat: 45.4 })] }],
    [
      'stations when the position is unknown',
      { stations: [STATION], position: null },
    ],
  ])('ignores %s', (_, sources) => {
    expect(findReading(sources)).toBeNull();
  });
});
