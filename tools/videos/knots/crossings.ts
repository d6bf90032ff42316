import type { StrandFrame } from './pose';
import type { Point3 } from './spline';

/** The straight piece of a strand between two consecutive samples. */
interface Edge {
  strandIndex: number;
  sampleIndex: number;
  from: Point3;
  to: Point3;
}

export interface Crossing {
  over: Edge;
  under: Edge;
}

function isLeftOf({ from, to }: Edge, point: Point3): boolean {
  return (
    (to[0] - from[0]) * (point[1] - from[1]) <
    (to[1] - from[1]) * (point[0] - from[0])
  );
}

function areCrossing(first: Edge, second: Edge): boolean {
  return (
    isLeftOf(first, second.from) !== isLeftOf(first, second.to) &&
    isLeftOf(second, first.from) !== isLeftOf(second, first.to)
  );
}

/** Finds each point where one line passes in front of another, or of itself. */
export function findCrossings(strandFrames: StrandFrame[]): Crossing[] {
  const edges = strandFrames.flatMap(({ visibleSamples }, strandIndex) =>
    visibleSamples.slice(1).map(({ point }, sampleIndex) => ({
      strandIndex,
      sampleIndex,
      from: visibleSamples[sampleIndex].point,
      to: point,
    }))
  );
  return edges.flatMap((first, index) =>
    edges
      .slice(index + 2)
      .filter((second) => areCrossing(first, second))
      .map((second) =>
        first.from[2] > second.from[2]
          ? { over: first, under: second }
          : { over: second, under: first }
      )
  );
}
