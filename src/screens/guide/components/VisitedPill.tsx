import StatusPill from "components/StatusPill/StatusPill"
import Check from "lucide-react-native/icons/check"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

const VisitedPill = (): ReactElement => {
  const { t } = useTranslation()
  return <StatusPill tone="success" icon={Check} label={t("guide_visited")} />
}

export default VisitedPill
