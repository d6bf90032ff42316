/** The fill that pairs with the text color of the same name. */
export const TONE_FILL_CLASSES = {
  primary: 'bg-primary-surface',
  accent: 'bg-accent-surface',
  success: 'bg-success-surface',
  warning: 'bg-warning-surface',
  danger: 'bg-danger-surface',
  'muted-foreground': 'bg-surface-muted',
};

export type Tone = keyof typeof TONE_FILL_CLASSES;
