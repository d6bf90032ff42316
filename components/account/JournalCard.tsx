import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useRecords } from '@/hooks/useRecords';
import { formatCount } from '@/lib/domain/formatCount';

import { ExportRow } from './ExportRow';
import { SceneThumbnail } from './SceneThumbnail';

export function JournalCard(): ReactElement {
  const waterCount = useRecords('waterBodies').length;
  return (
    <Card className="px-3 py-1">
      <ListRow
        title="Saved waters"
        subtitle={
          waterCount > 0
            ? formatCount(waterCount, 'water')
            : 'Your rivers and lakes'
        }
        leading={<SceneThumbnail scene="empty-water" />}
        onPress={() => router.push('/waters')}
      />
      <View className="h-px bg-border" />
      <ExportRow />
    </Card>
  );
}
