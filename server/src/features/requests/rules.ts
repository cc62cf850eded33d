import {
  type ErrorDetails,
  fold,
  REQUEST_STATUS_NAMES,
  type RequestStatus,
} from "@meydan/contracts"

export const searchTextOf = (request: { title: string; description: string }): string =>
  fold(`${request.title} ${request.description}`)

type Standing = { status: RequestStatus; revision: number }

/** A refusal says where the request now stands, and can name its status in either language. */
export const standingDetails = ({ status, revision }: Standing): ErrorDetails => ({
  status,
  revision,
  statusTr: REQUEST_STATUS_NAMES[status].tr,
  statusEn: REQUEST_STATUS_NAMES[status].en,
})
