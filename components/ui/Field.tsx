import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** Content at the right of the label, such as a badge. */
  labelAccessory?: ReactNode;
  hint?: string;
  error?: string;
}

/** The label, hint and error around one form control. */
export function Field({
  label,
  labelAccessory,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {labelAccessory}
      </View>
      {children}
      {error !== undefined && (
        <View className="flex-row gap-1">
          <Icon name="alert-circle" size={18} color="danger" />
          <Text role="alert" variant="detail" color="danger" className="flex-1">
            {error}
          </Text>
        </View>
      )}
      {hint !== undefined && error === undefined && (
        <Text variant="caption" color="muted-foreground">
          {hint}
        </Text>
      )}
    </View>
  );
}
