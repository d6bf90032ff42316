import type { ImageSize, Region } from '@/lib/classifier/crop';
import type { CropRect } from '@/lib/services/imageEditor';

export const SALIENCY_GRID_SIZE = 17;
/** The fraction of the input, on each side, that no grid cell is centered on. */
export const SALIENCY_GRID_MARGIN = 0.045;
/** A subject that touches the grid's edge is assumed to extend this far past the input. */
const OVERFLOW_FRACTION = 0.1;
/** A cell is salient if it reaches this fraction of the maximum. */
const RELATIVE_THRESHOLD = 0.5;

interface Cell {
  row: number;
  column: number;
  value: number;
}

function listSalientCells(saliency: readonly number[]): Cell[] {
  const threshold = RELATIVE_THRESHOLD * Math.max(...saliency);
  return saliency
    .map((value, index) => ({
      row: Math.floor(index / SALIENCY_GRID_SIZE),
      column: index % SALIENCY_GRID_SIZE,
      value,
    }))
    .filter(({ value }) => value >= threshold);
}

function areAdjacent(left: Cell, right: Cell): boolean {
  return (
    Math.abs(left.row - right.row) <= 1 &&
    Math.abs(left.column - right.column) <= 1
  );
}

function findConnectedComponents(cells: Cell[]): Cell[][] {
  const unvisited = new Set(cells);
  const components: Cell[][] = [];
  for (const seed of cells) {
    if (!unvisited.delete(seed)) continue;
    const component = [seed];
    // Breadth-first search: `component` is also the queue.
    for (let index = 0; index < component.length; index++) {
      const neighbors = [...unvisited].filter((cell) =>
        areAdjacent(cell, component[index])
      );
      neighbors.forEach((cell) => unvisited.delete(cell));
      component.push(...neighbors);
    }
    components.push(component);
  }
  return components;
}

function sumSquaredValues(cells: Cell[]): number {
  return cells.reduce((sum, { value }) => sum + value ** 2, 0);
}

/** Returns the position of a grid line as a fraction of the model's input. */
function getGridLineFraction(lineIndex: number): number {
  if (lineIndex === 0) return -OVERFLOW_FRACTION;
  if (lineIndex === SALIENCY_GRID_SIZE) return 1 + OVERFLOW_FRACTION;
  const cellFraction = (1 - 2 * SALIENCY_GRID_MARGIN) / SALIENCY_GRID_SIZE;
  return SALIENCY_GRID_MARGIN + lineIndex * cellFraction;
}

/** Returns the start and end, in image pixels, of cells along one axis. */
function getPixelRange(
  cellIndexes: number[],
  cropOrigin: number,
  cropLength: number,
  imageLength: number
): [start: number, end: number] {
  const start = getGridLineFraction(Math.min(...cellIndexes));
  const end = getGridLineFraction(Math.max(...cellIndexes) + 1);
  return [
    Math.max(cropOrigin + start * cropLength, 0),
    Math.min(cropOrigin + end * cropLength, imageLength),
  ];
}

/**
 * Returns the bounds, in pixels of `image`, of the strongest connected group of
 * cells in the saliency map of `crop`.
 */
export function locateSubject(
  saliency: readonly number[],
  crop: CropRect,
  image: ImageSize
): Region {
  const [cells] = findConnectedComponents(listSalientCells(saliency)).sort(
    (left, right) => sumSquaredValues(right) - sumSquaredValues(left)
  );
  const columns = cells.map(({ column }) => column);
  const rows = cells.map(({ row }) => row);
  const { originX, originY, width, height } = crop;
  const [left, right] = getPixelRange(columns, originX, width, image.width);
  const [top, bottom] = getPixelRange(rows, originY, height, image.height);
  return {
    centerX: (left + right) / 2,
    centerY: (top + bottom) / 2,
    width: right - left,
    height: bottom - top,
  };
}
