import { skipToken } from "@reduxjs/toolkit/query"
import QueryScreen from "components/QueryScreen/QueryScreen"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { usePlaceQuery } from "services/api/places"
import PlaceForm from "./components/PlaceForm"

const PlaceEditorScreen = ({ route: { params } }: ScreenProps<"PlaceEditor">): ReactElement => {
  const { t } = useTranslation()
  const query = usePlaceQuery(params?.id ?? skipToken)
  if (!params) return <PlaceForm />
  return (
    <QueryScreen title={t("guide_edit")} query={query}>
      {(place) => <PlaceForm place={place} />}
    </QueryScreen>
  )
}

export default PlaceEditorScreen
