import type { BodyColor } from '../angling';
import type { Specimen } from '../specimen';

/** An identified specimen, with its size and color where they are known. */
export interface Observation {
  specimen: Specimen;
  hookSize: number | null;
  color: BodyColor | null;
}
