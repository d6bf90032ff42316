import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback, useEffect } from 'react';

import {
  runPendingWipe,
  sendPendingDeletions,
  startAccountDeletion,
} from '@/lib/account/accountDeletion';
import { isAccountDeleted } from '@/lib/api/account';
import { getBackoffMs } from '@/lib/sync/syncFailure';
import { showToast } from '@/lib/toast';

import { usePendingDeletionUserIds } from './useAccountDeletion';
import { useServices, useStores } from './useAppContext';
import { useIsOnline } from './useConnection';
import { useRefreshProfile } from './useRefreshProfile';
import { useAuthenticatedUserId } from './useSession';
import { useSyncTask } from './useSync';

/** Resumes an interrupted wipe at launch, and sends queued requests while online. */
function useDeletionQueue(): void {
  const services = useServices();
  const stores = useStores();
  const userIds = usePendingDeletionUserIds();
  const authenticatedUserId = useAuthenticatedUserId();
  const isOnline = useIsOnline();

  useEffect(() => {
    // The next launch repeats a failed wipe.
    runPendingWipe(services, stores).catch(() => undefined);
  }, [services, stores]);

  useQuery({
    // A new key cancels the retries of the previous one.
    queryKey: ['pendingDeletions', userIds, authenticatedUserId, isOnline],
    async queryFn() {
      await sendPendingDeletions(services.firebase, stores.session);
      return null;
    },
    enabled: isOnline && userIds.length > 0,
    retry: true,
    retryDelay: (retryCount) => getBackoffMs(retryCount + 1),
  });
}

/** Wipes this device when another one has deleted the account. Only the server's marker proves that. */
function useDeletionMarkerCheck(): void {
  const services = useServices();
  const stores = useStores();

  const checkMarker = useCallback(
    async (userId: string) => {
      const isDeleted = await isAccountDeleted(
        services.firebase.firestore,
        userId
      );
      const isCurrentUser =
        stores.session.getState().account?.userId === userId;
      if (!isDeleted || !isCurrentUser) return;

      if (router.canDismiss()) router.dismissAll();
      await startAccountDeletion(services, stores);
      showToast({
        tone: 'danger',
        title: 'This account was deleted',
        message: 'Its journal and photos are now erased from this phone too.',
      });
    },
    [services, stores]
  );
  useSyncTask('beforePull', checkMarker);
}

/** Keeps the profile up to date and completes account deletions, whichever screen is mounted. */
export function useAccountLifecycle(): void {
  useSyncTask('afterPull', useRefreshProfile());
  useDeletionMarkerCheck();
  useDeletionQueue();
}
