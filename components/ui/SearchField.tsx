import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Input } from './Input';

interface Props {
  /** Also shown as the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: Props): ReactElement {
  const { label, value, onChangeText } = props;
  return (
    <Input
      {...props}
      icon="magnify"
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <View className="-mr-3">
            <IconButton
              label="Clear search"
              icon="close-circle"
              variant="plain"
              onPress={() => onChangeText('')}
            />
          </View>
        )
      }
    />
  );
}
