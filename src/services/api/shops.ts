import type {
  Campaign,
  CampaignOffer,
  CampaignQuery,
  NearestReward,
  Page,
  Shop,
  Voucher,
} from "@meydan/contracts"
import { api, type Cursor, keptOffline, pagedByCursor } from "./base"

/** Only what has been fetched opens offline, so one page must hold every unused voucher. */
const WALLET_PAGE = 50
const CAMPAIGNS_ON_A_RAIL = 8

type CampaignFilter = Pick<CampaignQuery, "shopId" | "maxCost">

export const shopsApi = api
  .enhanceEndpoints({ addTagTypes: ["Me", "Campaigns", "Wallet"] })
  .injectEndpoints({
    endpoints: (build) => ({
      campaigns: build.infiniteQuery<Page<Campaign>, CampaignFilter, Cursor>({
        ...pagedByCursor,
        query: ({ queryArg, pageParam: cursor }) => ({
          url: "/campaigns",
          params: { ...queryArg, cursor },
        }),
        providesTags: ["Campaigns"],
      }),
      newestCampaigns: build.query<Page<Campaign>, void>({
        ...keptOffline,
        query: () => ({ url: "/campaigns", params: { limit: CAMPAIGNS_ON_A_RAIL } }),
        providesTags: ["Campaigns"],
      }),
      campaignOffer: build.query<CampaignOffer, string>({
        query: (id) => `/campaigns/${encodeURIComponent(id)}`,
        providesTags: ["Campaigns"],
      }),
      nearestReward: build.query<NearestReward, void>({
        ...keptOffline,
        query: () => "/campaigns/nearest-reward",
        providesTags: ["Me", "Campaigns"],
      }),
      shop: build.query<Shop, string>({
        query: (id) => `/shops/${encodeURIComponent(id)}`,
        providesTags: ["Campaigns"],
      }),
      wallet: build.infiniteQuery<Page<Voucher>, void, Cursor>({
        ...keptOffline,
        ...pagedByCursor,
        query: ({ pageParam: cursor }) => ({
          url: "/vouchers",
          params: { cursor, limit: WALLET_PAGE },
        }),
        providesTags: ["Wallet"],
      }),
      buyVoucher: build.mutation<Voucher, { campaignId: string; pointsCost: number; key: string }>({
        query: ({ campaignId, pointsCost, key }) => ({
          method: "post",
          url: `/campaigns/${campaignId}/vouchers`,
          headers: { "Idempotency-Key": key },
          data: { pointsCost },
        }),
        invalidatesTags: ["Me", "Campaigns", "Wallet"],
      }),
    }),
  })

export const {
  useCampaignsInfiniteQuery,
  useNewestCampaignsQuery,
  useCampaignOfferQuery,
  useNearestRewardQuery,
  useShopQuery,
  useWalletInfiniteQuery,
  useBuyVoucherMutation,
} = shopsApi
