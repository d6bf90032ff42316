import { interpolateRgb } from 'd3-interpolate';

/** `ratio` 0 returns `from`, and 1 returns `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  return interpolateRgb(from, to)(ratio);
}

export function lightenColor(color: string, ratio: number): string {
  return mixColors(color, '#FFFFFF', ratio);
}

export function darkenColor(color: string, ratio: number): string {
  return mixColors(color, '#000000', ratio);
}
