import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getSyncSummary } from '@/components/sync/getSyncSummary';
import { SyncActionButton } from '@/components/sync/SyncActionButton';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useSyncStatus } from '@/hooks/useSync';

import { SceneThumbnail } from './SceneThumbnail';

export function SyncCard(): ReactElement {
  const { scene, title, message } = getSyncSummary(useSyncStatus());
  return (
    <Card className="gap-1 px-3 pb-3 pt-1">
      <ListRow
        title={title}
        subtitle={message}
        leading={<SceneThumbnail scene={scene} />}
        onPress={() => router.push('/sync')}
      />
      <SyncActionButton />
    </Card>
  );
}
