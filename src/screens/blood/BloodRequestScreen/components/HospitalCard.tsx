import type { BloodRequest } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import GroupedCard from "components/GroupedCard/GroupedCard"
import MapStrip from "components/MapStrip/MapStrip"
import { useFormat } from "hooks/useFormat"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import RouteButton from "./RouteButton"

const HospitalCard = ({ request }: { request: BloodRequest }): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { location, whereToGo, whereToGoEn } = request
  return (
    <GroupedCard label={t("blood_where")}>
      <AppText variant="secondary">
        {whereToGo ? format.content(whereToGo, whereToGoEn) : t("blood_where_unknown")}
      </AppText>
      {location && <MapStrip point={location} label={request.hospital} />}
      {request.myOffer !== "coming" && <RouteButton request={request} />}
    </GroupedCard>
  )
}

export default HospitalCard
