import type { Place } from "@meydan/contracts"
import EmptyState from "components/EmptyState/EmptyState"
import ItemList from "components/ItemList/ItemList"
import Landmark from "lucide-react-native/icons/landmark"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import NoPlaceFound from "screens/guide/components/NoPlaceFound"
import { useVisits } from "screens/guide/useVisits"
import PlaceCard from "./PlaceCard"
import VisitProgress from "./VisitProgress"

type Props = {
  places: Place[]
  /** A search or a category has left some places out. */
  narrowed: boolean
  onRefresh: () => unknown
}

const PlaceList = ({ places, narrowed, onRefresh }: Props): ReactElement => {
  const { t } = useTranslation()
  const visits = useVisits()
  const visited = places.filter(({ id }) => visits.has(id)).length

  return (
    <ItemList
      cards
      items={places}
      renderItem={(place) => <PlaceCard place={place} visited={visits.has(place.id)} />}
      header={narrowed ? undefined : <VisitProgress visited={visited} total={places.length} />}
      empty={
        narrowed ? (
          <NoPlaceFound />
        ) : (
          <EmptyState icon={Landmark} title={t("guide_empty_title")} text={t("guide_empty_hint")} />
        )
      }
      onRefresh={onRefresh}
    />
  )
}

export default PlaceList
