import { type BloodRequest, needsBlood } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import IconButton from "components/IconButton/IconButton"
import MenuRow from "components/MenuRow/MenuRow"
import Sheet from "components/Sheet/Sheet"
import ClockPlus from "lucide-react-native/icons/clock-plus"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import Pencil from "lucide-react-native/icons/pencil"
import Share2 from "lucide-react-native/icons/share-2"
import Undo2 from "lucide-react-native/icons/undo-2"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import CloseRequest from "./CloseRequest"
import ExtendDeadline from "./ExtendDeadline"
import ShareSheet from "./ShareSheet"

const HeaderActions = ({ request }: { request: BloodRequest }): ReactElement | null => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [shown, setShown] = useState<"share" | "menu" | "extend" | "withdraw" | null>(null)
  const { id, status, mine } = request
  if (!needsBlood(status)) return null

  const close = (): void => setShown(null)
  const edit = (): void => {
    close()
    navigation.navigate("EditBloodRequest", { id })
  }

  return (
    <>
      {status === "open" && (
        <IconButton icon={Share2} label={t("blood_share")} onPress={() => setShown("share")} />
      )}
      {mine && (
        <IconButton icon={Ellipsis} label={t("more_actions")} onPress={() => setShown("menu")} />
      )}
      <ShareSheet request={request} open={shown === "share"} onClose={close} />
      <Sheet title={t("blood_yours")} open={shown === "menu"} onClose={close}>
        <MenuRow icon={ClockPlus} label={t("blood_extend")} onPress={() => setShown("extend")} />
        <MenuRow icon={Pencil} label={t("blood_edit")} onPress={edit} />
        <MenuRow
          destructive
          icon={Undo2}
          label={t("blood_withdraw")}
          onPress={() => setShown("withdraw")}
        />
      </Sheet>
      {shown === "extend" && <ExtendDeadline request={request} onClose={close} />}
      {shown === "withdraw" && <CloseRequest id={id} how="withdraw" onClose={close} />}
    </>
  )
}

export default HeaderActions
