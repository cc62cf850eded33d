import StatusPill from "components/StatusPill/StatusPill"
import MapPinOff from "lucide-react-native/icons/map-pin-off"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

const MissingLocationPill = (): ReactElement => {
  const { t } = useTranslation()
  return <StatusPill tone="warning" icon={MapPinOff} label={t("pharmacy_no_location")} />
}

export default MissingLocationPill
