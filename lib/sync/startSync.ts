import { LOCAL_OWNER_ID } from '@/lib/storage/storageKeys';
import type { SessionStore } from '@/lib/store/sessionStore';
import type { SyncStore } from '@/lib/store/syncStore';

import type { SyncStores } from './syncContext';

/** Consecutive saves share one sync. */
const SAVE_DEBOUNCE_MS = 400;

/**
 * Opens the session's records, then syncs after each load, save and reconnect,
 * and retries a failed run with backoff. Returns the function that stops it.
 */
export function startSync({
  connection,
  records,
  session,
  sync,
}: SyncStores & { session: SessionStore; sync: SyncStore }): () => void {
  const { syncNow, getRetryDelayMs } = sync.getState();
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function openSessionOwner(): void {
    sync.setState({ failure: null, lastSyncedAt: null });
    const ownerId = session.getState().account?.userId ?? LOCAL_OWNER_ID;
    void records.getState().openOwner(ownerId);
  }

  const subscriptions = [
    session.subscribe(({ account }, previous) => {
      if (account?.userId !== previous.account?.userId) openSessionOwner();
    }),
    connection.subscribe(({ isOnline }, previous) => {
      if (isOnline && !previous.isOnline) void syncNow();
    }),
    records.subscribe(({ status }, previous) => {
      if (status === 'ready' && previous.status !== 'ready') void syncNow();
    }),
    records.subscribe(({ queuedWriteCount }, previous) => {
      if (queuedWriteCount === previous.queuedWriteCount) return;
      clearTimeout(saveTimer);
      saveTimer = setTimeout(() => void syncNow(), SAVE_DEBOUNCE_MS);
    }),
    sync.subscribe(({ isSyncing }) => {
      clearTimeout(retryTimer);
      const delayMs = isSyncing ? null : getRetryDelayMs();
      if (delayMs === null) return;
      retryTimer = setTimeout(() => void syncNow(), delayMs);
    }),
  ];
  openSessionOwner();
  // Syncs records that were already open, for which `status` does not change.
  void syncNow();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    clearTimeout(saveTimer);
    clearTimeout(retryTimer);
  };
}
