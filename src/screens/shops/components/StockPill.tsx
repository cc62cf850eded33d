import StatusPill from "components/StatusPill/StatusPill"
import { useFormat } from "hooks/useFormat"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

/** Draws nothing for a campaign with no stock, or with none left. */
const StockPill = ({ remaining }: { remaining: number | null }): ReactElement | null => {
  const { t } = useTranslation()
  const format = useFormat()
  if (!remaining) return null
  return <StatusPill label={t("shops_remaining", { remaining: format.number(remaining) })} />
}

export default StockPill
