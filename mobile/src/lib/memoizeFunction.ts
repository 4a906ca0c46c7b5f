/** Caches the results of `compute` by argument, for the lifetime of the returned function. */
export function memoizeFunction<Key, Value extends NonNullable<unknown>>(compute: (key: Key) => Value) {
  const cache = new Map<Key, Value>();
  return (key: Key): Value => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
