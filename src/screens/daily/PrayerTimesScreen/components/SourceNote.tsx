import Fact from "components/Fact/Fact"
import BadgeCheck from "lucide-react-native/icons/badge-check"
import Calculator from "lucide-react-native/icons/calculator"
import Info from "lucide-react-native/icons/info"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

const ICONS = { official: BadgeCheck, computed: Calculator, mixed: Info }

/** `mixed` is a month in which only some days have official times. */
export type PrayerSource = keyof typeof ICONS

const SourceNote = ({ source }: { source: PrayerSource }): ReactElement => {
  const { t } = useTranslation()
  return <Fact icon={ICONS[source]} text={t(`prayer_source_${source}`)} />
}

export default SourceNote
