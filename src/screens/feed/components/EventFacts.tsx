import { epochOf, type EventContent, MINUTE } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import GroupedCard from "components/GroupedCard/GroupedCard"
import IconTile from "components/IconTile/IconTile"
import StatusPill from "components/StatusPill/StatusPill"
import { useFormat } from "hooks/useFormat"
import { useNow } from "hooks/useNow"
import { useTown } from "hooks/useTown"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import MapPin from "lucide-react-native/icons/map-pin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

/** When and where an event takes place. */
const EventFacts = ({
  event: { startsAt, endsAt, venue },
}: {
  event: EventContent
}): ReactElement => {
  const { t } = useTranslation()
  const { time } = useTown()
  const format = useFormat()
  const now = useNow(MINUTE)
  const day = time.dayOf(startsAt)
  const end = time.dayOf(endsAt) === day ? format.clock(endsAt) : format.moment(endsAt)
  const over = now >= epochOf(endsAt)

  return (
    <GroupedCard>
      {now >= epochOf(startsAt) && (
        <StatusPill
          tone={over ? "muted" : "success"}
          label={t(over ? "feed_event_over" : "feed_event_on")}
        />
      )}
      <View className="flex-row items-center gap-3">
        <IconTile small icon={CalendarDays} />
        <View className="flex-1">
          <AppText weight={600}>{format.day(day, "PPPP")}</AppText>
          <AppText variant="secondary" tone="muted">{`${format.clock(startsAt)} – ${end}`}</AppText>
        </View>
      </View>
      <View className="flex-row items-center gap-3">
        <IconTile small icon={MapPin} />
        <AppText weight={600} className="flex-1">
          {venue}
        </AppText>
      </View>
    </GroupedCard>
  )
}

export default EventFacts
