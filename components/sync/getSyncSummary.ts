import { format } from 'date-fns/format';

import type { SyncStatus } from '@/hooks/useSync';
import { formatCount } from '@/lib/domain/formatCount';
import type { SyncFailure } from '@/lib/storage/storedValues';

export interface SyncSummary {
  scene: 'synced' | 'empty-water' | 'offline' | 'error';
  title: string;
  message: string;
  /** The cause that each pending row shows. */
  pendingCause: string;
}

const FAILURE_SUMMARIES: Record<SyncFailure, SyncSummary> = {
  unreachable: {
    scene: 'offline',
    title: "Can't reach Riseform",
    message:
      "The signal may be too weak. Your records are safe on this phone, and we'll keep trying.",
    pendingCause: 'Waiting for a better signal',
  },
  refused: {
    scene: 'error',
    title: "Can't confirm your account",
    message: 'Sign in again to keep syncing. Your records stay on this phone.',
    pendingCause: 'Waiting for you to sign in again',
  },
  storage: {
    scene: 'error',
    title: 'Your phone is out of storage',
    message: 'Free up some space, then sync again. Nothing has been lost.',
    pendingCause: 'Waiting for free space',
  },
};

const SIGNED_OUT_SUMMARY: SyncSummary = {
  scene: 'empty-water',
  title: 'Sync is off',
  message: 'Sign in to back up your journal and see it on your other phones.',
  pendingCause: 'Only on this phone',
};

const OFFLINE_SUMMARY: SyncSummary = {
  scene: 'offline',
  title: "You're offline",
  message:
    'Keep fishing. Everything you log is saved here and syncs when you have a signal.',
  pendingCause: 'Waiting for a connection',
};

function getProgressSummary({
  failedCount,
  pendingCount,
  lastSyncedAt,
}: SyncStatus): Omit<SyncSummary, 'pendingCause'> {
  if (failedCount > 0) {
    return {
      scene: 'error',
      title: `${formatCount(failedCount, 'record')} didn't sync`,
      message:
        'Everything is still safe on this phone. Retry when you have a good signal.',
    };
  }
  if (pendingCount > 0 || lastSyncedAt === null) {
    return {
      scene: 'empty-water',
      title: 'Syncing your journal',
      message: 'You can keep using Riseform while this finishes.',
    };
  }
  return {
    scene: 'synced',
    title: 'Everything is backed up',
    message: `Last synced ${format(lastSyncedAt, "MMM d 'at' h:mm a")}.`,
  };
}

export function getSyncSummary(status: SyncStatus): SyncSummary {
  if (!status.isSignedIn) return SIGNED_OUT_SUMMARY;
  if (!status.isOnline) return OFFLINE_SUMMARY;
  if (status.failure) return FAILURE_SUMMARIES[status.failure];
  return { ...getProgressSummary(status), pendingCause: 'Waiting to sync' };
}
