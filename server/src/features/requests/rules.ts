import {
  type ErrorDetails,
  fold,
  REQUEST_STATUS_NAMES,
  type RequestStatus,
} from "@meydan/contracts"

export const searchTextOf = (request: { title: string; description: string }): string =>
  fold(`${request.title} ${request.description}`)

/** What a refusal needs in order to name the request's present status, in either language. */
export const standingDetails = (status: RequestStatus): ErrorDetails => ({
  status,
  statusTr: REQUEST_STATUS_NAMES[status].tr,
  statusEn: REQUEST_STATUS_NAMES[status].en,
})
