import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RISE_ILLUSTRATIONS } from '@/assets/illustrations/rises';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import {
  RISE_LABELS,
  riseTypeSchema,
  type RiseType,
} from '@/lib/domain/angling';

const RISE_DESCRIPTIONS: Record<RiseType, string> = {
  none: 'Flat water. Fish are holding deep.',
  subsurface: 'Subsurface takes: backs and tails, but no noses.',
  sipping: 'Quiet rings, often with a bubble.',
  splashy: 'Quick, noisy takes that throw spray.',
  leaping: 'Whole fish out of the water.',
};

interface Props {
  value: RiseType | null;
  onChange: (riseType: RiseType) => void;
}

export function RisePicker({ value, onChange }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label="Rise" className="gap-2.5">
      <Text role="heading" variant="title">
        How are the fish feeding?
      </Text>
      {riseTypeSchema.options.map((riseType) => (
        <ChoiceCard
          key={riseType}
          label={`${RISE_LABELS[riseType]}. ${RISE_DESCRIPTIONS[riseType]}`}
          picture={
            <Illustration
              source={RISE_ILLUSTRATIONS[riseType]}
              contentFit="cover"
              className="h-[88px] w-28"
            />
          }
          isSelected={riseType === value}
          onSelect={() => onChange(riseType)}
        >
          <Text variant="subheading">{RISE_LABELS[riseType]}</Text>
          <Text variant="detail" color="muted-foreground">
            {RISE_DESCRIPTIONS[riseType]}
          </Text>
        </ChoiceCard>
      ))}
    </View>
  );
}
