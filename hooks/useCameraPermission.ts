import { useEffect, useState } from 'react';

import { useServices } from './useAppContext';
import { useForeground } from './useForeground';

/** Requests camera permission on mount. Returns null until the angler has answered. */
export function useCameraPermission(): boolean | null {
  const { camera } = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    void camera.requestPermission().then(setIsGranted);
  }, [camera]);

  // The angler may have granted it in Settings.
  useForeground(() => {
    if (isGranted === false) void camera.hasPermission().then(setIsGranted);
  });

  return isGranted;
}
