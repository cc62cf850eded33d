import GroupedCard from "components/GroupedCard/GroupedCard"
import Notice from "components/Notice/Notice"
import Screen from "components/Screen/Screen"
import { useUser } from "hooks/useUser"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import AlertToggle from "../components/AlertToggle"

const AlertSettingsScreen = (): ReactElement => {
  const { t } = useTranslation()
  const user = useUser()
  return (
    <Screen layout="page" canvas title={t("inbox_settings")}>
      <GroupedCard label={t("inbox_settings_mine")}>
        <AlertToggle kind="blood" />
        <AlertToggle kind="requests" />
        <AlertToggle kind="rewards" />
      </GroupedCard>
      {user?.role === "staff" && (
        <GroupedCard label={t("inbox_settings_staff")}>
          <AlertToggle kind="staff" />
        </GroupedCard>
      )}
      <Notice text={t("inbox_settings_always")} />
    </Screen>
  )
}

export default AlertSettingsScreen
