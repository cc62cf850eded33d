import Button from "components/Button/Button"
import FooterBar from "components/FooterBar/FooterBar"
import type { AppForm } from "hooks/useAppForm"
import { type ReactElement, useState } from "react"
import type { FieldValues } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { Modal } from "react-native"

/** Draws unsaved values as residents will see them, on the whole screen. */
export type Preview<Values> = (values: Values, close: () => void) => ReactElement

type Props<Values> = { submit: AppForm<FieldValues, Values>["submit"]; preview: Preview<Values> }

const PreviewButton = <Values,>({ submit, preview }: Props<Values>): ReactElement => {
  const { t } = useTranslation()
  const [previewValues, setPreviewValues] = useState<Values | null>(null)
  const closePreview = (): void => setPreviewValues(null)

  return (
    <>
      <Button
        large
        kind="secondary"
        label={t("preview")}
        onPress={submit((values) => Promise.resolve(setPreviewValues(values)))}
        className="min-w-[8rem] flex-1 self-start"
      />
      {previewValues !== null && (
        <Modal
          animationType="slide"
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={t("preview")}
          onRequestClose={closePreview}
        >
          {preview(previewValues, closePreview)}
          <FooterBar>
            <Button
              large
              kind="secondary"
              label={t("editor_close_preview")}
              onPress={closePreview}
            />
          </FooterBar>
        </Modal>
      )}
    </>
  )
}

export default PreviewButton
