import Button from "components/Button/Button"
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
  const [shown, setShown] = useState<Values | null>(null)
  const close = (): void => setShown(null)

  return (
    <>
      <Button
        large
        kind="secondary"
        label={t("preview")}
        onPress={submit((values) => Promise.resolve(setShown(values)))}
        className="min-w-[8rem] flex-1 self-start"
      />
      {shown !== null && (
        <Modal
          animationType="slide"
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={t("preview")}
          onRequestClose={close}
        >
          {preview(shown, close)}
        </Modal>
      )}
    </>
  )
}

export default PreviewButton
