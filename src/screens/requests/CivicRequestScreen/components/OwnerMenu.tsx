import { type CivicRequest, isRequestEditable } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import ConfirmDialog from "components/ConfirmDialog/ConfirmDialog"
import IconButton from "components/IconButton/IconButton"
import MenuRow from "components/MenuRow/MenuRow"
import Sheet from "components/Sheet/Sheet"
import { useToast } from "hooks/useToast"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useWithdrawCivicRequestMutation } from "services/api/requests"

/** Edit and delete. The dialog outlives the button, to tell an owner whom staff have just beaten. */
const OwnerMenu = ({ request }: { request: CivicRequest }): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const toast = useToast()
  const [withdraw, withdrawal] = useWithdrawCivicRequestMutation()
  const [showing, setShowing] = useState<"menu" | "question" | null>(null)
  const close = (): void => setShowing(null)

  const edit = (): void => {
    close()
    navigation.navigate("EditCivicRequest", { id: request.id })
  }

  const confirm = async (): Promise<void> => {
    if ((await withdraw(request.id)).error) return
    close()
    toast(t("request_deleted"))
    navigation.goBack()
  }

  return (
    <>
      {isRequestEditable(request) && (
        <IconButton icon={Ellipsis} label={t("more_actions")} onPress={() => setShowing("menu")} />
      )}
      <Sheet open={showing === "menu"} onClose={close} title={request.title}>
        <MenuRow icon={Pencil} label={t("edit")} onPress={edit} />
        <MenuRow
          destructive
          icon={Trash}
          label={t("delete")}
          onPress={() => setShowing("question")}
        />
      </Sheet>
      <ConfirmDialog
        writes
        open={showing === "question"}
        onClose={close}
        icon={Trash}
        title={t("request_delete_question")}
        text={t("request_delete_hint")}
        confirmLabel={t("request_delete")}
        busy={withdrawal.isLoading}
        error={withdrawal.error}
        onConfirm={() => void confirm()}
      />
    </>
  )
}

export default OwnerMenu
