import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { RecordPhoto } from '@/components/photos/RecordPhoto';
import { SyncStateLabel } from '@/components/sync/SyncStateLabel';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDisplayUnits } from '@/hooks/useSession';
import { useWaterName } from '@/hooks/useWaters';
import {
  formatCatchFly,
  formatCatchSize,
  formatCatchTime,
} from '@/lib/domain/catches/formatCatch';
import type { StoredRecord } from '@/lib/storage/storedValues';

import { getSpeciesPicture } from './getSpeciesPicture';

export const CatchCard = memo(function CatchCard({
  record,
}: {
  record: StoredRecord<'catches'>;
}): ReactElement {
  const { id, species, syncState } = record;
  const size = formatCatchSize(record, useDisplayUnits());
  const time = formatCatchTime(record, 'h:mm a');
  const location =
    useWaterName(record.waterBodyId) ?? (record.lat === null && 'No pin');
  const fly = formatCatchFly(record);

  return (
    <TouchableCard
      label={[
        species,
        size,
        time,
        location,
        fly,
        syncState !== 'synced' && 'not synced',
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.push(`/catches/${id}`)}
      className="flex-row items-center gap-3 p-2"
    >
      <RecordPhoto
        photoRemoteKey={record.photoRemoteKey}
        placeholder={getSpeciesPicture(species)}
        className="h-24 w-28"
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2 pr-1">
          <Text variant="subheading" numberOfLines={2} className="shrink">
            {species}
          </Text>
          {size !== null && (
            <Text variant="tag" color="accent" className="shrink">
              {size}
            </Text>
          )}
        </View>
        <Text variant="detail" color="muted-foreground" numberOfLines={2}>
          {location ? `${time} · ${location}` : time}
        </Text>
        {fly !== null && (
          <View className="flex-row items-center gap-1 pb-0.5">
            <Icon name="hook" size={14} color="accent" />
            <Text variant="tag" numberOfLines={1} className="flex-1">
              {fly}
            </Text>
          </View>
        )}
        <SyncStateLabel syncState={syncState} />
      </View>
    </TouchableCard>
  );
});
