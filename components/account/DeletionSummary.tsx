import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FISH_ILLUSTRATIONS } from '@/assets/illustrations/fish';
import { FLY_ILLUSTRATIONS } from '@/assets/illustrations/flies';
import { INSECT_THUMBNAILS } from '@/assets/illustrations/insects';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { useRecords, useRecordsStatus } from '@/hooks/useRecords';
import { formatCount } from '@/lib/domain/formatCount';

/** Counts what a deletion removes. Renders nothing until the records have loaded. */
export function DeletionSummary(): ReactElement | null {
  const { status } = useRecordsStatus();
  const hatchCount = useRecords('hatches').length;
  const catchCount = useRecords('catches').length;
  const flyCount = useRecords('flies').length;
  if (status !== 'ready') return null;

  const tiles = [
    {
      label: formatCount(hatchCount, 'hatch', 'hatches'),
      picture: INSECT_THUMBNAILS['mayfly-dun'],
    },
    {
      label: formatCount(catchCount, 'catch', 'catches'),
      picture: FISH_ILLUSTRATIONS['brook-trout'],
    },
    {
      label: formatCount(flyCount, 'custom fly', 'custom flies'),
      picture: FLY_ILLUSTRATIONS['elk-hair-caddis-tan'],
    },
  ];
  return (
    <Card className="flex-row gap-2.5 p-3">
      {tiles.map(({ label, picture }) => (
        <View key={label} className="flex-1 gap-1.5">
          <Illustration source={picture} className="h-16" />
          <Text variant="tag" className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}
