import type { Catalog } from '../catalog/catalog';
import type { NamedHatch } from '../catalog/namedHatch';
import { imitatesHatch } from '../hatches/stockedFlies';
import type { Fly } from '../records/flyBox';
import type { FlyInventory } from './flyInventory';
import { getSearchIndex, splitWords, type IndexEntry } from './searchIndex';

const NUMBER_PATTERN = /^\d+$/;
/** Fewer initials than this are more probably the start of a word. */
const MIN_INITIAL_COUNT = 3;
const CATALOG_WORDS_BY_SYNONYM = new Map([
  ['grey', 'gray'],
  ['mosquito', 'midge'],
  ['sulfur', 'sulphur'],
  ['wooly', 'woolly'],
]);

function getSingular(text: string): string {
  return text.replace(/ies$/, 'y').replace(/(\w\w)s$/, '$1');
}

/**
 * A number matches a whole word, so that "2" does not find a #20. Any other
 * term, or its singular, matches the start of a word.
 */
function filterByTerms(
  entries: IndexEntry[],
  textName: 'nameText' | 'fullText',
  terms: string[]
): IndexEntry[] {
  let matches = entries;
  for (const term of terms) {
    const substring = NUMBER_PATTERN.test(term) ? ` ${term} ` : ` ${term}`;
    const singular = getSingular(substring);
    matches = matches.filter(
      (entry) =>
        entry[textName].includes(singular) ||
        entry[textName].includes(substring)
    );
  }
  return matches;
}

/** Returns the hatch whose name or initials, such as "pmd", are `text` or its singular. */
function findHatchByName(
  { hatches }: Catalog,
  text: string
): NamedHatch | undefined {
  const singular = getSingular(text);
  return hatches.find(({ name }) => {
    const words = splitWords(name);
    const initials = words.map((word) => word[0]).join('');
    return (
      words.join(' ') === singular ||
      (initials.length >= MIN_INITIAL_COUNT && initials === singular)
    );
  });
}

/** Keeps the imitations of the hatch that the words of `terms` name, in any size that they give. */
function filterByHatch(
  entries: IndexEntry[],
  catalog: Catalog,
  terms: string[]
): IndexEntry[] {
  const words = terms.filter((term) => !NUMBER_PATTERN.test(term));
  const hatch = findHatchByName(catalog, words.join(' '));
  if (!hatch) return [];
  const numbers = terms.filter((term) => NUMBER_PATTERN.test(term));
  return filterByTerms(entries, 'nameText', numbers).filter(({ fly }) =>
    imitatesHatch(fly, hatch)
  );
}

/** Searches by name, type, color, size, insect and hatch. Flies in stock come first, then matches by name. */
export function searchFlies(
  catalog: Catalog,
  inventory: FlyInventory,
  query: string
): Fly[] {
  const index = getSearchIndex(catalog, inventory);
  const terms = splitWords(query).map(
    (word) => CATALOG_WORDS_BY_SYNONYM.get(word) ?? word
  );
  const matches = new Set([
    ...filterByTerms(index, 'nameText', terms),
    ...filterByTerms(index, 'fullText', terms),
    ...filterByHatch(index, catalog, terms),
  ]);

  const flies = Array.from(matches, ({ fly }) => fly);
  const { stockedSlotsByFlyId } = inventory;
  return [
    ...flies.filter(({ id }) => stockedSlotsByFlyId.has(id)),
    ...flies.filter(({ id }) => !stockedSlotsByFlyId.has(id)),
  ];
}
