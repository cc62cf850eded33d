export const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value))

/** The index of the first item that passes, where all later ones pass too; the length if none. */
export const firstWhere = <Item>(
  items: readonly Item[],
  passes: (item: Item) => boolean,
): number => {
  let low = 0
  let high = items.length
  while (low < high) {
    const middle = (low + high) >> 1
    if (passes(items[middle] as Item)) high = middle
    else low = middle + 1
  }
  return low
}
