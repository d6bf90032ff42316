import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RecordPhoto } from '@/components/photos/RecordPhoto';
import { SyncStateLabel } from '@/components/sync/SyncStateLabel';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useWaterName } from '@/hooks/useWaters';
import { formatAtOffset } from '@/lib/domain/time';
import type { StoredRecord } from '@/lib/storage/storedValues';

interface Props {
  record: StoredRecord<'hatches'> | StoredRecord<'catches'>;
  href: Href;
  title: string;
  instant: number;
  photoRemoteKey: string | null;
  illustration: number;
  sizeText?: string | null;
  flyText?: string | null;
}

/** One row of the Hatch Log or the Catch Log. */
export function RecordCard({
  record,
  href,
  title,
  instant,
  photoRemoteKey,
  illustration,
  sizeText = null,
  flyText = null,
}: Props): ReactElement {
  const time = formatAtOffset(instant, record.utcOffsetMinutes, 'h:mm a');
  const location =
    useWaterName(record.waterBodyId) ?? (record.lat === null && 'No pin');
  const syncText = record.syncState !== 'synced' && 'not synced';

  return (
    <TouchableCard
      label={[title, sizeText, time, location, flyText, syncText]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.push(href)}
      className="flex-row items-center gap-3 p-2"
    >
      <RecordPhoto
        photoRemoteKey={photoRemoteKey}
        placeholder={illustration}
        className="h-24 w-28"
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2 pr-1">
          <Text variant="subheading" numberOfLines={2} className="shrink">
            {title}
          </Text>
          {sizeText !== null && (
            <Text variant="tag" color="accent" className="shrink">
              {sizeText}
            </Text>
          )}
        </View>
        <Text variant="detail" color="muted-foreground" numberOfLines={2}>
          {location ? `${time} · ${location}` : time}
        </Text>
        {flyText !== null && (
          <View className="flex-row items-center gap-1 pb-0.5">
            <Icon name="hook" size={14} color="accent" />
            <Text variant="tag" numberOfLines={1} className="flex-1">
              {flyText}
            </Text>
          </View>
        )}
        <SyncStateLabel syncState={record.syncState} />
      </View>
    </TouchableCard>
  );
}
