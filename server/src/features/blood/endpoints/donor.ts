import {
  alertPauseSchema,
  bloodRequestDetailSchema,
  bloodRequestSchema,
  donorRecordSchema,
  idParamsSchema,
  offerOutcomeSchema,
  revealedContactSchema,
} from "@meydan/contracts"
import { z } from "zod"
import { endpoint } from "../../../http/endpoint.ts"
import { pauseAlerts, readDonorRecord, resumeAlerts } from "../donor.ts"
import { offerToDonate, settleOffer } from "../offers.ts"
import { showPublicPage } from "../public-page.ts"
import { listOpenBloodRequests, openQuerySchema, readRequest } from "../read.ts"

export const donorEndpoints = [
  endpoint(
    {
      method: "get",
      path: "/blood-requests",
      summary: "Open blood requests, by urgency and then distance",
      access: "anyone",
      query: openQuerySchema,
      reply: z.array(bloodRequestSchema),
    },
    ({ deps, caller, query }) => listOpenBloodRequests(deps, caller, query),
  ),
  endpoint(
    {
      method: "get",
      path: "/blood-requests/{id}",
      summary: "One request. Its owner and staff also get its contact, offers and alert counts",
      access: "anyone",
      params: idParamsSchema,
      reply: bloodRequestDetailSchema,
    },
    ({ deps, caller, params }) => readRequest(deps, caller, params.id),
  ),
  endpoint(
    {
      method: "get",
      path: "/blood/{id}",
      summary: "The page behind a shared blood request",
      access: "public",
      params: z.object({ id: z.string() }),
      produces: "text/html",
    },
    ({ deps, c, params, language }) => showPublicPage(deps, c, params.id, language),
  ),
  endpoint(
    {
      method: "post",
      path: "/blood-requests/{id}/offers",
      summary: "Offer to donate, and get the contact. Repeat it to see the contact again",
      access: "signedIn",
      params: idParamsSchema,
      reply: revealedContactSchema,
      status: 201,
    },
    ({ deps, caller, params }) => offerToDonate(deps, caller, params.id),
  ),
  endpoint(
    {
      method: "patch",
      path: "/blood-requests/{id}/offers/mine",
      summary: "Say how the caller's offer ended",
      access: "signedIn",
      params: idParamsSchema,
      body: offerOutcomeSchema,
    },
    ({ deps, caller, params, body }) => settleOffer(deps, caller, params.id, body),
  ),
  endpoint(
    {
      method: "get",
      path: "/me/donations",
      summary: "The caller's donations, and the next day on which they may give",
      access: "signedIn",
      reply: donorRecordSchema,
    },
    ({ deps, caller }) => readDonorRecord(deps, caller),
  ),
  endpoint(
    {
      method: "put",
      path: "/me/blood-alert-pause",
      summary: "Pause blood alerts until the caller may give again, or resume them",
      access: "signedIn",
      body: alertPauseSchema,
    },
    ({ deps, caller, body }) => (body.paused ? pauseAlerts : resumeAlerts)(deps, caller),
  ),
]
