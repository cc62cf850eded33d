import clsx from "clsx"
import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { byHour } from "utils/transit/departures"

/** `time` is `HH:mm`, and `note` is a footnote letter. */
type GridDeparture = { time: string; note?: string }

type Props = { departures: GridDeparture[]; next?: GridDeparture }

const HourRow = ({ hour, departures, next }: Props & { hour: string }): ReactElement => {
  const { t } = useTranslation()
  const getAccessibilityLabel = (departure: GridDeparture): string => {
    const when = `${departure.time}${departure.note ?? ""}`
    return departure === next ? t("bus_next_departure", { when }) : when
  }

  return (
    <View
      accessible
      role="listitem"
      aria-label={departures.map(getAccessibilityLabel).join(", ")}
      className="flex-row bg-surface"
    >
      <View className="min-w-[3rem] items-center bg-fill p-2">
        <AppText weight={700}>{hour}</AppText>
      </View>
      <View className="flex-1 flex-row flex-wrap p-2">
        {departures.map((departure, index) => (
          <AppText
            key={index}
            weight={departure === next ? 700 : 400}
            tone={departure === next ? "surface" : "ink"}
            className={clsx(
              "min-w-[2.25rem] overflow-hidden rounded-bar px-1 text-center",
              departure === next && "bg-accent",
            )}
          >
            {departure.time.slice(3)}
            {departure.note}
          </AppText>
        ))}
      </View>
    </View>
  )
}

/** Departure minutes grouped by hour. Hours before `next` are collapsed until the user expands them. */
const HourGrid = ({ departures, next }: Props): ReactElement => {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  const rows = byHour(departures)
  const nextRowIndex = rows.findIndex(({ items }) => items.some((departure) => departure === next))
  const startIndex = isExpanded ? 0 : Math.max(0, nextRowIndex)

  return (
    <View>
      {startIndex > 0 && (
        <Button
          kind="link"
          label={t("bus_show_earlier")}
          onPress={() => setIsExpanded(true)}
          className="-mt-2 max-w-full self-start"
        />
      )}
      <View
        role="list"
        className="gap-px overflow-hidden rounded-card border border-hairline bg-hairline"
      >
        {rows.slice(startIndex).map(({ hour, items }, index) => (
          <HourRow key={startIndex + index} hour={hour} departures={items} next={next} />
        ))}
      </View>
    </View>
  )
}

export default HourGrid
