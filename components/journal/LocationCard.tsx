import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SceneThumbnail } from '@/components/account/SceneThumbnail';
import { PinPicture } from '@/components/location/PinPicture';
import {
  RecordPinPicker,
  type LocatedRecordProps,
} from '@/components/location/RecordPinPicker';
import { PinMap } from '@/components/map/PinMap';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useDisplayUnits } from '@/hooks/useSession';
import { useWaterName } from '@/hooks/useWaters';
import { formatCoordinates } from '@/lib/domain/journal/coordinates';
import { formatAccuracy } from '@/lib/domain/journal/distance';
import { getPosition } from '@/lib/domain/position';

export function LocationCard({
  collection,
  record,
}: LocatedRecordProps): ReactElement {
  const waterName = useWaterName(record.waterBodyId);
  const accuracy = formatAccuracy(record.accuracyM, useDisplayUnits());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const position = getPosition(record);

  if (!position) {
    return (
      <Card className="gap-1 px-3 pb-3 pt-1">
        <ListRow
          title={waterName ?? 'No pin yet'}
          subtitle="Set a pin to find this spot again."
          leading={<SceneThumbnail scene="location" />}
        />
        <Button
          label="Set pin"
          icon="map-marker-plus-outline"
          variant="secondary"
          onPress={() => setIsPickerOpen(true)}
        />
        {isPickerOpen && (
          <RecordPinPicker
            collection={collection}
            record={record}
            onClose={() => setIsPickerOpen(false)}
          />
        )}
      </Card>
    );
  }

  return (
    <Card className="p-2">
      <PinMap position={position} fallback={<PinPicture className="h-36" />} />
      <View className="gap-1 px-2 pb-2 pt-3">
        {waterName !== undefined && (
          <Text variant="subheading">{waterName}</Text>
        )}
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text
            selectable
            variant="detail"
            color="muted-foreground"
            className="shrink"
          >
            {formatCoordinates(position)}
          </Text>
          {accuracy !== undefined && (
            <Badge label={accuracy} icon="crosshairs-gps" />
          )}
        </View>
      </View>
    </Card>
  );
}
