import type { InboxItem, InboxReading, InboxSummary, Page } from "@meydan/contracts"
import { api, type Cursor, pagedByCursor } from "./base"

const inboxApi = api.enhanceEndpoints({ addTagTypes: ["Inbox"] }).injectEndpoints({
  endpoints: (build) => ({
    inbox: build.infiniteQuery<Page<InboxItem>, void, Cursor>({
      ...pagedByCursor,
      query: ({ pageParam }) => ({ url: "/notifications", params: { cursor: pageParam } }),
      providesTags: ["Inbox"],
    }),
    inboxSummary: build.query<InboxSummary, void>({
      query: () => "/notifications/summary",
      providesTags: ["Inbox"],
    }),
    markInboxRead: build.mutation<void, InboxReading>({
      query: (data) => ({ method: "post", url: "/notifications/read", data }),
      invalidatesTags: ["Inbox"],
    }),
  }),
})

export const { useInboxInfiniteQuery, useInboxSummaryQuery, useMarkInboxReadMutation } = inboxApi
