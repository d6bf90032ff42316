import type { Point } from '../../shared/geometry';
import type { Random } from '../../shared/random';

export type Range = [min: number, max: number];

/** Maps `x` and `level` (-1 at the back, 1 at the belly) to a point on the flank. */
export type GetBodyPoint = (x: number, level: number) => Point;

export type Marking = (getBodyPoint: GetBodyPoint, random: Random) => string;

export interface Fin {
  level: number;
  frontX: number;
  rearX: number;
  /** Control points of the free edge, front to rear, relative to the front of the base. */
  edge: Point[];
  kind?: 'spiny' | 'adipose';
}

/** The spine lies on y = 0, from the tail near x = 24 to the snout near x = 696. */
export interface Anatomy {
  /** B-spline control values of the outline, from tail to snout. */
  profile: { x: number[]; back: number[]; belly: number[] };
  tail: { length: number; halfHeight: number; forkDepth: number };
  dorsalFins: Fin[];
  ventralFins: Fin[];
  pectoralFin: Fin;
  gillX: number;
  eye: { x: number; radius: number };
  jawLength: number;
  scaleSize: number;
}

export interface Species {
  anatomy: Anatomy;
  /** Evenly spaced from back to belly. */
  bodyColors: string[];
  finColor: string;
  ventralFinColor: string;
  ventralEdgeColor?: string;
  dorsalEdgeColor?: string;
  dorsalSpotColor?: string;
  tailSpotColor?: string;
  irisColor?: string;
  markings: Marking[];
}
