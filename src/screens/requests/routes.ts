import type { RequestKind } from "@meydan/contracts"
import type { Route, Routes } from "navigation/route"
import AnswerRequestScreen from "./AnswerRequestScreen/AnswerRequestScreen"
import CivicRequestScreen from "./CivicRequestScreen/CivicRequestScreen"
import CivicRequestsScreen from "./CivicRequestsScreen/CivicRequestsScreen"
import EditCivicRequestScreen from "./EditCivicRequestScreen/EditCivicRequestScreen"
import NewCivicRequestScreen from "./NewCivicRequestScreen/NewCivicRequestScreen"
import RequestCaseScreen from "./RequestCaseScreen/RequestCaseScreen"
import RequestQueueScreen from "./RequestQueueScreen/RequestQueueScreen"

export type RequestsParams = {
  CivicRequests: undefined
  NewCivicRequest: { draftKey?: string; kind?: RequestKind } | undefined
  CivicRequest: { id: string }
  EditCivicRequest: { id: string }
  RequestQueue: undefined
  RequestCase: { id: string }
  AnswerRequest: { id: string }
}

const forOwners: Route["access"] = { for: "signedIn", title: "requests_title" }
const forStaff: Route["access"] = { for: "staff", title: "queue_title" }

export const requestsRoutes: Routes<RequestsParams> = {
  CivicRequests: { component: CivicRequestsScreen, path: "requests", access: forOwners },
  NewCivicRequest: { component: NewCivicRequestScreen, path: "requests/new", access: forOwners },
  CivicRequest: { component: CivicRequestScreen, path: "requests/:id", access: forOwners },
  EditCivicRequest: { component: EditCivicRequestScreen, access: forOwners },
  RequestQueue: { component: RequestQueueScreen, path: "staff/requests", access: forStaff },
  RequestCase: { component: RequestCaseScreen, path: "staff/requests/:id", access: forStaff },
  AnswerRequest: { component: AnswerRequestScreen, access: forStaff },
}
