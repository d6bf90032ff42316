import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/lib/navigation';
import { MAX_TITLE_FONT_SCALE } from '@/lib/theme/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** Content at the right of the title. */
  trailing?: ReactNode;
  /** Shows "Close" in place of "Back". */
  isModal?: boolean;
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  trailing,
  isModal = false,
  onBack = navigateBack,
}: ScreenHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <View className="min-w-12 flex-1">
        <IconButton
          label={isModal ? 'Close' : 'Back'}
          icon={isModal ? 'close' : 'chevron-left'}
          onPress={onBack}
        />
      </View>
      <Text
        role="heading"
        variant="subheading"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        className="shrink text-center"
      >
        {title}
      </Text>
      <View className="min-w-12 flex-1 flex-row items-center justify-end gap-2">
        {trailing}
      </View>
    </View>
  );
}
