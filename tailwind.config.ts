import path from 'node:path';

import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { BRAND_COLORS, FONTS, THEME_COLORS } from './lib/theme/tokens';

function createVariables(colors: object): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, value]) => [`--color-${name}`, value])
  );
}

const themeColors = Object.fromEntries(
  Object.keys(THEME_COLORS.light).map((name) => [name, `var(--color-${name})`])
);

const config: Config = {
  content: ['app', 'components'].map((directory) =>
    path.join(__dirname, directory, '**/*.{ts,tsx}')
  ),
  darkMode: 'class',
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset's declaration file is not a module.
  presets: [require('nativewind/preset')],
  theme: {
    colors: { ...themeColors, ...BRAND_COLORS, transparent: 'transparent' },
    fontFamily: FONTS,
    extend: { borderRadius: { card: '18px', button: '16px' } },
  },
  plugins: [
    plugin(({ addBase }) => {
      addBase({
        ':root': createVariables(THEME_COLORS.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': createVariables(THEME_COLORS.dark),
        },
      });
    }),
  ],
};

export default config;
