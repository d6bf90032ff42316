import {
  collection,
  getDocs,
  query,
  where,
  type Firestore,
} from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';

import {
  flowHistorySchema,
  type FlowHistory,
} from '@/lib/domain/feeds/flowHistory';
import {
  FLOW_STATIONS_COLLECTION,
  flowStationSchema,
  flowStationsResponseSchema,
  type FlowStation,
} from '@/lib/domain/feeds/flowStation';
import type { FirebaseConnection } from '@/lib/services/firebase';

import { callFunction, withTimeout } from './client';

export interface FlowStationList {
  stations: FlowStation[];
  /** True when the refresh failed, so `stations` holds the last stored readings. */
  isStale: boolean;
}

/** Resolves to whether the server holds current readings for all of `cellIds`. */
function refreshCells(
  functions: Functions,
  cellIds: string[]
): Promise<boolean> {
  return callFunction(
    functions,
    'flowStations',
    { cellIds },
    flowStationsResponseSchema
  ).then(
    ({ staleCellIds }) => staleCellIds.length === 0,
    () => false
  );
}

async function queryStations(
  firestore: Firestore,
  cellIds: string[]
): Promise<FlowStation[]> {
  const stationQuery = query(
    collection(firestore, FLOW_STATIONS_COLLECTION),
    where('cellId', 'in', cellIds)
  );
  const { docs } = await withTimeout(getDocs(stationQuery));
  return docs.map((document) => flowStationSchema.parse(document.data()));
}

/** Refreshes and reads the stations in `cellIds`. Rejects when the refresh fails and none is stored. */
export async function loadFlowStations(
  { firestore, functions }: FirebaseConnection,
  cellIds: string[]
): Promise<FlowStationList> {
  const isStale = !(await refreshCells(functions, cellIds));
  const stations = await queryStations(firestore, cellIds);
  if (isStale && stations.length === 0) {
    throw new Error(
      `The refresh of cells ${cellIds.join()} failed, and they have no stored station`
    );
  }
  return { stations, isStale };
}

export function fetchFlowHistory(
  functions: Functions,
  stationId: string
): Promise<FlowHistory> {
  return callFunction(
    functions,
    'flowHistory',
    { stationId },
    flowHistorySchema
  );
}
