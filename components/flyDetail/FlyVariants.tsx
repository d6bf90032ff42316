import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ColorSwatch } from '@/components/flies/ColorSwatch';
import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { useCatalog } from '@/hooks/useCatalog';
import { BODY_COLOR_LABELS } from '@/lib/domain/angling';
import type { KitFly } from '@/lib/domain/catalog/fly';
import { getKitFlies } from '@/lib/domain/catalog/flyLookup';

/** Each size and color of the fly's pattern. Selecting one shows it in place. */
export function FlyVariants({ fly }: { fly: KitFly }): ReactElement {
  const variants = getKitFlies(useCatalog())
    .filter(({ patternId }) => patternId === fly.patternId)
    .sort(
      (left, right) =>
        left.color.localeCompare(right.color) || left.hookSize - right.hookSize
    );

  return (
    <Section title="Sizes and colors">
      <View
        role="radiogroup"
        aria-label="Sizes and colors"
        className="flex-row flex-wrap gap-x-2"
      >
        {variants.map(({ id, color, hookSize }) => (
          <Chip
            key={id}
            label={`${BODY_COLOR_LABELS[color]} #${hookSize}`}
            leading={<ColorSwatch color={color} />}
            isSelected={id === fly.id}
            onPress={() => router.setParams({ id })}
          />
        ))}
      </View>
    </Section>
  );
}
