import type {
  Campaign,
  CampaignDraft,
  CampaignFigures,
  Page,
  Shop,
  ShopDraft,
  Voucher,
} from "@meydan/contracts"
import { api, type Cursor, pagedByCursor } from "./base"
import { saving } from "./saving"

const merchantApi = api.enhanceEndpoints({ addTagTypes: ["Campaigns", "Feed"] }).injectEndpoints({
  endpoints: (build) => ({
    ownShop: build.query<Shop, void>({
      query: () => "/merchant/shop",
      providesTags: ["Campaigns"],
    }),
    saveShop: build.mutation<Shop, ShopDraft>({
      query: (data) => ({ method: "put", url: "/merchant/shop", data }),
      invalidatesTags: ["Campaigns", "Feed"],
    }),
    ownCampaigns: build.infiniteQuery<Page<Campaign>, void, Cursor>({
      ...pagedByCursor,
      query: ({ pageParam: cursor }) => ({ url: "/merchant/campaigns", params: { cursor } }),
      providesTags: ["Campaigns"],
    }),
    campaignFigures: build.query<CampaignFigures, string>({
      query: (id) => `/merchant/campaigns/${id}`,
      providesTags: ["Campaigns"],
    }),
    saveCampaign: build.mutation<Campaign, { id?: string; draft: CampaignDraft }>({
      query: ({ id, draft }) => saving("/campaigns", id, draft),
      invalidatesTags: ["Campaigns", "Feed"],
    }),
    switchCampaign: build.mutation<Campaign, { id: string; active: boolean }>({
      query: ({ id, ...data }) => ({ method: "patch", url: `/campaigns/${id}`, data }),
      invalidatesTags: ["Campaigns", "Feed"],
    }),
    redeemVoucher: build.mutation<Voucher, { code: string; key: string }>({
      query: ({ code, key }) => ({
        method: "post",
        url: "/vouchers/redeem",
        headers: { "Idempotency-Key": key },
        data: { code },
      }),
      invalidatesTags: ["Campaigns"],
    }),
  }),
})

export const {
  useOwnShopQuery,
  useSaveShopMutation,
  useOwnCampaignsInfiniteQuery,
  useCampaignFiguresQuery,
  useSaveCampaignMutation,
  useSwitchCampaignMutation,
  useRedeemVoucherMutation,
} = merchantApi
