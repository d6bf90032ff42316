import { interpolateNumber } from '../../illustrations/shared/geometry';
import type { Point3 } from './spline';

export const BLUE = '#2678B2';
export const ORANGE = '#F97316';
const LINE_WIDTH = 16;

/** A length of line. Only the part between the two path indexes is visible. */
export interface Strand {
  path: Point3[];
  startIndex: number;
  endIndex: number;
  width: number;
  color: string;
  /** In a knot tied in one line, the path index where it turns orange. */
  tagIndex?: number;
}

/** A point of a knot's path, before and after the knot is tightened. */
export type Waypoint = [
  x: number,
  y: number,
  z: number,
  tightX: number,
  tightY: number,
];

export type StrandOptions = Partial<Omit<Strand, 'path'>>;

export function createStrand(path: Point3[], options?: StrandOptions): Strand {
  return {
    path,
    startIndex: 0,
    endIndex: path.length - 1,
    width: LINE_WIDTH,
    color: BLUE,
    ...options,
  };
}

/** The states of one line, whose path is divided into consecutive sections. */
export interface Line {
  /** The loose line, threaded through its first `sectionCount` sections. */
  threadSections(sectionCount: number): Strand;
  tight: Strand;
  /** The tight line, with most of its last span cut off. */
  trimmed: Strand;
}

export function createLine(
  sections: Waypoint[][],
  options?: StrandOptions
): Line {
  const waypoints = sections.flat();
  const loosePath = waypoints.map(([x, y, z]): Point3 => [x, y, z]);
  const tightPath = waypoints.map(([, , z, x, y]): Point3 => [x, y, z]);
  const tight = createStrand(tightPath, options);
  return {
    threadSections: (sectionCount) =>
      createStrand(loosePath, {
        ...options,
        endIndex: sections.slice(0, sectionCount).flat().length - 1,
      }),
    tight,
    trimmed: { ...tight, endIndex: tight.endIndex - 0.75 },
  };
}

interface CoilShape {
  fromX: number;
  toX: number;
  y: number;
  radius: number;
}

interface CoilOptions {
  turnCount: number;
  /** The coil rises in front of its axis and descends behind it. */
  startSide: 'top' | 'bottom';
  loose: CoilShape;
  tight: CoilShape;
}

const WAYPOINTS_PER_TURN = 8;

/** Returns the waypoints of a helix around a horizontal axis. */
export function createCoil(options: CoilOptions): Waypoint[] {
  const { turnCount, startSide, loose, tight } = options;
  const spanCount = turnCount * WAYPOINTS_PER_TURN;
  const startAngle = startSide === 'top' ? Math.PI : 0;
  return Array.from({ length: spanCount + 1 }, (_, index) => {
    const ratio = index / spanCount;
    const angle = startAngle + ratio * turnCount * 2 * Math.PI;
    return [
      interpolateNumber(loose.fromX, loose.toX, ratio),
      loose.y + loose.radius * Math.cos(angle),
      loose.radius * Math.sin(angle),
      interpolateNumber(tight.fromX, tight.toX, ratio),
      tight.y + tight.radius * Math.cos(angle),
    ];
  });
}
