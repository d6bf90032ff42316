import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

interface Props {
  /** A plural noun, such as "Rows". */
  label: string;
  value: number;
  maxValue: number;
  onChange: (value: number) => void;
}

/** Chooses an integer from 1 to `maxValue`. */
export function Stepper({
  label,
  value,
  maxValue,
  onChange,
}: Props): ReactElement {
  const noun = label.toLowerCase();

  function changeValue(nextValue: number): void {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(`${label}: ${nextValue}`);
  }

  return (
    <View className="flex-row items-center gap-2">
      <Text variant="label" className="flex-1">
        {label}
      </Text>
      <IconButton
        label={`Fewer ${noun}`}
        icon="minus"
        variant="secondary"
        isDisabled={value <= 1}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="subheading" className="min-w-9 text-center">
        {value}
      </Text>
      <IconButton
        label={`More ${noun}`}
        icon="plus"
        variant="secondary"
        isDisabled={value >= maxValue}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}
