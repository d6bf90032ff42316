import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

/** Shows the initial of `name`, or a silhouette when it is null. */
export function Avatar({ name }: { name: string | null }): ReactElement {
  const [initial] = name ?? '';
  return (
    <View
      aria-hidden
      className="h-[72px] w-[72px] items-center justify-center rounded-full border-4 border-surface bg-orange"
    >
      {initial ? (
        <Text variant="title" color="white" allowFontScaling={false}>
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="account" size={34} color="white" />
      )}
    </View>
  );
}
