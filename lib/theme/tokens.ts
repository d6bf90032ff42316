const LIGHT_COLORS = {
  background: '#F7F7F4',
  surface: '#FFFFFF',
  'surface-muted': '#EEF0EC',
  border: '#DFE3E1',
  foreground: '#12222E',
  'muted-foreground': '#56646F',
  primary: '#0A3D62',
  'primary-foreground': '#FFFFFF',
  'primary-surface': '#E3EEF5',
  accent: '#C2410C',
  'accent-surface': '#FFF1E7',
  success: '#3D6130',
  'success-surface': '#E7F0DF',
  warning: '#7C4A03',
  'warning-surface': '#FDF0D3',
  danger: '#B42318',
  'danger-surface': '#FDEBE9',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#0B1822',
  surface: '#152734',
  'surface-muted': '#1E3445',
  border: '#2A4254',
  foreground: '#EDF2F5',
  'muted-foreground': '#A3B3BF',
  primary: '#8CC4EA',
  'primary-foreground': '#08283F',
  'primary-surface': '#163A54',
  accent: '#FDA769',
  'accent-surface': '#40261A',
  success: '#B2D69C',
  'success-surface': '#243A26',
  warning: '#F3CD7C',
  'warning-surface': '#3B3017',
  danger: '#FCA59B',
  'danger-surface': '#45211F',
};

/** Colors that are the same in both themes. */
export const BRAND_COLORS = {
  white: '#FFFFFF',
  navy: '#0A3D62',
  'navy-light': '#1E5F8A',
  orange: '#C2410C',
  highlight: '#F97316',
  'illustration-background': '#F6EFE0',
  'illustration-foreground': '#12222E',
  'photo-background': '#08131B',
  scrim: '#06121BB3',
};

export const THEME_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export type ColorName = keyof typeof LIGHT_COLORS | keyof typeof BRAND_COLORS;

/** White text has a contrast of at least 4.5 on each gradient except `illustration`. */
export const GRADIENTS = {
  navy: ['#1E5F8A', '#0A3D62'],
  orange: ['#CC470D', '#B0380A'],
  green: ['#4C7A3C', '#31512A'],
  teal: ['#17788A', '#0D5561'],
  illustration: ['#F6EFE0', '#E7F0DF'],
} as const;

export const SHADOWS = {
  card: { boxShadow: '0 1px 4px rgba(18, 34, 46, 0.1)' },
  raised: { boxShadow: '0 6px 18px rgba(6, 18, 27, 0.26)' },
};

export const FONTS = {
  fraunces: 'Fraunces_600SemiBold',
  inter: 'Inter_400Regular',
  'inter-medium': 'Inter_500Medium',
  'inter-semibold': 'Inter_600SemiBold',
};

export const MAX_FONT_SCALE = 2;
/** The smallest scale at which a heading is as large as a subheading at `MAX_FONT_SCALE`. */
export const MAX_HEADING_FONT_SCALE = 1.7;
/** Titles, tab labels and segment labels grow less, as the system's own do. */
export const MAX_TITLE_FONT_SCALE = 1.3;
export const SCREEN_PADDING = 16;

/** The swatch of each body color. */
export const BODY_COLOR_SWATCHES = {
  olive: '#77803A',
  green: '#4F9445',
  brown: '#70492A',
  rust: '#A9512A',
  tan: '#C7A46F',
  cream: '#F0E5C0',
  yellow: '#E9C63F',
  orange: '#EA832B',
  red: '#BE2F2A',
  pink: '#EE98A5',
  gray: '#8E9499',
  black: '#1F2224',
  blue: '#3D8FD1',
};
