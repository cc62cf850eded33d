import {
  checkInSchema,
  idParamsSchema,
  placeContentSchema,
  placeFilterSchema,
  placeSchema,
  pointSchema,
  visitSchema,
} from "@meydan/contracts"
import { z } from "zod"
import { endpoint } from "../../http/endpoint.ts"
import { checkIn, listVisits } from "./check-in.ts"
import { addPlace, removePlace, revisePlace } from "./edit.ts"
import { currentGuide, readPlace, searchPlaces } from "./guide.ts"

export const endpoints = [
  endpoint(
    {
      method: "get",
      path: "/places",
      summary: "The guide's places, or those that a search finds, best first",
      access: "public",
      query: placeFilterSchema,
      reply: z.array(placeSchema),
    },
    async ({ deps, query, c }) =>
      query.q || query.category ? searchPlaces(deps, query) : (await currentGuide(deps)).whole(c),
  ),
  endpoint(
    {
      method: "get",
      path: "/places/{id}",
      summary: "One place",
      access: "public",
      params: idParamsSchema,
      reply: placeSchema,
    },
    ({ deps, params }) => readPlace(deps, params.id),
  ),
  endpoint(
    {
      method: "post",
      path: "/places",
      summary: "Add a place to the guide",
      access: "staff",
      body: placeContentSchema,
      reply: placeSchema,
      status: 201,
    },
    ({ deps, caller, body }) => addPlace(deps, caller, body),
  ),
  endpoint(
    {
      method: "put",
      path: "/places/{id}",
      summary: "Edit a place",
      access: "staff",
      params: idParamsSchema,
      body: placeContentSchema,
      reply: placeSchema,
    },
    ({ deps, caller, params, body }) => revisePlace(deps, caller, params.id, body),
  ),
  endpoint(
    {
      method: "delete",
      path: "/places/{id}",
      summary: "Delete a place",
      access: "staff",
      params: idParamsSchema,
    },
    ({ deps, caller, params }) => removePlace(deps, caller, params.id),
  ),
  endpoint(
    {
      method: "post",
      path: "/places/{id}/visits",
      summary: "Check in at a place, from the caller's position",
      access: "signedIn",
      params: idParamsSchema,
      body: pointSchema,
      reply: checkInSchema,
      status: 201,
    },
    ({ deps, caller, params, body }) => checkIn(deps, caller, params.id, body),
  ),
  endpoint(
    {
      method: "get",
      path: "/visits",
      summary: "The places that the caller has checked in at",
      access: "signedIn",
      reply: z.array(visitSchema),
    },
    ({ deps, caller }) => listVisits(deps, caller),
  ),
]
