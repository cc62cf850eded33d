import { type BloodRequestDetail, donorGroupsFor, isManaged, needsBlood } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import Fact from "components/Fact/Fact"
import GroupedCard from "components/GroupedCard/GroupedCard"
import ProgressBar from "components/ProgressBar/ProgressBar"
import { useFormat } from "hooks/useFormat"
import Clock from "lucide-react-native/icons/clock"
import Droplets from "lucide-react-native/icons/droplets"
import Phone from "lucide-react-native/icons/phone"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import RequestHeading from "screens/blood/components/RequestHeading"
import { groupLabel } from "screens/blood/groups"

const SummaryCard = ({ request }: { request: BloodRequestDetail }): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { status, units, coming, donated, note } = request
  const isOpen = status === "open"
  const progress = t("blood_progress", { count: units, donated })
  const donorGroups = donorGroupsFor(request.bloodGroup).map(groupLabel).join(", ")
  const ownPhone = request.mine && isManaged(request) ? request.contactPhone : null

  return (
    <GroupedCard>
      <RequestHeading request={request} />
      <View className="gap-1.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <AppText variant="secondary" weight={600}>
            {isOpen || donated > 0 ? progress : t("blood_units", { count: units })}
          </AppText>
          {isOpen && coming > 0 && (
            <AppText variant="secondary" tone="muted">
              {t("blood_count_coming", { coming })}
            </AppText>
          )}
        </View>
        {isOpen && <ProgressBar label={progress} value={donated} max={units} />}
      </View>
      <View className="gap-1">
        <Fact icon={Clock} text={t("blood_needed_by", { when: format.moment(request.deadline) })} />
        {isOpen && <Fact icon={Droplets} text={t("blood_donor_groups", { groups: donorGroups })} />}
        {ownPhone && needsBlood(status) ? (
          <Fact icon={Phone} text={format.phone(ownPhone)} />
        ) : null}
        {isOpen && <Fact icon={ShieldCheck} text={t("blood_checked_by_town")} />}
      </View>
      {note && needsBlood(status) ? (
        <View className="rounded-box bg-fill p-3">
          <AppText variant="secondary">{note}</AppText>
        </View>
      ) : null}
    </GroupedCard>
  )
}

export default SummaryCard
