import type { Point } from '../shared/geometry';
import type { Random } from '../shared/random';

/** Lengths are in drawing units; a standard shank is 400 units long. */
export interface Hook {
  /** Bezier control points, from the bend (position 0) to the eye (1). */
  shank: Point[];
  /** Bezier control points that continue from position 0 to the spear. */
  bend: Point[];
  /** Degrees, clockwise from the positive x axis, like every angle here. */
  spearAngle: number;
  eyeAngle: number;
  /** Distance from position 1 to the center of the eye. */
  eyeDistance: number;
  wireWidth: number;
}

interface DrawingContext {
  hook: Hook;
  random: Random;
}

/** SVG markup for the far side of the hook and for its near side. */
interface Layers {
  back?: string;
  front?: string;
}

export type Part = (context: DrawingContext) => Layers;

export interface Recipe {
  hook: Hook;
  /** Degrees by which the whole fly is tilted in the frame. */
  rotation?: number;
  /** In painting order. */
  parts: Part[];
}

/** Keyed by illustration ID, `${patternId}-${color}`. */
export type RecipeTable = Record<string, Recipe>;
