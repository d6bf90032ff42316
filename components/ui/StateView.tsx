import { Image } from 'expo-image';
import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SCENE_ILLUSTRATIONS } from '@/assets/illustrations/scenes';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Button } from './Button';
import { Text } from './Text';
import type { Action } from './TextButton';

/** Below this window height, a smaller picture keeps the action on screen. */
const COMPACT_WINDOW_HEIGHT = 700;
const PICTURE_SIZE = { width: 216, height: 162 };
const COMPACT_PICTURE_SIZE = { width: 168, height: 126 };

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
  const { height } = useWindowDimensions();
  const isCompact = useIsLargeText() || height < COMPACT_WINDOW_HEIGHT;
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-4">
      <Image
        source={SCENE_ILLUSTRATIONS[scene]}
        accessibilityLabel=""
        contentFit="contain"
        style={isCompact ? COMPACT_PICTURE_SIZE : PICTURE_SIZE}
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
