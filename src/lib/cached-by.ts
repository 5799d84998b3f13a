/** Remembers a result for as long as its argument, an immutable list or logbook, is in use. */
export function cachedBy<K extends object, V>(compute: (key: K) => V): (key: K) => V {
  const results = new WeakMap<K, V>();
  return (key) => {
    if (!results.has(key))
      results.set(key, compute(key));
    return results.get(key) as V;
  };
}
