import { useNavigation } from "@react-navigation/native"
import AppText from "components/AppText/AppText"
import GroupedCard from "components/GroupedCard/GroupedCard"
import Tap from "components/Tap/Tap"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useNextPrayer } from "screens/daily/useNextPrayer"
import { colors } from "theme"
import NextPrayerSummary from "./NextPrayerSummary"

/** Renders without data too: it is Home's only link to the prayer times. */
const NextPrayerCard = (): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const next = useNextPrayer()
  return (
    <View className="px-4">
      <GroupedCard flush label={t("prayer_title")}>
        <Tap
          onPress={() => navigation.navigate("PrayerTimes")}
          className="min-h-[68px] flex-row items-center gap-1.5 p-3.5 pr-2.5"
        >
          <View className="flex-1">
            {next ? (
              <NextPrayerSummary next={next} />
            ) : (
              <AppText weight={500}>{t("prayer_open")}</AppText>
            )}
          </View>
          <ChevronRight size={18} color={colors.muted} />
        </Tap>
      </GroupedCard>
    </View>
  )
}

export default NextPrayerCard
