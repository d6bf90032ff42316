import { selectWaterField } from '@/functions/src/feeds/usgs/selectWater';
import { createFlowStation } from '@/tests/helpers/factories/flowStation';

function selectField(field, nearStationChanges) {
  const stations = [
    {
      ...createFlowStation({ name: 'Near', ...nearStationChanges }),
      distanceKm: 1.234,
    },
    { ...createFlowStation({ name: 'Far' }), distanceKm: 20 },
  ];
  return selectWaterField(stations, field);
}

test('returns the nearest value with its station and distance', () => {
  expect(selectField('flowCfs', { flowCfs: 0 })).toEqual({
    status: 'available',
    value: 0,
    station: { name: 'Near', distanceKm: 1.2 },
  });
});

test('skips a station that does not measure temperature', () => {
  expect(selectField('waterTempC', { waterTempC: null }).station.name).toBe(
    'Far'
  );
});

test('skips a discontinued sensor', () => {
  expect(
    selectField('flowCfs', { flowCfs: null, flowMissingReason: 'discontinued' })
      .station.name
  ).toBe('Far');
});

test('reports ice instead of the flow at a farther gauge', () => {
  expect(
    selectField('flowCfs', { flowCfs: null, flowMissingReason: 'ice' })
  ).toEqual({ status: 'no_data', reason: 'ice' });
});

test('returns no value that a catch would reject', () => {
  expect(selectField('waterTempC', { waterTempC: 41 }).status).toBe('no_data');
});
