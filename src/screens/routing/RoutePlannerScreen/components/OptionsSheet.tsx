import type { Itinerary } from "@meydan/contracts"
import Notice from "components/Notice/Notice"
import QueryView, { type QueryState } from "components/QueryView/QueryView"
import BusFront from "lucide-react-native/icons/bus-front"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import MapSheet from "screens/transit/BusMapScreen/components/MapSheet"
import type { RouteOptions } from "services/api/routing"
import type { Waypoint } from "../../waypoints"
import OptionRow from "./OptionRow"
import RouteFailure from "./RouteFailure"

type Props = {
  query: QueryState<RouteOptions>
  destination: Waypoint
  onSelect: (itinerary: Itinerary) => void
  onSearchStart: () => void
}

const OptionsSheet = ({ query, destination, onSelect, onSearchStart }: Props): ReactElement => {
  const { t } = useTranslation()
  const { currentData, error, isFetching, refetch } = query
  const hasFailed = !currentData && error !== undefined && !isFetching

  const renderOptions = ({ itineraries, noBusMessage }: RouteOptions): ReactElement => (
    <>
      {itineraries.map((itinerary, index) => (
        <OptionRow
          key={index}
          itinerary={itinerary}
          isQuickest={index === 0 && itineraries.length > 1}
          onPress={() => onSelect(itinerary)}
        />
      ))}
      {noBusMessage ? <Notice icon={BusFront} text={noBusMessage} className="m-4" /> : null}
    </>
  )

  return (
    <MapSheet title={t("route_options_title")} subtitle={currentData && t("route_options_hint")}>
      {hasFailed ? (
        <RouteFailure
          error={error}
          destination={destination}
          onRetry={refetch}
          onSearchStart={onSearchStart}
        />
      ) : (
        <QueryView query={query}>{renderOptions}</QueryView>
      )}
    </MapSheet>
  )
}

export default OptionsSheet
