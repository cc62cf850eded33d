import QueryScreen from "components/QueryScreen/QueryScreen"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import PlacePage from "screens/guide/components/PlacePage"
import { useVisits } from "screens/guide/useVisits"
import { usePlaceQuery, usePlacesQuery } from "services/api/places"
import { withListedCopy } from "utils/withListedCopy"
import PlaceActions from "./components/PlaceActions"
import VisitNote from "./components/VisitNote"

const PlaceScreen = ({ route }: ScreenProps<"Place">): ReactElement => {
  const { id } = route.params
  const { t } = useTranslation()
  const guide = usePlacesQuery()
  const listed = guide.data?.find((place) => place.id === id)
  const query = withListedCopy(usePlaceQuery(id), listed, guide.fulfilledTimeStamp)
  const visitedAt = useVisits().get(id)

  return (
    <QueryScreen title={t("guide_title")} query={query}>
      {(place) => (
        <PlacePage
          place={place}
          updatedAt={query.fulfilledTimeStamp}
          note={<VisitNote visitedAt={visitedAt} />}
          footer={<PlaceActions place={place} visited={visitedAt !== undefined} />}
        />
      )}
    </QueryScreen>
  )
}

export default PlaceScreen
