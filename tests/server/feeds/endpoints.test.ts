import { createTestUser } from '@/dev/server/createTestUser';
import { adminFirestore } from '@/dev/server/emulatorAdmin';
import { callFunction } from '@/lib/api/client';
import { fetchConditions } from '@/lib/api/conditions';
import { fetchFlowHistory, loadFlowStations } from '@/lib/api/flowStations';
import { flowStationsResponseSchema } from '@/lib/domain/feeds/flowStation';
import { getCellId, listCellIds } from '@/lib/domain/feeds/gridCell';
import {
  reserveTestArea,
  setFeedFailure,
} from '@/tests/helpers/feeds/mockFeeds';
import { setRequestCount } from '@/tests/helpers/setRequestCount';
import { connectTestUser } from '@/tests/helpers/sync/connectTestUser';

const MADISON_CELL_IDS = ['45_-112', '45_-113'];
const REQUEST = {
  lat: 45.2331,
  lon: -111.7516,
  instant: Date.now(),
  flowStationId: null,
};

let userId;
let firebase;

beforeEach(async () => {
  const user = await createTestUser('free');
  userId = user.account.userId;
  firebase = await connectTestUser(user);
});
afterAll(() => adminFirestore.terminate());

describe('conditions', () => {
  test('returns every field with its station and distance', async () => {
    const fromAirport = {
      status: 'available',
      station: { name: 'Ennis/Big Sky Arpt, MT', distanceKm: 8.9 },
    };
    const fromGauge = {
      status: 'available',
      station: { name: 'Madison River near Cameron, MT', distanceKm: 0.8 },
    };

    expect(await fetchConditions(firebase.functions, REQUEST)).toMatchObject({
      weather: fromAirport,
      airTempC: fromAirport,
      pressureHpa: fromAirport,
      pressureTrend: fromAirport,
      flowCfs: fromGauge,
      waterTempC: fromGauge,
    });
  });

  test('refuses a signed-out user', async () => {
    const { functions } = await connectTestUser();

    await expect(fetchConditions(functions, REQUEST)).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
  });

  test.each([{ lat: 91 }, { instant: -1 }, { flowStationId: "O'Dell Creek" }])(
    'refuses %j',
    async (changes) => {
      await expect(
        fetchConditions(firebase.functions, { ...REQUEST, ...changes })
      ).rejects.toMatchObject({ code: 'functions/invalid-argument' });
    }
  );

  test('allows 600 requests in an hour and no more', async () => {
    await setRequestCount(userId, 'conditions', 599);
    await fetchConditions(firebase.functions, REQUEST);

    await expect(
      fetchConditions(firebase.functions, REQUEST)
    ).rejects.toMatchObject({ code: 'functions/resource-exhausted' });
  });
});

describe('flowStations', () => {
  test.each([
    ['Madison River below Ennis Lake near McAllister, MT', { waterTempC: 21 }],
    [
      'Gallatin River near Gallatin Gateway, MT',
      { flowCfs: null, flowMissingReason: 'ice' },
    ],
    [
      'Ruby River below reservoir near Alder, MT',
      { flowCfs: null, flowMissingReason: 'equipment' },
    ],
  ])('stores %s with %j', async (name, expectedValues) => {
    const { stations } = await loadFlowStations(firebase, MADISON_CELL_IDS);

    expect(stations.find((station) => station.name === name)).toMatchObject(
      expectedValues
    );
  });

  test('refuses an area of 21 cells', async () => {
    const cellIds = listCellIds({
      south: 40,
      west: -110,
      north: 46,
      east: -108,
    });

    await expect(
      callFunction(
        firebase.functions,
        'flowStations',
        { cellIds },
        flowStationsResponseSchema
      )
    ).rejects.toThrow('The area exceeds 20 cells');
  });

  test('a user over the rate limit still reads the stored stations', async () => {
    const { stations } = await loadFlowStations(firebase, MADISON_CELL_IDS);
    await setRequestCount(userId, 'flowStations', 240);

    expect(await loadFlowStations(firebase, MADISON_CELL_IDS)).toMatchObject({
      stations: { length: stations.length },
      isStale: true,
    });
  });

  test('an outage without stored stations is an error, not an empty list', async () => {
    const area = await reserveTestArea();
    await setFeedFailure(area, 'usgs', 503);

    await expect(loadFlowStations(firebase, [getCellId(area)])).rejects.toThrow(
      'no stored station'
    );
  });
});

describe('flowHistory', () => {
  test('returns 7 days of hourly flow with a trend', async () => {
    expect(await fetchFlowHistory(firebase.functions, 'USGS-06040000')).toEqual(
      {
        points: Array(7 * 24 + 1).fill({
          time: expect.any(Number),
          flowCfs: expect.any(Number),
        }),
        trend: expect.any(String),
      }
    );
  });

  test('is empty for an iced gauge', async () => {
    expect(await fetchFlowHistory(firebase.functions, 'USGS-06043500')).toEqual(
      { points: [], trend: null }
    );
  });
});
