import type { Region } from 'react-native-maps';

import type { Bounds } from '@/lib/domain/feeds/gridCell';

export function convertToRegion({ south, west, north, east }: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function convertToBounds({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): Bounds {
  // Android reports a negative longitudeDelta across the antimeridian.
  const longitudeSpan =
    longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    south: latitude - latitudeDelta / 2,
    west: longitude - longitudeSpan / 2,
    north: latitude + latitudeDelta / 2,
    east: longitude + longitudeSpan / 2,
  };
}
