import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { LightStatusBar } from '@/components/ui/LightStatusBar';
import { Text } from '@/components/ui/Text';

interface Props extends PropsWithChildren {
  title: string;
  onBack: () => void;
  trailing?: ReactNode;
}

/** The dark frame of the camera and crop screens, in both themes. */
export function PhotoStage({
  title,
  onBack,
  trailing,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 gap-3 bg-photo-background px-4"
      style={{ paddingTop: insets.top + 8, paddingBottom: insets.bottom + 12 }}
    >
      <LightStatusBar />
      <View className="flex-row items-center gap-2">
        <IconButton
          label="Back"
          icon="chevron-left"
          variant="overlay"
          onPress={onBack}
        />
        <Text
          role="heading"
          variant="subheading"
          color="white"
          className="flex-1 text-center"
        >
          {title}
        </Text>
        <View className="w-12">{trailing}</View>
      </View>
      {children}
    </View>
  );
}
