import type { BodyColor } from '../angling';

export const MAX_COLOR_DISTANCE = 2;

/** The fly colors that can substitute for each insect color. */
const SIMILAR_COLORS: Record<BodyColor, readonly BodyColor[]> = {
  olive: ['green', 'gray', 'brown'],
  green: ['olive'],
  brown: ['rust', 'tan'],
  rust: ['brown', 'red', 'orange'],
  tan: ['brown', 'cream', 'yellow'],
  cream: ['yellow', 'tan'],
  yellow: ['cream', 'tan'],
  orange: ['rust', 'brown', 'pink'],
  red: ['rust', 'pink'],
  pink: ['orange', 'red'],
  gray: ['olive', 'tan', 'black'],
  black: ['gray', 'brown'],
  blue: [],
};

/** Returns 0 for the same color, 1 for a similar color and 2 for any other. */
export function getColorDistance(
  insectColor: BodyColor,
  otherColor: BodyColor
): number {
  if (insectColor === otherColor) {
    return 0;
  }
  return SIMILAR_COLORS[insectColor].includes(otherColor)
    ? 1
    : MAX_COLOR_DISTANCE;
}
