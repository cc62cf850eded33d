import { Fragment, type ReactElement, useCallback } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import LadderBusRow from "../../components/LadderBusRow"
import LadderRow from "../../components/LadderRow"
import { useOpenBusMap } from "../../hooks/useOpenBusMap"
import { type LineWay, useBusesOn } from "../useBusesOn"

type Props = LineWay & { selectedStopId?: string }

/** A direction's stops in order, with each bus above its next stop. */
const Ladder = ({ line, way, selectedStopId }: Props): ReactElement => {
  const { t } = useTranslation()
  const openMap = useOpenBusMap()
  const { buses } = useBusesOn({ line, way })
  const openStop = useCallback(
    (stopId: string) => openMap({ stopId, lineId: line.id }),
    [openMap, line.id],
  )

  const renderApproachingBuses = (stopIndex: number): ReactElement[] =>
    buses
      .filter(
        ({ ladderPosition }) =>
          ladderPosition !== undefined && Math.ceil(ladderPosition) === stopIndex,
      )
      .map(({ vehicleId, stale }) => (
        <LadderBusRow
          key={vehicleId}
          line={line}
          isStale={stale}
          isAtOrigin={stopIndex === 0}
          onFollow={() => openMap({ vehicleId, lineId: line.id })}
        />
      ))

  return (
    <View>
      {way.stops.map(({ id, name, minutes }, index) => (
        <Fragment key={index}>
          {renderApproachingBuses(index)}
          <LadderRow
            colour={line.colour}
            stopId={id}
            name={name}
            timeLabel={index > 0 ? t("bus_minutes_on", { minutes }) : undefined}
            isFirst={index === 0}
            isLast={index === way.stops.length - 1}
            isSelected={id === selectedStopId}
            onOpen={openStop}
          />
        </Fragment>
      ))}
    </View>
  )
}

export default Ladder
