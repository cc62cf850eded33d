import type { Routes } from "navigation/route"

export type RewardsParams = {
  Invite: undefined
}

export const rewardsRoutes: Routes<RewardsParams> = {}
