import AppText from "components/AppText/AppText"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import Hourglass from "lucide-react-native/icons/hourglass"
import Radio from "lucide-react-native/icons/radio"
import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { colors } from "theme"
import type { Source } from "../hooks/useBusWords"

const SOURCES = {
  live: { icon: Radio, tone: "success", word: "bus_live" },
  stale: { icon: Hourglass, tone: "warning", word: "bus_stale" },
  timetable: { icon: CalendarClock, tone: "muted", word: "bus_timetabled" },
} as const

type Props = { source: Source; worded?: boolean }

/** Tells a live time from a timetabled one, by shape as well as by colour. */
const SourceMark = ({ source, worded = false }: Props): ReactElement => {
  const { t } = useTranslation()
  const { icon: Glyph, tone, word } = SOURCES[source]
  return (
    <View accessible role="img" aria-label={t(word)} className="flex-row items-center gap-1">
      <Glyph size={14} strokeWidth={2.2} color={colors[tone]} />
      {worded && (
        <AppText variant="caption" weight={500} tone={tone}>
          {t(word)}
        </AppText>
      )}
    </View>
  )
}

export default memo(SourceMark)
