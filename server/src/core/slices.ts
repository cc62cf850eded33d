import { setImmediate as letOthersRun } from "node:timers/promises"

const SLICE_MILLISECONDS = 5

/** Visits every item, pausing often enough that waiting calls are served meanwhile. */
export const eachInSlices = async <Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void,
): Promise<void> => {
  let sliceStart = performance.now()
  for (const item of items) {
    visit(item)
    if (performance.now() - sliceStart < SLICE_MILLISECONDS) continue
    await letOthersRun()
    sliceStart = performance.now()
  }
}
