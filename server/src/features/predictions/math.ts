/**
 * Binary search for the first item that satisfies `predicate`, which must also hold for every
 * later item. Returns `items.length` if none does.
 */
export const findLowerBound = <Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): number => {
  let low = 0
  let high = items.length
  while (low < high) {
    const middle = (low + high) >> 1
    if (predicate(items[middle] as Item)) high = middle
    else low = middle + 1
  }
  return low
}

/** Compares two bearings in degrees: 0 if equal, 0.5 if perpendicular, 1 if opposite. */
export const getBearingMismatch = (first: number, second: number): number =>
  (1 - Math.cos(((first - second) * Math.PI) / 180)) / 2
