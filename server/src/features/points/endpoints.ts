import { pageQuerySchema, pageSchema, pointsEntrySchema, standingSchema } from "@meydan/contracts"
import { endpoint } from "../../http/endpoint.ts"
import { listEntries } from "./history.ts"
import { readStanding } from "./standing.ts"

export const endpoints = [
  endpoint(
    {
      method: "get",
      path: "/points",
      summary: "The caller's ledger entries, newest first",
      access: "signedIn",
      query: pageQuerySchema,
      reply: pageSchema(pointsEntrySchema),
    },
    ({ deps, caller, query }) => listEntries(deps, caller, query),
  ),
  endpoint(
    {
      method: "get",
      path: "/points/standing",
      summary: "The caller's level, badges, streak and game points today",
      access: "signedIn",
      reply: standingSchema,
    },
    ({ deps, caller }) => readStanding(deps, caller),
  ),
]
