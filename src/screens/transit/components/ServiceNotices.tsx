import { type BusNotice, noticeConcerns } from "@meydan/contracts"
import clsx from "clsx"
import AppText from "components/AppText/AppText"
import Notice from "components/Notice/Notice"
import Tap from "components/Tap/Tap"
import { useFormat } from "hooks/useFormat"
import CalendarX from "lucide-react-native/icons/calendar-x"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronUp from "lucide-react-native/icons/chevron-up"
import Megaphone from "lucide-react-native/icons/megaphone"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { colors } from "theme"
import { useBusNotices } from "../hooks/useBusNotices"
import { useBusStatus } from "../hooks/useBusStatus"

/** Only its title until it is tapped, so that it does not push the next bus off the screen. */
const FoldedNotice = ({ notice }: { notice: BusNotice }): ReactElement => {
  const format = useFormat()
  const [open, setOpen] = useState(false)
  const Chevron = open ? ChevronUp : ChevronDown
  const body = format.content(notice.body, notice.bodyEn)
  const days = [...new Set([notice.firstDay, notice.lastDay])]

  return (
    <Tap
      aria-expanded={open}
      onPress={() => setOpen(!open)}
      className="flex-row gap-2.5 rounded-box bg-warningWash p-3"
    >
      <Megaphone size={20} strokeWidth={1.8} color={colors.warning} />
      <View className="flex-1 gap-1">
        <AppText variant="secondary" weight={600}>
          {format.content(notice.title, notice.titleEn)}
        </AppText>
        {open && body !== "" && <AppText variant="secondary">{body}</AppText>}
        {open && (
          <AppText variant="caption" weight={500} tone="warning">
            {days.map((day) => format.day(day, "d MMMM")).join(" – ")}
          </AppText>
        )}
      </View>
      <Chevron size={20} color={colors.warning} />
    </Tap>
  )
}

type Props = { lineIds?: string[]; stopIds?: string[]; className?: string }

/** What a rider of these lines and stops should know: staff's notices, and a lapsed timetable. */
const ServiceNotices = ({ lineIds = [], stopIds = [], className }: Props): ReactElement | null => {
  const { t } = useTranslation()
  const outOfDate = useBusStatus()?.timetable?.outOfDate ?? false
  const notices = useBusNotices().filter((notice) => noticeConcerns(notice, { lineIds, stopIds }))
  if (notices.length === 0 && !outOfDate) return null

  return (
    <View className={clsx("gap-2", className)}>
      {outOfDate && (
        <Notice tone="warning" icon={CalendarX} text={t("bus_timetable_out_of_date")} />
      )}
      {notices.map((notice) => (
        <FoldedNotice key={notice.id} notice={notice} />
      ))}
    </View>
  )
}

export default ServiceNotices
