import { PRAYER_NAMES, type PrayerDay } from "@meydan/contracts"
import GroupedCard from "components/GroupedCard/GroupedCard"
import { useFormat } from "hooks/useFormat"
import { useTown } from "hooks/useTown"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import NextPrayerSummary from "screens/daily/components/NextPrayerSummary"
import { useNextPrayer } from "screens/daily/useNextPrayer"
import PrayerTile from "./PrayerTile"
import SourceNote from "./SourceNote"

type Props = { day: PrayerDay; isToday: boolean }

const DayCard = ({ day, isToday }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { time } = useTown()
  const next = useNextPrayer()
  const nextName = next && time.dayOf(next.startsAt) === day.date ? next.name : undefined
  const dateLabel = format.day(day.date, t("daily_date_pattern"))

  return (
    <View className="gap-3 px-4 py-2">
      {next && (
        <GroupedCard>
          <NextPrayerSummary next={next} />
        </GroupedCard>
      )}
      <GroupedCard flush label={isToday ? `${t("today")} · ${dateLabel}` : dateLabel}>
        <View className="flex-row flex-wrap p-1.5">
          {PRAYER_NAMES.map((name) => (
            <PrayerTile key={name} name={name} clock={day[name]} isNext={name === nextName} />
          ))}
        </View>
      </GroupedCard>
      <SourceNote source={day.source} />
    </View>
  )
}

export default DayCard
