import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateView } from '@/components/ui/StateView';
import { useIsOnline } from '@/hooks/useConnection';
import { useFlowStations } from '@/hooks/useFlowStations';
import { useDisplayUnits } from '@/hooks/useSession';
import {
  hasFlowSensor,
  type FlowStationChoice,
} from '@/lib/domain/feeds/flowStation';
import { getBoundsAround } from '@/lib/domain/feeds/gridCell';
import { listByDistance } from '@/lib/domain/feeds/nearest';
import { formatDistance } from '@/lib/domain/journal/distance';
import type { Position } from '@/lib/domain/position';

import { FlowStationOption } from './FlowStationOption';

const MAX_DISTANCE_KM = 80;
const MAX_STATION_COUNT = 25;

interface Props {
  position: Position;
  selectedId?: string;
  onSelect: (station: FlowStationChoice) => void;
}

export function NearbyFlowStations({
  position,
  selectedId,
  onSelect,
}: Props): ReactElement {
  const isOnline = useIsOnline();
  const units = useDisplayUnits();
  const { data, isFetching, refetch } = useFlowStations(
    getBoundsAround(position, MAX_DISTANCE_KM)
  );
  const stations = listByDistance(
    data?.stations.filter(hasFlowSensor) ?? [],
    position,
    MAX_DISTANCE_KM
  );
  const retryAction = { label: 'Try again', onPress: () => void refetch() };

  if (stations.length > 0) {
    return (
      <>
        {data?.isStale && (
          <Banner
            icon="alert-outline"
            tone="warning"
            title="Some gauges may be missing"
            action={isOnline && !isFetching ? retryAction : undefined}
          />
        )}
        {stations.slice(0, MAX_STATION_COUNT).map((station) => (
          <FlowStationOption
            key={station.id}
            station={station}
            isSelected={station.id === selectedId}
            onSelect={() => onSelect({ id: station.id, name: station.name })}
          />
        ))}
      </>
    );
  }
  if (!isOnline) {
    return (
      <StateView
        scene="offline"
        title="Gauges need a connection"
        message="Save this water now and choose its gauge when you have a signal."
      />
    );
  }
  if (isFetching) return <Skeleton label="Finding gauges" />;
  if (!data || data.isStale) {
    return (
      <StateView
        scene="error"
        title="Couldn't load gauges"
        message="River readings didn't come through. Try again in a moment."
        action={retryAction}
      />
    );
  }
  return (
    <StateView
      scene="empty-water"
      title="No gauges nearby"
      message={`No USGS gauge reports flow within ${formatDistance(MAX_DISTANCE_KM, units)} of this pin. You can still type the flow on a catch.`}
    />
  );
}
