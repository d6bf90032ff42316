import type { ReactElement } from 'react';

import { PendingItemList } from '@/components/sync/PendingItemList';
import { SyncActionButton } from '@/components/sync/SyncActionButton';
import { RecordsGate } from '@/components/ui/RecordsGate';
import { Screen } from '@/components/ui/Screen';

export default function SyncScreen(): ReactElement {
  return (
    <Screen title="Sync" isScrollable={false} footer={<SyncActionButton />}>
      <RecordsGate subject="your records" isStandalone>
        <PendingItemList />
      </RecordsGate>
    </Screen>
  );
}
