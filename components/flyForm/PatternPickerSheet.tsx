import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PatternGrid } from '@/components/flyBox/lists/PatternGrid';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useCatalog } from '@/hooks/useCatalog';
import { useFlyInventory } from '@/hooks/useFlyInventory';
import type { KitFly } from '@/lib/domain/catalog/fly';
import { searchFlies } from '@/lib/domain/flyBox/searchFlies';
import type { Fly } from '@/lib/domain/records/flyBox';

interface Props {
  title: string;
  onSelect: (fly: KitFly) => void;
  onClose: () => void;
}

/** Returns the first catalog fly of each pattern and color. */
function listColorVariants(flies: readonly Fly[]): KitFly[] {
  const fliesByIllustrationId = new Map<string, KitFly>();
  for (const fly of flies) {
    if (fly.owner === 'kit' && !fliesByIllustrationId.has(fly.illustrationId))
      fliesByIllustrationId.set(fly.illustrationId, fly);
  }
  return [...fliesByIllustrationId.values()];
}

export function PatternPickerSheet({
  title,
  onSelect,
  onClose,
}: Props): ReactElement {
  const catalog = useCatalog();
  const inventory = useFlyInventory();
  const [query, setQuery] = useState('');
  const flies = useMemo(
    () => listColorVariants(searchFlies(catalog, inventory, query)),
    [catalog, inventory, query]
  );

  return (
    <Sheet title={title} isScrollable={false} onClose={onClose}>
      <View className="px-4 pb-2">
        <SearchField
          label="Search patterns"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <PatternGrid key={query} flies={flies} onSelect={onSelect} />
    </Sheet>
  );
}
