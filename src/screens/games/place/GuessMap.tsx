import type { PlaceStage, Point } from "@meydan/contracts"
import { pinMarker } from "components/MapMarks/MapMarks"
import type { MapFocus, MapHandle, MapMarker } from "device/map"
import { useDevice } from "hooks/useServices"
import { useTown } from "hooks/useTown"
import Flag from "lucide-react-native/icons/flag"
import { type ReactElement, useEffect, useMemo, useRef } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { colors } from "theme"

const ZOOM = { town: 13.5, region: 9 }

const createFlagMarker = (point: Point, label: string): MapMarker => ({
  id: "flag",
  point,
  label,
  look: "flag",
  layer: 1,
  view: (
    <View className="h-9 w-9 items-center justify-center rounded-full border-2 border-surface bg-success">
      <Flag size={18} color={colors.surface} fill={colors.surface} />
    </View>
  ),
})

type Props = { stage: PlaceStage; pin: Point | undefined; onPin: (point: Point) => void }

/** Accepts the player's pin. Once the stage is scored, draws a line from the pin to the place. */
const GuessMap = ({ stage: { outcome, outOfTown }, pin, onPin }: Props): ReactElement => {
  const { t } = useTranslation()
  const { Map } = useDevice()
  const { lat, lng } = useTown().centre
  const mapRef = useRef<MapHandle>(null)

  const distanceLine = useMemo(() => outcome && [outcome.pin, outcome.place], [outcome])
  const focus = useMemo((): MapFocus => {
    if (distanceLine) return { points: distanceLine }
    return { centre: { lat, lng }, zoom: outOfTown ? ZOOM.region : ZOOM.town }
  }, [distanceLine, outOfTown, lat, lng])
  useEffect(() => mapRef.current?.show(focus), [focus])

  const getMarkers = (): MapMarker[] => {
    const label = t("games_place_your_pin")
    if (!outcome) return pin ? [{ ...pinMarker("pin", pin, label), onDragEnd: onPin }] : []
    return [
      pinMarker("placed", outcome.pin, label),
      createFlagMarker(outcome.place, t("games_place_spot")),
    ]
  }

  return (
    <Map
      ref={mapRef}
      label={t("map")}
      initialFocus={focus}
      markers={getMarkers()}
      paths={
        distanceLine
          ? [{ id: "distance", points: distanceLine, colour: colors.ink, dashed: true }]
          : []
      }
      onPress={outcome ? undefined : onPin}
    />
  )
}

export default GuessMap
