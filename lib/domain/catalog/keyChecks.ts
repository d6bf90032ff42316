/** Returns one message for each repeated occurrence of a key. */
export function checkUniqueKeys(
  label: string,
  keys: readonly string[]
): string[] {
  return keys
    .filter((key, index) => keys.indexOf(key) !== index)
    .map((key) => `${label} "${key}" is duplicated`);
}

/** Returns one message for each key that is not in `knownKeys`. */
export function checkKnownKeys(
  label: string,
  keys: readonly string[],
  knownKeys: readonly string[]
): string[] {
  return keys
    .filter((key) => !knownKeys.includes(key))
    .map((key) => `${label} "${key}" is unknown`);
}

/** Returns no messages only when `keys` is a permutation of `expectedKeys`. */
export function checkExactKeys(
  label: string,
  keys: readonly string[],
  expectedKeys: readonly string[]
): string[] {
  return [
    ...checkUniqueKeys(label, keys),
    ...checkKnownKeys(label, keys, expectedKeys),
    ...expectedKeys
      .filter((key) => !keys.includes(key))
      .map((key) => `${label} "${key}" is missing`),
  ];
}
