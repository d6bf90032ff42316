import type { Point } from '../shared/geometry';

/** One specimen, in its own coordinates: the head points along positive x. */
export interface Drawing {
  /** Clockwise rotation, applied before the drawing is fitted to the frame. */
  rotationDegrees: number;
  /** SVG fragments, from back to front. */
  layers: string[];
  /** Where the water's surface crosses an unrotated drawing, if it is shown. */
  surfaceFilmY?: number;
  /** Omits the fine grain that is otherwise applied to all layers. */
  isSmooth?: boolean;
  /** `position` is the center of the marker, beside the feature it names. */
  features: { label: string; position: Point }[];
}
