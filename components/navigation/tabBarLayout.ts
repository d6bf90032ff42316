import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 64;
export const IDENTIFY_BUTTON_SIZE = 66;
/** How far the Identify button extends above the bar. */
export const IDENTIFY_BUTTON_OVERHANG = 30;

/** Returns the height that the tab bar and its raised button cover. */
export function useTabBarInset(): number {
  return useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + IDENTIFY_BUTTON_OVERHANG;
}
