import { isRejectedWithValue, type Middleware } from "@reduxjs/toolkit"
import { QueryStatus } from "@reduxjs/toolkit/query"
import { type ApiState, entriesRestored, type OfflineCache } from "./restore"

type State = { api: ApiState; offline: OfflineCache }

/**
 * Gives a failed query its stored response. RTK Query evicts entries without subscribers on focus,
 * reconnect and tag invalidation, so the entries restored at start-up may be gone by now.
 */
export const restoreOnFailure: Middleware<object, State> = (store) => (next) => (action) => {
  const result = next(action)
  if (!isRejectedWithValue(action)) return result

  const { queryCacheKey = "" } = (action.meta.arg ?? {}) as { queryCacheKey?: string }
  const { api, offline } = store.getState()
  const query = api.queries[queryCacheKey]
  const stored = offline[queryCacheKey]
  if (stored && query?.status === QueryStatus.rejected && query.data === undefined) {
    const data: unknown = stored.query.data
    const { fulfilledTimeStamp } = stored.query
    const entry = { query: { ...query, data, fulfilledTimeStamp }, tags: stored.tags }
    store.dispatch(entriesRestored({ [queryCacheKey]: entry }))
  }
  return result
}
