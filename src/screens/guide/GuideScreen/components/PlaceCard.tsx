import type { Place } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import AppText from "components/AppText/AppText"
import Picture from "components/Picture/Picture"
import RaisedCard from "components/RaisedCard/RaisedCard"
import { useFormat } from "hooks/useFormat"
import { memo, type ReactElement } from "react"
import { PLACE_LOOKS } from "screens/guide/categories"
import PlaceFacts from "screens/guide/components/PlaceFacts"
import VisitedPill from "screens/guide/components/VisitedPill"

type Props = { place: Place; visited: boolean }

const PlaceCard = ({ place, visited }: Props): ReactElement => {
  const navigation = useNavigation()
  const format = useFormat()
  return (
    <RaisedCard
      title={format.content(place.name, place.nameEn)}
      picture={
        <Picture mediaId={place.photoIds[0]} fallback={PLACE_LOOKS[place.category].drawing} />
      }
      onPress={() => navigation.navigate("Place", { id: place.id })}
    >
      <PlaceFacts place={place} />
      {visited ? (
        <VisitedPill />
      ) : (
        <AppText variant="caption" tone="muted" numberOfLines={2}>
          {format.content(place.description, place.descriptionEn)}
        </AppText>
      )}
    </RaisedCard>
  )
}

export default memo(PlaceCard)
