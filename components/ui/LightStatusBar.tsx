import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

/** Keeps the status bar legible while a screen with a dark top edge is focused. */
export function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
