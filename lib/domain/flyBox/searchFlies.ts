import { BODY_COLOR_LABELS, FLY_TYPE_LABELS } from '../angling';
import type { Catalog } from '../catalog/catalog';
import { formatSpecimen } from '../catalog/insectLookup';
import type { Fly } from '../records/flyBox';
import { splitSearchTerms } from '../search';
import { ALL_SPECIMENS, getSpecimenKey } from '../specimen';
import type { FlyInventory } from './flyInventory';

/** Each text is lower-case words, with a space before and after every word. */
interface IndexEntry {
  fly: Fly;
  nameText: string;
  fullText: string;
}

const indexesByInventory = new WeakMap<FlyInventory, IndexEntry[]>();

function buildIndex(catalog: Catalog, flies: readonly Fly[]): IndexEntry[] {
  const specimenNames = new Map(
    ALL_SPECIMENS.map((specimen) => [
      getSpecimenKey(specimen),
      formatSpecimen(catalog, specimen),
    ])
  );
  return flies.map((fly) => {
    const nameText = ` ${splitSearchTerms(fly.name).join(' ')} ${fly.hookSize} `;
    const insectNames = fly.matchesInsect
      .map((specimen) => specimenNames.get(getSpecimenKey(specimen)))
      .join(' ');
    const traitText = `size ${FLY_TYPE_LABELS[fly.type]} ${BODY_COLOR_LABELS[fly.color]} ${insectNames} `;
    return { fly, nameText, fullText: nameText + traitText.toLowerCase() };
  });
}

function getIndex(catalog: Catalog, inventory: FlyInventory): IndexEntry[] {
  let index = indexesByInventory.get(inventory);
  if (!index) {
    index = buildIndex(catalog, inventory.flies);
    indexesByInventory.set(inventory, index);
  }
  return index;
}

/**
 * A number matches a whole word, so that "2" does not find a #20. Any other
 * term, or its singular, matches the start of a word.
 */
function filterByTerm(
  entries: IndexEntry[],
  textName: 'nameText' | 'fullText',
  term: string
): IndexEntry[] {
  const substring = /^\d+$/.test(term) ? ` ${term} ` : ` ${term}`;
  const singular = substring.replace(/ies$/, 'y').replace(/(\w\w)s$/, '$1');
  return entries.filter(
    (entry) =>
      entry[textName].includes(singular) || entry[textName].includes(substring)
  );
}

/** Searches by name, type, color, size and insect. Flies in stock come first, then matches by name. */
export function searchFlies(
  catalog: Catalog,
  inventory: FlyInventory,
  query: string
): Fly[] {
  let matches = getIndex(catalog, inventory);
  let nameMatches = matches;
  for (const term of splitSearchTerms(query)) {
    matches = filterByTerm(matches, 'fullText', term);
    nameMatches = filterByTerm(nameMatches, 'nameText', term);
  }

  const flies = Array.from(
    new Set([...nameMatches, ...matches]),
    ({ fly }) => fly
  );
  const { stockedSlotsByFlyId } = inventory;
  return [
    ...flies.filter(({ id }) => stockedSlotsByFlyId.has(id)),
    ...flies.filter(({ id }) => !stockedSlotsByFlyId.has(id)),
  ];
}
