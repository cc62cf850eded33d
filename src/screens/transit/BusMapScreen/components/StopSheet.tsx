import type { Stop } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import IconButton from "components/IconButton/IconButton"
import MenuRow from "components/MenuRow/MenuRow"
import Segments from "components/Segments/Segments"
import { useBusStops } from "hooks/useBusNetwork"
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right"
import Footprints from "lucide-react-native/icons/footprints"
import X from "lucide-react-native/icons/x"
import { type ReactElement, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useStopTimetableQuery } from "services/api/transit"
import { subjectsOf, twinsOf } from "utils/transit/stops"
import ServiceNotices from "../../components/ServiceNotices"
import { useToday } from "../../hooks/useBusClock"
import { useBusWords } from "../../hooks/useBusWords"
import FavouriteButton from "./FavouriteButton"
import MapSheet, { type SheetActions } from "./MapSheet"
import SheetFallback from "./SheetFallback"
import StopArrivals from "./StopArrivals"
import StopDay from "./StopDay"

const StopSheet = ({ stop, onSelect, onClose }: SheetActions & { stop: Stop }): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const words = useBusWords()
  const day = useToday()
  const [view, setView] = useState<"arrivals" | "day">("arrivals")
  // Fetched on mount, because the arrivals fall back to the cached timetable when offline.
  const timetableQuery = useStopTimetableQuery({ stopId: stop.id, day })
  const stops = useBusStops().currentData
  const oppositeStops = useMemo(() => twinsOf(stop, stops ?? []), [stop, stops])

  const timetableView = timetableQuery.currentData ? (
    <StopDay timetable={timetableQuery.currentData} day={day} />
  ) : (
    <SheetFallback query={timetableQuery} />
  )

  return (
    <MapSheet
      title={stop.name}
      subtitle={words.side(stop)}
      actions={
        <>
          <FavouriteButton stopId={stop.id} />
          <IconButton icon={X} label={t("close")} onPress={onClose} />
        </>
      }
    >
      <View className="gap-2 px-4 pt-2">
        <Segments
          label={t("bus_stop_view")}
          value={view}
          onChange={setView}
          options={[
            { value: "arrivals", label: t("bus_arrivals") },
            { value: "day", label: t("bus_timetable") },
          ]}
        />
        <ServiceNotices {...subjectsOf([stop])} />
      </View>
      {view === "arrivals" ? (
        <StopArrivals stop={stop} onFollow={(vehicleId) => onSelect({ vehicleId })} />
      ) : (
        timetableView
      )}
      {oppositeStops.map((oppositeStop) => (
        <MenuRow
          key={oppositeStop.id}
          icon={ArrowLeftRight}
          label={t("bus_other_side")}
          hint={words.side(oppositeStop)}
          onPress={() => onSelect({ stopId: oppositeStop.id })}
        />
      ))}
      <MenuRow
        icon={Footprints}
        label={t("bus_route_to_stop")}
        onPress={() =>
          navigation.navigate("RoutePlanner", { to: `${stop.lat},${stop.lng}`, name: stop.name })
        }
      />
    </MapSheet>
  )
}

export default StopSheet
