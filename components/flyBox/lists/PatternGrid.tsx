import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { KitFly } from '@/lib/domain/catalog/fly';

import { NoFliesFound } from './NoFliesFound';
import { PatternTile } from './PatternTile';

/** Above it, a long word of a pattern's name does not fit half the screen. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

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
  const { fontScale } = useWindowDimensions();
  return (
    <FlashList
      data={flies}
      numColumns={fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2}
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
