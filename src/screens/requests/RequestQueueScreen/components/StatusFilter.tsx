import { type QueueStatus, queueStatusSchema } from "@meydan/contracts"
import FilterChips from "components/FilterChips/FilterChips"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useRequestWords } from "screens/requests/useRequestWords"

type Props = { value: QueueStatus | undefined; onChange: (value: QueueStatus | undefined) => void }

const StatusFilter = (props: Props): ReactElement => {
  const { t } = useTranslation()
  const words = useRequestWords()
  const statuses = queueStatusSchema.options.map((value) => ({
    value,
    label:
      value === "open" || value === "disputed" ? t(`queue_status_${value}`) : words.status(value),
  }))
  return (
    <FilterChips
      label={t("queue_status")}
      options={[{ value: undefined, label: t("all") }, ...statuses]}
      {...props}
    />
  )
}

export default StatusFilter
