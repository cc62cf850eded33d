import type { CodeRequest, MerchantAccount, Page, StaffAction } from "@meydan/contracts"
import { api, type Cursor, pagedByCursor } from "./base"

const staffApi = api.enhanceEndpoints({ addTagTypes: ["MerchantAccounts"] }).injectEndpoints({
  endpoints: (build) => ({
    merchantAccounts: build.query<MerchantAccount[], void>({
      query: () => "/staff/merchants",
      providesTags: ["MerchantAccounts"],
    }),
    grantMerchant: build.mutation<MerchantAccount, CodeRequest>({
      query: (data) => ({ method: "post", url: "/staff/merchants", data }),
      invalidatesTags: ["MerchantAccounts"],
    }),
    revokeMerchant: build.mutation<void, string>({
      query: (id) => ({ method: "delete", url: `/staff/merchants/${id}` }),
      invalidatesTags: ["MerchantAccounts"],
    }),
    staffActions: build.infiniteQuery<Page<StaffAction>, void, Cursor>({
      ...pagedByCursor,
      query: ({ pageParam }) => ({ url: "/staff/actions", params: { cursor: pageParam } }),
      keepUnusedDataFor: 0,
    }),
  }),
})

export const {
  useMerchantAccountsQuery,
  useGrantMerchantMutation,
  useRevokeMerchantMutation,
  useStaffActionsInfiniteQuery,
} = staffApi
