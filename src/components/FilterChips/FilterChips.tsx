import Chip from "components/Chip/Chip"
import type { ReactElement } from "react"
import { ScrollView } from "react-native"
import type { Choice } from "types/choice"

/** A scrolling row of filter chips that starts at the gutter. */
const FilterChips = <Value,>({ label, options, value, onChange }: Choice<Value>): ReactElement => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label={label}
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    className="shrink-0 grow-0"
    contentContainerClassName="gap-2 px-4 py-1"
  >
    {options.map((option) => (
      <Chip
        key={String(option.value)}
        role="radio"
        label={option.label}
        selected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ScrollView>
)

export default FilterChips
