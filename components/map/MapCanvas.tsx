import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import {
  IDENTIFY_BUTTON_OVERHANG,
  useTabBarInset,
} from '@/components/navigation/tabBarLayout';
import type { MapLocation } from '@/hooks/useMapLocation';
import type { MapViewport } from '@/hooks/useMapViewport';
import type { Bounds } from '@/lib/domain/feeds/gridCell';
import { panBounds } from '@/lib/domain/map/bounds';
import { clusterItems, getExpansionBounds } from '@/lib/domain/map/clusters';
import {
  getItemKey,
  type MapItem,
  type MapItemsByKind,
} from '@/lib/domain/map/mapItem';
import type { MapService } from '@/lib/services/map';

import { ClusterMarker } from './markers/ClusterMarker';
import { getMarkerStyle } from './markers/markerStyles';
import { SameSpotSheet } from './sheets/SameSpotSheet';

/** Each puts a selected marker at the top of the map, above its sheet. */
const TOP_RATIOS_BY_ANCHOR_Y = { 0: 0.015, 0.5: 0.055, 1: 0.1 };

interface Props {
  map: MapService;
  viewport: MapViewport;
  location: MapLocation;
  itemsByKind: MapItemsByKind;
  selectedItem: MapItem | null;
  onSelect: (item: MapItem | null) => void;
}

export function MapCanvas({
  map,
  viewport,
  location,
  itemsByKind,
  selectedItem,
  onSelect,
}: Props): ReactElement {
  const isFocused = useIsFocused();
  const tabBarInset = useTabBarInset();
  const [sameSpotItems, setSameSpotItems] = useState<MapItem[] | null>(null);
  const clusters = useMemo(
    () => clusterItems(Object.values(itemsByKind), viewport.visibleBounds),
    [itemsByKind, viewport.visibleBounds]
  );

  function selectItem(item: MapItem): void {
    const topRatio = TOP_RATIOS_BY_ANCHOR_Y[getMarkerStyle(item, 1).anchorY];
    setSameSpotItems(null);
    onSelect(item);
    viewport.showBounds(panBounds(viewport.visibleBounds, item, topRatio));
  }

  const openCluster = useLatestCallback((firstItem: MapItem): void => {
    location.cancelLocating();
    const cluster = clusters.find(([item]) => item === firstItem) ?? [
      firstItem,
    ];
    const expansionBounds = getExpansionBounds(cluster);
    if (cluster.length === 1) return selectItem(firstItem);

    onSelect(null);
    if (expansionBounds) viewport.showBounds(expansionBounds);
    else setSameSpotItems(cluster);
  });

  function handleBoundsChange(bounds: Bounds, isGesture: boolean): void {
    if (isGesture) location.cancelLocating();
    viewport.setVisibleBounds(bounds);
  }

  return (
    <View className="absolute inset-0 overflow-hidden rounded-t-3xl bg-surface-muted">
      <map.View
        targetBounds={viewport.targetBounds}
        bottomInset={tabBarInset - IDENTIFY_BUTTON_OVERHANG}
        // The location dot keeps GPS on, and a tab stays mounted.
        userPosition={isFocused ? location.userPosition : null}
        onBoundsChange={handleBoundsChange}
        onPress={() => onSelect(null)}
      >
        {clusters.map((cluster) => (
          <ClusterMarker
            key={getItemKey(cluster[0])}
            map={map}
            firstItem={cluster[0]}
            itemCount={cluster.length}
            isSelected={selectedItem !== null && cluster.includes(selectedItem)}
            onPress={openCluster}
          />
        ))}
      </map.View>
      {sameSpotItems && (
        <SameSpotSheet
          items={sameSpotItems}
          onSelect={selectItem}
          onClose={() => setSameSpotItems(null)}
        />
      )}
    </View>
  );
}
