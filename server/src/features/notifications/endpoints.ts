import {
  inboxItemSchema,
  inboxReadingSchema,
  inboxSummarySchema,
  pageQuerySchema,
  pageSchema,
} from "@meydan/contracts"
import { z } from "zod"
import { endpoint } from "../../http/endpoint.ts"
import { listInbox, markNotificationsRead, summariseInbox } from "./inbox.ts"
import { askToStopAlerts, stopAlerts } from "./stop-page.ts"

const stopLink = {
  path: "/stop/{token}",
  access: "public",
  params: z.object({ token: z.string().max(100) }),
  produces: "text/html",
} as const

export const endpoints = [
  endpoint(
    {
      method: "get",
      path: "/notifications",
      summary: "The caller's inbox, newest first",
      access: "signedIn",
      query: pageQuerySchema,
      reply: pageSchema(inboxItemSchema),
    },
    ({ deps, caller, query }) => listInbox(deps, caller, query),
  ),
  endpoint(
    {
      method: "get",
      path: "/notifications/summary",
      summary: "How many notifications are unread, and the newest of them",
      access: "signedIn",
      reply: inboxSummarySchema,
    },
    ({ deps, caller }) => summariseInbox(deps, caller),
  ),
  endpoint(
    {
      method: "post",
      path: "/notifications/read",
      summary: "Mark one notification as read, or all of them",
      access: "signedIn",
      body: inboxReadingSchema,
    },
    ({ deps, caller, body }) => markNotificationsRead(deps, caller, body),
  ),
  endpoint(
    { ...stopLink, method: "get", summary: "The page behind a blood alert's stop link" },
    askToStopAlerts,
  ),
  endpoint(
    { ...stopLink, method: "post", summary: "Turn off blood alerts for the link's owner" },
    stopAlerts,
  ),
]
