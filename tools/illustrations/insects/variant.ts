import { mixColors } from '../shared/color';

/** How one named hatch differs from the generic drawing of its specimen. */
export interface Variant {
  bodyTint?: string;
  wingTint?: string;
}

/** Mixes `ratio` of `tint` into `color`. Dark markings take a lower ratio, so that they stay visible. */
export function applyTint(
  color: string,
  tint: string | undefined,
  ratio = 0.85
): string {
  return tint === undefined ? color : mixColors(color, tint, ratio);
}
