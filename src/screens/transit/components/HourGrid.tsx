import clsx from "clsx"
import AppText from "components/AppText/AppText"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { byHour } from "utils/transit/departures"

/** `time` is `HH:mm`, and `note` the letter of a footnote. */
export type GridTime = { time: string; note?: string }

type Props = { departures: GridTime[]; next?: GridTime }

/** Departures as on the poster at a stop: the hour, then its minutes. */
const HourGrid = ({ departures, next }: Props): ReactElement => {
  const { t } = useTranslation()
  const spoken = (departure: GridTime): string => {
    const when = `${departure.time}${departure.note ?? ""}`
    return departure === next ? t("bus_next_departure", { when }) : when
  }

  return (
    <View role="list" className="overflow-hidden rounded-card border border-hairline">
      {byHour(departures).map(({ hour, items }, row) => (
        <View
          key={row}
          accessible
          role="listitem"
          aria-label={items.map(spoken).join(", ")}
          className={clsx("flex-row", row > 0 && "border-t border-hairline")}
        >
          <View className="w-[3rem] items-center bg-fill py-2">
            <AppText weight={700}>{hour}</AppText>
          </View>
          <View className="flex-1 flex-row flex-wrap p-2">
            {items.map((departure, place) => (
              <AppText
                key={place}
                weight={departure === next ? 700 : 400}
                tone={departure === next ? "surface" : "ink"}
                className={clsx(
                  "min-w-[2.25rem] overflow-hidden rounded-bar text-center",
                  departure === next && "bg-accent",
                )}
              >
                {departure.time.slice(3)}
                {departure.note}
              </AppText>
            ))}
          </View>
        </View>
      ))}
    </View>
  )
}

export default HourGrid
