import { metresBetween } from "@meydan/contracts"
import Notice from "components/Notice/Notice"
import Skeleton from "components/Skeleton/Skeleton"
import { useAppSelector } from "hooks/useStore"
import { useTown } from "hooks/useTown"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import MapSheet from "screens/transit/BusMapScreen/components/MapSheet"
import WaypointRow from "../../components/WaypointRow"
import { useWaypointSearch } from "../../useWaypointSearch"
import type { Waypoint } from "../../waypoints"

const MAX_SUGGESTIONS = 12

/** Suggests the nearest guide places while the route has no destination. */
const DestinationSheet = ({ onSelect }: { onSelect: (place: Waypoint) => void }): ReactElement => {
  const { t } = useTranslation()
  const town = useTown()
  const origin = useAppSelector((state) => state.position.point) ?? town.centre
  const { query, results } = useWaypointSearch("")
  const suggestions = [...results]
    .sort((a, b) => metresBetween(origin, a.point) - metresBetween(origin, b.point))
    .slice(0, MAX_SUGGESTIONS)

  const renderContent = (): ReactNode => {
    if (suggestions.length > 0) {
      return suggestions.map((place) => (
        <WaypointRow
          key={place.id}
          icon={place.icon}
          name={place.name}
          caption={place.caption}
          onPress={() => onSelect(place)}
        />
      ))
    }
    if (query.currentData) return <Notice text={t("route_no_places")} className="m-4" />
    if (query.isFetching) return <Skeleton />
    return (
      <Notice
        tone="warning"
        text={t("route_places_failed")}
        action={{ label: t("retry"), onPress: query.refetch }}
        className="m-4"
      />
    )
  }

  return (
    <MapSheet title={t("route_destination_title")} subtitle={t("route_destination_hint")}>
      {renderContent()}
    </MapSheet>
  )
}

export default DestinationSheet
