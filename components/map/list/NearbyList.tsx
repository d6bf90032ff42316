import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PinPickerSheet } from '@/components/location/PinPickerSheet';
import { useTabBarInset } from '@/components/navigation/tabBarLayout';
import { Banner } from '@/components/ui/Banner';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateView } from '@/components/ui/StateView';
import { TextButton } from '@/components/ui/TextButton';
import type { MapContent } from '@/hooks/useMapItems';
import type { MapLocation } from '@/hooks/useMapLocation';
import type { MapViewport } from '@/hooks/useMapViewport';
import { listByDistance } from '@/lib/domain/feeds/nearest';
import {
  containsPosition,
  getBoundsCenter,
  getLocalBounds,
} from '@/lib/domain/map/bounds';
import type { MapItem } from '@/lib/domain/map/mapItem';
import type { Position } from '@/lib/domain/position';

import { LayerNotice } from '../LayerNotice';
import { MapItemList } from './MapItemList';

interface Props {
  content: MapContent;
  viewport: MapViewport;
  location: MapLocation;
  onSelect: (item: MapItem) => void;
}

/** The map's items, nearest to the angler first, or to the map's center when the angler is not in view. */
export function NearbyList({
  content,
  viewport,
  location,
  onSelect,
}: Props): ReactElement {
  const { itemsByKind, status, retryLoad } = content;
  const { visibleBounds } = viewport;
  const { userPosition } = location;
  const tabBarInset = useTabBarInset();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isUserInView =
    userPosition !== null && containsPosition(visibleBounds, userPosition);
  const items = useMemo(() => {
    const origin = isUserInView ? userPosition : getBoundsCenter(visibleBounds);
    return listByDistance(Object.values(itemsByKind).flat(), origin);
  }, [isUserInView, itemsByKind, userPosition, visibleBounds]);

  function selectArea(position: Position | null): void {
    setIsPickerOpen(false);
    if (!position) return;
    location.cancelLocating();
    viewport.showBounds(getLocalBounds(position));
  }

  const header = (
    <View className="gap-1">
      {status === 'areaTooLarge' ? (
        <Banner
          icon="waves"
          title="Where are you fishing?"
          message="Choose an area to see its flow stations."
        />
      ) : (
        status && <LayerNotice status={status} onRetry={retryLoad} />
      )}
      <Section
        title={isUserInView ? 'Nearest to you' : 'Around this area'}
        trailing={
          <TextButton
            label="Choose area"
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
    </View>
  );
  const empty =
    status === 'loading' ? (
      <Skeleton label="Loading reports and flow stations" />
    ) : (
      <StateView
        scene="empty-map"
        title="Nothing here yet"
        message="Turn on a layer, choose another area, or log a catch with a pin."
      />
    );

  return (
    <>
      <MapItemList
        items={items}
        header={header}
        empty={empty}
        bottomInset={tabBarInset}
        onSelect={onSelect}
      />
      {isPickerOpen && (
        <PinPickerSheet
          position={null}
          onSelect={selectArea}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
