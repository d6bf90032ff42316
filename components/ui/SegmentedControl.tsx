import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_TITLE_FONT_SCALE } from '@/lib/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-full bg-surface-muted"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="flex-1 p-1"
          >
            <View
              className={clsx(
                'min-h-10 grow items-center justify-center rounded-full px-1',
                isSelected ? 'bg-primary' : 'bg-transparent'
              )}
            >
              <Text
                variant="label"
                maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                color={isSelected ? 'primary-foreground' : 'foreground'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
