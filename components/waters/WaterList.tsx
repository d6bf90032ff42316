import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SearchField } from '@/components/ui/SearchField';
import { StateView } from '@/components/ui/StateView';
import { searchWaters, sortWaters } from '@/lib/domain/journal/waters';
import type { Position } from '@/lib/domain/position';
import type { WaterBody } from '@/lib/domain/records/waterBody';
import { SCREEN_PADDING } from '@/lib/theme/tokens';

const MIN_SEARCHABLE_COUNT = 7;

interface Props {
  waters: readonly WaterBody[];
  /** Lists the nearest water first. Without it, the order is by name. */
  origin?: Position | null;
  renderWater: (water: WaterBody) => ReactElement;
  header?: ReactNode;
}

export function WaterList({
  waters,
  origin = null,
  renderWater,
  header,
}: Props): ReactElement {
  const [query, setQuery] = useState('');
  const isSearchable = waters.length >= MIN_SEARCHABLE_COUNT || query !== '';

  return (
    <FlashList
      data={sortWaters(searchWaters(waters, query), origin)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View className="pb-2.5">{renderWater(item)}</View>
      )}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING }}
      ListHeaderComponent={
        <View className="gap-3 pb-2.5 pt-1">
          {header}
          {isSearchable && (
            <SearchField
              label="Search your waters"
              value={query}
              onChangeText={setQuery}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <StateView
          scene="empty-search"
          title="No water by that name"
          message="Check the spelling, or try part of the name."
        />
      }
    />
  );
}
