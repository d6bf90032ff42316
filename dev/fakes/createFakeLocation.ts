import type { Clock } from '@/lib/services/clock';
import type { LocationFix, LocationProvider } from '@/lib/services/location';

export type FakeLocationState =
  Omit<LocationFix, 'fixedAt'> | 'denied' | 'disabled' | 'searching';

const MADISON_RIVER_FIX: FakeLocationState = {
  lat: 45.2331,
  lon: -111.7516,
  accuracyM: 8,
};

export function createFakeLocation(
  clock: Clock,
  state: FakeLocationState = MADISON_RIVER_FIX
): LocationProvider {
  const hasPermission = async (): Promise<boolean> => state !== 'denied';
  return {
    hasPermission,
    requestPermission: hasPermission,
    async watchPosition(listener) {
      if (state === 'denied' || state === 'disabled')
        throw new Error(`Location is ${state}`);
      if (state !== 'searching')
        listener({ ...state, fixedAt: clock.getNow() });
      return () => undefined;
    },
  };
}
