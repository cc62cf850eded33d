import { useNavigation } from "@react-navigation/native"
import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import KeptImage from "components/PictureField/KeptImage"
import RaisedCard from "components/RaisedCard/RaisedCard"
import StatusPill from "components/StatusPill/StatusPill"
import { useOnline } from "hooks/useOnline"
import { useAppDispatch } from "hooks/useStore"
import { useToast } from "hooks/useToast"
import CloudUpload from "lucide-react-native/icons/cloud-upload"
import Pencil from "lucide-react-native/icons/pencil"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import DiscardDraftDialog from "screens/requests/components/DiscardDraftDialog"
import UploadProgress from "screens/requests/components/UploadProgress"
import { useDraftSending } from "screens/requests/useDraftSending"
import { failureOf } from "services/failure"
import { type Draft, mayHaveArrived } from "store/drafts/draft"
import { draftRemoved } from "store/drafts/slice"

const DraftCard = ({ draft }: { draft: Draft }): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const toast = useToast()
  const online = useOnline()
  const { send, sending, progress, error } = useDraftSending(draft.key)
  const [discarding, setDiscarding] = useState(false)
  const [photo] = draft.form.photos

  const open = (): void => navigation.navigate("NewCivicRequest", { draftKey: draft.key })
  const retry = (): void =>
    void send().then(
      () => toast(t("request_sent")),
      () => toast(t("draft_still_waiting")),
    )

  return (
    <View className="px-4 pb-1 pt-4">
      <RaisedCard
        title={draft.form.title.trim() || t("draft_untitled")}
        picture={photo ? <KeptImage photo={photo} /> : undefined}
        onPress={sending || mayHaveArrived(draft) ? undefined : open}
        actions={[
          <Button
            key="discard"
            kind="secondary"
            label={t("delete")}
            disabled={sending}
            onPress={() => setDiscarding(true)}
          />,
          draft.waiting ? (
            <Button key="retry" writes label={t("draft_retry")} busy={sending} onPress={retry} />
          ) : (
            <Button key="open" label={t("continue")} onPress={open} />
          ),
        ]}
      >
        {draft.waiting ? (
          <StatusPill tone="warning" icon={CloudUpload} label={t("draft_waiting")} />
        ) : (
          <StatusPill icon={Pencil} label={t("draft")} />
        )}
        {error && online ? (
          <AppText variant="caption" tone="muted">
            {failureOf(error).message}
          </AppText>
        ) : null}
        <UploadProgress share={progress} />
      </RaisedCard>
      <DiscardDraftDialog
        open={discarding}
        onClose={() => setDiscarding(false)}
        onDiscard={() => dispatch(draftRemoved(draft.key))}
      />
    </View>
  )
}

export default DraftCard
