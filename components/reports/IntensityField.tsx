import { clsx } from 'clsx';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { INSECT_THUMBNAILS } from '@/assets/illustrations/insects';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import {
  INTENSITY_LABELS,
  intensitySchema,
  type Intensity,
} from '@/lib/domain/reports/guideReport';
import { getSpecimenKey, type Specimen } from '@/lib/domain/specimen';

/** The top left corner of each insect, in percent of the picture. */
const INSECT_OFFSETS: Record<Intensity, [left: number, top: number][]> = {
  light: [[27, 27]],
  moderate: [
    [4, 34],
    [34, 4],
    [50, 48],
  ],
  heavy: [
    [0, 2],
    [28, 0],
    [55, 6],
    [12, 26],
    [42, 28],
    [0, 52],
    [27, 54],
    [55, 50],
  ],
};

interface Props {
  value: Intensity | null;
  /** The insect that the pictures show. */
  specimen: Specimen | null;
  error?: string;
  onChange: (intensity: Intensity) => void;
}

export function IntensityField({
  value,
  specimen,
  error,
  onChange,
}: Props): ReactElement {
  const thumbnail =
    INSECT_THUMBNAILS[specimen ? getSpecimenKey(specimen) : 'mayfly-dun'];

  function renderOption(intensity: Intensity): ReactElement {
    const isSelected = intensity === value;
    return (
      <Touchable
        key={intensity}
        role="radio"
        label={INTENSITY_LABELS[intensity]}
        aria-checked={isSelected}
        onPress={() => onChange(intensity)}
        className={clsx(
          'min-w-[30%] grow gap-1 rounded-button border-2 p-1',
          isSelected ? 'border-primary' : 'border-border'
        )}
      >
        <View className="h-[72px] overflow-hidden rounded-xl bg-illustration-background">
          {INSECT_OFFSETS[intensity].map(([left, top]) => (
            <Image
              key={`${left},${top}`}
              source={thumbnail}
              accessibilityLabel=""
              contentFit="contain"
              style={{
                position: 'absolute',
                left: `${left}%`,
                top: `${top}%`,
                width: '46%',
                height: '46%',
              }}
            />
          ))}
        </View>
        <Text variant="label" className="pb-0.5 text-center">
          {INTENSITY_LABELS[intensity]}
        </Text>
        {isSelected && (
          <View className="absolute -right-2 -top-2 rounded-full bg-surface">
            <Icon name="check-circle" color="primary" />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <Field label="Intensity" error={error}>
      <View
        role="radiogroup"
        aria-label="Intensity"
        className="flex-row flex-wrap gap-2"
      >
        {intensitySchema.options.map(renderOption)}
      </View>
    </Field>
  );
}
