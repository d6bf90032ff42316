import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getSaveErrorMessage } from '@/lib/storage/saveErrorMessage';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

export interface ToastOptions {
  title: string;
  message?: string;
  tone?: 'success' | 'danger' | 'primary';
  action?: { label: string; onPress: () => void };
}

export function showToast(options: ToastOptions): void {
  const isLong = options.action !== undefined || options.tone === 'danger';
  Toast.show({
    props: options,
    visibilityTime: isLong ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.title);
}

/** Reports a rejected write to the device's storage. */
export function showSaveError(error: unknown): void {
  showToast({
    tone: 'danger',
    title: 'Not saved',
    message: getSaveErrorMessage(error),
  });
}
