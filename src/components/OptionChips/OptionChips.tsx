import clsx from "clsx"
import AppText from "components/AppText/AppText"
import Field, { type FieldProps } from "components/Field/Field"
import Tap from "components/Tap/Tap"
import type { ReactElement } from "react"
import { View } from "react-native"
import type { Choice } from "types/choice"

type Props<Value> = Choice<Value> &
  FieldProps & {
    /** For short labels: chips of equal width that fill the row, at most four per row. */
    equalWidth?: boolean
  }

/** A single-select form field. */
const OptionChips = <Value,>({
  options,
  value,
  onChange,
  equalWidth = false,
  ...field
}: Props<Value>): ReactElement => (
  <Field {...field}>
    <View role="radiogroup" aria-label={field.label} className="mt-1 flex-row flex-wrap gap-2">
      {options.map((option) => {
        const selected = option.value === value
        const padding = selected ? "px-[15px]" : "px-4"
        return (
          <Tap
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            className={clsx(
              "max-w-full items-center justify-center rounded-box",
              equalWidth ? "min-w-[3.5rem] grow basis-1/5" : padding,
              selected
                ? "border-2 border-accent bg-accentTint py-[7px]"
                : "border border-outline bg-surface py-2",
            )}
          >
            <AppText weight={500} className={equalWidth ? "text-center" : undefined}>
              {option.label}
            </AppText>
          </Tap>
        )
      })}
    </View>
  </Field>
)

export default OptionChips
