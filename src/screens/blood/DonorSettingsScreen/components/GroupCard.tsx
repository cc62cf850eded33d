import type { BloodGroup } from "@meydan/contracts"
import Fact from "components/Fact/Fact"
import GroupedCard from "components/GroupedCard/GroupedCard"
import { useFormat } from "hooks/useFormat"
import Lock from "lucide-react-native/icons/lock"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import GroupBadge from "screens/blood/components/GroupBadge"
import AlertToggle from "screens/inbox/components/AlertToggle"

type Props = { group: BloodGroup; consentAt: string | null; onChange: () => void }

const GroupCard = ({ group, consentAt, onChange }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <GroupedCard label={t("blood_your_group")} action={{ label: t("edit"), onPress: onChange }}>
      <View className="flex-row flex-wrap items-center gap-3.5 border-b border-hairline pb-3.5">
        <GroupBadge group={group} />
        <View className="min-w-[8rem] flex-1 gap-1">
          <Fact icon={Lock} tone="ink" text={t("blood_only_you")} />
          {consentAt ? (
            <Fact
              icon={ShieldCheck}
              text={t("blood_consent_given", { day: format.date(consentAt) })}
            />
          ) : null}
        </View>
      </View>
      <AlertToggle kind="blood" />
    </GroupedCard>
  )
}

export default GroupCard
