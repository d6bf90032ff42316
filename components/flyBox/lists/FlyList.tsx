import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FlyCard } from '@/components/flies/FlyCard';
import type { FlyInventory } from '@/lib/domain/flyBox/flyInventory';
import { formatFlyTraits } from '@/lib/domain/flyBox/formatFly';
import type { Fly } from '@/lib/domain/records/flyBox';
import { SCREEN_PADDING } from '@/lib/theme/tokens';

interface Props {
  flies: readonly Fly[];
  inventory: FlyInventory;
  emptyState: ReactElement;
  footer?: ReactElement;
  bottomInset: number;
  /** The default opens Fly Detail. */
  onSelect?: (fly: Fly) => void;
}

export function FlyList({
  flies,
  inventory,
  emptyState,
  footer,
  bottomInset,
  onSelect,
}: Props): ReactElement {
  function renderFly({ item: fly }: { item: Fly }): ReactElement {
    return (
      <View className="pb-2">
        <FlyCard
          fly={fly}
          slot={inventory.stockedSlotsByFlyId.get(fly.id)}
          detail={formatFlyTraits(fly)}
          onPress={onSelect && (() => onSelect(fly))}
        />
      </View>
    );
  }

  return (
    <FlashList
      data={flies}
      keyExtractor={({ id }) => id}
      renderItem={renderFly}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      // By default, a fly that is inserted first would be above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingTop: 4,
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: bottomInset,
      }}
    />
  );
}
