import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs"
import type { NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import type { AssistantParams } from "screens/assistant/routes"
import type { BloodParams } from "screens/blood/routes"
import type { DailyParams } from "screens/daily/routes"
import type { EntryParams } from "screens/entry/routes"
import type { FeedParams } from "screens/feed/routes"
import type { GamesParams } from "screens/games/routes"
import type { GuideParams } from "screens/guide/routes"
import type { InboxParams } from "screens/inbox/routes"
import type { MerchantParams } from "screens/merchant/routes"
import type { ProfileParams } from "screens/profile/routes"
import type { RequestsParams } from "screens/requests/routes"
import type { RewardsParams } from "screens/rewards/routes"
import type { RoutingParams } from "screens/routing/routes"
import type { ShopsParams } from "screens/shops/routes"
import type { StaffParams } from "screens/staff/routes"
import type { TasksParams } from "screens/tasks/routes"
import type { TransitParams } from "screens/transit/routes"
import type { TransitStaffParams } from "screens/transitStaff/routes"

export type TabParams = {
  Home: undefined
  Buses: { stopId?: string; lineId?: string; vehicleId?: string } | undefined
  Feed: undefined
  Rewards: undefined
  Profile: undefined
}

/** Params carry ids, and the destination reads the cache. */
type StackParams = { Main: NavigatorScreenParams<TabParams> | undefined } & AssistantParams &
  BloodParams &
  DailyParams &
  EntryParams &
  FeedParams &
  GamesParams &
  GuideParams &
  InboxParams &
  MerchantParams &
  ProfileParams &
  RequestsParams &
  RewardsParams &
  RoutingParams &
  ShopsParams &
  StaffParams &
  TasksParams &
  TransitParams &
  TransitStaffParams

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>
export type TabProps<Name extends keyof TabParams> = BottomTabScreenProps<TabParams, Name>

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
