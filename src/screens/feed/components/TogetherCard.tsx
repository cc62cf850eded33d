import AppText from "components/AppText/AppText"
import GroupedCard from "components/GroupedCard/GroupedCard"
import IconTile from "components/IconTile/IconTile"
import Section from "components/Section/Section"
import { useFormat } from "hooks/useFormat"
import Footprints from "lucide-react-native/icons/footprints"
import UsersRound from "lucide-react-native/icons/users-round"
import Wrench from "lucide-react-native/icons/wrench"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useWeekTogetherQuery } from "services/api/feed"

const FIGURES = [
  { name: "problemsFixed", icon: Wrench, label: "together_fixed" },
  { name: "placesVisited", icon: Footprints, label: "together_visited" },
  { name: "neighboursJoined", icon: UsersRound, label: "together_joined" },
] as const

const TogetherCard = (): ReactElement | null => {
  const { t } = useTranslation()
  const format = useFormat()
  const { data: week } = useWeekTogetherQuery()
  if (!week || FIGURES.every(({ name }) => week[name] === 0)) return null

  return (
    <Section title={t("together_title")} hint={t("together_hint")}>
      <View className="px-4">
        <GroupedCard>
          <View className="flex-row flex-wrap gap-x-2 gap-y-4">
            {FIGURES.map(({ name, icon, label }) => (
              <View key={name} accessible className="min-w-[4.75rem] flex-1 items-center gap-1">
                <IconTile small icon={icon} />
                <AppText variant="large">{format.number(week[name])}</AppText>
                <AppText variant="caption" weight={500} tone="muted" className="text-center">
                  {t(label, { count: week[name] })}
                </AppText>
              </View>
            ))}
          </View>
        </GroupedCard>
      </View>
    </Section>
  )
}

export default TogetherCard
