import GroupedCard from "components/GroupedCard/GroupedCard"
import QueryScreen from "components/QueryScreen/QueryScreen"
import Screen from "components/Screen/Screen"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useStandingQuery } from "services/api/points"
import BadgeMedal from "./components/BadgeMedal"
import LevelCard from "./components/LevelCard"

const BadgesScreen = (): ReactElement => {
  const { t } = useTranslation()
  const query = useStandingQuery()
  const title = t("rewards_badges_title")
  return (
    <QueryScreen title={title} query={query}>
      {(standing) => (
        <Screen canvas layout="page" title={title} updatedAt={query.fulfilledTimeStamp}>
          <LevelCard standing={standing} />
          <GroupedCard label={t("rewards_badges")}>
            <View className="flex-row flex-wrap gap-x-3 gap-y-6 py-2">
              {standing.badges.map((badge) => (
                <BadgeMedal key={badge.name} badge={badge} />
              ))}
            </View>
          </GroupedCard>
        </Screen>
      )}
    </QueryScreen>
  )
}

export default BadgesScreen
