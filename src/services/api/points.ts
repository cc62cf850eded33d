import type { Invitation, Page, PointsEntry, Standing } from "@meydan/contracts"
import { api, type Cursor, keptOffline, pagedByCursor } from "./base"

const pointsApi = api.enhanceEndpoints({ addTagTypes: ["Me"] }).injectEndpoints({
  endpoints: (build) => ({
    standing: build.query<Standing, void>({
      ...keptOffline,
      query: () => "/points/standing",
      providesTags: ["Me"],
    }),
    pointsHistory: build.infiniteQuery<Page<PointsEntry>, void, Cursor>({
      ...keptOffline,
      ...pagedByCursor,
      query: ({ pageParam: cursor }) => ({ url: "/points", params: { cursor } }),
      providesTags: ["Me"],
    }),
    invitation: build.query<Invitation, void>({
      ...keptOffline,
      query: () => "/invite",
      providesTags: ["Me"],
    }),
  }),
})

export const { useStandingQuery, usePointsHistoryInfiniteQuery, useInvitationQuery } = pointsApi
