import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import { isAreaTooLarge, type Bounds } from '@/lib/domain/feeds/gridCell';
import {
  createMapItems,
  type LayerVisibility,
  type MapItemsByKind,
} from '@/lib/domain/map/mapItem';

import { useIsOnline } from './useConnection';
import { useEntitlement } from './useEntitlement';
import { useFlowStations } from './useFlowStations';
import { useGuideReports } from './useGuideReports';
import { useRecords } from './useRecords';
import { useHasValidSession } from './useSession';

/** Why a visible layer is incomplete. */
export type LayerStatus =
  | 'offline'
  | 'guideLocked'
  | 'signedOut'
  | 'reportsFailed'
  | 'areaTooLarge'
  | 'loading'
  | 'stationsFailed'
  | 'stationsStale';

export interface MapContent {
  itemsByKind: MapItemsByKind;
  /** The most important status, or null when every visible layer is complete. */
  status: LayerStatus | null;
  retryLoad: () => void;
}

/** Loads the items of the visible layers. Only the stations depend on `viewport`. */
export function useMapItems(
  layers: LayerVisibility,
  viewport: Bounds
): MapContent {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isSignedIn = useHasValidSession();
  const { canUse } = useEntitlement();
  const canShowStations =
    layers.stations && isSignedIn && !isAreaTooLarge(viewport);

  const catches = useRecords('catches');
  const hatches = useRecords('hatches');
  const reportQuery = useGuideReports(layers.guide);
  const stationQuery = useFlowStations(
    canShowStations && isFocused ? viewport : null
  );
  const stations = canShowStations ? stationQuery.data?.stations : undefined;

  const journalItems = useMemo(
    () => ({
      catch: createMapItems('catch', layers.catches ? catches : []),
      hatch: createMapItems('hatch', layers.catches ? hatches : []),
    }),
    [catches, hatches, layers.catches]
  );
  const itemsByKind = useMemo(
    () => ({
      ...journalItems,
      report: createMapItems('report', reportQuery.reports),
      station: createMapItems('station', stations ?? []),
    }),
    [journalItems, reportQuery.reports, stations]
  );

  function getStatus(): LayerStatus | null {
    if (!isOnline) return 'offline';
    if (layers.guide && !canUse('guideLayer')) return 'guideLocked';
    if ((layers.guide || layers.stations) && !isSignedIn) return 'signedOut';
    if (layers.guide && reportQuery.isError) return 'reportsFailed';
    if (layers.stations && !canShowStations) return 'areaTooLarge';
    if (reportQuery.isLoading || stationQuery.isFetching) return 'loading';
    if (canShowStations && stationQuery.isError) return 'stationsFailed';
    if (canShowStations && stationQuery.data?.isStale) return 'stationsStale';
    return null;
  }

  const status = getStatus();
  const failedQuery = status === 'reportsFailed' ? reportQuery : stationQuery;
  return { itemsByKind, status, retryLoad: () => void failedQuery.refetch() };
}
