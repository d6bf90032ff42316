import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';

import { useModalRegistration } from '@/hooks/useOpenModals';

/** Longer than the dismissal of an iOS modal, during which iOS presents and dismisses no other. */
export const MODAL_DISMISSAL_MS = 600;

interface Props extends PropsWithChildren {
  label: string;
  onClose: () => void;
}

/**
 * A modal over a dimmed screen, hidden while another screen is focused. Android's
 * back button, VoiceOver's escape gesture and a press on the backdrop close it.
 */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  const isFocused = useIsFocused();
  useModalRegistration(isFocused);
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        collapsable={false}
        className="flex-1"
        onAccessibilityEscape={onClose}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="bg-scrim"
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </Modal>
  );
}
