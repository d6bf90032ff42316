import { BODY_COLOR_LABELS, FLY_TYPE_LABELS } from '../angling';
import type { Catalog } from '../catalog/catalog';
import { formatSpecimen } from '../catalog/insectLookup';
import type { Fly } from '../records/flyBox';
import { splitSearchTerms } from '../search';
import type { FlyInventory } from './flyInventory';

function listSearchWords(
  catalog: Catalog,
  { name, type, color, hookSize, matchesInsect }: Fly
): string[] {
  const insectNames = matchesInsect.map((specimen) =>
    formatSpecimen(catalog, specimen)
  );
  return splitSearchTerms(
    [
      name,
      FLY_TYPE_LABELS[type],
      BODY_COLOR_LABELS[color],
      `size ${hookSize}`,
      ...insectNames,
    ].join(' ')
  );
}

/** A term matches the start of a word. A number matches a whole word, so that "2" does not find a #20. */
function hasAllTerms(words: string[], terms: string[]): boolean {
  return terms.every((term) =>
    /^\d+$/.test(term)
      ? words.includes(term)
      : words.some((word) => word.startsWith(term))
  );
}

/** Searches by name, type, color, size and insect. Flies in stock come first, then matches by name. */
export function searchFlies(
  catalog: Catalog,
  { flies, stockedSlotsByFlyId }: FlyInventory,
  query: string
): Fly[] {
  const terms = splitSearchTerms(query);
  return flies
    .filter(
      (fly) =>
        terms.length === 0 || hasAllTerms(listSearchWords(catalog, fly), terms)
    )
    .map((fly) => ({
      fly,
      isStocked: stockedSlotsByFlyId.has(fly.id),
      isNameMatch: hasAllTerms(
        splitSearchTerms(`${fly.name} ${fly.hookSize}`),
        terms
      ),
    }))
    .sort(
      (left, right) =>
        Number(right.isStocked) - Number(left.isStocked) ||
        Number(right.isNameMatch) - Number(left.isNameMatch)
    )
    .map(({ fly }) => fly);
}
