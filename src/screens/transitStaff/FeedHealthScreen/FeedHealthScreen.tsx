import { BUS_REFRESH_INTERVAL } from "@meydan/contracts"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import { usePolling } from "hooks/usePolling"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useGetBusFeedHealthQuery } from "services/api/transitStaff"
import AccuracyCard from "./components/AccuracyCard"
import LiveDataCard from "./components/LiveDataCard"
import TimetableCard from "./components/TimetableCard"

const FeedHealthScreen = (): ReactElement => {
  const { t } = useTranslation()
  const query = useGetBusFeedHealthQuery(undefined, usePolling(BUS_REFRESH_INTERVAL))
  return (
    <Screen
      canvas
      title={t("staff_menu_feed_health")}
      updatedAt={query.fulfilledTimeStamp}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton="cards">
        {(health) => (
          <View className="gap-6 p-4">
            <LiveDataCard health={health} />
            <TimetableCard timetable={health.timetable} />
            {health.feed !== "none" && <AccuracyCard accuracy={health.accuracy} />}
          </View>
        )}
      </QueryView>
    </Screen>
  )
}

export default FeedHealthScreen
