import { epochOf, type PharmacyDuty } from "@meydan/contracts"
import Button from "components/Button/Button"
import EmptyState from "components/EmptyState/EmptyState"
import { useFormat } from "hooks/useFormat"
import Pill from "lucide-react-native/icons/pill"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

type Props = { duties: PharmacyDuty[]; now: number; onRefresh: () => unknown }

const NoActiveDuty = ({ duties, now, onRefresh }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const futureStarts = duties.map((duty) => epochOf(duty.dutyStart)).filter((start) => start > now)
  const hint =
    futureStarts.length > 0
      ? t("pharmacy_empty_next_hint", { when: format.moment(Math.min(...futureStarts)) })
      : t("pharmacy_empty_hint")

  return (
    <EmptyState icon={Pill} title={t("pharmacy_empty_title")} text={hint}>
      <Button kind="secondary" label={t("refresh")} onPress={onRefresh} />
    </EmptyState>
  )
}

export default NoActiveDuty
