import StatusPill from "components/StatusPill/StatusPill"
import { useFormat } from "hooks/useFormat"
import Coins from "lucide-react-native/icons/coins"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

const PricePill = ({ points }: { points: number }): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <StatusPill
      tone="accent"
      icon={Coins}
      label={t("rewards_points", { points: format.number(points) })}
    />
  )
}

export default PricePill
