import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader announce `text` each time it changes to a string. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text !== undefined) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
