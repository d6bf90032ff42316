import { useCallback } from 'react';

import { refreshProfile } from '@/lib/account/refreshProfile';

import { useServices, useStores } from './useAppContext';

/** The returned function rejects when the server is unreachable or refuses the read. */
export function useRefreshProfile(): () => Promise<void> {
  const { firestore } = useServices().firebase;
  const { session } = useStores();
  return useCallback(
    () => refreshProfile(firestore, session),
    [firestore, session]
  );
}
