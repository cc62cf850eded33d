import { useFocusEffect } from "@react-navigation/native"
import Screen from "components/Screen/Screen"
import { useAppDispatch } from "hooks/useStore"
import { useUser } from "hooks/useUser"
import { type ReactElement, useCallback } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import GamesSection from "screens/games/components/GamesSection"
import CampaignsRail from "screens/shops/components/CampaignsRail"
import TasksSection from "screens/tasks/components/TasksSection"
import { accountApi } from "services/api/account"
import { useStandingQuery } from "services/api/points"
import { refreshEverything } from "store/session/effects"
import BalanceCard from "./components/BalanceCard"
import DailyTiles from "./components/DailyTiles"
import GuestCard from "./components/GuestCard"
import RecentEntries from "./components/RecentEntries"
import Shortcuts from "./components/Shortcuts"

const RewardsScreen = (): ReactElement => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const user = useUser()
  const standing = useStandingQuery(undefined, { skip: !user })

  // A friend or the municipality can add points while the user is elsewhere.
  useFocusEffect(
    useCallback(() => void dispatch(accountApi.util.invalidateTags(["Me"])), [dispatch]),
  )

  return (
    <Screen
      leading="none"
      title={t("tab_rewards")}
      updatedAt={standing.fulfilledTimeStamp}
      onRefresh={() => dispatch(refreshEverything)}
    >
      <View className="gap-6 pt-4">
        {user ? (
          <View className="gap-4 px-4">
            <BalanceCard points={user.points} level={standing.currentData?.level.name} />
            {standing.currentData && <DailyTiles standing={standing.currentData} />}
          </View>
        ) : (
          <GuestCard />
        )}
        <GamesSection />
        {user && <Shortcuts />}
        <CampaignsRail />
        <TasksSection />
        {user && <RecentEntries />}
      </View>
    </Screen>
  )
}

export default RewardsScreen
