import { useNavigation } from "@react-navigation/native"
import ChoiceRow from "components/ChoiceRow/ChoiceRow"
import FailureNotice from "components/FailureNotice/FailureNotice"
import { useOnline } from "hooks/useOnline"
import { useUser } from "hooks/useUser"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useChangeProfileMutation } from "services/api/account"

const FIELDS = {
  blood: "bloodAlerts",
  requests: "requestAlerts",
  rewards: "rewardAlerts",
  staff: "staffBloodAlerts",
} as const

/** One kind of notification, switched on the server. */
const AlertToggle = ({ kind }: { kind: keyof typeof FIELDS }): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const user = useUser()
  const online = useOnline()
  const [changeProfile, { isLoading, originalArgs, error }] = useChangeProfileMutation()
  const field = FIELDS[kind]
  const needsGroup = kind === "blood" && !user?.bloodGroup
  const shown = isLoading ? originalArgs : user

  return (
    <View>
      <ChoiceRow
        role="switch"
        label={t(`inbox_toggle_${kind}`)}
        hint={t(`inbox_toggle_${kind}_hint`)}
        checked={!needsGroup && Boolean(shown?.[field])}
        disabled={!online}
        onChange={(on) =>
          needsGroup ? navigation.navigate("DonorSettings") : void changeProfile({ [field]: on })
        }
      />
      <FailureNotice error={error} />
    </View>
  )
}

export default AlertToggle
