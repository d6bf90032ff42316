import { rankCatchGroups } from '../catches/rankCatchGroups';
import type { Catch } from '../records/catch';

export interface PersonalBest {
  record: Catch;
  category: 'length' | 'weight' | 'both';
}

/** The earlier catch wins a tie. Returns undefined when no catch has `field`. */
function findLargest(
  catches: readonly Catch[],
  field: 'lengthMm' | 'weightG'
): Catch | undefined {
  let largest: Catch | undefined;
  let maxValue = -Infinity;
  for (const record of catches) {
    const value = record[field];
    if (value === null || value < maxValue) continue;
    if (!largest || value > maxValue || record.caughtAt < largest.caughtAt)
      largest = record;
    maxValue = value;
  }
  return largest;
}

function listSpeciesBests(catches: readonly Catch[]): PersonalBest[] {
  const longest = findLargest(catches, 'lengthMm');
  const heaviest = findLargest(catches, 'weightG');
  if (longest && longest === heaviest)
    return [{ record: longest, category: 'both' }];

  const bests: PersonalBest[] = [];
  if (longest) bests.push({ record: longest, category: 'length' });
  if (heaviest) bests.push({ record: heaviest, category: 'weight' });
  return bests;
}

/** Lists the longest and the heaviest fish of each species, the most caught species first. */
export function listPersonalBests(catches: readonly Catch[]): PersonalBest[] {
  return rankCatchGroups(catches, ({ species }) => species).flatMap((group) =>
    listSpeciesBests(group.catches)
  );
}
