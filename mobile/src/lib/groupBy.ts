/** Groups `values` by key, in order, and omits those whose key is null. Hermes has no Map.groupBy. */
export function groupBy<Value, Key>(
  values: readonly Value[],
  getKey: (value: Value) => Key | null,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    if (key === null) continue;
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}
