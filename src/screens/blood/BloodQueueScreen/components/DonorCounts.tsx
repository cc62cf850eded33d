import type { BloodQueue } from "@meydan/contracts"
import BarChart from "components/BarChart/BarChart"
import GroupedCard from "components/GroupedCard/GroupedCard"
import Notice from "components/Notice/Notice"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"
import { groupLabel } from "screens/blood/groups"

const DonorCounts = ({ donors }: Pick<BloodQueue, "donors">): ReactElement => {
  const { t } = useTranslation()
  return (
    <ScrollView tabIndex={0} contentContainerClassName="gap-4 p-4">
      <GroupedCard label={t("blood_donor_counts")}>
        <BarChart
          label={t("blood_donor_counts")}
          bars={donors.map(({ bloodGroup, count }) => ({
            label: groupLabel(bloodGroup),
            value: count,
          }))}
        />
      </GroupedCard>
      <Notice text={t("blood_donor_counts_hint")} />
    </ScrollView>
  )
}

export default DonorCounts
