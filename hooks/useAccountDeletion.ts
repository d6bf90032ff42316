import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { startAccountDeletion } from '@/lib/account/accountDeletion';

import { useServices, useStores } from './useAppContext';
import { useIsOnline } from './useConnection';
import { useAuthenticatedUserId } from './useSession';

type PendingDeletionStatus = 'offline' | 'sending' | 'signInRequired';
export type DeletionStatus =
  PendingDeletionStatus | 'wiping' | 'wipeFailed' | 'complete';

export function usePendingDeletionUserIds(): string[] {
  return useStore(
    useStores().session,
    (session) => session.pendingDeletionUserIds
  );
}

/** Returns null when no deletion request is queued. */
export function usePendingDeletionStatus(): PendingDeletionStatus | null {
  const userIds = usePendingDeletionUserIds();
  const authenticatedUserId = useAuthenticatedUserId();
  const isOnline = useIsOnline();

  if (userIds.length === 0) return null;
  if (!isOnline) return 'offline';
  return authenticatedUserId === null ? 'signInRequired' : 'sending';
}

/** `status` applies once the deletion has started. `deleteAccount` also repeats a failed wipe. */
export function useAccountDeletion(): {
  status: DeletionStatus;
  deleteAccount: () => void;
} {
  const services = useServices();
  const stores = useStores();
  const pendingStatus = usePendingDeletionStatus();
  const wipe = useMutation({
    mutationFn: () => startAccountDeletion(services, stores),
  });

  function getStatus(): DeletionStatus {
    if (wipe.isPending) return 'wiping';
    if (wipe.isError) return 'wipeFailed';
    return pendingStatus ?? 'complete';
  }

  return { status: getStatus(), deleteAccount: () => wipe.mutate() };
}
