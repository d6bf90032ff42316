import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useStore } from 'zustand';

import { findRegion, type Region } from '@/lib/domain/hatches/region';
import type { Position } from '@/lib/domain/position';
import {
  getLocationFix,
  type LocationResult,
} from '@/lib/location/getLocationFix';
import type { Services } from '@/lib/services/services';
import type { RegionStore } from '@/lib/store/regionStore';
import { showSaveError } from '@/lib/toast';

import { useServices, useStores } from './useAppContext';
import { useForeground } from './useForeground';

const LOCATION_QUERY_KEY = ['regionLocation'];
const LOCATION_STALE_TIME_MS = 15 * millisecondsInMinute;

interface RegionState {
  /** The chosen region, or else the region of the latest fix. */
  region: Region | null;
  /** Null until this launch has a fix. */
  position: Position | null;
  isOutsideRegions: boolean;
  /** Null returns to the region of the latest fix. */
  chooseRegion: (region: Region | null) => void;
}

async function locateRegion(
  services: Services,
  store: RegionStore
): Promise<LocationResult> {
  const result = await getLocationFix(services);
  if (result.fix) {
    const locatedRegion = findRegion(result.fix);
    // A failed write loses only a cached value, which the next fix restores.
    await store
      .saveState({ locatedRegion, isOutsideRegions: locatedRegion === null })
      .catch(() => undefined);
  }
  return result;
}

/** Returns the stored region at once, and refreshes it when that needs no permission prompt. */
export function useRegion(): RegionState {
  const services = useServices();
  const store = useStores().region;
  const { chosenRegion, locatedRegion, isOutsideRegions } = useStore(store);

  const location = useQuery<LocationResult>({
    queryKey: LOCATION_QUERY_KEY,
    queryFn: async () =>
      (await services.location.hasPermission())
        ? locateRegion(services, store)
        : { status: 'denied', fix: null },
    // The angler can grant permission in Settings at any time.
    staleTime: ({ state }) =>
      state.data?.status === 'denied' ? 0 : LOCATION_STALE_TIME_MS,
  });

  const queryClient = useQueryClient();
  useForeground(() =>
    queryClient.refetchQueries(
      { queryKey: LOCATION_QUERY_KEY, stale: true },
      { cancelRefetch: false }
    )
  );

  return {
    region: chosenRegion ?? locatedRegion,
    position: location.data?.fix ?? null,
    isOutsideRegions,
    chooseRegion(region) {
      store.saveState({ chosenRegion: region }).catch(showSaveError);
    },
  };
}

export type LocateOutcome = 'located' | 'outside' | 'denied' | 'unavailable';

/** Refreshes the located region, prompting for permission if needed. */
export function useLocateRegion(): UseMutationResult<
  LocateOutcome,
  Error,
  void
> {
  const services = useServices();
  const store = useStores().region;
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn(): Promise<LocateOutcome> {
      const result = await locateRegion(services, store);
      queryClient.setQueryData(LOCATION_QUERY_KEY, result);
      if (result.fix === null) return result.status;
      return store.getState().isOutsideRegions ? 'outside' : 'located';
    },
  });
}
