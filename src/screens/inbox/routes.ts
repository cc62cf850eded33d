import type { Routes } from "navigation/route"

export type InboxParams = {
  Inbox: undefined
  AlertSettings: undefined
}

export const inboxRoutes: Routes<InboxParams> = {}
