import type { Routes } from "navigation/route"

export type RequestsParams = {
  CivicRequests: undefined
  NewCivicRequest: undefined
  CivicRequest: { id: string }
}

export const requestsRoutes: Routes<RequestsParams> = {}
