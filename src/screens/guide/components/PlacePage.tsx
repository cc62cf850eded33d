import type { PlaceContent } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import DetailSection from "components/DetailSection/DetailSection"
import MapStrip from "components/MapStrip/MapStrip"
import PhotoScreen from "components/PhotoScreen/PhotoScreen"
import { useFormat } from "hooks/useFormat"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import PlaceFacts from "./PlaceFacts"
import PlaceGallery from "./PlaceGallery"

type Props = {
  place: PlaceContent
  note?: ReactNode
  footer?: ReactNode
  updatedAt?: number
  /** When set, the page renders as the editor's preview. */
  onClosePreview?: () => void
}

const PlacePage = ({ place, note, onClosePreview, ...screen }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const name = format.content(place.name, place.nameEn)
  const hours = format.content(place.openingHours ?? "", place.openingHoursEn)

  return (
    <PhotoScreen
      {...screen}
      title={name}
      picture={<PlaceGallery place={place} guarded={onClosePreview !== undefined} />}
      onLeave={onClosePreview}
    >
      <PlaceFacts place={place} />
      {note}
      <AppText selectable>{format.content(place.description, place.descriptionEn)}</AppText>
      <DetailSection title={t("guide_hours")}>
        <AppText tone={hours ? "ink" : "muted"}>{hours || t("guide_hours_unknown")}</AppText>
      </DetailSection>
      <DetailSection title={t("guide_location")}>
        <MapStrip point={place} label={name} />
      </DetailSection>
    </PhotoScreen>
  )
}

export default PlacePage
