import type { Catch } from '../records/catch';
import { matchesSearch, normalizeName } from '../search';
import { rankCatchGroups } from './rankCatchGroups';

/** The species that have an illustration, the most commonly caught first. */
export const SPECIES_NAMES = [
  'Rainbow trout',
  'Brown trout',
  'Brook trout',
  'Cutthroat trout',
  'Mountain whitefish',
  'Arctic grayling',
  'Steelhead',
  'Bull trout',
  'Lake trout',
  'Golden trout',
  'Atlantic salmon',
  'Smallmouth bass',
  'Largemouth bass',
  'Bluegill',
];

/** Lists the species in `catches` by frequency, then the other illustrated ones. */
export function listSpeciesChoices(catches: readonly Catch[]): string[] {
  const caughtNames = rankCatchGroups(catches, ({ species }) => species).map(
    ({ name }) => name
  );
  return [...new Set([...caughtNames, ...SPECIES_NAMES])];
}

/** `newName` is `query` as a species name, or null when it is blank or already in `names`. */
export function searchSpecies(
  names: readonly string[],
  query: string
): { matches: string[]; newName: string | null } {
  const normalizedQuery = normalizeName(query);
  const matches = names.filter((name) => matchesSearch(name, query));
  if (
    normalizedQuery === '' ||
    matches.some((name) => normalizeName(name) === normalizedQuery)
  )
    return { matches, newName: null };

  const text = query.trim().replace(/\s+/g, ' ');
  return { matches, newName: text[0].toUpperCase() + text.slice(1) };
}
