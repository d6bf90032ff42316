import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { RecordPhoto } from '@/components/photos/RecordPhoto';
import { SyncStateLabel } from '@/components/sync/SyncStateLabel';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useHatchInsect } from '@/hooks/useHatchInsect';
import { useWaterName } from '@/hooks/useWaters';
import type { Match } from '@/lib/domain/records/hatch';
import { formatAtOffset } from '@/lib/domain/time';
import type { StoredRecord } from '@/lib/storage/storedValues';

interface Props {
  hatch: StoredRecord<'hatches'>;
  latestMatch: Match | undefined;
}

export const HatchCard = memo(function HatchCard({
  hatch,
  latestMatch,
}: Props): ReactElement {
  const { name, photoRemoteKey, thumbnail } = useHatchInsect(hatch);
  const waterName = useWaterName(hatch.waterBodyId);
  const time = formatAtOffset(
    hatch.observedAt,
    hatch.utcOffsetMinutes,
    'h:mm a'
  );
  const locationText = waterName ?? (hatch.lat === null && 'No pin');
  const topFly = latestMatch?.flySnapshots[0];
  const flyText = topFly && `${topFly.name} #${topFly.hookSize}`;
  const label = [
    name,
    time,
    locationText,
    flyText,
    hatch.syncState !== 'synced' && 'not synced',
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <TouchableCard
      label={label}
      onPress={() => router.push(`/hatches/${hatch.id}`)}
      className="flex-row items-center gap-3 p-2"
    >
      <RecordPhoto
        photoRemoteKey={photoRemoteKey}
        placeholder={thumbnail}
        className="h-24 w-28"
      />
      <View className="flex-1 gap-0.5">
        <Text variant="subheading">{name}</Text>
        <Text variant="detail" color="muted-foreground" numberOfLines={2}>
          {[time, locationText].filter(Boolean).join(' · ')}
        </Text>
        {flyText !== undefined && (
          <View className="flex-row items-center gap-1 pb-0.5">
            <Icon name="hook" size={14} color="accent" />
            <Text variant="tag" numberOfLines={1} className="flex-1">
              {flyText}
            </Text>
          </View>
        )}
        <SyncStateLabel syncState={hatch.syncState} />
      </View>
    </TouchableCard>
  );
});
