import { DEVICE_VIEWS, type ViewGroup } from '@/lib/classifier/imageScanner';

/** With the crop proposal and the crop itself, twelve forward passes. */
export const SECOND_OPINION_VIEWS: readonly ViewGroup[] = [
  ...DEVICE_VIEWS,
  {
    scale: 1.15,
    orientations: [
      { transpose: true },
      { transpose: true, flipX: true },
      { transpose: true, flipY: true },
      { transpose: true, flipX: true, flipY: true },
      { flipY: true },
    ],
  },
  { scale: 0.85, orientations: [{}] },
  { scale: 1.45, orientations: [{ flipX: true }, { transpose: true }] },
  { scale: 2, orientations: [{}] },
];
