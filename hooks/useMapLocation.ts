import { openSettings } from 'expo-linking';
import { useEffect, useState } from 'react';

import type { Position } from '@/lib/domain/position';
import type { LocationResult } from '@/lib/location/getLocationFix';
import { showToast } from '@/lib/toast';

import { useServices } from './useAppContext';
import { useLocationFix } from './useLocationFix';

export interface MapLocation {
  userPosition: Position | null;
  isLocating: boolean;
  locateUser: () => void;
  /** Keeps a late fix from moving a map that the angler has moved. */
  cancelLocating: () => void;
}

function showLocationFailure({ status }: LocationResult): void {
  showToast(
    status === 'denied'
      ? {
          tone: 'danger',
          title: 'Location is off for Riseform',
          action: { label: 'Open Settings', onPress: openSettings },
        }
      : {
          tone: 'danger',
          title: "GPS can't find you",
          message: 'Check that location is on, then try again.',
        }
  );
}

/** Gets a fix on request, and on mount when that needs no permission prompt. */
export function useMapLocation(
  onFix: (position: Position) => void
): MapLocation {
  const { location } = useServices();
  const [request, setRequest] = useState<'automatic' | 'manual' | null>(null);
  const [userPosition, setUserPosition] = useState<Position | null>(null);

  useEffect(() => {
    void location.hasPermission().then((hasPermission) => {
      if (hasPermission) setRequest('automatic');
    });
  }, [location]);

  useLocationFix(request !== null, (result) => {
    setRequest(null);
    if (result.fix) {
      setUserPosition(result.fix);
      onFix(result.fix);
    } else if (request === 'manual') {
      showLocationFailure(result);
    }
  });

  return {
    userPosition,
    isLocating: request === 'manual',
    locateUser: () => setRequest('manual'),
    cancelLocating: () => setRequest(null),
  };
}
