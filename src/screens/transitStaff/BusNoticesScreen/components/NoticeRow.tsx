import { type BusNotice, getNoticeStatus, type Line, type Stop } from "@meydan/contracts"
import Fact from "components/Fact/Fact"
import LineBadge from "components/LineBadge/LineBadge"
import RecordRow from "components/RecordRow/RecordRow"
import StatusPill from "components/StatusPill/StatusPill"
import { useFormat } from "hooks/useFormat"
import Calendar from "lucide-react-native/icons/calendar"
import MapPin from "lucide-react-native/icons/map-pin"
import Users from "lucide-react-native/icons/users"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useToday } from "screens/transit/hooks/useBusClock"

const TONES = { scheduled: "warning", active: "success", expired: "muted" } as const

type Props = { notice: BusNotice; lines: Line[]; stops: Stop[]; onPress: () => void }

const NoticeRow = ({ notice, lines, stops, onPress }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const status = getNoticeStatus(notice, useToday())
  const { lineIds, stopIds, firstDay, lastDay } = notice
  const days = [...new Set([firstDay, lastDay])].map((day) => format.day(day, "d MMM yyyy"))
  const stopNames = new Set(stops.flatMap(({ id, name }) => (stopIds.includes(id) ? name : [])))

  return (
    <RecordRow title={format.content(notice.title, notice.titleEn)} onPress={onPress}>
      <Fact icon={Calendar} text={days.join(" – ")} />
      {stopNames.size > 0 && <Fact icon={MapPin} text={[...stopNames].join(", ")} />}
      {lineIds.length + stopIds.length === 0 && (
        <Fact icon={Users} text={t("service_notice_everyone")} />
      )}
      <View className="mt-1 max-w-full flex-row flex-wrap items-center gap-1.5">
        <StatusPill label={t(`service_notice_${status}`)} tone={TONES[status]} />
        {lines
          .filter(({ id }) => lineIds.includes(id))
          .map((line) => (
            <LineBadge key={line.id} line={line} size="small" />
          ))}
      </View>
    </RecordRow>
  )
}

export default NoticeRow
