import { useNavigation } from "@react-navigation/native"
import Button from "components/Button/Button"
import FailureNotice from "components/FailureNotice/FailureNotice"
import LeaveGuard from "components/LeaveGuard/LeaveGuard"
import Screen from "components/Screen/Screen"
import type { AppForm } from "hooks/useAppForm"
import { useToast } from "hooks/useToast"
import { type ReactElement, type ReactNode, useEffect, useState } from "react"
import type { FieldValues } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import DeleteButton, { type Deletion } from "./DeleteButton"
import PreviewButton, { type Preview } from "./PreviewButton"

type Props<Input extends FieldValues, Output> = {
  title: string
  /** `fixed` is for content that scrolls by itself, such as a list. */
  layout?: "form" | "fixed"
  form: AppForm<Input, Output>
  /** A picture is on its way, and saving now would lose it. */
  uploading?: boolean
  saveLabel?: string
  onSave: (values: Output) => Promise<unknown>
  preview?: Preview<Output>
  /** Left out for a record that is not saved yet. */
  deletion?: Deletion
  /** The form's fields. */
  children: ReactNode
}

/** The frame of a form that edits one record. It goes back once that is saved or deleted. */
const EditorScreen = <Input extends FieldValues, Output>({
  title,
  layout = "form",
  form,
  uploading,
  saveLabel,
  onSave,
  preview,
  deletion,
  children,
}: Props<Input, Output>): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const toast = useToast()
  const [finished, setFinished] = useState(false)
  // The field at fault may have scrolled out of sight.
  const invalid = Object.keys(form.formState.errors).length > 0

  // Leaving waits for a render, in which the guard stands down.
  useEffect(() => {
    if (finished) navigation.goBack()
  }, [finished, navigation])

  const finish = (confirmation: string): void => {
    toast(confirmation)
    setFinished(true)
  }

  return (
    <Screen
      layout={layout}
      title={title}
      trailing={
        deletion && <DeleteButton {...deletion} onDeleted={() => finish(t("editor_deleted"))} />
      }
      footer={
        <>
          <FailureNotice error={form.failure ?? (invalid && t("editor_check_fields"))} />
          <View className="flex-row flex-wrap gap-2.5">
            {preview && <PreviewButton submit={form.submit} preview={preview} />}
            <Button
              large
              writes
              label={saveLabel ?? t("save")}
              disabled={uploading}
              busy={form.busy || finished}
              onPress={form.submit((values) => onSave(values).then(() => finish(t("saved"))))}
              className="min-w-[8rem] flex-1"
            />
          </View>
        </>
      }
    >
      {children}
      <LeaveGuard when={form.formState.isDirty && !finished} />
    </Screen>
  )
}

export default EditorScreen
