import PictureField from "components/PictureField/PictureField"
import type { ComponentProps, ReactElement } from "react"
import { type Control, type FieldValues, type Path, useController } from "react-hook-form"

type Props<Input extends FieldValues, Output> = Pick<
  ComponentProps<typeof PictureField>,
  "label" | "optional" | "hint" | "onBusyChange"
> & { control: Control<Input, unknown, Output>; name: Path<Input> }

/** The one picture of a `useAppForm` form, which holds its id. */
const FormPicture = <Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: Props<Input, Output>): ReactElement => {
  const { field, fieldState } = useController({ control, name })
  const none = props.optional ? null : ""
  return (
    <PictureField
      {...props}
      value={field.value ? [field.value] : []}
      onChange={([id]) => field.onChange(id ?? none)}
      error={fieldState.error?.message}
    />
  )
}

export default FormPicture
