import { CHECK_IN_POINTS } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import Picture from "components/Picture/Picture"
import Rail from "components/Rail/Rail"
import RailCard from "components/RailCard/RailCard"
import Section from "components/Section/Section"
import { useFormat } from "hooks/useFormat"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { PLACE_LOOKS } from "screens/guide/categories"
import { useVisits } from "screens/guide/useVisits"
import { usePlacesQuery } from "services/api/places"
import VisitedPill from "./VisitedPill"

const SHOWN = 8

/** The guide's first places, beginning with those that the user has yet to visit. */
const PlacesRail = (): ReactElement | null => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const format = useFormat()
  const { data: places = [] } = usePlacesQuery()
  const visits = useVisits()
  if (places.length === 0) return null

  const shown = [
    ...places.filter(({ id }) => !visits.has(id)),
    ...places.filter(({ id }) => visits.has(id)),
  ].slice(0, SHOWN)

  return (
    <Section
      title={t("guide_rail_title")}
      hint={t("guide_rail_hint", { points: CHECK_IN_POINTS })}
      onSeeAll={() => navigation.navigate("Guide")}
    >
      <Rail>
        {shown.map(({ id, name, nameEn, category, photoIds }) => (
          <RailCard
            key={id}
            shape="wide"
            title={format.content(name, nameEn)}
            picture={<Picture mediaId={photoIds[0]} fallback={PLACE_LOOKS[category].drawing} />}
            badge={visits.has(id) && <VisitedPill />}
            onPress={() => navigation.navigate("Place", { id })}
          />
        ))}
      </Rail>
    </Section>
  )
}

export default PlacesRail
