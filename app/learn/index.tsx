import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TutorialCard } from '@/components/learn/TutorialCard';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/useCatalog';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import {
  tutorialCategorySchema,
  type TutorialCategory,
} from '@/lib/domain/catalog/tutorial';
import { SCREEN_PADDING } from '@/lib/theme/tokens';

const CATEGORIES: Record<TutorialCategory, { label: string; heading: string }> =
  {
    knot: { label: 'Knots', heading: 'Knots that hold' },
    rigging: { label: 'Rigs', heading: 'A rig for every rise' },
    seasonal: { label: 'Seasons', heading: 'A year on the water' },
  };
const CATEGORY_OPTIONS = tutorialCategorySchema.options.map((value) => ({
  value,
  label: CATEGORIES[value].label,
}));
const CELL_PADDING = 6;

export default function LearnScreen(): ReactElement {
  const [category, setCategory] = useState<TutorialCategory>('knot');
  const { tutorials } = useCatalog();
  const hasFullAccess = useEntitlement().canUse('tutorials');
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();

  return (
    <Screen title="Learn" isScrollable={false}>
      <View className="px-4 pb-2 pt-1">
        <SegmentedControl
          label="Category"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={setCategory}
        />
      </View>
      <FlashList
        key={category}
        data={tutorials.filter((tutorial) => tutorial.category === category)}
        keyExtractor={(tutorial) => tutorial.id}
        numColumns={isLargeText ? 1 : 2}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{
          paddingHorizontal: SCREEN_PADDING - CELL_PADDING,
          paddingBottom: insets.bottom + SCREEN_PADDING,
        }}
        ListHeaderComponent={
          <Text
            role="heading"
            variant="title"
            style={{ padding: CELL_PADDING }}
          >
            {CATEGORIES[category].heading}
          </Text>
        }
        renderItem={({ item }) => (
          <View className="grow" style={{ padding: CELL_PADDING }}>
            <TutorialCard tutorial={item} hasFullAccess={hasFullAccess} />
          </View>
        )}
      />
    </Screen>
  );
}
