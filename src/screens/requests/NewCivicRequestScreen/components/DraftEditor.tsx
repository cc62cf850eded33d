import type { CivicRequest } from "@meydan/contracts"
import clsx from "clsx"
import Button from "components/Button/Button"
import FailureNotice from "components/FailureNotice/FailureNotice"
import Notice from "components/Notice/Notice"
import Screen from "components/Screen/Screen"
import { useOnline } from "hooks/useOnline"
import { useAppDispatch, useAppSelector } from "hooks/useStore"
import { useToast } from "hooks/useToast"
import { type ReactElement, useState } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { Keyboard, View } from "react-native"
import DiscardDraftDialog from "screens/requests/components/DiscardDraftDialog"
import RequestFields from "screens/requests/components/RequestFields"
import UploadProgress from "screens/requests/components/UploadProgress"
import { useDraftSending } from "screens/requests/useDraftSending"
import { needsChanging } from "store/drafts/deliver"
import { type Draft, isWorthKeeping } from "store/drafts/draft"
import { selectOwnDraft } from "store/drafts/selectors"
import { draftRemoved } from "store/drafts/slice"
import { useDraftForm } from "../useDraftForm"
import DraftPhotos from "./DraftPhotos"

type Props = {
  start: Draft
  onStartOver: () => void
  onSent: (request: CivicRequest) => void
  /** The request could not go now, and waits in the list. */
  onLeftWaiting: () => void
}

const DraftEditor = ({ start, onStartOver, onSent, onLeftWaiting }: Props): ReactElement => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const toast = useToast()
  const online = useOnline()
  const { form, locating } = useDraftForm(start)
  const { send, progress } = useDraftSending(start.key)
  const saved = useAppSelector((state) => selectOwnDraft(state, start.key) !== undefined)
  const pinned = useWatch({ control: form.control, name: "point" }) !== null
  const [discarding, setDiscarding] = useState(false)
  const incomplete = Object.keys(form.formState.errors).length > 0

  const submit = form.submit(async () => {
    Keyboard.dismiss()
    try {
      onSent(await send())
      toast(t("request_sent"))
    } catch (error) {
      if (needsChanging(error)) throw error
      onLeftWaiting()
      toast(t("draft_still_waiting"))
    }
  })

  return (
    <Screen
      layout="form"
      title={t("request_new")}
      subtitle={saved ? t("draft_saved") : undefined}
      footer={
        <>
          <FailureNotice error={form.failure ?? (incomplete && t("editor_check_fields"))} />
          <UploadProgress share={progress} />
          <Button
            large
            label={t(online ? "request_send" : "draft_send_later")}
            busy={form.busy}
            onPress={submit}
          />
        </>
      }
    >
      <View className={clsx("gap-5", form.busy && "pointer-events-none opacity-60")}>
        {isWorthKeeping(start.form) && (
          <Notice
            text={t("draft_resumed")}
            action={{ label: t("draft_start_over"), onPress: () => setDiscarding(true) }}
          />
        )}
        <RequestFields
          control={form.control}
          renderPhotos={(field) => <DraftPhotos {...field} />}
          pinHint={pinned ? undefined : t(locating ? "request_locating" : "request_not_located")}
        />
      </View>
      <DiscardDraftDialog
        open={discarding}
        onClose={() => setDiscarding(false)}
        onDiscard={() => {
          dispatch(draftRemoved(start.key))
          onStartOver()
        }}
      />
    </Screen>
  )
}

export default DraftEditor
