import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RecordPicture } from '@/components/journal/RecordPicture';
import { SyncStateLabel } from '@/components/sync/SyncStateLabel';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useHatchInsect } from '@/hooks/useHatchInsect';
import { formatAtOffset } from '@/lib/domain/time';
import type { StoredRecord } from '@/lib/storage/storedValues';

export function HatchSummary({
  hatch,
}: {
  hatch: StoredRecord<'hatches'>;
}): ReactElement {
  const { name, traits, photoRemoteKey, illustration } = useHatchInsect(hatch);
  return (
    <Card>
      <RecordPicture
        photoRemoteKey={photoRemoteKey}
        illustration={illustration}
      />
      <View className="gap-1 px-4 pb-4 pt-3">
        <Text role="heading" variant="title">
          {name}
        </Text>
        <Text variant="detail" color="muted-foreground">
          {formatAtOffset(
            hatch.observedAt,
            hatch.utcOffsetMinutes,
            'EEEE, MMMM d, yyyy · h:mm a'
          )}
        </Text>
        <View className="flex-row flex-wrap gap-2 pt-1.5">
          {traits.length > 0 && (
            <Badge label={traits.join(' · ')} tone="primary" />
          )}
          <SyncStateLabel syncState={hatch.syncState} />
        </View>
      </View>
    </Card>
  );
}
