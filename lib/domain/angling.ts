import { z } from 'zod';

export const riseTypeSchema = z.enum([
  'none',
  'subsurface',
  'sipping',
  'splashy',
  'leaping',
]);
export type RiseType = z.infer<typeof riseTypeSchema>;

export const RISE_LABELS: Record<RiseType, string> = {
  none: 'No visible rises',
  subsurface: 'Bulging',
  sipping: 'Sipping',
  splashy: 'Splashy',
  leaping: 'Leaping clear',
};

export const presentationSchema = z.enum([
  'dry',
  'emerger_in_film',
  'nymph_under_indicator',
  'swung_soft_hackle',
  'streamer',
]);
export type Presentation = z.infer<typeof presentationSchema>;

export const PRESENTATION_LABELS: Record<Presentation, string> = {
  dry: 'Dry fly',
  emerger_in_film: 'Emerger in the film',
  nymph_under_indicator: 'Nymph under an indicator',
  swung_soft_hackle: 'Swung soft hackle',
  streamer: 'Streamer',
};

export const flyTypeSchema = z.enum([
  'nymph',
  'dry',
  'emerger',
  'streamer',
  'other',
]);
export type FlyType = z.infer<typeof flyTypeSchema>;

export const FLY_TYPE_LABELS: Record<FlyType, string> = {
  nymph: 'Nymph',
  dry: 'Dry',
  emerger: 'Emerger',
  streamer: 'Streamer',
  other: 'Other',
};

export const bodyColorSchema = z.enum([
  'olive',
  'green',
  'brown',
  'rust',
  'tan',
  'cream',
  'yellow',
  'orange',
  'red',
  'pink',
  'gray',
  'black',
  'blue',
]);
export type BodyColor = z.infer<typeof bodyColorSchema>;

export const BODY_COLOR_LABELS: Record<BodyColor, string> = {
  olive: 'Olive',
  green: 'Green',
  brown: 'Brown',
  rust: 'Rust',
  tan: 'Tan',
  cream: 'Cream',
  yellow: 'Yellow',
  orange: 'Orange',
  red: 'Red',
  pink: 'Pink',
  gray: 'Gray',
  black: 'Black',
  blue: 'Blue',
};

/** A greater number is a smaller hook. */
export const hookSizeSchema = z.int().min(1).max(32);

/** The even hook sizes that pickers offer, largest hook first. */
export const HOOK_SIZES: readonly number[] = [
  2, 4, 6, 8, 10, 12, 14, 16, 18, 20, 22, 24, 26,
];
