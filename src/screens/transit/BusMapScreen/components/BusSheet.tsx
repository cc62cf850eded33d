import { BUS_REFRESH_INTERVAL, freshnessOf } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import IconButton from "components/IconButton/IconButton"
import LineBadge from "components/LineBadge/LineBadge"
import MenuRow from "components/MenuRow/MenuRow"
import Notice from "components/Notice/Notice"
import Skeleton from "components/Skeleton/Skeleton"
import { useBusLines } from "hooks/useBusNetwork"
import { usePolling } from "hooks/usePolling"
import { useRefetchOnReturn } from "hooks/useRefetchOnReturn"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import X from "lucide-react-native/icons/x"
import { type ReactElement, useCallback } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useVehicleQuery } from "services/api/transit"
import { failureOf } from "services/failure"
import LadderBusRow from "../../components/LadderBusRow"
import LadderRow from "../../components/LadderRow"
import { lookOfLine } from "../../components/lineLooks"
import ServiceNotices from "../../components/ServiceNotices"
import { useBusClock } from "../../hooks/useBusClock"
import { useBusWords } from "../../hooks/useBusWords"
import MapSheet, { type SheetActions } from "./MapSheet"

type Props = SheetActions & {
  vehicleId: string
  /** The stop at which the rider is waiting for it. */
  stopId?: string
}

/** The bus that the map is following, and when it reaches each of its next stops. */
const BusSheet = ({ vehicleId, stopId, onSelect, onClose }: Props): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const words = useBusWords()
  const now = useBusClock()
  const lines = useBusLines().currentData
  const query = useVehicleQuery(vehicleId, usePolling(BUS_REFRESH_INTERVAL))
  useRefetchOnReturn(query)
  const openStop = useCallback(
    (id: string) => onSelect({ stopId: id, vehicleId: undefined }),
    [onSelect],
  )

  const { data: bus, error } = query
  const freshness = bus ? freshnessOf(bus.timestamp, now) : "gone"
  const closeButton = <IconButton icon={X} label={t("close")} onPress={onClose} />

  if (!bus || freshness === "gone" || (error && failureOf(error).code === "not_found")) {
    return (
      <MapSheet title={t("bus_vehicle")} actions={closeButton}>
        {query.isLoading ? (
          <Skeleton />
        ) : (
          <Notice title={t("bus_lost")} text={t("bus_lost_hint")} className="m-4" />
        )}
      </MapSheet>
    )
  }

  const { lineId, headsign, nextStops, direction } = bus
  const badge = lookOfLine(lines, lineId)
  const line = lines?.find(({ id }) => id === lineId)
  return (
    <MapSheet
      title={headsign ?? t("bus_vehicle")}
      subtitle={t("bus_position_age", { age: words.age(bus.timestamp, now) })}
      leading={<LineBadge line={badge} />}
      actions={closeButton}
    >
      <ServiceNotices
        lineIds={line && [line.id]}
        stopIds={nextStops.map((next) => next.stopId)}
        className="px-4 pt-3"
      />
      <View className="pt-3">
        {nextStops.length > 0 && <LadderBusRow line={badge} isStale={freshness === "stale"} />}
        {nextStops.map((next, index) => (
          <LadderRow
            // Counted from the end, so that a row keeps its key as the bus passes stops.
            key={nextStops.length - index}
            colour={badge.colour}
            stopId={next.stopId}
            name={next.name}
            timeLabel={words.wait(next.arrivesAt, now)}
            isLast={index === nextStops.length - 1}
            isSelected={next.stopId === stopId}
            onOpen={openStop}
          />
        ))}
      </View>
      {nextStops.length === 0 && <Notice text={t("bus_no_next_stops")} className="mx-4" />}
      {line && (
        <MenuRow
          icon={CalendarClock}
          label={t("bus_line_page")}
          onPress={() => navigation.navigate("Line", { id: line.id, direction, stopId })}
        />
      )}
    </MapSheet>
  )
}

export default BusSheet
