import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SearchField } from '@/components/ui/SearchField';
import { useCatalog } from '@/hooks/useCatalog';
import { useFlyInventory } from '@/hooks/useFlyInventory';
import type { FlyType } from '@/lib/domain/angling';
import { searchFlies } from '@/lib/domain/flyBox/searchFlies';
import type { Fly } from '@/lib/domain/records/flyBox';

import { FlyList } from './FlyList';
import { FlyTypeChips } from './FlyTypeChips';
import { NoFliesFound } from './NoFliesFound';

interface Props {
  autoFocus?: boolean;
  bottomInset?: number;
  /** The default opens Fly Detail. */
  onSelect?: (fly: Fly) => void;
}

export function FlySearch({
  autoFocus,
  bottomInset = 0,
  onSelect,
}: Props): ReactElement {
  const catalog = useCatalog();
  const inventory = useFlyInventory();
  const [query, setQuery] = useState('');
  const [flyType, setFlyType] = useState<FlyType | null>(null);
  const flies = useMemo(
    () =>
      searchFlies(catalog, inventory, query).filter(
        ({ type }) => flyType === null || type === flyType
      ),
    [catalog, flyType, inventory, query]
  );

  return (
    <>
      <View className="gap-1.5 px-4 pb-1">
        <SearchField
          label="Search by name, insect or size"
          value={query}
          onChangeText={setQuery}
          autoFocus={autoFocus}
        />
        <FlyTypeChips value={flyType} onChange={setFlyType} />
      </View>
      <FlyList
        // A new list starts at the top, where the best matches are.
        key={`${flyType}:${query}`}
        flies={flies}
        inventory={inventory}
        emptyState={<NoFliesFound />}
        bottomInset={bottomInset}
        onSelect={onSelect}
      />
    </>
  );
}
