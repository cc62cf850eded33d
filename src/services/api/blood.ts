import type {
  BloodQueue,
  BloodRequest,
  BloodRequestChange,
  BloodRequestDetail,
  BloodVerification,
  DonorRecord,
  Hospital,
  ManagedBloodRequest,
  NewBloodRequest,
  OfferOutcome,
  Page,
  RevealedContact,
} from "@meydan/contracts"
import { api, type Cursor, keptOffline, pagedByCursor } from "./base"

type WithId<Body> = Body & { id: string }

const pathOf = (id: string): string => `/blood-requests/${encodeURIComponent(id)}`

// A refused call renews the screens too: the usual reason is that the request has closed.
const bloodApi = api.enhanceEndpoints({ addTagTypes: ["Blood", "Hospitals"] }).injectEndpoints({
  endpoints: (build) => ({
    hospitals: build.query<Hospital[], void>({
      ...keptOffline,
      query: () => "/hospitals",
      providesTags: ["Hospitals"],
    }),
    openBloodRequests: build.query<BloodRequest[], void>({
      query: () => "/blood-requests",
      providesTags: ["Blood"],
    }),
    ownBloodRequests: build.infiniteQuery<Page<BloodRequest>, void, Cursor>({
      ...pagedByCursor,
      query: ({ pageParam }) => ({ url: "/me/blood-requests", params: { cursor: pageParam } }),
      providesTags: ["Blood"],
    }),
    bloodRequest: build.query<BloodRequestDetail, string>({
      query: pathOf,
      providesTags: ["Blood"],
    }),
    donorRecord: build.query<DonorRecord, void>({
      query: () => "/me/donations",
      providesTags: ["Blood"],
    }),
    bloodQueue: build.query<BloodQueue, void>({
      query: () => "/staff/blood-requests",
      providesTags: ["Blood"],
    }),

    postBloodRequest: build.mutation<ManagedBloodRequest, NewBloodRequest>({
      query: (data) => ({ method: "post", url: "/blood-requests", data }),
      invalidatesTags: ["Blood"],
    }),
    changeBloodRequest: build.mutation<ManagedBloodRequest, WithId<BloodRequestChange>>({
      query: ({ id, ...data }) => ({ method: "patch", url: pathOf(id), data }),
      invalidatesTags: ["Blood"],
    }),
    closeBloodRequest: build.mutation<ManagedBloodRequest, WithId<{ how: "fulfil" | "withdraw" }>>({
      query: ({ id, how }) => ({ method: "post", url: `${pathOf(id)}/${how}` }),
      invalidatesTags: ["Blood"],
    }),
    verifyBloodRequest: build.mutation<ManagedBloodRequest, WithId<BloodVerification>>({
      query: ({ id, ...data }) => ({ method: "post", url: `${pathOf(id)}/verify`, data }),
      invalidatesTags: ["Blood"],
    }),
    removeBloodRequest: build.mutation<ManagedBloodRequest, WithId<{ reason: string }>>({
      query: ({ id, ...data }) => ({ method: "post", url: `${pathOf(id)}/remove`, data }),
      invalidatesTags: ["Blood"],
    }),
    offerBlood: build.mutation<RevealedContact, string>({
      query: (id) => ({ method: "post", url: `${pathOf(id)}/offers` }),
      invalidatesTags: ["Blood"],
    }),
    settleBloodOffer: build.mutation<void, WithId<Partial<OfferOutcome>>>({
      query: ({ id, ...data }) => ({ method: "patch", url: `${pathOf(id)}/offers/mine`, data }),
      invalidatesTags: ["Blood"],
    }),
    pauseBloodAlerts: build.mutation<void, boolean>({
      query: (paused) => ({ method: "put", url: "/me/blood-alert-pause", data: { paused } }),
      invalidatesTags: ["Blood"],
    }),
  }),
})

export const {
  useHospitalsQuery,
  useOpenBloodRequestsQuery,
  useOwnBloodRequestsInfiniteQuery,
  useBloodRequestQuery,
  useDonorRecordQuery,
  useBloodQueueQuery,
  usePostBloodRequestMutation,
  useChangeBloodRequestMutation,
  useCloseBloodRequestMutation,
  useVerifyBloodRequestMutation,
  useRemoveBloodRequestMutation,
  useOfferBloodMutation,
  useSettleBloodOfferMutation,
  usePauseBloodAlertsMutation,
} = bloodApi
