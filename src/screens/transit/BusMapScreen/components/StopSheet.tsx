import type { Stop } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import IconButton from "components/IconButton/IconButton"
import MenuRow from "components/MenuRow/MenuRow"
import QueryView from "components/QueryView/QueryView"
import Segments from "components/Segments/Segments"
import { useBusStops } from "hooks/useBusNetwork"
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right"
import Footprints from "lucide-react-native/icons/footprints"
import X from "lucide-react-native/icons/x"
import { type ReactElement, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useStopTimetableQuery } from "services/api/transit"
import { timetableOn } from "utils/transit/departures"
import { subjectsOf, twinsOf } from "utils/transit/stops"
import ServiceNotices from "../../components/ServiceNotices"
import { useToday } from "../../hooks/useBusClock"
import { useBusWords } from "../../hooks/useBusWords"
import FavouriteButton from "./FavouriteButton"
import MapSheet, { type SheetActions } from "./MapSheet"
import StopArrivals from "./StopArrivals"
import StopDay from "./StopDay"

const StopSheet = ({ stop, onSelect, onClose }: SheetActions & { stop: Stop }): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const words = useBusWords()
  const day = useToday()
  const [view, setView] = useState<"arrivals" | "day">("arrivals")
  // Asked for at once, since it is what the arrivals fall back on when the connection goes.
  const timetable = useStopTimetableQuery({ stopId: stop.id, day })
  const stops = useBusStops().currentData
  const twins = useMemo(() => twinsOf(stop, stops ?? []), [stop, stops])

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
        <QueryView query={timetable}>
          {(kept) => <StopDay rows={timetableOn(day, kept)} />}
        </QueryView>
      )}
      {twins.map((twin) => (
        <MenuRow
          key={twin.id}
          icon={ArrowLeftRight}
          label={t("bus_other_side")}
          hint={words.side(twin)}
          onPress={() => onSelect({ stopId: twin.id })}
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
