import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TabScreen } from '@/components/ui/TabScreen';
import { useServices } from '@/hooks/useAppContext';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useMapItems } from '@/hooks/useMapItems';
import { useMapLayers } from '@/hooks/useMapLayers';
import { useMapLocation } from '@/hooks/useMapLocation';
import { useMapSelection } from '@/hooks/useMapSelection';
import { useMapViewport } from '@/hooks/useMapViewport';
import { getLocalBounds } from '@/lib/domain/map/bounds';

import { LayerChips } from './LayerChips';
import { NearbyList } from './list/NearbyList';
import { LocateButton } from './LocateButton';
import { MapCanvas } from './MapCanvas';
import { MapNotice } from './MapNotice';
import { MapItemSheet } from './sheets/MapItemSheet';

export function HatchMap(): ReactElement {
  const { map } = useServices();
  const { isGuide } = useEntitlement();
  const { layers, toggleLayer } = useMapLayers();
  const viewport = useMapViewport();
  const location = useMapLocation((position) =>
    viewport.showBounds(getLocalBounds(position))
  );
  const content = useMapItems(layers, viewport.visibleBounds);
  const [selectedItem, selectItem] = useMapSelection(content.itemsByKind);
  const [isListChosen, setIsListChosen] = useState(false);
  const isMapShown = map !== null && !isListChosen;

  function toggleList(): void {
    // The map view unmounts, and mounts again at its target bounds.
    viewport.showBounds(viewport.visibleBounds);
    selectItem(null);
    setIsListChosen(!isListChosen);
  }

  const headerButtons = (
    <>
      {map && (
        <IconButton
          label={isMapShown ? 'Show list' : 'Show map'}
          icon={isMapShown ? 'format-list-bulleted' : 'map-outline'}
          onPress={toggleList}
        />
      )}
      {isGuide && (
        <IconButton
          label="Report a hatch"
          icon="plus"
          variant="primary"
          onPress={() => router.push('/report')}
        />
      )}
    </>
  );

  return (
    <>
      <TabScreen title="Hatch Map" trailing={headerButtons}>
        <View className="px-4 pb-2">
          <LayerChips layers={layers} onToggle={toggleLayer} />
        </View>
        {isMapShown ? (
          <View className="flex-1 px-4 pt-3">
            <MapCanvas
              map={map}
              viewport={viewport}
              location={location}
              itemsByKind={content.itemsByKind}
              selectedItem={selectedItem}
              onSelect={selectItem}
            />
            {!selectedItem && (
              <MapNotice
                content={content}
                visibleBounds={viewport.visibleBounds}
                isLocating={location.isLocating}
              />
            )}
            <LocateButton onPress={location.locateUser} />
          </View>
        ) : (
          <NearbyList
            content={content}
            viewport={viewport}
            location={location}
            onSelect={selectItem}
          />
        )}
      </TabScreen>
      {selectedItem && (
        <MapItemSheet item={selectedItem} onClose={() => selectItem(null)} />
      )}
    </>
  );
}
