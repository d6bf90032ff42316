import fc from 'fast-check';

import { panBounds } from '@/lib/domain/map/bounds';
import {
  clusterItems,
  getExpansionBounds,
  MAX_MARKER_COUNT,
} from '@/lib/domain/map/clusters';

const VIEWPORT = { south: 44, west: -113, north: 46, east: -111 };
const CENTER = { lat: 45, lon: -112 };

const createDegrees = (min, max) =>
  fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);
const visiblePositions = fc.record({
  lat: createDegrees(44, 46),
  lon: createDegrees(-113, -111),
});
const fullLayers = fc.array(
  fc.array(fc.noBias(visiblePositions), { minLength: 500, maxLength: 500 }),
  {
    minLength: 8,
    maxLength: 8,
  }
);
const PARAMETERS = { seed: 1, numRuns: 5 };

test('each visible item is in exactly one cluster', () => {
  fc.assert(
    fc.property(fullLayers, (itemLists) => {
      const clusteredItems = clusterItems(itemLists, VIEWPORT).flat();
      expect(clusteredItems).toHaveLength(itemLists.flat().length);
      expect(new Set(clusteredItems).size).toBe(clusteredItems.length);
    }),
    PARAMETERS
  );
});

test('the cluster count is within MAX_MARKER_COUNT', () => {
  fc.assert(
    fc.property(fullLayers, (itemLists) => {
      expect(clusterItems(itemLists, VIEWPORT).length).toBeLessThanOrEqual(
        MAX_MARKER_COUNT
      );
    }),
    PARAMETERS
  );
});

test('a cluster splits at its expansion bounds', () => {
  fc.assert(
    fc.property(fc.array(visiblePositions, { minLength: 2 }), (cluster) => {
      const bounds = getExpansionBounds(cluster);
      fc.pre(bounds !== null);
      expect(clusterItems([cluster], bounds).length).toBeGreaterThan(1);
    }),
    { seed: 1 }
  );
});

test('a cluster on one meridian splits at its expansion bounds', () => {
  const cluster = [CENTER, { ...CENTER, lat: 45.001 }];

  expect(clusterItems([cluster], getExpansionBounds(cluster))).toHaveLength(2);
});

test('items 10 m apart have no expansion bounds', () => {
  expect(getExpansionBounds([CENTER, { ...CENTER, lat: 45.0001 }])).toBeNull();
});

test('items on both sides of a cell boundary share a cluster', () => {
  const items = [
    { lat: 44.999, lon: -112.001 },
    { lat: 45.001, lon: -111.999 },
  ];

  expect(clusterItems([items], VIEWPORT)).toEqual([items]);
});

test('items of different lists share no cluster', () => {
  expect(clusterItems([[CENTER], [CENTER]], VIEWPORT)).toHaveLength(2);
});

test('an item far outside the viewport has no cluster', () => {
  expect(clusterItems([[{ lat: 41.95, lon: -75.29 }]], VIEWPORT)).toEqual([]);
});

test('a viewport across the antimeridian has the items of both sides', () => {
  const items = [
    { lat: -38, lon: 178 },
    { lat: -44, lon: -176.5 },
  ];

  expect(
    clusterItems([items], { south: -46, west: 175, north: -36, east: 185 })
  ).toHaveLength(2);
});

test('a small pan keeps the clusters', () => {
  const [[items]] = fc.sample(fullLayers, PARAMETERS);
  const pannedViewport = panBounds(VIEWPORT, { lat: 45.1, lon: -112.1 }, 0.5);

  expect(clusterItems([items], pannedViewport)).toEqual(
    clusterItems([items], VIEWPORT)
  );
});
