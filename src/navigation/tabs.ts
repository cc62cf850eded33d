import type { TextKey } from "locales/i18n"
import BusFront from "lucide-react-native/icons/bus-front"
import Gift from "lucide-react-native/icons/gift"
import House from "lucide-react-native/icons/house"
import Newspaper from "lucide-react-native/icons/newspaper"
import UserRound from "lucide-react-native/icons/user-round"
import FeedScreen from "screens/feed/FeedScreen/FeedScreen"
import TownHomeScreen from "screens/home/TownHomeScreen/TownHomeScreen"
import ProfileScreen from "screens/profile/ProfileScreen/ProfileScreen"
import RewardsScreen from "screens/rewards/RewardsScreen/RewardsScreen"
import BusMapScreen from "screens/transit/BusMapScreen/BusMapScreen"
import type { Icon } from "types/icon"
import type { Route } from "./route"
import type { TabParams } from "./types"

export const tabs: Record<keyof TabParams, Route & { label: TextKey; icon: Icon }> = {
  Home: { component: TownHomeScreen, path: "home", label: "tab_home", icon: House },
  Buses: { component: BusMapScreen, path: "buses", label: "tab_buses", icon: BusFront },
  Feed: { component: FeedScreen, path: "feed", label: "tab_feed", icon: Newspaper },
  Rewards: { component: RewardsScreen, path: "rewards", label: "tab_rewards", icon: Gift },
  Profile: { component: ProfileScreen, path: "profile", label: "tab_profile", icon: UserRound },
}
