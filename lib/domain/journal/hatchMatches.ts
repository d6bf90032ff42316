import type { RiseType } from '../angling';
import type { MatchResult } from '../matching/matchFlies';
import type { Match } from '../records/hatch';

/** Returns the matches of one hatch, newest first. */
export function listHatchMatches(
  matches: readonly Match[],
  hatchId: string
): Match[] {
  return matches
    .filter((match) => match.hatchId === hatchId)
    .sort((left, right) => right.createdAt - left.createdAt);
}

export function indexLatestMatches(
  matches: readonly Match[]
): Map<string, Match> {
  const matchesByHatchId = new Map<string, Match>();
  for (const match of matches) {
    const latest = matchesByHatchId.get(match.hatchId);
    if (!latest || match.createdAt > latest.createdAt)
      matchesByHatchId.set(match.hatchId, match);
  }
  return matchesByHatchId;
}

export function isSameMatch(
  match: Match,
  riseType: RiseType,
  { presentation, flies }: MatchResult
): boolean {
  return (
    match.riseType === riseType &&
    match.presentation === presentation &&
    match.flyIds.join() === flies.map(({ fly }) => fly.id).join()
  );
}
