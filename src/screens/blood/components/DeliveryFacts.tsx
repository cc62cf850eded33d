import type { ManagedBloodRequest } from "@meydan/contracts"
import Fact from "components/Fact/Fact"
import { useFormat } from "hooks/useFormat"
import Ban from "lucide-react-native/icons/ban"
import CheckCheck from "lucide-react-native/icons/check-check"
import CircleX from "lucide-react-native/icons/circle-x"
import Send from "lucide-react-native/icons/send"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

/** What became of a request's alerts. */
const DeliveryFacts = ({ alerts }: Pick<ManagedBloodRequest, "alerts">): ReactElement | null => {
  const { t } = useTranslation()
  const { number } = useFormat()
  if (!alerts) return null
  const { recipients, sent, failed, overBudget } = alerts
  const underWay = recipients - sent - failed - overBudget

  return (
    <View className="max-w-full gap-1">
      <Fact icon={CheckCheck} text={t("blood_alerts_sent", { amount: number(sent) })} />
      {underWay > 0 && (
        <Fact icon={Send} text={t("blood_alerts_under_way", { amount: number(underWay) })} />
      )}
      <Fact
        icon={CircleX}
        tone={failed > 0 ? "accent" : "muted"}
        text={t("blood_alerts_failed", { amount: number(failed) })}
      />
      <Fact
        icon={Ban}
        tone={overBudget > 0 ? "warning" : "muted"}
        text={t("blood_alerts_over_budget", { amount: number(overBudget) })}
      />
    </View>
  )
}

export default DeliveryFacts
