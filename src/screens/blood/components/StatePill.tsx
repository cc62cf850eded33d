import { type BloodRequest, bloodStatusAt, epochOf, SECOND, urgencyOf } from "@meydan/contracts"
import StatusPill from "components/StatusPill/StatusPill"
import { useFormat } from "hooks/useFormat"
import { useNow } from "hooks/useNow"
import CircleCheck from "lucide-react-native/icons/circle-check"
import CircleX from "lucide-react-native/icons/circle-x"
import Hourglass from "lucide-react-native/icons/hourglass"
import Timer from "lucide-react-native/icons/timer"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

const URGENCY_TONES = ["accent", "warning", "muted"] as const

const STATES = {
  pending: { tone: "warning", icon: Hourglass },
  fulfilled: { tone: "success", icon: CircleCheck },
  expired: { tone: "muted", icon: Timer },
  removed: { tone: "muted", icon: CircleX },
} as const

/** A countdown while the request is open, and its state otherwise. */
const StatePill = ({ request }: { request: BloodRequest }): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow(15 * SECOND)
  const status = bloodStatusAt(request, now)
  if (status !== "open")
    return <StatusPill {...STATES[status]} label={t(`blood_status_${status}`)} />

  const urgency = urgencyOf(request.deadline, now)
  const left = format.duration((epochOf(request.deadline) - now) / SECOND)
  return (
    <StatusPill
      icon={Timer}
      tone={URGENCY_TONES[urgency]}
      label={t(urgency === 0 ? "blood_left_urgent" : "blood_left", { left })}
    />
  )
}

export default StatePill
