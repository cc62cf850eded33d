import { type ReactElement, useCallback } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import LadderRow from "../../components/LadderRow"
import { useOpenBusMap } from "../../hooks/useOpenBusMap"
import { type LineWay, useBusesOn } from "../useBusesOn"

/** A direction's stops in order, with each bus above the stop that it reaches next. */
const Ladder = ({ line, way, markedStopId }: LineWay & { markedStopId?: string }): ReactElement => {
  const { t } = useTranslation()
  const openMap = useOpenBusMap()
  const { buses } = useBusesOn({ line, way })
  const openStop = useCallback(
    (stopId: string) => openMap({ stopId, lineId: line.id }),
    [openMap, line.id],
  )

  const busBefore = (index: number): "fresh" | "stale" | undefined => {
    const coming = buses.filter(({ ladderPosition = NaN }) => Math.ceil(ladderPosition) === index)
    if (coming.length === 0) return undefined
    return coming.every(({ stale }) => stale) ? "stale" : "fresh"
  }

  return (
    <View>
      {way.stops.map(({ id, name, minutes }, index) => (
        <LadderRow
          key={index}
          line={line}
          stopId={id}
          name={name}
          detail={index > 0 ? t("bus_minutes_on", { minutes: Math.round(minutes) }) : undefined}
          first={index === 0}
          last={index === way.stops.length - 1}
          marked={id === markedStopId}
          bus={busBefore(index)}
          onOpen={openStop}
        />
      ))}
    </View>
  )
}

export default Ladder
