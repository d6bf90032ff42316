import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { SCREEN_PADDING } from '@/lib/theme/tokens';

/** One scrolling line of chips that extends over its parent's 16-point padding. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING }}
      contentContainerStyle={{
        flexGrow: 1,
        gap: 8,
        paddingHorizontal: SCREEN_PADDING,
      }}
    >
      {children}
    </ScrollView>
  );
}
