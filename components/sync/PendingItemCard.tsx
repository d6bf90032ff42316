import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FlyPicture } from '@/components/flies/FlyPicture';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/useCatalog';
import { useRecord } from '@/hooks/useRecords';
import { useRetryItems } from '@/hooks/useSync';
import type { PendingItem } from '@/lib/storage/pendingQueue';
import type { SyncFailure } from '@/lib/storage/storedValues';

import { describeRecord } from './describeRecord';

const PHOTO_FAILURE_CAUSES: Record<SyncFailure, string> = {
  unreachable: "The photo didn't upload after several tries",
  refused: "Riseform didn't accept the photo",
  storage: "The photo couldn't be read",
};

function getCause(
  { record, photoUpload }: PendingItem,
  pendingCause: string
): string {
  if (record.syncState === 'failed')
    return "Riseform didn't accept this change";
  if (photoUpload?.failure) return PHOTO_FAILURE_CAUSES[photoUpload.failure];
  return record.syncState === 'synced'
    ? 'Photo waiting to upload'
    : pendingCause;
}

interface Props {
  item: PendingItem;
  pendingCause: string;
}

export function PendingItemCard({ item, pendingCause }: Props): ReactElement {
  const { record, hasFailed } = item;
  const retryItems = useRetryItems();
  const identification = useRecord(
    'identifications',
    'identificationId' in record ? record.identificationId : null
  );
  const { kind, title, illustration } = describeRecord(
    useCatalog(),
    item,
    identification
  );

  return (
    <Card className="mb-2.5 flex-row items-center gap-3 p-2.5">
      {'owner' in record ? (
        <FlyPicture fly={record} className="h-16 w-20" />
      ) : (
        <Illustration source={illustration} className="h-16 w-20" />
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="muted-foreground">
          {kind} · {format(record.updatedAt, 'MMM d, h:mm a')}
        </Text>
        <Text variant="tag" color={hasFailed ? 'danger' : 'warning'}>
          {getCause(item, pendingCause)}
        </Text>
      </View>
      {hasFailed && (
        <IconButton
          label={`Retry ${title}`}
          icon="refresh"
          variant="secondary"
          onPress={() => void retryItems([item])}
        />
      )}
    </Card>
  );
}
