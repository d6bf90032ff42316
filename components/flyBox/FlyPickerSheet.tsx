import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FlyCard } from '@/components/flies/FlyCard';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { StateView } from '@/components/ui/StateView';
import { useCatalog } from '@/hooks/useCatalog';
import { useFlyInventory } from '@/hooks/useFlyInventory';
import { BODY_COLOR_LABELS, FLY_TYPE_LABELS } from '@/lib/domain/angling';
import { searchFlies } from '@/lib/domain/flyBox/searchFlies';
import type { Fly } from '@/lib/domain/records/flyBox';
import { SCREEN_PADDING } from '@/lib/theme/tokens';

interface Props {
  onSelect: (fly: Fly) => void;
  onClose: () => void;
}

export function FlyPickerSheet({ onSelect, onClose }: Props): ReactElement {
  const catalog = useCatalog();
  const inventory = useFlyInventory();
  const [query, setQuery] = useState('');
  const flies = useMemo(
    () => searchFlies(catalog, inventory, query),
    [catalog, inventory, query]
  );

  function renderFly({ item: fly }: { item: Fly }): ReactElement {
    return (
      <View className="pb-2">
        <FlyCard
          fly={fly}
          slot={inventory.stockedSlotsByFlyId.get(fly.id)}
          detail={`${FLY_TYPE_LABELS[fly.type]} · ${BODY_COLOR_LABELS[fly.color]}`}
          onPress={() => onSelect(fly)}
        />
      </View>
    );
  }

  return (
    <Sheet title="Which fly?" isScrollable={false} onClose={onClose}>
      <View className="px-4 pb-3">
        <SearchField
          label="Search by name, insect or size"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        // A new list starts at the top, where the best matches are.
        key={query}
        data={flies}
        keyExtractor={({ id }) => id}
        renderItem={renderFly}
        ListEmptyComponent={
          <StateView
            scene="empty-search"
            title="No flies match"
            message="Try a shorter name, an insect or a hook size."
          />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING }}
      />
    </Sheet>
  );
}
