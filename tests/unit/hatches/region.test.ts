import { findRegion } from '@/lib/domain/hatches/region';

describe('findRegion', () => {
  it.each([
    ['the Beaverkill', 'northeast', 41.93, -74.91],
    ['the South Holston', 'southeast', 36.52, -82.1],
    ['the Au Sable', 'midwest', 44.66, -84.7],
    ['the Madison', 'rockies', 45.35, -111.73],
    ['the San Juan', 'rockies', 36.81, -107.65],
    ['the Deschutes', 'pacific', 45.17, -121.08],
    ['the Owens', 'pacific', 37.4, -118.45],
    ['Miami', null, 25.76, -80.19],
    ['the Kenai', null, 60.49, -149.83],
    ['the Tongariro', null, -38.99, 175.82],
  ])('maps %s to %s', (_name, expectedRegion, lat, lon) => {
    expect(findRegion({ lat, lon })).toBe(expectedRegion);
  });
});
