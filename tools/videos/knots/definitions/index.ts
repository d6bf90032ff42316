import type { Knot } from '../pose';
import { blood } from './blood';
import { davy } from './davy';
import { doubleSurgeons } from './doubleSurgeons';
import { improvedClinch } from './improvedClinch';
import { loopToLoop } from './loopToLoop';
import { nail } from './nail';
import { nonSlipLoop } from './nonSlipLoop';
import { perfectionLoop } from './perfectionLoop';

/** Knots by tutorial ID. */
export const KNOTS: Record<string, Knot> = {
  'improved-clinch': improvedClinch,
  davy,
  'non-slip-loop': nonSlipLoop,
  'double-surgeons': doubleSurgeons,
  blood,
  'perfection-loop': perfectionLoop,
  nail,
  'loop-to-loop': loopToLoop,
};
