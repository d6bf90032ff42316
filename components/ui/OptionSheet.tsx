import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceCard } from './ChoiceCard';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  picture: ReactNode;
  detail?: string;
}

interface Props<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  header?: ReactNode;
  footer?: ReactNode;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single choice among illustrated options. Selecting one also closes the sheet. */
export function OptionSheet<Value extends string | null>({
  title,
  options,
  value,
  header,
  footer,
  onSelect,
  onClose,
}: Props<Value>): ReactElement {
  function selectOption(option: Option<Value>): void {
    onClose();
    onSelect(option.value);
  }

  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      {header}
      <View role="radiogroup" className="gap-2">
        {options.map((option) => (
          <ChoiceCard
            key={option.value ?? ''}
            label={
              option.detail ? `${option.label}, ${option.detail}` : option.label
            }
            picture={option.picture}
            isSelected={option.value === value}
            onSelect={() => selectOption(option)}
          >
            <Text variant="label">{option.label}</Text>
            {option.detail !== undefined && (
              <Text variant="detail" color="muted-foreground">
                {option.detail}
              </Text>
            )}
          </ChoiceCard>
        ))}
      </View>
    </Sheet>
  );
}
