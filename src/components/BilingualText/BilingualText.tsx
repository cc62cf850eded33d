import FormText from "components/FormText/FormText"
import type { ReactElement } from "react"
import type { Control, FieldValues, Path } from "react-hook-form"
import { useTranslation } from "react-i18next"

/** The fields of a form that have an English twin: `title` beside `titleEn`. */
type Translated<Input> = {
  [Name in keyof Input & string]: `${Name}En` extends keyof Input ? Name : never
}[keyof Input & string]

type Props<Input extends FieldValues, Output> = {
  control: Control<Input, unknown, Output>
  name: Translated<Input>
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
