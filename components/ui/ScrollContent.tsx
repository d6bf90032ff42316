import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SCREEN_PADDING } from '@/lib/theme/tokens';

const KEYBOARD_GAP = 40;

interface Props extends PropsWithChildren {
  /** The height that the tab bar or the home indicator covers. */
  bottomInset: number;
  /** The height of a footer that stays above the keyboard. */
  footerHeight?: number;
}

/** The padded, keyboard-aware scrolling body of a screen. */
export function ScrollContent({
  bottomInset,
  footerHeight = 0,
  children,
}: Props): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + KEYBOARD_GAP}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      style={{ flex: 1 }}
      contentContainerStyle={{
        flexGrow: 1,
        gap: 16,
        paddingTop: 4,
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: bottomInset + SCREEN_PADDING,
      }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
