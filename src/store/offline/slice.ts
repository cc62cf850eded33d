import { createSlice, isFulfilled, type Middleware, type PayloadAction } from "@reduxjs/toolkit"
import { sessionEnded } from "store/session/slice"
import { type ApiState, OFFLINE_KEY, type OfflineCache } from "./restore"

/** Far above the lists that every user has; what goes first is the timetable seen longest ago. */
const MOST_ANSWERS_KEPT = 120

const initialState: OfflineCache = {}

export const offlineSlice = createSlice({
  name: OFFLINE_KEY,
  initialState,
  reducers: {
    answerKept: (state, { payload }: PayloadAction<OfflineCache>) => {
      Object.assign(state, payload)
      const ageOf = (key: string): number => state[key]?.query.fulfilledTimeStamp ?? 0
      const newestFirst = Object.keys(state).sort((a, b) => ageOf(b) - ageOf(a))
      for (const key of newestFirst.slice(MOST_ANSWERS_KEPT)) delete state[key]
    },
  },
  extraReducers: (builder) => builder.addMatcher(sessionEnded, () => initialState),
})

type QueryMeta = { arg: { queryCacheKey: string }; baseQueryMeta?: { offline?: boolean } }

/** Copies the answers of `keptOffline` queries, so that polling never rewrites the storage. */
export const keepAnswers: Middleware<object, { api: ApiState }> = (store) => (next) => (action) => {
  const result = next(action)
  if (!isFulfilled(action)) return result
  const { arg, baseQueryMeta } = action.meta as unknown as QueryMeta
  if (!baseQueryMeta?.offline) return result
  const { queries, provided } = store.getState().api
  const query = queries[arg.queryCacheKey]
  const tags = provided.keys[arg.queryCacheKey as keyof typeof provided.keys] ?? []
  if (query)
    store.dispatch(offlineSlice.actions.answerKept({ [arg.queryCacheKey]: { query, tags } }))
  return result
}
