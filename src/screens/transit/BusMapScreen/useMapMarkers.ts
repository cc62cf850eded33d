import type { Stop } from "@meydan/contracts"
import { pinMarker } from "components/MapMarks/MapMarks"
import type { MapMarker, MapViewport } from "device/map"
import { useBusLines, useBusStops } from "hooks/useBusNetwork"
import { useMemo } from "react"
import { useTranslation } from "react-i18next"
import { inView, stopsToDraw, zoomLevelOf } from "utils/transit/geography"
import { stopsOnLine } from "utils/transit/stops"
import { lookOfLine } from "../components/lineLooks"
import { busMarker, createBusDotMarker, stopMarker } from "../components/markers"
import { useBusWords } from "../hooks/useBusWords"
import type { MapSelection } from "../hooks/useOpenBusMap"
import type { Bus } from "../hooks/useVehicles"

/** Above this count, buses are static dots, because labels overlap and animation drops frames. */
const MAX_DETAILED_MARKERS = 60
/** Below this zoom level, line names would overlap. */
const MIN_LABEL_ZOOM = 13

export type MapScene = {
  stop?: Stop
  lineId?: string
  vehicleId?: string
  viewport?: MapViewport
  onSelect: (change: MapSelection) => void
}

export const useStopMarkers = ({
  stop: open,
  lineId,
  viewport,
  onSelect,
}: MapScene): MapMarker[] => {
  const { t } = useTranslation()
  const words = useBusWords()
  const stops = useBusStops().currentData

  return useMemo(() => {
    if (!stops || !viewport) return []
    const labelOf = (stop: Stop): string =>
      t("bus_stop_marker", { stop: stop.name, side: words.side(stop) })
    const markers = stopsToDraw(stopsOnLine(stops, lineId), viewport).map((stop) => ({
      ...stopMarker(stop, labelOf(stop), zoomLevelOf(viewport)),
      onPress: () => onSelect({ stopId: stop.id, vehicleId: undefined }),
    }))
    return open ? [...markers, pinMarker("open stop", open, labelOf(open))] : markers
  }, [stops, open, lineId, viewport, onSelect, t, words])
}

export const useBusMarkers = (
  { lineId, vehicleId, viewport, onSelect }: MapScene,
  buses: Bus[],
  glide: number,
): MapMarker[] => {
  const { t } = useTranslation()
  const lines = useBusLines().currentData

  return useMemo(() => {
    if (!viewport) return []
    const visibleBuses = buses.filter(
      (bus) =>
        bus.vehicleId === vehicleId ||
        (inView(bus, viewport) && (!lineId || bus.lineId === lineId)),
    )
    const showLabels = !lineId && zoomLevelOf(viewport) >= MIN_LABEL_ZOOM
    return visibleBuses.map((bus) => {
      const followed = bus.vehicleId === vehicleId
      const line = lookOfLine(lines, bus.lineId)
      const onPress = (): void => onSelect({ vehicleId: bus.vehicleId })
      if (!followed && visibleBuses.length > MAX_DETAILED_MARKERS) {
        return { ...createBusDotMarker(t, bus, line), onPress }
      }
      return {
        ...busMarker(t, bus, line, { named: followed || showLabels, followed }),
        glide,
        onPress,
      }
    })
  }, [buses, lines, lineId, vehicleId, viewport, glide, onSelect, t])
}
