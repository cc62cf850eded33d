import type {
  CivicRequest,
  Page,
  QueuedRequest,
  QueueFilters,
  QueueSummary,
  RequestAnswer,
  RequestCase,
} from "@meydan/contracts"
import { type Cursor, pagedByCursor } from "./base"
import { requestsApi } from "./requests"

const requestQueueApi = requestsApi.injectEndpoints({
  endpoints: (build) => ({
    requestQueue: build.infiniteQuery<
      Page<QueuedRequest>,
      QueueFilters & { limit?: number },
      Cursor
    >({
      ...pagedByCursor,
      query: ({ queryArg, pageParam }) => ({
        url: "/staff/requests",
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ["Requests"],
    }),
    queueSummary: build.query<QueueSummary, void>({
      query: () => "/staff/requests/summary",
      providesTags: ["Requests"],
    }),
    requestCase: build.query<RequestCase, string>({
      query: (id) => `/staff/requests/${encodeURIComponent(id)}`,
      providesTags: ["Requests"],
    }),
    answerCivicRequest: build.mutation<CivicRequest, { id: string } & RequestAnswer>({
      query: ({ id, ...data }) => ({ method: "post", url: `/requests/${id}/updates`, data }),
      invalidatesTags: ["Requests"],
    }),
  }),
})

export const {
  useRequestQueueInfiniteQuery,
  useQueueSummaryQuery,
  useRequestCaseQuery,
  useAnswerCivicRequestMutation,
} = requestQueueApi
