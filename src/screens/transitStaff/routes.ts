import type { Routes } from "navigation/route"
import BusNoticeEditorScreen from "./BusNoticeEditorScreen/BusNoticeEditorScreen"
import BusNoticesScreen from "./BusNoticesScreen/BusNoticesScreen"
import FeedHealthScreen from "./FeedHealthScreen/FeedHealthScreen"

export type TransitStaffParams = {
  BusNotices: undefined
  BusNoticeEditor: { id: string } | undefined
  FeedHealth: undefined
}

export const transitStaffRoutes: Routes<TransitStaffParams> = {
  BusNotices: {
    component: BusNoticesScreen,
    path: "staff/notices",
    access: { for: "staff", title: "staff_menu_notices" },
  },
  BusNoticeEditor: {
    component: BusNoticeEditorScreen,
    access: { for: "staff", title: "staff_menu_notices" },
  },
  FeedHealth: {
    component: FeedHealthScreen,
    path: "staff/feed-health",
    access: { for: "staff", title: "staff_menu_feed_health" },
  },
}
