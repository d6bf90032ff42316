import { router } from 'expo-router';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTabBarInset } from '@/components/navigation/tabBarLayout';
import { Section } from '@/components/ui/Section';
import { useCatalog } from '@/hooks/useCatalog';
import type { FlyType } from '@/lib/domain/angling';
import { expandPattern } from '@/lib/domain/catalog/flyPattern';
import { formatCount } from '@/lib/domain/formatCount';

import { FlyTypeChips } from './FlyTypeChips';
import { PatternGrid } from './PatternGrid';

/** Every catalog pattern in its default color and size, below `header`. */
export function AllPatterns({ header }: { header: ReactNode }): ReactElement {
  const { flyPatterns } = useCatalog();
  const [flyType, setFlyType] = useState<FlyType | null>(null);
  const flies = useMemo(
    () =>
      flyPatterns
        .filter(({ type }) => flyType === null || type === flyType)
        .map((pattern) => expandPattern(pattern)[0]),
    [flyPatterns, flyType]
  );

  return (
    <PatternGrid
      flies={flies}
      header={
        <View className="gap-4 p-1">
          {header}
          <Section title={`Browse ${formatCount(flies.length, 'pattern')}`}>
            <FlyTypeChips value={flyType} onChange={setFlyType} />
          </Section>
        </View>
      }
      bottomInset={useTabBarInset()}
      onSelect={({ id }) => router.push(`/flies/${id}`)}
    />
  );
}
