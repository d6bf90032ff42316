import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDisplayUnits } from '@/hooks/useSession';
import { formatDistance } from '@/lib/domain/journal/distance';
import { getItemKey, type MapItem } from '@/lib/domain/map/mapItem';
import { SCREEN_PADDING } from '@/lib/theme/tokens';

import { MapItemCard } from './MapItemCard';

interface Props {
  items: (MapItem & { distanceKm?: number })[];
  onSelect: (item: MapItem) => void;
  header?: ReactElement;
  empty?: ReactElement;
  bottomInset?: number;
}

export function MapItemList({
  items,
  onSelect,
  header,
  empty,
  bottomInset = 0,
}: Props): ReactElement {
  const units = useDisplayUnits();
  return (
    <FlashList
      data={items}
      keyExtractor={getItemKey}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => (
        <View className="pb-2.5">
          <MapItemCard
            item={item}
            distance={
              item.distanceKm === undefined
                ? undefined
                : formatDistance(item.distanceKm, units)
            }
            onPress={() => onSelect(item)}
          />
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: bottomInset,
      }}
    />
  );
}
