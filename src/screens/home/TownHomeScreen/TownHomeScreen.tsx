import Screen from "components/Screen/Screen"
import { useAppDispatch } from "hooks/useStore"
import type { ReactElement } from "react"
import { View } from "react-native"
import BloodBanner from "screens/blood/components/BloodBanner"
import NextPrayerCard from "screens/daily/components/NextPrayerCard"
import StoryStrip from "screens/feed/components/StoryStrip"
import TogetherCard from "screens/feed/components/TogetherCard"
import PlacesRail from "screens/guide/components/PlacesRail"
import CampaignsRail from "screens/shops/components/CampaignsRail"
import FavouriteStops from "screens/transit/components/FavouriteStops"
import { refreshEverything } from "store/session/effects"
import LoadStatus from "./components/LoadStatus"
import Masthead from "./components/Masthead"
import QuickAccess from "./components/QuickAccess"

/** Each part belongs to its feature, sets its own gutter, and draws nothing if it has nothing. */
const TownHomeScreen = (): ReactElement => {
  const dispatch = useAppDispatch()
  return (
    <Screen leading="none" header={<Masthead />} onRefresh={() => dispatch(refreshEverything)}>
      <View className="gap-6 pt-3">
        <BloodBanner />
        <StoryStrip />
        <QuickAccess />
        <LoadStatus />
        <FavouriteStops />
        <NextPrayerCard />
        <PlacesRail />
        <CampaignsRail />
        <TogetherCard />
      </View>
    </Screen>
  )
}

export default TownHomeScreen
