import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FlyPicture } from '@/components/flies/FlyPicture';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/useCatalog';
import { BODY_COLOR_LABELS, type BodyColor } from '@/lib/domain/angling';
import type { KitFly } from '@/lib/domain/catalog/fly';
import { getKitFlies } from '@/lib/domain/catalog/flyLookup';

/** Each color and size of the fly's pattern. Selecting one shows it in place. */
export function FlyVariants({ fly }: { fly: KitFly }): ReactElement {
  const variants = getKitFlies(useCatalog()).filter(
    ({ patternId }) => patternId === fly.patternId
  );
  const colors = [...new Set(variants.map(({ color }) => color))];

  function renderColor(color: BodyColor): ReactElement {
    const label = BODY_COLOR_LABELS[color];
    const colorVariants = variants
      .filter((variant) => variant.color === color)
      .sort((left, right) => left.hookSize - right.hookSize);
    return (
      <View key={color} className="gap-1">
        <View className="flex-row items-center gap-3">
          <FlyPicture fly={colorVariants[0]} className="h-[42px] w-14" />
          <Text variant="label">{label}</Text>
        </View>
        <View
          role="radiogroup"
          aria-label={`${label} sizes`}
          className="flex-row flex-wrap gap-x-1.5"
        >
          {colorVariants.map(({ id, hookSize }) => (
            <Chip
              key={id}
              label={`#${hookSize}`}
              isSelected={id === fly.id}
              onPress={() => router.setParams({ id })}
            />
          ))}
        </View>
      </View>
    );
  }

  return (
    <Section title="Sizes and colors">
      <Card className="gap-3 px-3 pb-2 pt-3">{colors.map(renderColor)}</Card>
    </Section>
  );
}
