import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';

interface Props extends PropsWithChildren, ScreenHeaderProps {
  /** The main action, fixed at the bottom and kept above the keyboard. */
  footer?: ReactNode;
  /** False when `children` is a list or another view that manages its own padding and scrolling. */
  isScrollable?: boolean;
}

/** The frame of each screen in the stack above the tabs. */
export function Screen({
  footer,
  isScrollable = true,
  children,
  ...headerProps
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <ScrollContent
          bottomInset={footer ? 0 : insets.bottom}
          footerHeight={footerHeight}
        >
          {children}
        </ScrollContent>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="gap-2 border-t border-border bg-background px-4 pt-3"
            style={{ paddingBottom: insets.bottom + 12 }}
            onLayout={(event) =>
              setFooterHeight(event.nativeEvent.layout.height)
            }
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
