import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';

import { useModalRegistration } from '@/hooks/useOpenModals';

interface Props extends PropsWithChildren {
  label: string;
  onClose: () => void;
}

/** A modal over a dimmed screen. Android's back button and a press on the backdrop close it. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  useModalRegistration();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        className="bg-scrim"
        style={StyleSheet.absoluteFill}
      />
      {children}
    </Modal>
  );
}
