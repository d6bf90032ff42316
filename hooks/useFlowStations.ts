import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import {
  fetchFlowHistory,
  loadFlowStations,
  type FlowStationList,
} from '@/lib/api/flowStations';
import type { FlowHistory } from '@/lib/domain/feeds/flowHistory';
import {
  isAreaTooLarge,
  listCellIds,
  type Bounds,
} from '@/lib/domain/feeds/gridCell';

import { useServices } from './useAppContext';
import { useIsOnline } from './useConnection';
import { useAccount } from './useSession';

const REFRESH_INTERVAL_MS = 5 * millisecondsInMinute;

function useCanReadStations(): boolean {
  const isOnline = useIsOnline();
  return useAccount() !== null && isOnline;
}

/**
 * Loads the stations of every cell that `bounds` overlaps. The query is disabled
 * while offline or signed out, and when `bounds` is null or too large.
 */
export function useFlowStations(
  bounds: Bounds | null
): UseQueryResult<FlowStationList> {
  const { firebase } = useServices();
  const cellIds = bounds && !isAreaTooLarge(bounds) ? listCellIds(bounds) : [];
  return useQuery({
    queryKey: ['flowStations', cellIds],
    queryFn: () => loadFlowStations(firebase, cellIds),
    enabled: useCanReadStations() && cellIds.length > 0,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
    placeholderData: keepPreviousData,
  });
}

export function useFlowHistory(stationId: string): UseQueryResult<FlowHistory> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: ['flowHistory', stationId],
    queryFn: () => fetchFlowHistory(firebase.functions, stationId),
    enabled: useCanReadStations(),
    staleTime: REFRESH_INTERVAL_MS,
  });
}
