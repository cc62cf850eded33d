import EmptyState from "components/EmptyState/EmptyState"
import SearchX from "lucide-react-native/icons/search-x"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

const NoPlaceFound = (): ReactElement => {
  const { t } = useTranslation()
  return (
    <EmptyState icon={SearchX} title={t("guide_no_match_title")} text={t("guide_no_match_hint")} />
  )
}

export default NoPlaceFound
