import clsx from "clsx"
import AppText from "components/AppText/AppText"
import Field from "components/Field/Field"
import type { ReactElement } from "react"
import { TextInput, type TextInputProps, View } from "react-native"

type Props = Pick<TextInputProps, "autoFocus" | "autoComplete" | "onSubmitEditing"> & {
  label: string
  length: number
  value: string
  onChange: (digits: string) => void
  error?: string
}

/** One underlined cell per digit, over a single input so that pasting and autofill work. */
const CodeInput = ({ label, length, value, onChange, error, ...input }: Props): ReactElement => (
  <Field label={label} error={error}>
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length }, (_, place) => (
          <View
            key={place}
            className={clsx(
              "min-h-[60px] flex-1 items-center justify-center border-b-2",
              place === Math.min(value.length, length - 1) ? "border-accent" : "border-outline",
            )}
          >
            <AppText variant="large">{value[place]}</AppText>
          </View>
        ))}
      </View>
      {/* iOS passes no touches to a view that is fully transparent. */}
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(typed) => onChange(typed.replace(/\D/g, "").slice(0, length))}
        inputMode="numeric"
        caretHidden
        className="absolute inset-0 text-transparent opacity-[0.02] outline-none"
        {...input}
      />
    </View>
  </Field>
)

export default CodeInput
