import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RecordPicture } from '@/components/journal/RecordPicture';
import { SyncStateLabel } from '@/components/sync/SyncStateLabel';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useDisplayUnits } from '@/hooks/useSession';
import {
  formatCatchSize,
  formatCatchTime,
} from '@/lib/domain/catches/formatCatch';
import type { StoredRecord } from '@/lib/storage/storedValues';

import { getSpeciesPicture } from './getSpeciesPicture';

export function CatchSummary({
  record,
}: {
  record: StoredRecord<'catches'>;
}): ReactElement {
  const size = formatCatchSize(record, useDisplayUnits());
  return (
    <Card>
      <RecordPicture
        photoRemoteKey={record.photoRemoteKey}
        illustration={getSpeciesPicture(record.species)}
      />
      <View className="gap-1 px-4 pb-4 pt-3">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text role="heading" variant="title" className="shrink">
            {record.species}
          </Text>
          {size !== null && (
            <Text variant="heading" color="accent" className="shrink">
              {size}
            </Text>
          )}
        </View>
        <Text variant="detail" color="muted-foreground" className="pb-1.5">
          {formatCatchTime(record, 'EEEE, MMMM d, yyyy · h:mm a')}
        </Text>
        <SyncStateLabel syncState={record.syncState} />
      </View>
    </Card>
  );
}
