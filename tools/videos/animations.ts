import type { Animation } from './animation';
import { animateKnot } from './knots/animateKnot';
import { KNOTS } from './knots/definitions';
import { RIG_ANIMATIONS } from './rigs';
import { SEASON_ANIMATIONS } from './seasons';

/** Animations by tutorial ID. */
export const ANIMATIONS: Record<string, Animation> = {
  ...Object.fromEntries(
    Object.entries(KNOTS).map(([id, knot]) => [id, animateKnot(knot)])
  ),
  ...RIG_ANIMATIONS,
  ...SEASON_ANIMATIONS,
};
