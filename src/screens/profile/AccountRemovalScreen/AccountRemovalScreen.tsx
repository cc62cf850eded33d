import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import ConfirmDialog from "components/ConfirmDialog/ConfirmDialog"
import GroupedCard from "components/GroupedCard/GroupedCard"
import Notice from "components/Notice/Notice"
import Screen from "components/Screen/Screen"
import { useAppDispatch } from "hooks/useStore"
import { useToast } from "hooks/useToast"
import { useUser } from "hooks/useUser"
import Trash from "lucide-react-native/icons/trash"
import type { ScreenProps } from "navigation/types"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useRemoveAccountMutation } from "services/api/account"
import { signedOut } from "store/session/slice"

const AccountRemovalScreen = ({ navigation }: ScreenProps<"AccountRemoval">): ReactElement => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const toast = useToast()
  const user = useUser()
  const [asking, setAsking] = useState(false)
  const [removeAccount, { isLoading, error }] = useRemoveAccountMutation()

  const remove = async (): Promise<void> => {
    if ((await removeAccount()).error) return
    navigation.goBack()
    dispatch(signedOut())
    toast(t("removal_done"))
  }

  return (
    <Screen
      canvas
      layout="page"
      title={t("removal_title")}
      footer={<Button large writes label={t("removal_start")} onPress={() => setAsking(true)} />}
    >
      <Notice tone="warning" text={t("removal_warning")} />
      <GroupedCard label={t("removal_goes_title")}>
        <AppText variant="secondary">{t("removal_goes")}</AppText>
        {user?.role === "merchant" && (
          <AppText variant="secondary">{t("removal_merchant")}</AppText>
        )}
      </GroupedCard>
      <GroupedCard label={t("removal_stays_title")}>
        <AppText variant="secondary">{t("removal_stays")}</AppText>
      </GroupedCard>
      <ConfirmDialog
        open={asking}
        onClose={() => setAsking(false)}
        icon={Trash}
        title={t("removal_question")}
        text={t("removal_warning")}
        confirmLabel={t("removal_confirm")}
        onConfirm={() => void remove()}
        writes
        busy={isLoading}
        error={error}
      />
    </Screen>
  )
}

export default AccountRemovalScreen
