import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  /** Icon buttons at the right of the title. */
  trailing?: ReactNode;
}

/** The frame of a tab. Its content pads its own end with `useTabBarInset`. */
export function TabScreen({ title, trailing, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="min-h-16 flex-row items-center gap-2 px-4 py-2">
        <Text role="heading" variant="title" className="flex-1">
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}
