import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { usePendingItems, useRetryItems, useSyncStatus } from '@/hooks/useSync';

export function SyncActionButton(): ReactElement {
  const { isSignedIn, isOnline, isSyncing, failedCount } = useSyncStatus();
  const items = usePendingItems();
  const retryItems = useRetryItems();

  if (!isSignedIn) {
    return (
      <Button label="Sign in to sync" onPress={() => router.push('/sign-in')} />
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
