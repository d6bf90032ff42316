const DIACRITIC_PATTERN = /[\u0300-\u036f]/g;
/** iOS types a curly apostrophe and Android a straight one, and many names are written with none. */
const APOSTROPHE_PATTERN = /['‘’]/g;
const SEPARATOR_PATTERN = /[\s,.#&()/-]+/g;

/** Returns the lower-case words of `name`, without diacritics or punctuation. */
export function normalizeName(name: string): string {
  return name
    .toLowerCase()
    .normalize('NFD')
    .replace(DIACRITIC_PATTERN, '')
    .replace(APOSTROPHE_PATTERN, '')
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
}

/** Returns the normalized words of `query` without a plural "s", for substring matching. */
export function splitSearchTerms(query: string): string[] {
  const words = normalizeName(query).match(/\S+/g) ?? [];
  return words.map((word) => word.replace(/(\w{3})s$/, '$1'));
}

/** Returns true when `name` contains every term of `query`, in any order. */
export function matchesSearch(name: string, query: string): boolean {
  const normalizedName = normalizeName(name);
  return splitSearchTerms(query).every((term) => normalizedName.includes(term));
}
