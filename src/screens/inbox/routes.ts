import type { Routes } from "navigation/route"
import AlertSettingsScreen from "./AlertSettingsScreen/AlertSettingsScreen"
import InboxScreen from "./InboxScreen/InboxScreen"

export type InboxParams = {
  Inbox: undefined
  AlertSettings: undefined
}

export const inboxRoutes: Routes<InboxParams> = {
  Inbox: {
    component: InboxScreen,
    path: "inbox",
    access: { for: "signedIn", title: "inbox_title" },
  },
  AlertSettings: {
    component: AlertSettingsScreen,
    path: "alerts",
    access: { for: "signedIn", title: "inbox_settings" },
  },
}
