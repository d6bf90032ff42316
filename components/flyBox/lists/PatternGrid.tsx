import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { KitFly } from '@/lib/domain/catalog/fly';

import { NoFliesFound } from './NoFliesFound';
import { PatternTile } from './PatternTile';

interface Props {
  flies: readonly KitFly[];
  header?: ReactElement;
  bottomInset?: number;
  onSelect: (fly: KitFly) => void;
}

export function PatternGrid({
  flies,
  header,
  bottomInset = 0,
  onSelect,
}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <FlashList
      data={flies}
      numColumns={isLargeText ? 1 : 2}
      keyExtractor={({ id }) => id}
      renderItem={({ item: fly }) => (
        <PatternTile fly={fly} onPress={() => onSelect(fly)} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={NoFliesFound}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: 12,
        paddingBottom: bottomInset,
      }}
    />
  );
}
