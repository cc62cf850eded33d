import type { CampaignFigures, VoucherCounts } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import BarChart from "components/BarChart/BarChart"
import FilterChips from "components/FilterChips/FilterChips"
import GroupedCard from "components/GroupedCard/GroupedCard"
import { useFormat } from "hooks/useFormat"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

const EVENTS = ["issued", "redeemed", "expired"] as const

const VoucherFigures = ({ total, days }: Omit<CampaignFigures, "campaign">): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const [charted, setCharted] = useState<keyof VoucherCounts>("redeemed")
  const bars = days.map((counts) => ({
    label: format.day(counts.day, "d MMMM, EEEE"),
    value: counts[charted],
  }))

  return (
    <>
      <GroupedCard label={t("merchant_totals")}>
        <View className="flex-row flex-wrap gap-2">
          {EVENTS.map((event) => (
            <View key={event} accessible className="min-w-[4.75rem] flex-1 items-center">
              <AppText testID={`total-${event}`} variant="large">
                {format.number(total[event])}
              </AppText>
              <AppText variant="caption" tone="muted" className="text-center">
                {t(`merchant_${event}`)}
              </AppText>
            </View>
          ))}
        </View>
      </GroupedCard>
      <GroupedCard label={t("merchant_by_day", { days: days.length })}>
        <View className="-mx-3.5 -mt-1.5">
          <FilterChips
            label={t("merchant_totals")}
            options={EVENTS.map((value) => ({ value, label: t(`merchant_${value}`) }))}
            value={charted}
            onChange={setCharted}
          />
        </View>
        <BarChart label={t(`merchant_${charted}`)} bars={bars.reverse()} />
      </GroupedCard>
    </>
  )
}

export default VoucherFigures
