import type { UnknownAction } from "@reduxjs/toolkit"
import type { CombinedState, EndpointDefinitions } from "@reduxjs/toolkit/query"
import { REHYDRATE } from "redux-persist"

export const OFFLINE_KEY = "offline"

export type ApiState = CombinedState<EndpointDefinitions, never, "api">

type KeptAnswer = {
  query: NonNullable<ApiState["queries"][string]>
  tags: { type: string; id?: string | number }[]
}

/** Answers by their RTK Query cache key. */
export type OfflineCache = Record<string, KeptAnswer>

/** Turns the stored answers back into RTK Query's own state when the app starts. */
export const restoredQueries = (action: UnknownAction): ApiState | undefined => {
  if (action.type !== REHYDRATE || action.key !== OFFLINE_KEY || !action.payload) return undefined
  const { _persist, ...answers } = action.payload as OfflineCache
  const queries: ApiState["queries"] = {}
  const keys: Record<string, KeptAnswer["tags"]> = {}
  const tags: Record<string, Record<string, string[]>> = {}
  for (const [key, answer] of Object.entries(answers)) {
    queries[key] = answer.query
    keys[key] = answer.tags
    for (const { type, id = "" } of answer.tags) ((tags[type] ??= {})[id] ??= []).push(key)
  }
  return { queries, mutations: {}, provided: { tags, keys } } as unknown as ApiState
}
