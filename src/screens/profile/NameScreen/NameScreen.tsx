import AppText from "components/AppText/AppText"
import NameForm from "components/NameForm/NameForm"
import Screen from "components/Screen/Screen"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

const NameScreen = ({ navigation }: ScreenProps<"Name">): ReactElement => {
  const { t } = useTranslation()
  return (
    <Screen layout="form" title={t("profile_change_name")}>
      <AppText variant="secondary" tone="muted">
        {t("sign_in_name_hint")}
      </AppText>
      <NameForm buttonLabel={t("save")} onSaved={() => navigation.goBack()} />
    </Screen>
  )
}

export default NameScreen
