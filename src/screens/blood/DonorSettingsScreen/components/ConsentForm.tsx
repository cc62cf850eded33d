import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import ChoiceRow from "components/ChoiceRow/ChoiceRow"
import FailureNotice from "components/FailureNotice/FailureNotice"
import GroupedCard from "components/GroupedCard/GroupedCard"
import OptionChips from "components/OptionChips/OptionChips"
import { useToast } from "hooks/useToast"
import { useUser } from "hooks/useUser"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { GROUP_OPTIONS } from "screens/blood/groups"
import { useChangeProfileMutation } from "services/api/account"

const ConsentForm = ({ onDone }: { onDone: () => void }): ReactElement => {
  const { t } = useTranslation()
  const toast = useToast()
  const user = useUser()
  const [changeProfile, { isLoading, error }] = useChangeProfileMutation()
  const [bloodGroup, setBloodGroup] = useState(user?.bloodGroup ?? null)
  const [bloodAlerts, setBloodAlerts] = useState(user?.bloodAlerts ?? false)
  const [hasConsented, setHasConsented] = useState(false)

  const saveProfile = async (): Promise<void> => {
    if ((await changeProfile({ bloodGroup, bloodAlerts })).error) return
    toast(t("saved"))
    onDone()
  }

  return (
    <GroupedCard
      label={t(user?.bloodGroup ? "blood_change_group" : "blood_join")}
      action={user?.bloodGroup ? { label: t("cancel"), onPress: onDone } : undefined}
    >
      <OptionChips
        equalWidth
        label={t("blood_your_group")}
        options={GROUP_OPTIONS}
        value={bloodGroup}
        onChange={setBloodGroup}
      />
      <AppText variant="secondary" tone="muted">
        {t("blood_consent_text")}
      </AppText>
      <View>
        <ChoiceRow
          role="checkbox"
          label={t("blood_consent")}
          checked={hasConsented}
          onChange={setHasConsented}
        />
        <ChoiceRow
          role="switch"
          label={t("inbox_toggle_blood")}
          hint={t("inbox_toggle_blood_hint")}
          checked={bloodAlerts}
          onChange={setBloodAlerts}
        />
      </View>
      <FailureNotice error={error} />
      <Button
        large
        writes
        label={t("save")}
        disabled={!bloodGroup || !hasConsented}
        busy={isLoading}
        onPress={() => void saveProfile()}
      />
    </GroupedCard>
  )
}

export default ConsentForm
