import type { Bounds } from '../feeds/gridCell';
import { getDistanceKm, type Position } from '../position';
import { containsPosition, getEnclosingBounds, padBounds } from './bounds';

export const MAX_MARKER_COUNT = 150;

/** The number of markers that fit across and down a phone's map without overlap. */
const COLUMN_COUNT = 5;
const ROW_COUNT = 14;
/** Keeps the markers that are partly visible, or under the controls. */
const VIEWPORT_PADDING_RATIO = 0.15;
/** Items that are nearer to each other than this are in one spot, which no zoom level separates. */
const SAME_SPOT_DISTANCE_KM = 0.05;
const MIN_SPAN_DEGREES = 0.0001;
const EXPANSION_PADDING_RATIO = 0.4;

/** A cluster's marker is at its first item, and so on the water. */
export type Cluster<Item> = Item[];

/** The minimum distance between two markers, in degrees. */
interface Spacing {
  height: number;
  width: number;
}

/** Rounding keeps the grid, and so the clusters, the same while the map pans. */
function roundToPowerOfTwo(value: number): number {
  return 2 ** Math.round(Math.log2(value));
}

function groupByCell<Item extends Position>(
  items: Item[],
  bounds: Bounds,
  spacing: Spacing
): Cluster<Item>[] {
  const { south, west, north, east } = bounds;
  const cellHeight = roundToPowerOfTwo(spacing.height);
  const cellWidth = roundToPowerOfTwo(spacing.width);
  const columnCount = Math.ceil(360 / cellWidth) + 1;
  const clustersByCellIndex = new Map<number, Cluster<Item>>();

  // Hermes inlines no calls, so this loop makes as few as it can.
  for (const item of items) {
    const { lat, lon } = item;
    if (lat < south || lat > north) continue;
    if ((lon < west || lon > east) && !containsPosition(bounds, item)) continue;
    const rowIndex = ((lat + 90) / cellHeight) | 0;
    const columnIndex = ((lon + 180) / cellWidth) | 0;
    const cellIndex = rowIndex * columnCount + columnIndex;
    const cluster = clustersByCellIndex.get(cellIndex);
    if (cluster) cluster.push(item);
    else clustersByCellIndex.set(cellIndex, [item]);
  }
  return [...clustersByCellIndex.values()];
}

function mergeOverlapping<Item extends Position>(
  clusters: Cluster<Item>[],
  { height, width }: Spacing
): Cluster<Item>[] {
  const merged: Cluster<Item>[] = [];
  for (const cluster of clusters) {
    const { lat, lon } = cluster[0];
    const index = merged.findIndex(
      (other) =>
        Math.abs(other[0].lat - lat) < height &&
        Math.abs(other[0].lon - lon) < width
    );
    if (index === -1) merged.push(cluster);
    else merged[index] = merged[index].concat(cluster);
  }
  return merged;
}

/**
 * Clusters the items in view, each of `itemLists` separately, into at most
 * `MAX_MARKER_COUNT` clusters. It makes one pass over the items and needs no index.
 */
export function clusterItems<Item extends Position>(
  itemLists: Item[][],
  viewport: Bounds
): Cluster<Item>[] {
  const bounds = padBounds(viewport, VIEWPORT_PADDING_RATIO);
  const spacing = {
    height: (viewport.north - viewport.south) / ROW_COUNT,
    width: (viewport.east - viewport.west) / COLUMN_COUNT,
  };

  let clusterLists = itemLists.map((items) =>
    groupByCell(items, bounds, spacing)
  );
  do {
    clusterLists = clusterLists.map((clusters) =>
      mergeOverlapping(clusters, spacing)
    );
    spacing.height *= Math.SQRT2;
    spacing.width *= Math.SQRT2;
  } while (clusterLists.flat().length > MAX_MARKER_COUNT);
  return clusterLists.flat();
}

/** Returns the bounds at which `cluster` splits, or null when its items are in one spot. */
export function getExpansionBounds(cluster: Cluster<Position>): Bounds | null {
  const bounds = getEnclosingBounds(cluster);
  const diagonalKm = getDistanceKm(
    { lat: bounds.south, lon: bounds.west },
    { lat: bounds.north, lon: bounds.east }
  );
  if (diagonalKm < SAME_SPOT_DISTANCE_KM) return null;

  // Items on one meridian or parallel enclose no area.
  const north = Math.max(bounds.north, bounds.south + MIN_SPAN_DEGREES);
  const east = Math.max(bounds.east, bounds.west + MIN_SPAN_DEGREES);
  return padBounds({ ...bounds, north, east }, EXPANSION_PADDING_RATIO);
}
