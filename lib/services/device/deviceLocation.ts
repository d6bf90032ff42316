import {
  Accuracy,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

import type { LocationProvider } from '../location';

async function hasPermission(): Promise<boolean> {
  return (await getForegroundPermissionsAsync()).granted;
}

export const deviceLocation: LocationProvider = {
  hasPermission,

  // After an approximate grant, each request makes Android prompt for precise location.
  requestPermission: async () =>
    (await hasPermission()) ||
    (await requestForegroundPermissionsAsync()).granted,

  async watchPosition(listener) {
    const subscription = await watchPositionAsync(
      {
        accuracy: Accuracy.High,
        // With no minimum distance, a stationary phone still reports improving accuracy.
        distanceInterval: 0,
        // Android would ask to enable network location on each watch, even with GPS on.
        mayShowUserSettingsDialog: false,
      },
      ({ coords, timestamp }) =>
        listener({
          lat: coords.latitude,
          lon: coords.longitude,
          accuracyM: coords.accuracy,
          fixedAt: timestamp,
        })
    );
    return () => subscription.remove();
  },
};
