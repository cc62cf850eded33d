import TextField, { type TextFieldProps } from "components/TextField/TextField"
import type { ReactElement } from "react"
import { type Control, type FieldValues, type Path, useController } from "react-hook-form"

type Props<Input extends FieldValues, Output> = Omit<TextFieldProps, "value" | "onChangeText"> & {
  control: Control<Input, unknown, Output>
  name: Path<Input>
  /** The form holds a whole number, or `null` while the field is empty. */
  wholeNumber?: boolean
}

// What is not digits stays as typed, for the schema to refuse: "1,5" must not become 15.
const readWholeNumber = (typed: string): number | string | null => {
  if (typed.trim() === "") return null
  return /^\s*\d{1,12}\s*$/.test(typed) ? Number(typed) : typed
}

/** A text field that belongs to a `useAppForm` form. */
const FormText = <Input extends FieldValues, Output>({
  control,
  name,
  wholeNumber = false,
  ...props
}: Props<Input, Output>): ReactElement => {
  const { field, fieldState } = useController({ control, name })
  return (
    <TextField
      ref={field.ref}
      value={String(field.value ?? "")}
      onChangeText={(typed) => field.onChange(wholeNumber ? readWholeNumber(typed) : typed)}
      onBlur={field.onBlur}
      inputMode={wholeNumber ? "numeric" : undefined}
      error={fieldState.error?.message}
      {...props}
    />
  )
}

export default FormText
