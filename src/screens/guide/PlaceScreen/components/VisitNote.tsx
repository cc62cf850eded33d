import { CHECK_IN_METRES, CHECK_IN_POINTS } from "@meydan/contracts"
import Notice from "components/Notice/Notice"
import { useFormat } from "hooks/useFormat"
import Footprints from "lucide-react-native/icons/footprints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

const VisitNote = ({ visitedAt }: { visitedAt: string | undefined }): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  return visitedAt ? (
    <Notice tone="success" text={t("guide_visited_on", { date: format.date(visitedAt) })} />
  ) : (
    <Notice
      icon={Footprints}
      text={t("guide_check_in_hint", { metres: CHECK_IN_METRES, points: CHECK_IN_POINTS })}
    />
  )
}

export default VisitNote
