import { skipToken, useQuery } from '@tanstack/react-query';

import { resolvePhotoUri } from '@/lib/sync/resolvePhotoUri';

import { useServices, useStores } from './useAppContext';
import { useOwnerId } from './useSession';
import { useSyncTask } from './useSync';

/** The other device may not have uploaded the photo yet. */
const MISSING_PHOTO_POLL_MS = 30_000;

interface PhotoUri {
  uri: string | null;
  status: 'none' | 'loading' | 'ready' | 'unavailable';
}

/** Returns the local file of a record's photo, and downloads it when this device has none. */
export function usePhotoUri(photoRemoteKey: string | null): PhotoUri {
  const services = useServices();
  const { connection, session } = useStores();
  const ownerId = useOwnerId();

  function canDownload(): boolean {
    return (
      connection.getState().isOnline &&
      session.getState().account?.userId === ownerId
    );
  }

  const {
    data: uri,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['photoUri', ownerId, photoRemoteKey],
    queryFn:
      photoRemoteKey === null
        ? skipToken
        : () => resolvePhotoUri(services, photoRemoteKey, canDownload),
    refetchInterval: ({ state }) =>
      state.data ? false : MISSING_PHOTO_POLL_MS,
  });
  useSyncTask('afterPull', async () => {
    // Not awaited, so that a download does not delay the sync.
    if (photoRemoteKey !== null && !uri) void refetch({ cancelRefetch: false });
  });

  if (photoRemoteKey === null) return { uri: null, status: 'none' };
  if (uri) return { uri, status: 'ready' };
  return { uri: null, status: isPending ? 'loading' : 'unavailable' };
}
