import { createAction, type UnknownAction } from "@reduxjs/toolkit"
import type { CombinedState, EndpointDefinitions } from "@reduxjs/toolkit/query"
import { REHYDRATE } from "redux-persist"

export const OFFLINE_KEY = "offline"

export type ApiState = CombinedState<EndpointDefinitions, never, "api">

type StoredEntry = {
  query: NonNullable<ApiState["queries"][string]>
  tags: { type: string; id?: string | number }[]
}

/** Stored responses by their RTK Query cache key. */
export type OfflineCache = Record<string, StoredEntry>

export const entriesRestored = createAction<OfflineCache>(`${OFFLINE_KEY}/entriesRestored`)

/** Converts stored entries to RTK Query's own state, at start-up and on `entriesRestored`. */
export const extractRestoredQueries = (action: UnknownAction): ApiState | undefined => {
  const isRehydration = action.type === REHYDRATE && action.key === OFFLINE_KEY
  if (!(isRehydration || entriesRestored.match(action)) || !action.payload) return undefined
  const { _persist, ...entries } = action.payload as OfflineCache
  const queries: ApiState["queries"] = {}
  const keys: Record<string, StoredEntry["tags"]> = {}
  const tags: Record<string, Record<string, string[]>> = {}
  for (const [key, entry] of Object.entries(entries)) {
    queries[key] = entry.query
    keys[key] = entry.tags
    for (const { type, id = "" } of entry.tags) {
      const keysById = tags[type] ?? {}
      keysById[id] = [...(keysById[id] ?? []), key]
      tags[type] = keysById
    }
  }
  return { queries, mutations: {}, provided: { tags, keys } } as unknown as ApiState
}
