/** iOS types a curly apostrophe and Android a straight one, and many names are written with none. */
export function normalizeName(name: string): string {
  return name.toLowerCase().replace(/['’]/g, '').replace(/\s+/g, ' ').trim();
}

/** Returns the normalized words of `text`. "#18" gives "18". */
export function splitSearchTerms(text: string): string[] {
  return normalizeName(text).match(/[^ ,#-]+/g) ?? [];
}
