import type { CivicRequest } from "@meydan/contracts"
import { failureOf } from "services/failure"
import type { Dispatch } from "store"
import { deliverDraft, type Delivery } from "store/drafts/deliver"
import { requestsApi } from "./requests"

const draftsApi = requestsApi.injectEndpoints({
  endpoints: (build) => ({
    sendDraft: build.mutation<CivicRequest, Delivery>({
      queryFn: (delivery, { dispatch }) =>
        (dispatch as Dispatch)(deliverDraft(delivery)).then(
          (data) => ({ data }),
          (error: unknown) => ({ error: failureOf(error) }),
        ),
      invalidatesTags: ["Requests"],
    }),
  }),
})

export const { useSendDraftMutation } = draftsApi
