import { Image } from 'expo-image';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { SCENE_ILLUSTRATIONS } from '@/assets/illustrations/scenes';

import { Button } from './Button';
import { Text } from './Text';
import type { Action } from './TextButton';

interface Props extends PropsWithChildren {
  /** A key of `SCENE_ILLUSTRATIONS`. */
  scene: string;
  title: string;
  message: string;
  action?: Action;
}

/** An empty, error, offline or denied state. `children` are secondary actions. */
export function StateView({
  scene,
  title,
  message,
  action,
  children,
}: Props): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-4">
      <Image
        source={SCENE_ILLUSTRATIONS[scene]}
        accessibilityLabel=""
        contentFit="contain"
        style={{ width: 216, height: 162 }}
      />
      <Text role="heading" variant="heading" className="mt-1 text-center">
        {title}
      </Text>
      <Text color="muted-foreground" className="max-w-80 text-center">
        {message}
      </Text>
      <View className="mt-3 w-full max-w-72 gap-2">
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}
