import type { BusFeedHealth, BusNotice, BusNoticeDraft, Page } from "@meydan/contracts"
import { api, type Cursor, pagedByCursor } from "./base"
import { saving } from "./saving"

const transitStaffApi = api
  .enhanceEndpoints({ addTagTypes: ["BusNotices", "LiveBuses"] })
  .injectEndpoints({
    endpoints: (build) => ({
      getAllBusNotices: build.infiniteQuery<Page<BusNotice>, void, Cursor>({
        ...pagedByCursor,
        query: ({ pageParam }) => ({ url: "/bus-notices/all", params: { cursor: pageParam } }),
        providesTags: ["BusNotices"],
      }),
      getBusNotice: build.query<BusNotice, string>({
        query: (id) => `/bus-notices/${id}`,
        // The form reads its default values once, so it must never start from a cached copy.
        keepUnusedDataFor: 0,
      }),
      saveBusNotice: build.mutation<BusNotice, { id?: string; draft: BusNoticeDraft }>({
        query: ({ id, draft }) => saving("/bus-notices", id, draft),
        invalidatesTags: ["BusNotices"],
      }),
      deleteBusNotice: build.mutation<void, string>({
        query: (id) => ({ method: "delete", url: `/bus-notices/${id}` }),
        invalidatesTags: ["BusNotices"],
      }),
      getBusFeedHealth: build.query<BusFeedHealth, void>({
        query: () => "/buses/health",
        providesTags: ["LiveBuses"],
      }),
    }),
  })

export const {
  useGetAllBusNoticesInfiniteQuery,
  useGetBusNoticeQuery,
  useSaveBusNoticeMutation,
  useDeleteBusNoticeMutation,
  useGetBusFeedHealthQuery,
} = transitStaffApi
