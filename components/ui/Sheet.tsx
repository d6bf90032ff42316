import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING } from '@/lib/theme/tokens';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  content: { gap: 12, paddingHorizontal: SCREEN_PADDING, paddingVertical: 4 },
});

interface Props extends PropsWithChildren {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** False gives a full-height sheet for a list that manages its own padding and scrolling. */
  isScrollable?: boolean;
}

/** A modal bottom sheet. It is open while it is mounted. */
export function Sheet({
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          className={clsx(
            '-mx-px -mb-px shrink rounded-t-3xl border border-border bg-background',
            !isScrollable && 'flex-1'
          )}
          style={{
            marginTop: insets.top + 24,
            paddingBottom: insets.bottom + 12,
          }}
        >
          <View className="flex-row items-center gap-2 py-2 pl-4 pr-2">
            <Text role="heading" variant="heading" className="flex-1">
              {title}
            </Text>
            <IconButton
              label="Close"
              icon="close"
              variant="plain"
              onPress={onClose}
            />
          </View>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          {footer ? <View className="gap-2 px-4 pt-3">{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
