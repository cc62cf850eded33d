import type { Place, Point } from "@meydan/contracts"
import LocateButton from "components/LocateButton/LocateButton"
import { userMarker } from "components/MapMarks/MapMarks"
import type { MapFocus, MapHandle, MapMarker } from "device/map"
import { useFormat } from "hooks/useFormat"
import { useDevice } from "hooks/useServices"
import { useTown } from "hooks/useTown"
import { type ReactElement, useEffect, useMemo, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { nearestFirst } from "screens/guide/GuideScreen/nearestFirst"
import { useVisits } from "screens/guide/useVisits"
import PlaceCard from "./PlaceCard"
import PlaceMark from "./PlaceMark"

/** The whole guide may span a province, which would shrink the town itself to a dot. */
const CENTRAL_PLACES = 10

type Props = { places: Place[]; narrowed: boolean; here: Point | null }

const GuideMap = ({ places, narrowed, here }: Props): ReactElement => {
  const { t } = useTranslation()
  const { Map } = useDevice()
  const { centre } = useTown()
  const format = useFormat()
  const visits = useVisits()
  const map = useRef<MapHandle>(null)
  const [selectedId, setSelectedId] = useState<string>()
  const selected = places.length === 1 ? places[0] : places.find(({ id }) => id === selectedId)

  const focus = useMemo(
    (): MapFocus => ({
      points: narrowed ? places : nearestFirst(places, centre).slice(0, CENTRAL_PLACES),
    }),
    [places, narrowed, centre],
  )
  useEffect(() => map.current?.show(focus), [focus])

  const markers = places.map((place): MapMarker => {
    const look = {
      category: place.category,
      visited: visits.has(place.id),
      selected: place === selected,
    }
    return {
      id: place.id,
      point: place,
      label: format.content(place.name, place.nameEn),
      view: <PlaceMark {...look} />,
      look: JSON.stringify(look),
      layer: look.selected ? 2 : 1,
      onPress: () => setSelectedId(place.id),
    }
  })

  return (
    <View className="flex-1">
      <Map
        ref={map}
        label={t("map")}
        initialFocus={focus}
        markers={here ? [...markers, userMarker(here, t("my_position"))] : markers}
        onPress={() => setSelectedId(undefined)}
      />
      <View className="absolute right-4 top-4">
        <LocateButton onFound={(point) => map.current?.show({ centre: point, zoom: 16 })} />
      </View>
      {selected && (
        <View className="absolute inset-x-4 bottom-8">
          <PlaceCard place={selected} visited={visits.has(selected.id)} />
        </View>
      )}
    </View>
  )
}

export default GuideMap
