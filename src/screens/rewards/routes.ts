import type { Routes } from "navigation/route"
import BadgesScreen from "./BadgesScreen/BadgesScreen"
import InviteScreen from "./InviteScreen/InviteScreen"
import PointsHistoryScreen from "./PointsHistoryScreen/PointsHistoryScreen"

export type RewardsParams = {
  Invite: undefined
  Badges: undefined
  PointsHistory: undefined
}

export const rewardsRoutes: Routes<RewardsParams> = {
  Invite: {
    component: InviteScreen,
    path: "invite",
    access: { for: "signedIn", title: "rewards_invite" },
  },
  Badges: {
    component: BadgesScreen,
    path: "badges",
    access: { for: "signedIn", title: "rewards_badges_title" },
  },
  PointsHistory: {
    component: PointsHistoryScreen,
    path: "points",
    access: { for: "signedIn", title: "rewards_history" },
  },
}
