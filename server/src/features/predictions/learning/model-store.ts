/** A vector of learned parameters. The module that owns `key` defines the layout of `values`. */
export type ModelRecord = { key: string; values: number[] }

/** All learned parameters, in memory. Its size depends on the network, not on elapsed time. */
export type ModelStore = {
  /** Undefined if `key` is missing or its record does not have `length` values. */
  getValues: (key: string, length: number) => readonly number[] | undefined
  /** Returns values to mutate in place, and marks the record as changed. A new one is all zeros. */
  getValuesForUpdate: (key: string, length: number) => number[]
  /** Skips records that hold a non-finite value. */
  loadRecords: (records: readonly ModelRecord[]) => void
  /** Returns copies of the records changed since the last call. */
  drainChanged: () => ModelRecord[]
}

export const createModelStore = (): ModelStore => {
  const valuesByKey = new Map<string, number[]>()
  const changed = new Map<string, number[]>()

  const getValues = (key: string, length: number): number[] | undefined => {
    const values = valuesByKey.get(key)
    return values?.length === length ? values : undefined
  }

  return {
    getValues,
    getValuesForUpdate: (key, length) => {
      const values = getValues(key, length) ?? Array.from({ length }, () => 0)
      valuesByKey.set(key, values)
      changed.set(key, values)
      return values
    },
    loadRecords: (records) => {
      for (const { key, values } of records) {
        if (values.every(Number.isFinite)) valuesByKey.set(key, [...values])
      }
    },
    drainChanged: () => {
      const records = Array.from(changed, ([key, values]) => ({ key, values: [...values] }))
      changed.clear()
      return records
    },
  }
}
