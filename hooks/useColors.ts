import { useColorScheme } from 'react-native';

import { BRAND_COLORS, THEME_COLORS, type ColorName } from '@/lib/theme/tokens';

const LIGHT_PALETTE = { ...THEME_COLORS.light, ...BRAND_COLORS };
const DARK_PALETTE = { ...THEME_COLORS.dark, ...BRAND_COLORS };

/** Returns the current theme's colors, for props that take no `className`. */
export function useColors(): Record<ColorName, string> {
  return useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
}
