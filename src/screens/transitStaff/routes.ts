import type { Routes } from "navigation/route"

export type TransitStaffParams = {
  FeedHealth: undefined
}

export const transitStaffRoutes: Routes<TransitStaffParams> = {}
