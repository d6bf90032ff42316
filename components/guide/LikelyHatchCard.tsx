import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ColorSwatch } from '@/components/flies/ColorSwatch';
import { Badge } from '@/components/ui/Badge';
import { TouchableCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { BODY_COLOR_LABELS } from '@/lib/domain/angling';
import { formatHookSizeRange } from '@/lib/domain/catalog/hookSize';
import type { NamedHatch } from '@/lib/domain/catalog/namedHatch';

import { matchHatch } from './matchHatch';
import { HatchThumbnail } from './HatchThumbnail';

interface Props {
  hatch: NamedHatch;
  stockedFlyCount: number;
  width: number;
}

export function LikelyHatchCard({
  hatch,
  stockedFlyCount,
  width,
}: Props): ReactElement {
  const summary = `${formatHookSizeRange(hatch.hookSizeRange)} · ${hatch.timing}`;
  const colorLabel = BODY_COLOR_LABELS[hatch.color];
  const stockLabel = stockedFlyCount > 0 ? `${stockedFlyCount} in box` : null;

  return (
    <TouchableCard
      label={[hatch.name, summary, colorLabel, stockLabel]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint="Finds a fly for this hatch"
      onPress={() => matchHatch(hatch)}
      className="flex-row items-center gap-3 p-2"
      style={{ width }}
    >
      <HatchThumbnail hatch={hatch} className="h-[72px] w-20" />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{hatch.name}</Text>
        <Text variant="caption" color="muted-foreground">
          {summary}
        </Text>
        <View className="min-h-7 flex-row flex-wrap items-center gap-x-1.5">
          <ColorSwatch color={hatch.color} />
          <Text variant="caption" color="muted-foreground" className="grow">
            {colorLabel}
          </Text>
          {stockLabel !== null && <Badge label={stockLabel} tone="success" />}
        </View>
      </View>
    </TouchableCard>
  );
}
