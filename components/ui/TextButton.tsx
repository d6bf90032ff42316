import type { ReactElement } from 'react';

import { Text, type TextColor } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Action {
  color?: TextColor;
}

/** A compact action at the end of a row. */
export function TextButton({
  label,
  onPress,
  color = 'primary',
}: Props): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className="min-h-12 min-w-12 items-center justify-center py-2"
    >
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
