import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import {
  getLocationFix,
  type LocationResult,
} from '@/lib/location/getLocationFix';

import { useServices } from './useAppContext';

/** Requests one fix when `isEnabled` becomes true. Disabling or unmounting discards the request. */
export function useLocationFix(
  isEnabled: boolean,
  onResult: (result: LocationResult) => void
): void {
  const services = useServices();
  const handleResult = useLatestCallback(onResult);

  useEffect(() => {
    if (!isEnabled) return;
    const controller = new AbortController();
    void getLocationFix(services, controller.signal).then((result) => {
      if (!controller.signal.aborted) handleResult(result);
    });
    return () => controller.abort();
  }, [handleResult, isEnabled, services]);
}
