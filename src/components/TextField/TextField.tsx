import clsx from "clsx"
import AppText from "components/AppText/AppText"
import Field, { type FieldProps } from "components/Field/Field"
import { type ReactElement, type Ref, useState } from "react"
import { TextInput, type TextInputProps, View } from "react-native"
import { colors } from "theme"

export type TextFieldProps = FieldProps &
  TextInputProps & { ref?: Ref<TextInput>; large?: boolean; prefix?: string }

/** Underlined, or a box when `multiline`. */
const TextField = ({
  label,
  optional,
  hint,
  error,
  large = false,
  prefix,
  onBlur,
  ...input
}: TextFieldProps): ReactElement => {
  const [focused, setFocused] = useState(false)
  const borderClassName = focused ? "border-ink" : "border-outline"

  return (
    <Field label={label} optional={optional} hint={hint} error={error}>
      <View
        className={clsx(
          "flex-row items-center",
          input.multiline ? "rounded-box border" : "border-b",
          error ? "border-accent" : borderClassName,
        )}
      >
        {prefix ? (
          <View className="mr-3 border-r border-outline pr-3">
            <AppText variant={large ? "section" : "body"} weight={700}>
              {prefix}
            </AppText>
          </View>
        ) : null}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          textAlignVertical={input.multiline ? "top" : "center"}
          className={clsx(
            "min-w-0 flex-1 font-regular text-ink outline-none",
            input.multiline
              ? "min-h-[120px] p-3 text-body"
              : ["p-0", large ? "min-h-[60px] text-inputLarge" : "min-h-11 text-input"],
          )}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false)
            onBlur?.(event)
          }}
          {...input}
        />
      </View>
    </Field>
  )
}

export default TextField
