import Notice from "components/Notice/Notice"
import { useFormat } from "hooks/useFormat"
import MoonStar from "lucide-react-native/icons/moon-star"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useBusStatus } from "../hooks/useBusStatus"
import { useLastPoll } from "../hooks/useVehicles"

/** Says why no buses are moving: the feed is down, or none is running. */
const LiveDataBanner = ({ className }: { className?: string }): ReactElement | null => {
  const { t } = useTranslation()
  const format = useFormat()
  const poll = useLastPoll()
  const status = useBusStatus()
  const first = status?.firstDeparture

  if (poll.failed) {
    return (
      <Notice
        tone="warning"
        title={t("bus_live_unavailable")}
        text={t("bus_live_unavailable_hint")}
        className={className}
      />
    )
  }
  // A town with no feed has only its timetable to tell that the buses have stopped for the night.
  const resting = status?.feed === "none" ? Boolean(first) : poll.empty
  if (!resting) return null
  return (
    <Notice
      icon={MoonStar}
      title={t("bus_none_running")}
      text={
        first
          ? t("bus_first_departure", { when: format.moment(first.at) })
          : t("bus_none_running_hint")
      }
      className={className}
    />
  )
}

export default LiveDataBanner
