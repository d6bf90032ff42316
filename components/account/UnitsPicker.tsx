import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FISH_ILLUSTRATIONS } from '@/assets/illustrations/fish';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { useSetDisplayUnits } from '@/hooks/useAccountActions';
import { useDisplayUnits } from '@/hooks/useSession';

const OPTIONS = [
  {
    value: 'imperial',
    label: 'Imperial',
    example: '18 in · 2 lb · 54 °F',
    fishId: 'rainbow-trout',
  },
  {
    value: 'metric',
    label: 'Metric',
    example: '46 cm · 1 kg · 12 °C',
    fishId: 'brown-trout',
  },
] as const;

export function UnitsPicker(): ReactElement {
  const displayUnits = useDisplayUnits();
  const setDisplayUnits = useSetDisplayUnits();

  return (
    <View role="radiogroup" aria-label="Units" className="flex-row gap-3">
      {OPTIONS.map(({ value, label, example, fishId }) => {
        const isSelected = value === displayUnits;
        return (
          <TouchableCard
            key={value}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => setDisplayUnits(value)}
            className={clsx(
              'flex-1 gap-2 border-2 p-2',
              isSelected ? 'border-primary' : 'border-transparent'
            )}
          >
            <Illustration
              source={FISH_ILLUSTRATIONS[fishId]}
              className="h-16"
            />
            <View className="px-1">
              <Text variant="label">{label}</Text>
              <Text variant="detail" color="muted-foreground">
                {example}
              </Text>
            </View>
            {isSelected && (
              <View className="absolute right-1 top-1 rounded-full bg-surface p-0.5">
                <Icon name="check-circle" color="primary" />
              </View>
            )}
          </TouchableCard>
        );
      })}
    </View>
  );
}
