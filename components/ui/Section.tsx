import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  trailing?: ReactNode;
}

export function Section({ title, trailing, children }: Props): ReactElement {
  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="heading" className="shrink">
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}
