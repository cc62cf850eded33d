import type { CivicRequest, ListedRequest, Page, RequestEdit } from "@meydan/contracts"
import { api, type Cursor, keptOffline, pagedByCursor } from "./base"

/** One tag covers the owner's views and staff's, since a member of staff can be an owner too. */
export const requestsApi = api.enhanceEndpoints({ addTagTypes: ["Requests"] }).injectEndpoints({
  endpoints: (build) => ({
    ownRequests: build.infiniteQuery<Page<ListedRequest>, void, Cursor>({
      ...pagedByCursor,
      ...keptOffline,
      query: ({ pageParam }) => ({ url: "/requests", params: { cursor: pageParam } }),
      providesTags: ["Requests"],
    }),
    civicRequest: build.query<CivicRequest, string>({
      query: (id) => `/requests/${encodeURIComponent(id)}`,
      providesTags: ["Requests"],
    }),
    editCivicRequest: build.mutation<CivicRequest, { id: string } & RequestEdit>({
      query: ({ id, ...data }) => ({ method: "patch", url: `/requests/${id}`, data }),
      invalidatesTags: ["Requests"],
    }),
    withdrawCivicRequest: build.mutation<void, string>({
      query: (id) => ({ method: "delete", url: `/requests/${id}` }),
      invalidatesTags: ["Requests"],
    }),
    giveVerdict: build.mutation<CivicRequest, { id: string; fixed: boolean }>({
      query: ({ id, ...data }) => ({ method: "put", url: `/requests/${id}/verdict`, data }),
      invalidatesTags: ["Requests"],
    }),
  }),
})

export const {
  useOwnRequestsInfiniteQuery,
  useCivicRequestQuery,
  useEditCivicRequestMutation,
  useWithdrawCivicRequestMutation,
  useGiveVerdictMutation,
} = requestsApi
