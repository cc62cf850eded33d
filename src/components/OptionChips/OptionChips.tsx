import clsx from "clsx"
import AppText from "components/AppText/AppText"
import Field, { type FieldProps } from "components/Field/Field"
import Tap from "components/Tap/Tap"
import type { ReactElement } from "react"
import { View } from "react-native"
import type { Choice } from "types/choice"

/** A form's question with one answer. */
const OptionChips = <Value,>({
  options,
  value,
  onChange,
  ...field
}: Choice<Value> & FieldProps): ReactElement => (
  <Field {...field}>
    <View role="radiogroup" aria-label={field.label} className="mt-1 flex-row flex-wrap gap-2">
      {options.map((option) => {
        const selected = option.value === value
        return (
          <Tap
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            className={clsx(
              "max-w-full items-center justify-center rounded-box",
              selected
                ? "border-2 border-accent bg-accentTint px-[15px] py-[7px]"
                : "border border-outline bg-surface px-4 py-2",
            )}
          >
            <AppText weight={500}>{option.label}</AppText>
          </Tap>
        )
      })}
    </View>
  </Field>
)

export default OptionChips
