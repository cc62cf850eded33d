import type { Campaign, Page, TakeDown } from "@meydan/contracts"
import { api, type Cursor, pagedByCursor } from "./base"

const campaignReviewApi = api
  .enhanceEndpoints({ addTagTypes: ["Campaigns", "Feed"] })
  .injectEndpoints({
    endpoints: (build) => ({
      campaignsToReview: build.infiniteQuery<Page<Campaign>, void, Cursor>({
        ...pagedByCursor,
        query: ({ pageParam: cursor }) => ({ url: "/staff/campaigns", params: { cursor } }),
        providesTags: ["Campaigns"],
      }),
      takeDownCampaign: build.mutation<Campaign, TakeDown & { id: string }>({
        query: ({ id, ...data }) => ({ method: "post", url: `/campaigns/${id}/take-down`, data }),
        invalidatesTags: ["Campaigns", "Feed"],
      }),
    }),
  })

export const { useCampaignsToReviewInfiniteQuery, useTakeDownCampaignMutation } = campaignReviewApi
