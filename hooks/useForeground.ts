import { useEffect } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** Calls `onForeground` each time the app returns from the background. */
export function useForeground(onForeground: () => void): void {
  const handleForeground = useLatestCallback(onForeground);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') handleForeground();
    });
    return () => subscription.remove();
  }, [handleForeground]);
}
