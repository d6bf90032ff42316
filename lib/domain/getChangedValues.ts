/** Returns the top-level entries of `values` whose JSON differs from that in `initialValues`. */
export function getChangedValues<Values extends object>(
  initialValues: Values,
  values: Values
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const name in values) {
    if (JSON.stringify(values[name]) !== JSON.stringify(initialValues[name]))
      changes[name] = values[name];
  }
  return changes;
}
