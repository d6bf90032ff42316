import type { ComponentProps, ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { SyncState } from '@/lib/storage/storedValues';

const BADGES: Record<SyncState, ComponentProps<typeof Badge>> = {
  local: {
    label: 'On this phone',
    icon: 'cellphone',
    tone: 'muted-foreground',
  },
  pending: {
    label: 'Waiting to sync',
    icon: 'cloud-upload-outline',
    tone: 'warning',
  },
  synced: { label: 'Synced', icon: 'cloud-check-outline', tone: 'success' },
  failed: { label: 'Sync failed', icon: 'cloud-alert-outline', tone: 'danger' },
};

export function SyncStateLabel({
  syncState,
}: {
  syncState: SyncState;
}): ReactElement {
  return <Badge {...BADGES[syncState]} />;
}
