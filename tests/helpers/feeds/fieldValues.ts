/** Replaces each field result with its value, or with its status when it has none. */
export function getFieldValues(conditions) {
  return Object.fromEntries(
    Object.entries(conditions).map(([field, result]) => [
      field,
      result.value ?? result.status,
    ])
  );
}
