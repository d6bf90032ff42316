import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useRecords } from '@/hooks/useRecords';
import { useCountsByWaterId } from '@/hooks/useWaters';
import { formatCount } from '@/lib/domain/formatCount';
import type { WaterBody } from '@/lib/domain/records/waterBody';

import { NoWatersView } from './NoWatersView';
import { WaterCard } from './WaterCard';
import { WaterList } from './WaterList';

export function SavedWaters(): ReactElement {
  const waters = useRecords('waterBodies');
  const hatchCounts = useCountsByWaterId('hatches');
  const catchCounts = useCountsByWaterId('catches');

  function renderWater({
    id,
    name,
    lat,
    flowStationName,
  }: WaterBody): ReactElement {
    const hatchCountText = formatCount(
      hatchCounts.get(id) ?? 0,
      'hatch',
      'hatches'
    );
    const catchCountText = formatCount(
      catchCounts.get(id) ?? 0,
      'catch',
      'catches'
    );
    return (
      <WaterCard
        name={name}
        detail={`${hatchCountText} · ${catchCountText}`}
        onPress={() => router.push(`/waters/${id}`)}
      >
        {flowStationName !== null && (
          <Text variant="caption" color="primary">
            Gauge: {flowStationName}
          </Text>
        )}
        {lat === null && <Badge label="No pin" icon="map-marker-off-outline" />}
      </WaterCard>
    );
  }

  if (waters.length === 0) {
    return (
      <ScrollContent bottomInset={0}>
        <NoWatersView />
      </ScrollContent>
    );
  }
  return <WaterList waters={waters} renderWater={renderWater} />;
}
