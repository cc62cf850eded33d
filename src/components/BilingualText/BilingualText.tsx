import FormText from "components/FormText/FormText"
import type { ReactElement } from "react"
import type { Control, FieldValues, Path } from "react-hook-form"
import { useTranslation } from "react-i18next"

/** The field paths that have an `En` counterpart, such as `title` for `titleEn`. */
type BilingualFieldName<Names> = Names extends `${infer Name}En` ? Name : never

type Props<Input extends FieldValues, Output> = {
  control: Control<Input, unknown, Output>
  name: BilingualFieldName<Path<Input>>
  label: string
  /** The Turkish text may be left out too. */
  optional?: boolean
  hint?: string
  multiline?: boolean
}

/** A text in Turkish, and under it the optional English one. */
const BilingualText = <Input extends FieldValues, Output>({
  name,
  label,
  optional,
  hint,
  ...both
}: Props<Input, Output>): ReactElement => {
  const { t } = useTranslation()
  return (
    <>
      <FormText {...both} name={name as string as Path<Input>} {...{ label, optional, hint }} />
      <FormText
        {...both}
        optional
        name={`${name}En` as Path<Input>}
        label={t("editor_in_english", { label })}
      />
    </>
  )
}

export default BilingualText
