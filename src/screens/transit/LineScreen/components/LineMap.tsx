import type { Point } from "@meydan/contracts"
import IconButton from "components/IconButton/IconButton"
import type { MapMarker } from "device/map"
import { useDevice } from "hooks/useServices"
import Maximize2 from "lucide-react-native/icons/maximize-2"
import { type ReactElement, useMemo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { pointsOfShape } from "utils/transit/geography"
import { busMarker } from "../../components/markers"
import { useOpenBusMap } from "../../hooks/useOpenBusMap"
import { type LineWay, useBusesOn } from "../useBusesOn"

const createTerminusMarkers = ({ line, way }: LineWay, points: Point[]): MapMarker[] =>
  [0, -1].flatMap((index) => {
    const [point, stop] = [points.at(index), way.stops.at(index)]
    if (!point || !stop) return []
    return {
      id: `terminus ${index}`,
      point,
      label: stop.name,
      look: `terminus ${line.colour}`,
      view: (
        <View
          className="h-4 w-4 rounded-full border-4 bg-surface"
          style={{ borderColor: line.colour }}
        />
      ),
    }
  })

/** An overview of the line. It ignores gestures, so that dragging it scrolls the page. */
const LineMap = ({ line, way }: LineWay): ReactElement => {
  const { t } = useTranslation()
  const { Map } = useDevice()
  const openMap = useOpenBusMap()
  const { buses, glide } = useBusesOn({ line, way })
  const points = useMemo(() => pointsOfShape(way.shape), [way.shape])
  const paths = useMemo(() => [{ id: "line", points, colour: line.colour }], [points, line.colour])

  return (
    <View className="h-60 border-b border-hairline">
      <View className="pointer-events-none flex-1">
        <Map
          key={way.direction}
          still
          label={t("map")}
          initialFocus={{ points }}
          paths={paths}
          markers={[
            ...createTerminusMarkers({ line, way }, points),
            ...buses.map((bus) => ({ ...busMarker(t, bus, line), glide })),
          ]}
        />
      </View>
      <View className="absolute bottom-3 right-4">
        <IconButton
          floating
          icon={Maximize2}
          label={t("bus_show_on_map")}
          onPress={() => openMap({ lineId: line.id })}
        />
      </View>
    </View>
  )
}

export default LineMap
