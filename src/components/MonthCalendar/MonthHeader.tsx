import { getFirstDay, getNextMonth, getPreviousMonth, type Month } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import IconButton from "components/IconButton/IconButton"
import { useFormat } from "hooks/useFormat"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

type Props = { month: Month; onChange: (month: Month) => void }

const MonthHeader = ({ month, onChange }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <View className="flex-row items-center justify-between px-1">
      <IconButton
        icon={ChevronLeft}
        tone="accent"
        label={t("previous_month")}
        onPress={() => onChange(getPreviousMonth(month))}
      />
      <AppText variant="header" aria-live="polite" className="shrink text-center">
        {format.day(getFirstDay(month), "LLLL yyyy")}
      </AppText>
      <IconButton
        icon={ChevronRight}
        tone="accent"
        label={t("next_month")}
        onPress={() => onChange(getNextMonth(month))}
      />
    </View>
  )
}

export default MonthHeader
