import { adminFirestore } from '../../emulatorAdmin';

import { FieldPath, type Query } from 'firebase-admin/firestore';

import {
  CACHE_COLLECTION,
  CURRENT_DATA_MAX_AGE_MS,
  getCachedValue,
} from '@/functions/src/feeds/cache';
import {
  FLOW_STATIONS_COLLECTION,
  type FlowStation,
} from '@/lib/domain/feeds/flowStation';
import { getCellBounds, getCellId } from '@/lib/domain/feeds/gridCell';
import { GUIDE_REPORTS_COLLECTION } from '@/lib/domain/reports/guideReport';

import { MOCK_GAUGES } from './sites';

async function deleteDocuments(query: Query): Promise<void> {
  const { docs } = await query.select().get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}

/** Deletes the cache entries of a cell and of its gauges. Each key starts with one of those IDs and a colon. */
export async function clearCellCache(cellId: string): Promise<void> {
  const gaugeIds = MOCK_GAUGES.filter(
    (gauge) => getCellId(gauge) === cellId
  ).map(({ id }) => id);
  const entries = adminFirestore
    .collection(CACHE_COLLECTION)
    .orderBy(FieldPath.documentId());
  await Promise.all(
    [cellId, ...gaugeIds].map((id) =>
      deleteDocuments(entries.startAt(`${id}:`).endBefore(`${id};`))
    )
  );
}

export function deleteCellStations(cellId: string): Promise<void> {
  return deleteDocuments(
    adminFirestore
      .collection(FLOW_STATIONS_COLLECTION)
      .where('cellId', '==', cellId)
  );
}

export function deleteCellReports(cellId: string): Promise<void> {
  const { south, west, north, east } = getCellBounds(cellId);
  return deleteDocuments(
    adminFirestore
      .collection(GUIDE_REPORTS_COLLECTION)
      .where('lat', '>=', south)
      .where('lat', '<', north)
      .where('lon', '>=', west)
      .where('lon', '<', east)
  );
}

/** Makes `station` the only stored station of its cell, and marks that cell as current. */
export async function replaceCellStations(station: FlowStation): Promise<void> {
  await Promise.all([
    clearCellCache(station.cellId),
    deleteCellStations(station.cellId),
  ]);
  await getCachedValue(
    `${station.cellId}:stations`,
    CURRENT_DATA_MAX_AGE_MS,
    async () => [station]
  );
  await adminFirestore
    .collection(FLOW_STATIONS_COLLECTION)
    .doc(station.id)
    .set(station);
}
