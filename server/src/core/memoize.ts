/** Calls `computeValue` once for each `source` object. The value is garbage-collected with it. */
export const memoizeByObject = <Source extends object, Value extends object>(
  computeValue: (source: Source) => Value,
): ((source: Source) => Value) => {
  const cache = new WeakMap<Source, Value>()
  return (source) => {
    const cached = cache.get(source)
    if (cached) return cached
    const value = computeValue(source)
    cache.set(source, value)
    return value
  }
}
