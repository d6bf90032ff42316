import type { Region } from '@/lib/classifier/crop';
import type { CropRect } from '@/lib/services/imageEditor';

export const SALIENCY_GRID_SIZE = 17;

/** Returns the bounds, in image pixels, of the salient cells of `crop`. */
export function locateSubject(
  saliency: readonly number[],
  crop: CropRect
): Region {
  const threshold = (Math.max(...saliency) + Math.min(...saliency)) / 2;
  const cells = saliency.flatMap((value, index) =>
    value >= threshold ? [index] : []
  );
  const columns = cells.map((cell) => cell % SALIENCY_GRID_SIZE);
  const rows = cells.map((cell) => Math.floor(cell / SALIENCY_GRID_SIZE));
  const [left, right] = [Math.min(...columns), Math.max(...columns) + 1];
  const [top, bottom] = [Math.min(...rows), Math.max(...rows) + 1];
  const cellWidth = crop.width / SALIENCY_GRID_SIZE;
  const cellHeight = crop.height / SALIENCY_GRID_SIZE;
  return {
    centerX: crop.originX + ((left + right) / 2) * cellWidth,
    centerY: crop.originY + ((top + bottom) / 2) * cellHeight,
    width: (right - left) * cellWidth,
    height: (bottom - top) * cellHeight,
  };
}
