import { createRemoteRecords } from '@/lib/api/records';
import {
  loadLearnSettingsStore,
  type LearnSettingsStore,
} from '@/lib/learn/learnSettingsStore';
import type { Services } from '@/lib/services/services';

import { createCatalogStore, type CatalogStore } from './catalogStore';
import { createConnectionStore, type ConnectionStore } from './connectionStore';
import { createRecordStore } from './recordStore';
import type { RecordStore } from './recordStoreTypes';
import { loadRegionStore, type RegionStore } from './regionStore';
import { loadSessionStore, type SessionStore } from './sessionStore';
import { createSyncStore, type SyncStore } from './syncStore';
import { loadUsageStore, type UsageStore } from './usageStore';

export interface Stores {
  catalog: CatalogStore;
  connection: ConnectionStore;
  learnSettings: LearnSettingsStore;
  records: RecordStore;
  region: RegionStore;
  session: SessionStore;
  sync: SyncStore;
  usage: UsageStore;
}

/** Reads only the session and settings. Records load after Home renders. */
export async function createStores(services: Services): Promise<Stores> {
  const connection = createConnectionStore(services.connectivity);
  const records = createRecordStore(services);
  const remoteRecords = createRemoteRecords(services.firebase.firestore);
  const [learnSettings, region, session, usage] = await Promise.all([
    loadLearnSettingsStore(services.storage),
    loadRegionStore(services.storage),
    loadSessionStore(services.storage),
    loadUsageStore(services),
  ]);

  return {
    catalog: createCatalogStore(services),
    connection,
    learnSettings,
    records,
    region,
    session,
    sync: createSyncStore(
      { ...services, remoteRecords },
      { records, connection }
    ),
    usage,
  };
}
