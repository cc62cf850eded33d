import { setImmediate } from "node:timers/promises"

type Batch<Value> = { keys: string[]; result: Promise<Map<string, Value>> }

/**
 * Combines the lookups of one event loop iteration into a single `loadValues` call. Nothing is
 * cached: each value is read after it was requested. A missing key resolves to undefined.
 */
export const createBatchLoader = <Value>(
  loadValues: (keys: string[]) => Promise<Map<string, Value>>,
): ((key: string) => Promise<Value | undefined>) => {
  let openBatch: Batch<Value> | undefined

  const startBatch = (): Batch<Value> => {
    const keys: string[] = []
    const result = setImmediate().then(() => {
      openBatch = undefined
      return loadValues(keys)
    })
    return { keys, result }
  }

  return async (key) => {
    openBatch ??= startBatch()
    openBatch.keys.push(key)
    const valuesByKey = await openBatch.result
    return valuesByKey.get(key)
  }
}
