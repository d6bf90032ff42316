import { MAX_NAME_LENGTH } from '@/lib/domain/records/fields';

const STATE_SUFFIX_PATTERN =
  /[, ]+(A[KLRSZ]|C[AOT]|D[CE]|FL|G[AU]|HI|I[ADLN]|K[SY]|LA|M[ADEINOPST]|N[CDEHJMVY]|O[HKR]|P[AR]|RI|S[CD]|T[NX]|UT|V[AIT]|W[AIVY])\.?$/;

const WORD_REPLACEMENTS: Record<string, string> = {
  A: 'at',
  AB: 'above',
  ABV: 'above',
  AP: 'Airport',
  BL: 'below',
  BLW: 'below',
  C: 'Creek',
  CK: 'Creek',
  CR: 'Creek',
  FK: 'Fork',
  FLD: 'Field',
  LK: 'Lake',
  NR: 'near',
  R: 'River',
  RV: 'River',
};
const LOWERCASE_WORDS = ['ABOVE', 'AND', 'AT', 'BELOW', 'NEAR', 'OF'];
const UPPERCASE_WORDS = [
  'AFB',
  'DC',
  'JFK',
  'NE',
  'NW',
  'SE',
  'SW',
  'EF',
  'MF',
  'NF',
  'SF',
  'WF',
  'US',
  'YNP',
];

function formatWord(word: string): string {
  const upperCaseWord = word.toUpperCase();
  if (upperCaseWord in WORD_REPLACEMENTS)
    return WORD_REPLACEMENTS[upperCaseWord];
  if (LOWERCASE_WORDS.includes(upperCaseWord)) return word.toLowerCase();
  if (word !== upperCaseWord || UPPERCASE_WORDS.includes(word)) return word;
  if (word.startsWith('MC'))
    return `Mc${word.charAt(2)}${word.slice(3).toLowerCase()}`;
  return word.charAt(0) + word.slice(1).toLowerCase();
}

/** Converts a name such as `BOZEMAN GALLATIN FLD AP` to `Bozeman Gallatin Field Airport`. */
export function formatStationName(name: string): string {
  return name
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/[\p{L}\d'.]+(-\d+)?/gu, formatWord)
    .slice(0, MAX_NAME_LENGTH);
}

/** Converts a name such as `SACRAMENTO R A FREEPORT CA` to `Sacramento River at Freeport, CA`. */
export function formatGaugeName(name: string): string {
  const [location, stateCode] = name.trim().split(STATE_SUFFIX_PATTERN);
  const suffix = stateCode ? `, ${stateCode}` : '';
  return (
    formatStationName(location).slice(0, MAX_NAME_LENGTH - suffix.length) +
    suffix
  );
}
