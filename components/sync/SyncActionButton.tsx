import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useIsSessionRevoked } from '@/hooks/useSession';
import { usePendingItems, useRetryItems, useSyncStatus } from '@/hooks/useSync';

export function SyncActionButton(): ReactElement {
  const { isSignedIn, isOnline, isSyncing, failedCount } = useSyncStatus();
  const isSessionRevoked = useIsSessionRevoked();
  const items = usePendingItems();
  const retryItems = useRetryItems();

  if (!isSignedIn || isSessionRevoked) {
    return (
      <Button
        label={isSignedIn ? 'Sign in again' : 'Sign in to sync'}
        onPress={() => router.push('/welcome')}
      />
    );
  }
  return (
    <Button
      label={failedCount > 0 ? 'Retry all' : 'Sync now'}
      icon="sync"
      isDisabled={!isOnline}
      isLoading={isOnline && isSyncing}
      onPress={() => void retryItems(items)}
    />
  );
}
