import { epochOf, SECOND } from "@meydan/contracts"
import Fact from "components/Fact/Fact"
import { useFormat } from "hooks/useFormat"
import { useNow } from "hooks/useNow"
import { useTown } from "hooks/useTown"
import Clock from "lucide-react-native/icons/clock"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

const NextRoundCountdown = (): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow(20 * SECOND)
  const remainingSeconds = (epochOf(useTown().time.nextMidnight(now)) - now) / SECOND
  return (
    <Fact icon={Clock} text={t("games_next_round", { wait: format.duration(remainingSeconds) })} />
  )
}

export default NextRoundCountdown
