import type { Page } from "@meydan/contracts"
import { type BaseQueryFn, createApi } from "@reduxjs/toolkit/query/react"
import type { AxiosRequestConfig } from "axios"
import type { Services } from "services/context"
import { type Failure, failureOf } from "services/failure"
import { extractRestoredQueries } from "store/offline/restore"

type Options = { offline?: boolean }

/** A query is a path, or an axios request. */
const baseQuery: BaseQueryFn<
  string | AxiosRequestConfig,
  unknown,
  Failure,
  Options,
  Options
> = async (request, { extra, signal }, options) => {
  const config = typeof request === "string" ? { url: request } : request
  try {
    const { data } = await (extra as Services).client.send({ ...config, signal })
    return { data, meta: options }
  } catch (error) {
    return { error: failureOf(error) }
  }
}

/** Each resource's file adds its own tags and endpoints. */
export const api = createApi({
  baseQuery,
  refetchOnMountOrArgChange: 60,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: extractRestoredQueries,
  endpoints: () => ({}),
})

/** Spread into a query whose last answer must open after a restart with no connection. */
export const keptOffline = { keepUnusedDataFor: Infinity, extraOptions: { offline: true } }

export type Cursor = string | null

/** Spread into an infinite query over `{ items, nextCursor }` pages. */
export const pagedByCursor = {
  infiniteQueryOptions: {
    initialPageParam: null,
    getNextPageParam: (page: Page<unknown>): Cursor => page.nextCursor,
  },
}
