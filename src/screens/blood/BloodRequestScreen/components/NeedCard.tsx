import { type BloodRequest, needsBlood } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import Fact from "components/Fact/Fact"
import GroupedCard from "components/GroupedCard/GroupedCard"
import ProgressBar from "components/ProgressBar/ProgressBar"
import { useFormat } from "hooks/useFormat"
import Clock from "lucide-react-native/icons/clock"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import GroupBadge from "screens/blood/components/GroupBadge"
import StatePill from "screens/blood/components/StatePill"

const NeedCard = ({ request }: { request: BloodRequest }): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { status, units, coming, donated, note } = request
  const open = status === "open"
  const progress = t("blood_progress", { count: units, donated })

  return (
    <GroupedCard>
      <View className="flex-row flex-wrap gap-3.5">
        <GroupBadge group={request.bloodGroup} faded={!needsBlood(status)} />
        <View className="min-w-[8rem] flex-1 justify-center gap-1.5">
          <AppText role="heading" variant="tab">
            {request.hospital}
          </AppText>
          <StatePill request={request} />
        </View>
      </View>
      <View className="gap-1.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <AppText variant="secondary" weight={600}>
            {open || donated > 0 ? progress : t("blood_units", { count: units })}
          </AppText>
          {open && coming > 0 && (
            <AppText variant="secondary" tone="muted">
              {t("blood_count_coming", { coming })}
            </AppText>
          )}
        </View>
        {open && <ProgressBar label={progress} value={donated} max={units} />}
      </View>
      <View className="gap-1">
        <Fact icon={Clock} text={t("blood_needed_by", { when: format.moment(request.deadline) })} />
        {open && <Fact icon={ShieldCheck} text={t("blood_checked_by_town")} />}
      </View>
      {note && needsBlood(status) ? (
        <View className="rounded-box bg-fill p-3">
          <AppText variant="secondary">{note}</AppText>
        </View>
      ) : null}
    </GroupedCard>
  )
}

export default NeedCard
