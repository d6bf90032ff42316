import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { BackgroundTasks } from '@/components/root/BackgroundTasks';
import { ToastHost } from '@/components/ui/ToastHost';
import { useColors } from '@/hooks/useColors';

export { ErrorScreen as ErrorBoundary } from '@/components/root/ErrorScreen';

export default function RootLayout(): ReactElement {
  const { background } = useColors();
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background },
  };

  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false }} />
      <BackgroundTasks />
      <ToastHost />
    </ThemeProvider>
  );
}
