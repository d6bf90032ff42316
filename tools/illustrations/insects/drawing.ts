import type { Point } from '../shared/geometry';

/** One specimen, in its own coordinates: the head points along positive x. */
export interface Drawing {
  /** Clockwise rotation, applied before the drawing is fitted to the frame. */
  rotationDegrees: number;
  /** SVG fragments, from back to front. */
  layers: string[];
  /** `position` is the center of the marker, beside the feature it names. */
  features: { label: string; position: Point }[];
}
